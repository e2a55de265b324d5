import {endpoints, type Item} from '@hayamimi/core';
import {expect, type Locator, type Page} from '@playwright/test';
import type {TestAccount} from '../support/accounts';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string) =>
  scope.getByRole('button', {name, exact: true});

export const field = (scope: Scope, name: string) =>
  scope.getByRole('textbox', {name, exact: true});

/** Screens lower in the stack stay in the page, hidden. */
export const text = (scope: Scope, words: string | RegExp) =>
  scope.getByText(words).filter({visible: true});

export const itemCards = (scope: Scope) => scope.getByTestId('item-card').filter({visible: true});

export const conditionCard = (phone: Page, keyword: string) =>
  phone.getByTestId('condition-card').filter({hasText: keyword});

export const openTab = (phone: Page, name: string) => phone.getByRole('tab', {name}).click();

export async function search(phone: Page, keyword: string, label = 'Search all marketplaces') {
  await field(phone, label).fill(keyword);
  await field(phone, label).press('Enter');
}

export async function openEditor(phone: Page, keyword: string) {
  await conditionCard(phone, keyword).getByRole('button').click();
  await button(phone, 'Edit condition').click();
}

/** Holds until the menu opens. */
export async function longPress(card: Locator) {
  await card.hover();
  await card.page().mouse.down();
  await expect(card.page().getByRole('dialog')).toBeVisible();
  await card.page().mouse.up();
}

export const storedConditions = async ({api}: TestAccount) =>
  (await api(endpoints.listConditions)).conditions;

/** Device storage that holds these items as favourites. */
export function withFavourites(items: Item[]) {
  const favourites = items.map(snapshot => ({
    itemId: snapshot.id,
    snapshot,
    addedAt: '2026-01-01T00:00:00Z',
  }));
  return {favourites: JSON.stringify({version: 1, state: {favourites}})};
}
