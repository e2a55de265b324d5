import {button, cells, expect, expectStored, press, test, type, withConditions} from './support';

const LIST = [
  'keyword,min,max',
  'ポケモン 旧裏,,9000',
  'Leica M6,200000,210000',
  'ポケモン 赤,,',
  'Walkman,,10000',
];

test('selected rows are repriced, paused, duplicated and deleted, with undo', async ({
  page,
  signIn,
  createAccount,
}) => {
  const account = await withConditions(await createAccount(), ...LIST);
  await signIn(account);
  await cells(page, 'select').first().click();
  await cells(page, 'select')
    .nth(2)
    .click({modifiers: ['Shift']});

  await button(page, 'Reprice').click();
  await page.getByRole('radio', {name: 'Lower by'}).check();
  await page.getByLabel('Percentage').fill('10');
  await expect(page.getByText('its minimum would be above its maximum')).toBeVisible();
  await button(page, 'Change 1 price').click();
  await button(page, 'Pause').click();
  await expect(page.getByText('1 of 5 active')).toBeVisible();
  await expectStored(account, [
    {priceMax: 8100, active: false},
    {priceMax: 210000},
    {priceMax: null},
    {active: true},
  ]);

  await button(page, 'Delete').click();
  await expectStored(account, [{keyword: 'Walkman'}]);
  await button(page, 'Undo').click();
  await press(page, 'ControlOrMeta+z', 'ControlOrMeta+z');
  await expect(cells(page, 'priceMax')).toHaveText(['¥9,000', '¥210,000', '–', '¥10,000']);
  await expect(page.getByText('4 of 5 active')).toBeVisible();
  await button(page, 'Redo').click();

  await cells(page, 'select').first().click();
  await button(page, 'Duplicate').click();
  await type(page, 'Game Boy', 'Enter');
  await expectStored(account, [
    {},
    {},
    {},
    {},
    {keyword: 'Game Boy', priceMax: 8100, active: false},
  ]);
});

test('activation stops at the limit and says what to do', async ({page, signIn, createAccount}) => {
  const account = await withConditions(await createAccount(), ...'abcdef');
  await signIn(account);
  const sixth = page.getByRole('switch', {name: 'Active: f'});
  await sixth.click();
  await expect(page.getByRole('alert')).toContainText(/allows 5 active.*upgrade to Pro/);
  await expect(sixth).not.toBeChecked();

  await page.getByRole('switch', {name: 'Active: a'}).click();
  await sixth.click();
  await expectStored(account, [{active: false}, {}, {}, {}, {}, {active: true}]);
});

test('sorted rows stay put when edited, and "select all" means the filtered rows', async ({
  page,
  signIn,
  createAccount,
}) => {
  const account = await withConditions(await createAccount(), ...LIST);
  await signIn(account);
  await button(page, 'Max price').click();
  await cells(page, 'priceMax').first().click();
  await type(page, '999999', 'Enter');
  await expect(cells(page, 'priceMax')).toHaveText(['¥999,999', '¥10,000', '¥210,000', '–']);

  await page.getByRole('searchbox').fill('ぽけもん');
  await page.getByRole('checkbox', {name: 'Select all'}).check();
  await button(page, 'Delete').click();
  await button(page, 'Clear filters').click();
  await expect(cells(page, 'keyword')).toHaveText(['Walkman', 'Leica M6']);
});

test('of 3,000 rows only those in view are drawn, and all can be reached', async ({
  page,
  signIn,
  createAccount,
}) => {
  const keywords = Array.from({length: 3000}, (_, index) => `lens ${index + 1}`);
  const account = await withConditions(await createAccount('lifetime'), ...keywords);
  await signIn(account);
  await cells(page, 'keyword').first().click();
  await press(page, 'ControlOrMeta+ArrowDown');
  await expect(page.getByText('lens 3000')).toBeInViewport();
  expect(await page.getByRole('row').count()).toBeLessThan(40);

  await press(page, 'ControlOrMeta+a', 'ControlOrMeta+Backspace');
  await expect(page.getByText('3,000 conditions deleted')).toBeVisible();
  await expect(page.getByText('All changes saved')).toBeVisible();
  await expectStored(account, []);
});
