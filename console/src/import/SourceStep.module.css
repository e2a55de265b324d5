.sources {
  --height: 240px;
  display: grid;
  grid-template-columns: 3fr 2fr;
  gap: 16px;

  textarea {
    height: var(--height);
    padding: 12px;
    resize: none;
    tab-size: 12;
  }
  @media (width < 720px) {
    grid-template-columns: 1fr;
  }
}

.dropZone {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 10px;
  height: var(--height);
  border: 1px dashed var(--control-line);
  border-radius: var(--control-radius);
  font-weight: 400;

  > svg {
    color: var(--icon-accent);
  }
  small {
    color: var(--muted);
    font-size: var(--size-caption);
  }
}

.format {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;

  > div {
    flex: 1 1 400px;
  }
  ol {
    display: flex;
    flex-wrap: wrap;
    gap: 4px;
    margin: 8px 0;
    list-style: none;
  }
  li {
    padding: 3px 10px;
    border-radius: 6px;
    background: var(--field);
    font-size: var(--size-caption);
    font-weight: 700;
  }
}
