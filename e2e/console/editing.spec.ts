import {
  button,
  cells,
  expect,
  expectStored,
  paste,
  press,
  test,
  type,
  withConditions,
} from './support';

test('every field can be filled in from the keyboard', async ({page, signIn, createAccount}) => {
  const account = await createAccount();
  await signIn(account);
  const pickLast = async (...closingKeys: string[]) => {
    await press(page, 'Enter');
    await expect(page.locator('[role^=menuitem]').first()).toBeFocused();
    await press(page, 'End');
    await expect(page.locator('[role^=menuitem]').last()).toBeFocused();
    await press(page, 'Enter', ...closingKeys);
    await expect(page.locator('[data-cursor] button')).toBeFocused();
    await press(page, 'ArrowRight');
  };

  await button(page, 'Add condition').click();
  await type(page, 'Nikon F3', 'Tab');
  await type(page, 'junk, box only', 'Tab');
  await type(page, '５０００', 'Tab');
  await type(page, '¥40,000', 'Tab');
  await pickLast('Escape');
  await pickLast();
  await pickLast('Escape');
  await press(page, 'Space', 'Tab');
  await type(page, '30000', 'Enter', 'Home', 'ArrowRight', 'Enter', 'ArrowRight', 'F2');
  await type(page, ' HP', 'Enter');

  await expectStored(account, [
    {
      keyword: 'Nikon F3 HP',
      excludeWords: ['junk', 'box only'],
      priceMin: 5000,
      priceMax: 40000,
      conditions: ['junk'],
      category: 'other',
      marketplaces: ['A', 'B', 'C'],
      auctionEndAlert: true,
      auctionMaxPrice: 30000,
      active: false,
    },
  ]);
});

test('cells can be edited with the mouse', async ({page, signIn, createAccount}) => {
  const account = await withConditions(
    await createAccount(),
    'keyword,markets',
    'lens,A',
    'film,A',
  );
  await signIn(account);
  await cells(page, 'keyword').last().dblclick();
  await page.getByRole('textbox', {name: 'Keyword: film'}).fill('slide film');
  await cells(page, 'category').first().click();
  await page.getByRole('menuitemradio', {name: 'Cameras'}).click();
  await cells(page, 'marketplaces').first().click();
  await page.getByRole('menuitemcheckbox', {checked: true}).click();
  await expect(page.getByRole('alert')).toHaveText('Choose at least one marketplace.');
  await page.getByRole('switch', {name: 'Active: slide film'}).click();

  await expectStored(account, [
    {category: 'camera', marketplaces: ['A']},
    {keyword: 'slide film', active: false},
  ]);
});

test('an invalid value shows its error on the cell and is not saved', async ({
  page,
  signIn,
  createAccount,
}) => {
  const account = await withConditions(await createAccount(), 'keyword,min', 'lens,3000', 'film,');
  await signIn(account);
  const max = cells(page, 'priceMax').first();
  await max.click();
  await type(page, '1000', 'Enter');
  await expect(max.getByRole('alert')).toContainText('cannot be above the maximum');

  await cells(page, 'keyword').last().click();
  await expect(max.getByRole('textbox')).toHaveValue('1000');
  await press(page, 'Escape');
  await expect(max).toHaveText('–');
  await expectStored(account, [{priceMax: null, version: 1}, {}]);
});

test('the keys of a Japanese input method neither save nor move', async ({
  page,
  signIn,
  createAccount,
}) => {
  const account = await withConditions(await createAccount(), 'lens', 'film');
  await signIn(account);
  await cells(page, 'keyword').first().click();
  const browser = await page.context().newCDPSession(page);
  for (const text of ['k', 'かめら', 'カメラ']) {
    await browser.send('Input.imeSetComposition', {
      text,
      selectionStart: 0,
      selectionEnd: text.length,
    });
  }
  for (const key of ['ArrowDown', 'Tab', 'Escape', 'Enter']) {
    await browser.send('Input.dispatchKeyEvent', {
      type: 'rawKeyDown',
      key,
      windowsVirtualKeyCode: 229,
    });
  }
  await browser.send('Input.insertText', {text: 'カメラ'});
  await expect(page.getByRole('textbox', {name: 'Keyword: lens'})).toHaveValue('カメラ');

  await press(page, 'Enter');
  await expectStored(account, [{keyword: 'カメラ', version: 2}, {keyword: 'film'}]);
});

test('a pasted column of prices fills the cells below, or none of them', async ({
  page,
  signIn,
  createAccount,
}) => {
  const account = await withConditions(await createAccount(), 'lens', 'film', 'flash');
  await signIn(account);
  await cells(page, 'priceMax').nth(1).click();
  await paste(page, '500\r\ncheap\r\n');
  await expect(page.getByRole('alert')).toContainText('because of the value for “flash”');
  await expect(cells(page, 'priceMax')).toHaveText(['–', '–', '–']);
  await paste(page, '1,000\r\n2,000\r\n');
  await expectStored(account, [{priceMax: null}, {priceMax: 1000}, {priceMax: 2000}]);
});

test('a pasted column of excluded words fills the cells, including a blank last one', async ({
  page,
  signIn,
  createAccount,
}) => {
  const account = await withConditions(
    await createAccount(),
    'keyword,exclude',
    'lens,',
    'film,expired',
  );
  await signIn(account);
  await cells(page, 'excludeWords').first().click();
  await paste(page, 'junk|mould\r\n\r\n');
  await expectStored(account, [{excludeWords: ['junk', 'mould']}, {excludeWords: []}]);
});

test('typing continues in a row that no longer matches the filter', async ({
  page,
  signIn,
  createAccount,
}) => {
  const account = await withConditions(await createAccount(), 'nikon F3', 'nikon FM2');
  await signIn(account);
  await page.getByRole('searchbox').fill('nikon');
  await cells(page, 'keyword').first().click();
  await type(page, 'canon A1', 'Tab');
  await type(page, 'junk', 'Enter');
  await expectStored(account, [
    {keyword: 'canon A1', excludeWords: ['junk']},
    {keyword: 'nikon FM2', excludeWords: []},
  ]);
});

test('closing the tab with typed text asks for confirmation', async ({
  page,
  signIn,
  createAccount,
}) => {
  await signIn(await createAccount());
  await button(page, 'Add condition').click();
  await type(page, 'lens');
  const [dialog] = await Promise.all([
    page.waitForEvent('dialog'),
    page.close({runBeforeUnload: true}),
  ]);
  expect(dialog.type()).toBe('beforeunload');
  await dialog.dismiss();
});
