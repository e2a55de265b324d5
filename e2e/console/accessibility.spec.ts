import {AxeBuilder} from '@axe-core/playwright';
import {button, cells, chooseFile, expect, press, test, type, withConditions} from './support';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

for (const colorScheme of ['light', 'dark'] as const) {
  test(`an accessibility scan finds nothing in the ${colorScheme} console`, async ({
    page,
    consoleUrl,
    signIn,
    createAccount,
  }) => {
    const scanWith = async (text: string) => {
      await expect(page.getByText(text)).toBeVisible();
      const {violations} = await new AxeBuilder({page}).withTags(WCAG).setLegacyMode().analyze();
      expect(violations.flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`))).toEqual(
        [],
      );
    };
    await page.emulateMedia({colorScheme, reducedMotion: 'reduce'});
    await page.goto(consoleUrl);
    await scanWith('Sign in with Apple');

    await signIn(
      await withConditions(await createAccount(), 'keyword,active', 'lens,true', 'film,false'),
    );
    await cells(page, 'conditions').first().click();
    await scanWith('Tick none to accept any.');

    await cells(page, 'select').last().click();
    await cells(page, 'priceMax').last().click();
    await type(page, 'cheap', 'Enter');
    await scanWith('Enter a price in whole yen');
    await press(page, 'Escape');

    await button(page, 'Reprice').click();
    await scanWith('Reprice 1 condition');
    await press(page, 'Escape');

    await chooseFile(page, 'keyword,max,memo\nlens,5\nfilm,\nflash,\n,1');
    await scanWith('Import 2 conditions');
  });
}
