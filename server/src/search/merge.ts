import type {Item, MarketplaceId, SearchSort} from '@hayamimi/core';
import {minBy, sortBy} from 'es-toolkit';
import type {Listing} from '../marketplaces/source';

// Ranks are stored as JSON, which has no infinity.
const LAST = Number.MAX_SAFE_INTEGER;
// Enough rows to fill a phone's screen.
const MIN_PAGE_SIZE = 8;

/** One marketplace's share of a search. */
export interface Stream {
  marketplace: MarketplaceId;
  /** Read and not yet shown, best first. */
  waiting: Item[];
  cursor: string | null;
  status: 'open' | 'finished' | 'skipped';
  /** No unread row ranks before this. Null for rows with no rank, which keep their own order. */
  frontier: number | null;
}

/** All that a search needs to go on where its last page ended. */
export interface SearchState {
  /** The criteria and order that it belongs to. */
  key: string;
  streams: Stream[];
  /** New listings push rows onto the next page, and promoted rows repeat. */
  seenIds: string[];
}

export const startSearch = (key: string, marketplaces: readonly MarketplaceId[]): SearchState => ({
  key,
  streams: marketplaces.map(marketplace => ({
    marketplace,
    waiting: [],
    cursor: null,
    status: 'open',
    frontier: -LAST,
  })),
  seenIds: [],
});

const rankOf = (item: Item, sort: SearchSort) =>
  sort === 'cheapest' ? (item.priceJpy ?? LAST) : -Date.parse(item.listedAt ?? item.seenAt);

/** "Newest" is bump order, and nothing was listed after its bump, so the last bump is the bound. */
export function frontierOf(rows: readonly Listing[], sort: SearchSort): number | null {
  const ranks = rows.flatMap(({promoted, priceJpy, bumpedAt, listedAt}) => {
    const time = bumpedAt ?? listedAt;
    return promoted ? [] : ((sort === 'cheapest' ? priceJpy : time && -time.getTime()) ?? []);
  });
  return ranks.at(-1) ?? null;
}

export function addItems(
  state: SearchState,
  stream: Stream,
  items: readonly Item[],
  sort: SearchSort,
): void {
  const seen = new Set(state.seenIds);
  const waiting = [...stream.waiting, ...items.filter(({id}) => !seen.has(id) && seen.add(id))];
  state.seenIds = [...seen];
  stream.waiting =
    stream.frontier === null ? waiting : sortBy(waiting, [item => rankOf(item, sort)]);
}

/** How many of a stream's items can be shown before its next page has to be read. */
export const readyCount = ({waiting, frontier}: Stream, sort: SearchSort): number =>
  waiting.filter(item => frontier === null || rankOf(item, sort) <= frontier).length;

const isRanked = (stream: Stream) => stream.frontier !== null;
const isOpen = (stream: Stream) => stream.status === 'open';

/** The best rank that an unread row can have. Infinity when no ranked stream has unread rows. */
function getUnreadBound(streams: readonly Stream[]): number {
  const openStreams = streams.filter(isRanked).filter(isOpen);
  return Math.min(...openStreams.map(stream => stream.frontier!));
}

/** Whether more rows must be read before a page of `MIN_PAGE_SIZE` can be merged in order. */
export function needsMoreRows({streams}: SearchState, sort: SearchSort): boolean {
  const bound = getUnreadBound(streams);
  const rankedCount = streams
    .filter(isRanked)
    .flatMap(stream => stream.waiting)
    .filter(item => rankOf(item, sort) <= bound).length;
  return streams
    .filter(isOpen)
    .some(stream => (isRanked(stream) ? rankedCount : stream.waiting.length) < MIN_PAGE_SIZE);
}

/** Takes up to `count` items, for as long as no unread row could belong before the next one. */
export function takeItems({streams}: SearchState, sort: SearchSort, count: number): Item[] {
  const bound = getUnreadBound(streams);
  const getHeadRank = (stream: Stream) => rankOf(stream.waiting[0]!, sort);
  const findBestRankedStream = () =>
    minBy(
      streams.filter(each => isRanked(each) && each.waiting[0] && getHeadRank(each) <= bound),
      getHeadRank,
    );
  const items: Item[] = [];

  // Round robin. An unranked stream supplies its own next row, a ranked one the best ranked row.
  for (let previousCount = -1; items.length > previousCount;) {
    previousCount = items.length;
    for (const stream of streams) {
      const source = isRanked(stream) ? findBestRankedStream() : stream;
      if (source && items.length < count) {
        items.push(...source.waiting.splice(0, 1));
      }
    }
    // An unranked stream must not fill the page while the ranked ones wait for their next read.
    const isAwaitingRead = bound < Infinity && !findBestRankedStream();
    if (isAwaitingRead && items.length >= MIN_PAGE_SIZE) {
      break;
    }
  }
  return items;
}

export const hasMore = ({streams}: SearchState): boolean =>
  streams.some(({status, waiting}) => status === 'open' || waiting.length > 0);
