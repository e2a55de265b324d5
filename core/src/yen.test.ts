import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatYen, MAX_PRICE, parseTypedYen} from './yen';

test.each([
  '12800',
  '12,800',
  '¥12,800',
  '\\12,800',
  '１２，８００円',
  ' 12800.00 ',
  '12\u00a0800',
  '1.28万円',
  '1万2,800',
])('%s is 12,800 yen', typed => expect(parseTypedYen(typed)).toBe(12_800));

test.each(['12.800', '1,28', '-5', '1e3', 'free', '円', '1万2'])('%s is not a price', typed =>
  expect(parseTypedYen(typed)).toBeNaN(),
);

test('blank is not 0', () => expect(parseTypedYen('　')).toBeNull());

test('a formatted price reads back', () => {
  fc.assert(
    fc.property(fc.nat(MAX_PRICE), amount => {
      expect(parseTypedYen(formatYen(amount))).toBe(amount);
    }),
  );
});
