import {connectDatabase} from '@hayamimi/server/db/database';
import type {Clock} from '@hayamimi/server/runtime/clock';

export interface TestClock extends Clock {
  advance(ms: number): Promise<void>;
  close(): Promise<void>;
}

/** Real time plus the jumps. They are stored, or a restart would leave the data in the future. */
export async function openTestClock(databaseUrl: string): Promise<TestClock> {
  const {pool} = await connectDatabase(databaseUrl, 1);
  await pool.query('create table if not exists dev_clock_jumps (ms bigint not null)');
  const {rows} = await pool.query<{ms: string | null}>('select sum(ms) as ms from dev_clock_jumps');
  let leadMs = Number(rows[0]?.ms);
  return {
    now: () => Date.now() + leadMs,
    async advance(ms) {
      await pool.query('insert into dev_clock_jumps values ($1)', [Math.round(ms)]);
      leadMs += Math.round(ms);
    },
    close: () => pool.end(),
  };
}
