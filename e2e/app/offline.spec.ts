import {endpoints} from '@hayamimi/core';
import type {Page} from '@playwright/test';
import {answerPrompt} from '../support/phone';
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

async function renameOffline(phone: Page, from: string, to: string) {
  await openTab(phone, 'Conditions');
  await openEditor(phone, from);
  await phone.context().setOffline(true);
  await field(phone, 'Keyword').fill(to);
  await button(phone, 'Save').click();
  await button(phone, 'Back').click();
  await expect(conditionCard(phone, to)).toContainText('Waiting to sync');
}

test('Acceptance 11: Offline edit', async ({createAccount, openPhone}) => {
  const account = await createAccount();
  await account.addCondition({keyword: 'walkman'});
  const phone = await openPhone({account});
  await renameOffline(phone, 'walkman', 'discman');
  await expect(text(phone, 'You’re offline')).toBeVisible();
  await openTab(phone, 'Search');
  await expect(phone.getByRole('heading', {name: 'Offline.'})).toBeVisible();
  await expect(field(phone, 'Search all marketplaces')).not.toBeEditable();
  expect(await storedConditions(account)).toMatchObject([{keyword: 'walkman'}]);

  await openTab(phone, 'Watch');
  await phone.context().setOffline(false);
  await expect.poll(() => storedConditions(account)).toMatchObject([{keyword: 'discman'}]);
  await expect(conditionCard(phone, 'discman')).not.toContainText('Waiting to sync');
});

test('an offline edit that meets a conflict gives way, and is reapplied with one tap', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const condition = await account.addCondition({keyword: 'tansu'});
  const phone = await openPhone({account});
  await renameOffline(phone, 'tansu', 'hibachi');
  await account.api(endpoints.saveCondition, {
    params: condition,
    body: {...condition, priceMax: 30_000},
  });

  await phone.context().setOffline(false);
  await expect(text(phone, '“tansu” was changed somewhere else')).toBeVisible();
  await expect(conditionCard(phone, 'tansu')).toContainText('Up to ¥30,000');
  await button(phone, 'Reapply my edit').click();
  await expect
    .poll(() => storedConditions(account))
    .toMatchObject([{keyword: 'hibachi', priceMax: 30_000}]);
});

test('a restart keeps the feed and the queued edits', async ({createAccount, openPhone, dev}) => {
  const account = await createAccount('lifetime');
  await account.addCondition({keyword: 'obi'});
  const {title} = await dev.listExample({keyword: 'obi'});
  const phone = await openPhone({account, permission: 'denied'});
  await expect(itemCards(phone)).toContainText(title);
  await renameOffline(phone, 'obi', 'haori');

  // The preview itself loads over the network, so only the backend is cut off.
  await phone.route('**/v1/**', route => route.abort());
  await phone.context().setOffline(false);
  await phone.reload();
  await expect(text(phone, 'You’re offline')).toBeVisible();
  await expect(itemCards(phone)).toContainText(title);
  await openTab(phone, 'Conditions');
  await expect(conditionCard(phone, 'haori')).toContainText('Waiting to sync');

  await phone.context().setOffline(true);
  await phone.unrouteAll();
  await phone.context().setOffline(false);
  await expect.poll(() => storedConditions(account)).toMatchObject([{keyword: 'haori'}]);
});

test('a first launch with no network recovers by itself', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.route('**/v1/**', route => route.abort());
  await phone.addInitScript(() => localStorage.clear());
  await phone.clock.install();
  await phone.reload();

  await expect(text(phone, 'Hayamimi is an independent app')).toBeVisible();
  await button(phone, 'Turn on alerts').click();
  await answerPrompt(phone, 'Allow');
  await expect(text(phone, 'You’re offline')).toBeVisible();
  await openTab(phone, 'Conditions');
  await button(phone, 'New condition').click();
  await field(phone, 'Keyword').fill('geta');
  await button(phone, 'Save').click();
  await expect(conditionCard(phone, 'geta')).toContainText('Waiting to sync');

  await phone.unrouteAll();
  await phone.clock.fastForward('00:10');
  await expect(conditionCard(phone, 'geta')).not.toContainText('Waiting to sync');
  await expect(text(phone, 'You’re offline')).toBeHidden();
});
