.segments {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  padding: 3px;
  border-radius: var(--control-radius);
  background: var(--field);

  label {
    position: relative;
    flex: auto;
    padding: 0 14px;
    border-radius: 6px;
    color: var(--muted);
    font-weight: 700;
    line-height: 34px;
    text-align: center;
    white-space: nowrap;
  }
  label:hover {
    color: var(--text);
  }
  label:has(:checked) {
    background: var(--knob);
    box-shadow: var(--card-shadow);
    color: var(--accent-text);
  }
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }
  small {
    margin-left: 2px;
    font-size: var(--size-caption);
    font-weight: 400;
  }
}
