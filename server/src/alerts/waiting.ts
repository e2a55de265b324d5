import {isAnyOf} from '../db/bulk';
import type {Db} from '../db/database';
import {signal} from '../db/signals';
import {MATCH_OF_ALERT} from './matchedConditions';

/** Drops what these conditions found but the account has not been shown yet. */
export async function cancelWaitingMatches(
  tx: Db,
  accountId: string,
  conditionIds: readonly string[],
  now: number,
): Promise<void> {
  if (conditionIds.length === 0) {
    return;
  }
  await tx
    .deleteFrom('matches')
    .where(isAnyOf('conditionId', conditionIds))
    .where('scheduledFor', '>', new Date(now))
    .execute();
  await tx
    .deleteFrom('alerts')
    .where('accountId', '=', accountId)
    .where('scheduledFor', '>', new Date(now))
    .where(eb => eb.not(eb.exists(eb.selectFrom('matches').selectAll().where(MATCH_OF_ALERT))))
    .execute();
}

/** On an upgrade, what waited for the free hour is shown and pushed at once. */
export async function releaseWaitingMatches(tx: Db, accountId: string, now: number): Promise<void> {
  const at = new Date(now);
  await tx
    .updateTable('matches')
    .from('alerts')
    .set({scheduledFor: at})
    .where(MATCH_OF_ALERT)
    .where('alerts.accountId', '=', accountId)
    .where('alerts.scheduledFor', '>', at)
    .execute();
  await tx
    .updateTable('alerts')
    .set({scheduledFor: at, dueAt: at})
    .where('accountId', '=', accountId)
    .where('scheduledFor', '>', at)
    .execute();
  await signal(tx, 'pushes_due');
}
