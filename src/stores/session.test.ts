import {startBackend} from '../test/backend';
import {aCondition, aMatch, anItem} from '../test/examples';
import {startPhone} from '../test/phone';
import {refreshAccount, signOut} from './account';
import {refreshConditions, useConditions} from './conditions';
import {isOffline} from './connection';
import {addFavourite, useFavourites} from './favourites';
import {feedPager, useFeed} from './feed';

let backend, phone;

beforeEach(async () => {
  phone = await startPhone();
  backend = startBackend();
});

const signUps = () => backend.requests.filter(request => request === 'post /v1/accounts');

test('a first launch makes one account, however many calls start together', async () => {
  phone.keychain.token = null;
  await Promise.all([refreshAccount(), refreshConditions(), feedPager.refresh()]);
  expect(signUps()).toHaveLength(1);
  expect(phone.keychain.token).toBe(backend.tokens.at(-1));
});

test('no error replaces the account: not a locked keychain, a lost request or a server fault', async () => {
  phone.services.tokenStorage.read.mockRejectedValueOnce(new Error('Locked'));
  backend.faults.push('request_lost', 'internal');
  await expect(refreshAccount()).rejects.toThrow('Locked');
  await expect(refreshAccount()).rejects.toThrow('could not be reached');
  expect(isOffline()).toBe(true);
  await expect(refreshAccount()).rejects.toThrow('internal');

  await refreshAccount();
  expect(isOffline()).toBe(false);
  expect(phone.keychain.token).toBe('first-token');
});

test('a token for a deleted account gives way to a fresh account', async () => {
  backend.tokens = [];
  await expect(refreshAccount()).rejects.toThrow('unauthorized');
  await refreshAccount();
  expect(backend.tokens).toEqual([phone.keychain.token]);
});

test("signing out leaves nothing of the account on the phone, and keeps the phone's favourites", async () => {
  backend.addConditions([aCondition(1)]);
  backend.matches = [aMatch(1)];
  await Promise.all([refreshConditions(), feedPager.refresh()]);
  addFavourite(anItem(1));

  await signOut();
  await phone.restart();
  expect(phone.keychain.token).toBeNull();
  expect(useConditions.getState().list).toEqual([]);
  expect(useFeed.getState().matches).toBeNull();
  expect(useFavourites.getState().favourites).toHaveLength(1);
});
