import {z} from 'zod';
import {textSchema} from '../text';
import {endpoint} from './endpoint';

export const MAX_SUPPORT_MESSAGE_LENGTH = 4000;

export const supportRequestSchema = z.object({
  replyTo: z.email().max(254),
  message: textSchema(MAX_SUPPORT_MESSAGE_LENGTH),
});
export type SupportRequest = z.infer<typeof supportRequestSchema>;

export const supportEndpoints = {
  contactSupport: endpoint({
    method: 'POST',
    path: '/v1/support',
    summary: 'Write to support. Messages from Pro accounts are marked priority',
    body: supportRequestSchema,
    reply: z.object({id: z.guid(), priority: z.boolean()}),
  }),
};
