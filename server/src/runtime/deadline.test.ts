import {expect, test} from 'vitest';
import {withTimeout} from './deadline';

test('withTimeout resolves to the result of a promise that settles in time', async () => {
  expect(await withTimeout(Promise.resolve('receipt'), 1000)).toBe('receipt');
});

test('withTimeout rejects when the promise is still pending after timeoutMs', async () => {
  await expect(withTimeout(new Promise(() => {}), 1)).rejects.toThrow('Timed out after 1 ms');
});
