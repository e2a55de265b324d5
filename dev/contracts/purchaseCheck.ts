import {PLAN_IDS, type PlanId} from '@hayamimi/core';
import type {PurchaseCheck} from '@hayamimi/server/billing/purchaseCheck';
import {expect, test} from 'vitest';

/** The server's side of billing, with the means to stage what it must cope with. */
export interface PurchaseCheckRig {
  check: PurchaseCheck;
  /** Resolves to the receipt. */
  buy(planId: PlanId): Promise<string>;
  /** Resolves once the store's time has passed the given moment. */
  waitUntilAfter(moment: Date): Promise<void>;
  breakStore(): Promise<void>;
}

/** What granting, renewing and lapsing rely on. Call it from a test file. */
export function testPurchaseCheck(setUp: () => Promise<PurchaseCheckRig>): void {
  test.each(PLAN_IDS)('a receipt for the %s plan is confirmed as that', async plan => {
    const {check, buy} = await setUp();
    expect(await check.verify(await buy(plan))).toEqual({
      id: expect.any(String),
      plan,
      expiresAt: plan === 'lifetime' ? null : expect.any(Date),
    });
  });

  test('a made-up or altered receipt is disowned', async () => {
    const {check, buy} = await setUp();
    expect(await check.verify('made up')).toBeNull();
    expect(await check.verify(`x${await buy('yearly')}`)).toBeNull();
  });

  test('a purchase keeps an id of its own through a renewal', async () => {
    const {check, buy, waitUntilAfter} = await setUp();
    const receipt = await buy('monthly');
    const bought = (await check.verify(receipt))!;
    await waitUntilAfter(bought.expiresAt!);
    const renewed = (await check.verify(receipt))!;
    expect(renewed.id).toBe(bought.id);
    expect(Number(renewed.expiresAt)).toBeGreaterThan(Number(bought.expiresAt));
    expect((await check.verify(await buy('lifetime')))!.id).not.toBe(bought.id);
  });

  test('a store that cannot be asked rejects, and disowns nothing', async () => {
    const {check, buy, breakStore} = await setUp();
    const receipt = await buy('monthly');
    await breakStore();
    await expect(check.verify(receipt)).rejects.toThrow();
  });
}
