import {SECOND} from '@hayamimi/core';
import {clamp, range} from 'es-toolkit';
import {systemClock} from '../runtime/clock';
import {startLoop, stopTogether, type Pass, type Stoppable} from '../runtime/loop';
import {listFeedReads} from './feeds';
import {KeywordSchedule} from './keywordSchedule';
import {pruneUnwatchedFeeds} from './pruneFeeds';
import {readFeedPage} from './readFeed';
import type {Station} from './station';
import type {WatchedCondition} from './watchedCondition';

const MAX_READERS = 8;
const IDLE_MS = 200;
// After a pause or a jump of the clock every keyword is overdue for a moment.
const CHECKS_BEFORE_OVERLOADED = 3;

/** Reads one page for the keyword whose turn it is. */
export function createKeywordPass(station: Station, schedule: KeywordSchedule): Pass {
  const {clock, health} = station;
  return async signal => {
    const startedAt = clock.now();
    const entry = health.polls.restMs > 0 ? undefined : schedule.take(startedAt);
    if (!entry) {
      return IDLE_MS;
    }
    const {key, keyword, watchedSince, failures} = entry;
    // A retry goes to the head, which has not been read for a while.
    const prefersSweep = entry.resumeAt !== null && failures === 0;
    const query = {kind: 'search', keyword, sort: 'newest'} as const;
    try {
      const request = {keywordKey: key, query, watchedSince, failures, prefersSweep};
      const {head, sweep, stamp} = await readFeedPage(station, request, signal);
      // Its next turn counts from when its newest rows were read, not from its last page.
      schedule.finish(key, Math.min(stamp, startedAt), Boolean(head || sweep));
    } catch (error) {
      schedule.fail(entry, clock.now());
      health.polls.extend(error);
    }
    return 0;
  };
}

/** Polls a marketplace that has no whole feed, keyword by keyword. */
export async function startKeywordPoller(station: Station): Promise<Stoppable> {
  const {db, clock, log, marketplace, conditions, health} = station;
  const earlierReads = await listFeedReads(db, marketplace.id);
  const schedule = new KeywordSchedule(marketplace.pacing);
  const count = (condition: WatchedCondition | undefined, change: 1 | -1) => {
    if (condition?.marketplaces.includes(marketplace.id)) {
      schedule.count(condition, change);
    }
  };
  const following = conditions.follow((before, after) => {
    count(after, 1);
    count(before, -1);
  });
  for (const {keywordKey, position} of earlierReads) {
    if (position) {
      schedule.finish(keywordKey, position.stamp, Boolean(position.head || position.sweep));
    }
  }

  const pass = createKeywordPass(station, schedule);
  const readerCount = clamp(Math.ceil(marketplace.pacing.requestsPerSecond), 2, MAX_READERS);
  const readers = range(readerCount).map(() => startLoop(station, 'keywords', pass));

  let overloadedChecks = 0;
  const loadWatch = startLoop({clock: systemClock, log}, 'keyword load', async () => {
    overloadedChecks = schedule.isOverloaded(clock.now()) ? overloadedChecks + 1 : 0;
    health.isOverloaded = overloadedChecks >= CHECKS_BEFORE_OVERLOADED;
    return SECOND;
  });
  const pruneLoop = startLoop(station, 'prune feeds', () => pruneUnwatchedFeeds(station, schedule));
  return stopTogether([following, loadWatch, pruneLoop, ...readers]);
}
