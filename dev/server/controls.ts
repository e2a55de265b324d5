import websocket from '@fastify/websocket';
import {
  ApiError,
  isoTimeSchema,
  marketplaceIdSchema,
  planIdSchema,
  proSourceSchema,
  providerSchema,
  SECOND,
  type PushPayload,
} from '@hayamimi/core';
import {grantPlan} from '@hayamimi/server/billing/plans';
import {checkRenewals} from '@hayamimi/server/billing/renewals';
import {dateOn} from '@hayamimi/server/runtime/clock';
import type {RunningServer} from '@hayamimi/server/startServer';
import type {FastifyError, FastifyInstance} from 'fastify';
import {z} from 'zod';
import {FAULTS} from '../simulator/market';
import {listingControls} from './listingControls';
import {createSampleAccount} from './sampleAccount';
import type {StandIns} from './standIns';

const storeAccountSchema = z.object({storeAccount: z.string()});

/** The calls that steer the stand-ins. `started` resolves once the backend serves and polls. */
export async function devControls(
  app: FastifyInstance,
  {standIns, started}: {standIns: StandIns; started: Promise<RunningServer>},
): Promise<void> {
  const {clock, simulator, gateway, store, inbox, logins} = standIns;
  await app.register(websocket);
  app.setErrorHandler((error: FastifyError, _request, reply) => {
    if (error instanceof z.ZodError) {
      return reply.code(422).send({error: {code: 'invalid', message: z.prettifyError(error)}});
    }
    return error instanceof ApiError && error.code === 'unauthorized'
      ? reply.code(404).send({error: {code: 'not_found', message: 'There is no such account.'}})
      : reply.code(error.statusCode ?? 500).send({error: {code: 'failed', message: error.message}});
  });
  listingControls(app, standIns);

  app.get('/ready', () => started.then(() => ({ready: true})));

  app.get('/clock', async () => ({now: dateOn(clock)}));
  app.post('/clock/advance', async ({body}) => {
    await clock.advance(z.object({seconds: z.number().min(0)}).parse(body).seconds * SECOND);
    return {now: dateOn(clock)};
  });

  const faults = async () => ({
    marketplaces: simulator
      .profiles()
      .map(({id, name, color}) => ({id, name, color, mode: simulator.markets[id].fault})),
    pushesFailing: gateway.failing,
  });
  app.get('/faults', faults);
  app.post('/marketplaces/:id/fault', ({params, body}) => {
    const {id} = z.object({id: marketplaceIdSchema}).parse(params);
    simulator.markets[id].fault = z.object({mode: z.enum(FAULTS)}).parse(body).mode;
    return faults();
  });
  app.post('/pushes/fault', ({body}) => {
    gateway.failing = z.object({failing: z.boolean()}).parse(body).failing;
    return faults();
  });

  app.get('/pushes', async ({query}) => {
    const {accountId} = z.object({accountId: z.string().optional()}).parse(query);
    return {pushes: gateway.sent.filter(push => !accountId || push.accountId === accountId)};
  });
  app.get('/pushes/socket', {websocket: true}, (socket, {query}) => {
    const device = `token ${z.object({token: z.string()}).parse(query).token}` as const;
    const deliver = (payload: PushPayload) => socket.send(JSON.stringify(payload));
    gateway.devices.on(device, deliver);
    socket.on('close', () => gateway.devices.off(device, deliver));
  });

  app.post('/accounts/:id/plan', async ({params, body}) => {
    const {id} = z.object({id: z.guid()}).parse(params);
    const {plan, expiresAt} = z
      .object({plan: proSourceSchema, expiresAt: isoTimeSchema.nullish()})
      .parse(body);
    const {context} = await started;
    await grantPlan(context, id, plan, expiresAt ? new Date(expiresAt) : undefined);
    // An expiry in the past has then taken effect when this call returns.
    await checkRenewals(context);
    return {plan};
  });
  app.post('/sample-account', async () => createSampleAccount((await started).context, simulator));

  app.get('/inbox', async () => ({messages: inbox.messages}));
  app.post('/identity-tokens', ({body}) => {
    const {provider, subject} = z
      .object({provider: providerSchema, subject: z.string().min(1)})
      .parse(body);
    return logins.issue(provider, subject);
  });

  app.post('/store/purchases', async ({body}) => {
    const {storeAccount, planId} = storeAccountSchema.extend({planId: planIdSchema}).parse(body);
    return store.purchase(storeAccount, planId);
  });
  app.get('/store/entitlement', async ({query}) => ({
    entitlement: store.entitlementOf(storeAccountSchema.parse(query).storeAccount),
  }));
}
