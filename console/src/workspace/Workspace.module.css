.heading,
.actions,
.count,
.status,
.cardFooter,
.confirmation {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.heading h1 {
  margin-right: 8px;
  font-size: var(--size-title);
}

.actions {
  margin-left: auto;
}

.count {
  padding: 4px 5px 4px 14px;
  border: 1px solid var(--line);
  border-radius: 999px;
  background: var(--surface);
}

.meter {
  display: flex;
  width: 64px;
  height: 6px;
  overflow: hidden;
  border-radius: 3px;
  background: var(--line);

  span {
    background: var(--icon-accent);
    transition: width 0.2s;
  }
  &[data-full='true'] span {
    background: var(--icon-warning);
  }
}

.status {
  gap: 6px;
  margin-right: 12px;
  color: var(--muted);
  font-size: var(--size-caption);

  @media (width < 520px) {
    display: none;
  }
}

.card {
  display: flex;
  flex: 1;
  flex-direction: column;
  overflow: hidden;
  border-radius: var(--card-radius);
  background: var(--surface);
  box-shadow: var(--card-shadow);
}

.cardFooter {
  column-gap: 16px;
  padding: 0 4px 0 16px;
  border-top: 1px solid var(--line);
  color: var(--muted);
  font-size: var(--size-caption);

  p {
    margin-right: auto;
  }
}

.skeleton {
  display: grid;
  gap: 24px;
  padding: 12px 16px;
  overflow: hidden;
  animation: pulse 0.9s ease-in-out infinite alternate;

  span {
    height: 16px;
    border-radius: 8px;
    background: var(--field);
  }
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}

.shortcuts {
  div {
    display: flex;
    gap: 6px;
    padding: 8px 0;
  }
  div + div {
    border-top: 1px solid var(--faint-line);
  }
  dt {
    flex: 1;
  }
}

.confirmation {
  font-weight: 700;
  cursor: pointer;
}
