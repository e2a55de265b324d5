.empty {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 8px;
  padding: 32px;
  text-align: center;

  h2 {
    font-size: var(--size-heading);
  }
  p {
    max-width: 440px;
    margin-bottom: 12px;
    color: var(--muted);
    text-wrap: balance;
  }
}

.icon {
  color: var(--icon-accent);
}
