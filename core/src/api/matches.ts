import {z} from 'zod';
import {matchKindSchema} from '../alertTiming';
import {conditionIdSchema} from '../condition';
import {itemSchema} from '../item';
import {isoTimeSchema} from '../time';
import {endpoint} from './endpoint';
import {cursorSchema, queryText} from './query';

/** One feed row: an item, a kind of alert, and every condition of the account that it met. */
export const matchSchema = z.object({
  id: z.guid(),
  kind: matchKindSchema,
  item: itemSchema,
  conditionIds: z.array(z.guid()),
  /** In the order of `conditionIds`. */
  keywords: z.array(z.string()),
  foundAt: isoTimeSchema,
  /** When the row became visible. The feed is ordered by it. */
  scheduledFor: isoTimeSchema,
  notifiedAt: isoTimeSchema.nullable(),
  /** For Pro, where there are enough sales. */
  percentBelowGoing: z.int().nullable(),
});
export type Match = z.infer<typeof matchSchema>;

export const matchEndpoints = {
  listMatches: endpoint({
    method: 'GET',
    path: '/v1/matches',
    summary: 'Page through the feed, or the matches of one condition, newest first',
    query: z.object({
      cursor: cursorSchema.optional(),
      conditionId: queryText(conditionIdSchema.nullish()).optional(),
    }),
    reply: z.object({matches: z.array(matchSchema), nextCursor: z.string().nullable()}),
  }),
};
