import {DAY, HOUR, MARKETPLACE_IDS, MINUTE} from '@hayamimi/core';
import {expect, test} from 'vitest';
import {shareTestServer} from '../../test/testServer';

const server = shareTestServer();

test.each(MARKETPLACE_IDS)('on %s a new listing alerts once, and an older one never', async id => {
  const keyword = `nikon${id}`;
  server.list(id, {nativeId: 'old', title: keyword, listedAt: server.clock.now() - HOUR});
  const user = await server.signUp('lifetime');
  await user.save({keyword});
  server.list(id, {nativeId: 'new', title: keyword});
  await expect.poll(() => user.pushes()).toHaveLength(1);

  server.list(id, {nativeId: 'old', priceJpy: 900});
  server.list(id, {nativeId: 'new', priceJpy: 900});
  await expect
    .poll(user.feed)
    .toMatchObject([{kind: 'new_listing', item: {id: `${id}:new`, priceJpy: 900}}]);
  await server.settle(id);
  expect(user.pushes()).toMatchObject([{kind: 'new_listing', itemId: `${id}:new`}]);
});

test('a new listing that first fits through a price cut matches then', async () => {
  const user = await server.signUp('lifetime');
  await user.save({keyword: 'tripod', priceMax: 5000});
  server.list('A', {nativeId: 'cut', title: 'tripod', priceJpy: 6000});
  await server.settle();
  expect(await user.feed()).toEqual([]);
  server.list('A', {nativeId: 'cut', priceJpy: 5000});
  await expect.poll(() => user.pushes()).toMatchObject([{priceJpy: 5000}]);
});

test("a grade that the row lacks is read from the item's page, and passes if that has none", async () => {
  const user = await server.signUp('lifetime');
  await user.save({keyword: 'strap', conditions: ['new']});
  const [, ...wanted] = ['junk', 'new', null].map(itemCondition =>
    server.list('C', {title: 'strap', itemCondition}),
  );
  await expect.poll(user.feed).toHaveLength(2);
  await server.settle('C');
  expect((await user.feedIds()).sort()).toEqual(wanted.sort());
});

test('an edit neither floods nor loses', async () => {
  const user = await server.signUp('lifetime');
  const condition = await user.save({keyword: 'flash', priceMax: 1000});
  server.simulator.markets.A.fault = 'down';
  const meetsBoth = server.list('A', {title: 'flash', priceJpy: 1000});
  server.list('A', {title: 'flash', priceJpy: 2000});
  await server.clock.advance(MINUTE);
  await user.save({...condition, priceMax: 3000});
  const afterEdit = server.list('A', {title: 'flash', priceJpy: 2000});

  server.simulator.markets.A.fault = 'none';
  await server.settle();
  expect(await user.feedIds()).toEqual([afterEdit, meetsBoth]);
});

test('what was listed during a pause is not new after it', async () => {
  const user = await server.signUp('lifetime');
  const paused = await user.save({...(await user.save({keyword: 'hood'})), active: false});
  server.list('A', {nativeId: 'during', title: 'hood'});
  await server.clock.advance(MINUTE);
  await user.save({...paused, active: true});
  server.list('A', {nativeId: 'during'});
  await server.settle();
  expect(await user.feed()).toEqual([]);
});

test('a listing that is sold or more than seven days old when first read is not new', async () => {
  const user = await server.signUp('lifetime');
  await user.save({keyword: 'bellows'});
  await server.clock.advance(9 * DAY);
  const now = server.clock.now();
  server.list('A', {title: 'bellows', status: 'sold'});
  server.list('A', {title: 'bellows', listedAt: now - 7 * DAY - MINUTE});
  const recent = server.list('A', {title: 'bellows', listedAt: now - 7 * DAY + HOUR});
  await server.settle();
  expect(await user.feedIds()).toEqual([recent]);
});
