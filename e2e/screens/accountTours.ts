import {endpoints} from '@hayamimi/core';
import {itemCards, search} from '../app/steps';
import {answerPrompt} from '../support/phone';
import {startGuide, type Tour} from './guide';

export const linking: Tour = async setting => {
  const {dev, createAccount} = setting;
  const [other, account] = [await createAccount('monthly'), await createAccount()];
  for (const each of [other, account]) {
    const body = await dev.issueIdentityToken('apple', each.accountId);
    await each.api(endpoints.linkProvider, {body});
    await each.addCondition({keyword: 'Contax T2', active: false});
  }
  await other.api(endpoints.linkProvider, {
    body: await dev.issueIdentityToken('google', 'tester-1'),
  });

  const {phone, press, pressRow, tab, stop} = await startGuide(setting, {
    account,
    permission: 'denied',
  });
  await tab('common.tabs.Settings');
  await phone.getByRole('button', {name: 'Google'}).click();
  await answerPrompt(phone, 'tester-1');
  await stop('which-account', 'account.keep.title');
  await press('account.keep.confirm');
  await stop('pro-and-linked', 'account.keep.merged');
  await press('common.close');
  await pressRow('account.signOut.label');
  await stop('sign-out', 'account.signOut.question');
  // Frees the test login for the next tour.
  await other.api(endpoints.deleteAccount);
};

export const upgrading: Tour = async setting => {
  const account = await setting.createAccount();
  const {phone, t, press, pressRow, tab, stop, stopAtEnd, stopLoadingAndFailed} = await startGuide(
    setting,
    {account},
  );
  await tab('common.tabs.Search');
  await search(phone, 'Nikon F3', t('search.label'));
  await itemCards(phone).first().click();
  await pressRow('item.priceTrend');
  await stop('paywall', 'paywall.plans.lifetime');
  await phone.getByRole('radio', {name: t('paywall.plans.yearly')}).click();
  await press('paywall.subscribe');
  await answerPrompt(phone, 'Fail the payment');
  await stopAtEnd('purchase-failed');

  await press('paywall.subscribe');
  await stopLoadingAndFailed('prices', /price-stats/, () => answerPrompt(phone, 'Buy'));
  await stop('prices', 'prices.going');
  await phone
    .getByRole('link')
    .nth(1)
    .evaluate(sale => sale.scrollIntoView({block: 'end'}));
  await stop('recent-sales');
  await search(phone, 'zzzz', t('prices.keyword'));
  await stop('not-enough-data', 'prices.notEnough');
};
