import {endpoints} from '@hayamimi/core';
import type {Page} from '@playwright/test';
import {openTab} from '../app/steps';
import type {TestAccount} from '../support/accounts';

export const storedAccount = ({api}: TestAccount) => api(endpoints.getAccount);

/** Presses the row of Settings whose words include `name`. */
export async function pressSetting(phone: Page, name: string) {
  await openTab(phone, 'Settings');
  await phone.getByRole('button', {name}).click();
}
