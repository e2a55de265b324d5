import type {Item, MarketplaceId, SearchSort} from '@hayamimi/core';
import {minBy, sortBy} from 'es-toolkit';
import type {Listing} from '../marketplaces/source';

// Ranks are stored as JSON, which has no infinity.
const LAST = Number.MAX_SAFE_INTEGER;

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

/** Takes up to `count` items, for as long as no unread row could belong before the next one. */
export function takeItems({streams}: SearchState, sort: SearchSort, count: number): Item[] {
  const ranked = streams.filter(stream => stream.frontier !== null);
  const bound = Math.min(
    ...ranked.filter(({status}) => status === 'open').map(each => each.frontier!),
  );
  const headRank = ({waiting}: Stream) => (waiting[0] ? rankOf(waiting[0], sort) : Infinity);
  const items: Item[] = [];

  // Streams take turns. An unranked one gives its own next row, a ranked one the best of them all.
  for (let before = -1; items.length > before;) {
    before = items.length;
    for (const own of streams) {
      const giver = own.frontier === null ? own : minBy(ranked, headRank)!;
      if (items.length < count && (own.frontier === null || headRank(giver) <= bound)) {
        items.push(...giver.waiting.splice(0, 1));
      }
    }
  }
  return items;
}

export const hasMore = ({streams}: SearchState): boolean =>
  streams.some(({status, waiting}) => status === 'open' || waiting.length > 0);
