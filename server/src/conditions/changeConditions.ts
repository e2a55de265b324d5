import {
  ACTIVE_LIMIT,
  ApiError,
  draftOf,
  MAX_CONDITIONS,
  type Condition,
  type ConditionBatch,
} from '@hayamimi/core';
import {isEqual, sumBy} from 'es-toolkit';
import {lockAccount, type AccountRow} from '../accounts/accounts';
import {queueSilentPush, type SilentPushTiming} from '../alerts/notices';
import {cancelWaitingMatches} from '../alerts/waiting';
import type {Context} from '../context';
import {incoming, insertMany, isAnyOf} from '../db/bulk';
import {transact, type Db} from '../db/database';
import {signal} from '../db/signals';
import {publishChange} from '../live/publish';
import {priceScopeOf} from '../prices/scope';
import {historyAfterSave} from './history';
import {countConditions, listConditions, type ConditionRow} from './queries';

type Save = ConditionBatch['save'][number] & {stored: ConditionRow | undefined};

interface ChangeOptions {
  /** Tells a closed app to refresh: `now` for an import, `later` to cover a run of edits. */
  silentPush?: SilentPushTiming;
}

const notFound = () => new ApiError('not_found', 'This condition does not exist.');

/**
 * The one way users' changes reach conditions: all of them or none, within the limits.
 * `decide` runs with the account locked, so what it reads stays true. Returns the saved conditions.
 */
export function changeConditions(
  {db, clock}: Context,
  accountId: string,
  decide: (tx: Db, account: AccountRow) => ConditionBatch | Promise<ConditionBatch>,
  {silentPush}: ChangeOptions = {},
): Promise<Condition[]> {
  return transact(db, async tx => {
    const account = await lockAccount(tx, accountId, 'conditions');
    const batch = await decide(tx, account);
    const now = clock.now();
    const {saves, removed} = await checkVersions(tx, accountId, batch, now);
    if (saves.length + removed.length > 0) {
      await checkLimits(tx, account, saves, removed);
      await write(tx, accountId, saves, now);
      await tx
        .deleteFrom('conditions')
        .where(isAnyOf('id', idsOf(removed)))
        .execute();
      const paused = saves.filter(({stored, draft}) => stored?.active && !draft.active);
      await cancelWaitingMatches(tx, accountId, idsOf([...paused, ...removed]), now);
      await signal(tx, 'conditions_changed');
      await publishChange(tx, accountId, 'conditions');
      if (silentPush) {
        await queueSilentPush(tx, accountId, silentPush, now);
      }
    }
    return listConditions(tx, accountId, now, idsOf(batch.save));
  });
}

const idsOf = (entries: readonly {id: string}[]) => entries.map(({id}) => id);

/** The same write again, because the reply to the first was lost. */
const isRetry = ({stored, version, draft}: Save) =>
  stored?.version === version + 1 && isEqual(draftOf(stored), draftOf(draft));

async function checkVersions(tx: Db, accountId: string, batch: ConditionBatch, now: number) {
  const ids = idsOf([...batch.save, ...batch.remove]);
  if (new Set(ids).size < ids.length) {
    throw new ApiError('invalid', 'A condition can appear only once in a batch.');
  }
  const rows = await tx.selectFrom('conditions').selectAll().where(isAnyOf('id', ids)).execute();
  if (rows.some(row => row.accountId !== accountId)) {
    throw notFound();
  }
  const byId = new Map(rows.map(row => [row.id, row]));
  const saves = batch.save
    .map(save => ({...save, stored: byId.get(save.id)}))
    .filter(save => !isRetry(save));

  for (const {id, version} of [
    ...saves.filter(save => save.stored || save.version),
    ...batch.remove,
  ]) {
    const stored = byId.get(id);
    if (!stored) {
      throw notFound();
    }
    if (stored.version !== version) {
      const [current] = await listConditions(tx, accountId, now, [id]);
      throw new ApiError('version_conflict', 'This condition was changed elsewhere.', {current});
    }
  }
  return {saves, removed: batch.remove.flatMap(({id}) => byId.get(id) ?? [])};
}

async function checkLimits(tx: Db, account: AccountRow, saves: Save[], removed: ConditionRow[]) {
  const added = saves.filter(save => !save.stored).length - removed.length;
  const activated =
    sumBy(saves, ({stored, draft}) => Number(draft.active) - Number(stored?.active ?? false)) -
    removed.filter(row => row.active).length;
  if (added <= 0 && activated <= 0) {
    return;
  }
  const {total, active} = await countConditions(tx, account.id);
  if (added > 0 && total + added > MAX_CONDITIONS) {
    const most = MAX_CONDITIONS.toLocaleString('en');
    throw new ApiError('condition_limit', `An account can hold at most ${most} conditions.`);
  }
  const limit = ACTIVE_LIMIT[account.tier];
  if (activated > 0 && active + activated > limit) {
    throw new ApiError('active_limit', `Your plan allows ${limit} active conditions at once.`);
  }
}

async function write(tx: Db, accountId: string, saves: Save[], now: number) {
  const rows = saves.map(({id, version, draft, stored}) => ({
    id,
    accountId,
    ...draftOf(draft),
    ...historyAfterSave(stored, draft, now),
    priceScope: priceScopeOf(draft),
    version: version + 1,
    createdAt: stored?.createdAt ?? new Date(now),
    updatedAt: new Date(now),
  }));
  if (!rows[0]) {
    return;
  }
  const columns = Object.keys(rows[0]);
  const {numInsertedOrUpdatedRows} = await insertMany(tx, 'conditions', rows)
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(incoming(...columns))
        .where('conditions.accountId', '=', accountId),
    )
    .executeTakeFirstOrThrow();
  // Another account took one of the ids since they were checked.
  if (Number(numInsertedOrUpdatedRows) < rows.length) {
    throw notFound();
  }
}
