import type {Item} from '@hayamimi/core';
import {sortBy, uniqBy} from 'es-toolkit';
import {sql, type Selectable} from 'kysely';
import {incoming, insertMany, isAnyOf} from '../db/bulk';
import type {Db} from '../db/database';
import type {Tables} from '../db/schema';
import type {Listing} from '../marketplaces/source';
import {toIso} from '../runtime/clock';

export type ItemRow = Selectable<Tables['items']>;

/** A listing, and how we came by it. */
export interface Observation {
  listing: Listing;
  /** Read from the item's own page, which states all that the marketplace ever will. */
  fromPage?: boolean;
  /** It turned up at the top of a feed that we were already reading. */
  arriving?: boolean;
}

type ItemFacts = Omit<Listing, 'bumpedAt' | 'soldAt' | 'promoted'>;

const factsOf = (item: ItemFacts): ItemFacts => ({
  id: item.id,
  marketplace: item.marketplace,
  title: item.title,
  priceJpy: item.priceJpy,
  itemCondition: item.itemCondition,
  category: item.category,
  imageUrl: item.imageUrl,
  imageUrls: item.imageUrls,
  pageUrl: item.pageUrl,
  format: item.format,
  endsAt: item.endsAt,
  bidCount: item.bidCount,
  status: item.status,
  listedAt: item.listedAt,
});

export const isOnSale = ({status, endsAt}: Pick<ItemFacts, 'status' | 'endsAt'>, now: number) =>
  status === 'on_sale' && (endsAt === null || endsAt.getTime() > now);

export const toItem = (item: ItemFacts & {seenAt?: Date}, now: number): Item => ({
  ...factsOf(item),
  status: item.status === 'on_sale' && !isOnSale(item, now) ? 'ended' : item.status,
  endsAt: toIso(item.endsAt),
  listedAt: toIso(item.listedAt),
  seenAt: new Date(item.seenAt ?? now).toISOString(),
});

export async function findItems(db: Db, ids: readonly string[]): Promise<Map<string, ItemRow>> {
  const rows = await db.selectFrom('items').selectAll().where(isAnyOf('id', ids)).execute();
  return new Map(rows.map(row => [row.id, row]));
}

/** Stores what was seen. A value that a row leaves out keeps what the item's page said. */
export async function storeItems(
  db: Db,
  observations: readonly Observation[],
  now: number,
): Promise<ItemRow[]> {
  if (observations.length === 0) {
    return [];
  }
  const at = new Date(now);
  const rows = observations.map(({listing, fromPage, arriving = false}) => ({
    seenAt: at,
    updatedAt: at,
    pageReadAt: fromPage ? at : null,
    seenArriving: arriving,
    // Last, because on Node 20 each object with fields after a spread gets its own hidden class.
    ...factsOf(listing),
  }));
  const unlessMissing = (column: keyof ItemRow) =>
    sql<never>`coalesce(${sql.ref(`excluded.${column}`)}, ${sql.ref(`items.${column}`)})`;

  // One order for every writer, so that they cannot deadlock.
  return insertMany(
    db,
    'items',
    sortBy(
      uniqBy(rows, row => row.id),
      ['id'],
    ),
  )
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet({
        ...incoming('title', 'priceJpy', 'pageUrl', 'format', 'status', 'updatedAt'),
        itemCondition: unlessMissing('itemCondition'),
        category: unlessMissing('category'),
        imageUrl: unlessMissing('imageUrl'),
        endsAt: sql`case excluded.format when 'auction' then ${unlessMissing('endsAt')} end`,
        bidCount: unlessMissing('bidCount'),
        listedAt: unlessMissing('listedAt'),
        pageReadAt: unlessMissing('pageReadAt'),
        imageUrls: sql`coalesce(nullif(excluded.image_urls, '{}'), items.image_urls)`,
        seenArriving: sql`items.seen_arriving or excluded.seen_arriving`,
      }),
    )
    .returningAll()
    .execute();
}

/** For items whose own page says that they are gone. */
export const markRemoved = (db: Db, ids: readonly string[], now: number): Promise<ItemRow[]> =>
  db
    .updateTable('items')
    .set({
      status: sql`case status when 'sold' then 'sold' else 'ended' end`,
      pageReadAt: new Date(now),
    })
    .where(isAnyOf('id', ids))
    .returningAll()
    .execute();
