import {splitItemId} from '@hayamimi/core';
import type {Context} from '../context';
import {orSkip, type Errand} from '../marketplaces/marketplace';
import {findItems, markRemoved, storeItems, type ItemRow} from './items';

export interface Refreshed {
  items: Map<string, ItemRow>;
  removedIds: string[];
  /** Items whose page was wanted, but could not be read in time. */
  unreadIds: string[];
}

/** Stored items, after reading the page of each one that is missing or not `isFresh`. */
export async function refreshItems(
  {db, clock, marketplaces}: Context,
  ids: readonly string[],
  isFresh: (stored: ItemRow) => boolean,
  errand: Errand,
): Promise<Refreshed> {
  const items = await findItems(db, ids);
  const wanted = [...new Set(ids)].filter(id => !items.has(id) || !isFresh(items.get(id)!));
  if (wanted.length === 0) {
    return {items, removedIds: [], unreadIds: []};
  }
  // The longest unread go first, so that repeated calls on a tight budget get round them all.
  const readAt = (id: string) => Number(items.get(id)?.pageReadAt ?? 0);
  const reads = await Promise.all(
    wanted
      .sort((a, b) => readAt(a) - readAt(b))
      .map(async id => {
        const {marketplace, nativeId} = splitItemId(id);
        const source = marketplaces.find(each => each.id === marketplace);
        return {id, listing: source && (await orSkip(source.item(nativeId, errand)))};
      }),
  );
  const removedIds = reads.filter(read => read.listing === null).map(read => read.id);
  const unreadIds = reads.filter(read => read.listing === undefined).map(read => read.id);
  const pages = reads.flatMap(({listing}) => (listing ? [{listing, fromPage: true}] : []));
  const now = clock.now();
  for (const row of [
    ...(await storeItems(db, pages, now)),
    ...(await markRemoved(db, removedIds, now)),
  ]) {
    items.set(row.id, row);
  }
  return {items, removedIds, unreadIds};
}
