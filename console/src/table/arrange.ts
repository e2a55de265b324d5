import {fold, ITEM_CONDITIONS, splitKeyword, type MarketplaceId} from '@hayamimi/core';
import type {Row} from '../conditions/changes';
import type {DescribeField} from '../conditions/useDescribeField';
import {isPrice, isSwitch, type Column} from './columns';

export const STATUSES = ['all', 'active', 'paused'] as const;

export interface Filters {
  query: string;
  status: (typeof STATUSES)[number];
  marketplace: MarketplaceId | null;
}

export interface Sort {
  column: Exclude<Column, 'select'>;
  direction: 'ascending' | 'descending';
}

// Rows never change in place, so each is folded once, not on every keystroke.
const foldedRows = new WeakMap<Row, string>();

function searchableText(row: Row): string {
  const text =
    foldedRows.get(row) ??
    [row.keyword, ...row.excludeWords].map(word => fold(word).text).join('\n');
  foldedRows.set(row, text);
  return text;
}

/** The query ignores the same differences in spelling as a keyword does. */
export function compileFilters({query, status, marketplace}: Filters) {
  const terms = splitKeyword(query).map(term => fold(term).text);
  return (row: Row) =>
    (status === 'all' || row.active === (status === 'active')) &&
    (marketplace === null || row.marketplaces.includes(marketplace)) &&
    terms.every(term => term === '' || searchableText(row).includes(term));
}

function sortValue(row: Row, column: Sort['column'], describe: DescribeField) {
  if (column === 'lastMatchAt' || isPrice(column)) {
    return row[column];
  }
  if (column === 'conditions') {
    return row.conditions[0] ? ITEM_CONDITIONS.indexOf(row.conditions[0]) : null;
  }
  return isSwitch(column) ? Number(!row[column]) : describe(row, column) || null;
}

/** Blanks go last in both directions, as in a spreadsheet. */
export function sortedIds(rows: Row[], sort: Sort, describe: DescribeField): string[] {
  const {compare} = new Intl.Collator('ja', {numeric: true});
  const sign = sort.direction === 'ascending' ? 1 : -1;
  return rows
    .map(row => ({id: row.id, key: String(sortValue(row, sort.column, describe) ?? '')}))
    .sort((a, b) => Number(!a.key) - Number(!b.key) || sign * compare(a.key, b.key))
    .map(({id}) => id);
}
