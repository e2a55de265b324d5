import type {Account} from '@hayamimi/core';
import type {Selectable} from 'kysely';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import type {Context} from '../context';
import {transact, type Db} from '../db/database';
import type {Tables} from '../db/schema';
import {reconnectSockets} from '../live/publish';
import {dateOn, toIso} from '../runtime/clock';
import {signedOutError, startSession} from './sessions';

export type AccountRow = Selectable<Tables['accounts']>;

export const createAccount = ({db, clock}: Context) =>
  transact(db, async tx => {
    const {id: accountId} = await tx
      .insertInto('accounts')
      .values({createdAt: dateOn(clock)})
      .returning('id')
      .executeTakeFirstOrThrow();
    return {accountId, token: await startSession(tx, {accountId, kind: 'phone', expiresAt: null})};
  });

/**
 * Makes changes to one account take turns. Locking for its `plan` also holds back pollers that
 * are scheduling its alerts, so that none is scheduled by a tier the account no longer has.
 */
export async function lockAccount(
  tx: Db,
  accountId: string,
  changing: 'conditions' | 'plan',
): Promise<AccountRow> {
  const query = tx.selectFrom('accounts').selectAll().where('id', '=', accountId);
  const locking = changing === 'plan' ? query.forUpdate() : query.forNoKeyUpdate();
  return locking.executeTakeFirstOrThrow(signedOutError);
}

export async function readAccount(
  {db, clock}: Pick<Context, 'db' | 'clock'>,
  accountId: string,
): Promise<Account> {
  const {links, ...account} = await db
    .selectFrom('accounts')
    .selectAll()
    .select(eb => [
      jsonArrayFrom(
        eb
          .selectFrom('providerLinks')
          .select(['provider', 'subject'])
          .where('accountId', '=', accountId),
      ).as('links'),
      eb
        .selectFrom('sessions')
        .select(eb.fn.countAll<number>().as('count'))
        .where('accountId', '=', accountId)
        .where('kind', '=', 'console')
        .where('expiresAt', '>', dateOn(clock))
        .$asScalar()
        .as('consoleSessionCount'),
    ])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow(signedOutError);
  return {
    ...account,
    providerLinks: Object.fromEntries(links.map(link => [link.provider, link.subject])),
    proExpiresAt: toIso(account.proExpiresAt),
    createdAt: account.createdAt.toISOString(),
  };
}

export const deleteAccount = (db: Db, accountId: string): Promise<void> =>
  transact(db, async tx => {
    await tx.deleteFrom('accounts').where('id', '=', accountId).execute();
    await reconnectSockets(tx, accountId);
  });
