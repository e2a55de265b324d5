import {
  CSV_COLUMNS,
  DRAFT_FIELDS,
  STANDARD_CSV_FIELDS,
  type ConditionDraft,
  type DraftField,
} from '@hayamimi/core';
import Papa from 'papaparse';
import {guardText} from './textGuard';

const toCell = (value: ConditionDraft[DraftField]): string =>
  guardText(Array.isArray(value) ? value.join('|') : String(value ?? ''));

export function exportCsv(conditions: readonly ConditionDraft[]): string {
  const usesAuctions = conditions.some(
    ({auctionEndAlert, auctionMaxPrice}) => auctionEndAlert || auctionMaxPrice !== null,
  );
  const fields = usesAuctions ? DRAFT_FIELDS : STANDARD_CSV_FIELDS;
  const table = [
    fields.map(field => CSV_COLUMNS[field]),
    ...conditions.map(condition => fields.map(field => toCell(condition[field]))),
  ];
  // Some locales split cells at semicolons, which would let a formula start inside one.
  const csv = Papa.unparse(table, {quotes: (cell: string) => cell.includes(';')});
  // Excel needs the byte order mark to open UTF-8.
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
