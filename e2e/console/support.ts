import {endpoints, type Condition, type ConditionDraft} from '@hayamimi/core';
import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import type {TestAccount} from '../support/accounts';
import {test as base, expect} from '../support/test';

/** `signIn` opens the console in `page`, the way a person does. */
export const test = base.extend<{signIn(account: TestAccount): Promise<void>}>({
  page: async ({page}, provide) => {
    const uncaught: Error[] = [];
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await provide(page.on('pageerror', error => uncaught.push(error)));
    expect(uncaught, 'errors that the console did not catch').toEqual([]);
  },

  signIn: ({page, consoleUrl}, provide) =>
    provide(async account => {
      await page.goto(consoleUrl);
      await enterCode(page, (await account.api(endpoints.issueConsoleCode)).code);
      await expect(page.getByText('All changes saved')).toBeVisible();
    }),
});

export {expect};

export async function enterCode(page: Page, code: string) {
  await page.getByLabel('Code from the app').fill(code);
  await page.keyboard.press('Enter');
}

export const button = (page: Page, name: string) => page.getByRole('button', {name, exact: true});

export const cells = (page: Page, column: keyof ConditionDraft | 'select') =>
  page.locator(`[role=gridcell][data-column=${column}]`);

export async function press(page: Page, ...keys: string[]) {
  for (const key of keys) {
    await page.keyboard.press(key);
  }
}

/** Types over the cell that has the cursor, then presses the keys. */
export async function type(page: Page, text: string, ...keys: string[]) {
  await page.keyboard.type(text);
  await press(page, ...keys);
}

export async function paste(page: Page, text: string) {
  await page.evaluate(copied => navigator.clipboard.writeText(copied), text);
  await press(page, 'ControlOrMeta+v');
}

export async function chooseFile(page: Page, content: string | Buffer, name = 'conditions.csv') {
  await button(page, 'Paste or import').click();
  const file = {name, mimeType: 'text/csv', buffer: Buffer.from(content)};
  await page.locator('input[type=file]').setInputFiles(file);
}

export async function download(page: Page, buttonName: string) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, buttonName).click(),
  ]);
  return readFile(await file.path(), 'utf8');
}

export async function withConditions(account: TestAccount, ...lines: string[]) {
  const body = Buffer.from(lines.join('\n'));
  const {errors} = await account.api(endpoints.importConditions, {query: {}, body});
  expect(errors).toEqual([]);
  return account;
}

export const editElsewhere = (
  account: TestAccount,
  seen: Condition,
  change: Partial<ConditionDraft>,
) => account.api(endpoints.saveCondition, {params: {id: seen.id}, body: {...seen, ...change}});

export const expectStored = (account: TestAccount, expected: Partial<Condition>[]) =>
  expect
    .poll(async () => (await account.api(endpoints.listConditions)).conditions)
    .toMatchObject(expected);
