import type {ListQuery} from '../marketplaces/source';
import {
  afterPage,
  createInitialPosition,
  restartReads,
  type FeedPosition,
  type Walk,
} from './feedPosition';
import {openFeed, savePosition, WHOLE_FEED} from './feeds';
import {ingest} from './ingest';
import {shouldContinueInitialRead} from './initialRead';
import {compareWithSightings, saveSightings, type SightedRow} from './sightings';
import type {Station} from './station';

const FAILURES_BEFORE_RESTART = 3;

export interface FeedRequest {
  keywordKey: string;
  query: ListQuery;
  /** A feed that was last read before anyone now watching it began, starts afresh. */
  watchedSince: number;
  /** In a row, on this feed. */
  failures: number;
  /** Spend this request on the sweep, if one is under way and the head has no pages to go. */
  prefersSweep: boolean;
}

/** Reads one page of a feed. Its items, their matches and the new position commit together. */
export async function readFeedPage(
  station: Station,
  request: FeedRequest,
  signal: AbortSignal,
): Promise<FeedPosition> {
  const {db, clock, marketplace, health} = station;
  const feed = await openFeed(db, marketplace.id, request.keywordKey, clock.now());
  const stored = feed.readAt.getTime() >= request.watchedSince ? feed.position : null;
  const before =
    stored && request.failures >= FAILURES_BEFORE_RESTART ? restartReads(stored) : stored;
  const walk = request.prefersSweep && before?.sweep && !before.head ? 'sweep' : 'head';

  const cursor = before?.[walk]?.cursor ?? null;
  const page = await marketplace.list(request.query, cursor, {purpose: 'poll', signal});
  const now = clock.now();
  const rows = await compareWithSightings(db, feed.id, page.listings);
  const ordered = rows.filter(row => !row.listing.promoted);
  const summary = {knownSince: ordered.map(row => row.knownSince), nextCursor: page.nextCursor};
  const {position, leftGap} = before
    ? afterPage(before, walk, summary, marketplace.pacing, now)
    : {position: createInitialPosition(summary, now), leftGap: false};

  const isInitialRead = !before || before.head?.isInitial;
  if (isInitialRead) {
    const shouldContinue =
      request.keywordKey !== WHOLE_FEED &&
      (await shouldContinueInitialRead(marketplace, page, request.watchedSince, signal));
    position.head = shouldContinue ? position.head : null;
  }

  const arrivals = new Set(isInitialRead ? [] : arrivalsAmong(ordered, before, walk));
  const observations = rows
    .filter(row => row.hasChanged || arrivals.has(row))
    .map(row => ({listing: row.listing, arriving: arrivals.has(row)}));
  await ingest(station, observations, async tx => {
    await savePosition(tx, feed, position, now);
    await saveSightings(tx, feed.id, rows, {stamp: position.stamp, walk});
  });
  health.notePoll({hasChanged: ordered.some(row => row.hasChanged), leftGap});
  return position;
}

/** Unseen rows, but for those below everything seen before, which slid up from a later page. */
function arrivalsAmong(rows: SightedRow[], position: FeedPosition, walk: Walk) {
  const lastSeen = rows.findLastIndex(row => row.wasSeen);
  const isBurst = lastSeen < 0 && walk === 'head' && !position.head?.hasMetKnown;
  const above = position.hasSeenEnd || isBurst ? rows : rows.slice(0, lastSeen + 1);
  return above.filter(row => !row.wasSeen && (walk === 'head' || row.hasChanged));
}
