.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
}

.search {
  position: relative;
  flex: 1 1 200px;
  max-width: 320px;

  svg {
    position: absolute;
    top: 10px;
    left: 10px;
    color: var(--muted);
    pointer-events: none;
  }
  input {
    padding-left: 38px;
    text-overflow: ellipsis;
  }
}

.bulk {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
  margin-left: -12px;

  > strong {
    min-width: 104px;
    margin: 0 8px 0 2px;
    padding-right: 16px;
    border-right: 1px solid var(--line);
  }
}

.history {
  display: flex;
  margin-left: auto;
}
