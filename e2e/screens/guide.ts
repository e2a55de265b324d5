import {endpoints, type Language} from '@hayamimi/core';
import {expect, type Page} from '@playwright/test';
import type {ParseKeys} from 'i18next';
import {createRequire} from 'node:module';
import type {DevControls} from '../../dev/device/devControls';
import {button, field, openTab, text} from '../app/steps';
import {actAs, type TestAccount} from '../support/accounts';
import type {PhoneOptions} from '../support/phone';

// The app's package is CommonJS to Node, so its named exports cannot be imported from here.
const {i18n}: typeof import('../../src/i18n') = createRequire(import.meta.url)('../../src/i18n');

/** What a tour is run with. The same tours serve the screenshots and the accessibility scan. */
export interface TourSetting {
  language: Language;
  apiUrl: string;
  dev: DevControls;
  createAccount(plan?: 'monthly'): Promise<TestAccount>;
  openPhone(options?: PhoneOptions): Promise<Page>;
  /** Called at each screen or state that the tour reaches. */
  look(phone: Page, name: string): Promise<void>;
}

export type Tour = (setting: TourSetting) => Promise<void>;

const SERVER_FAULT = {
  status: 500,
  json: {error: {code: 'internal', message: 'Failed on purpose.'}},
};

export async function openSampleAccount({apiUrl, dev}: TourSetting) {
  const account = actAs(apiUrl, await dev.openSampleAccount());
  return {account, ...(await account.api(endpoints.listMatches, {query: {}}))};
}

/** Opens a phone, and gives the steps for working it in the tour's language. */
export async function startGuide({language, openPhone, look}: TourSetting, options?: PhoneOptions) {
  const phone = await openPhone({...options, language});
  const t = i18n.getFixedT(language);
  const press = (key: ParseKeys) => button(phone, t(key)).last().click();
  const spinners = phone.getByRole('progressbar');

  /** Stops once the screen has loaded, and shows the words of `key` if one is given. */
  async function stop(name: string, key?: ParseKeys) {
    if (key) {
      await expect(text(phone, t(key)).first()).toBeVisible();
    }
    await expect(phone.getByTestId('skeletons').filter({visible: true})).toHaveCount(0);
    await look(phone, name);
  }

  return {
    phone,
    t,
    press,
    stop,
    pressRow: (key: ParseKeys) =>
      phone
        .getByRole('button', {name: t(key)})
        .first()
        .click(),
    tab: (key: ParseKeys) => openTab(phone, t(key)),
    type: (key: ParseKeys, typed: string) => field(phone, t(key)).fill(typed),

    /** Restarts the app without these keys of its device storage. */
    async restartWithout(...storageKeys: string[]) {
      const script = await phone.addInitScript(
        keys => keys.forEach(key => localStorage.removeItem(key)),
        storageKeys,
      );
      await phone.reload();
      await script.dispose();
    },

    failRequests: (path: RegExp) => phone.route(path, route => route.fulfill(SERVER_FAULT)),

    async stopAtEnd(name: string) {
      await phone.evaluate(() => {
        for (const each of document.querySelectorAll('div')) {
          if (getComputedStyle(each).overflowY === 'auto') {
            each.scrollTop = each.scrollHeight;
          }
        }
      });
      await stop(name);
    },

    /** Stops while a call is waited for, and again when it has failed. Then it tries again. */
    async stopLoadingAndFailed(name: string, path: RegExp, begin: () => Promise<unknown>) {
      let fail = () => {};
      const failing = new Promise<void>(resolve => (fail = resolve));
      await phone.route(path, route => failing.then(() => route.fulfill(SERVER_FAULT)));
      await begin();
      await expect(spinners.first()).toBeVisible();
      await look(phone, `${name}-loading`);
      fail();
      await stop(`${name}-error`, 'common.retry');
      await phone.unrouteAll({behavior: 'wait'});
      // The app may have tried again by itself.
      await button(phone, t('common.retry')).evaluateAll(all =>
        all.forEach(each => (each as HTMLElement).click()),
      );
    },
  };
}
