import {expect, test} from 'vitest';
import {readConfig} from './config';

const DATABASE_URL = 'postgresql://localhost/hayamimi';

test.each([
  ['TRUST_PROXY', 'true', "must list your proxies' addresses or CIDR ranges"],
  ['TRUST_PROXY', '10.0.0.1, 0.0.0.0/0', 'must not be a /0 range, which trusts every client'],
  ['PUBLIC_URL', 'example.com', 'must be an http:// or https:// address'],
  ['PUBLIC_URL', 'https://example.com/hayamimi', 'must have no path'],
  ['METRICS_PORT', 'eighty', 'must be a port number from 0 to 65535'],
])('%s=%s is refused by name', (name, value, message) => {
  expect(() => readConfig({DATABASE_URL, [name]: value})).toThrow(`${name}: ${message}`);
});

test('an empty value takes the default', () => {
  expect(readConfig({DATABASE_URL, PORT: '', ROLE: ''})).toMatchObject({PORT: 4000, ROLE: 'all'});
});
