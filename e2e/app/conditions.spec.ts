import {expect, test} from '../support/test';
import {
  button,
  conditionCard,
  field,
  itemCards,
  openEditor,
  openTab,
  storedConditions,
  text,
} from './steps';

const FIVE = ['koto', 'biwa', 'taiko', 'shamisen', 'shakuhachi'];

test('Acceptance 1: Free active limit', async ({createAccount, openPhone}) => {
  const account = await createAccount();
  await Promise.all(FIVE.map(keyword => account.addCondition({keyword})));
  await account.addCondition({keyword: 'ocarina', active: false});
  const paused = async () =>
    (await storedConditions(account)).filter(each => !each.active).map(each => each.keyword);
  const phone = await openPhone({account});
  await openTab(phone, 'Conditions');

  const sixth = phone.getByRole('switch', {name: 'ocarina'});
  await sixth.click();
  await expect(phone.getByRole('dialog')).toContainText('5 conditions are already active');
  await button(phone, 'Upgrade to Pro').click();
  await expect(text(phone, /Restore purchases/)).toBeVisible();
  await button(phone, 'Back').click();
  await expect(sixth).not.toBeChecked();
  await expect(text(phone, '5 of 5 active')).toBeVisible();
  expect(await paused()).toEqual(['ocarina']);

  await sixth.click();
  await button(phone, 'Pause another').click();
  await phone.getByRole('dialog').getByRole('button', {name: 'taiko'}).click();
  await expect.poll(paused).toEqual(['taiko']);
});

test('Acceptance 5: Price validation', async ({createAccount, openPhone}) => {
  const account = await createAccount();
  const phone = await openPhone({account});
  await button(phone, 'Create a condition').click();
  await field(phone, 'Keyword').fill('tripod');
  await field(phone, 'Min price').fill('3000');
  await field(phone, 'Max price').fill('1000');
  await button(phone, 'Save').click();

  const error = phone.getByRole('alert');
  await expect(error).toHaveText('The minimum price cannot be above the maximum.');
  await expect(error).toBeInViewport();
  expect(await storedConditions(account)).toEqual([]);

  await button(phone, 'Back').click();
  await button(phone, 'Keep editing').click();
  await field(phone, 'Min price').fill('３００');
  await expect(error).toBeHidden();
  await button(phone, 'Save').click();
  await expect(conditionCard(phone, 'tripod')).toContainText('¥300 – ¥1,000');
});

test('the editor previews a draft, warns of a duplicate, and leads to what is on sale', async ({
  createAccount,
  openPhone,
  dev,
}) => {
  await dev.list([
    {marketplace: 'A', nativeId: 'kettle1', title: 'Tetsubin kettle', priceJpy: 8000},
    {marketplace: 'B', nativeId: 'kettle2', title: 'Tetsubin lid only', priceJpy: 500},
  ]);
  const account = await createAccount();
  await account.addCondition({keyword: 'TETSUBIN'});
  const phone = await openPhone({account});
  await openTab(phone, 'Conditions');
  await button(phone, 'New condition').click();

  await field(phone, 'Keyword').fill('tetsubin');
  await expect(text(phone, 'You already have this condition')).toBeVisible();
  await field(phone, 'Excluded words').fill('lid only');
  await expect(phone.getByTestId('excluded')).toHaveText('¥500Tetsubin lid only');
  await expect(phone.getByTestId('matching')).toHaveText('¥8,000Tetsubin kettle');
  await expect(text(phone, 'You already have this condition')).toBeHidden();

  await button(phone, 'Save').click();
  await button(phone, 'See what’s on sale').click();
  await expect(itemCards(phone)).toContainText('Tetsubin kettle');
});

test('a deleted condition comes back with Undo', async ({createAccount, openPhone}) => {
  const account = await createAccount();
  const {id} = await account.addCondition({keyword: 'netsuke', priceMax: 7000});
  const phone = await openPhone({account});
  await openTab(phone, 'Conditions');
  await openEditor(phone, 'netsuke');
  await button(phone, 'Delete condition').click();
  await expect.poll(() => storedConditions(account)).toEqual([]);

  await button(phone, 'Undo').click();
  await expect.poll(() => storedConditions(account)).toMatchObject([{id, priceMax: 7000}]);
});

test('the user is told once that Pro has lapsed', async ({createAccount, openPhone, dev}) => {
  const account = await createAccount('monthly');
  await Promise.all([...FIVE, 'sho', 'kane'].map(keyword => account.addCondition({keyword})));
  await dev.setPlan(account.accountId, 'none');
  const phone = await openPhone({account, permission: 'denied'});
  await expect(phone.getByRole('dialog')).toContainText('The other 2 are paused');
  await button(phone, 'Review conditions').click();
  await expect(text(phone, '5 of 5 active')).toBeVisible();

  await phone.reload();
  await expect(text(phone, 'Watching 5 conditions')).toBeVisible();
  await expect(text(phone, 'Your Pro plan has ended')).toBeHidden();
});
