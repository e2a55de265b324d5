import type {LiveEvent} from '@hayamimi/core';
import type {Db} from '../db/database';
import {signal} from '../db/signals';

// PostgreSQL refuses a notification of 8,000 bytes.
const MAX_PAYLOAD_BYTES = 7900;

/** `reconnect` makes the account's sockets show their tokens again. */
export type AddressedEvent = [accountId: string, event: LiveEvent | {type: 'reconnect'}];

type Topic = Extract<LiveEvent, {type: 'changed'}>['topic'];

/** Sends events to the accounts' open apps and consoles, whichever process holds them. */
export async function publish(db: Db, events: readonly AddressedEvent[]): Promise<void> {
  const batches: string[][] = [];
  let room = 0;
  for (const event of events) {
    const json = JSON.stringify(event);
    const bytes = Buffer.byteLength(json) + 1;
    if (bytes > room) {
      batches.push([]);
      room = MAX_PAYLOAD_BYTES;
    }
    batches.at(-1)?.push(json);
    room -= bytes;
  }
  if (batches.length > 0) {
    await signal(
      db,
      'live_events',
      batches.map(batch => `[${batch.join()}]`),
    );
  }
}

export const publishChange = (db: Db, accountId: string, ...topics: Topic[]): Promise<void> =>
  publish(
    db,
    topics.map(topic => [accountId, {type: 'changed', topic}]),
  );

/** For when some of an account's sessions have ended or moved. */
export const reconnectSockets = (db: Db, accountId: string): Promise<void> =>
  publish(db, [[accountId, {type: 'reconnect'}]]);
