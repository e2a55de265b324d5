import {endpoints} from '@hayamimi/core';
import type {FastifyInstance} from 'fastify';
import {readAccount} from '../accounts/accounts';
import type {Context} from '../context';
import {route} from '../http/route';
import {dateOn} from '../runtime/clock';

export function supportRoutes(app: FastifyInstance, context: Context): void {
  route(app, endpoints.contactSupport, async ({session: {accountId}, request, body}) => {
    await context.rateLimits.spend('support', request);
    const {tier} = await readAccount(context, accountId);
    return context.db
      .insertInto('supportRequests')
      .values({...body, accountId, priority: tier === 'pro', createdAt: dateOn(context.clock)})
      .returning(['id', 'priority'])
      .executeTakeFirstOrThrow();
  });
}
