import {z} from 'zod';
import {textSchema} from '../text';
import {accountSchema} from './accounts';
import {endpoint} from './endpoint';

export const purchaseEndpoints = {
  redeemPurchase: endpoint({
    method: 'POST',
    path: '/v1/purchases',
    summary: "Grant Pro for a store receipt that the server's own check accepts",
    access: 'phone',
    body: z.object({receipt: textSchema(32_768)}),
    reply: accountSchema,
  }),
};
