.scroller {
  --header-height: 40px;
  --end-margin: 72px;
  display: flex;
  flex: 1 1 0;
  flex-direction: column;
  min-height: 240px;
  overflow: auto;
  overflow-anchor: none;
  isolation: isolate;
  /* An opaque background lets the compositor scroll without repainting. */
  background: var(--surface);
  scroll-padding-top: var(--header-height);
}

.table {
  flex: none;
  min-width: 1214px;

  [data-column] {
    position: relative;
    display: flex;
    align-items: center;
    min-width: 0;
  }
  [data-column*='price' i] {
    font-variant-numeric: tabular-nums;
    text-align: right;
  }
}

.header,
.row {
  display: grid;
  grid-template-columns:
    [select] 40px [active] 56px [keyword] minmax(174px, 3.4fr) [excluded] minmax(108px, 2.8fr)
    [min] minmax(88px, 1fr) [max] minmax(88px, 1fr) [item-condition] minmax(134px, 2fr)
    [category] minmax(146px, 1.6fr) [marketplaces] minmax(106px, 1.2fr)
    [auction-alert] minmax(88px, 1fr)
    [auction-max] minmax(98px, 1fr) [last-match] minmax(88px, 1fr);
}

.header {
  position: sticky;
  top: 0;
  z-index: 2;
  height: var(--header-height);
  border-block: 1px solid var(--line);
  background: var(--sunken);
  color: var(--muted);
  font-size: var(--size-caption);
  font-weight: 700;

  button {
    display: flex;
    align-items: center;
    gap: 1px;
    width: 100%;
    height: 100%;
    padding: 0 8px;
    outline-offset: -2px;
    white-space: nowrap;
  }
  button:hover,
  [aria-sort] {
    color: var(--accent-text);
  }
  [data-column*='price' i] button {
    flex-direction: row-reverse;
  }
}

/* The margin lets the last rows, and an error under them, scroll clear of the notices. */
.body {
  position: relative;
  margin-bottom: var(--end-margin);
}

.row {
  position: absolute;
  inset-inline: 0;
  border-bottom: 1px solid var(--faint-line);

  /* Lets the browser cache each row's paint. The cursor's row is exempt: its editor overflows. */
  &:not(:has([data-cursor])) {
    contain: strict;
  }
  &:hover {
    background: var(--hover);
  }
  &[aria-selected='true'] {
    background: var(--accent-tint);
  }
  &[data-active='false'],
  [data-column='auctionEndAlert']:not(:has(:checked)) + [data-column='auctionMaxPrice'] {
    color: var(--muted);
  }
  &[data-active='true'] [data-column='keyword'] {
    font-weight: 700;
  }
  [data-column] {
    border-radius: 6px;
    outline-offset: -2px;
    cursor: cell;
  }
  [data-column='lastMatchAt'] {
    cursor: default;
  }
  [data-column]:hover:where(:not([data-column='lastMatchAt'], :has(.target))) {
    outline: 1px solid var(--line);
  }
  [data-cursor]:is(:focus-within:not(:has(.target)), :has(:focus-visible, [aria-expanded='true'])) {
    outline: 2px solid var(--accent);
  }
  [data-column][data-cursor]:has([aria-invalid='true']) {
    outline: 2px solid var(--error);
  }
  [data-column='keyword']:has(:placeholder-shown) {
    scroll-margin-bottom: var(--end-margin);
  }
  :is(input, button) {
    outline: 0;
  }
}

/* Makes the whole cell the target for its small control. */
.target {
  display: flex;
  flex: 1;
  align-items: center;
  align-self: stretch;
  padding-left: 8px;
  cursor: pointer;

  [data-column='select'] > & {
    padding-left: 16px;
  }
}
