import {endpoints} from '@hayamimi/core';
import {button, enterCode, expect, test} from './support';

test('a code works once, however it is typed, and signing out leaves nothing behind', async ({
  page,
  consoleUrl,
  createAccount,
}) => {
  const [account, next] = [await createAccount(), await createAccount()];
  await account.addCondition({keyword: 'lens'});
  const {code} = await account.api(endpoints.issueConsoleCode);
  await page.goto(consoleUrl);
  await enterCode(page, code.slice(1));
  await expect(page.getByRole('alert')).toHaveText('The code has 8 characters.');
  await enterCode(page, `${code.slice(0, 4).toLowerCase()}　${code.slice(4)}`);
  await page.getByRole('switch', {name: 'Active: lens'}).click();

  await button(page, 'Account').click();
  await page.getByRole('menuitem', {name: 'Sign out'}).click();
  await expect(page.getByText('You are signed out.')).toBeVisible();
  await enterCode(page, code);
  await expect(page.getByRole('alert')).toContainText('wrong, used or expired');

  await enterCode(page, (await next.api(endpoints.issueConsoleCode)).code);
  await expect(page.getByText('Create a condition to start watching.')).toBeVisible();
  await expect(button(page, 'Undo last change')).toBeDisabled();
});

test('a linked provider signs in, and the app can end the session', async ({
  page,
  consoleUrl,
  dev,
  createAccount,
}) => {
  // Other tests link the two testers, so this one signs in as somebody of its own.
  const subject = 'console-tester';
  await page.route('**/dev/identity-tokens', route =>
    route.continue({postData: {...route.request().postDataJSON(), subject}}),
  );
  const signInWith = async (provider: string) => {
    await button(page, `Sign in with ${provider}`).click();
    await button(page, 'tester-1').click();
  };
  const account = await createAccount();
  await account.addCondition({keyword: 'lens'});
  await account.api(endpoints.linkProvider, {body: await dev.issueIdentityToken('apple', subject)});
  await page.goto(consoleUrl);

  await signInWith('Google');
  await expect(page.getByRole('alert')).toContainText('Google account is not linked');
  await signInWith('Apple');
  await expect(page.getByText('1 of 5 active')).toBeVisible();

  await account.api(endpoints.endConsoleSessions);
  await expect(page.getByText('Your session has ended.')).toBeVisible();
});

test('the account can be deleted, after a confirmation', async ({page, signIn, createAccount}) => {
  const account = await createAccount('monthly');
  await signIn(account);
  await button(page, 'Account').click();
  await page.getByRole('menuitem', {name: 'Delete account'}).click();
  await expect(page.getByText('does not stop your subscription')).toBeVisible();
  await expect(button(page, 'Delete account')).toBeDisabled();
  await page.getByLabel('I understand').check();
  await button(page, 'Delete account').click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(account.api(endpoints.getAccount)).rejects.toMatchObject({code: 'unauthorized'});
});

test.describe('in a Japanese browser', () => {
  test.use({locale: 'ja-JP'});

  test('everything is in Japanese until English is chosen', async ({
    page,
    consoleUrl,
    createAccount,
  }) => {
    const {code} = await (await createAccount()).api(endpoints.issueConsoleCode);
    await page.goto(consoleUrl);
    await expect(page.getByRole('contentinfo')).toContainText('独立したアプリです');
    await page.getByLabel('アプリに表示されたコード').fill(code);
    await button(page, 'サインイン').click();
    await button(page, '貼り付け・取り込み').click();
    await page.getByLabel('表計算ソフトの行を貼り付け').fill('キーワード\t状態\nレンズ\t極上');
    await button(page, 'プレビュー').click();
    await expect(page.getByText('商品の状態「極上」は使えません')).toBeVisible();
    await button(page, '閉じる').click();

    await button(page, '言語').click();
    await page.getByRole('menuitemradio', {name: 'English'}).click();
    await page.reload();
    await expect(page.getByRole('contentinfo')).toContainText('not affiliated');
  });
});
