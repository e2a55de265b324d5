.menu {
  z-index: 10;
  min-width: 200px;
  max-height: var(--radix-dropdown-menu-content-available-height);
  padding: 6px;
  overflow: auto;
  border-radius: var(--card-radius);
  outline: 0;
  background: var(--raised);
  box-shadow: var(--float-shadow);
}

.note {
  max-width: 260px;
  padding: 6px 10px;
  color: var(--muted);
  font-size: var(--size-caption);
}

.choices:has(> :nth-child(12)) {
  columns: 3;
  column-gap: 0;
}

.item {
  display: flex;
  align-items: center;
  gap: 10px;
  height: 36px;
  padding: 0 16px 0 10px;
  border-radius: var(--control-radius);
  outline: 0;
  white-space: nowrap;
  break-inside: avoid;
  cursor: pointer;

  &[data-highlighted] {
    background: var(--accent-tint);
    color: var(--accent-text);
  }
  &[data-dangerous] {
    color: var(--error);
  }
}

.tick,
.box {
  color: transparent;
}

.box {
  border: 1px solid var(--control-line);
  border-radius: 4px;
}

[aria-checked='true'] > .tick {
  color: var(--accent);
}

[aria-checked='true'] > .box {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
