import {endpoints, MAX_CONDITIONS} from '@hayamimi/core';
import {countBy, range} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {openLive, shareTestServer} from '../../test/testServer';

const server = shareTestServer({settings: {ROLE: 'api'}});

const creation = (keyword, active) => ({
  id: randomUUID(),
  version: 0,
  draft: {keyword, marketplaces: ['A'], active},
});

test('a retried create or update makes one record and one version', async () => {
  const user = await server.signUp();
  const draft = {id: randomUUID(), keyword: 'camera'};
  const [created] = await Promise.all([user.save(draft), user.save(draft)]);
  await Promise.all(range(2).map(() => user.save({...created, priceMax: 0})));
  expect(await user.conditions()).toMatchObject([{id: draft.id, priceMax: 0, version: 2}]);
});

test("a stale version is a conflict that carries the server's copy", async () => {
  const user = await server.signUp();
  const first = await user.save({keyword: 'camera'});
  const current = await user.save({...first, keyword: 'lens'});
  const conflict = {code: 'version_conflict', details: {current}};
  await expect(user.save({...first, keyword: 'film'})).rejects.toMatchObject(conflict);
  await expect(user.save({...first, version: 0})).rejects.toMatchObject(conflict);
  await expect(
    user.api(endpoints.deleteCondition, {params: first, query: first}),
  ).rejects.toMatchObject(conflict);

  await user.api(endpoints.deleteCondition, {params: current, query: current});
  await expect(user.save(current)).rejects.toMatchObject({code: 'not_found'});
});

test('an invalid condition is refused in words, and nothing is saved', async () => {
  const user = await server.signUp();
  await expect(
    user.save({keyword: 'camera', priceMin: 3000, priceMax: 1000}),
  ).rejects.toMatchObject({
    code: 'invalid',
    message: 'priceMax: The minimum price cannot be above the maximum.',
  });
  expect(await user.conditions()).toEqual([]);
});

test('text is stored as it was typed', async () => {
  const user = await server.signUp();
  const typed = {
    keyword: `'); drop table conditions; -- <b>𠮷\\`,
    excludeWords: ['NULL', '{"x"}', 'z\\'],
  };
  expect(await user.save(typed)).toMatchObject(typed);
});

test('twenty simultaneous activations on a free account leave exactly five active', async () => {
  const user = await server.signUp();
  const paused = await Promise.all(
    range(20).map(n => user.save({keyword: `k${n}`, active: false})),
  );
  const results = await Promise.allSettled(paused.map(each => user.save({...each, active: true})));
  expect(countBy(results, ({reason}) => reason?.code ?? 'saved')).toEqual({
    saved: 5,
    active_limit: 15,
  });
  expect((await user.conditions()).filter(({active}) => active)).toHaveLength(5);
});

test('a batch is all or nothing, keeps its order, and may swap at the limit', async () => {
  const user = await server.signUp();
  const change = (save, remove = []) =>
    user.api(endpoints.changeConditions, {body: {save, remove}});
  await expect(change([...'abcdef'].map(keyword => creation(keyword, true)))).rejects.toMatchObject(
    {code: 'active_limit'},
  );
  const {conditions} = await change([...'edcba'].map(keyword => creation(keyword, true)));
  await change([creation('f', true)], [conditions[0]]);
  expect((await user.conditions()).map(({keyword}) => keyword)).toEqual([...'dcbaf']);
});

test('an account holds at most 20,000 conditions', async () => {
  const user = await server.signUp();
  const save = range(MAX_CONDITIONS).map(n => creation(`k${n}`, false));
  await user.api(endpoints.changeConditions, {body: {save, remove: []}});
  await expect(user.save({keyword: 'one more', active: false})).rejects.toMatchObject({
    code: 'condition_limit',
  });
});

test("a change reaches the account's own live sockets only", async () => {
  const [user, stranger] = await Promise.all([server.signUp(), server.signUp()]);
  const [own, other] = await Promise.all(
    [user, stranger].map(({token}) => openLive(server.apiUrl, token)),
  );
  await user.save({keyword: 'camera'});
  await expect
    .poll(() => own.events)
    .toEqual([{type: 'ready'}, {type: 'changed', topic: 'conditions'}]);
  expect(other.events).toEqual([{type: 'ready'}]);
});
