import {isApiError, planIdSchema, type ProSource} from '@hayamimi/core';
import {z} from 'zod';
import {readAccount} from '../accounts/accounts';
import {changePurchases, grantPlan} from '../billing/plans';
import type {Context} from '../context';
import {dateOn} from '../runtime/clock';
import {UsageError} from '../runtime/runMain';

type Tools = Pick<Context, 'db' | 'clock'>;

interface Command {
  usage: string;
  /** Resolves to what to print. */
  run(tools: Tools, args: string[]): Promise<string>;
}

const command = <Args>(
  usage: string,
  schema: z.ZodType<Args>,
  run: (tools: Tools, args: Args) => Promise<string>,
): Command => ({
  usage,
  async run(tools, given) {
    const args = schema.safeParse(given);
    if (!args.success) {
      throw new UsageError(`Usage: npm run operator -- ${usage}`);
    }
    return run(tools, args.data);
  },
});

const missing = (what: string) => () => new UsageError(`There is no such ${what}.`);

async function setPlan(tools: Tools, accountId: string, plan: ProSource, until?: Date) {
  await grantPlan(tools, accountId, plan, until).catch((error: unknown) => {
    throw isApiError(error, 'unauthorized') ? missing('account')() : error;
  });
  const {tier, proSource, proExpiresAt} = await readAccount(tools, accountId);
  const terms = tier === 'pro' ? `Pro (${proSource})` : 'free';
  return `${accountId} is now ${terms}${proExpiresAt ? ` until ${proExpiresAt}` : ''}.`;
}

export const COMMANDS: Record<string, Command> = {
  grant: command(
    'grant ACCOUNT_ID monthly|yearly|lifetime [YYYY-MM-DD]',
    z.tuple([z.guid(), planIdSchema, z.iso.date().optional()]),
    async (tools, [accountId, plan, expiryDate]) => {
      const expiresAt = expiryDate ? new Date(expiryDate) : undefined;
      if (expiresAt && plan === 'lifetime') {
        throw new UsageError('A lifetime plan takes no expiry date.');
      }
      // It would replace the current grant, lapse at once and pause the account's conditions.
      if (expiresAt && expiresAt <= dateOn(tools.clock)) {
        throw new UsageError(`The expiry date ${expiryDate} is not in the future.`);
      }
      return setPlan(tools, accountId, plan, expiresAt);
    },
  ),

  revoke: command('revoke ACCOUNT_ID', z.tuple([z.guid()]), (tools, [accountId]) =>
    setPlan(tools, accountId, 'none'),
  ),

  release: command('release PURCHASE_ID', z.tuple([z.string()]), async (tools, [id]) => {
    const {accountId} = await tools.db
      .selectFrom('purchases')
      .select('accountId')
      .where('id', '=', id)
      .executeTakeFirstOrThrow(missing('purchase'));
    await changePurchases(tools, accountId, tx =>
      tx.deleteFrom('purchases').where('id', '=', id).execute(),
    );
    return `Taken from ${accountId}. Its buyer can now restore it on another account.`;
  }),

  support: command('support', z.tuple([]), async ({db}) => {
    const requests = await db
      .selectFrom('supportRequests')
      .selectAll()
      .where('closedAt', 'is', null)
      .orderBy('priority', 'desc')
      .orderBy('createdAt')
      .execute();
    const entries = requests.map(request =>
      [
        `${request.priority ? 'PRIORITY' : 'standard'} ${request.id} ${request.createdAt.toISOString()}`,
        `From ${request.replyTo}, account ${request.accountId}`,
        // Quoted line by line, so that a message cannot pose as another entry.
        ...request.message.split(/[\r\n]+/).map(line => `  > ${line}`),
      ].join('\n'),
    );
    return entries.join('\n\n') || 'No open support requests.';
  }),

  close: command('close REQUEST_ID', z.tuple([z.guid()]), async ({db, clock}, [id]) => {
    await db
      .updateTable('supportRequests')
      .set({closedAt: dateOn(clock)})
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow(missing('support request'));
    return `Closed ${id}.`;
  }),
};
