import {z} from 'zod';
import {textSchema} from '../text';
import {isoTimeSchema, MINUTE} from '../time';
import {accountSchema} from './accounts';
import {endpoint} from './endpoint';
import {identityProofSchema} from './identity';

export const CONSOLE_CODE_LENGTH = 8;
export const CONSOLE_CODE_LIFETIME_MS = 10 * MINUTE;

/** A typed code ignores case, width, spaces and dashes. */
export const normalizeConsoleCode = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\s\-−ー]/g, '')
    .toUpperCase();

export const codeRecipientSchema = z.discriminatedUnion('channel', [
  z.object({channel: z.literal('mail'), to: z.email().max(254)}),
  z.object({channel: z.literal('sms'), to: z.e164()}),
]);
export type CodeRecipient = z.infer<typeof codeRecipientSchema>;

export const consoleAccessEndpoints = {
  issueConsoleCode: endpoint({
    method: 'POST',
    path: '/v1/console-codes',
    summary: 'Issue a single-use console sign-in code, replacing any earlier one',
    access: 'phone',
    reply: z.object({code: z.string(), expiresAt: isoTimeSchema}),
  }),
  sendConsoleCode: endpoint({
    method: 'POST',
    path: '/v1/console-codes/send',
    summary: "Send the account's current code by mail or SMS",
    access: 'phone',
    body: z.object({
      code: textSchema(64),
      recipient: codeRecipientSchema,
      language: z.enum(['en', 'ja']),
    }),
  }),
  signInToConsole: endpoint({
    method: 'POST',
    path: '/v1/console-sessions',
    summary: 'Start a console session, held in an HttpOnly cookie',
    access: 'public',
    body: z.union([z.object({code: textSchema(64)}), identityProofSchema]),
    reply: accountSchema,
  }),
  endConsoleSessions: endpoint({
    method: 'DELETE',
    path: '/v1/console-sessions',
    summary: 'Sign the account out of every browser',
  }),
};
