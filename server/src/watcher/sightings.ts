import {uniqBy} from 'es-toolkit';
import {hash} from 'node:crypto';
import {incoming, insertMany, isAnyOf} from '../db/bulk';
import type {Db} from '../db/database';
import type {Listing} from '../marketplaces/source';
import type {Walk} from './feedPosition';

/** A row of a page, beside what its feed showed before. */
export interface SightedRow {
  listing: Listing;
  mark: string;
  detailMark: string;
  /** Null unless its price and bump time are unchanged since a read of the newest rows saw it. */
  knownSince: number | null;
  /** Such a read has seen this id, at any price. */
  wasSeen: boolean;
  /** Anything about it is different, so it is to be stored and judged again. */
  hasChanged: boolean;
}

export async function compareWithSightings(
  db: Db,
  feedId: number,
  listings: readonly Listing[],
): Promise<SightedRow[]> {
  // A promoted copy of a row gives way to the row in its own place.
  const rows = uniqBy(
    listings.toSorted((a, b) => Number(a.promoted) - Number(b.promoted)),
    listing => listing.id,
  );
  const sightings = await db
    .selectFrom('sightings')
    .select(['itemId', 'mark', 'detailMark', 'knownSince'])
    .where('feedId', '=', feedId)
    .where(
      isAnyOf(
        'itemId',
        rows.map(({id}) => id),
      ),
    )
    .execute();
  const byId = new Map(sightings.map(sighting => [sighting.itemId, sighting]));

  return rows.map(listing => {
    const {priceJpy, bumpedAt, title, status, itemCondition, category, endsAt, bidCount} = listing;
    const mark = [priceJpy, bumpedAt?.getTime()].join();
    const details = [status, itemCondition, category, endsAt?.getTime(), bidCount, title].join();
    const detailMark = hash('sha1', details, 'base64').slice(0, 12);
    const before = byId.get(listing.id);
    return {
      listing,
      mark,
      detailMark,
      knownSince: before?.mark === mark ? before.knownSince : null,
      wasSeen: before !== undefined && before.knownSince !== null,
      hasChanged: before?.mark !== mark || before.detailMark !== detailMark,
    };
  });
}

/**
 * Only the head makes rows known. A sweep can land in the middle of a burst, and
 * rows known there would end the head's read above listings that it has not seen.
 */
export async function saveSightings(
  tx: Db,
  feedId: number,
  rows: readonly SightedRow[],
  {stamp, walk}: {stamp: number; walk: Walk},
): Promise<void> {
  const sightings = rows.flatMap(({listing, mark, detailMark, ...row}) => {
    const knownSince = row.knownSince ?? (listing.promoted || walk === 'sweep' ? null : stamp);
    return row.hasChanged || knownSince !== row.knownSince
      ? [{feedId, itemId: listing.id, mark, detailMark, knownSince, seenAt: new Date(stamp)}]
      : [];
  });
  if (sightings.length > 0) {
    await insertMany(tx, 'sightings', sightings)
      .onConflict(conflict =>
        conflict
          .columns(['feedId', 'itemId'])
          .doUpdateSet(incoming('mark', 'detailMark', 'knownSince', 'seenAt')),
      )
      .execute();
  }
}
