import {parseTypedYen, STANDARD_CSV_FIELDS} from '@hayamimi/core';
import type {SheetRecord} from './records';
import {simplify} from './vocabulary';
import type {ImportWording} from './wording';

interface Table {
  body: SheetRecord[];
  columnCount: number;
  hasHeader: boolean;
  isTabbed: boolean;
}

const LOWEST_LIKELY_PRICE = 100;
const TOTAL_LABEL = /^(?:(?:grand)?totals?|sum|合計|総計):?$/;

function isTotal({cells}: SheetRecord): boolean {
  const [label = '', ...sums] = cells.filter(Boolean);
  const areNumbers = () => sums.every(sum => !Number.isNaN(parseTypedYen(sum)));
  return TOTAL_LABEL.test(simplify(label)) && sums.length > 0 && areNumbers();
}

/** Without a header, titles are lone cells above the table, narrower than it or set apart. */
function findTitles(body: SheetRecord[]): Set<SheetRecord> {
  const start = body.findIndex(({cells}) => cells.filter(Boolean).length > 1);
  const [last, first] = [body[start - 1], body[start]];
  const standsApart =
    last && first && (first.line > last.lastLine + 1 || last.cells.length < first.cells.length);
  return new Set(standsApart ? body.slice(0, start) : []);
}

/** Returns the function that says why a row might be misread, if it might. */
export function doubtsAbout({body, columnCount, hasHeader, isTabbed}: Table, words: ImportWording) {
  const titles = findTitles(body);

  function withoutHeader(record: SheetRecord): string | undefined {
    const {cells} = record;
    const second = cells[1];
    if (titles.has(record)) {
      return words.ambiguousTitle;
    }
    if (!second || cells.length >= STANDARD_CSV_FIELDS.length) {
      return undefined;
    }
    if (Number(parseTypedYen(second)) >= LOWEST_LIKELY_PRICE) {
      return words.ambiguousPrice(second);
    }
    return cells.length === 2 && !isTabbed ? words.ambiguousSeparator : undefined;
  }

  return (record: SheetRecord): string | undefined => {
    if (record.hasBrokenQuote) {
      return words.brokenQuote(record.lastLine);
    }
    if (record.cells.slice(columnCount).some(Boolean)) {
      return words.extraCells;
    }
    if (body.length > 1 && record === body.at(-1) && isTotal(record)) {
      return words.ambiguousTotal;
    }
    return hasHeader ? undefined : withoutHeader(record);
  };
}
