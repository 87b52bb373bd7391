// Hermes has no Intl.PluralRules, without which i18next selects the singular form in Japanese.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '../domain/language';
import * as en from './en';
import * as ja from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function createTranslator(language: Language, translation: object): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return translator;
}

/** One instance per language, so that the language is derived from the state like any other value. */
export const translators = {
  en: createTranslator('en', en),
  ja: createTranslator('ja', ja),
} as const;
