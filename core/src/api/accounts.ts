import {z} from 'zod';
import {proSourceSchema, tierSchema} from '../plans';
import {notificationSettingsSchema} from '../quietHours';
import {textSchema} from '../text';
import {isoTimeSchema} from '../time';
import {endpoint} from './endpoint';

export const accountSchema = z.object({
  id: z.guid(),
  /** Each linked provider's subject. */
  providerLinks: z.object({apple: z.string().optional(), google: z.string().optional()}),
  tier: tierSchema,
  proSource: proSourceSchema,
  proExpiresAt: isoTimeSchema.nullable(),
  /** The latest lapse of Pro, so that a phone that missed the push can still tell the user. */
  lapse: z.object({at: isoTimeSchema, pausedCount: z.int()}).nullable(),
  notifications: notificationSettingsSchema,
  /** Browsers signed in to the web console. */
  consoleSessionCount: z.int(),
  createdAt: isoTimeSchema,
});
export type Account = z.infer<typeof accountSchema>;

/** What this server was set up with, so that a client offers only what works. */
export const capabilitiesSchema = z.object({
  push: z.boolean(),
  purchases: z.boolean(),
  mail: z.boolean(),
  sms: z.boolean(),
  /** Null when the provider is off. `webClientId` is what a browser or Android signs in with. */
  apple: z.object({webClientId: z.string().nullable()}).nullable(),
  google: z.object({webClientId: z.string().nullable()}).nullable(),
  consoleUrl: z.string(),
});
export type Capabilities = z.infer<typeof capabilitiesSchema>;

export const accountEndpoints = {
  getCapabilities: endpoint({
    method: 'GET',
    path: '/v1/capabilities',
    summary: 'List the services this server is set up with',
    access: 'public',
    reply: capabilitiesSchema,
  }),
  createAccount: endpoint({
    method: 'POST',
    path: '/v1/accounts',
    summary: 'Create an anonymous account',
    access: 'public',
    reply: z.object({accountId: z.guid(), token: z.string()}),
  }),
  getAccount: endpoint({
    method: 'GET',
    path: '/v1/account',
    summary: 'Read the account',
    reply: accountSchema,
  }),
  deleteAccount: endpoint({
    method: 'DELETE',
    path: '/v1/account',
    summary: 'Delete the account and everything it holds',
  }),
  signOut: endpoint({
    method: 'DELETE',
    path: '/v1/session',
    summary: 'End this session and stop its pushes',
  }),
  registerPushToken: endpoint({
    method: 'PUT',
    path: '/v1/push-token',
    summary: "Register this phone's push token, taking it from any other account",
    access: 'phone',
    body: z.object({token: textSchema(1024)}),
  }),
  saveNotificationSettings: endpoint({
    method: 'PUT',
    path: '/v1/account/notifications',
    summary: 'Set the notification toggle, quiet hours and time zone',
    body: notificationSettingsSchema,
    reply: accountSchema,
  }),
  sendTestAlert: endpoint({
    method: 'POST',
    path: '/v1/account/test-alert',
    summary: 'Send a test alert the way a real one travels',
  }),
};
