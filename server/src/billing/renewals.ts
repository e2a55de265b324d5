import {DAY, MINUTE, SECOND} from '@hayamimi/core';
import type {Selectable} from 'kysely';
import type {Context} from '../context';
import type {Db} from '../db/database';
import type {Tables} from '../db/schema';
import {dateOn} from '../runtime/clock';
import {changePurchases, recordPurchase} from './plans';
import {findPaidPurchase, type VerifiedPurchase} from './purchaseCheck';

const BATCH_SIZE = 20;
const STORE_RETRY_MS = 10 * MINUTE;
// A store's outage should not cost a paying user their conditions.
const STORE_OUTAGE_GRACE_MS = 3 * DAY;

/** Renews or lapses the purchases whose period has ended. */
export async function checkRenewals(context: Context): Promise<number> {
  const due = await context.db
    .selectFrom('purchases')
    .selectAll()
    .where('checkAt', '<=', dateOn(context.clock))
    .orderBy('checkAt')
    .limit(BATCH_SIZE)
    .execute();
  for (const purchase of due) {
    await renewOrLapse(context, purchase);
  }
  return due.length === BATCH_SIZE ? 0 : SECOND / 2;
}

async function renewOrLapse(context: Context, purchase: Selectable<Tables['purchases']>) {
  const {db, clock, log, purchases} = context;
  const {id, accountId, receipt} = purchase;
  // The second condition leaves alone a purchase that the phone has renewed meanwhile.
  const checkNext = (tx: Db, checkAt: Date | null) =>
    tx
      .updateTable('purchases')
      .set({checkAt})
      .where('id', '=', id)
      .where('checkAt', '=', purchase.checkAt)
      .execute();

  let renewed: VerifiedPurchase | null = null;
  try {
    renewed = receipt && purchases ? await findPaidPurchase(purchases, receipt, clock.now()) : null;
  } catch (err) {
    log.warn({err, accountId}, 'The store could not be asked about a renewal');
    if (clock.now() < Number(purchase.expiresAt) + STORE_OUTAGE_GRACE_MS) {
      await checkNext(db, dateOn(clock, STORE_RETRY_MS));
      return;
    }
  }
  await changePurchases(context, accountId, tx =>
    renewed ? recordPurchase(tx, accountId, {...renewed, id}, receipt) : checkNext(tx, null),
  );
}
