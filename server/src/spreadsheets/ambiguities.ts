import {MAX_PRICE, parseTypedYen, STANDARD_CSV_FIELDS, type DraftField} from '@hayamimi/core';
import type {SheetRecord} from './records';
import {simplify} from './vocabulary';
import type {ImportWording} from './wording';

interface Table {
  header: SheetRecord | undefined;
  body: SheetRecord[];
  /** Each column's field. Undefined for a column that is ignored. */
  columns: (DraftField | undefined)[];
  delimiter: string;
}

const LOWEST_LIKELY_PRICE = 100;
const TOTAL_LABEL = /^(?:(?:grand)?totals?|sum|合計|総計):?$/;
const PRICE_FIELDS = ['priceMin', 'priceMax', 'auctionMaxPrice'] as const;
// Two cells that are implausible apart: a price under 100 yen, or a number with a leading zero.
const SPLIT_PRICE = /^\D?(?:[1-9]\d?,\d{3}|\d{3},0\d\d)円?$/;

function looksLikePrice(cell: string): boolean {
  const amount = Number(parseTypedYen(cell));
  return amount >= LOWEST_LIKELY_PRICE && amount <= MAX_PRICE;
}

/** The first record is not tested, because it can be the column's heading. */
function isPriceColumn([first, ...rest]: SheetRecord[]): boolean {
  const isLonePrice = ({cells}: SheetRecord) => cells.length === 1 && looksLikePrice(cells[0]!);
  return first?.cells.length === 1 && rest.length > 1 && rest.every(isLonePrice);
}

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

/** Finds an unquoted `12,800` whose surplus cell is hidden by an ignored column or a blank cell. */
function findSplitPrice({cells}: SheetRecord, {header, columns}: Table): string | undefined {
  const isWiderThanHeader = header !== undefined && cells.length > header.cells.length;
  return PRICE_FIELDS.map(field => columns.indexOf(field))
    .filter(index => index >= 0 && (isWiderThanHeader || columns[index + 1] === undefined))
    .map(index => [cells[index], cells[index + 1]].join(','))
    .find(text => SPLIT_PRICE.test(text));
}

/** The returned function gives the error message for a record that could be misread. */
export function createAmbiguityCheck(table: Table, words: ImportWording) {
  const {header, body, columns, delimiter} = table;
  const titles = findTitles(body);
  const hasOnlyPrices = isPriceColumn(body);

  function checkWithoutHeader(record: SheetRecord): string | undefined {
    const {cells} = record;
    const second = cells[1];
    if (hasOnlyPrices) {
      return words.ambiguousNumbers;
    }
    if (titles.has(record)) {
      return words.ambiguousTitle;
    }
    if (!second || cells.length >= STANDARD_CSV_FIELDS.length) {
      return undefined;
    }
    if (looksLikePrice(second)) {
      return words.ambiguousPrice(second);
    }
    return cells.length === 2 && delimiter !== '\t' ? words.ambiguousSeparator : undefined;
  }

  return (record: SheetRecord): string | undefined => {
    if (record.hasBrokenQuote) {
      return words.brokenQuote(record.lastLine);
    }
    if (record.cells.slice(columns.length).some(Boolean)) {
      return words.extraCells;
    }
    const splitPrice = delimiter === ',' && findSplitPrice(record, table);
    if (splitPrice) {
      return words.splitPrice(splitPrice);
    }
    if (body.length > 1 && record === body.at(-1) && isTotal(record)) {
      return words.ambiguousTotal;
    }
    return header ? undefined : checkWithoutHeader(record);
  };
}
