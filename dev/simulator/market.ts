import {
  compileTerms,
  fold,
  MINUTE,
  SECOND,
  splitKeyword,
  type Item,
  type MarketplaceId,
} from '@hayamimi/core';
import type {Clock} from '@hayamimi/server/runtime/clock';
import {isUndefined, omitBy, orderBy} from 'es-toolkit';

const EXTENSION_MS = 5 * MINUTE;

export const FAULTS = ['none', 'down', 'slow', 'rate_limited', 'block_page', 'frozen'] as const;
export type Fault = (typeof FAULTS)[number];

/** A listing as its marketplace holds it. Times are epoch ms, in whole seconds. */
export interface Lot extends Pick<
  Item,
  'title' | 'priceJpy' | 'itemCondition' | 'category' | 'format' | 'status'
> {
  nativeId: string;
  photos: string[];
  bidCount: number;
  listedAt: number;
  bumpedAt: number;
  endsAt: number | null;
  /** In the future for one that is going to sell. */
  soldAt: number | null;
  /** A late row has its place in the lists at once, and shows in them from this time. */
  searchableAt: number;
  /** Its place among the newest. Higher is nearer the top. */
  rank: number;
  searchText: string;
}

export type LotChange = Pick<Lot, 'nativeId'> & Partial<Omit<Lot, 'rank' | 'searchText'>>;

export interface LotQuery {
  keyword?: string;
  order: 'newest' | 'cheapest' | 'sold';
  priceMin?: number;
  priceMax?: number;
}

const inWholeSeconds = (ms: number) => ms - (ms % SECOND);

/** What one simulated marketplace has on sale. Its site only words it. */
export class Market {
  private readonly byId = new Map<string, Lot>();
  /** Oldest first. */
  private readonly newest: Lot[] = [];
  private frozenLots: Lot[] | undefined;
  private lastRank = 0;
  private currentFault: Fault = 'none';

  constructor(
    readonly id: MarketplaceId,
    private readonly clock: Clock,
  ) {}

  get fault(): Fault {
    return this.currentFault;
  }

  set fault(fault: Fault) {
    this.frozenLots =
      fault === 'frozen' ? (this.frozenLots ?? structuredClone(this.newest)) : undefined;
    this.currentFault = fault;
  }

  /** Lists a lot at the top. A known one is changed and bumped, and keeps its listed time. */
  list(change: LotChange): Lot {
    const lot = this.record({bumpedAt: this.clock.now(), ...change});
    this.unlist(lot);
    lot.rank = ++this.lastRank;
    this.newest.push(lot);
    return lot;
  }

  /** Changes a lot where it stands. An unknown one gets a page, and no place among the newest. */
  record(change: LotChange): Lot {
    const now = this.clock.now();
    const lot = this.byId.get(change.nativeId) ?? blankLot(change.nativeId, change.listedAt ?? now);
    Object.assign(lot, omitBy(change, isUndefined), {listedAt: inWholeSeconds(lot.listedAt)});
    lot.bumpedAt = inWholeSeconds(lot.bumpedAt);
    lot.endsAt &&= inWholeSeconds(lot.endsAt);
    if (change.status && !change.soldAt) {
      lot.soldAt = change.status === 'sold' ? now : null;
    }
    lot.searchText = fold(lot.title).text;
    this.byId.set(lot.nativeId, lot);
    return lot;
  }

  remove(nativeId: string): void {
    this.unlist(this.byId.get(nativeId));
    this.byId.delete(nativeId);
  }

  /** A bid in the last five minutes adds five. The first bid starts an auction that has no end. */
  bid(nativeId: string, priceJpy: number): void {
    const lot = this.find(nativeId);
    if (lot?.status === 'on_sale') {
      const now = inWholeSeconds(this.clock.now());
      lot.endsAt ??= now + 24 * 60 * MINUTE;
      lot.endsAt += lot.endsAt - now <= EXTENSION_MS ? EXTENSION_MS : 0;
      lot.priceJpy = priceJpy;
      lot.bidCount++;
    }
  }

  find(nativeId: string): Lot | undefined {
    const lot = this.byId.get(nativeId);
    return lot && age(lot, this.clock.now());
  }

  /** Looser than Hayamimi's rule, as real searches are: `R5` finds `R50`. */
  search({keyword = '', order, priceMin = 0, priceMax = Infinity}: LotQuery): Lot[] {
    const now = this.clock.now();
    const terms = compileTerms(splitKeyword(keyword));
    const lots = order === 'sold' ? [...this.byId.values()] : (this.frozenLots ?? this.newest);
    const found = lots
      .filter(
        lot => lot.searchableAt <= now && terms.every(({text}) => lot.searchText.includes(text)),
      )
      .filter(({priceJpy}) => priceJpy === null || (priceJpy >= priceMin && priceJpy <= priceMax))
      .map(lot => age(lot, now))
      .reverse();
    if (order === 'sold') {
      const closed = found.filter(({status}) => status !== 'on_sale');
      return orderBy(closed, [lot => lot.soldAt ?? lot.endsAt ?? lot.bumpedAt], ['desc']);
    }
    return order === 'newest' ? found : orderBy(found, [lot => lot.priceJpy ?? Infinity], ['asc']);
  }

  private unlist(lot: Lot | undefined) {
    if (lot?.rank) {
      this.newest.splice(this.newest.lastIndexOf(lot), 1);
    }
  }
}

const blankLot = (nativeId: string, listedAt: number): Lot => ({
  nativeId,
  title: '',
  priceJpy: null,
  itemCondition: null,
  category: null,
  format: 'fixed',
  status: 'on_sale',
  photos: [],
  bidCount: 0,
  listedAt,
  bumpedAt: listedAt,
  endsAt: null,
  soldAt: null,
  searchableAt: 0,
  rank: 0,
  searchText: '',
});

/** Applies the sale or the end that time has brought. */
function age(lot: Lot, now: number): Lot {
  if (lot.status === 'on_sale' && lot.soldAt !== null && lot.soldAt <= now) {
    lot.status = 'sold';
  }
  if (
    lot.status === 'on_sale' &&
    lot.format === 'auction' &&
    lot.endsAt !== null &&
    lot.endsAt <= now
  ) {
    lot.status = 'ended';
  }
  return lot;
}
