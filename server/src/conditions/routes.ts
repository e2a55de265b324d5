import {endpoints, type ConditionBatch} from '@hayamimi/core';
import type {FastifyInstance} from 'fastify';
import type {Session} from '../accounts/sessions';
import type {Context} from '../context';
import {route} from '../http/route';
import {changeConditions} from './changeConditions';
import {listConditions} from './queries';

// Room for every condition an account may hold.
const MAX_BATCH_BYTES = 10 * 1024 * 1024;

export function conditionRoutes(app: FastifyInstance, context: Context): void {
  const change = ({accountId, kind}: Session, batch: ConditionBatch) =>
    changeConditions(context, accountId, () => batch, {
      silentPush: kind === 'console' ? 'later' : undefined,
    });

  route(app, endpoints.listConditions, async ({session}) => ({
    conditions: await listConditions(context.db, session.accountId, context.clock.now()),
  }));

  route(app, endpoints.saveCondition, async ({session, params, body: {version, ...draft}}) => {
    const [saved] = await change(session, {save: [{id: params.id, version, draft}], remove: []});
    return saved!;
  });

  route(app, endpoints.deleteCondition, async ({session, params, query}) => {
    await change(session, {save: [], remove: [{id: params.id, version: query.version}]});
  });

  route(
    app,
    endpoints.changeConditions,
    async ({session, request, body}) => {
      await context.rateLimits.spend('bulkChange', request);
      return {conditions: await change(session, body)};
    },
    {bodyLimit: MAX_BATCH_BYTES},
  );
}
