import {DAY, endpoints} from '@hayamimi/core';
import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {ownTestServer} from '../../test/testServer';
import {prune} from './prune';

test('storage is pruned on schedule, keeping what alerts and prices need', async () => {
  const server = await ownTestServer();
  const {context, clock} = server;
  const user = await server.signUp('lifetime');
  await user.save({keyword: 'camera', marketplaces: ['B']});
  await user.save({
    keyword: 'lens',
    marketplaces: ['B'],
    priceMax: 1,
    auctionEndAlert: true,
    auctionMaxPrice: 5000,
  });
  server.list('B', {nativeId: 'matched', title: 'camera'});
  server.list('B', {
    nativeId: 'tracked',
    title: 'lens',
    format: 'auction',
    endsAt: clock.now() + 30 * DAY,
  });
  range(200).forEach(n =>
    server.list('B', {nativeId: `n${n}`, title: 'film', status: n < 5 ? 'sold' : 'on_sale'}),
  );
  const salesCount = async () =>
    (await user.api(endpoints.getPriceStats, {query: {keyword: 'film'}})).sampleSize;
  await salesCount();
  await server.settle('B');
  range(1020).forEach(() => server.list('B', {title: 'other'}));
  await server.settle('B');

  const rowsOf = table => context.db.selectFrom(table).selectAll().execute();
  async function itemsAfter(days) {
    await clock.advance(days * DAY);
    await prune(context, new AbortController().signal);
    return async () => (await rowsOf('items')).map(({id}) => id).sort();
  }

  await expect.poll(await itemsAfter(1)).toContain('B:n99');
  await expect.poll(await itemsAfter(2)).toEqual(['B:matched', 'B:tracked']);
  await expect.poll(async () => (await rowsOf('sightings')).length).toBeLessThan(1100);
  range(5).forEach(n => server.simulator.markets.B.remove(`n${n}`));
  expect(await salesCount()).toBe(5);

  await expect.poll(await itemsAfter(88)).not.toContain('B:matched');
  server.list('B', {nativeId: 'matched', priceJpy: 900});
  await server.settle('B');
  expect([user.pushes().length, await user.feed()]).toEqual([1, []]);

  await itemsAfter(300);
  await expect.poll(() => rowsOf('sales')).toEqual([]);
});

test('lastMatchAt is unchanged after its match is pruned', async () => {
  const server = await ownTestServer();
  const user = await server.signUp('lifetime');
  await user.save({keyword: 'camera', marketplaces: ['B']});
  server.list('B', {title: 'camera'});
  await expect.poll(() => user.feed()).toHaveLength(1);
  const [{scheduledFor}] = await user.feed();

  await server.clock.advance(91 * DAY);
  await expect.poll(() => user.feed()).toEqual([]);
  expect(await user.conditions()).toMatchObject([{lastMatchAt: scheduledFor}]);
});

test('after 9 days without a read, only the feeds of unwatched keywords are deleted', async () => {
  const server = await ownTestServer();
  const user = await server.signUp();
  const listKeywordFeeds = () =>
    server.context.db
      .selectFrom('feeds')
      .select(['id', 'keywordKey'])
      .where('keywordKey', 'in', ['camera', 'lens'])
      .orderBy('keywordKey')
      .execute();
  await user.save({keyword: 'camera'});
  const lensCondition = await user.save({keyword: 'lens'});
  await expect.poll(listKeywordFeeds).toHaveLength(2);
  const [cameraFeed] = await listKeywordFeeds();
  await user.save({...lensCondition, active: false});
  await server.settle('C');

  await server.clock.advance(9 * DAY);
  await expect.poll(listKeywordFeeds).toEqual([cameraFeed]);
});
