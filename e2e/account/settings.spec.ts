import {CONSOLE_CODE_LIFETIME_MS, HOUR, SECOND} from '@hayamimi/core';
import {button, field, openTab, text} from '../app/steps';
import {answerPrompt, banners} from '../support/phone';
import {expect, test} from '../support/test';
import {pressSetting, storedAccount} from './steps';

const hourInTokyo = (time: number) => new Date(time + 9 * HOUR).toISOString().slice(11, 13);

test('a test alert arrives with sound, and without it in quiet hours', async ({
  createAccount,
  openPhone,
  dev,
}) => {
  const account = await createAccount();
  const phone = await openPhone({account, permission: 'denied'});
  await openTab(phone, 'Settings');
  await expect(button(phone, 'Send a test alert')).toBeDisabled();
  await button(phone, 'Allow').click();
  await answerPrompt(phone, 'Allow');
  await button(phone, 'Send a test alert').click();
  await expect(banners(phone)).toContainText('Test alert');
  await expect(banners(phone).getByLabel('Without sound')).toBeHidden();
  await banners(phone).click();

  const now = Number(await dev.getTime());
  const [from, until] = [hourInTokyo(now - HOUR), hourInTokyo(now + 2 * HOUR)];
  const hours = phone.getByRole('radiogroup', {name: 'Hour'});
  await phone.getByRole('switch', {name: 'Quiet hours'}).click();
  await phone.getByRole('button', {name: '23:00 – 07:00'}).click();
  await hours.getByRole('radio', {name: from}).click();
  await openTab(phone, 'Until');
  await hours.getByRole('radio', {name: from}).click();
  await expect(button(phone, 'Save')).toBeDisabled();
  await hours.getByRole('radio', {name: until}).click();
  await button(phone, 'Save').click();
  await button(phone, 'Send a test alert').click();
  await banners(phone).getByLabel('Without sound').click();

  await phone.getByRole('switch', {name: 'Alerts'}).click();
  await expect
    .poll(async () => (await storedAccount(account)).notifications)
    .toEqual({
      enabled: false,
      quietHours: {start: `${from}:00`, end: `${until}:00`},
      timeZone: 'Asia/Tokyo',
    });

  await phone.context().setOffline(true);
  await phone.getByRole('switch', {name: 'Alerts'}).click();
  await expect(text(phone, 'can’t be reached')).toBeVisible();
  await expect(phone.getByRole('switch', {name: 'Alerts'})).not.toBeChecked();
});

test('the console code can be sent by mail and SMS, and expires', async ({
  createAccount,
  openPhone,
  dev,
}) => {
  const phone = await openPhone({account: await createAccount()});
  await pressSetting(phone, 'Sign-in code');
  await expect(field(phone, 'Sign-in code')).toHaveValue(/^\w{8}$/);
  await expect(text(phone, /(9|10)m \d\ds left/)).toBeVisible();
  const code = await field(phone, 'Sign-in code').inputValue();

  await field(phone, 'Email address').fill('name@');
  await button(phone, 'Send the code').click();
  await expect(text(phone, 'Enter an email address')).toBeVisible();
  await field(phone, 'Email address').fill('name@example.com');
  await button(phone, 'Send the code').click();
  await button(phone, 'Close').click();
  await phone.getByRole('radio', {name: 'SMS'}).click();
  await field(phone, 'Mobile number').fill('090-0000-0000');
  await button(phone, 'Send the code').click();
  await expect
    .poll(async () => (await dev.getInbox()).slice(0, 2))
    .toMatchObject([
      {channel: 'sms', to: '+819000000000', text: expect.stringContaining(code)},
      {channel: 'mail', to: 'name@example.com', text: expect.stringContaining(code)},
    ]);

  await dev.advanceClock(CONSOLE_CODE_LIFETIME_MS / SECOND);
  // The app reads the server's clock when it comes to the front.
  await phone.locator('html').dispatchEvent('visibilitychange');
  await expect(text(phone, 'This code has expired.')).toBeVisible();
  await expect(button(phone, 'Send the code')).toBeDisabled();
  await button(phone, 'Get a new code').click();
  await expect(field(phone, 'Sign-in code')).toHaveValue(new RegExp(`^(?!${code})\\w{8}$`));
});

test('the phone sees a browser sign in with its code, and can sign it out', async ({
  createAccount,
  openPhone,
  request,
  backend,
}) => {
  const account = await createAccount();
  const phone = await openPhone({account});
  await pressSetting(phone, 'Sign-in code');
  const code = await field(phone, 'Sign-in code').inputValue();
  await request.post(`${backend.apiUrl}/v1/console-sessions`, {
    data: {code},
    failOnStatusCode: true,
  });

  await expect(text(phone, 'Your computer is signed in')).toBeVisible();
  await button(phone, 'Done').click();
  await pressSetting(phone, 'Sign out of every browser');
  await expect(text(phone, 'Every browser is signed out.')).toBeVisible();
  expect(await storedAccount(account)).toMatchObject({consoleSessionCount: 0});
});

test('support checks the form, keeps a message that failed, and marks Pro as priority', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone({account: await createAccount('monthly')});
  await pressSetting(phone, 'Contact support');
  await button(phone, 'Send message').click();
  await expect(phone.getByRole('alert')).toContainText([
    'Enter an email address',
    'Write a message.',
  ]);

  await field(phone, 'Your email address').fill('name@example.com');
  await field(phone, 'How can we help?').fill('An alert came late.');
  await phone.route('**/v1/support', route => route.abort(), {times: 1});
  await button(phone, 'Send message').click();
  await expect(text(phone, 'can’t be reached')).toBeVisible();
  await button(phone, 'Back').click();
  await button(phone, 'Keep editing').click();

  await button(phone, 'Send message').click();
  await expect(text(phone, 'Sent as a priority message')).toBeVisible();
});
