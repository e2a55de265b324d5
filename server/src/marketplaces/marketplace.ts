import {SECOND} from '@hayamimi/core';
import type {Context} from '../context';
import {withDeadline} from '../runtime/deadline';
import {RequestBudget, type Purpose} from './budget';
import {pauseSlots} from './budgetSlots';
import {
  SourceError,
  type Listing,
  type ListingPage,
  type ListQuery,
  type MarketplaceInfo,
  type MarketplaceSource,
} from './source';

export interface Errand {
  purpose: Purpose;
  signal: AbortSignal;
}

/** A source behind its request budget. Everything but the connector talks to this. */
export interface Marketplace extends MarketplaceInfo {
  list(query: ListQuery, cursor: string | null, errand: Errand): Promise<ListingPage>;
  item(nativeId: string, errand: Errand): Promise<Listing | null>;
}

export function createMarketplace(
  source: MarketplaceSource,
  {db, log, metrics}: Pick<Context, 'db' | 'log' | 'metrics'>,
): Marketplace {
  const {id, pacing} = source.info;
  const budget = new RequestBudget(db, id, pacing.requestsPerSecond);

  async function request<Reply>(errand: Errand, send: (signal: AbortSignal) => Promise<Reply>) {
    const {purpose, signal} = errand;
    await budget.acquire(purpose, signal);
    try {
      const reply = await withDeadline(signal, pacing.timeoutSeconds * SECOND, send);
      metrics.marketplaceRequests.labels(id, purpose, 'ok').inc();
      return reply;
    } catch (error) {
      signal.throwIfAborted();
      if (error instanceof SourceError) {
        metrics.marketplaceRequests.labels(id, purpose, error.failure).inc();
        if (error.retryAfterMs) {
          await pauseSlots(db, id, error.retryAfterMs);
        }
      }
      throw error;
    }
  }

  return {
    ...source.info,
    item: (nativeId, errand) => request(errand, signal => source.item(nativeId, signal)),
    async list(query, cursor, errand) {
      const page = await request(errand, signal => source.list(query, cursor, signal));
      if (page.skipped.length > 0) {
        metrics.unreadableRows.labels(id).inc(page.skipped.length);
        log.debug({marketplace: id, skipped: page.skipped}, 'Skipped unreadable rows');
      }
      return page;
    },
  };
}

/** Undefined when the marketplace failed or ran out of time. Our own faults still reject. */
export const orSkip = <Reply>(asked: Promise<Reply>): Promise<Reply | undefined> =>
  asked.catch((error: unknown) => {
    if (error instanceof SourceError || error instanceof DOMException) {
      return undefined;
    }
    throw error;
  });

/** Pages of one query, up to the marketplace's page cap. */
export async function* pagesOf(marketplace: Marketplace, query: ListQuery, errand: Errand) {
  let cursor: string | null = null;
  let pagesLeft = marketplace.pacing.maxPages;
  do {
    const page: ListingPage = await marketplace.list(query, cursor, errand);
    yield page;
    cursor = page.nextCursor;
  } while (cursor !== null && --pagesLeft > 0);
}
