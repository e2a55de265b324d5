import type {LiveEvent} from '@hayamimi/core';
import type {WebSocket} from 'ws';
import type {Signals} from '../db/signals';
import type {AddressedEvent} from './publish';

const MAX_SOCKETS_AN_ACCOUNT = 20;
const MAX_UNSENT_BYTES = 1024 * 1024;

/** Close codes after which a client connects again. */
const RECONNECT = 1012;
export const TRY_AGAIN_LATER = 1013;

export function sendEvent(socket: WebSocket, event: LiveEvent): void {
  // A client that has stopped reading catches up by refreshing when it reconnects.
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) {
    socket.terminate();
  } else {
    socket.send(JSON.stringify(event));
  }
}

/** Passes published events to this process's sockets. Returns the function that adds a socket. */
export function createHub(signals: Signals): (accountId: string, socket: WebSocket) => void {
  const byAccount = new Map<string, Set<WebSocket>>();

  signals.on('live_events', payload => {
    for (const [accountId, event] of JSON.parse(payload) as AddressedEvent[]) {
      for (const socket of byAccount.get(accountId) ?? []) {
        if (event.type === 'reconnect') {
          socket.close(RECONNECT);
        } else {
          sendEvent(socket, event);
        }
      }
    }
  });
  // Events were lost with the database connection, and a client that reconnects refreshes.
  signals.on('connected', () =>
    byAccount.forEach(sockets => sockets.forEach(socket => socket.close(RECONNECT))),
  );

  return (accountId, socket) => {
    const sockets = byAccount.get(accountId) ?? new Set();
    if (sockets.size >= MAX_SOCKETS_AN_ACCOUNT) {
      socket.close(TRY_AGAIN_LATER, 'Too many connections');
      return;
    }
    byAccount.set(accountId, sockets.add(socket));
    socket.on('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) {
        byAccount.delete(accountId);
      }
    });
    sendEvent(socket, {type: 'ready'});
  };
}
