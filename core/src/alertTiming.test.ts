import fc from 'fast-check';
import {expect, test} from 'vitest';
import {alertTime, isEndingSoon} from './alertTiming';
import {DAY, HOUR, MINUTE} from './time';

test('only a free new-listing alert waits, and only until an hour after listing', () => {
  fc.assert(
    fc.property(fc.nat(DAY), fc.nat(2 * HOUR), (listedAt, age) => {
      const now = listedAt + age;
      expect(alertTime('pro', 'new_listing', listedAt, now)).toBe(now);
      expect(alertTime('free', 'auction_ending', listedAt, now)).toBe(now);
      expect(alertTime('free', 'new_listing', listedAt, now)).toBe(
        age < HOUR ? listedAt + HOUR : now,
      );
    }),
  );
});

test('an auction is ending in its last ten minutes, and not after', () => {
  const left = [10 * MINUTE + 1, 10 * MINUTE, 1, 0];
  expect(left.map(ms => isEndingSoon(ms, 0))).toEqual([false, true, true, false]);
});
