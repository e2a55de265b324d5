import {expect, test} from 'vitest';
import {planRepricing} from './reprice';

const row = (priceMin, priceMax) => ({keyword: 'lens', marketplaces: ['A'], priceMin, priceMax});
const plan = (rows, method, amount, unit = 'yen') =>
  planRepricing(rows, {field: 'priceMax', method, amount, unit});

test.each([
  ['set', '１２，８００円', 'percent', 12800],
  ['raise', '500', 'yen', 1505],
  ['raise', '10%', 'percent', 1106],
  ['lower', '2.5', 'percent', 980],
  ['lower', '100', 'percent', 0],
  ['clear', '', 'yen', null],
])('%s %s (%s) takes 1,005 to %s', (method, amount, unit, price) => {
  expect(plan([row(null, 1005)], method, amount, unit).repriced).toMatchObject([{price}]);
});

test('a blank price stays blank, and one that would be invalid stays as it is', () => {
  const rows = [row(null, null), row(900, 1000), row(null, 100), row(null, 1000)];
  expect(plan(rows, 'lower', '200')).toMatchObject({
    repriced: [{price: 800}],
    blank: 1,
    invalid: 2,
  });
});

test.each(['', '-5', 'ten', '1e3'])('%j is not an amount', amount => {
  expect(plan([row(null, 1000)], 'raise', amount, 'percent')).toBeNull();
  expect(plan([row(null, 1000)], 'set', amount)).toBeNull();
});
