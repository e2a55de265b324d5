import {createApiCall, endpoints, LIVE_PATH, MARKETPLACE_IDS, toItemId} from '@hayamimi/core';
import axios from 'axios';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {afterAll, beforeAll, expect, onTestFinished} from 'vitest';
import WebSocket from 'ws';
import {createTestDatabase} from '../../dev/server/databases';
import {startDevBackend} from '../../dev/server/startDevBackend';

/** The real server on a database of its own, with the simulator and the other stand-ins. */
export async function startTestServer({settings = {}, ...options} = {}) {
  const database = await createTestDatabase();
  const backend = await startDevBackend({
    databaseUrl: database.url,
    port: 0,
    devPort: 0,
    seed: false,
    settings: {DATABASE_POOL_SIZE: '6', ...settings},
    ...options,
    simulator: {
      ...options.simulator,
      pacing: {
        requestsPerSecond: 100,
        pollSeconds: 0.2,
        probeSeconds: 0.5,
        longestBackoffSeconds: 0.3,
        ...options.simulator?.pacing,
      },
    },
  });
  const clientFor = (headers = {}) =>
    createApiCall(axios.create({baseURL: backend.apiUrl, headers}));

  /** Lists an item, or changes and bumps the one with that `nativeId`. Returns its id. */
  const list = (marketplace, lot) => {
    const listed = backend.simulator.markets[marketplace].list({
      nativeId: randomUUID(),
      priceJpy: 1000,
      ...lot,
    });
    return toItemId(marketplace, listed.nativeId);
  };

  async function signUp(plan = 'none') {
    const {accountId, token} = await clientFor()(endpoints.createAccount);
    const headers = {authorization: `Bearer ${token}`};
    const api = clientFor(headers);
    const setPlan = (to, expiresAt = undefined) =>
      axios.post(`${backend.devUrl}/accounts/${accountId}/plan`, {plan: to, expiresAt});
    if (plan !== 'none') {
      await setPlan(plan);
    }
    const feed = async (query = {}) => (await api(endpoints.listMatches, {query})).matches;
    return {
      accountId,
      token,
      headers,
      api,
      setPlan,
      feed,
      feedIds: async () => (await feed()).map(({item}) => item.id),
      conditions: async () => (await api(endpoints.listConditions)).conditions,
      /** Creates a condition, or saves one that has an id and a version. */
      save: ({id = randomUUID(), ...fields}) =>
        api(endpoints.saveCondition, {
          params: {id},
          body: {marketplaces: MARKETPLACE_IDS, version: 0, ...fields},
        }),
      pushes: (kind = undefined) =>
        backend.gateway.sent.filter(
          push => push.accountId === accountId && (!kind || push.kind === kind),
        ),
    };
  }

  /** Waits until all that is listed so far has been judged, and all that is due has been sent. */
  async function settle(marketplace = 'A') {
    const probe = await signUp('lifetime');
    const keyword = `probe${randomUUID().slice(0, 8)}`;
    await probe.save({keyword, marketplaces: [marketplace]});
    // The second is read only once the read that found the first has reached its last page.
    for (const count of [1, 2]) {
      list(marketplace, {title: keyword});
      await expect.poll(() => probe.pushes()).toHaveLength(count);
    }
    await probe.api(endpoints.deleteAccount);
  }

  return {
    ...backend,
    databaseUrl: database.url,
    clientFor,
    signUp,
    list,
    settle,
    async close() {
      await backend.close();
      await database.drop();
    },
  };
}

/** One server for a whole test file. Its fields are there once the tests run. */
export function shareTestServer(options = {}) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.close());
  return server;
}

/** A server for the current test alone. */
export async function ownTestServer(options = {}) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}

export async function openLive(apiUrl, token, headers = {}) {
  const socket = new WebSocket(apiUrl.replace('http', 'ws') + LIVE_PATH, {headers});
  onTestFinished(() => socket.terminate());
  const events = [];
  socket.on('message', data => events.push(JSON.parse(String(data))));
  const closed = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({token}));
  await Promise.race([once(socket, 'message'), closed]);
  return {socket, events, closed};
}
