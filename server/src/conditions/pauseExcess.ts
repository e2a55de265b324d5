import {cancelWaitingMatches} from '../alerts/waiting';
import type {Db} from '../db/database';

/** Keeps the `keep` most recently updated conditions active. Returns how many it paused. */
export async function pauseExcess(
  tx: Db,
  accountId: string,
  keep: number,
  now: number,
): Promise<number> {
  const excess = tx
    .selectFrom('conditions')
    .select('id')
    .where('accountId', '=', accountId)
    .where('active', '=', true)
    .orderBy('updatedAt', 'desc')
    .orderBy('id')
    .offset(keep);
  const paused = await tx
    .updateTable('conditions')
    .set(eb => ({active: false, version: eb('version', '+', 1)}))
    .where('id', 'in', excess)
    .returning('id')
    .execute();
  await cancelWaitingMatches(
    tx,
    accountId,
    paused.map(({id}) => id),
    now,
  );
  return paused.length;
}
