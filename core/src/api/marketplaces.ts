import {z} from 'zod';
import {marketplaceIdSchema} from '../catalog';
import {isoTimeSchema} from '../time';
import {endpoint} from './endpoint';

const delayReasonSchema = z.enum([
  /** No answer, a server error, or too slow. */
  'unreachable',
  'rate_limited',
  'blocked',
  /** A reply in a shape that the profile does not describe. */
  'unreadable',
  /** It answers, but its feed has stopped changing. */
  'frozen',
  /** More was listed than one read may page through, so some listings went unread. */
  'gap',
  /** The request budget is too small for the keywords being watched. */
  'overloaded',
  /** No worker is polling it. */
  'unwatched',
]);
export type DelayReason = z.infer<typeof delayReasonSchema>;

export const marketplaceStatusSchema = z.object({
  id: marketplaceIdSchema,
  name: z.string(),
  /** As `#RRGGBB`. */
  color: z.string(),
  /** Where its item pages live, each as `https://host`. */
  origins: z.array(z.string()),
  delayed: z.boolean(),
  delayReason: delayReasonSchema.nullable(),
  lastCheckedAt: isoTimeSchema.nullable(),
});
export type MarketplaceStatus = z.infer<typeof marketplaceStatusSchema>;

/** Whether an address is on one of the origins. It compares text, as phones have no full `URL`. */
export const isOnOrigin = (url: string, origins: readonly string[]): boolean =>
  origins.some(origin => url.startsWith(`${origin}/`));

export const marketplaceEndpoints = {
  listMarketplaces: endpoint({
    method: 'GET',
    path: '/v1/marketplaces',
    summary: 'List the marketplaces with their health',
    reply: z.object({
      marketplaces: z.array(marketplaceStatusSchema),
      /** The server's time, so that countdowns are right on a phone whose clock is not. */
      now: isoTimeSchema,
    }),
  }),
};
