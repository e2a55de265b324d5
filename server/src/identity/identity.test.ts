import {endpoints, HOUR, LIVE_UNAUTHORIZED, MINUTE} from '@hayamimi/core';
import {range} from 'es-toolkit';
import {describe, expect, test} from 'vitest';
import {createTestLogins} from '../../../dev/server/testLogins';
import {openLive, shareTestServer} from '../../test/testServer';
import {configureProviders} from './providers';
import {verifyIdentity} from './verifyIdentity';

const server = shareTestServer();

const present = (user, body) => user.api(endpoints.linkProvider, {body});
const link = async (user, provider, subject) =>
  present(user, await server.logins.issue(provider, subject));
const merge = (user, {ticket}, keep) => user.api(endpoints.mergeAccounts, {body: {ticket, keep}});

describe('an identity token', () => {
  const secondsAgo = ms => Math.floor((server.clock.now() - ms) / 1000);
  test.each([
    ['the wrong signature', async () => (await createTestLogins(server.clock)).issue('apple', 'x')],
    [
      'the wrong issuer',
      () => server.logins.issue('apple', 'x', {iss: 'https://accounts.google.com'}),
    ],
    ['the wrong audience', () => server.logins.issue('google', 'x', {aud: 'another.app'})],
    ['an expiry in the past', () => server.logins.issue('apple', 'x', {exp: secondsAgo(MINUTE)})],
    ['an old issue time', () => server.logins.issue('google', 'x', {iat: secondsAgo(HOUR / 2)})],
    [
      'the wrong nonce',
      async () => ({...(await server.logins.issue('apple', 'x')), nonce: 'other'}),
    ],
    ['no subject', () => server.logins.issue('google', '')],
  ])('is refused with %s', async (_flaw, issue) => {
    await expect(present(await server.signUp(), await issue())).rejects.toMatchObject({
      code: 'invalid_identity',
    });
  });

  test('is accepted once, with either spelling of the issuer for Google', async () => {
    const user = await server.signUp();
    const proof = {
      ...(await server.logins.issue('google', 'once', {iss: 'accounts.google.com'})),
      nonce: null,
    };
    expect(await present(user, proof)).toMatchObject({account: {providerLinks: {google: 'once'}}});
    await expect(present(user, proof)).rejects.toMatchObject({code: 'invalid_identity'});
  });

  test('is not blamed when the keys cannot be fetched, or the provider is off', async () => {
    const proof = await server.logins.issue('apple', 'x');
    const verifyWith = identity => verifyIdentity({...server.context, identity}, proof);
    const apple = {
      ...server.logins.providers.apple,
      keys: () => Promise.reject(new TypeError('fetch failed')),
    };
    await expect(verifyWith({apple})).rejects.toMatchObject({code: 'unavailable'});
    await expect(verifyWith(configureProviders({}))).rejects.toMatchObject({
      code: 'not_configured',
    });
  });
});

test('a conflict shows both accounts, and the one that is kept gains all of the other', async () => {
  const [old, fresh] = await Promise.all([server.signUp('yearly'), server.signUp()]);
  await Promise.all(range(6).map(n => old.save({keyword: n ? `old${n}` : 'minolta'})));
  await fresh.save({keyword: 'minolta'});
  await link(old, 'apple', 'owner');
  await link(old, 'google', 'old-google');
  await link(fresh, 'google', 'fresh-google');
  server.list('A', {title: 'old1'});
  server.list('A', {title: 'minolta'});
  await server.settle();

  const conflict = await link(fresh, 'apple', 'owner');
  expect(conflict).toMatchObject({
    current: {proSource: 'none', conditionCount: 1, dropsLinks: ['google']},
    other: {proSource: 'yearly', conditionCount: 6},
    suggested: 'other',
  });
  expect(await merge(fresh, conflict, 'current')).toMatchObject({
    id: fresh.accountId,
    proSource: 'yearly',
    providerLinks: {apple: 'owner', google: 'fresh-google'},
  });
  expect(
    (await old.conditions()).filter(each => each.active && each.accountId === fresh.accountId),
  ).toHaveLength(7);
  expect((await fresh.feed()).map(row => row.keywords)).toEqual([['minolta', 'minolta'], ['old1']]);

  const itemId = server.list('A', {title: 'old2'});
  await server.settle();
  expect(fresh.pushes()).toMatchObject([{itemId}]);
});

test("merged conditions stay active up to the limit, the kept account's first", async () => {
  const [old, fresh] = await Promise.all([server.signUp(), server.signUp()]);
  await Promise.all(range(4).map(() => old.save({keyword: 'old'})));
  await Promise.all(range(3).map(() => fresh.save({keyword: 'fresh'})));
  await link(old, 'apple', 'limited');
  await merge(fresh, await link(fresh, 'apple', 'limited'), 'other');
  const conditions = await fresh.conditions();
  expect(conditions).toHaveLength(7);
  expect(conditions.filter(({active}) => active).map(({keyword}) => keyword)).toEqual([
    'old',
    'old',
    'old',
    'old',
    'fresh',
  ]);
});

test('a ticket is short-lived, and only for the account that it was given to', async () => {
  const [old, fresh, stranger] = await Promise.all(range(3).map(() => server.signUp()));
  await link(old, 'apple', 'ticket');
  const conflict = await link(fresh, 'apple', 'ticket');
  await expect(merge(stranger, conflict, 'other')).rejects.toMatchObject({code: 'ticket_expired'});
  await server.clock.advance(11 * MINUTE);
  await expect(merge(fresh, conflict, 'other')).rejects.toMatchObject({code: 'ticket_expired'});
});

test.each(['signOut', 'deleteAccount'])('%s ends the token and its live socket', async name => {
  const user = await server.signUp();
  const {closed} = await openLive(server.apiUrl, user.token);
  await user.api(endpoints[name]);
  await closed;
  expect(await (await openLive(server.apiUrl, user.token)).closed).toBe(LIVE_UNAUTHORIZED);
  await expect(user.conditions()).rejects.toMatchObject({code: 'unauthorized'});
});

test('a deleted account leaves no row behind', async () => {
  const user = await server.signUp('lifetime');
  await user.save({keyword: 'erased'});
  await link(user, 'apple', 'erased');
  server.list('A', {title: 'erased'});
  await expect.poll(user.feed).toHaveLength(1);
  await user.api(endpoints.deleteAccount);

  const {db} = server.context;
  const tables = (await db.introspection.getTables()).filter(({columns}) =>
    columns.some(({name}) => name === 'account_id'),
  );
  const rows = await Promise.all(
    tables.map(({name}) =>
      db.selectFrom(name).selectAll().where('accountId', '=', user.accountId).execute(),
    ),
  );
  expect(tables.length).toBeGreaterThan(8);
  expect(rows.flat()).toEqual([]);
});
