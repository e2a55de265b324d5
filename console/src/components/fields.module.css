.labelled {
  display: grid;
  gap: 6px;
  font-weight: 700;
}

.input {
  width: 100%;
  min-height: var(--control-height);
  padding: 0 12px;
  border: 0;
  border-radius: var(--control-radius);
  outline-offset: -2px;
  background: var(--field);
  font-weight: 400;

  &[aria-invalid='true'] {
    outline: 2px solid var(--error);
  }
}

.hint {
  color: var(--muted);
}

.error {
  color: var(--error);
}

.changed {
  color: var(--text);
}
