import {compileCriteria, judge, keywordKey} from '@hayamimi/core';
import {sortBy, uniqBy} from 'es-toolkit';
import type {Context} from '../context';
import {incoming, insertMany} from '../db/bulk';
import {toItem} from '../items/items';
import {orSkip, pagesOf, type Errand, type Marketplace} from '../marketplaces/marketplace';
import type {Listing} from '../marketplaces/source';
import {judgeListings} from '../search/judgeListings';
import {salesCriteria, type PriceSubject} from './scope';
import type {Sale} from './weeklyPrices';
import {firstAnalysedWeek} from './weeks';

/** When the listing sold. Null if it did not: an auction nobody bid on ends at its opening price. */
function saleTimeOf(listing: Listing): Date | null {
  const {status, bidCount, soldAt, endsAt, bumpedAt, listedAt} = listing;
  const hasSold = status === 'sold' || (status === 'ended' && Number(bidCount) > 0);
  return hasSold ? (soldAt ?? endsAt ?? bumpedAt ?? listedAt) : null;
}

/**
 * The subject's sales of the last twelve weeks: what the marketplaces show now, and what they
 * showed before. `incomplete` is set when one of them could not be read to the end.
 */
export async function gatherSales(
  context: Context,
  subject: PriceSubject,
  errand: Errand,
): Promise<{sales: Sale[]; incomplete: boolean}> {
  const {db} = context;
  const now = context.clock.now();
  const since = new Date(firstAnalysedWeek(now));
  const matcher = compileCriteria(salesCriteria(subject));
  const key = keywordKey(subject.keyword);
  // Counting these could pass a junk item off as a new one.
  const unsureIds = new Set<string>();

  async function store(listings: Listing[]) {
    const judged = await judgeListings(context, matcher, listings, errand);
    judged.filter(each => each.isUnsure).forEach(({listing}) => unsureIds.add(listing.id));
    const rows = judged.map(({listing}) => ({
      keywordKey: key,
      itemId: listing.id,
      item: toItem(listing, now),
      soldAt: saleTimeOf(listing)!,
    }));
    await insertMany(db, 'sales', sortBy(rows, ['itemId']))
      .onConflict(conflict =>
        conflict.columns(['keywordKey', 'itemId']).doUpdateSet(incoming('item', 'soldAt')),
      )
      .execute();
  }

  async function readToEnd(marketplace: Marketplace) {
    for await (const page of pagesOf(
      marketplace,
      {kind: 'sold', keyword: subject.keyword},
      errand,
    )) {
      const sold = uniqBy(page.listings.filter(saleTimeOf), listing => listing.id);
      const recent = sold.filter(listing => saleTimeOf(listing)! >= since);
      if (recent.length > 0) {
        await store(recent);
      }
      const isPastTheWeeks = sold.length * 2 > page.listings.length && recent.length === 0;
      if (page.nextCursor === null || isPastTheWeeks) {
        return true;
      }
    }
    return false;
  }

  const finished = await Promise.all(context.marketplaces.map(each => orSkip(readToEnd(each))));
  const rows = await db
    .selectFrom('sales')
    .select(['item', 'soldAt'])
    .where('keywordKey', '=', key)
    .where('soldAt', '>=', since)
    .execute();
  return {
    sales: rows
      .filter(({item}) => !unsureIds.has(item.id) && judge(matcher, item) === 'match')
      .map(({item, soldAt}) => ({item, soldAt: soldAt.toISOString()})),
    incomplete: !finished.every(Boolean) || unsureIds.size > 0,
  };
}
