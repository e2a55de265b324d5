import {uniqBy} from 'es-toolkit';
import type {Insertable} from 'kysely';
import {incoming, insertMany} from '../db/bulk';
import type {Db} from '../db/database';
import type {Tables} from '../db/schema';

/** Sets when each item's own page is next read. */
export async function scheduleChecks(
  tx: Db,
  checks: readonly Insertable<Tables['itemChecks']>[],
): Promise<void> {
  if (checks.length > 0) {
    await insertMany(
      tx,
      'itemChecks',
      uniqBy(checks, check => check.itemId),
    )
      .onConflict(conflict => conflict.column('itemId').doUpdateSet(incoming('dueAt', 'purpose')))
      .execute();
  }
}
