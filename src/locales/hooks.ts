import type { TFunction } from 'i18next';
import { createContext, useContext } from 'react';

import type { Language } from '../domain/language';
import { translators } from './translators';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useTranslation(): Readonly<{ t: TFunction }> {
  return translators[useLanguage()];
}
