import {databaseSettings, readSettings} from '../config';
import {connectDatabase, hasSqlState} from '../db/database';
import {systemClock} from '../runtime/clock';
import {runMain, UsageError} from '../runtime/runMain';
import {COMMANDS} from './commands';

const UNDEFINED_TABLE = '42P01';

await runMain(async () => {
  const [name = '', ...args] = process.argv.slice(2);
  if (!Object.hasOwn(COMMANDS, name)) {
    const usages = Object.values(COMMANDS).map(({usage}) => `  npm run operator -- ${usage}`);
    throw new UsageError(['Usage:', ...usages].join('\n'));
  }
  const {db, pool} = await connectDatabase(
    readSettings(databaseSettings, process.env).DATABASE_URL,
  );
  try {
    console.log(await COMMANDS[name]!.run({db, clock: systemClock}, args));
  } catch (error) {
    throw hasSqlState(error, UNDEFINED_TABLE)
      ? new UsageError('DATABASE_URL: this database has not been migrated by the server')
      : error;
  } finally {
    await pool.end();
  }
});
