import {DAY} from '@hayamimi/core';
import type {Locator, Page} from '@playwright/test';
import {chunk} from 'es-toolkit';
import sharp from 'sharp';
import type {DevControls} from '../../dev/device/devControls';
import {button, itemCards, openTab, search, text} from '../app/steps';
import {answerPrompt} from '../support/phone';
import {expect, test} from '../support/test';

const LINES = ['Highest', 'Average', 'Lowest'];

/** One on sale at ¥8,000, and three sales around ¥10,000 in each of the given weeks. */
async function stock(dev: DevControls, keyword: string, weeksAgo: number[]) {
  const now = Number(await dev.getTime());
  const sales = weeksAgo.flatMap(weeks =>
    [9000, 10_000, 11_000].map(priceJpy => {
      const soldAt = new Date(now - weeks * 7 * DAY).toISOString();
      const nativeId = `${keyword}-${weeks}-${priceJpy}`;
      return {nativeId, priceJpy, status: 'sold' as const, soldAt, listedAt: soldAt};
    }),
  );
  const listings = [...sales, {nativeId: keyword, priceJpy: 8000}];
  await dev.list(listings.map(each => ({marketplace: 'A', title: `${keyword} camera`, ...each})));
}

async function pressPriceTrend(phone: Page, keyword: string) {
  await openTab(phone, 'Search');
  await search(phone, keyword);
  await itemCards(phone).click();
  await phone.getByRole('button', {name: 'Price trend'}).click();
}

const colorInLegend = (phone: Page, line: string) =>
  phone
    .getByText(line, {exact: true})
    .evaluate(label => getComputedStyle(label.previousElementSibling!).backgroundColor);

/** The lines whose pixels lie in one column of the canvas, from top to bottom. */
async function linesDrawnAt(chart: Locator, shareOfWidth: number) {
  const picture = sharp(await chart.locator('canvas').screenshot()).removeAlpha();
  const {width, height} = await picture.metadata();
  const column = picture.extract({
    left: Math.round(width * shareOfWidth),
    top: 0,
    width: 1,
    height,
  });
  const pixels = chunk([...(await column.raw().toBuffer())], 3).map(
    rgb => `rgb(${rgb.join(', ')})`,
  );
  const colors = await Promise.all(LINES.map(line => colorInLegend(chart.page(), line)));
  return [...new Set(pixels)].flatMap(pixel => LINES[colors.indexOf(pixel)] ?? []);
}

test('Acceptance 10: Price analysis gate', async ({createAccount, openPhone, dev}) => {
  await stock(dev, 'Hexar', [11, 10, 9, 8, 7, 4, 3, 2, 1]);
  const phone = await openPhone({account: await createAccount()});

  await pressPriceTrend(phone, 'Hexar');
  await expect(phone.getByRole('heading', {name: 'Hayamimi Pro'})).toBeVisible();
  await button(phone, 'Start 7-day free trial').click();
  await answerPrompt(phone, 'Buy');

  const chart = phone.getByRole('slider', {name: 'Prices by week'});
  // Halfway between two weeks, where there is no dot and only a line can be.
  await expect.poll(() => linesDrawnAt(chart, 0.25)).toEqual(LINES);
  expect(await linesDrawnAt(chart, 0.5), 'weeks without sales').toEqual([]);
  await expect(text(phone, /^27 sales in 12 weeks$/)).toBeVisible();
  await expect(text(phone, '20% below the going price')).toBeVisible();
  await expect(phone.getByRole('link').first()).toContainText('Hexar camera');

  await expect(chart).toHaveAttribute(
    'aria-valuetext',
    /3 sales, Lowest ¥9,000, Average ¥10,000, Highest ¥11,000/,
  );
  await chart.click();
  await expect(text(phone, 'No sales')).toBeVisible();
});

test('too few sales say so, and the keyword can be changed', async ({
  createAccount,
  openPhone,
  dev,
}) => {
  await stock(dev, 'Klasse', [1]);
  await stock(dev, 'Natura', [2, 1]);
  const account = await createAccount('monthly');
  const phone = await openPhone({account});
  await pressPriceTrend(phone, 'Klasse');
  await expect(text(phone, 'Not enough data.')).toBeVisible();

  await search(phone, ' ', 'Keyword to analyse');
  await expect(text(phone, 'Enter a keyword.')).toBeVisible();
  await search(phone, 'Natura', 'Keyword to analyse');
  await expect(text(phone, /^6 sales in 12 weeks$/)).toBeVisible();

  await dev.setPlan(account.accountId, 'none');
  await expect(text(phone, 'This needs Hayamimi Pro.')).toBeVisible();
});
