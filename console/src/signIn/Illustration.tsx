const KEYWORD_WIDTHS = [58, 42, 64, 48];
const CODE_PLACES = [0, 1, 2, 3, 4, 5, 6, 7];

/** A phone that shows a code, in front of a window with the table. */
export const Illustration = () => (
  <svg viewBox="0 0 320 184" aria-hidden>
    <rect
      x="72"
      y="1"
      width="247"
      height="156"
      rx="10"
      fill="var(--surface)"
      stroke="var(--line)"
    />
    <path d="M72 25h247" stroke="var(--line)" />
    {[86, 97, 108].map(x => (
      <circle key={x} cx={x} cy="13" r="3" fill="var(--line)" />
    ))}
    {KEYWORD_WIDTHS.map((width, row) => (
      <g key={width} transform={`translate(116 ${38 + row * 30})`} fill="var(--line)">
        <rect width="22" height="12" rx="6" fill="var(--icon-accent)" />
        <circle cx="16" cy="6" r="4" fill="var(--surface)" />
        <rect x="34" y="3" width={width} height="6" rx="3" fill="var(--control-line)" />
        <rect x="114" y="3" width="26" height="6" rx="3" />
        <rect x="158" y="3" width="26" height="6" rx="3" />
      </g>
    ))}
    <g stroke="var(--accent)" strokeWidth="2">
      <rect x="265" y="63" width="44" height="22" rx="4" fill="none" />
      <rect x="1" y="31" width="96" height="152" rx="16" fill="var(--surface)" />
    </g>
    <g fill="var(--line)">
      <rect x="36" y="40" width="26" height="5" rx="2.5" />
      <rect x="23" y="68" width="52" height="6" rx="3" />
      <rect x="15" y="146" width="68" height="4" rx="2" />
    </g>
    <rect x="15" y="146" width="46" height="4" rx="2" fill="var(--icon-accent)" />
    {CODE_PLACES.map(place => (
      <g key={place} transform={`translate(${14 + (place % 4) * 18} ${place < 4 ? 87 : 112})`}>
        <rect width="16" height="21" rx="4" fill="var(--accent-tint)" />
        <circle cx="8" cy="10.5" r="2.5" fill="var(--accent)" />
      </g>
    ))}
  </svg>
);
