import {endpoints, LIVE_UNAUTHORIZED, MINUTE} from '@hayamimi/core';
import axios from 'axios';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {openLive, shareTestServer} from '../../test/testServer';

const server = shareTestServer();

const signIn = body => server.clientFor()(endpoints.signInToConsole, {body});

async function openConsole(user) {
  const {code} = await user.api(endpoints.issueConsoleCode);
  const [setCookie] = (await axios.post(`${server.apiUrl}/v1/console-sessions`, {code})).headers[
    'set-cookie'
  ];
  const [cookie] = setCookie.split(';');
  return {setCookie, cookie, api: server.clientFor({cookie})};
}

test('a code works once, however it is typed, and for ten minutes', async () => {
  const user = await server.signUp();
  const {code} = await user.api(endpoints.issueConsoleCode);
  expect(code).toMatch(/^[^01OIL5S8B2Z]{8}$/);
  const fullWidth = [...code.toLowerCase()]
    .map(c => String.fromCharCode(c.charCodeAt(0) + 0xfee0))
    .join('　');
  expect(await signIn({code: fullWidth})).toMatchObject({
    id: user.accountId,
    consoleSessionCount: 1,
  });
  await expect(signIn({code})).rejects.toMatchObject({code: 'invalid_code'});

  const later = await user.api(endpoints.issueConsoleCode);
  await server.clock.advance(10 * MINUTE);
  await expect(signIn({code: later.code})).rejects.toMatchObject({code: 'invalid_code'});
});

test("only the account's own code can be sent", async () => {
  const [user, stranger] = await Promise.all([server.signUp(), server.signUp()]);
  const {code} = await user.api(endpoints.issueConsoleCode);
  const body = {code, recipient: {channel: 'mail', to: 'me@example.com'}, language: 'ja'};
  await expect(stranger.api(endpoints.sendConsoleCode, {body})).rejects.toMatchObject({
    code: 'invalid_code',
  });
  await user.api(endpoints.sendConsoleCode, {body});
  expect(server.inbox.messages).toMatchObject([
    {to: 'me@example.com', text: expect.stringContaining(code)},
  ]);
});

test('a provider signs in only once it is linked', async () => {
  const user = await server.signUp();
  const proof = () => server.logins.issue('google', 'console');
  await expect(signIn(await proof())).rejects.toMatchObject({code: 'not_found'});
  await user.api(endpoints.linkProvider, {body: await proof()});
  expect(await signIn(await proof())).toMatchObject({id: user.accountId});
});

test('the cookie is hidden from scripts and useless to other sites', async () => {
  const {setCookie, cookie, api} = await openConsole(await server.signUp());
  expect(setCookie).toMatch(/HttpOnly; SameSite=Strict/);
  for (const from of [{origin: 'https://example.invalid'}, {'sec-fetch-site': 'same-site'}]) {
    await expect(
      server.clientFor({cookie, ...from})(endpoints.deleteAccount),
    ).rejects.toMatchObject({code: 'forbidden'});
    expect(await (await openLive(server.apiUrl, undefined, {cookie, ...from})).closed).toBe(
      LIVE_UNAUTHORIZED,
    );
  }
  expect(
    (await openLive(server.apiUrl, undefined, {cookie, origin: server.apiUrl})).events[0],
  ).toEqual({type: 'ready'});
  await expect(api(endpoints.issueConsoleCode)).rejects.toMatchObject({code: 'forbidden'});
});

test('the app can end console sessions, and stays signed in', async () => {
  const user = await server.signUp();
  const {api} = await openConsole(user);
  await user.api(endpoints.endConsoleSessions);
  await expect(api(endpoints.getAccount)).rejects.toMatchObject({code: 'unauthorized'});
  expect(await user.api(endpoints.getAccount)).toMatchObject({consoleSessionCount: 0});
});

test('a run of console edits sends the phone one silent push', async () => {
  const user = await server.signUp();
  const {api} = await openConsole(user);
  for (const keyword of ['a', 'b', 'c']) {
    await api(endpoints.saveCondition, {
      params: {id: randomUUID()},
      body: {keyword, marketplaces: ['A'], version: 0},
    });
  }
  await server.clock.advance(20 * MINUTE);
  await server.settle();
  expect(user.pushes()).toMatchObject([{kind: 'silent'}]);
});
