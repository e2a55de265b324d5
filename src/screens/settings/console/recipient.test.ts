import {parseRecipient} from './recipient';

test.each([
  ['mail', ' name@example.com ', 'name@example.com'],
  ['mail', 'ｎａｍｅ＠example.com', 'name@example.com'],
  ['sms', '090-0000-0000', '+819000000000'],
  ['sms', '０８０ー００００ー００００', '+818000000000'],
  ['sms', '+1 (202) 555-0100', '+12025550100'],
])('reads the %s recipient %j as %s', (channel, typed, to) => {
  expect(parseRecipient(channel, typed)).toEqual({channel, to});
});

test.each([
  ['mail', ''],
  ['mail', 'name@example'],
  ['mail', 'a@example.com, b@example.com'],
  ['sms', 'name@example.com'],
  ['sms', '07700 900000'],
])('refuses the %s recipient %j, and guesses no country', (channel, typed) => {
  expect(parseRecipient(channel, typed)).toBeNull();
});
