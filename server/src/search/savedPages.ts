import {ApiError, HOUR} from '@hayamimi/core';
import {z} from 'zod';
import type {Context} from '../context';
import {dateOn} from '../runtime/clock';
import type {SearchState} from './merge';

const CURSOR_LIFETIME_MS = HOUR;

/** Returns the cursor for a state. States never change, so a cursor can be retried. */
export async function saveSearch(
  {db, clock}: Context,
  accountId: string,
  state: SearchState,
): Promise<string> {
  const {id} = await db
    .insertInto('searchPages')
    .values({accountId, state, expiresAt: dateOn(clock, CURSOR_LIFETIME_MS)})
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function resumeSearch(
  {db}: Context,
  accountId: string,
  cursor: string,
  key: string,
): Promise<SearchState> {
  const misused = new ApiError('invalid', 'cursor: Use the nextCursor of the same search.');
  if (!z.guid().safeParse(cursor).success) {
    throw misused;
  }
  const {state} = await db
    .selectFrom('searchPages')
    .select('state')
    .where(eb => eb.and({id: cursor, accountId}))
    .executeTakeFirstOrThrow(
      () => new ApiError('ticket_expired', 'This search has expired. Search again.'),
    );
  if (state.key !== key) {
    throw misused;
  }
  return state;
}
