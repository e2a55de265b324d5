import {expect, test} from './support/test';

test('the preview leads a newcomer to their first alert', async ({page, previewUrl}) => {
  await page.goto(previewUrl);
  const phone = page.frameLocator('iframe');
  await phone.getByRole('button', {name: 'Turn on alerts'}).click();
  await phone.getByRole('button', {name: 'Allow', exact: true}).click();
  for (const name of ['Watch “camera” for me', 'List a “camera”', 'Skip the hour']) {
    await page.getByRole('button', {name}).click();
  }
  await phone.getByRole('article').first().click();
  await expect(phone.getByRole('button', {name: 'Price trend'})).toBeVisible();
  await expect(page.getByText('That’s the whole path.')).toBeVisible();

  await phone.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Offline'}).click();
  await expect(phone.getByText('You’re offline.')).toBeVisible();
  await page.getByRole('button', {name: '日本語'}).click();
  await expect(phone.getByText('オフラインです。')).toBeVisible();
});
