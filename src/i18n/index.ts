import {WORDING, type Language} from '@hayamimi/core';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {account} from './strings/account';
import {alerts} from './strings/alerts';
import {common} from './strings/common';
import {conditions} from './strings/conditions';
import {criteria} from './strings/criteria';
import {editor} from './strings/editor';
import {errors} from './strings/errors';
import {favourites} from './strings/favourites';
import {health} from './strings/health';
import {item} from './strings/item';
import {launch} from './strings/launch';
import {legal} from './strings/legal';
import {notifications} from './strings/notifications';
import {paywall} from './strings/paywall';
import {prices} from './strings/prices';
import {search} from './strings/search';
import {settings} from './strings/settings';
import {support} from './strings/support';
import {watch} from './strings/watch';
import {webConsole} from './strings/webConsole';

const features = {
  core: WORDING,
  account,
  alerts,
  common,
  conditions,
  criteria,
  editor,
  errors,
  favourites,
  health,
  item,
  launch,
  legal,
  notifications,
  paywall,
  prices,
  search,
  settings,
  support,
  watch,
  webConsole,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: {[Name in keyof typeof features]: (typeof features)[Name]['en']}};
  }
}

const stringsIn = (language: Language) => ({
  translation: Object.fromEntries(
    Object.entries(features).map(([name, strings]) => [name, strings[language]]),
  ),
});

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {en: stringsIn('en'), ja: stringsIn('ja')},
  initAsync: false,
  // Nothing here is rendered as markup.
  interpolation: {escapeValue: false},
});

export const currentLanguage = (): Language => (i18n.language === 'ja' ? 'ja' : 'en');

export const formatList = (words: readonly string[]): string =>
  words.join(i18n.t('common.listSeparator'));

export function followLanguage(languageTag: string): void {
  const language = /^ja(?![a-z])/i.test(languageTag) ? 'ja' : 'en';
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
  }
}
