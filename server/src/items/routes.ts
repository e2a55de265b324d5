import {ApiError, endpoints, MINUTE, SECOND} from '@hayamimi/core';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Context} from '../context';
import {route} from '../http/route';
import {deadlineIn} from '../runtime/deadline';
import {isOnSale, toItem, type ItemRow} from './items';
import {refreshItems} from './refreshItems';

const TIME_LIMIT_MS = 5 * SECOND;
const DETAIL_FRESH_FOR_MS = 5 * SECOND;
const LOOKUP_FRESH_FOR_MS = MINUTE;

export function itemRoutes(app: FastifyInstance, context: Context): void {
  const {clock} = context;

  async function refresh(request: FastifyRequest, ids: string[], freshForMs: number) {
    await context.rateLimits.spend('itemRead', request);
    const now = clock.now();
    // An auction that has passed its end since it was read may have been extended.
    const isFresh = (item: ItemRow) =>
      now - Number(item.pageReadAt) < freshForMs &&
      isOnSale(item, now) === isOnSale(item, Number(item.pageReadAt));
    return refreshItems(context, ids, isFresh, {
      purpose: 'user',
      signal: deadlineIn(TIME_LIMIT_MS),
    });
  }

  route(app, endpoints.getItem, async ({request, params: {id}}) => {
    const {items, unreadIds} = await refresh(request, [id], DETAIL_FRESH_FOR_MS);
    const item = items.get(id);
    const stale = unreadIds.length > 0;
    if (!item) {
      throw stale
        ? new ApiError('unavailable', 'The marketplace is not answering. Try again.')
        : new ApiError('not_found', 'This item is no longer on its marketplace.');
    }
    return {item: toItem(item, clock.now()), stale};
  });

  route(app, endpoints.lookUpItems, async ({request, body}) => {
    const {items, removedIds} = await refresh(request, body.ids, LOOKUP_FRESH_FOR_MS);
    return {
      items: Array.from(items.values(), item => toItem(item, clock.now())),
      goneIds: removedIds.filter(id => !items.has(id)),
    };
  });
}
