import {SECOND, type PlanId} from '@hayamimi/core';
import {withTimeout} from 'es-toolkit';

const STORE_TIMEOUT_MS = 8 * SECOND;

export interface VerifiedPurchase {
  /** The same across renewals and restores, such as Apple's original transaction id. */
  id: string;
  plan: PlanId;
  /** The end of the period paid for so far. Null for lifetime. */
  expiresAt: Date | null;
}

/** The server's own question to the app store. */
export interface PurchaseCheck {
  /** Null for a receipt that the store disowns. Rejects when the store cannot be asked. */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
}

/** The purchase behind a receipt, if it is paid up at `now`. */
export async function findPaidPurchase(
  check: PurchaseCheck,
  receipt: string,
  now: number,
): Promise<VerifiedPurchase | null> {
  const purchase = await withTimeout(() => check.verify(receipt), STORE_TIMEOUT_MS);
  const isPaid = purchase?.plan === 'lifetime' || Number(purchase?.expiresAt) > now;
  return isPaid ? purchase : null;
}
