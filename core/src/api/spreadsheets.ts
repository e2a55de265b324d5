import {z} from 'zod';
import {endpoint} from './endpoint';

export const spreadsheetEndpoints = {
  importConditions: endpoint({
    method: 'POST',
    path: '/v1/conditions/import',
    summary: 'Import a CSV file or pasted rows, or preview the import',
    query: z.object({dryRun: z.stringbool().default(false)}),
    bodyType: 'text/csv',
    body: z.instanceof(Uint8Array),
    reply: z.object({
      imported: z.int(),
      errors: z.array(z.object({line: z.int(), message: z.string()})),
    }),
  }),
  exportConditions: endpoint({
    method: 'GET',
    path: '/v1/conditions/export',
    summary: 'Export the conditions as CSV',
    replyType: 'text/csv',
    reply: z.string(),
  }),
};
