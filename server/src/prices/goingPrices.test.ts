import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {ownTestServer} from '../../test/testServer';
import {createGoingPricePass} from './goingPrices';

test("one pass refreshes several of a Pro account's going prices", async () => {
  const server = await ownTestServer({settings: {ROLE: 'api'}});
  const user = await server.signUp('lifetime');
  for (const [keyword, priceJpy] of Object.entries({lens: 1000, tripod: 2000, camera: 3000})) {
    await user.save({keyword});
    range(5).forEach(() => server.list('A', {title: keyword, priceJpy, status: 'sold'}));
  }

  await createGoingPricePass(server.context)(new AbortController().signal);

  const stats = await server.context.db.selectFrom('priceStats').select('goingPrice').execute();
  expect(stats.map(row => row.goingPrice).sort()).toEqual([1000, 2000, 3000]);
});
