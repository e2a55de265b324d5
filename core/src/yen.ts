export const MAX_PRICE = 9_999_999;

export const formatYen = (amount: number): string =>
  `¥${String(Math.round(amount)).replace(/\B(?=(\d{3})+$)/g, ',')}`;

// Shift_JIS stores the yen sign at the backslash's code.
const CURRENCY = /^(?:[¥\\]|jpy)|(?:円|yen|jpy)$/gi;
const DIGITS = /^(\d+|\d{1,3}(?:[, ]\d{3})+)(?:\.00?)?$/;
const TEN_THOUSANDS = /^(\d+)(?:\.(\d{1,4})万|万(\d,?\d{3}|\d{3})?)$/;

/** Reads a price as people type it. Blank is null, and anything but whole yen is NaN. */
export function parseTypedYen(typed: string): number | null {
  const text = typed.normalize('NFKC').trim();
  if (text === '') {
    return null;
  }
  const amount = text.replace(CURRENCY, '').trim();
  const [, man, decimals = '', rest] = TEN_THOUSANDS.exec(amount) ?? [];
  const digits = man ? (rest ?? decimals.padEnd(4, '0')) : DIGITS.exec(amount)?.[1];
  return Number(man ?? 0) * 10_000 + Number(digits?.replace(/[, ]/g, ''));
}
