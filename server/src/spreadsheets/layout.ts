import {CSV_COLUMNS, DRAFT_FIELDS, truncate, type DraftField} from '@hayamimi/core';
import {distance} from 'fastest-levenshtein';
import {splitRecords, type SheetRecord} from './records';
import {headings, simplify} from './vocabulary';
import type {ImportWording} from './wording';

const DELIMITERS = ['\t', ',', ';'];
// These also separate the entries of a list, so only a header can show that they separate cells.
const RARE_DELIMITERS = ['|', '，', '、'];
const SAMPLE_ROWS = 50;
const SAMPLE_CHARACTERS = 64 * 1024;

/** `Max (¥)` and `keyword*` name a column too. */
const bareHeading = (cell: string) => simplify(cell).replace(/\([^()]*\)$|^#|[*:?]$/g, '');

const fieldOf = (cell: string) => headings.find(bareHeading(cell));

const lettersOf = (word: string) => [...word].sort().join('');

function looksLike(name: string, field: DraftField): boolean {
  const [typed, column] = [bareHeading(name), simplify(CSV_COLUMNS[field])];
  const slips = column.length > 3 ? 2 : 1;
  return distance(typed, column) <= slips || lettersOf(typed) === lettersOf(column);
}

/** How many columns a row names, if it is a header. One stray word does not make it one. */
function countHeadings({cells}: SheetRecord): number {
  const fields = new Set(cells.map(fieldOf).filter(Boolean));
  const namesKeyword = () =>
    fields.has('keyword') || cells.some(cell => looksLike(cell, 'keyword'));
  return fields.size === 1 && !namesKeyword() ? 0 : fields.size;
}

/** Finds the separator that reveals a header. Failing that, it takes the one that splits most. */
export function findLayout(text: string): {delimiter: string; header: SheetRecord | undefined} {
  const readings = [...DELIMITERS, ...RARE_DELIMITERS].map(delimiter => {
    const {records} = splitRecords(text.slice(0, SAMPLE_CHARACTERS), delimiter, SAMPLE_ROWS);
    const header = records.find(countHeadings);
    const splits = records.reduce((sum, {cells}) => sum + cells.length - 1, 0);
    return {delimiter, header, splits, known: header ? countHeadings(header) : 0};
  });
  const hasTabs = text.includes('\t');
  return readings
    .filter(({delimiter, header}) => header || (hasTabs ? ['\t'] : DELIMITERS).includes(delimiter))
    .sort((a, b) => b.known - a.known || (a.header ? 0 : b.splits - a.splits))[0]!;
}

/** Each column's field, the names of those that have none, and what is wrong with the header. */
export function readHeader({cells, hasBrokenQuote, lastLine}: SheetRecord, words: ImportWording) {
  const names = cells.slice(0, cells.findLastIndex(Boolean) + 1);
  const columns = names.map(fieldOf);
  const missing = DRAFT_FIELDS.filter(field => !columns.includes(field));
  const unknown = names.filter((name, index) => name !== '' && !columns[index]);

  const causes = [
    ...(hasBrokenQuote ? [words.brokenQuote(lastLine)] : []),
    ...DRAFT_FIELDS.filter(field => columns.indexOf(field) !== columns.lastIndexOf(field)).map(
      field => words.repeatedColumn(CSV_COLUMNS[field]),
    ),
    ...missing.flatMap(field => {
      const name = unknown.find(candidate => looksLike(candidate, field));
      return name ? words.misspeltColumn(name, CSV_COLUMNS[field]) : [];
    }),
  ];
  if (causes.length === 0 && missing.includes('keyword')) {
    causes.push(words.noKeywordColumn);
  }
  return {columns, causes, ignoredColumns: [...new Set(unknown)].map(name => truncate(name, 40))};
}
