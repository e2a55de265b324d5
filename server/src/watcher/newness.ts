import {DAY, type Matcher} from '@hayamimi/core';
import type {WatchedCondition} from './watchedCondition';

export const MAX_NEW_LISTING_AGE_MS = 7 * DAY;

/** Compares at `resolutionMs`: a marketplace that states minutes gives 12:00 for 12:00:40. */
export function isListedSince(listedAt: number, since: number, resolutionMs: number): boolean {
  return listedAt >= since - (since % resolutionMs);
}

/**
 * All that a listing must meet to be new to a condition: its criteria, and those it had before
 * each edit made since the listing. Null when the listing is too old for it.
 */
export function criteriaForNewListing(
  condition: WatchedCondition,
  listedAt: number,
  {now, resolutionMs}: {now: number; resolutionMs: number},
): Matcher[] | null {
  const wasListedSince = (since: number) => isListedSince(listedAt, since, resolutionMs);
  if (now - listedAt > MAX_NEW_LISTING_AGE_MS || !wasListedSince(condition.newSince)) {
    return null;
  }
  return [condition, ...condition.earlier.filter(({until}) => !wasListedSince(until))];
}
