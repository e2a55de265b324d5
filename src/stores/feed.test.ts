import {startBackend} from '../test/backend';
import {aMatch, several} from '../test/examples';
import {startPhone} from '../test/phone';
import {feedPager, useFeed} from './feed';

let backend, phone;

beforeEach(async () => {
  phone = await startPhone();
  backend = startBackend();
  backend.matches = several(160, aMatch);
  await feedPager.refresh();
  await feedPager.loadMore();
});

async function readToEnd() {
  while (useFeed.getState().nextCursor) {
    await feedPager.loadMore();
  }
  return useFeed.getState().matches;
}

test('a new match goes on top, and the rows below stay the very same objects', async () => {
  const before = useFeed.getState().matches;
  backend.matches.unshift(aMatch(161));
  await feedPager.refresh();
  const [newest, ...rest] = useFeed.getState().matches;
  expect(newest).toEqual(aMatch(161));
  expect(rest.filter((match, index) => match === before[index])).toHaveLength(100);
});

test.each([0, 49, 50, 120, 500])(
  'after a burst of %i there is no gap and no repeat',
  async count => {
    backend.matches = several(160 + count, aMatch);
    await Promise.all([feedPager.refresh(), feedPager.loadMore()]);
    expect(await readToEnd()).toEqual(backend.matches);
  },
);

test('a failed refresh keeps the rows', async () => {
  backend.faults.push('request_lost');
  await expect(feedPager.reload()).rejects.toThrow('could not be reached');
  expect(useFeed.getState().matches).toHaveLength(100);
});

test('after a restart the newest rows show from the cache, and paging still reaches the end', async () => {
  await readToEnd();
  await phone.restart();
  expect(useFeed.getState().matches).toEqual(backend.matches.slice(0, 100));
  await feedPager.refresh();
  expect(await readToEnd()).toEqual(backend.matches);
});
