import {
  compileCriteria,
  SECOND,
  type Criteria,
  type Item,
  type SearchSort,
  type Verdict,
} from '@hayamimi/core';
import {sortBy} from 'es-toolkit';
import type {Context} from '../context';
import {isOnSale, toItem} from '../items/items';
import {orSkip} from '../marketplaces/marketplace';
import {deadlineIn} from '../runtime/deadline';
import {judgeListings} from './judgeListings';
import {
  addItems,
  frontierOf,
  needsMoreRows,
  readyCount,
  takeItems,
  type SearchState,
  type Stream,
} from './merge';

const PAGE_SIZE = 30;
const MAX_RESULTS = 2000;
// A round may start until the first limit, so a reply takes less than the app's ten seconds.
const TIME_TO_FILL_MS = 2 * SECOND;
const ROUND_TIME_LIMIT_MS = 4 * SECOND;
const MAX_ROUNDS = 4;

/** Reads a stream's next page into it. Returns the items that only an excluded word kept out. */
export async function readStream(
  context: Context,
  state: SearchState,
  stream: Stream,
  criteria: Criteria,
  sort: SearchSort,
): Promise<Item[]> {
  const marketplace = context.marketplaces.find(({id}) => id === stream.marketplace);
  const {keyword, priceMin, priceMax} = criteria;
  const query = {kind: 'search', keyword, sort, priceMin, priceMax} as const;
  const errand = {purpose: 'user', signal: deadlineIn(ROUND_TIME_LIMIT_MS)} as const;
  const page = marketplace && (await orSkip(marketplace.list(query, stream.cursor, errand)));
  if (!marketplace || !page) {
    stream.status = 'skipped';
    return [];
  }

  const now = context.clock.now();
  const onSale = page.listings.filter(listing => isOnSale(listing, now));
  const judged = await judgeListings(context, compileCriteria(criteria), onSale, errand);
  const itemsThat = (wanted: Verdict) =>
    judged.filter(({verdict}) => verdict === wanted).map(({listing}) => toItem(listing, now));

  stream.cursor = page.nextCursor;
  stream.status =
    page.nextCursor === null || state.seenIds.length >= MAX_RESULTS ? 'finished' : 'open';
  if (page.listings.length > 0) {
    // Where the marketplace cannot sort this way, each of its pages is sorted by itself.
    const rows = marketplace.sorts.includes(sort)
      ? page.listings
      : sortBy(page.listings, ['priceJpy']);
    stream.frontier = frontierOf(rows, sort);
  }
  addItems(state, stream, itemsThat('match'), sort);
  return itemsThat('excluded');
}

/** Returns the next page of a search, and advances `state` past it. */
export async function readNextPage(
  context: Context,
  state: SearchState,
  criteria: Criteria,
  sort: SearchSort,
): Promise<Item[]> {
  const fillTimeout = AbortSignal.timeout(TIME_TO_FILL_MS);
  for (let round = 0; round < MAX_ROUNDS && !fillTimeout.aborted; round++) {
    if (!needsMoreRows(state, sort)) {
      break;
    }
    const streamsToRead = state.streams.filter(
      stream => stream.status === 'open' && readyCount(stream, sort) < PAGE_SIZE,
    );
    await Promise.all(
      streamsToRead.map(stream => readStream(context, state, stream, criteria, sort)),
    );
  }
  return takeItems(state, sort, PAGE_SIZE);
}
