import {z} from 'zod';
import {pushPayloadSchema} from '../push';
import {SECOND} from '../time';

export const LIVE_PATH = '/v1/live';

/** The server speaks at least this often, so that a client can tell a dead connection. */
export const LIVE_HEARTBEAT_MS = 25 * SECOND;

/** The close code for a session that is unknown or has been ended. */
export const LIVE_UNAUTHORIZED = 4401;

/** A client's first and only message. A console sends no token: its cookie identifies it. */
export const liveHelloSchema = z.object({token: z.string().max(256).optional()});

export const liveEventSchema = z.discriminatedUnion('type', [
  /** Events flow from here on. Refresh now to cover the time without a connection. */
  z.object({type: z.literal('ready')}),
  z.object({type: z.literal('heartbeat')}),
  z.object({type: z.literal('push'), push: pushPayloadSchema}),
  z.object({type: z.literal('changed'), topic: z.enum(['conditions', 'matches', 'account'])}),
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;
