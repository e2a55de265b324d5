import {endpoints} from '@hayamimi/core';
import type {FastifyInstance} from 'fastify';
import {readAccount} from '../accounts/accounts';
import type {Context} from '../context';
import {transact} from '../db/database';
import {route} from '../http/route';
import {linkIdentity, redeemTicket} from './links';
import {mergeAccounts} from './mergeAccounts';
import {verifyIdentity} from './verifyIdentity';

export function identityRoutes(app: FastifyInstance, context: Context): void {
  route(app, endpoints.linkProvider, async ({session: {accountId}, request, body}) => {
    await context.rateLimits.spend('proofCheck', request);
    const conflict = await linkIdentity(context, accountId, await verifyIdentity(context, body));
    return conflict ?? {status: 'linked' as const, account: await readAccount(context, accountId)};
  });

  route(app, endpoints.mergeAccounts, async ({session: {accountId}, body: {ticket, keep}}) => {
    const now = context.clock.now();
    const mergedId = await transact(context.db, async tx => {
      const otherId = await redeemTicket(tx, accountId, ticket, now);
      const [keptId, droppedId] = keep === 'current' ? [accountId, otherId] : [otherId, accountId];
      await mergeAccounts(tx, keptId, droppedId, now);
      return keptId;
    });
    return readAccount(context, mergedId);
  });
}
