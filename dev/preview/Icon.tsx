interface Props {
  path: string;
  size?: number;
  /** Left out for an icon that only decorates. */
  label?: string;
}

export const Icon = ({path, size = 18, label}: Props) => (
  <svg
    viewBox="0 0 24 24"
    width={size}
    height={size}
    role="img"
    aria-label={label}
    aria-hidden={!label}>
    <path d={path} fill="currentColor" />
  </svg>
);
