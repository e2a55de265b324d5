interface Props {
  /** A path from `@mdi/js`. */
  path: string;
  size?: number;
  className?: string;
}

export const Icon = ({path, size = 20, className}: Props) => (
  <svg viewBox="0 0 24 24" width={size} height={size} className={className} aria-hidden>
    <path d={path} fill="currentColor" />
  </svg>
);
