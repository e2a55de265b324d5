import {ApiError} from '@hayamimi/core';
import {sql, type Selectable} from 'kysely';
import type {Context} from '../context';
import {transact, type Db} from '../db/database';
import type {Tables} from '../db/schema';
import {reconnectSockets} from '../live/publish';
import {dateOn} from '../runtime/clock';
import {createSecret, sha256} from '../runtime/secrets';

export type Session = Omit<Selectable<Tables['sessions']>, 'pushToken'>;

export const signedOutError = () => new ApiError('unauthorized', 'Sign in to do this.');

/** Returns the session's token. Only its hash is stored. */
export async function startSession(db: Db, session: Omit<Session, 'tokenHash'>): Promise<string> {
  const token = createSecret();
  await db
    .insertInto('sessions')
    .values({...session, tokenHash: sha256(token)})
    .execute();
  return token;
}

export const findSession = (
  {db, clock}: Context,
  token: string,
  kind: Session['kind'],
): Promise<Session | undefined> =>
  db
    .selectFrom('sessions')
    .select(['tokenHash', 'accountId', 'kind', 'expiresAt'])
    .where('tokenHash', '=', sha256(token))
    .where('kind', '=', kind)
    .where(eb => eb('expiresAt', 'is', null).or('expiresAt', '>', dateOn(clock)))
    .executeTakeFirst();

export const endSessions = (
  db: Db,
  which: Pick<Session, 'accountId' | 'kind'> | Pick<Session, 'accountId' | 'tokenHash'>,
): Promise<void> =>
  transact(db, async tx => {
    await tx
      .deleteFrom('sessions')
      .where(eb => eb.and(which))
      .execute();
    await reconnectSockets(tx, which.accountId);
  });

/** A push token serves one session, so a phone that changes account stops hearing the old one. */
export const claimPushToken = (db: Db, {tokenHash}: Session, pushToken: string): Promise<void> =>
  transact(db, async tx => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${pushToken}, 0))`.execute(tx);
    await tx
      .updateTable('sessions')
      .set({pushToken: null})
      .where('pushToken', '=', pushToken)
      .execute();
    await tx.updateTable('sessions').set({pushToken}).where('tokenHash', '=', tokenHash).execute();
  });
