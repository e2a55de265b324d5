import {z} from 'zod';
import {proSourceSchema} from '../plans';
import {textSchema} from '../text';
import {isoTimeSchema} from '../time';
import {accountSchema} from './accounts';
import {endpoint} from './endpoint';

export const PROVIDERS = ['apple', 'google'] as const;
export const providerSchema = z.enum(PROVIDERS);
export type Provider = z.infer<typeof providerSchema>;

export const identityProofSchema = z.object({
  provider: providerSchema,
  idToken: textSchema(8192),
  /** Before hashing. Apple's token carries its SHA-256. */
  nonce: textSchema(256).nullish(),
});
export type IdentityProof = z.infer<typeof identityProofSchema>;

const accountChoiceSchema = z.object({
  proSource: proSourceSchema,
  conditionCount: z.int(),
  createdAt: isoTimeSchema,
  /** Links of the account that is not kept, which are dropped if this one is. */
  dropsLinks: z.array(providerSchema),
});
export type AccountChoice = z.infer<typeof accountChoiceSchema>;

const keepSchema = z.enum(['current', 'other']);

const linkConflictSchema = z.object({
  status: z.literal('conflict'),
  ticket: z.string(),
  current: accountChoiceSchema,
  other: accountChoiceSchema,
  /** The fuller of the two. */
  suggested: keepSchema,
});
export type LinkConflict = z.infer<typeof linkConflictSchema>;

export const identityEndpoints = {
  linkProvider: endpoint({
    method: 'POST',
    path: '/v1/account/links',
    summary: 'Link Apple or Google, or learn that another account holds it',
    access: 'phone',
    body: identityProofSchema,
    reply: z.discriminatedUnion('status', [
      z.object({status: z.literal('linked'), account: accountSchema}),
      linkConflictSchema,
    ]),
  }),
  mergeAccounts: endpoint({
    method: 'POST',
    path: '/v1/account/merge',
    summary: "Answer a link conflict. Both accounts' tokens then belong to the one that is kept",
    access: 'phone',
    body: z.object({ticket: textSchema(256), keep: keepSchema}),
    reply: accountSchema,
  }),
};
