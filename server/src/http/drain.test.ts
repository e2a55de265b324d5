import Fastify from 'fastify';
import {EventEmitter, once} from 'node:events';
import {connect} from 'node:net';
import {text} from 'node:stream/consumers';
import {expect, test} from 'vitest';
import {drainConnectionsOnClose} from './drain';

/** Starts an app whose one route responds on the `respond` event, and opens a connection to it. */
async function connectToApp() {
  const events = new EventEmitter();
  const app = Fastify();
  drainConnectionsOnClose(app);
  app.get('/', async () => {
    events.emit('request');
    await once(events, 'respond');
    return 'complete';
  });
  await app.listen({host: '127.0.0.1', port: 0});
  const socket = connect(app.addresses()[0].port, '127.0.0.1');
  await once(app.server, 'connection');
  return {app, events, socket};
}

test('close completes an in-flight request, then ends its keep-alive connection', async () => {
  const {app, events, socket} = await connectToApp();
  socket.write('GET / HTTP/1.1\r\nHost: localhost\r\n\r\n');
  await once(events, 'request');

  const closed = app.close();
  await expect.poll(() => app.server.listening).toBe(false);
  events.emit('respond');

  await closed;
  expect(await text(socket)).toMatch(/^HTTP\/1.1 200 OK.*complete$/s);
});

test('close ends a connection that has sent no request', async () => {
  const {app, socket} = await connectToApp();
  await app.close();
  expect(await text(socket)).toBe('');
});
