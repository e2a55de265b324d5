import {expect, test} from 'vitest';
import {checkReleaseSettings} from './buildSettings.cjs';
import {findDevModules} from './devModules';

test("finds the project's dev modules among a bundle's sources, and no library's", () => {
  const sources = [
    '__prelude__',
    '/home/dev/app/index.js',
    '/home/dev/app/dev/device/testLogins.ts',
    'dev/phone/index.js',
    '/home/dev/app/devices.ts',
    '/home/dev/app/node_modules/library/dev/index.js',
  ];
  expect(findDevModules(sources, '/home/dev/app')).toEqual([
    'dev/device/testLogins.ts',
    'dev/phone/index.js',
  ]);
});

test.each(['https://api.example.com', 'https://example.com:8443'])('a release takes %s', url => {
  expect(() => checkReleaseSettings({HAYAMIMI_API_URL: url})).not.toThrow();
});

test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://example.com/'])(
  'a release refuses the API address %j',
  url => {
    expect(() => checkReleaseSettings({HAYAMIMI_API_URL: url})).toThrow('HAYAMIMI_API_URL');
  },
);
