import {endpoints} from '@hayamimi/core';
import {expect, test} from '../support/test';
import {button, conditionCard, itemCards, longPress, openTab, text, withFavourites} from './steps';

test('Acceptance 6: Favourites limit', async ({createAccount, openPhone, dev}) => {
  const account = await createAccount('lifetime');
  await account.addCondition({keyword: 'daruma'});
  const {id} = await dev.listExample({keyword: 'daruma', marketplace: 'A'});
  const {item} = await account.api(endpoints.getItem, {params: {id}});
  const hundred = Array.from({length: 100}, (_, index) => ({...item, id: `B:saved${index}`}));
  const phone = await openPhone({account, permission: 'denied', storage: withFavourites(hundred)});

  await itemCards(phone).click();
  await button(phone, 'Add to favourites').click();
  await expect(text(phone, 'Favourites are full (100). Remove one first.')).toBeVisible();
  await button(phone, 'Back').click();
  await phone.context().setOffline(true);
  await button(phone, 'Favourites').click();
  await expect(text(phone, '100/100')).toBeVisible();
});

test('Acceptance 7: Add favourite by long-press', async ({createAccount, openPhone, dev}) => {
  const account = await createAccount('lifetime');
  await account.addCondition({keyword: 'furin'});
  const {title} = await dev.listExample({keyword: 'furin'});
  const phone = await openPhone({account, permission: 'denied'});
  await openTab(phone, 'Conditions');
  await conditionCard(phone, 'furin').getByRole('button').click();

  await longPress(itemCards(phone));
  await expect(button(phone, 'Open page')).toBeVisible();
  await button(phone, 'Add to favourites').click();
  await button(phone, 'Back').click();
  await button(phone, 'Favourites').click();
  await expect(itemCards(phone)).toContainText(title);
  await expect(text(phone, '1/100')).toBeVisible();
});

test('a favourite that sold is tagged, and a swipe removes it until undone', async ({
  createAccount,
  openPhone,
  dev,
}) => {
  const account = await createAccount();
  const listing = {
    marketplace: 'A',
    nativeId: 'inro1',
    title: 'Lacquer inro',
    priceJpy: 9000,
  } as const;
  await dev.list([{...listing, priceJpy: 7500, status: 'sold'}]);
  const {item} = await account.api(endpoints.getItem, {params: {id: 'A:inro1'}});
  const phone = await openPhone({
    account,
    storage: withFavourites([{...item, ...listing, status: 'on_sale'}]),
  });
  await button(phone, 'Favourites').click();
  await expect(itemCards(phone)).toContainText(/¥7,500.*Ended/);

  const {x, y, width, height} = (await itemCards(phone).boundingBox())!;
  await phone.mouse.move(x + width - 60, y + height / 2);
  await phone.mouse.down();
  await phone.mouse.move(x + 40, y + height / 2, {steps: 10});
  await phone.mouse.up();
  await expect(text(phone, /^0\/100/)).toBeVisible();

  await button(phone, 'Undo').click();
  await expect(itemCards(phone)).toContainText('Lacquer inro');
});
