import type {Config} from './config';
import type {Context, Services} from './context';
import {connectDatabase} from './db/database';
import {migrate} from './db/migrate';
import {listenForSignals} from './db/signals';
import {createRateLimits} from './http/rateLimits';
import {createMarketplace} from './marketplaces/marketplace';
import {createLogger} from './runtime/logger';
import type {Stoppable} from './runtime/loop';
import {createMetrics} from './runtime/metrics';

/** Connects to the database and migrates it. Nothing is served or polled yet. */
export async function openContext(
  config: Config,
  {sources, ...services}: Services,
): Promise<Stoppable & {context: Context}> {
  const log = createLogger(config.LOG_LEVEL);
  const metrics = createMetrics();
  const {db, pool} = await connectDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  await migrate(db);
  const listener = await listenForSignals(config.DATABASE_URL, log);
  return {
    context: {
      ...services,
      config,
      db,
      log,
      metrics,
      signals: listener.signals,
      rateLimits: createRateLimits(pool, config.RATE_LIMIT_SCALE),
      marketplaces: sources.map(source => createMarketplace(source, {db, log, metrics})),
    },
    async stop() {
      await listener.stop();
      await pool.end();
    },
  };
}
