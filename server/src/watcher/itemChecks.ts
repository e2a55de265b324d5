import {MINUTE, SECOND, splitItemId} from '@hayamimi/core';
import type {Selectable} from 'kysely';
import {isAnyOf} from '../db/bulk';
import type {Tables} from '../db/schema';
import {findItems, markRemoved, type Observation} from '../items/items';
import {backoffMs} from '../runtime/backoff';
import {dateOn} from '../runtime/clock';
import {startLoop, stopTogether, type Stoppable} from '../runtime/loop';
import {RECHECK_BEFORE_FREE_ALERT_MS} from './assess';
import {ingest} from './ingest';
import type {Station} from './station';

// A batch's alerts wait for its last page, which lets a burst become one summary push.
const BATCH_BUDGET_SECONDS = 2;
const MAX_BATCH_SIZE = 40;
const UNREADABLE_TRIES = 5;

type Check = Selectable<Tables['itemChecks']>;

/** Reads the items' own pages as they fall due. Each purpose has its loop, so none waits for another. */
export function startItemChecks(station: Station): Stoppable {
  const loops = (['alert', 'backfill', 'spare'] as const).map(purpose =>
    startLoop(station, `${purpose} item checks`, signal => checkItems(station, purpose, signal)),
  );
  station.events.on('checksScheduled', () => loops.forEach(loop => loop.wake()));
  return stopTogether([
    ...loops,
    startLoop(station, 'missed checks', () => dropMissedChecks(station)),
  ]);
}

export async function checkItems(
  station: Station,
  purpose: Check['purpose'],
  signal: AbortSignal,
): Promise<number> {
  const {db, clock, marketplace, health} = station;
  if (health.pageReads.restMs > 0) {
    return health.pageReads.restMs;
  }
  const {requestsPerSecond} = marketplace.pacing;
  const upcoming = await db
    .selectFrom('itemChecks')
    .selectAll()
    .where(eb => eb.and({marketplace: marketplace.id, purpose}))
    .orderBy('dueAt')
    .limit(Math.min(Math.ceil(requestsPerSecond * BATCH_BUDGET_SECONDS), MAX_BATCH_SIZE))
    .execute();
  const due = upcoming.filter(check => check.dueAt <= dateOn(clock));
  if (due.length === 0) {
    // Other processes schedule checks too, and do not wake this loop.
    return Math.min(SECOND, Number(upcoming[0]?.dueAt ?? Infinity) - clock.now());
  }

  const results = await Promise.all(
    due.map(async check => ({id: check.itemId, seen: await readPage(station, check, signal)})),
  );
  const doneIds = results.filter(({seen}) => seen !== undefined).map(({id}) => id);
  const removedIds = results.filter(({seen}) => seen === null).map(({id}) => id);
  await ingest(
    station,
    results.flatMap(({seen}) => seen ?? []),
    async tx => {
      // Items before checks, the order in which a feed's transaction locks them.
      await tx
        .selectFrom('items')
        .select('id')
        .where(isAnyOf('id', doneIds))
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
      await tx.deleteFrom('itemChecks').where(isAnyOf('itemId', doneIds)).execute();
      await markRemoved(tx, removedIds, clock.now());
    },
  );
  return 0;
}

/** Null when the item is gone. Undefined when the read failed and will be tried again. */
async function readPage(
  station: Station,
  {itemId, purpose, failures}: Check,
  signal: AbortSignal,
): Promise<Observation | null | undefined> {
  const {db, clock, marketplace, health} = station;
  try {
    const listing = await marketplace.item(splitItemId(itemId).nativeId, {purpose, signal});
    health.pageReads.end();
    return listing && {listing, fromPage: true};
  } catch (error) {
    health.pageReads.extend(error);
  }
  const isOwnFault = health.pageReads.failure === 'unreadable' && health.polls.count === 0;
  if (isOwnFault && failures + 1 >= UNREADABLE_TRIES) {
    health.pageReads.end();
    return goByRow(station, itemId);
  }
  const waitMs = backoffMs(failures + 1, marketplace.pacing.longestBackoffSeconds * SECOND);
  await db
    .updateTable('itemChecks')
    .set({failures: failures + 1, dueAt: dateOn(clock, waitMs)})
    .where('itemId', '=', itemId)
    .execute();
  return undefined;
}

/** A page that stays unreadable states nothing, so the item is judged by its row. */
async function goByRow({db, clock}: Station, itemId: string): Promise<Observation | undefined> {
  await db
    .updateTable('items')
    .set({pageReadAt: dateOn(clock)})
    .where('id', '=', itemId)
    .execute();
  const item = (await findItems(db, [itemId])).get(itemId);
  return item && {listing: {...item, bumpedAt: null, soldAt: null, promoted: false}};
}

/** A read that no spare request could be found for is pointless once its alert has gone out. */
async function dropMissedChecks({db, clock, marketplace}: Station): Promise<number> {
  await db
    .deleteFrom('itemChecks')
    .where(eb => eb.and({marketplace: marketplace.id, purpose: 'spare'}))
    .where('dueAt', '<', dateOn(clock, -2 * RECHECK_BEFORE_FREE_ALERT_MS))
    .execute();
  return MINUTE;
}
