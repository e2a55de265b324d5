import {countBy, range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {shareTestServer} from '../../test/testServer';
import {RequestBudget} from './budget';
import {pauseSlots, takeSlot} from './budgetSlots';

const server = shareTestServer({settings: {ROLE: 'api'}});

/** The purposes of the first `count` requests that are let through, out of many of each. */
async function firstServed(purposes, count) {
  const budget = new RequestBudget(server.context.db, 'A', 500);
  const served = [];
  const asking = purposes.flatMap(purpose =>
    range(count).map(() =>
      budget.acquire(purpose, new AbortController().signal).then(() => served.push(purpose)),
    ),
  );
  await Promise.all(asking);
  // The very first is granted before the others have asked.
  return countBy(served.slice(1, count), purpose => purpose);
}

test('under load, lookups get a quarter and polling the rest', async () => {
  expect(await firstServed(['poll', 'user', 'alert', 'backfill', 'spare'], 41)).toEqual({
    poll: 30,
    user: 5,
    alert: 5,
  });
});

test('a lane that is alone gets every slot, and spare work waits for it', async () => {
  expect(await firstServed(['backfill', 'spare'], 11)).toEqual({backfill: 10});
});

test('processes that ask together get one slot between them', async () => {
  const ask = () => takeSlot(server.context.db, 'B', 3_600_000, {polls: 1, lookups: 0});
  const answers = await Promise.all(range(10).map(ask));
  expect(answers.filter(({lane}) => lane)).toHaveLength(1);
});

test("a Retry-After pauses every process, and a person's request is refused at once", async () => {
  const {db} = server.context;
  await pauseSlots(db, 'C', 3_600_000);
  expect(await takeSlot(db, 'C', 1, {polls: 1, lookups: 1})).toMatchObject({
    lane: null,
    paused: true,
  });
  await expect(
    new RequestBudget(db, 'C', 100).acquire('user', new AbortController().signal),
  ).rejects.toMatchObject({failure: 'rate_limited'});
});

test('a 429 starts such a pause', async () => {
  server.simulator.markets.D.fault = 'rate_limited';
  const askedAt = Date.now();
  const errand = {purpose: 'poll', signal: new AbortController().signal};
  await expect(server.context.marketplaces[3].list({kind: 'newest'}, null, errand)).rejects.toThrow(
    '429',
  );
  const budget = await server.context.db
    .selectFrom('requestBudgets')
    .selectAll()
    .where('marketplace', '=', 'D')
    .executeTakeFirst();
  expect(budget.pausedUntil).toBeGreaterThanOrEqual(askedAt + 2000);
});
