import {HOUR, MINUTE, SECOND} from '@hayamimi/core';
import {range} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {KeywordSchedule} from './keywordSchedule';

const START = Date.parse('2027-01-07T00:00:00Z');
const watcher = (keyword, tier, auctionEndAlert = false) => ({
  keyword,
  tier,
  auctionEndAlert,
  newSince: START,
});
const many = (count, tier) => range(count).map(n => watcher(`${tier}${n}`, tier));

function scheduleOf(watchers) {
  const schedule = new KeywordSchedule({
    requestsPerSecond: 1,
    pollSeconds: 5,
    longestBackoffSeconds: 60,
  });
  watchers.forEach(each => schedule.count(each, 1));
  return schedule;
}

/** When each keyword is read, with one request a second to spend. */
function readTimes(schedule, durationMs, from = START) {
  const reads = {};
  for (let now = from; now < from + durationMs; now += SECOND) {
    const entry = schedule.take(now);
    if (entry) {
      (reads[entry.key] ??= []).push(now);
      schedule.finish(entry.key, now, false);
    }
  }
  return reads;
}

test('one request serves every spelling of a keyword, at the pace of its best tier', () => {
  const reads = readTimes(
    scheduleOf([watcher('PS5 本体', 'free'), watcher('本体　ｐｓ５', 'pro')]),
    MINUTE,
  );
  expect(Object.values(reads).map(times => times.length)).toEqual([12]);
});

test('a free keyword is read about once an hour, even with requests to spare', () => {
  expect(readTimes(scheduleOf(many(1, 'free')), 3 * HOUR).free0).toHaveLength(4);
});

test('spare requests go to free keywords that want ending alerts', () => {
  expect(readTimes(scheduleOf([watcher('lens', 'free', true)]), MINUTE).lens).toHaveLength(12);
});

test('whatever Pro asks for, no free keyword goes an hour unread', () => {
  fc.assert(
    fc.property(fc.nat(200), fc.integer({min: 1, max: 1200}), (proCount, freeCount) => {
      const reads = readTimes(
        scheduleOf([...many(freeCount, 'free'), ...many(proCount, 'pro')]),
        3 * HOUR,
      );
      const gaps = many(freeCount, 'free').flatMap(({keyword}) =>
        [...reads[keyword], START + 3 * HOUR].map(
          (time, at, times) => time - (times[at - 1] ?? START),
        ),
      );
      expect(Math.max(...gaps)).toBeLessThan(58 * MINUTE);
    }),
    {numRuns: 15},
  );
});

test('a keyword that nobody watches is dropped, and one that loses Pro slows down', () => {
  const schedule = scheduleOf([watcher('a', 'pro'), watcher('a', 'free'), watcher('b', 'pro')]);
  readTimes(schedule, MINUTE);
  schedule.count(watcher('a', 'pro'), -1);
  schedule.count(watcher('b', 'pro'), -1);
  expect(readTimes(schedule, 10 * MINUTE, START + MINUTE)).toEqual({a: [START + MINUTE]});
});

test('a failing keyword backs off without holding up the others', () => {
  const schedule = scheduleOf([watcher('bad', 'pro'), watcher('good', 'pro')]);
  schedule.fail(schedule.take(START), START);
  expect([
    schedule.take(START)?.key,
    schedule.take(START)?.key,
    schedule.take(START + SECOND)?.key,
  ]).toEqual(['good', undefined, 'bad']);
});

test('it is overloaded when the budget cannot give Pro a median of 20 seconds', () => {
  expect([40, 41].map(count => scheduleOf(many(count, 'pro')).isOverloaded(START))).toEqual([
    false,
    true,
  ]);
});

test('first reads of many free keywords leave five requests in six to Pro keywords', () => {
  const reads = readTimes(scheduleOf([...many(400, 'free'), ...many(20, 'pro')]), 10 * MINUTE);
  expect(reads.pro0).toHaveLength(25);
});
