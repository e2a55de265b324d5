import {PLAN_IDS, type PlanId} from '@hayamimi/core';
import type {PurchaseCheck} from '@hayamimi/server/billing/purchaseCheck';
import {describe, expect, test} from 'vitest';

/** The server's side of billing, with controls for the state that each test needs. */
export interface PurchaseCheckHarness {
  check: PurchaseCheck;
  /** Resolves to the receipt. */
  buy(planId: PlanId): Promise<string>;
  /** Resolves once the store's time has passed the given moment. */
  waitUntilAfter(moment: Date): Promise<void>;
  breakStore(): Promise<void>;
}

/** What granting, renewing and lapsing rely on. Call it from a test file. */
export function describePurchaseCheck(
  name: string,
  createHarness: () => Promise<PurchaseCheckHarness>,
): void {
  describe(`${name} as a PurchaseCheck`, () => {
    test.each(PLAN_IDS)('a receipt for the %s plan is confirmed as that', async plan => {
      const {check, buy} = await createHarness();
      expect(await check.verify(await buy(plan))).toEqual({
        id: expect.any(String),
        plan,
        expiresAt: plan === 'lifetime' ? null : expect.any(Date),
      });
    });

    test('an unknown or altered receipt verifies as null', async () => {
      const {check, buy} = await createHarness();
      expect(await check.verify('made up')).toBeNull();
      expect(await check.verify(`x${await buy('yearly')}`)).toBeNull();
    });

    test('a purchase keeps an id of its own through a renewal', async () => {
      const {check, buy, waitUntilAfter} = await createHarness();
      const receipt = await buy('monthly');
      const bought = (await check.verify(receipt))!;
      await waitUntilAfter(bought.expiresAt!);
      const renewed = (await check.verify(receipt))!;
      expect(renewed.id).toBe(bought.id);
      expect(Number(renewed.expiresAt)).toBeGreaterThan(Number(bought.expiresAt));
      expect((await check.verify(await buy('lifetime')))!.id).not.toBe(bought.id);
    });

    test('verify rejects when the store is unreachable', async () => {
      const {check, buy, breakStore} = await createHarness();
      const receipt = await buy('monthly');
      await breakStore();
      await expect(check.verify(receipt)).rejects.toThrow();
    });
  });
}
