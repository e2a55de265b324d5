import {endpoints, errorReplySchema, MAX_IMPORT_BYTES} from '@hayamimi/core';
import axios from 'axios';
import {range} from 'es-toolkit';
import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {openLive, ownTestServer, shareTestServer} from '../../test/testServer';

const server = shareTestServer();

const request = (options, at = server) =>
  axios.request({baseURL: at.apiUrl, validateStatus: () => true, ...options});

/** Every route, from the server's own description of itself. */
async function routes() {
  const {paths} = (await request({url: '/v1/openapi.json'})).data;
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(method => ({method, path})),
  );
}

test('without a token, only three routes answer', async () => {
  const all = await routes();
  expect(all).toHaveLength(Object.keys(endpoints).length);
  for (const headers of [{}, {authorization: 'Bearer wrong'}, {cookie: 'hayamimi_session=wrong'}]) {
    const replies = await Promise.all(
      all.map(({method, path}) => request({method, url: path, headers})),
    );
    const open = all.filter((_, n) => replies[n].data.error?.code !== 'unauthorized');
    expect(open.map(({method, path}) => `${method} ${path}`)).toEqual([
      'get /v1/capabilities',
      'post /v1/accounts',
      'post /v1/console-sessions',
    ]);
  }
});

test("with another account's ids, no route shows or changes anything of it", async () => {
  const owner = await server.signUp('lifetime');
  const {id} = await owner.save({keyword: 'secretword'});
  server.list('A', {title: 'secretword'});
  await expect.poll(owner.feed).toHaveLength(1);
  const before = await owner.conditions();

  const draft = {keyword: 'taken', marketplaces: ['A']};
  const ids = {id, conditionId: id, accountId: owner.accountId, version: 1};
  for (const {method, path} of await routes()) {
    for (const batch of [
      {save: [{...ids, draft}], remove: []},
      {save: [], remove: [ids]},
    ]) {
      const {headers} = await server.signUp();
      const {status, data} = await request({
        method,
        url: path.replace('{id}', id),
        headers,
        params: ids,
        data: {...ids, ...draft, ...batch},
      });
      expect(status).toBeLessThan(500);
      expect(JSON.stringify(data)).not.toMatch(new RegExp(`secretword|${owner.accountId}`));
    }
  }
  expect(await owner.conditions()).toEqual(before);
});

test('odd input to any route gets an answer or a clear refusal, never a 500', async () => {
  const edges = [
    null,
    '',
    ' ',
    '\0',
    '\ud800',
    '%',
    '../',
    -1,
    0,
    0.5,
    2 ** 31,
    1e308,
    true,
    [],
    {},
    'A',
    ['A'],
    'A:..',
    ['A:x'],
    '99999999999999-1',
    'x'.repeat(3000),
    randomUUID(),
  ];
  const odd = fc.oneof(
    fc.constantFrom(...edges),
    fc.string({unit: 'binary'}),
    fc.jsonValue({maxDepth: 2}),
  );
  const sound = {
    keyword: 'camera',
    excludeWords: ['junk'],
    priceMin: 1,
    priceMax: 9,
    conditions: ['new'],
    category: 'toys',
    marketplaces: ['A'],
    auctionMaxPrice: 5,
    active: false,
    version: 0,
    save: [],
    remove: [],
    cursor: null,
    conditionId: null,
    ids: ['A:1'],
    token: 't',
    enabled: true,
    quietHours: null,
    timeZone: 'UTC',
    provider: 'apple',
    idToken: 'a.b.c',
    ticket: 't',
    keep: 'other',
    code: 'c',
    language: 'en',
    recipient: {channel: 'mail', to: 'me@example.com'},
    receipt: 'r',
    replyTo: 'me@example.com',
    message: 'm',
  };
  const {headers} = await server.signUp('lifetime');
  const surviving = (await routes()).filter(
    ({method, path}) => method !== 'delete' || path.includes('{id}'),
  );
  const changes = fc.dictionary(fc.constantFrom('id', ...Object.keys(sound)), odd, {
    minKeys: 1,
    maxKeys: 6,
  });
  const asText = value =>
    encodeURIComponent(
      (typeof value === 'string'
        ? value
        : JSON.stringify(value ?? '').replace(/["[\]]/g, '')
      ).toWellFormed(),
    );

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...surviving), changes, async ({method, path}, change) => {
      const {id, ...fields} = {id: randomUUID(), ...sound, ...change};
      const query = Object.entries(fields).map(([name, value]) => `${name}=${asText(value)}`);
      const url = `${path.replace('{id}', asText(id))}?${query.join('&')}`;
      const {status, data} = await request({
        method,
        url,
        headers,
        data: method === 'get' ? undefined : fields,
      });
      expect(status).toBeLessThan(500);
      expect(status < 300 || errorReplySchema.safeParse(data).success).toBe(true);
    }),
    {numRuns: 500},
  );
});

test('broken, oversized and mislabelled bodies are refused', async () => {
  const user = await server.signUp();
  const codeFor = async (text, type = 'application/json') => {
    const headers = {...user.headers, 'content-type': type};
    return (await request({method: 'post', url: '/v1/support', headers, data: Buffer.from(text)}))
      .data.error.code;
  };
  expect([
    await codeFor('{'),
    await codeFor(' '.repeat(70_000)),
    await codeFor('x', 'image/png'),
    await codeFor(''),
  ]).toEqual(['bad_request', 'too_large', 'unsupported_type', 'invalid']);
});

test('a client that is still uploading an oversized import receives the 413', async () => {
  const {headers} = await server.signUp();
  const response = await fetch(`${server.apiUrl}/v1/conditions/import`, {
    method: 'POST',
    headers: {...headers, 'content-type': 'text/csv'},
    body: Buffer.alloc(4 * MAX_IMPORT_BYTES, 'a'),
  });
  expect(await response.json()).toMatchObject({error: {code: 'too_large'}});
});

test('validation of a batch stops at its first invalid entry', async () => {
  const {api} = await server.signUp();
  const save = ['camera', '', '', ''].map(keyword => ({
    id: randomUUID(),
    version: 0,
    draft: {keyword, marketplaces: ['A']},
  }));
  await expect(api(endpoints.changeConditions, {body: {save, remove: []}})).rejects.toMatchObject({
    message: 'save/1/draft/keyword: Enter a keyword. It cannot be blank.',
  });
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'an empty body labelled %s counts as no body',
  async contentType => {
    const response = await fetch(`${server.apiUrl}/v1/accounts`, {
      method: 'POST',
      headers: {'content-type': contentType},
    });
    expect(response.status).toBe(200);
  },
);

test('live sockets are bounded in number and in message size', async () => {
  const {token} = await server.signUp();
  const sockets = await Promise.all(range(21).map(() => openLive(server.apiUrl, token)));
  const accepted = sockets.filter(({events}) => events.length > 0);
  expect(accepted).toHaveLength(20);
  accepted[0].socket.send('x'.repeat(2000));
  expect(await accepted[0].closed).toBe(1009);
});

test('tokens are stored only as hashes', async () => {
  const {token} = await server.signUp();
  expect(
    JSON.stringify(await server.context.db.selectFrom('sessions').selectAll().execute()),
  ).not.toContain(token);
});

describe('rate limits', () => {
  const strictServer = settings =>
    ownTestServer({settings: {ROLE: 'api', RATE_LIMIT_SCALE: '0.01', ...settings}});
  const signUpFrom = async (at, addresses) => {
    const statuses = [];
    for (const address of addresses) {
      statuses.push(
        (
          await request(
            {method: 'post', url: '/v1/accounts', data: {}, headers: {'x-forwarded-for': address}},
            at,
          )
        ).status,
      );
    }
    return statuses;
  };

  test('cover search, price analysis, support, and guessing and sending codes', async () => {
    const user = await (await strictServer()).signUp('lifetime');
    const {code} = await user.api(endpoints.issueConsoleCode);
    const calls = {
      search: {query: {keyword: 'a'}},
      getPriceStats: {query: {keyword: 'a'}},
      contactSupport: {body: {replyTo: 'me@example.com', message: 'Hello'}},
      sendConsoleCode: {
        body: {code, language: 'en', recipient: {channel: 'sms', to: '+12025550100'}},
      },
      signInToConsole: {body: {code}},
    };
    for (const [name, call] of Object.entries(calls)) {
      await user.api(endpoints[name], call);
      await expect(user.api(endpoints[name], call)).rejects.toMatchObject({
        code: 'rate_limited',
        details: {retryAfterSeconds: expect.any(Number)},
      });
    }
  });

  test('ignore a forwarded address unless a trusted proxy gives it', async () => {
    expect(await signUpFrom(await strictServer(), ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  test('count each client behind a trusted proxy, and an IPv6 network as one', async () => {
    const clients = [
      '192.0.2.1',
      '192.0.2.2',
      '192.0.2.9, 192.0.2.1',
      '2001:db8::1',
      '2001:db8::2',
    ];
    expect(await signUpFrom(await strictServer({TRUST_PROXY: '127.0.0.1'}), clients)).toEqual([
      200, 200, 429, 200, 429,
    ]);
  });
});

test('docs/openapi.json is what the server serves', async () => {
  const {data} = await request({url: '/v1/openapi.json'});
  await expect(`${JSON.stringify(data, null, 2)}\n`).toMatchFileSnapshot(
    '../../../docs/openapi.json',
  );
});
