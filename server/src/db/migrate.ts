import {Migrator, sql} from 'kysely';
import type {Db} from './database';
import {initial} from './migrations/001-initial';

// Append only: a released migration never changes.
const MIGRATIONS = {'001-initial': initial};

/** Safe when several processes start together: the migrator holds an advisory lock. */
export async function migrate(db: Db): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, statements]) => [
    name,
    {up: (tx: Db) => sql.raw(statements).execute(tx)},
  ]);
  const provider = {getMigrations: async () => Object.fromEntries(migrations)};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (error) {
    throw error;
  }
}
