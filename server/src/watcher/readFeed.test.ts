import {DAY, endpoints, MINUTE, SECOND} from '@hayamimi/core';
import {range} from 'es-toolkit';
import {describe, expect, test} from 'vitest';
import {ownTestServer} from '../../test/testServer';
import {SourceError} from '../marketplaces/source';
import {prune} from '../retention/prune';
import {deadlineIn} from '../runtime/deadline';
import {ConditionMirror} from './conditionMirror';
import {checkItems} from './itemChecks';
import {readFeedPage} from './readFeed';
import {createStation} from './station';

const signal = deadlineIn(10 * MINUTE);

/** A server with no workers, whose poller the test steps one page at a time. */
async function steppedPoller(id, {pacing = {}, alter = marketplace => marketplace} = {}) {
  const server = await ownTestServer({
    settings: {ROLE: 'api'},
    simulator: {pacing: {requestsPerSecond: 1000, ...pacing}},
  });
  const {context} = server;
  const user = await server.signUp('lifetime');
  await user.save({keyword: 'camera'});
  const marketplace = alter(context.marketplaces.find(each => each.id === id));
  const restart = () => createStation(context, marketplace, new ConditionMirror(context.db));
  const station = restart();
  const query = id === 'C' ? {kind: 'search', keyword: 'camera', sort: 'newest'} : {kind: 'newest'};
  const readPage = (request = {}, at = station) =>
    readFeedPage(
      at,
      {keywordKey: '', query, watchedSince: 0, failures: 0, prefersSweep: true, ...request},
      signal,
    );

  return {
    server,
    user,
    station,
    restart,
    readPage,
    list: (count, lot = {}) => range(count).map(() => server.list(id, {title: 'camera', ...lot})),
    listOld: count =>
      range(count).map(n =>
        server.list(id, {nativeId: `old${n}`, title: 'camera', listedAt: server.clock.now() - DAY}),
      ),
    /** Returns how many pages it took. */
    async read(at = station) {
      for (let pages = 1; ; pages++) {
        const {head, sweep} = await readPage({}, at);
        if (!head && !sweep) {
          return pages;
        }
      }
    },
    async readItems() {
      for (const purpose of ['alert', 'backfill']) {
        while ((await checkItems(station, purpose, signal)) < SECOND) {}
      }
    },
    matched: async () =>
      (await context.db.selectFrom('matches').select('itemId').execute())
        .map(row => row.itemId)
        .sort(),
  };
}

describe.each(['A', 'B', 'D'])('the whole feed of %s', id => {
  test('a burst is read to its end, across a restart and while more arrives', async () => {
    const poller = await steppedPoller(id);
    poller.listOld(200);
    expect([await poller.read(), await poller.read()]).toEqual([1, 1]);

    const burst = poller.list(130);
    await poller.readPage();
    // These push the read's own first page onto its second.
    const more = poller.list(35);
    const successor = poller.restart();
    await poller.read(successor);
    await poller.read(successor);
    expect(await poller.matched()).toEqual([...burst, ...more].sort());
  });
});

test("a keyword's first read continues through listings newer than its condition", async () => {
  const poller = await steppedPoller('C');
  const request = {keywordKey: 'camera', watchedSince: poller.server.clock.now()};
  poller.listOld(60);
  const expectedIds = poller.list(60);
  expect((await poller.readPage(request)).head).not.toBeNull();
  expect((await poller.readPage(request)).head).toBeNull();
  await poller.readItems();
  expect(await poller.matched()).toEqual(expectedIds.sort());
});

test('bumped rows are not new, and their age does not end a read', async () => {
  const poller = await steppedPoller('A');
  poller.listOld(200);
  await poller.read();
  const fresh = poller.list(1);
  poller.listOld(70);
  expect(await poller.read()).toBe(2);
  expect(await poller.matched()).toEqual(fresh);
});

test('a read whose cursor has expired starts again and misses nothing', async () => {
  const poller = await steppedPoller('A');
  poller.listOld(60);
  await poller.read();
  const burst = poller.list(120);
  await poller.readPage();
  expect((await poller.readPage({failures: 3})).head.pages).toBe(1);
  await poller.read();
  expect(await poller.matched()).toEqual(burst.sort());
});

test('a sweep finds a row that appeared late, pages down', async () => {
  const poller = await steppedPoller('B');
  const {clock} = poller.server;
  poller.listOld(60);
  await poller.read();
  const late = poller.list(1, {searchableAt: clock.now() + MINUTE});
  poller.list(150, {title: 'lens'});
  await poller.read();
  expect(await poller.matched()).toEqual([]);
  await clock.advance(MINUTE);
  await poller.read();
  expect(await poller.matched()).toEqual(late);
});

test('reaching the page cap records a gap, which shows as delayed', async () => {
  const poller = await steppedPoller('A', {pacing: {maxPages: 2}});
  poller.listOld(30);
  await poller.read();
  poller.list(140);
  expect(await poller.read()).toBe(2);
  await poller.station.health.publish();
  const {marketplaces} = await poller.user.api(endpoints.listMarketplaces);
  expect(marketplaces.map(each => each.delayReason)).toEqual([
    'gap',
    'unwatched',
    'unwatched',
    'unwatched',
  ]);
});

test('of two pollers that read the same page, one commits', async () => {
  const poller = await steppedPoller('A', {pacing: {requestsPerSecond: 2}});
  await poller.read();
  const results = await Promise.allSettled([
    poller.readPage(),
    poller.readPage({}, poller.restart()),
  ]);
  expect(results.map(({status}) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

describe('where not even the item states its listed time', () => {
  const alter = marketplace => ({
    ...marketplace,
    item: async (...request) => ({...(await marketplace.item(...request)), listedAt: null}),
  });

  test('the first read is a silent baseline, and rows that slide up are not new', async () => {
    const poller = await steppedPoller('C', {alter});
    poller.listOld(70);
    await poller.read();
    await poller.readItems();
    range(60, 70).forEach(n => poller.server.simulator.markets.C.remove(`old${n}`));
    const fresh = poller.list(2);
    await poller.read();
    await poller.readItems();
    expect(await poller.matched()).toEqual(fresh.sort());
  });

  test('an item whose alert has been pruned does not alert again', async () => {
    const poller = await steppedPoller('C', {alter});
    const {context, clock} = poller.server;
    await poller.read();
    poller.list(1, {nativeId: 'kept'});
    await poller.read();
    await poller.readItems();
    expect(await poller.matched()).toEqual(['C:kept']);

    await clock.advance(100 * DAY);
    await prune(context, signal);
    await context.db.deleteFrom('sightings').execute();
    await poller.read();
    await poller.readItems();
    expect(await poller.matched()).toEqual([]);
  });
});

test('a listing whose own page stays unreadable is judged by its row', async () => {
  const alter = marketplace => ({
    ...marketplace,
    item: () => Promise.reject(new SourceError('unreadable', 'odd')),
  });
  const poller = await steppedPoller('C', {alter, pacing: {longestBackoffSeconds: 0.01}});
  await poller.read();
  const fresh = poller.list(1);
  await poller.read();
  await poller.readItems();
  expect(await poller.matched()).toEqual(fresh);
});
