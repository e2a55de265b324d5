import {DAY, type Matcher} from '@hayamimi/core';
import type {WatchedCondition} from './watchedCondition';

export const MAX_NEW_LISTING_AGE_MS = 7 * DAY;

/**
 * All that a listing must meet to be new to a condition: its criteria, and those it had before
 * each edit made since the listing. Null when the listing is too old for it.
 */
export function criteriaForNewListing(
  condition: WatchedCondition,
  listedAt: number,
  {now, resolutionMs}: {now: number; resolutionMs: number},
): Matcher[] | null {
  // A marketplace that states minutes gives 12:00 for a listing made at 12:00:40.
  const wasListedSince = (moment: number) => listedAt >= moment - (moment % resolutionMs);
  if (now - listedAt > MAX_NEW_LISTING_AGE_MS || !wasListedSince(condition.newSince)) {
    return null;
  }
  return [condition, ...condition.earlier.filter(({until}) => !wasListedSince(until))];
}
