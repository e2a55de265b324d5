import {expect, test} from '../support/test';
import {button, field, itemCards, openTab, search, storedConditions, text} from './steps';

test.beforeEach(({dev}) =>
  dev.list([
    {marketplace: 'A', nativeId: 'go1', title: 'Goban kaya', priceJpy: 30_000},
    {marketplace: 'B', nativeId: 'go2', title: 'Goban folding', priceJpy: 2000},
    {marketplace: 'C', nativeId: 'go3', title: 'Goban katsura', priceJpy: 9000},
  ]),
);

test('a search is sorted, filtered and saved as a condition', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone({account});
  await openTab(phone, 'Search');
  await search(phone, 'nothingsuch');
  await expect(text(phone, 'No items match.')).toBeVisible();

  await search(phone, 'goban');
  await phone.getByRole('radio', {name: 'Cheapest'}).click();
  await expect(itemCards(phone)).toHaveText([/¥2,000/, /¥9,000/, /¥30,000/]);
  await button(phone, 'Filters').click();
  await field(phone, 'Min price').fill('5000');
  await button(phone, 'Apply').click();
  await expect(itemCards(phone)).toHaveText([/¥9,000/, /¥30,000/]);

  await button(phone, 'Clear').click();
  await button(phone, 'goban').click();
  await button(phone, 'Save as condition').click();
  await button(phone, 'Save').click();
  await expect
    .poll(() => storedConditions(account))
    .toMatchObject([{keyword: 'goban', priceMin: 5000}]);
});

test("an item's marketplace page opens from its row and from its detail", async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone({account: await createAccount()});
  await openTab(phone, 'Search');
  await search(phone, 'goban kaya');

  const expectPageToOpen = async () => {
    const opening = phone.context().waitForEvent('page');
    await button(phone, 'Open on marketplace').click();
    const page = await opening;
    await expect(page).toHaveURL(/go1/);
    await expect(page.getByRole('heading', {name: 'Goban kaya'})).toBeVisible();
    await page.close();
  };
  await expectPageToOpen();
  await itemCards(phone).click();
  await expect(phone.getByRole('heading', {name: 'Item'})).toBeVisible();
  await expectPageToOpen();
});

test('a failed marketplace shows "delayed", and never reads as no items', async ({
  createAccount,
  openPhone,
  dev,
}) => {
  const phone = await openPhone({account: await createAccount()});
  await dev.setFault('B', 'down');
  await openTab(phone, 'Search');
  await search(phone, 'goban');
  await expect(itemCards(phone)).toHaveCount(2);
  await expect(phone.getByTestId('results').getByText('delayed')).toBeVisible();

  await search(phone, 'goban folding');
  await expect(text(phone, 'The search is incomplete')).toBeVisible();
  await expect(text(phone, 'No items match.')).toBeHidden();
});

test('"Clear filters" repeats the search without them', async ({createAccount, openPhone}) => {
  const phone = await openPhone({account: await createAccount()});
  await openTab(phone, 'Search');
  await search(phone, 'goban');
  await button(phone, 'Filters').click();
  await field(phone, 'Max price').fill('5000');
  await button(phone, 'Apply').click();
  await expect(itemCards(phone)).toHaveCount(1);

  await button(phone, 'Clear filters').click();
  await expect(itemCards(phone)).toHaveCount(3);
});
