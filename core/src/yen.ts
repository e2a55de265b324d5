export const MAX_PRICE = 9_999_999;

export const formatYen = (amount: number): string =>
  `¥${String(Math.round(amount)).replace(/\B(?=(\d{3})+$)/g, ',')}`;

// Shift_JIS stores the yen sign at the backslash's code.
const TYPED_YEN = /^(?:[¥\\]|jpy)?\s*(\d+|\d{1,3}(?:,\d{3})+)(?:\.00?)?\s*(?:円|yen|jpy)?$/i;

/** Reads a price as people type it. Blank is null, and anything but whole yen is NaN. */
export function parseTypedYen(typed: string): number | null {
  const text = typed.normalize('NFKC').trim();
  if (text === '') {
    return null;
  }
  const digits = TYPED_YEN.exec(text)?.[1];
  return digits === undefined ? NaN : Number(digits.replace(/,/g, ''));
}
