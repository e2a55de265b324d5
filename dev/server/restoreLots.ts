import {splitItemId} from '@hayamimi/core';
import {connectDatabase} from '@hayamimi/server/db/database';
import {migrate} from '@hayamimi/server/db/migrate';
import {compact, pick} from 'es-toolkit';
import type {Simulator} from '../simulator/simulator';

/** The simulator forgets on a restart. This gives the items in people's feeds their pages back. */
export async function restoreLots(databaseUrl: string, {markets}: Simulator): Promise<void> {
  const {db, pool} = await connectDatabase(databaseUrl);
  await migrate(db);
  const items = await db
    .selectFrom('items')
    .selectAll()
    .where(
      'id',
      'in',
      db.selectFrom('alerts').select('itemId').union(db.selectFrom('itemChecks').select('itemId')),
    )
    .execute();
  await pool.end();

  for (const item of items) {
    markets[item.marketplace].record({
      ...pick(item, ['title', 'priceJpy', 'itemCondition', 'category', 'format', 'status']),
      nativeId: splitItemId(item.id).nativeId,
      photos: item.imageUrls.length > 0 ? item.imageUrls : compact([item.imageUrl]),
      bidCount: item.bidCount ?? 0,
      listedAt: (item.listedAt ?? item.seenAt).getTime(),
      endsAt: item.endsAt?.getTime(),
    });
  }
}
