import {randomUUID} from 'node:crypto';
import {vi} from 'vitest';
import WebSocket from 'ws';
import {shareTestServer} from '../../server/test/testServer';
import {createLocalPushReceiver} from '../device/localPushReceiver';
import {describePushReceiver} from './pushReceiver';

// Phones and browsers have one. Node 20 does not.
vi.stubGlobal('WebSocket', WebSocket);

const alwaysOnline = {subscribe: () => () => {}};

const server = shareTestServer();

describePushReceiver('The local gateway', () => ({
  receiver: createLocalPushReceiver(server.devUrl, randomUUID(), alwaysOnline),
  send: (token, payload) => server.gateway.send(payload.accountId, payload, [token]),
}));
