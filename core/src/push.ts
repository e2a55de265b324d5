import {z} from 'zod';
import {matchKindSchema} from './alertTiming';
import {isoTimeSchema} from './time';

const identified = {
  /** The same on every retry and on the live socket, so that a phone shows the push once. */
  id: z.string(),
  accountId: z.string(),
};

const audible = {
  ...identified,
  /** Sent inside the account's quiet hours: show it without sound. */
  quiet: z.boolean(),
};

const noticeSchema = z.discriminatedUnion('topic', [
  z.object({topic: z.literal('test')}),
  z.object({topic: z.literal('pro_lapsed'), pausedCount: z.int()}),
]);
export type Notice = z.infer<typeof noticeSchema>;

/** A push carries facts, not sentences. The phone words them in its own language. */
export const pushPayloadSchema = z.discriminatedUnion('kind', [
  z.object({
    ...audible,
    kind: matchKindSchema,
    itemId: z.string(),
    title: z.string(),
    priceJpy: z.int().nullable(),
    marketplaceName: z.string(),
    imageUrl: z.string().nullable(),
    endsAt: isoTimeSchema.nullable(),
    /** Keywords of the matched conditions, as many as fit. */
    keywords: z.array(z.string()),
    percentBelowGoing: z.int().nullable(),
  }),
  z.object({
    ...audible,
    kind: z.literal('summary'),
    count: z.int(),
    lowestPriceJpy: z.int().nullable(),
    keywords: z.array(z.string()),
  }),
  z.object({...audible, kind: z.literal('notice'), notice: noticeSchema}),
  z.object({...identified, kind: z.literal('silent')}),
]);
export type PushPayload = z.infer<typeof pushPayloadSchema>;

export interface PushReceipt {
  /** Tokens that the push service no longer knows. The server drops them. */
  deadTokens: string[];
}

export interface PushGateway {
  /** On the phone: this installation's token, or null when it cannot receive pushes. */
  registerToken(): Promise<string | null>;
  /** On the server: resolves once the service has accepted the push, and rejects otherwise. */
  send(accountId: string, payload: PushPayload, tokens: readonly string[]): Promise<PushReceipt>;
  /** On the phone: hears every push, as data. Returns the function that stops listening. */
  onSilentPush(handler: (payload: PushPayload) => void | Promise<void>): () => void;
}

export type PushSender = Pick<PushGateway, 'send'>;
export type PushReceiver = Omit<PushGateway, 'send'>;
