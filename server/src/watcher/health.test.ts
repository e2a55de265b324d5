import {endpoints, HOUR} from '@hayamimi/core';
import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {servicesOf} from '../../../dev/server/standIns';
import {ownTestServer} from '../../test/testServer';
import {startServer} from '../startServer';

const reasonsFor = user => async () =>
  (await user.api(endpoints.listMarketplaces)).marketplaces.map(({delayReason}) => delayReason);

test('each fault shows with its cause, delays no other marketplace, and is caught up after', async () => {
  const server = await ownTestServer();
  const {A, B, C, D} = server.simulator.markets;
  const user = await server.signUp('lifetime');
  await user.save({keyword: 'camera'});

  [A.fault, B.fault, C.fault] = ['slow', 'rate_limited', 'block_page'];
  const ids = ['A', 'B', 'C', 'D'].map(id => server.list(id, {title: 'camera'}));
  await expect.poll(user.feedIds).toContain(ids[3]);
  await expect.poll(reasonsFor(user)).toEqual(['unreachable', 'rate_limited', 'blocked', null]);

  const recoveredAt = server.clock.now();
  A.fault = B.fault = C.fault = D.fault;
  await expect.poll(reasonsFor(user)).toEqual([null, null, null, null]);
  await expect.poll(async () => (await user.feedIds()).sort()).toEqual(ids);
  const {marketplaces} = await user.api(endpoints.listMarketplaces);
  expect(Date.parse(marketplaces[0].lastCheckedAt)).toBeGreaterThan(recoveredAt);
});

test('a feed that stops changing shows as frozen', async () => {
  const server = await ownTestServer({simulator: {pacing: {frozenAfterSeconds: 600}}});
  server.simulator.markets.B.fault = 'frozen';
  await server.clock.advance(HOUR);
  ['A', 'B', 'C', 'D'].forEach(id => server.list(id, {title: '美品'}));
  await expect.poll(reasonsFor(await server.signUp())).toEqual([null, 'frozen', null, null]);
});

test('too many Pro keywords for the budget show as overloaded', async () => {
  const server = await ownTestServer({simulator: {pacing: {requestsPerSecond: 0.1}}});
  const user = await server.signUp('lifetime');
  await Promise.all([...'abcdefghij'].map(keyword => user.save({keyword})));
  await expect.poll(reasonsFor(user)).toEqual([null, null, 'overloaded', null]);
});

test('a second worker takes over, and both outlive dropped connections', async () => {
  const server = await ownTestServer({settings: {ROLE: 'api', LOG_LEVEL: 'silent'}});
  const user = await server.signUp('lifetime');
  await user.save({keyword: 'camera'});
  const startWorker = () =>
    startServer({...server.context.config, ROLE: 'worker'}, servicesOf(server));
  const first = await startWorker();
  await expect.poll(first.isReady).toBe(true);
  const second = await startWorker();
  onTestFinished(second.stop);

  await first.stop();
  server.list('A', {title: 'camera'});
  await expect.poll(user.feed).toMatchObject([{notifiedAt: expect.any(String)}]);
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`.execute(server.context.db);
  server.list('C', {title: 'camera'});
  await expect.poll(() => user.pushes()).toHaveLength(2);
});
