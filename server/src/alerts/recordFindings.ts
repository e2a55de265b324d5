import {alertTime, type Tier} from '@hayamimi/core';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {signal} from '../db/signals';
import type {Finding} from '../watcher/assess';

// A name-based UUID. An alert found again after a restore keeps its id, so phones drop the repeat.
const ALERT_ID = sql`overlay(
  overlay(md5(account_id::text || kind || item_id) placing '3' from 13) placing '8' from 17
)::uuid`;

/** Turns findings into matches and alerts. Their keys make it safe to record one again. */
export async function recordFindings(
  tx: Db,
  findings: readonly Finding[],
  now: number,
): Promise<void> {
  if (findings.length === 0) {
    return;
  }
  const at = new Date(now);
  const timesFor = (tier: Tier) =>
    findings.map(({kind, listedAt}) => alertTime(tier, kind, listedAt, now));

  // The locks make a pause or an upgrade happen wholly before this, or wholly after.
  const record = sql<{count: number}>`
    with found as (
      select item_id, kind, account_id, condition_id, place,
        to_timestamp((case tier when 'pro' then pro_at else free_at end) / 1000) as scheduled_for
      from unnest(
        ${findings.map(each => each.itemId)}::text[],
        ${findings.map(each => each.kind)}::text[],
        ${findings.map(each => each.conditionId)}::uuid[],
        ${timesFor('pro')}::float8[],
        ${timesFor('free')}::float8[]
      ) with ordinality finding (item_id, kind, condition_id, pro_at, free_at, place)
      join conditions on conditions.id = condition_id and active
      join accounts on accounts.id = account_id
      for key share of accounts for share of conditions
    ), alerted as (
      insert into alerts (id, item_id, kind, account_id, found_at, scheduled_for, due_at, priced_at)
      select ${ALERT_ID}, item_id, kind, account_id, ${at}, scheduled_for, scheduled_for, ${at}
      from found
      group by item_id, kind, account_id, scheduled_for
      order by min(place)
      -- An ending alert that was waiting for a fresh price may go now.
      on conflict (item_id, kind, account_id) do update
      set due_at = excluded.due_at, priced_at = excluded.priced_at
      where alerts.due_at is null and not alerts.settled
    ), matched as (
      insert into matches (item_id, kind, account_id, condition_id, scheduled_for)
      select item_id, kind, account_id, condition_id, scheduled_for from found order by place
      on conflict do nothing
    )
    select count(*) from found`;

  const {rows} = await record.execute(tx);
  // A condition that moved to another account while we waited is seen only by a new statement.
  if (rows[0]?.count !== findings.length) {
    await record.execute(tx);
  }
  await signal(tx, 'pushes_due');
}
