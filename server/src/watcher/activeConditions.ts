import {sql, type RawBuilder} from 'kysely';
import type {Db} from '../db/database';
import type {WatchedRow} from './watchedCondition';

export const LOAD_BATCH_SIZE = 1000;

/**
 * The first `LOAD_BATCH_SIZE` active conditions that pass `filter`, ordered by `position`.
 * They are fetched as one JSON text, which parses faster than the driver's array and date columns.
 */
export async function selectActiveConditions(
  db: Db,
  filter: RawBuilder<unknown>,
): Promise<(WatchedRow & {position: number})[]> {
  const {rows} = await sql<{json: string}>`
    select coalesce(json_agg(batch order by position), '[]')::text as json from (
      select id, position, keyword, conditions, category, marketplaces,
        exclude_words as "excludeWords",
        price_min as "priceMin",
        price_max as "priceMax",
        auction_end_alert as "auctionEndAlert",
        auction_max_price as "auctionMaxPrice",
        earlier_criteria as "earlierCriteria",
        (extract(epoch from new_since) * 1000)::bigint as "newSince",
        (select tier from accounts where accounts.id = account_id) as tier
      from conditions
      where active and ${filter}
      order by position limit ${LOAD_BATCH_SIZE}
    ) batch`.execute(db);
  return JSON.parse(rows[0]!.json);
}
