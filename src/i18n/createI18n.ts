// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import {createInstance, type i18n} from 'i18next';

import {en} from './en';
import {ja} from './ja';
import type {Language} from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: {en: {translation: en}, ja: {translation: ja}},
    initAsync: false,
    // Nothing is rendered as HTML.
    interpolation: {escapeValue: false},
  });
  return instance;
}
