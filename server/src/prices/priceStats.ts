import {DAY, MINUTE} from '@hayamimi/core';
import type {Context} from '../context';
import type {Errand} from '../marketplaces/marketplace';
import {dateOn} from '../runtime/clock';
import {gatherSales} from './sales';
import {priceScopeOf, type PriceSubject} from './scope';
import {computeWeeklyPrices, type WeeklyPrices} from './weeklyPrices';
import {weekOf} from './weeks';

const ANALYSIS_FRESH_FOR_MS = 15 * MINUTE;
const GOING_PRICE_QUOTED_FOR_MS = 7 * DAY;

/** Gathers the subject's sales, and stores their statistics for analyses and alerts. */
export async function refreshPrices(
  context: Context,
  subject: PriceSubject,
  errand: Errand,
): Promise<WeeklyPrices> {
  const {db, clock} = context;
  const {sales, incomplete} = await gatherSales(context, subject, errand);
  const prices = {...computeWeeklyPrices(sales, clock.now()), incomplete};
  const stats = {
    prices,
    goingPrice: prices.goingPrice,
    computedAt: dateOn(clock),
    expiresAt: dateOn(clock, GOING_PRICE_QUOTED_FOR_MS),
  };
  await db
    .insertInto('priceStats')
    .values({scope: priceScopeOf(subject), ...stats})
    .onConflict(conflict => conflict.column('scope').doUpdateSet(stats))
    .execute();
  return prices;
}

/** Stored statistics, if they are recent and another look would not improve on them. */
export async function findFreshPrices(
  {db, clock}: Context,
  subject: PriceSubject,
): Promise<WeeklyPrices | undefined> {
  const now = clock.now();
  const stored = await db
    .selectFrom('priceStats')
    .select('prices')
    .where('scope', '=', priceScopeOf(subject))
    .where('goingPrice', 'is not', null)
    .where('computedAt', '>', new Date(Math.max(now - ANALYSIS_FRESH_FOR_MS, weekOf(now))))
    .executeTakeFirst();
  return stored?.prices.incomplete ? undefined : stored?.prices;
}
