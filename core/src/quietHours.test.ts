import {expect, test} from 'vitest';
import {isQuietTime, notificationSettingsSchema} from './quietHours';

const inTokyo = (start, end, time) =>
  isQuietTime(
    {quietHours: {start, end}, timeZone: 'Asia/Tokyo'},
    new Date(`2027-01-07T${time}:00+09:00`),
  );

test.each([
  ['22:59', false],
  ['23:00', true],
  ['00:00', true],
  ['06:59', true],
  ['07:00', false],
])('23:00 to 07:00 in Tokyo: quiet at %s is %s', (time, quiet) => {
  expect(inTokyo('23:00', '07:00', time)).toBe(quiet);
});

test('quiet hours within one day', () => {
  expect(['08:59', '09:00', '17:00'].map(time => inTokyo('09:00', '17:00', time))).toEqual([
    false,
    true,
    false,
  ]);
});

test('an unknown time zone is refused', () => {
  const settings = {enabled: true, quietHours: null, timeZone: 'Asia/Atlantis'};
  expect(notificationSettingsSchema.safeParse(settings).success).toBe(false);
});
