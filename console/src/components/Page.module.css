.page {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
  padding: 8px var(--page-margin);
  border-bottom: 1px solid var(--line);
  background: var(--surface);
}

.brand {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 6px;
  color: var(--muted);
  font-size: var(--size-heading);
  white-space: nowrap;

  img {
    margin-right: 4px;
    border-radius: var(--control-radius);
  }
  strong {
    color: var(--text);
  }
}

.main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  padding: 16px var(--page-margin) 0;
}

.footer {
  padding: 10px 24px;
  color: var(--muted);
  font-size: var(--size-caption);
  text-align: center;
}
