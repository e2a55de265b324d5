import {sql} from 'kysely';
import {EventEmitter, once} from 'node:events';
import type {Logger} from 'pino';
import type {Stoppable} from '../runtime/loop';
import type {Db} from './database';
import {holdConnection} from './heldConnection';

const CHANNELS = ['pushes_due', 'conditions_changed', 'live_events'] as const;
type Channel = (typeof CHANNELS)[number];

/** `connected` also follows a lost connection, during which signals may have been missed. */
export type Signals = EventEmitter<Record<Channel, [payload: string]> & {connected: []}>;

/** Tells every process, once the transaction commits. */
export async function signal(db: Db, channel: Channel, payloads = ['']): Promise<void> {
  await sql`select pg_notify(${channel}, payload) from unnest(${payloads}::text[]) payload`.execute(
    db,
  );
}

export async function listenForSignals(
  url: string,
  log: Logger,
): Promise<Stoppable & {signals: Signals}> {
  const signals: Signals = new EventEmitter();
  const connection = holdConnection(url, log, {
    name: 'signals',
    async onConnect(client) {
      client.on('notification', ({channel, payload = ''}) =>
        signals.emit(channel as Channel, payload),
      );
      await client.query(CHANNELS.map(channel => `listen ${channel}`).join(';'));
      signals.emit('connected');
    },
  });
  await once(signals, 'connected');
  return {signals, stop: connection.stop};
}
