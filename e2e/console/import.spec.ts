import Encoding from 'encoding-japanese';
import {
  button,
  cells,
  chooseFile,
  download,
  expect,
  expectStored,
  paste,
  test,
  withConditions,
} from './support';

test('Acceptance 8: CSV import', async ({page, signIn, createAccount, openPhone}) => {
  const account = await createAccount();
  const phone = await openPhone({account});
  await phone.getByRole('tab', {name: 'Conditions'}).click();
  await signIn(account);
  await expect(page.getByText('Create a condition to start watching.')).toBeVisible();

  const header = 'keyword,exclude,min,max,conditions,category,markets,active';
  await chooseFile(
    page,
    `${header}\nRolleiflex,,,,,,A,true\n,,,,,,A,true\nゲームボーイ,,,,,,B,true\n`,
  );
  const refusal = page.getByRole('listitem').filter({hasText: 'Refused'});
  await expect(refusal).toHaveText(/Line 3.*Enter a keyword/);
  await expectStored(account, []);
  await button(page, 'Import 2 conditions').click();

  await expect(page.getByRole('heading', {name: '2 conditions imported'})).toBeVisible();
  await expect(refusal).toHaveText(/Line 3/);
  await button(page, 'Done').click();
  await expect(cells(page, 'keyword')).toHaveText(['Rolleiflex', 'ゲームボーイ']);
  await expect(phone.getByText('Rolleiflex')).toBeVisible();
  await expect(phone.getByText('ゲームボーイ')).toBeVisible();

  await phone.getByRole('switch', {name: 'Rolleiflex'}).click();
  await expect(page.getByRole('switch', {name: 'Active: Rolleiflex'})).not.toBeChecked();
});

test('an export that was edited in Japanese Excel updates, and doubles nothing', async ({
  page,
  signIn,
  createAccount,
}) => {
  const account = await withConditions(
    await createAccount(),
    'keyword,max',
    'ニコン F3,40000',
    '=LOVE 生写真,3000',
  );
  await signIn(account);
  const exported = await download(page, 'Export CSV');
  expect(exported).toMatch(/^\ufeffkeyword,/);

  const edited = exported.slice(1).replace('40000', '"\\35,000"');
  const saved = Buffer.from(Encoding.convert(edited, {from: 'UNICODE', to: 'SJIS', type: 'array'}));
  await chooseFile(page, saved);
  await expect(page.getByRole('listitem')).toHaveText([/Updated.*¥40,000 → ¥35,000/, /Unchanged/]);
  await button(page, 'Import 1 condition').click();
  await expect(cells(page, 'priceMax')).toHaveText(['¥35,000', '¥3,000']);
  await expectStored(account, [{keyword: 'ニコン F3'}, {keyword: '=LOVE 生写真'}]);

  await chooseFile(page, saved);
  await expect(button(page, 'Nothing to import')).toBeDisabled();
});

test('pasted rows are previewed, and an update can be added instead', async ({
  page,
  signIn,
  createAccount,
}) => {
  const account = await withConditions(await createAccount(), 'lens', 'film', 'flash', 'strap');
  await signIn(account);
  await paste(page, 'keyword\tmax\tmemo\nlens\t5,000\tsoon\ntripod\t\t\n');
  await expect(page.getByText('Unknown columns are ignored: memo.')).toBeVisible();

  await button(page, 'Add as new instead').click();
  await expect(page.getByRole('listitem')).toHaveText([
    /lens.*Keyword already used/,
    /tripod.*Left inactive/,
  ]);
  await expect(page.getByText('Line 2 adds another condition')).toBeVisible();
  await button(page, 'Import 2 conditions').click();
  await expectStored(account, [
    {priceMax: null},
    {},
    {},
    {},
    {keyword: 'lens', priceMax: 5000},
    {active: false},
  ]);
});

test('the template imports as it is, and a workbook or a huge file is turned away', async ({
  page,
  signIn,
  createAccount,
}) => {
  await signIn(await createAccount());
  await chooseFile(page, Buffer.alloc(6_000_000, 'a'));
  await expect(page.getByRole('alert')).toContainText('at most 5 MB');
  await button(page, 'Cancel').click();

  await chooseFile(page, Buffer.from('504b030414000600', 'hex'), 'list.xlsx');
  await expect(page.getByRole('alert')).toContainText('Save it as CSV');
  const template = await download(page, 'Download template');
  await button(page, 'Cancel').click();

  await chooseFile(page, template);
  await button(page, 'Import 2 conditions').click();
  await expect(cells(page, 'category')).toHaveText(['Cameras', 'Games']);
});

test('a file dropped anywhere is previewed', async ({page, signIn, createAccount}) => {
  await signIn(await createAccount());
  const dataTransfer = await page.evaluateHandle(() => {
    const dragged = new DataTransfer();
    dragged.items.add(new File(['lens'], 'list.csv'));
    return dragged;
  });
  await page.getByRole('grid').dispatchEvent('drop', {dataTransfer});
  await expect(page.getByRole('dialog', {name: 'Preview of list.csv'})).toContainText('lens');
});
