.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  height: var(--control-height);
  padding: 0 16px;
  border-radius: var(--control-radius);
  font-weight: 700;
  white-space: nowrap;

  &:enabled:hover {
    background-image: linear-gradient(rgb(0 0 0 / 7%) 0 0);
  }
  &:enabled:active {
    background-image: linear-gradient(rgb(0 0 0 / 15%) 0 0);
  }
  &:disabled {
    cursor: default;
    opacity: 0.45;
  }
  &[data-look='primary'] {
    background-color: var(--accent);
    color: var(--on-accent);
  }
  &[data-look='danger'] {
    background-color: var(--error);
    color: var(--on-accent);
  }
  &[data-look='outlined'] {
    border: 1px solid var(--line);
    background-color: var(--surface);
  }
  &[data-look^='plain'] {
    padding: 0 12px;
    color: var(--accent-text);
  }
  &[data-look='plainDanger'] {
    color: var(--error);
  }
  &:is([data-look^='plain'], [data-look='outlined']):enabled:hover:not(:active) {
    background-image: linear-gradient(rgb(128 128 128 / 11%) 0 0);
  }
  &[data-look]:not(:has(span)) {
    width: var(--control-height);
    padding: 0;
    color: var(--muted);
  }
}

.spinner {
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    rotate: 360deg;
  }
}
