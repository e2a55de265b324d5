import {endpoints} from '@hayamimi/core';
import {conditionCard} from '../app/steps';
import {banners} from '../support/phone';
import {startGuide, type Tour} from './guide';

const KEYWORD = 'Rolleiflex';
const NOT_FOUND_RESPONSE = {
  status: 404,
  json: {error: {code: 'not_found', message: 'Injected by the test.'}},
};

/** Screens whose item or condition was deleted elsewhere. */
export const deletedContent: Tour = async setting => {
  const account = await setting.createAccount('monthly');
  const condition = await account.addCondition({keyword: KEYWORD});
  const {phone, press, tab, stop, failRequests} = await startGuide(setting, {account});
  await tab('watch.conditions');
  await conditionCard(phone, KEYWORD).getByRole('button').click();

  await failRequests(/v1\/matches/);
  await phone.route(/v1\/items/, route => route.fulfill(NOT_FOUND_RESPONSE));
  await setting.dev.listExample({keyword: KEYWORD, marketplace: 'A'});
  await banners(phone).first().click();
  await stop('item', 'item.goneTitle');

  await press('common.back');
  await account.api(endpoints.deleteCondition, {
    params: {id: condition.id},
    query: {version: condition.version},
  });
  await stop('condition', 'conditions.gone');
};
