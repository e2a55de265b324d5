import {CATEGORIES, HOUR, ITEM_CONDITIONS, MARKETPLACE_IDS} from '@hayamimi/core';
import {range} from 'es-toolkit';
import fc from 'fast-check';
import {describe, expect, onTestFinished, test} from 'vitest';
import {createSimulator} from '../../../../dev/simulator/simulator';
import {SourceError} from '../source';
import {buildRequest} from './buildRequest';
import {createConnector} from './connector';
import {readListReply} from './readReply';

const NOW = Date.parse('2027-01-07T10:00:00Z');
const forCamera = {kind: 'search', keyword: 'camera', sort: 'newest'};

async function openSite(id) {
  const simulator = createSimulator({now: () => NOW});
  const origin = await simulator.app.listen({host: '127.0.0.1', port: 0});
  onTestFinished(() => simulator.app.close());
  const profile = simulator.profiles().find(each => each.id === id);
  const source = createConnector(profile, {});
  return {
    origin,
    profile,
    market: simulator.markets[id],
    list: (query = forCamera, cursor = null, ms = 20_000) =>
      source.list(query, cursor, AbortSignal.timeout(ms)),
    item: nativeId => source.item(nativeId, AbortSignal.timeout(20_000)),
  };
}

describe.each(MARKETPLACE_IDS)('marketplace %s', id => {
  test('any lot reads back from its row and its page', async () => {
    const {market, list, item, origin} = await openSite(id);
    const lots = fc.record({
      nativeId: fc.stringMatching(/^[a-z][a-z0-9/?#&%"<]{8}$/),
      title: fc.string({unit: fc.constantFrom(...'aカ本𠮷&"\'', '</script>', '<b>'), minLength: 1}),
      priceJpy: fc.option(fc.nat(9_999_999)),
      itemCondition: fc.constantFrom(null, ...ITEM_CONDITIONS),
      category: fc.constantFrom(null, ...CATEGORIES),
      format: fc.constantFrom('fixed', 'auction'),
      status: fc.constantFrom('on_sale', 'sold', 'ended'),
    });
    await fc.assert(
      fc.asyncProperty(lots, async ({nativeId, ...lot}) => {
        market.list({
          nativeId,
          ...lot,
          listedAt: NOW - HOUR,
          endsAt: NOW + HOUR,
          bidCount: 3,
          photos: ['/1.jpg', '/2.jpg'],
        });
        const isAuction = lot.format === 'auction';
        const expected = {
          ...lot,
          id: `${id}:${nativeId}`,
          imageUrl: `${origin}/1.jpg`,
          listedAt: new Date(NOW - HOUR),
          endsAt: isAuction ? new Date(NOW + HOUR) : null,
          bidCount: isAuction ? 3 : null,
        };
        const {listings} = await list({...forCamera, keyword: lot.title});
        const row = listings.find(each => !each.promoted);
        expect(row).toMatchObject(
          id === 'C' ? {...expected, listedAt: null, itemCondition: null} : expected,
        );
        expect(await item(nativeId)).toMatchObject({...expected, imageUrls: {length: 2}});
        expect((await fetch(row.pageUrl)).status).toBe(200);
        market.remove(nativeId);
      }),
      {numRuns: 25},
    );
  });

  test('pages lead through every row', async () => {
    const {market, list} = await openSite(id);
    range(120).forEach(n => market.list({nativeId: `n${n}`, title: 'camera', priceJpy: 1}));
    const ids = [];
    let cursor = null;
    do {
      const page = await list(forCamera, cursor);
      ids.push(...page.listings.filter(row => !row.promoted).map(row => row.id));
      cursor = page.nextCursor;
    } while (cursor);
    expect(ids).toEqual(range(119, -1, -1).map(n => `${id}:n${n}`));
  });

  test('no results and a removed item are not failures', async () => {
    const {list, item} = await openSite(id);
    expect(await list({...forCamera, keyword: '../"{id}&?#%'})).toEqual({
      listings: [],
      skipped: [],
      nextCursor: null,
    });
    expect([await item('gone'), await item('..')]).toEqual([null, null]);
  });

  test('each fault is a failure with its cause', async () => {
    const {market, list, item} = await openSite(id);
    const causes = {
      down: {failure: 'unreachable'},
      rate_limited: {failure: 'rate_limited', retryAfterMs: 2000},
      block_page: {failure: 'blocked'},
    };
    for (const [fault, cause] of Object.entries(causes)) {
      market.fault = fault;
      await expect(list()).rejects.toMatchObject(cause);
      await expect(item('any')).rejects.toMatchObject(cause);
    }
    market.fault = 'slow';
    await expect(list(forCamera, null, 50)).rejects.toMatchObject({failure: 'unreachable'});
  });

  test('a damaged reply is read in part or refused, and never passes for an empty one', async () => {
    const {market, profile} = await openSite(id);
    range(4).forEach(n => market.list({nativeId: `n${n}`, title: 'camera', priceJpy: 1200}));
    const request = buildRequest(profile.requests.search, {keyword: 'camera'});
    const sound = await (await fetch(request.url, request)).text();
    const junk = fc.oneof(fc.string({unit: 'binary'}), fc.constantFrom('null', '{}', '<', '"'));
    fc.assert(
      fc.property(fc.nat(sound.length), fc.nat(30), junk, (at, cut, inserted) => {
        const text = sound.slice(0, at) + inserted + sound.slice(at + cut);
        try {
          const page = readListReply(
            profile,
            profile.listReply,
            {url: request.url, status: 200, text},
            null,
          );
          return page.listings.length + page.skipped.length > 0;
        } catch (error) {
          return error instanceof SourceError;
        }
      }),
      {numRuns: 200},
    );
  });
});

test('promoted rows come on top of a full page', async () => {
  const {market, list} = await openSite('D');
  range(60).forEach(n => market.list({nativeId: `n${n}`, title: 'camera', priceJpy: 1}));
  const {listings} = await list();
  expect([listings.length, listings.filter(row => row.promoted).length]).toEqual([53, 3]);
});

test('without a marker for a next page, only an empty page ends a list', async () => {
  const {market, list, profile} = await openSite('B');
  delete profile.listReply.paging.hasNext;
  market.list({nativeId: 'only', title: 'camera', priceJpy: 1});
  expect([(await list()).nextCursor, (await list(forCamera, '50')).nextCursor]).toEqual([
    '50',
    null,
  ]);
});

describe('rows', () => {
  async function read(products) {
    const {profile, origin} = await openSite('B');
    const rows = products.map(row => ({code: 'x', title: 't', price: 5, path: '/p', ...row}));
    const text = `<script id="state">${JSON.stringify({search: {products: rows, hasMore: true}})}</script>`;
    return readListReply(profile, profile.listReply, {url: origin, status: 200, text}, null);
  }

  test('a bad one is counted and skipped, and a short page is not the last', async () => {
    const page = await read([
      {},
      {price: 'ask'},
      {path: 'https://example.invalid/p'},
      {title: ' '},
      {status: 'constructor'},
    ]);
    expect(page).toMatchObject({listings: [{priceJpy: 5}], nextCursor: '50'});
    expect(page.skipped).toEqual([
      {row: 2, cause: 'Cannot read price "ask"'},
      {row: 3, cause: 'Cannot read pageUrl "https://example.invalid/p"'},
      {row: 4, cause: 'No title'},
      {row: 5, cause: 'Cannot read status "constructor"'},
    ]);
  });

  test('a page of nothing but bad ones is a changed layout', async () => {
    await expect(read(range(3).map(() => ({price: undefined})))).rejects.toMatchObject({
      failure: 'unreadable',
    });
  });

  test('what the database or a phone cannot take is left out', async () => {
    const {listings} = await read([{title: 'a\0b\ud800\n c', images: [{src: 'file:///etc/x'}]}]);
    expect(listings).toMatchObject([{title: 'ab c', imageUrl: null}]);
  });
});
