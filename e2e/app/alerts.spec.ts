import {endpoints, MINUTE} from '@hayamimi/core';
import type {DevControls} from '../../dev/device/devControls';
import type {TestAccount} from '../support/accounts';
import {answerPrompt, banners} from '../support/phone';
import {expect, test} from '../support/test';
import {button, itemCards, text} from './steps';

const pushesOf = async (dev: DevControls, {accountId}: TestAccount, kind = 'new_listing') =>
  (await dev.getPushes(accountId)).filter(push => push.kind === kind);

test('Acceptance 2: Free alert delay', async ({createAccount, openPhone, dev}) => {
  const [account, pro] = await Promise.all([createAccount(), createAccount('lifetime')]);
  await account.addCondition({keyword: 'camera'});
  await pro.addCondition({keyword: 'metronome'});
  const phone = await openPhone({account});
  await expect(text(phone, 'Watching 1 condition')).toBeVisible();

  const listedAt = await dev.getTime();
  const {title} = await dev.listExample({keyword: 'camera', marketplace: 'A', format: 'fixed'});
  await dev.advanceClock(58 * 60);
  // A later listing's Pro alert shows that the backend has had its chance to send this one.
  await dev.listExample({keyword: 'metronome', marketplace: 'A', format: 'fixed'});
  await expect.poll(() => pushesOf(dev, pro)).toHaveLength(1);
  expect(await pushesOf(dev, account)).toEqual([]);
  expect((await account.api(endpoints.listMatches, {query: {}})).matches).toEqual([]);

  await dev.advanceClock(2 * 60);
  await expect(banners(phone)).toContainText(title);
  await expect(itemCards(phone)).toContainText(title);
  await expect.poll(() => pushesOf(dev, account)).toHaveLength(1);
  const [{sentAt}] = await pushesOf(dev, account);
  expect(Math.floor((Date.parse(sentAt) - listedAt.getTime()) / MINUTE)).toBe(60);
});

test('Acceptance 3: Pro alert speed', async ({createAccount, openPhone, dev}) => {
  const account = await createAccount('lifetime');
  await account.addCondition({keyword: 'camera'});
  const phone = await openPhone({account});
  await expect(text(phone, 'Watching 1 condition')).toBeVisible();

  const {title} = await dev.listExample({keyword: 'camera', priceJpy: 12_800, format: 'fixed'});
  await expect(banners(phone)).toContainText('¥12,800 · camera', {timeout: 20_000});
  await expect(itemCards(phone)).toContainText(/camera.*Found in \d+ seconds?/);
  await expect(phone.getByRole('tab', {name: 'Watch, 1 unread'})).toBeVisible();

  await banners(phone).click();
  await expect(phone.getByRole('heading', {name: 'Item'})).toBeVisible();
  await expect(text(phone, title)).toBeVisible();
  await button(phone, 'Back').click();
  await expect(text(phone, 'All caught up')).toBeVisible();
});

test('Acceptance 4: Auction end alert', async ({createAccount, openPhone, dev}) => {
  const account = await createAccount();
  await account.addCondition({keyword: 'sextant', auctionEndAlert: true, auctionMaxPrice: 5000});
  const phone = await openPhone({account});
  await expect(text(phone, 'Watching 1 condition')).toBeVisible();
  const auction = {
    keyword: 'sextant',
    marketplace: 'D',
    format: 'auction',
    endsInMinutes: 9,
  } as const;

  const first = await dev.listExample({...auction, priceJpy: 4800});
  await expect(banners(phone)).toContainText('¥4,800 · Ends in 9 min');
  await expect(itemCards(phone)).toContainText(/8m \d\ds left/);

  // The next auction's alert shows that the first was looked at again, and left alone.
  await dev.advanceClock(4 * 60);
  const next = await dev.listExample({...auction, priceJpy: 4000});
  await expect
    .poll(async () => (await pushesOf(dev, account, 'auction_ending')).map(push => push.itemId))
    .toEqual([first.id, next.id]);
});

test('with notifications denied, Watch links to settings and matches still arrive', async ({
  createAccount,
  openPhone,
  dev,
}) => {
  const account = await createAccount('lifetime');
  await account.addCondition({keyword: 'abacus'});
  const phone = await openPhone({account, permission: 'denied'});
  const {title} = await dev.listExample({keyword: 'abacus'});
  await expect(itemCards(phone)).toContainText(title);

  await button(phone, 'Open settings').click();
  await answerPrompt(phone, 'Allow');
  await expect(text(phone, 'Notifications are off')).toBeHidden();
});

test('the feed holds still when a match arrives, and scrolls to its end', async ({
  createAccount,
  openPhone,
  dev,
}) => {
  const account = await createAccount('lifetime');
  await account.addCondition({keyword: 'kokeshi'});
  const doll = (number: number) => ({
    marketplace: 'A' as const,
    nativeId: `doll${number}`,
    title: `Kokeshi doll #${number}.`,
    priceJpy: 900,
  });
  await dev.list(Array.from({length: 60}, (_, index) => doll(index)));
  const readFeed = (cursor?: string | null) =>
    account.api(endpoints.listMatches, {query: {cursor}});
  const readLastPage = async () => (await readFeed((await readFeed()).nextCursor)).matches;
  await expect.poll(readLastPage).toHaveLength(10);

  const phone = await openPhone({account, permission: 'denied'});
  const feed = phone.getByTestId('matches');
  const reading = text(phone, (await readFeed()).matches[4].item.title);
  await expect(reading).toBeVisible();
  await feed.evaluate(
    list => new Promise(done => Object.assign(list, {onscroll: done, scrollTop: 400})),
  );
  const place = await reading.boundingBox();

  await dev.list([doll(60)]);
  await expect(button(phone, '1 new match')).toBeVisible();
  expect(await reading.boundingBox()).toEqual(place);

  const oldest = text(phone, (await readLastPage()).at(-1)!.item.title);
  await expect(async () => {
    await feed.evaluate(list => (list.scrollTop = list.scrollHeight));
    expect(await oldest.count()).toBe(1);
  }).toPass({intervals: [50]});

  await button(phone, '1 new match').click();
  await expect(text(phone, doll(60).title)).toBeInViewport();
});
