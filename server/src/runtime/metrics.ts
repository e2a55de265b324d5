import {Counter, Histogram, Registry} from 'prom-client';

export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    alertDelay: new Histogram({
      name: 'hayamimi_alert_delay_seconds',
      help: 'From an item being listed to its push being accepted',
      labelNames: ['tier'],
      buckets: [0.5, 1, 2, 5, 10, 20, 40, 120, 600, 3600, 3620, 3900, 7200],
      registers,
    }),
    pushes: new Counter({
      name: 'hayamimi_pushes_total',
      help: 'Attempts to send a push',
      labelNames: ['kind', 'result'],
      registers,
    }),
    marketplaceRequests: new Counter({
      name: 'hayamimi_marketplace_requests_total',
      help: 'Requests made to marketplaces',
      labelNames: ['marketplace', 'purpose', 'result'],
      registers,
    }),
    unreadableRows: new Counter({
      name: 'hayamimi_unreadable_rows_total',
      help: 'Rows of marketplace replies that were skipped',
      labelNames: ['marketplace'],
      registers,
    }),
  };
}

export type Metrics = ReturnType<typeof createMetrics>;
