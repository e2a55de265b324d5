import {
  ApiError,
  LIVE_HEARTBEAT_MS,
  LIVE_PATH,
  LIVE_UNAUTHORIZED,
  liveHelloSchema,
  SECOND,
} from '@hayamimi/core';
import type {FastifyInstance} from 'fastify';
import {once} from 'node:events';
import type {WebSocket} from 'ws';
import type {Session} from '../accounts/sessions';
import type {Context} from '../context';
import {identify} from '../http/authenticate';
import {dateOn} from '../runtime/clock';
import {createHub, sendEvent, TRY_AGAIN_LATER} from './hub';

const MAX_SOCKETS = 20_000;
const HELLO_TIMEOUT_MS = 5 * SECOND;

export function liveRoutes(app: FastifyInstance, context: Context): void {
  const addSocket = createHub(context.signals);

  // The token comes in the first message, as an address would end up in proxies' logs.
  app.get(LIVE_PATH, {websocket: true}, async (socket, request) => {
    if (app.websocketServer.clients.size > MAX_SOCKETS) {
      socket.terminate();
      return;
    }
    try {
      const [hello] = await once(socket, 'message', {
        signal: AbortSignal.timeout(HELLO_TIMEOUT_MS),
      });
      const {token} = liveHelloSchema.parse(JSON.parse(String(hello)));
      const session = await identify(context, request, token);
      if (socket.readyState === socket.OPEN) {
        addSocket(session.accountId, socket);
        keepAlive(context, socket, session);
      }
    } catch (error) {
      // Only a refusal may say "signed out". A database fault must not cost anyone their account.
      socket.close(error instanceof ApiError ? LIVE_UNAUTHORIZED : TRY_AGAIN_LATER);
    }
  });

  // A phone that has vanished never answers a polite close, and would hold up the shutdown.
  app.addHook('preClose', async () =>
    app.websocketServer.clients.forEach(socket => socket.terminate()),
  );
}

function keepAlive({clock}: Context, socket: WebSocket, {expiresAt}: Session) {
  let answered = true;
  const timer = setInterval(() => {
    if (!answered) {
      socket.terminate();
    } else if (expiresAt && expiresAt <= dateOn(clock)) {
      socket.close(LIVE_UNAUTHORIZED);
    } else {
      answered = false;
      socket.ping();
      sendEvent(socket, {type: 'heartbeat'});
    }
  }, LIVE_HEARTBEAT_MS);
  socket.on('pong', () => (answered = true)).on('close', () => clearInterval(timer));
}
