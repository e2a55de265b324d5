import {endpoints} from '@hayamimi/core';
import type {FastifyInstance} from 'fastify';
import type {Context} from '../context';
import {route} from '../http/route';
import {dateOn} from '../runtime/clock';
import {readStatuses} from './status';

export function marketplaceRoutes(app: FastifyInstance, context: Context): void {
  route(app, endpoints.listMarketplaces, async () => ({
    marketplaces: await readStatuses(context),
    now: dateOn(context.clock).toISOString(),
  }));
}
