import {criteriaKey, endpoints, type Criteria} from '@hayamimi/core';
import {uniqBy} from 'es-toolkit';
import type {FastifyInstance} from 'fastify';
import type {Context} from '../context';
import {route} from '../http/route';
import {readStatuses} from '../marketplaces/status';
import {hasMore, startSearch, takeItems, type SearchState} from './merge';
import {resumeSearch, saveSearch} from './savedPages';
import {readNextPage, readStream} from './search';

export function searchRoutes(app: FastifyInstance, context: Context): void {
  const start = (key: string, {marketplaces}: Criteria) =>
    startSearch(
      key,
      marketplaces.filter(id => context.marketplaces.some(each => each.id === id)),
    );

  async function describeMarketplaces({streams}: SearchState) {
    const statuses = await readStatuses(context);
    return streams.map(({marketplace: id, status}) => ({
      id,
      skipped: status === 'skipped',
      delayed: status === 'skipped' || statuses.some(each => each.id === id && each.delayed),
    }));
  }

  route(app, endpoints.search, async ({session: {accountId}, request, query}) => {
    await context.rateLimits.spend('search', request);
    const key = query.sort + criteriaKey(query);
    const state = query.cursor
      ? await resumeSearch(context, accountId, query.cursor, key)
      : start(key, query);
    const items = await readNextPage(context, state, query, query.sort);
    const [nextCursor, marketplaces] = await Promise.all([
      hasMore(state) ? saveSearch(context, accountId, state) : null,
      describeMarketplaces(state),
    ]);
    return {items, nextCursor, marketplaces};
  });

  route(app, endpoints.previewCriteria, async ({request, body: criteria}) => {
    await context.rateLimits.spend('search', request);
    const state = start('', criteria);
    const excluded = await Promise.all(
      state.streams.map(stream => readStream(context, state, stream, criteria, 'newest')),
    );
    // A preview is one page of each marketplace, shown whole.
    const unfinished = state.streams.filter(({status}) => status === 'open');
    unfinished.forEach(stream => (stream.status = 'finished'));
    return {
      matching: takeItems(state, 'newest', Infinity),
      excluded: uniqBy(excluded.flat(), item => item.id),
      hasMore: unfinished.length > 0,
      marketplaces: await describeMarketplaces(state),
    };
  });
}
