.list {
  min-height: 140px;
  max-height: 520px;
  overflow: auto;
  overflow-anchor: none;
  border: 1px solid var(--line);
  border-radius: var(--control-radius);

  ul {
    position: relative;
  }
  li {
    position: absolute;
    display: grid;
    grid-template-columns: 64px 96px minmax(0, 1fr) auto;
    align-items: baseline;
    gap: 8px;
    width: 100%;
    padding: 10px 8px 10px 16px;
    border-bottom: 1px solid var(--faint-line);
    overflow-wrap: anywhere;
  }
  button {
    align-self: center;
  }
}

.none {
  padding-top: 58px;
  color: var(--muted);
  text-align: center;
}

.line,
.details {
  color: var(--muted);
  font-size: var(--size-caption);
}

.title,
.details {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 8px;
}

.details {
  column-gap: 16px;
  margin-top: 2px;
}

.value {
  color: var(--text);
}

.footnote {
  display: flex;
  flex: 0 0 var(--control-height);
  align-items: center;
  justify-content: space-between;
  margin: -10px 0 -18px;
}
