.value {
  flex: 1;
  padding: 0 8px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.blank {
  composes: value;
  color: var(--hint);
  font-weight: 400;
}

.trigger {
  display: flex;
  align-items: center;
  width: 100%;
  height: 100%;
  text-align: inherit;
}

.input {
  position: absolute;
  inset: 2px;
  width: calc(100% - 4px);
  padding: 0 6px;
  border: 0;
  border-radius: 4px;
  background: var(--surface);
  box-shadow:
    0 0 0 2px var(--accent),
    0 2px 12px rgb(0 0 0 / 22%);
  color: var(--text);
  text-align: inherit;

  &::placeholder {
    font-weight: 400;
  }
  &[aria-invalid='true'] {
    box-shadow: 0 0 0 2px var(--error);
  }
  &[data-resting] {
    opacity: 0;
    pointer-events: none;
  }
  :is([data-column='keyword'], [data-column='excludeWords']) > &:not([data-resting]) {
    z-index: 1;
    right: auto;
    width: auto;
    min-width: calc(100% - 4px);
    max-width: 640px;
    field-sizing: content;
  }
}

.problem {
  position: absolute;
  top: calc(100% + 4px);
  left: 0;
  z-index: 1;
  width: max-content;
  max-width: 400px;
  padding: 8px 12px;
  border-radius: var(--control-radius);
  background: var(--error);
  color: var(--on-accent);
  font-weight: 700;
  text-align: left;

  small {
    display: block;
    font-size: var(--size-caption);
    font-weight: 400;
  }
  [data-column='auctionMaxPrice'] > & {
    right: 0;
    left: auto;
  }
}

.switch {
  width: 32px;
  height: 18px;
  padding: 2px;
  border: 1px solid var(--control-line);
  border-radius: 9px;
  appearance: none;

  &::before {
    content: '';
    display: block;
    width: 12px;
    height: 12px;
    border-radius: 50%;
    background: var(--control-line);
    transition: translate 0.12s;
  }
  &:checked {
    border-color: var(--accent);
    background: var(--accent);
  }
  &:checked::before {
    background: var(--on-accent);
    translate: 14px;
  }
  @media (forced-colors: active) {
    appearance: auto;
  }
}
