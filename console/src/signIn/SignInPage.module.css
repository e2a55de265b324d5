.card {
  display: flex;
  flex-wrap: wrap;
  width: min(860px, 100%);
  margin: auto;
  overflow: hidden;
  border-radius: var(--card-radius);
  background: var(--surface);
  box-shadow: var(--card-shadow);

  section {
    display: grid;
    align-content: center;
    gap: 12px;
    padding: 40px;
  }
}

.entry {
  flex: 1 1 440px;

  h1 {
    font-size: var(--size-title);
  }
}

.form {
  display: grid;
  gap: 12px;
  margin-top: 8px;
}

.form input {
  height: 56px;
  font-size: var(--size-title);
  font-weight: 700;
  letter-spacing: 0.3em;
  text-align: center;
  text-transform: uppercase;

  &:placeholder-shown {
    font-size: var(--size-lead);
    font-weight: 400;
    letter-spacing: normal;
    text-transform: none;
  }
}

.or {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 4px 0;
  color: var(--muted);
  font-size: var(--size-caption);

  &::before,
  &::after {
    content: '';
    flex: 1;
    border-top: 1px solid var(--line);
  }
}

.guide {
  flex: 1 1 420px;
  background: var(--accent-tint);

  svg {
    max-width: 340px;
  }
  h2 {
    margin-top: 16px;
    font-size: var(--size-lead);
  }
  ol {
    display: grid;
    gap: 10px;
  }
  li {
    display: flex;
    gap: 10px;
    counter-increment: step;
  }
  li::before {
    content: counter(step);
    flex: 0 0 22px;
    height: 22px;
    border-radius: 50%;
    background: var(--accent);
    color: var(--on-accent);
    font-size: var(--size-caption);
    font-weight: 700;
    line-height: 21px;
    text-align: center;
  }
}
