import {toMerged} from 'es-toolkit';
import {expect, test} from 'vitest';
import sound from '../../../../dev/simulator/profiles/nomidori.json';
import {buildRequest} from './buildRequest';
import {createConnector} from './connector';
import {profileSchema} from './profile';

test.each([
  [{requests: {item: {url: 'https://example.invalid/{id}'}}}, 'requests.item.url'],
  [{requests: {item: {url: 'http://127.0.0.1:4100{id}'}}}, 'requests.item.url'],
  [{hosts: ['https://example.invalid/']}, 'hosts.0'],
  [{listReply: {results: 'ul >> [['}}, 'listReply.results'],
  [{listReply: {fields: {id: {pattern: '('}}}}, 'listReply.fields.id.pattern'],
  [{pageUrl: 'http://127.0.0.1:4100/goods'}, 'pageUrl'],
  [{categories: {x: 'cameras'}}, 'categories.x'],
  [{pacing: {requestPerSecond: 1}}, 'pacing'],
])('%j is refused at %s', (change, path) => {
  const {error} = profileSchema.safeParse(toMerged(sound, change));
  expect(error.issues.map(issue => issue.path.join('.'))).toEqual([path]);
});

test.each([
  [{search: {url: 'http://127.0.0.1:4100/s?page={page}'}}, 'Must use {keyword}'],
  [{sold: {url: 'http://127.0.0.1:4100/s?q={keyword}'}}, 'Must use {page}'],
  [{item: {url: 'http://127.0.0.1:4100/item'}}, 'Must use {id}'],
  [{item: {headers: {'X-Key': '{key}'}}}, 'Unknown placeholder {key}'],
  [{item: {json: {}}}, '"json" and "form" need "method": "POST"'],
  [{item: {method: 'POST', json: {}, form: {}}}, 'Use "json" or "form", not both'],
])('the request template %j is refused: %s', (requests, message) => {
  const {error} = profileSchema.safeParse(toMerged(sound, {requests}));
  expect(error.issues).toMatchObject([{path: ['requests', ...Object.keys(requests)], message}]);
});

test('a secret comes from the environment, and must be set', () => {
  const profile = profileSchema.parse(
    toMerged(sound, {requests: {search: {headers: {'X-Key': '{env.C_KEY}'}}}}),
  );
  expect(() => createConnector(profile, {})).toThrow('C_KEY: must be set');
  const request = buildRequest(profile.requests.search, {
    keyword: '{env.C_KEY}',
    'env.C_KEY': 's3cret',
  });
  expect(request.headers).toEqual({'x-key': 's3cret'});
  expect(request.url).toBe('http://127.0.0.1:4100/nomidori/search/%7Benv.C_KEY%7D?order=newest');
});
