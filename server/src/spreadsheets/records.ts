import Encoding from 'encoding-japanese';
import Papa from 'papaparse';

/** One row of a file. A quoted cell can make it span several lines. */
export interface SheetRecord {
  line: number;
  lastLine: number;
  cells: string[];
  hasBrokenQuote: boolean;
}

// The first bytes of a zip archive (.xlsx, .ods, .numbers) and of the older .xls.
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

export const isWorkbook = (bytes: Uint8Array): boolean =>
  WORKBOOK_SIGNATURES.includes(Buffer.from(bytes.subarray(0, 4)).toString('hex'));

/** The file's text with one kind of line break, and without the empty rows at its end. */
export function decode(bytes: Uint8Array): string {
  const text = Encoding.convert(bytes, {from: 'AUTO', to: 'UNICODE', type: 'string'});
  const lines = text.split(/\r{0,2}\n|\r/);
  return lines.slice(0, lines.findLastIndex(line => /[^\s,;]/.test(line)) + 1).join('\n');
}

/** Papa Parse recognises a quotation mark only as a cell's first character, so not in `a, "b"`. */
function trimBeforeQuotedCells(text: string, delimiter: string): string {
  const quotedCell = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  return text.replace(quotedCell, '$1$2');
}

/** The rows that hold something, out of the first `limit`. `isCut` says that more follow. */
export function splitRecords(text: string, delimiter: string, limit: number) {
  const {data, errors, meta} = Papa.parse<string[]>(trimBeforeQuotedCells(text, delimiter), {
    delimiter,
    newline: '\n',
    preview: limit,
  });
  const brokenRows = new Set(errors.map(error => error.row));
  let lastLine = 0;
  const records = data.map((cells, row): SheetRecord => {
    const line = lastLine + 1;
    lastLine += cells.join('').split('\n').length;
    return {
      line,
      lastLine,
      cells: cells.map(cell => cell.trim()),
      hasBrokenQuote: brokenRows.has(row),
    };
  });
  return {records: records.filter(({cells}) => cells.some(Boolean)), isCut: meta.truncated};
}
