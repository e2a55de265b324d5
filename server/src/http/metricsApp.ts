import {SECOND} from '@hayamimi/core';
import Fastify, {type FastifyInstance} from 'fastify';
import {collectDefaultMetrics, Gauge} from 'prom-client';
import type {Context} from '../context';
import {readStatuses} from '../marketplaces/status';
import {dateOn} from '../runtime/clock';

/** Prometheus metrics, on a listener of their own so that they are never public by accident. */
export function buildMetricsApp(context: Context): FastifyInstance {
  const {db, clock} = context;
  const {registry} = context.metrics;
  collectDefaultMetrics({register: registry});
  const gauge = (name: string, help: string, label: string) =>
    new Gauge({name: `hayamimi_${name}`, help, labelNames: [label], registers: [registry]});

  const pollAge = gauge('poll_age_seconds', 'Since a marketplace was last read', 'marketplace');
  const delayed = gauge('marketplace_delayed', '1 while it shows as delayed', 'marketplace');
  const backlog = gauge('alert_backlog', 'Alerts whose push has not been sent', 'state');

  // A scrape is not worth delaying a shutdown for.
  return Fastify({forceCloseConnections: true}).get('/metrics', async (_request, reply) => {
    for (const status of await readStatuses(context)) {
      delayed.labels(status.id).set(Number(status.delayed));
      if (status.lastCheckedAt) {
        pollAge.labels(status.id).set((clock.now() - Date.parse(status.lastCheckedAt)) / SECOND);
      }
    }
    const {unsent, due} = await db
      .selectFrom('alerts')
      .select(({fn}) => [
        fn.countAll<number>().as('unsent'),
        fn.countAll<number>().filterWhere('scheduledFor', '<=', dateOn(clock)).as('due'),
      ])
      .where('dueAt', 'is not', null)
      .executeTakeFirstOrThrow();
    backlog.labels('due').set(due);
    backlog.labels('waiting').set(unsent - due);
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
