import {DAY, type Entitlement, type PlanId} from '@hayamimi/core';
import type {PurchaseCheck, VerifiedPurchase} from '@hayamimi/server/billing/purchaseCheck';
import type {Clock} from '@hayamimi/server/runtime/clock';
import {randomUUID} from 'node:crypto';

const PERIODS = {
  monthly: {firstMs: 7 * DAY, renewalMs: 30 * DAY},
  yearly: {firstMs: 365 * DAY, renewalMs: 365 * DAY},
};

interface Purchase extends Entitlement {
  id: string;
  storeAccount: string;
  boughtAt: number;
  cancelledAt: number;
}

/** An app store, in memory. Subscriptions renew until they are cancelled. */
export class LocalStore implements PurchaseCheck {
  private readonly purchases: Purchase[] = [];
  unreachable = false;

  constructor(private readonly clock: Clock) {}

  purchase(storeAccount: string, planId: PlanId): Entitlement {
    const entitlement = {planId, receipt: randomUUID()};
    const terms = {boughtAt: this.clock.now(), cancelledAt: Infinity};
    this.purchases.push({...entitlement, ...terms, id: randomUUID(), storeAccount});
    return entitlement;
  }

  cancel(storeAccount: string): void {
    for (const purchase of this.purchases.filter(each => each.storeAccount === storeAccount)) {
      purchase.cancelledAt = this.clock.now();
    }
  }

  entitlementOf(storeAccount: string): Entitlement | null {
    const held = this.purchases.findLast(
      each =>
        each.storeAccount === storeAccount &&
        Number(this.expiryOf(each) ?? Infinity) > this.clock.now(),
    );
    return held ? {planId: held.planId, receipt: held.receipt} : null;
  }

  async verify(receipt: string): Promise<VerifiedPurchase | null> {
    if (this.unreachable) {
      throw new Error('The store is set to be unreachable');
    }
    const purchase = this.purchases.find(each => each.receipt === receipt);
    return purchase
      ? {id: purchase.id, plan: purchase.planId, expiresAt: this.expiryOf(purchase)}
      : null;
  }

  private expiryOf({planId, boughtAt, cancelledAt}: Purchase): Date | null {
    if (planId === 'lifetime') {
      return null;
    }
    let expiresAt = boughtAt + PERIODS[planId].firstMs;
    while (expiresAt <= Math.min(this.clock.now(), cancelledAt)) {
      expiresAt += PERIODS[planId].renewalMs;
    }
    return new Date(expiresAt);
  }
}
