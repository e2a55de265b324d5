import {z} from 'zod';
import {
  conditionDraftSchema,
  conditionIdSchema,
  conditionSchema,
  conditionWriteSchema,
  versionSchema,
} from '../condition';
import {MAX_CONDITIONS} from '../limits';
import {endpoint} from './endpoint';
import {queryNumber} from './query';

const byId = z.object({id: conditionIdSchema});
const versioned = byId.extend({version: versionSchema});

/**
 * A list that is validated only up to its first invalid entry. Collecting the issues of 20,000
 * invalid entries would block the server's event loop for seconds.
 */
const createBatchListSchema = <Entry extends z.ZodType>(entrySchema: Entry) =>
  z.preprocess((entries: z.input<Entry>[]) => {
    if (!Array.isArray(entries) || entries.length > MAX_CONDITIONS) {
      return entries;
    }
    const invalidIndex = entries.findIndex(entry => !entrySchema.safeParse(entry).success);
    return invalidIndex === -1 ? entries : entries.slice(0, invalidIndex + 1);
  }, z.array(entrySchema).max(MAX_CONDITIONS));

const conditionBatchSchema = z.object({
  save: createBatchListSchema(versioned.extend({draft: conditionDraftSchema})),
  remove: createBatchListSchema(versioned),
});
export type ConditionBatch = z.output<typeof conditionBatchSchema>;

export const conditionEndpoints = {
  listConditions: endpoint({
    method: 'GET',
    path: '/v1/conditions',
    summary: "List the account's conditions, oldest first",
    reply: z.object({conditions: z.array(conditionSchema)}),
  }),
  saveCondition: endpoint({
    method: 'PUT',
    path: '/v1/conditions/:id',
    summary: 'Create a condition with version 0, or update it with the version last seen',
    params: byId,
    body: conditionWriteSchema,
    reply: conditionSchema,
  }),
  deleteCondition: endpoint({
    method: 'DELETE',
    path: '/v1/conditions/:id',
    summary: 'Delete a condition',
    params: byId,
    query: z.object({version: queryNumber(versionSchema)}),
  }),
  changeConditions: endpoint({
    method: 'POST',
    path: '/v1/conditions/batch',
    summary: 'Save and delete many conditions, all or none',
    body: conditionBatchSchema,
    reply: z.object({conditions: z.array(conditionSchema)}),
  }),
};
