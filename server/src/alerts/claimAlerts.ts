import type {MatchKind, Tier} from '@hayamimi/core';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import type {ItemRow} from '../items/items';
import {CLAIM_MS, PUSH_TOKENS, type Recipient} from './delivery';
import {matchedConditions, type MatchedCondition} from './matchedConditions';

export interface AlertKey {
  itemId: string;
  kind: MatchKind;
  accountId: string;
}

type ItemColumn =
  'marketplace' | 'title' | 'priceJpy' | 'imageUrl' | 'format' | 'status' | 'endsAt' | 'listedAt';

export interface ClaimedAlert extends AlertKey, Recipient, Pick<ItemRow, ItemColumn> {
  id: string;
  tier: Tier;
  scheduledFor: Date;
  pricedAt: Date;
  /** Including this one. */
  attempts: number;
  summaryId: string | null;
  conditions: MatchedCondition[] | null;
  /** Of the same account's `auction_ending` alert for this item. Null when none is queued or sent. */
  endingPushState: 'pending' | 'sent' | null;
}

/** Claims all that is due for some accounts. Locking the account keeps a burst in one piece. */
export async function claimAlerts(tx: Db, limit: number, now: number): Promise<ClaimedAlert[]> {
  const at = new Date(now);
  const {rows} = await sql<ClaimedAlert>`
    with due_accounts as (
      select accounts.id from alerts join accounts on accounts.id = account_id
      where due_at <= ${at}
      order by due_at limit ${limit}
      for no key update of accounts skip locked
    ), claimed as (
      update alerts set due_at = ${new Date(now + CLAIM_MS)}, attempts = attempts + 1
      where account_id = any(array(select id from due_accounts)) and not settled
        -- "is true" rules out the due_at index, which would rescan the whole backlog for each claim.
        and (due_at <= ${at}) is true
      returning *
    )
    select alerts.id, item_id, kind, account_id, scheduled_for, priced_at, attempts, summary_id,
      marketplace, title, price_jpy, image_url, format, status, ends_at, listed_at,
      tier, notifications, ${PUSH_TOKENS} as tokens, ${matchedConditions(now)} as conditions,
      case format when 'auction' then (
        select case when due_at is not null then 'pending' when settled then 'sent' end
        from alerts ending
        where (ending.item_id, ending.kind, ending.account_id)
          = (alerts.item_id, 'auction_ending', alerts.account_id)
      ) end as ending_push_state
    from claimed alerts
    join accounts on accounts.id = account_id
    -- The limit forces a lookup by key. With a plain join the planner scans mid-sized tables.
    cross join lateral (select * from items where items.id = item_id limit 1) item
    order by alerts.position`.execute(tx);
  return rows;
}
