import {SECOND, splitItemId} from '@hayamimi/core';
import {orSkip, type Marketplace} from '../marketplaces/marketplace';
import type {ListingPage} from '../marketplaces/source';
import {isListedSince} from './newness';

/**
 * A keyword's first read has no known rows to stop at. It continues only while a page's last row
 * was listed since `watchedSince`, because the next page can then hold new listings too.
 */
export async function shouldContinueInitialRead(
  marketplace: Marketplace,
  page: ListingPage,
  watchedSince: number,
  signal: AbortSignal,
): Promise<boolean> {
  const lastRow = page.listings.findLast(({promoted}) => !promoted);
  if (!lastRow || page.nextCursor === null) {
    return false;
  }
  const listing = lastRow.listedAt
    ? lastRow
    : await orSkip(marketplace.item(splitItemId(lastRow.id).nativeId, {purpose: 'poll', signal}));
  const sortTime = (listing?.bumpedAt ?? listing?.listedAt)?.getTime();
  const resolutionMs = marketplace.timeResolutionSeconds * SECOND;
  return sortTime !== undefined && isListedSince(sortTime, watchedSince, resolutionMs);
}
