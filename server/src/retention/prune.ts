import {DAY, MINUTE} from '@hayamimi/core';
import {sql, type RawBuilder} from 'kysely';
import {MATCH_OF_ALERT} from '../alerts/matchedConditions';
import type {Context} from '../context';
import type {Tables} from '../db/schema';
import {dateOn} from '../runtime/clock';
import {MAX_NEW_LISTING_AGE_MS} from '../watcher/newness';

const PRUNE_EVERY_MS = 10 * MINUTE;
const BATCH_SIZE = 5000;

const KEPT_FOR_MS = {
  // Far longer than a listing is new, so that an item can never alert again.
  alerts: 90 * DAY,
  unmatchedItems: 2 * DAY,
  // Its first-seen time is all that tells its age.
  undatedItems: MAX_NEW_LISTING_AGE_MS + DAY,
  sightings: 2 * DAY,
  sales: 365 * DAY,
  deletedConditions: DAY,
};
// However quiet a feed is, its top rows stay known.
const SIGHTINGS_ALWAYS_KEPT = 1000;

const EXPIRING_TABLES = [
  'sessions',
  'consoleCodes',
  'mergeTickets',
  'spentIdentityTokens',
  'deletedConditions',
  'searchPages',
  'priceStats',
] as const;

/** Deletes what is no longer needed, in batches that hold no lock for long. */
export async function prune({db, clock}: Context, signal: AbortSignal): Promise<number> {
  const ago = (what: keyof typeof KEPT_FOR_MS) => dateOn(clock, -KEPT_FOR_MS[what]);

  async function remove(table: keyof Tables, condition: RawBuilder<unknown>) {
    const name = sql.table(table);
    for (let count = BATCH_SIZE; count === BATCH_SIZE && !signal.aborted;) {
      const {numAffectedRows} = await sql`
        delete from ${name} where ctid = any(array(
          select ctid from ${name} where ${condition} limit ${BATCH_SIZE} for update skip locked
        ))`.execute(db);
      count = Number(numAffectedRows);
    }
  }

  // Without its alert, only its stored first-seen time keeps an undated item from being new again.
  const alertsBefore = ago('alerts');
  await sql`
    update items set keep_forever = true
    where listed_at is null and not keep_forever
      and id in (select item_id from alerts where found_at < ${alertsBefore})`.execute(db);
  await sql`
    insert into pruned_matches (condition_id, scheduled_for)
    select condition_id, max(matches.scheduled_for) from alerts
    join matches on ${MATCH_OF_ALERT}
    join conditions on (conditions.id, conditions.account_id) = (condition_id, matches.account_id)
    where found_at < ${alertsBefore}
    group by condition_id order by condition_id
    on conflict (condition_id) do update
    set scheduled_for = greatest(pruned_matches.scheduled_for, excluded.scheduled_for)`.execute(db);
  await remove('alerts', sql`found_at < ${alertsBefore}`);

  await remove(
    'items',
    sql`updated_at < ${ago('unmatchedItems')} and not keep_forever
      and (listed_at is not null or updated_at < ${ago('undatedItems')})
      and not exists (select from alerts where item_id = items.id)
      and not exists (select from item_checks where item_id = items.id)`,
  );

  const {rows: longFeeds} = await sql<{id: number; keptSince: Date}>`
    select id, kept_since from feeds, lateral (
      select seen_at as kept_since from sightings where feed_id = feeds.id
      order by seen_at desc offset ${SIGHTINGS_ALWAYS_KEPT} limit 1
    ) oldest_kept`.execute(db);
  for (const {id, keptSince} of longFeeds) {
    await remove(
      'sightings',
      sql`feed_id = ${id} and seen_at < ${keptSince} and seen_at < ${ago('sightings')}`,
    );
  }

  await remove('sales', sql`sold_at < ${ago('sales')}`);

  // The trigger that writes these has no clock.
  await db
    .updateTable('deletedConditions')
    .set({expiresAt: dateOn(clock, KEPT_FOR_MS.deletedConditions)})
    .where('expiresAt', 'is', null)
    .execute();
  for (const table of EXPIRING_TABLES) {
    await remove(table, sql`expires_at < ${dateOn(clock)}`);
  }
  return PRUNE_EVERY_MS;
}
