import {endpoints} from '@hayamimi/core';
import {conditionCard, itemCards, longPress, storedConditions, withFavourites} from '../app/steps';
import {banners} from '../support/phone';
import {openSampleAccount, startGuide, type Tour} from './guide';

const KEYWORDS = [
  'Leica M6',
  'ニコン F3',
  'ポケモンカード 旧裏',
  'Technics SL-1200',
  'Game Boy',
  'Seiko 5',
  'パタゴニア レトロX フリース ジャケット メンズ ナチュラル Patagonia Classic Retro-X 90s made in USA',
];

export const watching: Tour = async setting => {
  const {account, matches} = await openSampleAccount(setting);
  const storage = withFavourites(matches.slice(1, 8).map(match => match.item));
  const {press, tab, stop, stopAtEnd, phone} = await startGuide(setting, {
    account,
    storage,
    hideBanners: true,
  });
  await itemCards(phone).first().waitFor();
  await stop('feed');
  await longPress(itemCards(phone).first());
  await stop('item-menu');
  await press('common.close');
  await itemCards(phone).first().click();
  await stop('item', 'item.priceTrendHint');
  await stopAtEnd('item-end');
  await press('common.back');
  await press('favourites.title');
  await stop('favourites', 'favourites.swipeHint');
  await press('common.back');
  await tab('watch.conditions');
  await stop('conditions');
  await conditionCard(phone, matches[0].keywords[0]).first().getByRole('button').click();
  await stop('condition', 'conditions.onSale');
  await tab('conditions.onSale');
  await stop('condition-on-sale', 'search.cheapest');
};

export const trouble: Tour = async setting => {
  const {dev} = setting;
  const account = await setting.createAccount('monthly');
  for (const keyword of KEYWORDS) {
    await account.addCondition({
      keyword,
      priceMin: 9_000_000,
      priceMax: 9_999_999,
      marketplaces: ['A', 'B', 'D'],
      auctionEndAlert: true,
    });
  }
  const {press, tab, stop, stopLoadingAndFailed, restartWithout, phone, t} = await startGuide(
    setting,
    {account},
  );

  await stopLoadingAndFailed('conditions', /v1\/conditions/, () =>
    restartWithout('conditions').then(() => tab('watch.conditions')),
  );
  await stopLoadingAndFailed('feed', /v1\/matches/, () => restartWithout('feed'));
  await stopLoadingAndFailed('item', /v1\/(items|matches)/, async () => {
    await dev.listExample({
      keyword: 'Leica M6',
      priceJpy: 9_800_000,
      marketplace: 'D',
      format: 'auction',
      endsInMinutes: 9,
    });
    // The ending alert is the last, so no later banner moves it during the click.
    await banners(phone)
      .filter({hasText: t('alerts.endsIn', {minutes: 9})})
      .first()
      .click();
  });
  await stop('auction', 'item.ends');

  await dev.setPlan(account.accountId, 'none');
  await stop('lapse', 'conditions.seePlans');
  await press('conditions.reviewAll');
  await phone.getByRole('switch', {checked: false}).first().click();
  await stop('limit', 'conditions.limit.upgrade');
  await press('conditions.limit.swap');
  await stop('limit-swap');
  await press('common.notNow');

  await phone.context().setOffline(true);
  const edited = (await storedConditions(account)).at(-2)!;
  await conditionCard(phone, edited.keyword).getByRole('switch').click();
  await stop('offline', 'conditions.waiting');
  await account.api(endpoints.saveCondition, {params: edited, body: {...edited, priceMax: null}});
  await phone.context().setOffline(false);
  await stop('conflict', 'conditions.reapply');
};
