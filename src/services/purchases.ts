import {endpoints, isApiError, type Billing, type Entitlement, type PlanId} from '@hayamimi/core';
import {setAccount, useAccount} from '../stores/account';
import {api} from './api';
import {services} from './registry';

/** `waiting`: the store took the payment, and the server has yet to hear of it. */
type PurchaseOutcome = 'granted' | 'cancelled' | 'nothingToRestore' | 'waiting';

/** The receipts that the server has ruled on since launch, for each account. */
const answered = new Set<string>();

let isRedemptionPending = false;

/** True when the last receipt sent got no decision from the server, and must be sent again. */
export const hasPendingRedemption = (): boolean => isRedemptionPending;

const keyOf = ({receipt}: Entitlement) => `${useAccount.getState().account?.id} ${receipt}`;

async function redeem(entitlement: Entitlement): Promise<PurchaseOutcome> {
  const key = keyOf(entitlement);
  answered.delete(key);
  isRedemptionPending = false;
  try {
    setAccount(await api(endpoints.redeemPurchase, {body: {receipt: entitlement.receipt}}));
    answered.add(key);
    return 'granted';
  } catch (error) {
    if (isApiError(error, 'purchase_rejected') || isApiError(error, 'purchase_in_use')) {
      answered.add(key);
      throw error;
    }
    isRedemptionPending = true;
    return 'waiting';
  }
}

export async function buyPlan(billing: Billing, planId: PlanId): Promise<PurchaseOutcome> {
  const result = await billing.purchase(planId);
  return result.status === 'purchased' ? redeem(result.entitlement) : 'cancelled';
}

export async function restorePurchases(billing: Billing): Promise<PurchaseOutcome> {
  const entitlement = await billing.restore();
  return entitlement ? redeem(entitlement) : 'nothingToRestore';
}

/** Hands over a purchase that never reached the server, as when the app was closed in between. */
export async function redeemWaitingPurchase(): Promise<void> {
  const entitlement = await services().billing?.getEntitlement();
  isRedemptionPending = false;
  const {account} = useAccount.getState();
  if (!entitlement || !account || answered.has(keyOf(entitlement))) {
    return;
  }
  if (account.proSource !== entitlement.planId) {
    await redeem(entitlement);
  }
}
