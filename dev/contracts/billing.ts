import {PLAN_IDS, type Billing} from '@hayamimi/core';
import {describe, expect, test} from 'vitest';

/** What happens at the store's purchase sheet. */
export type SheetOutcome = 'paid' | 'cancelled' | 'failed';

export interface BillingHarness {
  /** A new installation of the app, on a phone signed in to the store account. */
  install(sheet: SheetOutcome): Billing;
}

/** What the app relies on in any `Billing`. `start` gives a store account that has bought nothing. */
export function describeBilling(
  name: string,
  start: () => BillingHarness | Promise<BillingHarness>,
) {
  describe(`${name} as a Billing`, () => {
    test('offers the three plans with prices, and a 7-day trial on the monthly one', async () => {
      const plans = await (await start()).install('paid').getPlans();
      expect(Object.fromEntries(plans.map(plan => [plan.id, plan.trialDays]))).toEqual({
        monthly: 7,
        yearly: null,
        lifetime: null,
      });
      for (const {price, displayPrice} of plans) {
        expect(price).toBeGreaterThan(0);
        expect(displayPrice).toMatch(/\p{Number}/u);
      }
    });

    test.each(PLAN_IDS)(
      'a %s purchase gives a receipt, which is kept and restores',
      async planId => {
        const {install} = await start();
        const billing = install('paid');
        const entitlement = {planId, receipt: expect.stringMatching(/\S/)};
        expect(await billing.purchase(planId)).toEqual({status: 'purchased', entitlement});
        expect(await billing.getEntitlement()).toEqual(entitlement);
        expect(await install('cancelled').restore()).toEqual(entitlement);
      },
    );

    test('a cancelled purchase is not an error, and grants nothing', async () => {
      const billing = (await start()).install('cancelled');
      expect(await billing.purchase('yearly')).toEqual({status: 'cancelled'});
      expect(await billing.getEntitlement()).toBeNull();
    });

    test('a failed purchase rejects, and grants nothing', async () => {
      const billing = (await start()).install('failed');
      await expect(billing.purchase('yearly')).rejects.toThrow();
      expect(await billing.getEntitlement()).toBeNull();
    });

    test("one store account cannot restore another's purchase", async () => {
      await (await start()).install('paid').purchase('lifetime');
      expect(await (await start()).install('paid').restore()).toBeNull();
    });
  });
}
