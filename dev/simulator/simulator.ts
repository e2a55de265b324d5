import {SECOND, type MarketplaceId} from '@hayamimi/core';
import {profileSchema, type Profile} from '@hayamimi/server/marketplaces/connector/profile';
import type {Pacing} from '@hayamimi/server/marketplaces/source';
import type {Clock} from '@hayamimi/server/runtime/clock';
import {mapValues} from 'es-toolkit';
import Fastify, {type FastifyInstance, type FastifyReply} from 'fastify';
import {EventEmitter} from 'node:events';
import {readFileSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';
import {Market} from './market';
import {markup, sendPage} from './sites/html';
import {kurukuruRoutes} from './sites/kurukuru';
import {nomidoriRoutes} from './sites/nomidori';
import {serimaruRoutes} from './sites/serimaru';
import type {Site} from './sites/site';
import {tsubameRoutes} from './sites/tsubame';
import {pictureRoutes} from './stock/pictures';

const SLOW_REPLY_MS = 30 * SECOND;
const HOST_IN_PROFILES = '127.0.0.1:4100';

const SITES = {
  A: {slug: 'tsubame', routes: tsubameRoutes},
  B: {slug: 'kurukuru', routes: kurukuruRoutes},
  C: {slug: 'nomidori', routes: nomidoriRoutes},
  D: {slug: 'serimaru', routes: serimaruRoutes},
};

export interface SimulatorOptions {
  pageSize?: number;
  /** How long a reply takes: half of it on the way there, and half on the way back. */
  latencyMs?: number;
  /** Overrides for every profile. */
  pacing?: Partial<Pacing>;
}

export interface Simulator {
  /** Not listening yet, so that more routes can be added. */
  app: FastifyInstance;
  markets: Record<MarketplaceId, Market>;
  events: EventEmitter<{request: [marketplace: MarketplaceId, url: string]}>;
  /** For the address that `app` listens on. */
  profiles(): Profile[];
}

/** Four marketplaces over real HTTP, each under its own path. */
export function createSimulator(
  clock: Clock,
  {pageSize = 50, latencyMs = 0, pacing}: SimulatorOptions = {},
): Simulator {
  const app = Fastify({forceCloseConnections: true, routerOptions: {maxParamLength: 2000}});
  const events: Simulator['events'] = new EventEmitter();
  app.register(pictureRoutes);

  function readProfile(slug: string, host: string): Profile {
    const text = readFileSync(new URL(`profiles/${slug}.json`, import.meta.url), 'utf8');
    const profile = profileSchema.parse(JSON.parse(text.replaceAll(HOST_IN_PROFILES, host)));
    if (profile.listReply.paging.by === 'offset') {
      profile.listReply.paging.pageSize = pageSize;
    }
    return {...profile, pacing: {...profile.pacing, ...pacing}};
  }

  const markets = mapValues(SITES, ({slug, routes}, id) => {
    const market = new Market(id, clock);
    const site = {market, pageSize, root: `/${slug}`, profile: readProfile(slug, HOST_IN_PROFILES)};
    const travel = async () => void (latencyMs > 0 && (await sleep(latencyMs / 2)));
    app.register(
      async scope => {
        scope.addHook('onRequest', async (request, reply) => {
          events.emit('request', id, request.url);
          await travel();
          return misbehave(site, reply);
        });
        scope.addHook('onSend', travel);
        routes(scope, site);
      },
      {prefix: site.root},
    );
    return market;
  });

  const profiles = () =>
    Object.values(SITES).map(({slug}) => readProfile(slug, new URL(app.listeningOrigin).host));
  return {app, markets, events, profiles};
}

async function misbehave(site: Site, reply: FastifyReply) {
  switch (site.market.fault) {
    case 'down':
      return reply.code(503).send('Service Unavailable');
    case 'rate_limited':
      return reply.code(429).header('retry-after', 2).send('Too Many Requests');
    case 'block_page':
      return sendPage(reply, site, 'エラー', markup`<h1>アクセスが集中しています</h1>`);
    case 'slow':
      return sleep(SLOW_REPLY_MS, undefined, {ref: false});
  }
}
