import {DAY, HOUR, MARKETPLACE_IDS, MINUTE, splitItemId} from '@hayamimi/core';
import {range} from 'es-toolkit';
import {afterEach, expect, test} from 'vitest';
import {shareTestServer} from '../../test/testServer';

const server = shareTestServer();

afterEach(() => {
  server.simulator.markets.D.fault = 'none';
  server.gateway.failing = false;
});

const listAuction = (title, endsInMs, lot = {}, marketplace = 'D') =>
  server.list(marketplace, {
    title,
    format: 'auction',
    priceJpy: 4800,
    endsAt: server.clock.now() + endsInMs,
    ...lot,
  });
const bid = (itemId, priceJpy) =>
  server.simulator.markets.D.bid(splitItemId(itemId).nativeId, priceJpy);
const checkOf = itemId =>
  server.context.db
    .selectFrom('itemChecks')
    .selectAll()
    .where('itemId', '=', itemId)
    .where('purpose', '<>', 'spare')
    .executeTakeFirst();

async function hunter(keyword, fields = {}, plan = 'none') {
  const user = await server.signUp(plan);
  const condition = await user.save({
    keyword,
    auctionEndAlert: true,
    auctionMaxPrice: 5000,
    ...fields,
  });
  return {...user, condition};
}

test.each(MARKETPLACE_IDS)(
  'on %s a free account is told at once that an auction is ending',
  async id => {
    const user = await hunter(`leica${id}`, {priceMax: 1000});
    const itemId = listAuction(`leica${id}`, 9 * MINUTE, {}, id);
    await expect.poll(() => user.pushes()).toMatchObject([{kind: 'auction_ending', itemId}]);
  },
);

test('an auction alerts once as new and once as ending, and an extension only moves its end', async () => {
  const user = await hunter('contax', {}, 'lifetime');
  const itemId = listAuction('contax', HOUR);
  await expect.poll(() => user.pushes()).toHaveLength(1);
  await server.clock.advance(48 * MINUTE);
  await server.settle('D');
  expect(user.pushes()).toHaveLength(1);
  await server.clock.advance(8 * MINUTE);
  await expect.poll(() => user.pushes()).toHaveLength(2);

  const extendedEnd = Date.parse(user.pushes()[1].endsAt) + 5 * MINUTE;
  bid(itemId, 4900);
  await server.clock.advance(5 * MINUTE);
  await expect.poll(async () => Date.parse((await user.feed())[0].item.endsAt)).toBe(extendedEnd);
  await server.settle('D');
  expect(user.pushes().map(({kind}) => kind)).toEqual(['new_listing', 'auction_ending']);
});

test('an auction that is bid up to priceMin gets an ending alert', async () => {
  const user = await hunter('plaubel', {priceMin: 3000, auctionMaxPrice: null});
  const itemId = listAuction('plaubel', 12 * MINUTE, {priceJpy: 1});
  await expect.poll(() => checkOf(itemId)).toBeDefined();
  bid(itemId, 3500);
  await server.clock.advance(3 * MINUTE);
  await expect.poll(() => user.pushes()).toMatchObject([{kind: 'auction_ending', priceJpy: 3500}]);
});

test('auctions from before the condition are found on activation and on edit', async () => {
  const listedAt = server.clock.now() - 3 * DAY;
  const [cheap, dear] = [4800, 7000].map(priceJpy =>
    listAuction('rollei', 9 * MINUTE, {listedAt, priceJpy}),
  );
  range(120).forEach(() => server.list('D', {title: 'rollei case', listedAt}));
  await server.settle('D');
  const user = await hunter('rollei');
  await expect.poll(() => user.pushes()).toMatchObject([{itemId: cheap}]);
  await user.save({...user.condition, auctionMaxPrice: 7000});
  await expect.poll(() => user.pushes()).toMatchObject([{itemId: cheap}, {itemId: dear}]);
});

test('the price is read again, so an auction outbid far down the list does not alert', async () => {
  const user = await hunter('mamiya');
  const [outbid, held] = range(2).map(() => listAuction('mamiya', 30 * MINUTE));
  range(120).forEach(() => server.list('D', {title: 'other'}));
  await server.settle('D');
  bid(outbid, 5001);
  await server.clock.advance(21 * MINUTE);
  await expect.poll(() => checkOf(outbid)).toBeUndefined();
  await server.settle('D');
  expect(user.pushes()).toMatchObject([{itemId: held}]);
});

test('a failed read is retried until the end, and nothing is sent after it', async () => {
  const user = await hunter('bronica');
  const [, running] = [20, 28].map(minutes => listAuction('bronica', minutes * MINUTE));
  await server.settle('D');
  server.simulator.markets.D.fault = 'down';
  await server.clock.advance(19 * MINUTE);
  await expect.poll(async () => (await checkOf(running)).failures).toBeGreaterThan(1);
  expect(user.pushes()).toEqual([]);

  await server.clock.advance(2 * MINUTE);
  server.simulator.markets.D.fault = 'none';
  await expect.poll(() => user.pushes()).toMatchObject([{itemId: running}]);
});

test('a refused ending push is retried only while the price holds', async () => {
  const user = await hunter('pentax');
  server.gateway.failing = true;
  const [outbid, held] = range(2).map(() => listAuction('pentax', 9 * MINUTE));
  await expect.poll(user.feed).toHaveLength(2);
  bid(outbid, 9000);
  await expect.poll(() => checkOf(outbid)).toBeUndefined();
  server.gateway.failing = false;
  await server.clock.advance(MINUTE);
  await expect.poll(() => user.pushes()).toHaveLength(1);
  await server.settle('D');
  expect(user.pushes()).toMatchObject([{itemId: held}]);
});

test('after an ending push, the delayed new-listing push is dropped and its row stays', async () => {
  const user = await hunter('yashica');
  listAuction('yashica', 65 * MINUTE);
  await server.settle('D');
  await server.clock.advance(56 * MINUTE);
  await expect.poll(user.feed).toMatchObject([{notifiedAt: expect.any(String)}]);
  await server.clock.advance(5 * MINUTE);
  await server.settle('D');
  expect(await user.feed()).toHaveLength(2);
  expect(user.pushes().map(({kind}) => kind)).toEqual(['auction_ending']);
});

test('no ending alert without the toggle, past the other filters, or for a fixed price', async () => {
  const users = await Promise.all([
    hunter('topcon', {auctionEndAlert: false}),
    hunter('topcon', {excludeWords: ['junk']}),
    hunter('topcon', {auctionMaxPrice: null, priceMax: 4000}),
    hunter('petri'),
  ]);
  listAuction('topcon junk', 9 * MINUTE);
  listAuction('petri', 9 * MINUTE, {format: 'fixed'});
  await server.settle('D');
  expect(users.flatMap(user => user.pushes())).toEqual([]);
});

test('an auction with no end time is followed until a bid gives it one', async () => {
  const user = await hunter('zenza', {priceMax: 1});
  const itemId = listAuction('zenza', 0, {endsAt: null});
  await server.settle('D');
  bid(itemId, 4900);
  await server.clock.advance(DAY - 9 * MINUTE);
  await expect.poll(() => user.pushes()).toMatchObject([{kind: 'auction_ending', itemId}]);
});
