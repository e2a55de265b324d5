import {SECOND} from '@hayamimi/core';
import type {Pacing} from '../marketplaces/source';

const KNOWN_ROWS_THAT_END_A_READ = 20;

/** A walk down a feed's pages, to where it meets rows that it knows. */
export interface Read {
  cursor: string | null;
  pages: number;
  knownInARow: number;
  hasMetKnown: boolean;
  /**
   * Only rows known from before this stamp can end it. New listings push rows down, so a read
   * meets its own first page again on its second.
   */
  horizon: number;
  /** Set on the first read of a keyword, when it continues past its first page. */
  isInitial?: true;
}

/** How far a feed has been read. It is stored with each page, so an interrupted read resumes. */
export interface FeedPosition {
  /** Of the latest read. Stamps are times, made to rise even when clocks disagree. */
  stamp: number;
  firstStamp: number;
  /** Twenty, unless the first page was shorter than that and was not the last. */
  rowsThatEndARead: number;
  /** Some read has seen the last page, so no row can slide up unseen. */
  hasSeenEnd: boolean;
  /** The read of the newest rows, while it has pages to go. */
  head: Read | null;
  /** The deeper read for rows that appeared late, likewise. */
  sweep: Read | null;
  sweptAt: number;
}

export type Walk = 'head' | 'sweep';

export interface PageSummary {
  /** For each unpromoted row, the stamp since which it is known. Null for one that is not. */
  knownSince: (number | null)[];
  nextCursor: string | null;
}

const startRead = (horizon: number): Read => ({
  cursor: null,
  pages: 0,
  knownInARow: 0,
  hasMetKnown: false,
  horizon,
});

function advance(read: Read, page: PageSummary, rowsThatEndIt: number, maxPages: number) {
  let {knownInARow, hasMetKnown} = read;
  for (const since of page.knownSince) {
    knownInARow = since === null ? 0 : knownInARow + Number(since < read.horizon);
    hasMetKnown ||= knownInARow > 0;
    if (knownInARow >= rowsThatEndIt) {
      return {rest: null, isCapped: false};
    }
  }
  const rest = {...read, cursor: page.nextCursor, pages: read.pages + 1, knownInARow, hasMetKnown};
  const isCapped = rest.cursor !== null && rest.pages >= maxPages;
  return {rest: rest.cursor === null || isCapped ? null : rest, isCapped};
}

/** The position after a feed's first page. The caller clears `head` to end the read there. */
export function createInitialPosition(page: PageSummary, now: number): FeedPosition {
  const hasSeenEnd = page.nextCursor === null;
  return {
    stamp: now,
    firstStamp: now,
    rowsThatEndARead: hasSeenEnd
      ? KNOWN_ROWS_THAT_END_A_READ
      : Math.min(KNOWN_ROWS_THAT_END_A_READ, page.knownSince.length || Infinity),
    hasSeenEnd,
    head: {...startRead(now), cursor: page.nextCursor, pages: 1, isInitial: true},
    sweep: null,
    sweptAt: now,
  };
}

export function afterPage(
  before: FeedPosition,
  walk: Walk,
  page: PageSummary,
  {maxPages, lateRowSeconds, sweepSeconds}: Pacing,
  now: number,
): {position: FeedPosition; leftGap: boolean} {
  const position = {...before, hasSeenEnd: before.hasSeenEnd || page.nextCursor === null};
  const step = (read: Read) => advance(read, page, position.rowsThatEndARead, maxPages);

  if (!before[walk]) {
    position.stamp = Math.max(now, before.stamp + 1);
    // A sweep shares the head's first page, so on a quiet feed it costs no request.
    if (lateRowSeconds > 0 && !before.sweep && now - before.sweptAt >= sweepSeconds * SECOND) {
      const horizon = Math.max(before.firstStamp + 1, before.sweptAt - lateRowSeconds * SECOND);
      position.sweep = step(startRead(horizon)).rest;
      position.sweptAt = now;
    }
  }
  const {rest, isCapped} = step(before[walk] ?? startRead(position.stamp));
  position[walk] = rest;
  return {position, leftGap: isCapped && walk === 'head'};
}

/** A cursor can expire. From the top, a read covers the same rows, as its horizon stays. */
export const restartReads = (position: FeedPosition): FeedPosition => ({
  ...position,
  head: position.head && {...startRead(position.head.horizon), isInitial: position.head.isInitial},
  sweep: position.sweep && startRead(position.sweep.horizon),
});
