import fc from 'fast-check';
import {expect, test} from 'vitest';
import {parsePrice, parseTime} from './values';

test.each([
  ['12800', 12_800],
  ['¥12,800', 12_800],
  ['１２，８００円', 12_800],
  ['現在 3,440円 即決 9,000円', 3440],
  ['2点で ¥ 900 (税込)', 900],
  ['0円', 0],
])('the price in %s is %d', (text, price) => expect(parsePrice(text)).toBe(price));

test.each(['', '価格相談', '1.2万円', '1万2000円', '¥12,80', '残り3点', '-500円', '99999999999'])(
  '"%s" is no price, and never 0',
  text => expect(parsePrice(text)).toBeUndefined(),
);

test.each([
  '1799316300',
  '1799316300000',
  '2027-01-07T10:05:00Z',
  '2027-01-07T19:05:00+09:00',
  '2027/01/07 19:05:00',
  '2027-01-07T19:05',
  '2027.1.7（木）19:05',
  '２０２７年１月７日 19時05分',
])('%s is 19:05 in Japan', text => {
  expect(parseTime(text)).toEqual(new Date('2027-01-07T10:05:00Z'));
});

test.each(['3分前', '2027/13/01 10:00', '12', '01/07 19:05'])('"%s" is no time', text =>
  expect(parseTime(text)).toBeUndefined(),
);

test('any text gives a whole price, a real time, or nothing', () => {
  const unit = fc.constantFrom(...'0123456789,.:/-+ ¥円万年TZ９');
  fc.assert(
    fc.property(fc.string({unit, maxLength: 30}), text => {
      expect(Number.isInteger(parsePrice(text) ?? 0)).toBe(true);
      expect(parseTime(text)?.getTime()).not.toBeNaN();
    }),
    {numRuns: 2000},
  );
});
