import {formatYen, PLAN_IDS, type Billing, type Plan, type PlanId} from '@hayamimi/core';
import type {DevControls} from './devControls';
import type {Ask} from './prompt';

const PRICES: Record<PlanId, number> = {monthly: 980, yearly: 7800, lifetime: 19_800};

const planOf = (id: PlanId): Plan => ({
  id,
  price: PRICES[id],
  displayPrice: formatYen(PRICES[id]),
  trialDays: id === 'monthly' ? 7 : null,
});

/** The phone's side of the local store, whose receipts the dev server accepts. */
export function createLocalBilling(
  controls: DevControls,
  storeAccount: () => string,
  ask: Ask,
): Billing {
  const getEntitlement = () => controls.getEntitlement(storeAccount());
  return {
    getPlans: async () => PLAN_IDS.map(planOf),
    async purchase(planId) {
      const choice = await ask({
        title: 'Local store',
        message: `Hayamimi Pro, ${planId}: ${planOf(planId).displayPrice}. Nothing is charged.`,
        choices: ['Buy', 'Fail the payment'],
        refusal: 'Cancel',
      });
      if (choice === null) {
        return {status: 'cancelled'};
      }
      if (choice !== 'Buy') {
        throw new Error('The local store declined the payment.');
      }
      return {status: 'purchased', entitlement: await controls.buy(storeAccount(), planId)};
    },
    restore: getEntitlement,
    getEntitlement,
  };
}
