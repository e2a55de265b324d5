import {endpoints, MARKETPLACE_IDS, MINUTE} from '@hayamimi/core';
import {range} from 'es-toolkit';
import {once} from 'node:events';
import {afterEach, beforeAll, expect, test} from 'vitest';
import {ownTestServer, shareTestServer} from '../../test/testServer';

const server = shareTestServer();
let user;

beforeAll(async () => {
  user = await server.signUp();
});
afterEach(() => Object.values(server.simulator.markets).forEach(market => (market.fault = 'none')));

const search = query => user.api(endpoints.search, {query});
const idsOf = items => items.map(({id}) => id).sort();

test.each(['newest', 'cheapest'])(
  '%s pages hold every item once, while more are listed',
  async sort => {
    const listed = range(260).map(n =>
      server.list(MARKETPLACE_IDS[n % 4], {
        title: sort,
        priceJpy: 100 + ((n * 37) % 1000),
        listedAt: server.clock.now() - (260 - n) * MINUTE,
      }),
    );
    const items = [];
    const late = [];
    let cursor;
    do {
      const page = await search({keyword: sort, sort, cursor});
      items.push(...page.items);
      cursor = page.nextCursor;
      late.push(server.list('B', {title: sort, priceJpy: 1}));
    } while (cursor);

    expect(idsOf(items.filter(({id}) => !late.includes(id)))).toEqual(listed.sort());
    const ranks = items.flatMap(item =>
      sort === 'cheapest' ? item.priceJpy : item.listedAt ? -Date.parse(item.listedAt) : [],
    );
    expect(ranks).toEqual(ranks.toSorted((a, b) => a - b));
  },
);

test('rows with no listed time alternate with the rest, also behind a page of bumped rows', async () => {
  for (const index of range(60)) {
    server.list('A', {title: 'bumped', listedAt: server.clock.now() - (index + 1) * MINUTE});
    server.list('C', {title: 'bumped'});
  }
  const {items} = await search({keyword: 'bumped', marketplaces: ['A', 'C']});
  expect(items.map(item => item.marketplace).join('')).toBe('AC'.repeat(15));
});

test('a lookup of 100 items does not make a search time out', async () => {
  const slowServer = await ownTestServer({
    settings: {ROLE: 'api'},
    simulator: {pacing: {requestsPerSecond: 5}},
  });
  const {api} = await slowServer.signUp();
  const id = slowServer.list('A', {title: 'camera'});
  const lookup = api(endpoints.lookUpItems, {body: {ids: range(100).map(index => `A:${index}`)}});
  await once(slowServer.simulator.events, 'request');

  const {items} = await api(endpoints.search, {query: {keyword: 'camera'}});
  await lookup;
  expect(idsOf(items)).toEqual([id]);
});

test('a cursor can be retried, and belongs to its search and its account', async () => {
  range(45).forEach(() => server.list('A', {title: 'cursor'}));
  const query = {keyword: 'cursor', cursor: (await search({keyword: 'cursor'})).nextCursor};
  expect((await search(query)).items).toEqual((await search(query)).items);
  await expect(search({...query, keyword: 'other'})).rejects.toMatchObject({code: 'invalid'});
  await expect((await server.signUp()).api(endpoints.search, {query})).rejects.toMatchObject({
    code: 'ticket_expired',
  });
});

test('results pass the same rule and filters as alerts', async () => {
  const fitting = {title: 'EOS R5', priceJpy: 500, itemCondition: 'good', category: 'camera'};
  const flaws = [
    {title: 'EOS R50'},
    {priceJpy: 501},
    {itemCondition: 'junk'},
    {category: 'toys'},
    {status: 'sold'},
  ];
  const wanted = MARKETPLACE_IDS.map(id => {
    flaws.forEach(flaw => server.list(id, {...fitting, ...flaw}));
    return server.list(id, fitting);
  });
  const filters = {
    priceMax: 500,
    conditions: ['good'],
    category: 'camera',
    marketplaces: ['B', 'C', 'D'],
  };
  expect(idsOf((await search({keyword: 'eos r5', ...filters})).items)).toEqual(wanted.slice(1));
});

test('a slow or failed marketplace is skipped and flagged', async () => {
  const ids = MARKETPLACE_IDS.map(id => server.list(id, {title: 'partial'}));
  server.simulator.markets.A.fault = 'slow';
  server.simulator.markets.B.fault = 'down';
  const {items, marketplaces} = await search({keyword: 'partial'});
  expect(idsOf(items)).toEqual(ids.slice(2));
  expect(marketplaces.filter(each => each.delayed && each.skipped).map(({id}) => id)).toEqual([
    'A',
    'B',
  ]);
});

test('the preview shows what matches and what the excluded words remove', async () => {
  const [matching, excluded] = ['Switch', 'Switch ｼﾞｬﾝｸ'].map(title => server.list('D', {title}));
  const body = {keyword: 'switch', excludeWords: ['ジャンク'], marketplaces: MARKETPLACE_IDS};
  expect(await user.api(endpoints.previewCriteria, {body})).toMatchObject({
    matching: [{id: matching}],
    excluded: [{id: excluded}],
  });
});

test('items refresh by id, and the stored copy stands in while the marketplace is down', async () => {
  const {C} = server.simulator.markets;
  const ids = ['sold', 'removed'].map(nativeId =>
    server.list('C', {nativeId, title: 'kept', photos: ['/1.jpg', '/2.jpg']}),
  );
  const getItem = id => user.api(endpoints.getItem, {params: {id}});
  expect(await Promise.all(ids.map(getItem))).toMatchObject(
    Array(2).fill({item: {imageUrls: {length: 2}}, stale: false}),
  );

  C.record({nativeId: 'sold', status: 'sold', priceJpy: 700});
  C.remove('removed');
  await server.clock.advance(2 * MINUTE);
  const {items, goneIds} = await user.api(endpoints.lookUpItems, {
    body: {ids: [...ids, 'C:never']},
  });
  expect(Object.fromEntries(items.map(item => [item.id, [item.status, item.priceJpy]]))).toEqual({
    'C:sold': ['sold', 700],
    'C:removed': ['ended', 1000],
  });
  expect(goneIds).toEqual(['C:never']);

  C.fault = 'down';
  await server.clock.advance(MINUTE);
  expect(await getItem('C:sold')).toMatchObject({item: {priceJpy: 700}, stale: true});
});
