import {SECOND} from '@hayamimi/core';
import {setTimeout as sleep} from 'node:timers/promises';
import pg from 'pg';
import type {Logger} from 'pino';
import {systemClock} from '../runtime/clock';
import {startLoop, type Stoppable} from '../runtime/loop';
import {connectionOptions} from './database';

const TICK_MS = SECOND;
const QUERY_TIMEOUT_MS = 10 * SECOND;

export interface ConnectionUser {
  name: string;
  /** Runs on each new connection, before the first tick. */
  onConnect?(client: pg.Client): Promise<void>;
  /** Runs every second while the connection lives. */
  onTick?(client: pg.Client): Promise<void>;
  onDisconnect?(): Promise<void>;
}

/** Keeps one connection of its own open, for what belongs to a session: listening and locks. */
export function holdConnection(url: string, log: Logger, user: ConnectionUser): Stoppable {
  return startLoop({clock: systemClock, log}, user.name, async stopping => {
    const client = new pg.Client({...connectionOptions(url), query_timeout: QUERY_TIMEOUT_MS});
    const lost = new AbortController();
    client.on('error', error => lost.abort(error));
    await client.connect();
    try {
      // Without this, a machine that vanishes keeps its locks for the two hours TCP allows.
      await client.query('set tcp_keepalives_idle = 10; set tcp_keepalives_interval = 2');
      await user.onConnect?.(client);
      const signal = AbortSignal.any([stopping, lost.signal]);
      for (;;) {
        await user.onTick?.(client);
        await sleep(TICK_MS, undefined, {signal});
        await client.query('select 1');
      }
    } catch (err) {
      if (!stopping.aborted) {
        log.warn({err, connection: user.name}, 'Lost a database connection, and will open another');
      }
      return TICK_MS / 4;
    } finally {
      await user.onDisconnect?.();
      await client.end();
    }
  });
}
