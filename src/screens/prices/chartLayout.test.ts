import {MAX_PRICE} from '@hayamimi/core';
import fc from 'fast-check';
import {CHART_HEIGHT, layOutChart} from './chartLayout';

const WIDTH = 240;

function weekOf(prices) {
  const [min, avg, max] = [...(prices ?? [])].sort((a, b) => a - b);
  return {start: '2026-03-02', stat: prices ? {min, avg, max} : undefined};
}

test('a week without sales breaks the lines, and is not drawn as zero', () => {
  const sold = [9000, 10_000, 12_000];
  const layout = layOutChart([sold, sold, null, sold, sold].map(weekOf), WIDTH);
  expect(layout.ticks).toEqual([9000, 10_000, 11_000, 12_000]);
  expect(layout.lineOf('min')).toBe('M10.0 190.0L65.0 190.0M175.0 190.0L230.0 190.0');
  expect(layout.lineOf('max')).toBe('M10.0 10.0L65.0 10.0M175.0 10.0L230.0 10.0');
});

test('any prices fit the plot, on a few whole-yen ticks, and a touch finds its week', () => {
  const price = fc.oneof(fc.nat(3), fc.nat(MAX_PRICE));
  const prices = fc.oneof(
    fc.tuple(price, price, price),
    price.map(same => [same, same, same]),
  );
  fc.assert(
    fc.property(prices, fc.array(fc.option(prices), {minLength: 1, maxLength: 11}), (one, rest) => {
      const weeks = [one, ...rest];
      const {ticks, xOf, yOf, indexAt} = layOutChart(weeks.map(weekOf), WIDTH);
      expect(ticks.length).toBeGreaterThan(1);
      expect(ticks.length).toBeLessThan(7);
      expect(ticks.every(tick => Number.isInteger(tick) && tick >= 0)).toBe(true);
      weeks.forEach((sold, index) => {
        expect(indexAt(xOf(index) + 4)).toBe(index);
        expect((sold ?? []).map(yOf).every(y => y > 0 && y < CHART_HEIGHT)).toBe(true);
      });
    }),
  );
});
