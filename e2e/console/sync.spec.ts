import {endpoints} from '@hayamimi/core';
import {button, cells, editElsewhere, expect, expectStored, press, test, type} from './support';

test('offline edits wait, and one that meets a conflict can be reapplied', async ({
  page,
  context,
  signIn,
  createAccount,
}) => {
  const account = await createAccount();
  const lens = await account.addCondition({keyword: 'lens'});
  await account.addCondition({keyword: 'film'});
  await signIn(account);

  await context.setOffline(true);
  await cells(page, 'priceMax').first().click();
  await type(page, '5000', 'Enter');
  await type(page, '800', 'Enter');
  await expect(page.getByText('Offline. 2 changes are waiting')).toBeVisible();
  await editElsewhere(account, lens, {keyword: 'zoom lens'});
  await context.setOffline(false);

  await expect(page.getByRole('alert')).toContainText('“lens” was changed elsewhere');
  await expect(cells(page, 'priceMax')).toHaveText(['–', '¥800']);
  await button(page, 'Reapply my change').click();
  await expectStored(account, [{keyword: 'zoom lens', priceMax: 5000}, {priceMax: 800}]);
  await expect(page.getByText('Offline.')).toBeHidden();
});

test('text being typed outlives the deletion of its condition', async ({
  page,
  signIn,
  createAccount,
}) => {
  const account = await createAccount();
  const {id, version} = await account.addCondition({keyword: 'lens'});
  await signIn(account);
  await cells(page, 'excludeWords').click();
  await type(page, 'mould');

  await account.api(endpoints.deleteCondition, {params: {id}, query: {version}});
  await expect(page.getByText('0 of 5 active')).toBeVisible();
  await press(page, 'Enter');
  await expect(page.getByRole('alert')).toContainText('deleted elsewhere');
  await button(page, 'Reapply my change').click();
  await expectStored(account, [{id, excludeWords: ['mould']}]);
});

test('a new condition whose reply is lost is stored once', async ({
  page,
  signIn,
  createAccount,
}) => {
  const account = await createAccount();
  await signIn(account);
  await page.route('**/v1/conditions/*', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Add condition').click();
  await type(page, 'lens', 'Enter');
  await expect(page.getByText('All changes saved')).toBeVisible();
  await expectStored(account, [{keyword: 'lens', version: 1}]);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a save that the server refuses is shown, and can be tried again', async ({
  page,
  signIn,
  createAccount,
}) => {
  const account = await createAccount();
  await signIn(account);
  const json = {error: {code: 'internal', message: 'Failed.'}};
  await page.route('**/v1/conditions/*', route => route.fulfill({status: 500, json}), {times: 1});
  await button(page, 'Add condition').click();
  await type(page, 'lens', 'Enter');
  await expect(page.getByRole('alert')).toContainText('Your change was not saved');
  await button(page, 'Try again').click();
  await expectStored(account, [{keyword: 'lens'}]);
});

test('a list that fails to load is not shown as empty, and a new plan shows at once', async ({
  page,
  dev,
  signIn,
  createAccount,
}) => {
  const account = await createAccount();
  await account.addCondition({keyword: 'lens'});
  await signIn(account);
  await page.route('**/v1/conditions', route => route.abort());
  await page.reload();
  await expect(page.getByText('Could not load your conditions')).toBeVisible();

  await page.unrouteAll();
  await dev.setPlan(account.accountId, 'lifetime');
  await expect(page.getByText('1 of 300 active')).toBeVisible();
});
