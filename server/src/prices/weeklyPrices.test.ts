import {DAY} from '@hayamimi/core';
import {range} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {summarize} from './summary';
import {computeWeeklyPrices} from './weeklyPrices';

// A Thursday. Its week starts on January 4.
const NOW = Date.parse('2027-01-07T03:00:00Z');
const saleAt = (time, priceJpy) => ({item: {priceJpy}, soldAt: new Date(time).toISOString()});
const week = (weeksAgo, prices) => prices.map(price => saleAt(NOW - weeksAgo * 7 * DAY, price));
const analyse = (...sales) => computeWeeklyPrices(sales.flat(), NOW);

test('an outlier is dropped', () => {
  expect(analyse(week(0, [1000, 1100, 1200, 1300, 1400, 99_999]))).toMatchObject({
    weeks: [{weekStart: '2027-01-04', min: 1000, avg: 1200, max: 1400, sampleSize: 5}],
    sampleSize: 5,
    goingPrice: 1200,
  });
});

test('a doubling in the last week survives with eight sales, and not with seven', () => {
  const steady = range(1, 12).flatMap(weeksAgo => week(weeksAgo, [950, 1000, 1000, 1050]));
  const doubled = [1900, 1930, 1960, 2000, 2000, 2040, 2070, 2100];
  const prices = analyse(steady, week(0, doubled));
  expect(prices.weeks.at(-1)).toEqual({
    weekStart: '2027-01-04',
    min: 1900,
    avg: 2000,
    max: 2100,
    sampleSize: 8,
  });
  expect(prices.goingPrice).toBe(2000);
  expect(summarize(prices, 'en')).toBe(
    '52 sales in 12 weeks, from ¥950 to ¥2,100. The average was ¥2,000 in the week of Jan 4, up 100% from ¥1,000 in the week of Oct 19.',
  );
  expect(summarize(prices, 'ja')).toContain('10月19日の週の¥1,000から100%上がりました');
  expect(analyse(steady, week(0, doubled.slice(1))).weeks).toHaveLength(11);
});

test('an empty week is a gap, not zero', () => {
  const {weeks, weekStarts} = analyse(week(0, [1000, 1010, 1020]), week(2, [1000, 1020]));
  expect(weeks.map(({weekStart}) => weekStart)).toEqual(['2026-12-21', '2027-01-04']);
  expect(weekStarts).toHaveLength(12);
});

test('four sales are not enough and five are, counted after the outliers have gone', () => {
  const four = analyse(week(0, [1000, 1010, 1020, 1030, 50_000]));
  expect(four).toMatchObject({weeks: [], sampleSize: 4, goingPrice: null});
  expect(summarize(four, 'en')).toBe('Not enough data.');
  expect(analyse(week(0, [1000, 1010, 1020, 1030, 1040])).weeks).toHaveLength(1);
});

test('weeks start on Monday in Japan, and reach back twelve', () => {
  const times = ['2026-10-18T23:59', '2026-10-19T00:00', '2027-01-03T23:59', '2027-01-04T00:00'];
  const {weeks} = analyse(times.flatMap(time => range(2).map(() => saleAt(`${time}+09:00`, 1000))));
  expect(weeks.map(each => [each.weekStart, each.sampleSize])).toEqual([
    ['2026-10-19', 2],
    ['2026-12-28', 2],
    ['2027-01-04', 2],
  ]);
});

test('for any sales the lines never cross, and their order does not matter', () => {
  const sales = fc.array(fc.tuple(fc.nat(14), fc.nat(1e6)), {minLength: 20, maxLength: 150});
  fc.assert(
    fc.property(sales, given => {
      const all = given.flatMap(([weeksAgo, price]) => week(weeksAgo, [price]));
      const {weeks} = analyse(all);
      expect(weeks.filter(({min, avg, max}) => min > avg || avg > max)).toEqual([]);
      expect(analyse(all.toReversed()).weeks).toEqual(weeks);
    }),
  );
});
