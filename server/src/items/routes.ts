import {ApiError, endpoints, MINUTE, SECOND} from '@hayamimi/core';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Context} from '../context';
import {route} from '../http/route';
import type {Purpose} from '../marketplaces/budget';
import {deadlineIn} from '../runtime/deadline';
import {isOnSale, toItem, type ItemRow} from './items';
import {refreshItems} from './refreshItems';

const TIME_LIMIT_MS = 5 * SECOND;

interface RefreshPolicy {
  /** How long a stored copy is served without reading the item's page. */
  maxAgeMs: number;
  purpose: Purpose;
}

const DETAIL_POLICY: RefreshPolicy = {maxAgeMs: 5 * SECOND, purpose: 'user'};
// A lookup queues up to 100 page reads. As `user` requests they would time out other searches.
const LOOKUP_POLICY: RefreshPolicy = {maxAgeMs: MINUTE, purpose: 'backfill'};

export function itemRoutes(app: FastifyInstance, context: Context): void {
  const {clock} = context;

  async function loadItems(request: FastifyRequest, ids: string[], policy: RefreshPolicy) {
    await context.rateLimits.spend('itemRead', request);
    const now = clock.now();
    // An auction that has passed its end since it was read may have been extended.
    const isFresh = (item: ItemRow) =>
      now - Number(item.pageReadAt) < policy.maxAgeMs &&
      isOnSale(item, now) === isOnSale(item, Number(item.pageReadAt));
    return refreshItems(context, ids, isFresh, {
      purpose: policy.purpose,
      signal: deadlineIn(TIME_LIMIT_MS),
    });
  }

  route(app, endpoints.getItem, async ({request, params: {id}}) => {
    const {items, unreadIds} = await loadItems(request, [id], DETAIL_POLICY);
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
    const {items, removedIds} = await loadItems(request, body.ids, LOOKUP_POLICY);
    return {
      items: Array.from(items.values(), item => toItem(item, clock.now())),
      goneIds: removedIds.filter(id => !items.has(id)),
    };
  });
}
