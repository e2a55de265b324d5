.stack {
  position: fixed;
  inset: auto 16px 10px;
  z-index: 5;
  display: grid;
  justify-items: center;
  gap: 8px;
  pointer-events: none;
}

.toast {
  --accent: var(--inverse-accent);
  --accent-text: var(--inverse-accent);
  --muted: var(--on-inverse);
  display: flex;
  align-items: center;
  max-width: 720px;
  padding: 8px 8px 8px 14px;
  border-radius: var(--card-radius);
  background: var(--inverse);
  color: var(--on-inverse);
  box-shadow: var(--float-shadow);
  pointer-events: auto;
  animation: rise 0.16s ease-out;

  p {
    margin: 0 12px;
    overflow-wrap: anywhere;
  }
}

@keyframes rise {
  from {
    translate: 0 12px;
  }
}
