import {
  ApiError,
  DRAFT_FIELDS,
  MAX_IMPORT_ROWS,
  type ConditionDraft,
  type DraftField,
  type ImportReport,
  type Language,
} from '@hayamimi/core';
import {createAmbiguityCheck} from './ambiguities';
import {findLayout, readHeader} from './layout';
import {readDraft} from './readDraft';
import {decode, isWorkbook, splitRecords, type SheetRecord} from './records';
import {marketplacesNamed, type NamedMarketplace} from './vocabulary';
import {IMPORT_WORDING, type ImportWording} from './wording';

export interface SheetRow {
  line: number;
  /** With defaults for the fields that the sheet has no column for. */
  draft: ConditionDraft;
}

export interface Sheet extends Pick<
  ImportReport,
  'errors' | 'hasHeader' | 'ignoredColumns' | 'ignoredLines'
> {
  /** The fields that have a column. */
  fields: DraftField[];
  rows: SheetRow[];
}

// Leaves room for empty rows between the real ones.
const MAX_RECORDS = 3 * MAX_IMPORT_ROWS;

function readTable(bytes: Uint8Array, words: ImportWording) {
  if (isWorkbook(bytes)) {
    throw new ApiError('unsupported_type', words.workbook);
  }
  const text = decode(bytes);
  const {delimiter, header} = findLayout(text);
  const {records, isCut} = splitRecords(text, delimiter, MAX_RECORDS);
  const headerText = header?.cells.join();
  const isData = ({line, cells}: SheetRecord) =>
    !header || (line > header.line && cells.join() !== headerText);
  const body = records.filter(isData);
  if (isCut || body.length > MAX_IMPORT_ROWS) {
    throw new ApiError('too_large', words.tooManyRows);
  }
  return {
    header,
    body,
    delimiter,
    ignoredLines: records
      .filter(record => !isData(record))
      .map(({line}) => line)
      .filter(line => line !== header?.line),
  };
}

/** Reads a CSV file or pasted rows. It throws only for a file that it refuses as a whole. */
export function readSheet(
  bytes: Uint8Array,
  language: Language,
  marketplaces: readonly NamedMarketplace[],
): Sheet {
  const words = IMPORT_WORDING[language];
  const {header, body, delimiter, ignoredLines} = readTable(bytes, words);
  const width = Math.max(0, ...body.map(({cells}) => cells.length));
  const {columns, causes, ignoredColumns} = header
    ? readHeader(header, words)
    : {columns: DRAFT_FIELDS.slice(0, width), causes: [], ignoredColumns: []};
  const sheet: Sheet = {
    fields: DRAFT_FIELDS.filter(field => columns.includes(field)),
    rows: [],
    errors: [],
    hasHeader: header !== undefined,
    ignoredColumns,
    ignoredLines,
  };
  if (header && causes.length > 0) {
    return {...sheet, ignoredColumns: [], errors: [{line: header.line, message: causes.join(' ')}]};
  }

  const checkAmbiguity = createAmbiguityCheck({header, body, columns, delimiter}, words);
  const markets = marketplacesNamed(marketplaces);
  for (const record of body) {
    const {line, cells} = record;
    const ambiguity = checkAmbiguity(record);
    const reading = ambiguity
      ? {causes: [ambiguity]}
      : readDraft(field => cells[columns.indexOf(field)] ?? '', markets, language);
    if ('draft' in reading) {
      sheet.rows.push({line, draft: reading.draft});
    } else {
      sheet.errors.push({line, message: reading.causes.join(' ')});
    }
  }
  return sheet;
}
