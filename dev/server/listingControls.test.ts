import {expect, test} from 'vitest';
import {createSimulator} from '../simulator/simulator';
import {listingControls} from './listingControls';

const NOW = '2027-01-20T00:00:00Z';
const LAST_WEEK = '2027-01-13T00:00:00Z';
const YESTERDAY = '2027-01-19T00:00:00Z';

test.each([
  [{}, NOW],
  [{format: 'auction', endsAt: LAST_WEEK}, LAST_WEEK],
  [{format: 'auction', endsAt: LAST_WEEK, soldAt: YESTERDAY}, YESTERDAY],
])('a listing posted as sold with %j has soldAt %s', async (fields, expected) => {
  const clock = {now: () => Date.parse(NOW)};
  const simulator = createSimulator(clock);
  listingControls(simulator.app, {simulator, clock});

  const listing = {marketplace: 'D', nativeId: '1', title: 'Lens', priceJpy: 900, status: 'sold'};
  await simulator.app.inject({method: 'POST', url: '/listings', body: [{...listing, ...fields}]});
  expect(simulator.markets.D.find('1').soldAt).toBe(Date.parse(expected));
});
