import {connectDatabase, hasSqlState} from '@hayamimi/server/db/database';
import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';
const LINUX_SOCKETS = '/var/run/postgresql';

// Linux packages let the current user in through the socket, but ask for a password over TCP.
export const DEFAULT_DATABASE_URL = existsSync(`${LINUX_SOCKETS}/.s.PGSQL.5432`)
  ? `postgresql://localhost/hayamimi_dev?host=${LINUX_SOCKETS}`
  : 'postgresql://localhost/hayamimi_dev';

const withDatabase = (url: string, name: string) =>
  Object.assign(new URL(url), {pathname: name}).href;

async function run(url: string, statement: string) {
  const {pool} = await connectDatabase(url);
  await pool.query(statement).finally(() => pool.end());
}

/** Runs a statement about the database at `url`, from outside it. */
function administer(url: string, statement: (quotedName: string) => string) {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  return run(withDatabase(url, 'postgres'), statement(pg.escapeIdentifier(name)));
}

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await run(url, 'select 1');
  } catch (error) {
    if (!hasSqlState((error as Error).cause, NO_SUCH_DATABASE)) {
      throw error;
    }
    await administer(url, name => `create database ${name} template template0 encoding 'UTF8'`);
  }
}

export const serverUrl = (): string =>
  withDatabase(process.env.DATABASE_URL || DEFAULT_DATABASE_URL, 'postgres');

/** An empty database for one test or benchmark, on the server that `DATABASE_URL` names. */
export async function createTestDatabase(): Promise<{url: string; drop(): Promise<void>}> {
  const url = withDatabase(serverUrl(), `hayamimi_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url);
  return {url, drop: () => administer(url, name => `drop database ${name} with (force)`)};
}
