import {endpoints} from '@hayamimi/core';
import {button, conditionCard, openTab, storedConditions, text} from '../app/steps';
import {answerPrompt} from '../support/phone';
import {expect, test} from '../support/test';
import {pressSetting, storedAccount} from './steps';

const UNLINKED = 'This account isn’t linked.';

test('Acceptance 9: Device switch', async ({createAccount, openPhone}) => {
  const account = await createAccount();
  await account.addCondition({keyword: 'Leica M6', priceMax: 300_000});
  await account.addCondition({keyword: 'ゲームボーイ', active: false});
  const oldPhone = await openPhone({account});
  await pressSetting(oldPhone, 'Link with Apple');
  await expect(text(oldPhone, UNLINKED)).toBeVisible();
  await answerPrompt(oldPhone, 'tester-1');
  await expect(text(oldPhone, /^Linked$/)).toBeVisible();
  await expect(text(oldPhone, UNLINKED)).toBeHidden();

  const newPhone = await openPhone();
  await button(newPhone, 'Already use Hayamimi? Sign in').click();
  await button(newPhone, 'Sign in with Apple').click();
  await answerPrompt(newPhone, 'tester-1');
  await expect(text(newPhone, 'Welcome back.')).toBeVisible();
  await button(newPhone, 'Close').click();
  await button(newPhone, 'Turn on alerts').click();
  await answerPrompt(newPhone, 'Allow');

  await openTab(newPhone, 'Conditions');
  await expect(conditionCard(newPhone, 'Leica M6')).toContainText('¥300,000');
  await expect(conditionCard(newPhone, 'Leica M6').getByRole('switch')).toBeChecked();
  await expect(conditionCard(newPhone, 'ゲームボーイ').getByRole('switch')).not.toBeChecked();
});

test('linking a sign-in that another account holds asks which to keep', async ({
  createAccount,
  openPhone,
  dev,
}) => {
  const [other, current] = [await createAccount('yearly'), await createAccount()];
  await other.api(endpoints.linkProvider, {
    body: await dev.issueIdentityToken('google', 'tester-2'),
  });
  for (const {api, accountId} of [other, current]) {
    await api(endpoints.linkProvider, {body: await dev.issueIdentityToken('apple', accountId)});
  }
  await other.addCondition({keyword: 'Contax T2'});
  await other.addCondition({keyword: 'Walkman'});
  await current.addCondition({keyword: 'Tamagotchi'});

  const phone = await openPhone({account: current});
  await pressSetting(phone, 'Link with Google');
  await answerPrompt(phone, 'Cancel');
  await button(phone, 'Link with Google').click();
  await answerPrompt(phone, 'tester-2');

  await expect(phone.getByRole('radio', {checked: true})).toContainText(
    /Pro · Yearly.*2 conditions/,
  );
  await expect(phone.getByRole('radio', {checked: false})).toContainText(/Free.*1 condition/);
  await expect(text(phone, 'Both accounts are linked to Apple.')).toBeVisible();
  await button(phone, 'Keep this account').click();

  await expect(text(phone, '3 / 300')).toBeVisible();
  expect((await storedAccount(current)).id).toBe(other.accountId);
  expect(await storedConditions(other)).toHaveLength(3);
});

test('signing out leaves the phone with an empty account, and ends its session', async ({
  createAccount,
  openPhone,
  dev,
}) => {
  const account = await createAccount('lifetime');
  await account.addCondition({keyword: 'Rolleiflex'});
  const body = await dev.issueIdentityToken('google', account.accountId);
  await account.api(endpoints.linkProvider, {body});
  const phone = await openPhone({account});

  await pressSetting(phone, 'Sign out');
  await button(phone.getByRole('dialog'), 'Sign out').click();

  await expect(text(phone, '0 / 5')).toBeVisible();
  await expect(button(phone, 'Sign out')).toBeHidden();
  await expect(storedAccount(account)).rejects.toMatchObject({code: 'unauthorized'});
});

test('deleting the account erases it, and says how to revoke Apple and stop billing', async ({
  createAccount,
  openPhone,
  dev,
}) => {
  const account = await createAccount('monthly');
  const proof = async () => ({body: await dev.issueIdentityToken('apple', account.accountId)});
  await account.api(endpoints.linkProvider, await proof());
  const phone = await openPhone({account});

  await pressSetting(phone, 'Delete account');
  await button(phone, 'Delete my account').click();
  await button(phone, 'Delete for good').click();

  await expect(text(phone, 'Your account is deleted')).toBeVisible();
  await expect(text(phone, 'Revoke your Apple sign-in')).toBeVisible();
  await expect(text(phone, 'Cancel your subscription')).toBeVisible();
  await button(phone, 'Done').click();
  await expect(text(phone, UNLINKED)).toBeVisible();

  const newcomer = await createAccount();
  expect(await newcomer.api(endpoints.linkProvider, await proof())).toMatchObject({
    status: 'linked',
  });
});
