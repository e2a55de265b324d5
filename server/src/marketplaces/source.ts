import type {DelayReason, Item, MarketplaceId, SearchSort} from '@hayamimi/core';

/** An item as a marketplace shows it. */
export interface Listing extends Omit<Item, 'endsAt' | 'listedAt' | 'seenAt'> {
  endsAt: Date | null;
  listedAt: Date | null;
  bumpedAt: Date | null;
  soldAt: Date | null;
  /** A paid placement, outside the list's order. */
  promoted: boolean;
}

export interface ListingPage {
  listings: Listing[];
  /** Rows that could not be read, counted from 1. */
  skipped: {row: number; cause: string}[];
  nextCursor: string | null;
}

export type ListQuery =
  | {kind: 'newest'}
  | {
      kind: 'search';
      keyword: string;
      sort: SearchSort;
      priceMin?: number | null;
      priceMax?: number | null;
    }
  | {kind: 'sold'; keyword: string};

export interface Pacing {
  requestsPerSecond: number;
  timeoutSeconds: number;
  /** Between reads of the whole feed, or of a Pro keyword. */
  pollSeconds: number;
  /** Between reads of the probe keyword. */
  probeSeconds: number;
  /** The most pages that one read may take. */
  maxPages: number;
  /** How long a listing may take to appear. With 0 there are no sweeps. */
  lateRowSeconds: number;
  sweepSeconds: number;
  longestBackoffSeconds: number;
  frozenAfterSeconds?: number;
}

export interface MarketplaceInfo {
  id: MarketplaceId;
  name: string;
  color: string;
  origins: string[];
  pacing: Pacing;
  /** The step in which it states times. */
  timeResolutionSeconds: number;
  /** Where there is no whole feed: a busy keyword that shows whether the marketplace is well. */
  probeKeyword: string | null;
  hasAuctions: boolean;
  /** Orders that its search can return. */
  sorts: readonly SearchSort[];
}

/** The seam for a marketplace. Each call makes one request, and rejects with `SourceError`. */
export interface MarketplaceSource {
  info: MarketplaceInfo;
  list(query: ListQuery, cursor: string | null, signal: AbortSignal): Promise<ListingPage>;
  /** Null when the item has been removed. */
  item(nativeId: string, signal: AbortSignal): Promise<Listing | null>;
}

export type Failure = Extract<
  DelayReason,
  'unreachable' | 'rate_limited' | 'blocked' | 'unreadable'
>;

export class SourceError extends Error {
  constructor(
    readonly failure: Failure,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}
