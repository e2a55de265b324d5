/* Hung from the top, so that its controls stay put when its content grows. */
.dialog {
  --top: max(24px, 50dvh - 300px);
  width: 520px;
  max-height: calc(100dvh - var(--top) - 24px);
  margin-top: var(--top);
  padding: 0;
  border: 0;
  border-radius: var(--card-radius);
  background: var(--surface);
  box-shadow: var(--float-shadow);
  color: inherit;

  &[open] {
    display: flex;
    flex-direction: column;
  }
  &[data-wide] {
    --top: max(24px, 50dvh - 400px);
    width: 920px;
  }
  &::backdrop {
    background: var(--scrim);
  }
}

.heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 16px 16px 8px 24px;

  h2 {
    font-size: var(--size-heading);
    overflow-wrap: anywhere;
  }
}

.body {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 4px 24px 24px;
  overflow: auto;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 8px;
  padding: 16px 24px;
  border-top: 1px solid var(--line);
}
