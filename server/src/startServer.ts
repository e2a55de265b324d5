import {SECOND} from '@hayamimi/core';
import type {FastifyInstance} from 'fastify';
import {startDispatcher} from './alerts/dispatcher';
import {checkRenewals} from './billing/renewals';
import type {Config} from './config';
import type {Context, Services} from './context';
import {buildApp} from './http/app';
import {buildMetricsApp} from './http/metricsApp';
import {openContext} from './openContext';
import {createGoingPricePass} from './prices/goingPrices';
import {prune} from './retention/prune';
import {startLoop, stopTogether, type Stoppable} from './runtime/loop';
import {UsageError} from './runtime/runMain';
import {startWatcher} from './watcher/watcher';

export interface RunningServer extends Stoppable {
  url: string;
  context: Context;
  /** Its conditions are loaded, and it has tried each marketplace that it polls. */
  isReady(): boolean;
}

/** Runs the API, the workers or both, as `ROLE` says, on the services it is handed. */
export async function startServer(
  config: Config,
  services: Services,
  consoleDirectory?: string,
): Promise<RunningServer> {
  const opened = await openContext(config, services);
  const {context} = opened;
  warnOfMissingServices(context);

  const workers = config.ROLE === 'api' ? undefined : startWorkers(context);
  const isReady = () => workers?.isReady() ?? true;
  const app = await buildApp(context, {consoleDirectory, isReady});
  const url = await listen(app, config.HOST, config.PORT, 'PORT');
  const apps = [app];
  if (config.METRICS_PORT !== undefined) {
    const metricsApp = buildMetricsApp(context);
    apps.push(metricsApp);
    const at = await listen(metricsApp, config.METRICS_HOST, config.METRICS_PORT, 'METRICS_PORT');
    context.log.info(`Metrics at ${at}/metrics`);
  }

  return {
    url,
    context,
    isReady,
    // Requests and pushes under way finish before the database closes.
    async stop() {
      await Promise.all([...apps.map(each => each.close()), workers?.stop()]);
      await opened.stop();
    },
  };
}

function startWorkers(context: Context) {
  const watcher = startWatcher(context);
  const refreshGoingPrices = createGoingPricePass(context);
  const {stop} = stopTogether([
    watcher,
    startDispatcher(context),
    startLoop(context, 'renewals', () => checkRenewals(context)),
    // Waits for the first polls, which set the phase of each marketplace's request slots.
    startLoop(context, 'going prices', async signal =>
      watcher.isReady() ? refreshGoingPrices(signal) : SECOND,
    ),
    startLoop(context, 'retention', signal => prune(context, signal)),
  ]);
  return {stop, isReady: watcher.isReady};
}

export const listen = (app: FastifyInstance, host: string, port: number, setting: string) =>
  app.listen({host, port}).catch((error: Error) => {
    throw new UsageError(`${setting}: cannot listen on ${host}:${port} (${error.message})`);
  });

function warnOfMissingServices({log, push, purchases, mail, sms, identity}: Context) {
  const consequences = [
    [push, 'No push gateway: a closed app gets no alerts'],
    [purchases, 'No purchase check: nobody can buy Pro'],
    [mail, 'No mail sender: console codes cannot be mailed'],
    [sms, 'No SMS sender: console codes cannot be texted'],
    [identity.apple, 'No Apple audience: Apple sign-in is off'],
    [identity.google, 'No Google audience: Google sign-in is off'],
  ] as const;
  for (const [service, consequence] of consequences) {
    if (!service) {
      log.warn(consequence);
    }
  }
}
