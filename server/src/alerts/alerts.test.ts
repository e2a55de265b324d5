import {DAY, endpoints, HOUR, MINUTE, splitItemId} from '@hayamimi/core';
import {range, uniq} from 'es-toolkit';
import {afterEach, describe, expect, test, vi} from 'vitest';
import {openLive, shareTestServer} from '../../test/testServer';

const server = shareTestServer();

afterEach(() => {
  server.gateway.failing = false;
  vi.restoreAllMocks();
});

async function watching(keyword, plan = 'lifetime') {
  const user = await server.signUp(plan);
  return {...user, condition: await user.save({keyword})};
}

describe('a free account', () => {
  test.each(['A', 'C'])('sees nothing of a match on %s until an hour after listing', async id => {
    const user = await watching(`hour${id}`, 'none');
    const itemId = server.list(id, {title: `hour${id}`});
    await server.clock.advance(58 * MINUTE);
    await server.settle(id);
    expect([
      user.pushes(),
      await user.feed(),
      await user.feed({conditionId: user.condition.id}),
    ]).toEqual([[], [], []]);
    expect(await user.conditions()).toMatchObject([{lastMatchAt: null}]);

    await server.clock.advance(2 * MINUTE);
    await expect.poll(() => user.pushes()).toMatchObject([{itemId}]);
    const [{scheduledFor, item}] = await user.feed({conditionId: user.condition.id});
    expect(Date.parse(scheduledFor) - Date.parse(item.listedAt)).toBe(HOUR);
    expect(await user.conditions()).toMatchObject([{lastMatchAt: scheduledFor}]);
  });

  test('gets its waiting matches on upgrading', async () => {
    const user = await watching('upgrade', 'none');
    const itemId = server.list('A', {title: 'upgrade'});
    await server.settle();
    await user.setPlan('monthly');
    await expect.poll(() => user.pushes()).toMatchObject([{itemId}]);
    expect(await user.feed({conditionId: user.condition.id})).toHaveLength(1);
  });

  test('keeps waiting matches through an edit, and loses them by a pause or a delete', async () => {
    const user = await server.signUp();
    const [edited, paused, deleted] = await Promise.all(
      ['edited', 'paused', 'deleted'].map(keyword => user.save({keyword})),
    );
    const [kept] = ['edited paused', 'paused', 'deleted'].map(title => server.list('A', {title}));
    await server.settle();
    // `listedAt` has a resolution of one second, so the reactivation must fall in a later second.
    await server.clock.advance(MINUTE);
    await user.save({...edited, keyword: 'changed'});
    await user.save({...(await user.save({...paused, active: false})), active: true});
    await user.api(endpoints.deleteCondition, {params: deleted, query: {version: 1}});

    await server.clock.advance(HOUR);
    await server.settle();
    expect(await user.feed()).toMatchObject([{item: {id: kept}, conditionIds: [edited.id]}]);
    expect(user.pushes()).toMatchObject([{itemId: kept}]);
  });

  test('gets a row and no push for what sold during its hour', async () => {
    const user = await watching('gone', 'none');
    const {nativeId} = splitItemId(server.list('A', {title: 'gone'}));
    await server.settle();
    server.simulator.markets.A.remove(nativeId);
    await server.clock.advance(58.5 * MINUTE);
    await server.settle();
    await server.clock.advance(2 * MINUTE);
    await server.settle();
    expect(await user.feed()).toMatchObject([{item: {status: 'ended'}, notifiedAt: null}]);
    expect(user.pushes()).toEqual([]);
  });
});

test('one push and one row name every condition that an item met', async () => {
  const user = await watching('olympus');
  const second = await user.save({keyword: 'pen'});
  server.list('A', {title: 'Olympus Pen'});
  await server.settle();
  expect(user.pushes()).toMatchObject([{keywords: ['olympus', 'pen'], marketplaceName: 'Tsubame'}]);
  expect(await user.feed()).toMatchObject([{conditionIds: [user.condition.id, second.id]}]);
});

test('five alerts together are five pushes, and six are one summary', async () => {
  const [five, six] = await Promise.all([watching('five'), watching('six')]);
  range(6).forEach(n => server.list('A', {title: n ? 'five six' : 'six', priceJpy: 500 + n}));
  await server.settle();
  expect(five.pushes('new_listing')).toHaveLength(5);
  expect(six.pushes()).toMatchObject([{kind: 'summary', count: 6, lowestPriceJpy: 500}]);
  expect(await six.feed()).toHaveLength(6);
});

test.each([1, 7])(
  'a refused push for %d items keeps its id, and the feed does not wait',
  async count => {
    const user = await watching(`retry${count}`);
    const {events} = await openLive(server.apiUrl, user.token);
    const send = vi.spyOn(server.gateway, 'send');
    server.gateway.failing = true;
    range(count).forEach(() => server.list('A', {title: `retry${count}`}));
    await expect.poll(() => send.mock.calls.length).toBeGreaterThan(1);
    expect((await user.feed()).map(row => row.notifiedAt)).toEqual(Array(count).fill(null));
    const heard = events.find(({type}) => type === 'push');

    server.gateway.failing = false;
    await server.clock.advance(MINUTE);
    await expect.poll(async () => (await user.feed()).every(row => row.notifiedAt)).toBe(true);
    expect(uniq(send.mock.calls.map(([, payload]) => payload.id))).toEqual([heard.push.id]);
    expect(user.pushes()).toHaveLength(1);
  },
);

test('a push token serves the account that registered it last, until it is dead', async () => {
  const [before, after] = await Promise.all([server.signUp(), server.signUp()]);
  const send = vi.spyOn(server.gateway, 'send');
  async function tokensOf(user) {
    send.mockClear();
    await user.api(endpoints.sendTestAlert);
    await expect.poll(() => send).toHaveBeenCalled();
    return send.mock.lastCall[2];
  }
  for (const user of [before, after]) {
    await user.api(endpoints.registerPushToken, {body: {token: 'phone'}});
  }
  expect([await tokensOf(before), await tokensOf(after)]).toEqual([[], ['phone']]);
  server.gateway.deadTokens.add('phone');
  await expect.poll(() => tokensOf(after)).toEqual([]);
});

test('with notifications off, the feed fills and an open app hears of it, with no push', async () => {
  const user = await watching('muted');
  await user.api(endpoints.saveNotificationSettings, {
    body: {enabled: false, quietHours: null, timeZone: 'UTC'},
  });
  const {events} = await openLive(server.apiUrl, user.token);
  server.list('A', {title: 'muted'});
  await expect.poll(() => events).toContainEqual({type: 'changed', topic: 'matches'});
  expect([user.pushes().length, (await user.feed()).length]).toEqual([0, 1]);
});

test('quiet hours of 23:00 to 07:00 in Tokyo give sound at 22:59 and 07:00 only', async () => {
  const user = await watching('quiet');
  const body = {enabled: true, quietHours: {start: '23:00', end: '07:00'}, timeZone: 'Asia/Tokyo'};
  await user.api(endpoints.saveNotificationSettings, {body});
  const tomorrow = new Date(server.clock.now() + DAY).toISOString().slice(0, 10);
  for (const [sent, utc] of ['13:59', '14:00', '21:59', '22:00'].entries()) {
    await server.clock.advance(Date.parse(`${tomorrow}T${utc}Z`) - server.clock.now());
    server.list('A', {title: 'quiet'});
    await expect.poll(() => user.pushes()).toHaveLength(sent + 1);
  }
  expect(user.pushes().map(({quiet}) => quiet)).toEqual([false, true, true, false]);
});

test('the longest title, keywords and picture address still fit in a push', async () => {
  const user = await server.signUp('lifetime');
  const words = range(12).map(n => String.fromCodePoint(0x20b00 + n).repeat(35));
  await Promise.all(words.map(keyword => user.save({keyword})));
  const photos = [`https://example.invalid/${'x'.repeat(970)}`];
  server.list('A', {title: words.join(''), photos});
  await expect.poll(() => user.pushes()).toMatchObject([{imageUrl: photos[0]}]);
  expect(user.pushes()[0].title.isWellFormed()).toBe(true);
});

test('the feed pages without gaps or repeats while matches arrive', async () => {
  const user = await watching('paged');
  const listed = range(120).map(() => server.list('B', {title: 'paged'}));
  await server.settle('B');
  for (const conditionId of [undefined, user.condition.id]) {
    const expected = listed.toSorted();
    const seen = [];
    let cursor;
    do {
      const page = await user.api(endpoints.listMatches, {query: {cursor, conditionId}});
      seen.push(...page.matches.map(({item}) => item.id));
      cursor = page.nextCursor;
      listed.push(server.list('B', {title: 'paged'}));
      await expect.poll(user.feedIds).toContain(listed.at(-1));
    } while (cursor);
    expect(seen.sort()).toEqual(expected);
  }
});

test("a deleted condition's rows leave the feed, and come back with an undo", async () => {
  const user = await watching('undo');
  server.list('A', {title: 'undo'});
  await expect.poll(user.feed).toHaveLength(1);
  await user.api(endpoints.deleteCondition, {params: user.condition, query: {version: 1}});
  expect(await user.feed()).toEqual([]);
  await user.save({...user.condition, version: 0});
  expect(await user.feed()).toHaveLength(1);
});
