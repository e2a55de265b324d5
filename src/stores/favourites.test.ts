import {showMessage} from 'react-native-flash-message';
import {anItem, several} from '../test/examples';
import {settled, startPhone} from '../test/phone';
import {addFavourite, removeFavourite, updateFavourites, useFavourites} from './favourites';

jest.mock('react-native-flash-message', () => ({showMessage: jest.fn()}));

const saved = () => useFavourites.getState().favourites.map(favourite => favourite.snapshot);
const lastNotice = () => showMessage.mock.lastCall[0];

let phone;
beforeEach(async () => {
  phone = await startPhone();
});

test('the 101st is refused, and so is an undo that would make 101', () => {
  several(100, anItem).forEach(addFavourite);
  removeFavourite(anItem(1));
  const undo = lastNotice().action.onPress;
  addFavourite(anItem(101));

  for (const add of [() => addFavourite(anItem(102)), undo]) {
    add();
    expect(lastNotice().message).toBe('Favourites are full (100). Remove one first.');
    expect(saved()).toHaveLength(100);
  }
});

test('a refresh updates prices, ends what is gone, and leaves what could not be read', () => {
  [1, 2, 3].forEach(number => addFavourite(anItem(number)));
  updateFavourites([anItem(3, {priceJpy: 900})], ['A:2']);
  expect(saved()).toEqual([anItem(3, {priceJpy: 900}), anItem(2, {status: 'ended'}), anItem(1)]);
});

test('a save that fails is shown, and is made up for by the next', async () => {
  phone.services.storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  addFavourite(anItem(1));
  await settled();
  expect(lastNotice().message).toContain('couldn’t be saved on this phone');

  addFavourite(anItem(2));
  await phone.restart();
  expect(saved()).toEqual([anItem(2), anItem(1)]);
});
