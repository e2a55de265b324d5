.guide {
  display: grid;
  gap: 14px;
  padding: 6px 0 2px;

  li {
    position: relative;
    display: grid;
    grid-template-columns: 24px minmax(0, 1fr);
    gap: 12px;
    color: var(--muted);
  }

  /* The thread from one step's mark to the next. */
  li:not(:last-child)::before {
    content: '';
    position: absolute;
    inset: 27px auto -11px 11px;
    border-left: 2px solid var(--border);
  }

  h3 {
    font: inherit;
    line-height: 24px;
  }

  button {
    margin-top: 8px;
  }

  .step-mark {
    display: grid;
    place-items: center;
    height: 24px;
    border-radius: 50%;
    background: var(--fill);
    font: 12px NotoSansJP_700Bold;
  }

  [data-done='true'] .step-mark {
    background: var(--good-soft);
    color: var(--good);
  }

  [aria-current='step'] h3 {
    color: var(--text);
    font-family: NotoSansJP_700Bold, sans-serif;
  }

  [aria-current='step'] .step-mark {
    background: var(--primary);
    color: var(--on-primary);
  }
}
