import {DAY, endpoints, HOUR, MARKETPLACE_IDS} from '@hayamimi/core';
import {range} from 'es-toolkit';
import {afterEach, expect, test} from 'vitest';
import {shareTestServer} from '../../test/testServer';
import {priceScopeOf} from './scope';

const server = shareTestServer();

afterEach(() => {
  server.simulator.markets.A.fault = 'none';
});

const sell = (marketplace, title, lot = {}) =>
  server.list(marketplace, {title, soldAt: server.clock.now() - DAY, ...lot});
const statsFor = async query =>
  (await server.signUp('lifetime')).api(endpoints.getPriceStats, {query});

test('it is for Pro only', async () => {
  const user = await server.signUp();
  await expect(user.api(endpoints.getPriceStats, {query: {keyword: 'a'}})).rejects.toMatchObject({
    code: 'pro_required',
  });
});

test('a keyword nobody has watched gets its twelve weeks from all four marketplaces', async () => {
  for (const weeksAgo of range(14)) {
    range(20).forEach(n =>
      sell(MARKETPLACE_IDS[n % 4], 'unwatched', {soldAt: server.clock.now() - weeksAgo * 7 * DAY}),
    );
  }
  const stats = await statsFor({keyword: 'unwatched'});
  expect(stats).toMatchObject({
    sampleSize: 240,
    goingPrice: 1000,
    incomplete: false,
    recentSales: {length: 20},
  });
  expect(stats.weeks).toEqual(
    stats.weekStarts.map(weekStart => ({
      keyword: 'unwatched',
      weekStart,
      min: 1000,
      avg: 1000,
      max: 1000,
      sampleSize: 20,
    })),
  );
});

test('sold items and won auctions count, and unsold auctions and asking prices do not', async () => {
  const auction = {title: 'counted', format: 'auction', endsAt: server.clock.now() - DAY};
  for (const id of MARKETPLACE_IDS) {
    sell(id, 'counted');
    server.list(id, {...auction, bidCount: 1});
    server.list(id, {...auction, bidCount: 0});
    server.list(id, {title: 'counted'});
  }
  expect((await statsFor({keyword: 'counted'})).sampleSize).toBe(8);
});

test("a condition's excluded words, item conditions and category narrow it", async () => {
  const fitting = {itemCondition: 'good', category: 'toys'};
  for (const id of MARKETPLACE_IDS) {
    sell(id, 'narrow', fitting);
    sell(id, 'narrow box', fitting);
    sell(id, 'narrow', {...fitting, itemCondition: 'junk'});
    sell(id, 'narrow', {...fitting, category: 'books'});
  }
  const stats = await statsFor({
    keyword: 'narrow',
    excludeWords: ['box'],
    conditions: ['good'],
    category: 'toys',
  });
  expect(stats).toMatchObject({sampleSize: 4, summary: 'Not enough data.'});
});

test('statistics are cached, and earlier sales stand in for a marketplace that is down', async () => {
  range(6).forEach(() => sell('A', 'cached'));
  await statsFor({keyword: 'cached'});
  server.simulator.markets.A.fault = 'down';
  expect(await statsFor({keyword: 'ＣＡＣＨＥＤ'})).toMatchObject({
    sampleSize: 6,
    incomplete: false,
  });
  await server.clock.advance(HOUR);
  expect(await statsFor({keyword: 'cached'})).toMatchObject({sampleSize: 6, incomplete: true});
});

test('a Pro alert says how far below the going price a fixed-price item is', async () => {
  range(6).forEach(() => sell('B', 'bargain', {priceJpy: 10_000}));
  const [pro, free] = await Promise.all([server.signUp('lifetime'), server.signUp()]);
  const scope = priceScopeOf(await pro.save({keyword: 'bargain'}));
  await free.save({keyword: 'bargain'});
  await expect
    .poll(() =>
      server.context.db
        .selectFrom('priceStats')
        .select('goingPrice')
        .where('scope', '=', scope)
        .execute(),
    )
    .toEqual([{goingPrice: 10_000}]);

  server.list('A', {title: 'bargain', priceJpy: 7500});
  server.list('A', {title: 'bargain', priceJpy: 12_000});
  server.list('A', {
    title: 'bargain',
    priceJpy: 100,
    format: 'auction',
    endsAt: server.clock.now() + DAY,
  });
  await expect
    .poll(() => pro.pushes().map(push => push.percentBelowGoing))
    .toEqual([25, null, null]);
  await server.clock.advance(HOUR);
  expect((await pro.feed()).map(row => row.percentBelowGoing)).toEqual([null, null, 25]);
  expect((await free.feed()).map(row => row.percentBelowGoing)).toEqual([null, null, null]);
});
