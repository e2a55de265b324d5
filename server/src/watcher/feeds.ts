import type {MarketplaceId} from '@hayamimi/core';
import type {Selectable} from 'kysely';
import type {Db} from '../db/database';
import type {Tables} from '../db/schema';
import type {FeedPosition} from './feedPosition';

export const WHOLE_FEED = '';

type FeedRow = Selectable<Tables['feeds']>;

export async function openFeed(
  db: Db,
  marketplace: MarketplaceId,
  keywordKey: string,
  now: number,
): Promise<FeedRow> {
  const identity = {marketplace, keywordKey};
  const feed = await db
    .selectFrom('feeds')
    .selectAll()
    .where(eb => eb.and(identity))
    .executeTakeFirst();
  return (
    feed ??
    db
      .insertInto('feeds')
      .values({...identity, readAt: new Date(now)})
      .returningAll()
      .executeTakeFirstOrThrow()
  );
}

/** Fails when another poller has moved the feed on, as one that has just lost its lock might try. */
export async function savePosition(
  tx: Db,
  {id, revision}: FeedRow,
  position: FeedPosition,
  readAt: number,
): Promise<void> {
  await tx
    .updateTable('feeds')
    .set({position, revision: revision + 1, readAt: new Date(readAt)})
    .where(eb => eb.and({id, revision}))
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error('The feed was moved on or removed meanwhile'));
}

/** Longest unread first. */
export const listFeedReads = (db: Db, marketplace: MarketplaceId) =>
  db
    .selectFrom('feeds')
    .select(['keywordKey', 'readAt', 'position'])
    .where('marketplace', '=', marketplace)
    .orderBy('readAt')
    .execute();
