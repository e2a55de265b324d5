import {z} from 'zod';
import {itemIdSchema, itemSchema} from '../item';
import {MAX_FAVOURITES} from '../limits';
import {endpoint} from './endpoint';

export const itemEndpoints = {
  getItem: endpoint({
    method: 'GET',
    path: '/v1/items/:id',
    summary: 'Read one item with its photos, from its marketplace where the stored copy is old',
    params: z.object({id: itemIdSchema}),
    reply: z.object({
      item: itemSchema,
      /** The marketplace gave no answer, so this is the stored copy. */
      stale: z.boolean(),
    }),
  }),
  lookUpItems: endpoint({
    method: 'POST',
    path: '/v1/items/lookup',
    summary: 'Refresh items by id. The server keeps no list, and leaves out ids it cannot read',
    body: z.object({ids: z.array(itemIdSchema).max(MAX_FAVOURITES)}),
    reply: z.object({
      items: z.array(itemSchema),
      /** Removed from their marketplace, with no stored copy left. */
      goneIds: z.array(itemIdSchema),
    }),
  }),
};
