import {SECOND} from '@hayamimi/core';
import {recordFindings} from '../alerts/recordFindings';
import {transact, type Db} from '../db/database';
import {storeItems, type Observation} from '../items/items';
import {scheduleChecks} from '../items/scheduleChecks';
import {assess} from './assess';
import type {Station} from './station';

/**
 * Stores what was seen, with its matches and the page reads it calls for. `alongside` commits in
 * the same transaction, so a listing is never noted as read without its matches.
 */
export async function ingest(
  station: Station,
  observations: readonly Observation[],
  alongside?: (tx: Db) => Promise<void>,
): Promise<void> {
  if (observations.length > 0) {
    // A row is judged once, so it must meet every condition that was saved before it was read.
    await station.conditions.refresh();
  }
  const checkCount = await transact(station.db, async tx => {
    await alongside?.(tx);
    return storeAndMatch(tx, station, observations);
  });
  if (checkCount > 0) {
    station.events.emit('checksScheduled');
  }
}

async function storeAndMatch(
  tx: Db,
  {clock, conditions, marketplace}: Station,
  observations: readonly Observation[],
) {
  const now = clock.now();
  const resolutionMs = marketplace.timeResolutionSeconds * SECOND;
  const stored = new Map((await storeItems(tx, observations, now)).map(item => [item.id, item]));
  const assessed = new Map(
    observations.map(({listing: {id}, fromPage = false}) => [
      id,
      assess(conditions.index, stored.get(id)!, {now, resolutionMs, isConfirmed: fromPage}),
    ]),
  );

  // Lists run newest first, and the feed shows last what was recorded first.
  await recordFindings(
    tx,
    [...assessed.values()].reverse().flatMap(each => each.findings),
    now,
  );

  const checks = [...assessed].flatMap(([itemId, {nextCheck}], index) => {
    if (!nextCheck) {
      return [];
    }
    // Checks that are due now are backdated 1 ms apart, so they run together and in list order.
    const offsetMs = nextCheck.dueAt === now ? index - assessed.size : 0;
    const dueAt = new Date(nextCheck.dueAt + offsetMs);
    return {itemId, marketplace: marketplace.id, purpose: nextCheck.purpose, dueAt};
  });
  await scheduleChecks(tx, checks);
  return checks.length;
}
