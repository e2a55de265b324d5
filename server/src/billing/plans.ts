import {ACTIVE_LIMIT, ApiError, DAY, type ProSource} from '@hayamimi/core';
import {randomUUID} from 'node:crypto';
import {lockAccount} from '../accounts/accounts';
import {queueNotice} from '../alerts/notices';
import {releaseWaitingMatches} from '../alerts/waiting';
import {pauseExcess} from '../conditions/pauseExcess';
import type {Context} from '../context';
import {transact, type Db} from '../db/database';
import {signal} from '../db/signals';
import {publishChange} from '../live/publish';
import type {VerifiedPurchase} from './purchaseCheck';

const GRANT_LENGTH_MS = {monthly: 30 * DAY, yearly: 365 * DAY};

/** Gives the account the longest-lasting plan it holds, with all that an upgrade or lapse brings. */
export async function applyBestPlan(tx: Db, accountId: string, now: number): Promise<void> {
  const wasPro = (await lockAccount(tx, accountId, 'plan')).tier === 'pro';
  const best = await tx
    .selectFrom('purchases')
    .select(['plan', 'expiresAt'])
    .where('accountId', '=', accountId)
    .where(eb => eb('plan', '=', 'lifetime').or('checkAt', 'is not', null))
    .orderBy('expiresAt', order => order.desc().nullsFirst())
    .executeTakeFirst();
  const account = tx.updateTable('accounts').where('id', '=', accountId);

  if (best) {
    await account.set({proSource: best.plan, proExpiresAt: best.expiresAt, lapse: null}).execute();
    await releaseWaitingMatches(tx, accountId, now);
  } else if (wasPro) {
    const pausedCount = await pauseExcess(tx, accountId, ACTIVE_LIMIT.free, now);
    const lapse = {at: new Date(now).toISOString(), pausedCount};
    await account.set({proSource: 'none', proExpiresAt: null, lapse}).execute();
    await queueNotice(tx, accountId, {topic: 'pro_lapsed', pausedCount}, now);
  }

  if (wasPro !== Boolean(best)) {
    // Touched, so that pollers read these keywords at the new tier's pace.
    const active = {accountId, active: true};
    await tx
      .updateTable('conditions')
      .set(active)
      .where(eb => eb.and(active))
      .execute();
    await signal(tx, 'conditions_changed');
  }
  await publishChange(tx, accountId, 'account', 'conditions', 'matches');
}

/** Records a purchase, or its renewal, for the one account that it serves. */
export async function recordPurchase(
  tx: Db,
  accountId: string,
  {id, plan, ...purchase}: VerifiedPurchase,
  receipt: string | null,
): Promise<void> {
  const expiresAt = plan === 'lifetime' ? null : purchase.expiresAt;
  const terms = {plan, receipt, expiresAt, checkAt: expiresAt};
  const inUse = `Another account holds this purchase. Sign in to it, or quote ${id} to support.`;
  await tx
    .insertInto('purchases')
    .values({id, accountId, ...terms})
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(terms).where('purchases.accountId', '=', accountId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('purchase_in_use', inUse));
}

/** Changes an account's purchases, and its plan with them. */
export const changePurchases = (
  {db, clock}: Pick<Context, 'db' | 'clock'>,
  accountId: string,
  change: (tx: Db) => Promise<unknown>,
): Promise<void> =>
  transact(db, async tx => {
    await lockAccount(tx, accountId, 'plan');
    await change(tx);
    await applyBestPlan(tx, accountId, clock.now());
  });

/** An operator's grant, which replaces any earlier one. `none` also removes store purchases. */
export const grantPlan = (
  context: Pick<Context, 'db' | 'clock'>,
  accountId: string,
  plan: ProSource,
  until?: Date,
): Promise<void> =>
  changePurchases(context, accountId, async tx => {
    const held = tx.deleteFrom('purchases').where('accountId', '=', accountId);
    if (plan === 'none') {
      await held.execute();
      return;
    }
    await held.where('receipt', 'is', null).execute();
    const expiresAt =
      plan === 'lifetime' ? null : (until ?? new Date(context.clock.now() + GRANT_LENGTH_MS[plan]));
    await recordPurchase(tx, accountId, {id: `grant:${randomUUID()}`, plan, expiresAt}, null);
  });
