import {ApiError, endpoints, SECOND} from '@hayamimi/core';
import type {FastifyInstance} from 'fastify';
import {readAccount} from '../accounts/accounts';
import type {Context} from '../context';
import {route} from '../http/route';
import {deadlineIn} from '../runtime/deadline';
import {findFreshPrices, refreshPrices} from './priceStats';
import {summarize} from './summary';

// The app gives up after ten.
const GATHER_TIME_LIMIT_MS = 7 * SECOND;

export function priceRoutes(app: FastifyInstance, context: Context): void {
  route(app, endpoints.getPriceStats, async ({session, request, query: {language, ...subject}}) => {
    if ((await readAccount(context, session.accountId)).tier !== 'pro') {
      throw new ApiError('pro_required', 'Price analysis is part of Pro.');
    }
    await context.rateLimits.spend('priceAnalysis', request);
    const prices =
      (await findFreshPrices(context, subject)) ??
      (await refreshPrices(context, subject, {
        purpose: 'user',
        signal: deadlineIn(GATHER_TIME_LIMIT_MS),
      }));
    return {
      ...prices,
      weeks: prices.weeks.map(week => ({keyword: subject.keyword, ...week})),
      summary: summarize(prices, language),
    };
  });
}
