import {once} from 'node:events';
import {createServer} from 'node:http';
import {gzipSync} from 'node:zlib';
import {expect, onTestFinished, test, vi} from 'vitest';
import {send} from './send';

async function serve(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

const get = (origin, encoding = 'utf-8') =>
  send(
    {method: 'GET', url: `${origin}/`, headers: {'user-agent': 'Mozilla'}},
    {origins: [origin], encoding, userAgent: 'Hayamimi'},
    AbortSignal.timeout(20_000),
  );

test('it follows a redirect on its own host, under its own name', async () => {
  const origin = await serve((request, reply) =>
    request.url === '/'
      ? reply.writeHead(302, {location: '/next'}).end()
      : reply.end(request.headers['user-agent']),
  );
  expect(await get(origin)).toEqual({url: `${origin}/next`, status: 200, text: 'Hayamimi'});
});

test('it never follows one to another host', async () => {
  const elsewhere = vi.fn((_request, reply) => reply.end());
  const location = await serve(elsewhere);
  const origin = await serve((_request, reply) => reply.writeHead(302, {location}).end());
  await expect(get(origin)).rejects.toMatchObject({failure: 'blocked'});
  expect(elsewhere).not.toHaveBeenCalled();
});

test('a reply that unpacks to more than 10 MB is refused', async () => {
  const packed = gzipSync(Buffer.alloc(11 * 1024 * 1024));
  const origin = await serve((_request, reply) =>
    reply.writeHead(200, {'content-encoding': 'gzip'}).end(packed),
  );
  await expect(get(origin)).rejects.toThrow('larger than 10 MB');
});

test('Retry-After may be a date', async () => {
  const inAnHour = new Date(Date.now() + 3_600_000).toUTCString();
  const origin = await serve((_request, reply) =>
    reply.writeHead(503, {'retry-after': inAnHour}).end(),
  );
  const error = await get(origin).catch(refusal => refusal);
  expect(error.retryAfterMs / 3_600_000).toBeCloseTo(1, 1);
});

test("text is read in the profile's encoding", async () => {
  const origin = await serve((_request, reply) => reply.end(Buffer.from([0x89, 0x7e])));
  expect((await get(origin, 'shift_jis')).text).toBe('円');
});
