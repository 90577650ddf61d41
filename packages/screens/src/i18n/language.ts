/** The current interface language and its layout direction. */
import { createContext, useContext } from 'react';
import { getLanguageDirection, type Language, type TextDirection } from '@halaqa/contract';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useDirection(): TextDirection {
  return getLanguageDirection(useLanguage());
}
