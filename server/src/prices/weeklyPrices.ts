import type {PriceAnalysis, PriceStat} from '@hayamimi/core';
import {groupBy, orderBy} from 'es-toolkit';
import {max, mean, median, min, quantile} from 'simple-statistics';
import {analysedWeekStarts, firstAnalysedWeek, japanDateOf, weekOf} from './weeks';

const FEWEST_SALES = 5;
const SALES_FOR_OWN_FENCES = 8;
const RECENT_SALES_SHOWN = 20;

export type Sale = PriceAnalysis['recentSales'][number];

export interface WeeklyPrices extends Omit<PriceAnalysis, 'weeks' | 'summary'> {
  weeks: Omit<PriceStat, 'keyword'>[];
}

const pricesOf = (sales: readonly Sale[]) => sales.map(({item}) => item.priceJpy!);

function withinFences(sales: readonly Sale[], reference: readonly Sale[]): Sale[] {
  const [lower, upper] = quantile(pricesOf(reference), [0.25, 0.75]) as [number, number];
  const reach = 1.5 * (upper - lower);
  return sales.filter(
    ({item}) => item.priceJpy! >= lower - reach && item.priceJpy! <= upper + reach,
  );
}

/** The median of as many of the latest weeks as it takes to have a sound sample. */
function goingPriceOf(weeksNewestFirst: readonly Sale[][]): number {
  const sample: Sale[] = [];
  for (const sales of weeksNewestFirst) {
    if (sample.length < SALES_FOR_OWN_FENCES) {
      sales.forEach(sale => sample.push(sale));
    }
  }
  return Math.round(median(pricesOf(sample)));
}

/** Weekly statistics of the last twelve weeks' sales, without outliers. */
export function computeWeeklyPrices(
  allSales: readonly Sale[],
  now: number,
): Omit<WeeklyPrices, 'incomplete'> {
  const weekStarts = analysedWeekStarts(now);
  const sales = allSales.filter(({item, soldAt}) => {
    const time = Date.parse(soldAt);
    return item.priceJpy !== null && time >= firstAnalysedWeek(now) && weekOf(time) <= now;
  });
  const byWeek = groupBy(sales, ({soldAt}) => japanDateOf(weekOf(Date.parse(soldAt))));

  const weeks = weekStarts.flatMap(weekStart => {
    const sold = byWeek[weekStart];
    // A busy week is its own yardstick, so that a real jump in price survives.
    const kept = sold ? withinFences(sold, sold.length >= SALES_FOR_OWN_FENCES ? sold : sales) : [];
    return kept.length > 0 ? [{weekStart, kept}] : [];
  });
  const counted = weeks.flatMap(({kept}) => kept);
  const sampleSize = counted.length;
  const recentSales = orderBy(counted, ['soldAt'], ['desc']).slice(0, RECENT_SALES_SHOWN);
  if (sampleSize < FEWEST_SALES) {
    return {weekStarts, weeks: [], sampleSize, goingPrice: null, recentSales};
  }
  return {
    weekStarts,
    weeks: weeks.map(({weekStart, kept}) => {
      const prices = pricesOf(kept);
      const avg = Math.round(mean(prices));
      return {weekStart, min: min(prices), avg, max: max(prices), sampleSize: prices.length};
    }),
    sampleSize,
    goingPrice: goingPriceOf(weeks.map(({kept}) => kept).reverse()),
    recentSales,
  };
}
