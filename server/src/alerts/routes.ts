import {endpoints} from '@hayamimi/core';
import type {FastifyInstance} from 'fastify';
import type {Context} from '../context';
import {route} from '../http/route';
import {readFeed} from './feed';

export function feedRoutes(app: FastifyInstance, context: Context): void {
  route(app, endpoints.listMatches, ({session, query}) =>
    readFeed(context, session.accountId, query),
  );
}
