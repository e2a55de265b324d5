import {endpoints} from '@hayamimi/core';
import {button, text} from '../app/steps';
import {answerPrompt} from '../support/phone';
import {expect, test} from '../support/test';
import {pressSetting, storedAccount} from './steps';

test('a cancelled or failed purchase changes nothing, and a paid one gives Pro', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone({account});
  await pressSetting(phone, 'Upgrade to Pro');
  await expect(phone.getByRole('radio')).toContainText([
    /Monthly.*7-day free trial.*¥980/,
    /Yearly.*Save 33%.*¥7,800/,
    /Lifetime.*¥19,800/,
  ]);
  await expect(text(phone, 'Free for 7 days, then ¥980 a month until you cancel.')).toBeVisible();
  await button(phone, 'Terms of use').click();
  await expect(text(phone, 'Paying for Pro')).toBeVisible();
  await button(phone, 'Back').click();

  await button(phone, 'Start 7-day free trial').click();
  await answerPrompt(phone, 'Cancel');
  await expect(button(phone, 'Start 7-day free trial')).toBeEnabled();
  await expect(text(phone, 'didn’t go through')).toBeHidden();

  await button(phone, 'Start 7-day free trial').click();
  await answerPrompt(phone, 'Fail the payment');
  await expect(text(phone, 'didn’t go through')).toBeVisible();
  expect(await storedAccount(account)).toMatchObject({tier: 'free'});

  await phone.getByRole('radio', {name: 'Yearly'}).click();
  await button(phone, 'Subscribe').click();
  await answerPrompt(phone, 'Buy');
  await expect(text(phone, 'You have Hayamimi Pro')).toBeVisible();
  expect(await storedAccount(account)).toMatchObject({tier: 'pro', proSource: 'yearly'});
});

test('a purchase that never reached the server is redeemed at the next start', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone({account});
  await phone.route('**/v1/purchases', route => route.abort());
  await pressSetting(phone, 'Upgrade to Pro');
  await button(phone, 'Start 7-day free trial').click();
  await answerPrompt(phone, 'Buy');
  await expect(text(phone, 'The store has your purchase.')).toBeVisible();
  await expect(button(phone, 'Start 7-day free trial')).toBeDisabled();
  expect(await storedAccount(account)).toMatchObject({tier: 'free'});

  await phone.unrouteAll();
  await phone.reload();
  await expect.poll(() => storedAccount(account)).toMatchObject({proSource: 'monthly'});
});

test('restoring gives Pro only for a purchase that no other account holds', async ({
  createAccount,
  openPhone,
  dev,
}) => {
  const [account, holder] = [await createAccount(), await createAccount()];
  const storeAccount = account.accountId;
  const phone = await openPhone({account, storeAccount});
  await pressSetting(phone, 'Upgrade to Pro');
  await button(phone, 'Restore purchases').click();
  await expect(text(phone, 'no Hayamimi purchase to restore')).toBeVisible();

  await holder.api(endpoints.redeemPurchase, {body: await dev.buy(storeAccount, 'lifetime')});
  await button(phone, 'Restore purchases').click();
  await expect(text(phone, 'belongs to another account')).toBeVisible();

  await holder.api(endpoints.deleteAccount);
  await button(phone, 'Restore purchases').click();
  await expect(text(phone, 'You have Hayamimi Pro')).toBeVisible();
});
