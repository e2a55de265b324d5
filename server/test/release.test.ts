import {createApiCall, endpoints} from '@hayamimi/core';
import axios from 'axios';
import {execFile, spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {beforeAll, expect, onTestFinished, test} from 'vitest';
import {createTestDatabase} from '../../dev/server/databases';
import {createTestLogins} from '../../dev/server/testLogins';
import {createSimulator} from '../../dev/simulator/simulator';
import {systemClock} from '../src/runtime/clock';
import {openLive} from './testServer';

const run = promisify(execFile);
const simulator = createSimulator(systemClock);
let env;

beforeAll(async () => {
  await run('npm', ['run', 'build'], {env: {...process.env, NODE_ENV: 'production'}});
  await simulator.app.listen({host: '127.0.0.1', port: 0});
  const database = await createTestDatabase();
  const profiles = await mkdtemp(join(tmpdir(), 'profiles-'));
  for (const profile of simulator.profiles()) {
    await writeFile(join(profiles, `${profile.id}.json`), JSON.stringify(profile));
  }
  env = {
    ...process.env,
    DATABASE_URL: database.url,
    MARKETPLACE_PROFILES: profiles,
    PORT: '0',
    METRICS_PORT: '0',
    LOG_LEVEL: 'info',
  };
  return () =>
    Promise.all([simulator.app.close(), database.drop(), rm(profiles, {recursive: true})]);
}, 180_000);

async function serve(settings) {
  const child = spawn('node', ['server/dist/main.js'], {env: {...env, ...settings}});
  onTestFinished(() => void child.kill('SIGKILL'));
  let log = '';
  child.stdout.on('data', chunk => (log += chunk));
  await expect.poll(() => log).toContain('Metrics at');
  const [url, metricsUrl] = log.match(/http:\/\/[^"]+/g);
  await expect.poll(async () => (await fetch(`${url}/readyz`)).status).toBe(200);
  return {child, url, metricsUrl, log: () => log};
}

test('the built server takes a listing through to the live socket, with nothing from dev/', async () => {
  // Together, on an empty database: both migrate.
  const [front, worker] = await Promise.all([serve({ROLE: 'api'}), serve({ROLE: 'worker'})]);
  const {accountId, token} = await createApiCall(axios.create({baseURL: front.url}))(
    endpoints.createAccount,
  );
  const api = createApiCall(
    axios.create({baseURL: front.url, headers: {authorization: `Bearer ${token}`}}),
  );
  await run('node', ['server/dist/operator.js', 'grant', accountId, 'lifetime'], {env});
  await api(endpoints.saveCondition, {
    params: {id: randomUUID()},
    body: {keyword: 'camera', marketplaces: ['B'], version: 0},
  });
  const {events} = await openLive(front.url, token);

  simulator.markets.B.list({nativeId: 'first', title: 'Film camera', priceJpy: 9800});
  await expect
    .poll(() => events.at(-1))
    .toMatchObject({push: {kind: 'new_listing', itemId: 'B:first'}});
  // It was handed no gateway, so it marks nothing as sent.
  await expect
    .poll(async () => (await fetch(worker.metricsUrl)).text())
    .toContain('result="noGateway"} 1');
  expect((await api(endpoints.listMatches, {query: {}})).matches).toMatchObject([
    {notifiedAt: null},
  ]);
  expect(await (await fetch(worker.metricsUrl)).text()).toMatch(
    /poll_age_seconds{marketplace="A"}.*alert_backlog/s,
  );
  expect(await (await fetch(front.url)).text()).toContain('<title>Hayamimi');

  const devPaths = [
    '/listings',
    '/clock/advance',
    `/accounts/${accountId}/plan`,
    '/identity-tokens',
    '/dev/sample-account',
    '/pushes',
    '/metrics',
  ];
  for (const path of devPaths) {
    const replies = await Promise.all(
      ['GET', 'POST'].map(method => fetch(front.url + path, {method})),
    );
    expect(replies.map(({status}) => status)).toEqual([404, 404]);
  }
  const testLogin = await (await createTestLogins(systemClock)).issue('apple', 'anyone');
  await expect(api(endpoints.linkProvider, {body: testLogin})).rejects.toMatchObject({
    code: 'not_configured',
  });
  await expect(api(endpoints.redeemPurchase, {body: {receipt: 'any'}})).rejects.toMatchObject({
    code: 'not_configured',
  });
  const {sources} = JSON.parse(await readFile('server/dist/main.js.map', 'utf8'));
  expect(sources.filter(source => !/^\.\.\/(src|\.\.\/core\/src)\//.test(source))).toEqual([]);

  expect(front.log()).toMatch(/No push gateway.*No purchase check/s);
  expect(front.log() + worker.log()).not.toContain(token);
  for (const {child} of [front, worker]) {
    child.kill('SIGTERM');
    expect(await once(child, 'exit')).toEqual([0, null]);
  }
});

test('SIGTERM completes a request in flight on a keep-alive connection, then exits with 0', async () => {
  const {child, url} = await serve({ROLE: 'api'});
  const {token} = await (await fetch(`${url}/v1/accounts`, {method: 'POST'})).json();
  const exit = once(child, 'exit');
  simulator.markets.A.fault = 'slow';
  onTestFinished(() => void (simulator.markets.A.fault = 'none'));
  simulator.events.once('request', () => child.kill('SIGTERM'));

  const response = await fetch(`${url}/v1/search?keyword=camera`, {
    headers: {authorization: `Bearer ${token}`},
  });
  expect(response.status).toBe(200);
  expect(await exit).toEqual([0, null]);
});

test("the console's script is compressed and cached permanently", async () => {
  const {url} = await serve({ROLE: 'api'});
  const [scriptPath] = (await (await fetch(url)).text()).match(/\/assets\/[^"]+\.js/);
  const response = await fetch(url + scriptPath);
  expect(await response.text()).toContain('Hayamimi');
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect(response.headers.get('cache-control')).toContain('immutable');
});

test('a request through a proxy that TRUST_PROXY does not list logs a warning', async () => {
  const {url, log} = await serve({ROLE: 'api'});
  await fetch(`${url}/v1/capabilities`, {headers: {'x-forwarded-for': '192.0.2.1'}});
  await expect.poll(log).toContain('add it to TRUST_PROXY');
});

test.each([
  [{DATABASE_URL: ''}, /^DATABASE_URL: must be set\n$/],
  [
    {DATABASE_URL: 'postgresql://user:hunter2@localhost/db?host=/no/such/folder'},
    /^Cannot reach PostgreSQL.*DATABASE_URL.*\n$/,
  ],
  [
    {MARKETPLACE_PROFILES: 'package.json'},
    /^MARKETPLACE_PROFILES: package.json is not a usable profile/,
  ],
  [{PORT: 'eighty', ROLE: 'boss'}, /^ROLE: .*\nPORT: /],
  [{SMTP_URL: 'smtp://user:hunter2@localhost'}, /^MAIL_FROM: must be set/],
])('%j stops it with a message that names the setting', async (settings, message) => {
  const {code, stderr} = await run('node', ['server/dist/main.js'], {
    env: {...env, ...settings},
  }).catch(error => error);
  expect([code, stderr]).toEqual([1, expect.stringMatching(message)]);
  expect(stderr).not.toContain('hunter2');
});

test('marketplace:check prints the items of a reply, and each row it cannot read', async () => {
  const reply = join(env.MARKETPLACE_PROFILES, 'reply.txt');
  await writeFile(
    reply,
    JSON.stringify({
      items: [
        {id: '1', name: 'Lens', price: '1200'},
        {id: '2', name: 'Cap', price: '?'},
      ],
    }),
  );
  const args = [
    'run',
    '--silent',
    'marketplace:check',
    '--',
    join(env.MARKETPLACE_PROFILES, 'A.json'),
    '--file',
    reply,
  ];
  const {stdout} = await run('npm', args).catch(error => error);
  expect(stdout).toMatch(
    /^A:1\t¥1,200\t.*Lens\nRow 2: Cannot read price "\?"\nItems read: 1\. Rows skipped: 1\./,
  );
});
