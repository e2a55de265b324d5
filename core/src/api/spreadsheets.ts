import {z} from 'zod';
import {storedDraftSchema, type ConditionDraft} from '../condition';
import {MAX_IMPORT_ROWS} from '../limits';
import {endpoint} from './endpoint';
import {queryList, queryNumber} from './query';

export type DraftField = keyof ConditionDraft;

/** Each field's column in a spreadsheet, in the file's order. */
export const CSV_COLUMNS: Record<DraftField, string> = {
  keyword: 'keyword',
  excludeWords: 'exclude',
  priceMin: 'min',
  priceMax: 'max',
  conditions: 'conditions',
  category: 'category',
  marketplaces: 'markets',
  active: 'active',
  auctionEndAlert: 'auction_alert',
  auctionMaxPrice: 'auction_max',
};

export const DRAFT_FIELDS = Object.keys(CSV_COLUMNS) as DraftField[];

/** The eight that every export has. The two auction columns follow only when they are used. */
export const STANDARD_CSV_FIELDS = DRAFT_FIELDS.slice(0, 8);

export const changedFields = (before: ConditionDraft, after: ConditionDraft): DraftField[] =>
  DRAFT_FIELDS.filter(field => JSON.stringify(before[field]) !== JSON.stringify(after[field]));

export const pickFields = (
  draft: ConditionDraft,
  fields: readonly DraftField[],
): Partial<ConditionDraft> => Object.fromEntries(fields.map(field => [field, draft[field]]));

const importRowSchema = z.object({
  line: z.int(),
  action: z.enum(['add', 'update', 'skip']),
  /** The condition as it is after the import. */
  draft: storedDraftSchema,
  /** The stored condition that the row updates, or would have if it were not added instead. */
  before: storedDraftSchema.nullable(),
  /** It is added although a stored condition or an earlier row has its keyword. */
  keywordExists: z.boolean(),
  /** It asks to be active, but the plan's limit is reached. */
  leftInactive: z.boolean(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const importReportSchema = z.object({
  /** Rows added or updated. */
  imported: z.int(),
  /** Rows that change nothing. */
  skipped: z.int(),
  errors: z.array(z.object({line: z.int(), message: z.string()})),
  rows: z.array(importRowSchema),
  /** Without a header, cells are read in the export's order. */
  hasHeader: z.boolean(),
  ignoredColumns: z.array(z.string()),
  /** Titles above the header, and repeats of it. */
  ignoredLines: z.array(z.int()),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export const spreadsheetEndpoints = {
  importConditions: endpoint({
    method: 'POST',
    path: '/v1/conditions/import',
    summary: 'Import a CSV file or pasted rows, or preview the import',
    query: z.object({
      dryRun: z.stringbool().default(false),
      /** The language of the messages. */
      language: z.enum(['en', 'ja']).default('en'),
      /** What to do with a row that can update a stored condition. */
      onMatch: z.enum(['update', 'add']).default('update'),
      /** Lines that do the opposite of `onMatch`. */
      exceptLines: queryList(z.array(queryNumber(z.int())).max(MAX_IMPORT_ROWS).optional()),
    }),
    bodyType: 'text/csv',
    body: z.instanceof(Uint8Array),
    reply: importReportSchema,
  }),
  exportConditions: endpoint({
    method: 'GET',
    path: '/v1/conditions/export',
    summary: 'Export the conditions as CSV',
    replyType: 'text/csv',
    reply: z.string(),
  }),
};
