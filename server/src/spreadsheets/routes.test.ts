import {draftOf, endpoints, MAX_IMPORT_BYTES, MAX_IMPORT_ROWS} from '@hayamimi/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {shareTestServer} from '../../test/testServer';

const server = shareTestServer();

const importCsv = (user, csv, query = {}) =>
  user.api(endpoints.importConditions, {query, body: Buffer.from(csv)});

async function post(user, body, type = 'text/csv') {
  const headers = {...user.headers, 'content-type': type};
  const reply = await fetch(`${server.apiUrl}/v1/conditions/import`, {
    method: 'POST',
    headers,
    body,
  });
  return {status: reply.status, ...(await reply.json())};
}

test('a preview saves nothing, and the import then does what it showed, with one silent push', async () => {
  const user = await server.signUp();
  const csv = 'keyword,max\nlens,5\n,6\nfilm,7';
  const preview = await importCsv(user, csv, {dryRun: 'true'});
  expect(preview).toMatchObject({imported: 2, errors: [{line: 3}]});
  expect(await user.conditions()).toEqual([]);

  expect(await importCsv(user, csv)).toEqual(preview);
  await expect.poll(() => user.pushes('silent')).toHaveLength(1);
  expect(await importCsv(user, csv)).toMatchObject({imported: 0, skipped: 2});
  await server.settle();
  expect(user.pushes()).toHaveLength(1);
  expect(await user.conditions()).toMatchObject([
    {keyword: 'lens', version: 1},
    {keyword: 'film', version: 1},
  ]);
});

test.each([
  [{exceptLines: [3]}, [1, null, 2]],
  [{onMatch: 'add', exceptLines: [3]}, [null, 2, 1]],
])('with %j, the chosen rows are added instead of updating', async (query, ceilings) => {
  const user = await server.signUp();
  await importCsv(user, 'lens\nfilm');
  await importCsv(user, 'keyword,max\nlens,1\nfilm,2', query);
  expect((await user.conditions()).map(({priceMax}) => priceMax)).toEqual(ceilings);
});

test('simultaneous imports of one file double nothing and keep to the active limit', async () => {
  const user = await server.signUp();
  await Promise.all(Array.from({length: 5}, () => importCsv(user, [...'abcdefg'].join('\n'))));
  expect((await user.conditions()).map(({active}) => Number(active))).toEqual([
    1, 1, 1, 1, 1, 0, 0,
  ]);
});

test('the longest list moves to another account through its export, in order', async () => {
  const [from, to] = [await server.signUp('lifetime'), await server.signUp('lifetime')];
  const keywords = Array.from({length: MAX_IMPORT_ROWS}, (_, index) => `レンズ ${index}`);
  await importCsv(from, keywords.join('\n'));

  const reply = await fetch(`${server.apiUrl}/v1/conditions/export`, {headers: from.headers});
  const file = Buffer.from(await reply.arrayBuffer());
  expect(reply.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(file.subarray(0, 3).toString('hex')).toBe('efbbbf');

  await importCsv(to, file);
  const copies = await to.conditions();
  expect(copies.map(({keyword}) => keyword)).toEqual(keywords);
  expect(copies.map(draftOf)).toEqual((await from.conditions()).map(draftOf));
});

test.each([
  ['too many bytes', 'a'.repeat(MAX_IMPORT_BYTES + 1), 'text/csv', 413, /5 MB/],
  ['too many rows', 'a\n'.repeat(MAX_IMPORT_ROWS + 1), 'text/csv', 413, /10,000 rows/],
  ['a workbook', 'PK\x03\x04', 'application/vnd.ms-excel', 415, /Save it as CSV/],
  ['a form upload', '--a\nlens\n--a--', 'multipart/form-data; boundary=a', 415, /text\/csv/],
])('%s gets a clear refusal', async (_name, body, type, status, cause) => {
  expect(await post(await server.signUp(), body, type)).toMatchObject({
    status,
    error: {message: expect.stringMatching(cause)},
  });
});

test('odd bytes always get a report, and whatever they leave can be exported', async () => {
  const user = await server.signUp();
  const start = fc.constantFrom('', 'keyword,exclude\n', '\xff\xfe', '\xff\xfe\0\0', '\x1b$B');
  await fc.assert(
    fc.asyncProperty(start, fc.uint8Array({maxLength: 40}), async (text, bytes) => {
      const body = Buffer.concat([Buffer.from(text, 'latin1'), bytes]);
      expect(await post(user, body)).toMatchObject({status: 200});
    }),
    {numRuns: 150},
  );
  expect(await importCsv(user, await user.api(endpoints.exportConditions))).toMatchObject({
    imported: 0,
    errors: [],
  });
});
