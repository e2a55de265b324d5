.toned {
  background: var(--field);
  color: var(--muted);

  &[data-tone='accent'] {
    background: var(--accent-tint);
    color: var(--accent-text);
  }
  &[data-tone='good'] {
    background: var(--good-tint);
    color: var(--good);
  }
  &[data-tone='warning'] {
    background: var(--warning-tint);
    color: var(--warning);
  }
  &[data-tone='error'] {
    background: var(--error-tint);
    color: var(--error);
  }
}

.disc {
  composes: toned;
  display: flex;
  padding: 6px;
  border-radius: 50%;
}

.badge {
  composes: toned;
  padding: 2px 10px;
  border-radius: 999px;
  font-size: var(--size-caption);
  font-weight: 700;
  white-space: nowrap;
}

.banner {
  composes: toned;
  display: flex;
  gap: 10px;
  padding: 10px 14px;
  border-radius: var(--control-radius);
  overflow-wrap: anywhere;
}
