import {SECOND} from '@hayamimi/core';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';
import {userInfo} from 'node:os';
import {promisify} from 'node:util';
import pg from 'pg';
import {UsageError} from '../runtime/runMain';
import type {Tables} from './schema';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

const DEADLOCK = '40P01';
const MAX_TRANSACTION_TRIES = 4;

// As psql does, connect as the current user when the address names none.
pg.defaults.user ??= userInfo().username;
// Counts and positions stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export const connectionOptions = (url: string): pg.ClientConfig => ({
  connectionString: url,
  application_name: 'hayamimi',
  connectionTimeoutMillis: 8 * SECOND,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND,
});

/**
 * Queries through pg's callback API. Its promise API keeps each query's parameters and rows alive
 * until a major GC, which doubles a busy worker's peak memory.
 */
function createCallbackPool(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = promisify(client.query.bind(client) as Function) as PostgresPoolClient['query'];
      return {query, release: () => client.release()};
    },
  };
}

export async function connectDatabase(url: string, poolSize = 4): Promise<{db: Db; pool: pg.Pool}> {
  const pool = new pg.Pool({...connectionOptions(url), max: poolSize});
  // A dropped connection fails its own query. Unheard, its error event would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const {message, code} = error as NodeJS.ErrnoException;
    throw new UsageError(
      `Cannot reach PostgreSQL (${message || code}). Start it, or set DATABASE_URL to its address.`,
      {cause: error},
    );
  }
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({pool: createCallbackPool(pool)}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
  return {db, pool};
}

export const hasSqlState = (error: unknown, code: string): boolean =>
  error instanceof pg.DatabaseError && error.code === code;

/** Runs `work` in a transaction, again if it loses a deadlock. */
export async function transact<Result>(db: Db, work: (tx: Db) => Promise<Result>): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (!hasSqlState(error, DEADLOCK) || tries === MAX_TRANSACTION_TRIES) {
        throw error;
      }
    }
  }
}
