import {ApiError, endpoints} from '@hayamimi/core';
import type {FastifyInstance} from 'fastify';
import {readAccount} from '../accounts/accounts';
import type {Context} from '../context';
import {route} from '../http/route';
import {changePurchases, recordPurchase} from './plans';
import {findPaidPurchase} from './purchaseCheck';

export function billingRoutes(app: FastifyInstance, context: Context): void {
  const {purchases, clock} = context;

  route(app, endpoints.redeemPurchase, async ({session: {accountId}, request, body: {receipt}}) => {
    if (!purchases) {
      throw new ApiError('not_configured', 'This server cannot check purchases.');
    }
    await context.rateLimits.spend('proofCheck', request);
    const purchase = await findPaidPurchase(purchases, receipt, clock.now()).catch(
      (err: unknown) => {
        request.log.error({err}, 'The store could not be asked about a purchase');
        throw new ApiError('unavailable', 'The store cannot be reached. Try restoring later.');
      },
    );
    if (!purchase) {
      throw new ApiError('purchase_rejected', 'The store does not confirm this purchase.');
    }
    await changePurchases(context, accountId, tx =>
      recordPurchase(tx, accountId, purchase, receipt),
    );
    return readAccount(context, accountId);
  });
}
