button,
input,
select {
  min-width: 0;
  border: 0;
  border-radius: 8px;
  background: none;
  color: var(--text);
  font: inherit;
}

button,
select {
  cursor: pointer;
}

button:disabled {
  cursor: default;
  opacity: 0.5;
}

button:enabled:active {
  opacity: 0.7;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

input,
select {
  height: 34px;
  padding: 0 10px;
  background: var(--fill);
  font-size: 14px;
}

select {
  padding: 0 6px;
  border-right: 6px solid transparent;
}

select[data-broken='true'] {
  background: var(--error-soft);
  color: var(--error);
}

::placeholder {
  color: var(--muted);
}

.primary {
  max-width: 100%;
  padding: 8px 16px;
  overflow: hidden;
  background: var(--primary);
  color: var(--on-primary);
  font-family: NotoSansJP_700Bold, sans-serif;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.soft {
  padding: 6px 10px;
  background: var(--accent-soft);
  color: var(--accent);
  font-size: 13px;
  white-space: nowrap;
}

.primary:hover,
.soft:hover {
  filter: brightness(0.95);
}

.fields {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 6px 10px;

  label {
    display: grid;
    color: var(--muted);
    font-size: 12px;
  }

  button {
    grid-column: 1 / -1;
    margin-top: 4px;
    font: 14px/22px NotoSansJP_700Bold;
  }
}

.dot {
  display: inline-block;
  width: 8px;
  height: 8px;
  border-radius: 50%;
}

.line {
  display: flex;
  align-items: center;
  gap: 6px;

  > :first-child {
    flex: 1;
  }
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 8px;
  background: var(--fill);

  button {
    width: 68px;
    padding: 4px 0;
    border-radius: 6px;
    color: var(--muted);
    font-size: 13px;
  }

  [aria-pressed='true'] {
    background: var(--raised);
    box-shadow: 0 1px 3px rgb(0 0 0 / 18%);
    color: var(--text);
  }
}
