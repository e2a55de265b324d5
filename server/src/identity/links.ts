import {
  ApiError,
  MINUTE,
  PROVIDERS,
  type Account,
  type AccountChoice,
  type LinkConflict,
} from '@hayamimi/core';
import {readAccount} from '../accounts/accounts';
import type {Context} from '../context';
import type {Db} from '../db/database';
import {countConditions} from '../conditions/queries';
import {publishChange} from '../live/publish';
import {dateOn} from '../runtime/clock';
import {createSecret, sha256} from '../runtime/secrets';
import type {Identity} from './verifyIdentity';

const TICKET_LIFETIME_MS = 10 * MINUTE;

export async function findLinkedAccount(db: Db, identity: Identity): Promise<string | undefined> {
  const link = await db
    .selectFrom('providerLinks')
    .select('accountId')
    .where(eb => eb.and(identity))
    .executeTakeFirst();
  return link?.accountId;
}

/** Links the identity. When another account holds it, returns the choice between the two. */
export async function linkIdentity(
  context: Context,
  accountId: string,
  identity: Identity,
): Promise<LinkConflict | null> {
  const {db} = context;
  await db
    .insertInto('providerLinks')
    .values({...identity, accountId})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const holderId = await findLinkedAccount(db, identity);
  if (!holderId) {
    const message = `This account is already linked to another ${identity.provider} sign-in.`;
    throw new ApiError('forbidden', message);
  }
  if (holderId !== accountId) {
    return describeConflict(context, accountId, holderId);
  }
  await publishChange(db, accountId, 'account');
  return null;
}

async function describeConflict(
  context: Context,
  accountId: string,
  otherAccountId: string,
): Promise<LinkConflict> {
  const {db, clock} = context;
  const ticket = createSecret();
  const expiresAt = dateOn(clock, TICKET_LIFETIME_MS);
  await db
    .insertInto('mergeTickets')
    .values({ticketHash: sha256(ticket), accountId, otherAccountId, expiresAt})
    .execute();

  const describe = async (kept: Account, dropped: Account): Promise<AccountChoice> => ({
    proSource: kept.proSource,
    conditionCount: (await countConditions(db, kept.id)).total,
    createdAt: kept.createdAt,
    dropsLinks: PROVIDERS.filter(name => kept.providerLinks[name] && dropped.providerLinks[name]),
  });
  const mine = await readAccount(context, accountId);
  const theirs = await readAccount(context, otherAccountId);
  const current = await describe(mine, theirs);
  const other = await describe(theirs, mine);
  const suggested = current.conditionCount > other.conditionCount ? 'current' : 'other';
  return {status: 'conflict', ticket, current, other, suggested};
}

/** Spends a ticket. Returns the account that it lets the holder merge with. */
export async function redeemTicket(
  tx: Db,
  accountId: string,
  ticket: string,
  now: number,
): Promise<string> {
  const {otherAccountId} = await tx
    .deleteFrom('mergeTickets')
    .where('ticketHash', '=', sha256(ticket))
    .where('accountId', '=', accountId)
    .where('expiresAt', '>', new Date(now))
    .returning('otherAccountId')
    .executeTakeFirstOrThrow(
      () => new ApiError('ticket_expired', 'This choice has expired. Sign in again.'),
    );
  return otherAccountId;
}
