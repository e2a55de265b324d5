import {WORDING, type Language} from '@hayamimi/core';
import i18next from 'i18next';
import LanguageDetector from 'i18next-browser-languagedetector';
import {initReactI18next} from 'react-i18next';
import {common} from './strings/common';
import {editing} from './strings/editing';
import {importing} from './strings/importing';
import {session} from './strings/session';
import {table} from './strings/table';

const stringsIn = (language: Language) =>
  Object.assign(
    {},
    ...[WORDING, common, session, table, editing, importing].map(part => part[language]),
  );

type English = (typeof WORDING &
  typeof common &
  typeof session &
  typeof table &
  typeof editing &
  typeof importing)['en'];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: English};
  }
}

export const LANGUAGES: {value: Language; label: string}[] = [
  {value: 'en', label: 'English'},
  {value: 'ja', label: '日本語'},
];

void i18next
  .use(LanguageDetector)
  .use(initReactI18next)
  .init({
    resources: {en: {translation: stringsIn('en')}, ja: {translation: stringsIn('ja')}},
    supportedLngs: LANGUAGES.map(({value}) => value),
    fallbackLng: 'en',
    detection: {
      order: ['localStorage', 'navigator'],
      convertDetectedLanguage: tag => tag.replace(/-.*/, ''),
    },
    // React escapes what it shows.
    interpolation: {escapeValue: false},
  });

export const currentLanguage = (): Language => (i18next.language === 'ja' ? 'ja' : 'en');

export const chooseLanguage = (language: Language) => void i18next.changeLanguage(language);
