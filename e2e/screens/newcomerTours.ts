import {button, search} from '../app/steps';
import {startGuide, type Tour} from './guide';

export const firstLaunch: Tour = async setting => {
  const {press, tab, type, stop, stopAtEnd, stopLoadingAndFailed, phone, t} =
    await startGuide(setting);
  await stop('welcome', 'launch.headline');
  await press('launch.signIn');
  await stop('sign-in', 'account.signIn.headline');
  await press('common.back');
  await press('common.notNow');
  await stop('feed-empty', 'conditions.none');
  await press('favourites.title');
  await stop('favourites-empty', 'favourites.none');
  await press('common.back');
  await tab('watch.conditions');
  await stop('conditions-empty', 'conditions.none');

  await press('editor.createTitle');
  await stop('editor-blank', 'editor.preview.idle');
  await type('editor.excludeWords', 'ジャンク');
  await stopLoadingAndFailed('editor', /search\/preview/, () => type('editor.keyword', 'Nikon'));
  await phone.getByTestId('matching').waitFor();
  await stop('editor');
  await phone.getByRole('button', {name: t('criteria.anyCategory')}).click();
  await stop('editor-category', 'core.categories.camera');
  await phone.getByRole('radio', {name: t('core.categories.camera')}).click();
  await phone.getByRole('switch', {name: t('editor.endAlert')}).click();
  await stopAtEnd('editor-end');
  await type('criteria.priceMin', '30000');
  await type('criteria.priceMax', '9000');
  await press('common.save');
  await stop('editor-invalid', 'core.problems.price_order');
  await press('common.back');
  await stop('editor-discard', 'editor.discardTitle');
  await press('editor.keepEditing');
  await type('criteria.priceMax', '90000');
  await press('common.save');
  await stop('conditions-saved', 'conditions.browse');
  await press('common.close');
  await phone.getByTestId('condition-card').getByRole('button').click();
  await stop('condition-empty', 'watch.timing.free');
  await press('common.back');
  await tab('watch.new');
  await stop('feed-waiting', 'watch.timing.free');
};

export const searching: Tour = async setting => {
  const account = await setting.createAccount();
  const {press, tab, stop, stopLoadingAndFailed, phone, t} = await startGuide(setting, {account});
  const find = (keyword: string) => search(phone, keyword, t('search.label'));
  await tab('common.tabs.Search');
  await stop('start', 'search.start');
  await find('unicorn saddle');
  await stop('empty', 'search.none');
  await stopLoadingAndFailed('results', /v1\/search/, () => find('Nikon'));
  await stop('results');
  await press('search.filters');
  await phone.getByRole('checkbox', {name: t('core.itemConditions.good')}).click();
  await stop('filters');
  await press('search.apply');
  await stop('filtered');
  await press('common.clear');
  await stop('recent', 'search.recent');

  await press('criteria.clearFilters');
  await setting.dev.setFault('B', 'down');
  await find('Leica');
  await stop('delayed', 'item.delayed');
  await tab('common.tabs.Watch');
  await phone.getByTestId('health').getByText(t('item.delayed')).click();
  await stop('marketplace-status', 'health.promise');
  await setting.dev.setFault('B', 'none');
  await button(phone.getByRole('dialog'), t('common.close')).click();
  await tab('common.tabs.Search');
  await phone.context().setOffline(true);
  await stop('offline', 'search.offlineHint');
};
