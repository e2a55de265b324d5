import {
  databaseSettings,
  portSetting,
  readSettings,
  type Environment,
} from '@hayamimi/server/config';
import {z} from 'zod';
import type {SimulatorOptions} from '../simulator/simulator';
import {DEFAULT_DATABASE_URL} from './databases';

export interface DevOptions {
  databaseUrl: string;
  /** 0 picks a free port. */
  port: number;
  devPort: number;
  /** Whether the marketplaces have generated listings and history. */
  seed: boolean;
  consoleUrl?: string;
  simulator?: SimulatorOptions;
  /** More of the server's settings. */
  settings?: Environment;
}

const devSettings = z.object({
  DATABASE_URL: databaseSettings.shape.DATABASE_URL.default(DEFAULT_DATABASE_URL),
  PORT: portSetting.default(4000),
  DEV_PORT: portSetting.default(4100),
  DEV_SEED: z.stringbool().default(true),
  LOG_LEVEL: z.string().default('warn'),
});

export function readDevOptions(env: Environment): DevOptions {
  const {DATABASE_URL, PORT, DEV_PORT, DEV_SEED, LOG_LEVEL} = readSettings(devSettings, env);
  return {
    databaseUrl: DATABASE_URL,
    port: PORT,
    devPort: DEV_PORT,
    seed: DEV_SEED,
    settings: {LOG_LEVEL},
  };
}
