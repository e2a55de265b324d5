import {z} from 'zod';
import {aCondition, anItem, several} from '../test/examples';
import {startPhone} from '../test/phone';
import {useConditions, useServerCopy} from './conditions';
import {createStoredStore} from './createStoredStore';
import {addFavourite, useFavourites} from './favourites';
import version1 from './fixtures/version1.json';
import {loadStores, STORED} from './loadStores';

const onDisk = Object.fromEntries(
  Object.entries(version1).map(([key, value]) => [key, JSON.stringify(value)]),
);

// Never edit the fixture to make this pass: give the store an upgrade, and add the new format beside it.
test('everything that release 1.0 stored still opens', async () => {
  const {services} = await startPhone(onDisk);
  expect(services.crashReporter.recordError).not.toHaveBeenCalled();
  for (const store of STORED) {
    expect(store.getState()).toMatchObject(version1[store.persist.getOptions().name].state);
  }
});

test('an older format goes through each later upgrade, and is saved as the newest', async () => {
  const {disk} = await startPhone({sizes: JSON.stringify({version: 2, state: {inches: 2}})});
  const upgrades = [({feet}) => ({inches: feet * 12}), ({inches}) => ({mm: inches * 25.4})];
  const store = createStoredStore(
    {key: 'sizes', schema: z.object({mm: z.number()}), upgrades},
    {mm: 0},
  );
  await store.persist.rehydrate();
  expect(store.getState()).toEqual({mm: 50.8});

  await store.setState({mm: 1});
  expect(JSON.parse(disk.get('sizes'))).toEqual({version: 3, state: {mm: 1}});
});

test('favourites that could not be read are not written over, and open on the next try', async () => {
  const {services, disk, restart} = await startPhone(onDisk);
  await services.storage.getItem.withImplementation(
    () => Promise.reject(new Error('Locked')),
    async () => {
      await restart();
      await expect(loadStores()).rejects.toThrow('could not be read');
    },
  );
  addFavourite(anItem(9));
  expect(disk.get('favourites')).toBe(onDisk.favourites);

  await loadStores();
  expect(useFavourites.getState()).toEqual(version1.favourites.state);
});

test('a damaged value is reported and set aside, and the app still starts', async () => {
  const {services, disk} = await startPhone({favourites: '{"version":1,"sta', feed: '[]'});
  await loadStores();
  expect(useFavourites.getState().favourites).toEqual([]);
  expect(disk.get('favourites.unreadable')).toBe('{"version":1,"sta');
  expect(services.crashReporter.recordError).toHaveBeenCalledTimes(2);
});

test('the cache of 20,000 conditions stays under 2 MB, and keeps the active ones', async () => {
  const {disk, restart} = await startPhone();
  const keyword = 'カメラ'.repeat(30);
  useServerCopy.setState({
    conditions: several(20_000, number =>
      aCondition(number, {keyword, active: number % 100 === 0}),
    ),
  });
  await restart();
  expect(Buffer.byteLength(disk.get('conditions'))).toBeLessThan(2_000_000);
  expect(useConditions.getState().activeCount).toBe(200);
});
