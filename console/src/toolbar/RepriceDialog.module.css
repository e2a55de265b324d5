.amount {
  display: flex;
  align-items: flex-end;
  gap: 8px;

  > label {
    flex: 1;
  }
  > label:has(:disabled) {
    opacity: 0.45;
  }
}

/* Room for five lines, so that the dialog keeps its size while the amount is typed. */
.examples {
  display: flex;
  flex: 0 0 158px;
  flex-direction: column;
  padding: 8px 14px;
  border: 1px solid var(--line);
  border-radius: var(--control-radius);
  line-height: 28px;

  li {
    display: flex;
    gap: 16px;
    white-space: nowrap;
  }
}

.keyword {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
}

.none {
  margin: auto;
  color: var(--muted);
}
