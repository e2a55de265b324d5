const FORMULA = /^[=+\-@\t\r＝＋－＠]/;

// A spreadsheet rewrites these: 0123 loses its zero, a barcode is rounded, and 1/6 becomes a date.
const REWRITTEN_NUMBER = /^(?:0\d+|\d{12,}|\d+(?:[-/:]\d+){1,2}|\d+\.\d*0|[\d.]+e[+-]?\d+)$/i;

/** What a spreadsheet saves for a failed formula. Excel evaluates a typed `-junk` to `#NAME?`. */
export const FORMULA_ERROR = /^#(?:N\/A|NAME\?|(?:DIV\/0|VALUE|REF|NUM|NULL|SPILL|CALC|ERROR)!)$/;

// Text that already starts with apostrophes gets one more, so that removing one is always right.
function needsGuard(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  return FORMULA.test(bare) || FORMULA_ERROR.test(bare) || REWRITTEN_NUMBER.test(bare);
}

/** Puts an apostrophe before text that a spreadsheet would run or rewrite. */
export const guardText = (text: string): string => (needsGuard(text) ? `'${text}` : text);

export const unguardText = (cell: string): string =>
  cell.startsWith("'") && needsGuard(cell) ? cell.slice(1) : cell;
