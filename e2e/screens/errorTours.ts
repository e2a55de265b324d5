import {conditionCard, itemCards, withFavourites} from '../app/steps';
import {openSampleAccount, startGuide, type Tour} from './guide';

/** Screens that have cached content, and cannot refresh it. */
export const staleContent: Tour = async setting => {
  const {account, matches} = await openSampleAccount(setting);
  const [first, second, third] = matches.map(match => match.item);
  const storage = withFavourites([
    first,
    {...second, status: 'sold'},
    {...third, priceJpy: null, imageUrl: null},
  ]);
  const {phone, press, tab, type, stop, stopLoadingAndFailed, failRequests, restartWithout} =
    await startGuide(setting, {account, storage, hideBanners: true});

  await itemCards(phone).first().waitFor();
  await failRequests(/v1\/(items|matches)/);
  await phone.reload();
  await stop('feed', 'common.refreshFailed');
  await press('favourites.title');
  await stop('favourites', 'common.refreshFailed');
  await itemCards(phone).first().click();
  await stop('item', 'item.priceTrendHint');
  await press('common.back');
  await press('common.back');
  await phone.context().setOffline(true);
  await stop('feed-offline', 'common.offlineBanner');
  await phone.context().setOffline(false);

  await restartWithout('feed');
  await tab('watch.conditions');
  await type('conditions.filter', 'zzzz');
  await stop('conditions-filtered-out', 'conditions.filteredOut');
  await press('conditions.showAll');
  await stopLoadingAndFailed('condition', /conditionId=/, () =>
    conditionCard(phone, matches[0].keywords[0]).first().getByRole('button').click(),
  );
};

/** Screens whose first load fails. */
export const failedLoads: Tour = async setting => {
  const account = await setting.createAccount();
  await account.addCondition({keyword: 'Contax T2', active: false});
  const {
    phone,
    press,
    pressRow,
    tab,
    type,
    stop,
    stopLoadingAndFailed,
    failRequests,
    restartWithout,
  } = await startGuide(setting, {account});
  const openSettingsWithoutCache = () =>
    restartWithout('account').then(() => tab('common.tabs.Settings'));

  await stop('feed-all-paused', 'watch.allPaused');
  await stopLoadingAndFailed('settings', /v1\/account$/, openSettingsWithoutCache);
  await stopLoadingAndFailed('sign-in', /v1\/capabilities/, () =>
    openSettingsWithoutCache().then(() => pressRow('account.haveAccount')),
  );
  await press('common.back');

  await failRequests(/v1\/support/);
  await pressRow('support.title');
  await type('support.replyTo', 'me@example.com');
  await type('support.message', 'Hello');
  await press('support.send');
  await stop('support-error', 'errors.internal');

  await phone.addInitScript(() => {
    const {getItem} = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === 'favourites') {
        throw new Error('Injected by the test.');
      }
      return getItem.call(this, key);
    };
  });
  await phone.reload();
  await stop('storage-error', 'launch.storage');
};
