import {DAY, HOUR, MINUTE} from '@hayamimi/core';
import {NOW} from '../test/examples';
import {formatAgoShort} from './time';

test.each([
  [MINUTE - 1, 'just now'],
  [HOUR - 1, '59m ago'],
  [DAY - 1, '23h ago'],
  [40 * DAY, '40d ago'],
])('%i ms is abbreviated as "%s"', (elapsedMs, expected) => {
  expect(formatAgoShort(NOW, Date.parse(NOW) + elapsedMs)).toBe(expected);
});
