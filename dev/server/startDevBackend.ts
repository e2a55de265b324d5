import {readConfig} from '@hayamimi/server/config';
import {listen, startServer, type RunningServer} from '@hayamimi/server/startServer';
import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {startTraffic} from '../simulator/stock/traffic';
import {devControls} from './controls';
import {ensureDatabase} from './databases';
import type {DevOptions} from './options';
import {restoreLots} from './restoreLots';
import {createStandIns, servicesOf, type StandIns} from './standIns';

const HOST = '127.0.0.1';

export type DevBackend = Awaited<ReturnType<typeof startDevBackend>>;

/** The dev entry of the server: the release code, handed stand-ins for the outside world. */
export async function startDevBackend(options: DevOptions) {
  await ensureDatabase(options.databaseUrl);
  const standIns = await createStandIns(options);
  const {clock, simulator} = standIns;
  await restoreLots(options.databaseUrl, simulator);
  const stopTraffic = options.seed ? startTraffic(simulator, clock) : undefined;

  // The profiles need the simulator's address, so the backend starts once that is known.
  const started = once(simulator.app.server, 'listening').then(() =>
    startBackend(options, standIns),
  );
  simulator.app.register(devControls, {standIns, started});
  const listening = listen(simulator.app, HOST, options.devPort, 'DEV_PORT');
  await Promise.allSettled([listening, started]);
  const devUrl = await listening;
  const server = await started;

  return {
    ...standIns,
    apiUrl: server.url,
    devUrl,
    context: server.context,
    async close() {
      stopTraffic?.();
      await server.stop();
      await Promise.all([simulator.app.close(), clock.close()]);
    },
  };
}

async function startBackend(options: DevOptions, standIns: StandIns): Promise<RunningServer> {
  const config = readConfig({
    DATABASE_URL: options.databaseUrl,
    HOST,
    PORT: String(options.port),
    PUBLIC_URL: options.consoleUrl,
    RATE_LIMIT_SCALE: '1000',
    LOG_LEVEL: 'error',
    ...options.settings,
  });
  const server = await startServer(config, servicesOf(standIns));
  while (!server.isReady()) {
    await sleep(25);
  }
  return server;
}
