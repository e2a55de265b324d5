.marks {
  display: flex;
  gap: 3px;
}

.named {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  white-space: nowrap;
}

.mark,
.gap {
  flex: none;
  width: 20px;
  height: 20px;
  border-radius: 50%;
}

/* Operators choose the colours, so only the hue is kept: the lightness decides the contrast. */
.mark {
  --brand: var(--muted);
  background: oklch(from var(--brand) 0.93 calc(c * 0.25) h);
  color: oklch(from var(--brand) 0.44 calc(c * 0.85) h);
  font-size: 11px;
  font-weight: 700;
  line-height: 19px;
  text-align: center;

  @media (prefers-color-scheme: dark) {
    background: oklch(from var(--brand) 0.35 calc(c * 0.4) h);
    color: oklch(from var(--brand) 0.87 calc(c * 0.5) h);
  }
}

.gap {
  background: radial-gradient(var(--line) 2px, transparent 2.5px);
}
