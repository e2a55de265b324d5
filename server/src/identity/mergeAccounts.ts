import {ACTIVE_LIMIT} from '@hayamimi/core';
import {sql} from 'kysely';
import {lockAccount} from '../accounts/accounts';
import {applyBestPlan} from '../billing/plans';
import {pauseExcess} from '../conditions/pauseExcess';
import {countConditions} from '../conditions/queries';
import type {Db} from '../db/database';
import {reconnectSockets} from '../live/publish';

/** Moves all that one account holds into another, and deletes it. */
export async function mergeAccounts(
  tx: Db,
  keptId: string,
  droppedId: string,
  now: number,
): Promise<void> {
  const limits = [];
  for (const accountId of [keptId, droppedId].sort()) {
    limits.push(ACTIVE_LIMIT[(await lockAccount(tx, accountId, 'plan')).tier]);
  }
  const {active} = await countConditions(tx, keptId);
  await pauseExcess(tx, droppedId, Math.max(...limits) - active, now);

  for (const table of ['conditions', 'sessions', 'purchases', 'supportRequests'] as const) {
    await tx
      .updateTable(table)
      .set({accountId: keptId})
      .where('accountId', '=', droppedId)
      .execute();
  }
  await tx
    .updateTable('providerLinks')
    .set({accountId: keptId})
    .where('accountId', '=', droppedId)
    .where(
      'provider',
      'not in',
      tx.selectFrom('providerLinks').select('provider').where('accountId', '=', keptId),
    )
    .execute();
  await moveAlerts(tx, keptId, droppedId);

  await tx.deleteFrom('accounts').where('id', '=', droppedId).execute();
  await applyBestPlan(tx, keptId, now);
  await reconnectSockets(tx, droppedId);
}

/**
 * Where both accounts matched one item, the two alerts become one, so it is not pushed twice.
 * The planner underestimates a large account's rows and would make a self-join of `alerts`
 * quadratic, so no statement has one.
 */
async function moveAlerts(tx: Db, keptId: string, droppedId: string) {
  await sql`
    update alerts set account_id = ${keptId}
    where account_id = ${droppedId}
      and (item_id, kind) not in (select item_id, kind from alerts where account_id = ${keptId})`.execute(
    tx,
  );
  await sql`
    insert into matches (item_id, kind, account_id, condition_id, scheduled_for)
    select item_id, kind, ${keptId}, condition_id, matches.scheduled_for
    from alerts join matches using (item_id, kind, account_id)
    where account_id = ${droppedId}
    on conflict do nothing`.execute(tx);
  // Every row conflicts, so this is an update by primary key.
  await sql`
    insert into alerts (item_id, kind, account_id, found_at, priced_at, scheduled_for, notified_at)
    select item_id, kind, ${keptId}, found_at, priced_at, scheduled_for, notified_at
    from alerts where account_id = ${droppedId} and settled
    on conflict (item_id, kind, account_id) do update
    set settled = true, due_at = null,
      notified_at = excluded.notified_at, scheduled_for = excluded.scheduled_for
    where not alerts.settled`.execute(tx);
}
