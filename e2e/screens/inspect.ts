import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Waits for photos to load, and for the app's finite animations to end. */
export const waitUntilStable = (phone: Page) =>
  phone.waitForFunction(
    () =>
      document
        .getAnimations()
        // A notification's animation lasts for as long as it is on screen.
        .filter(each => !(each.effect as KeyframeEffect).target?.closest('.banners'))
        .every(
          each => each.playState !== 'running' || each.effect?.getTiming().iterations === Infinity,
        ) && Array.from(document.images).every(image => image.complete),
  );

export async function expectAccessible(phone: Page, screen: string) {
  await waitUntilStable(phone);
  const {violations} = await new AxeBuilder({page: phone})
    .options({runOnly: WCAG, resultTypes: ['violations']})
    .exclude('.banners')
    .setLegacyMode()
    .analyze();
  const found = violations.flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(found, `accessibility of ${screen}`).toEqual([]);
}
