import {pushPayloadSchema, SECOND, type PushPayload, type PushReceiver} from '@hayamimi/core';
import type {Connectivity} from '../../src/services/types';

/** Hears the local gateway. Like a real push service, it holds pushes while the phone is offline. */
export const createLocalPushReceiver = (
  devUrl: string,
  pushToken: string,
  connectivity: Connectivity,
): PushReceiver => ({
  registerToken: async () => pushToken,
  onSilentPush(handler) {
    const held: PushPayload[] = [];
    let online = true;
    let socket: WebSocket;
    let retry: ReturnType<typeof setTimeout>;

    const deliver = () => {
      if (online) {
        held.splice(0).forEach(push => handler(push));
      }
    };

    const connect = () => {
      socket = new WebSocket(`${devUrl.replace(/^http/, 'ws')}/pushes/socket?token=${pushToken}`);
      socket.onmessage = message => {
        held.push(pushPayloadSchema.parse(JSON.parse(String(message.data))));
        deliver();
      };
      socket.onclose = () => {
        retry = setTimeout(connect, 2 * SECOND);
      };
    };

    connect();
    const unsubscribe = connectivity.subscribe(isOnline => {
      online = isOnline;
      deliver();
    });

    return () => {
      unsubscribe();
      clearTimeout(retry);
      socket.onmessage = socket.onclose = null;
      socket.close();
    };
  },
});
