import {DAY, endpoints, HOUR} from '@hayamimi/core';
import {range} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {shareTestServer} from '../../test/testServer';
import {COMMANDS} from '../operator/commands';
import {checkRenewals} from './renewals';

const server = shareTestServer({settings: {LOG_LEVEL: 'silent'}});

const redeem = (user, {receipt}) => user.api(endpoints.redeemPurchase, {body: {receipt}});
const operator = (name, ...args) => COMMANDS[name].run(server.context, args);

async function planAfter(user, ms) {
  await server.clock.advance(ms);
  await checkRenewals(server.context);
  return (await user.api(endpoints.getAccount)).proSource;
}

test('a made-up purchase is refused, and a real one serves one account', async () => {
  const [buyer, other] = await Promise.all([server.signUp(), server.signUp()]);
  await expect(redeem(buyer, {receipt: 'made up'})).rejects.toMatchObject({
    code: 'purchase_rejected',
  });
  const bought = server.store.purchase('one', 'yearly');
  expect(await redeem(buyer, bought)).toMatchObject({tier: 'pro', proSource: 'yearly'});
  expect(await redeem(buyer, bought)).toMatchObject({tier: 'pro'});
  await expect(redeem(other, bought)).rejects.toMatchObject({code: 'purchase_in_use'});
  expect(await planAfter(other, 0)).toBe('none');

  await operator('release', (await server.store.verify(bought.receipt)).id);
  await redeem(other, bought);
  expect([await planAfter(buyer, 0), await planAfter(other, 0)]).toEqual(['none', 'yearly']);
});

test('a subscription is checked for renewal before it lapses', async () => {
  const user = await server.signUp();
  const bought = server.store.purchase('renewing', 'monthly');
  await redeem(user, bought);
  expect(await planAfter(user, 8 * DAY)).toBe('monthly');
  server.store.cancel('renewing');
  expect([await planAfter(user, 28 * DAY), await planAfter(user, 2 * DAY)]).toEqual([
    'monthly',
    'none',
  ]);
  await expect(redeem(user, bought)).rejects.toMatchObject({code: 'purchase_rejected'});
});

test('a store outage grants nothing and lapses nobody', async () => {
  const [subscriber, newcomer] = await Promise.all([server.signUp(), server.signUp()]);
  await redeem(subscriber, server.store.purchase('outage', 'monthly'));
  server.store.unreachable = true;
  await expect(redeem(newcomer, server.store.purchase('new', 'yearly'))).rejects.toMatchObject({
    code: 'unavailable',
  });
  expect(await planAfter(subscriber, 8 * DAY)).toBe('monthly');
  server.store.unreachable = false;
  expect(await planAfter(subscriber, 5 * DAY)).toBe('monthly');
});

test('lifetime outranks a subscription and never lapses', async () => {
  const user = await server.signUp();
  await redeem(user, server.store.purchase('both', 'lifetime'));
  await redeem(user, server.store.purchase('both', 'monthly'));
  server.store.cancel('both');
  expect(await planAfter(user, 400 * DAY)).toBe('lifetime');
});

test('on a lapse the five most recently updated stay active, ties by id, and the user is told', async () => {
  const user = await server.signUp('monthly');
  const save = range(8).map(n => ({
    id: randomUUID(),
    version: 0,
    draft: {keyword: `k${n}`, marketplaces: ['A']},
  }));
  const {conditions} = await user.api(endpoints.changeConditions, {body: {save, remove: []}});
  const byId = conditions.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  await server.clock.advance(HOUR);
  await user.save({...byId[7], priceMax: 1});

  expect(await planAfter(user, 30 * DAY)).toBe('none');
  const active = (await user.conditions()).filter(each => each.active).map(({id}) => id);
  expect(active.sort()).toEqual([0, 1, 2, 3, 7].map(n => byId[n].id));
  expect(await user.api(endpoints.getAccount)).toMatchObject({lapse: {pausedCount: 3}});
  await expect
    .poll(() => user.pushes())
    .toMatchObject([{notice: {topic: 'pro_lapsed', pausedCount: 3}}]);
});

test('an operator grants and revokes Pro', async () => {
  const {accountId} = await server.signUp();
  expect(await operator('grant', accountId, 'yearly', '2099-01-01')).toContain(
    'Pro (yearly) until 2099-01-01',
  );
  expect(await operator('revoke', accountId)).toBe(`${accountId} is now free.`);
  await expect(operator('revoke', randomUUID())).rejects.toThrow('no such account');
  await expect(operator('grant', accountId, 'weekly')).rejects.toThrow('Usage');
});

test.each([
  ['monthly', '2020-01-01', 'is not in the future'],
  ['lifetime', '2099-01-01', 'takes no expiry date'],
])('a %s grant until %s is refused, and the plan is unchanged', async (plan, date, message) => {
  const user = await server.signUp('yearly');
  await expect(operator('grant', user.accountId, plan, date)).rejects.toThrow(message);
  expect(await user.api(endpoints.getAccount)).toMatchObject({proSource: 'yearly'});
});

test('a purchase that the operator released can be redeemed by another account', async () => {
  const [previousHolder, buyer] = [await server.signUp(), await server.signUp()];
  const entitlement = server.store.purchase(randomUUID(), 'lifetime');
  await redeem(previousHolder, entitlement);

  await operator('release', (await server.store.verify(entitlement.receipt)).id);
  expect(await redeem(buyer, entitlement)).toMatchObject({tier: 'pro'});
  expect(await previousHolder.api(endpoints.getAccount)).toMatchObject({tier: 'free'});
});

test('support requests are listed priority first until they are closed', async () => {
  const write = async (plan, message) =>
    (await server.signUp(plan)).api(endpoints.contactSupport, {
      body: {replyTo: 'me@example.com', message},
    });
  const [standard, priority] = [await write('none', 'first'), await write('lifetime', 'second')];
  expect([standard.priority, priority.priority]).toEqual([false, true]);
  expect(await operator('support')).toMatch(/^PRIORITY.*> second.*standard.*> first$/s);
  await operator('close', priority.id);
  expect(await operator('support')).not.toContain('second');
});
