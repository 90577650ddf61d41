/** The i18next setup that screens, notifications and mail share. */
import { createInstance, type i18n, type TFunction } from 'i18next';
import * as arabicTexts from './ar';
import * as englishTexts from './en';

export const TEXTS = { ar: { ...arabicTexts }, en: { ...englishTexts } };

type Language = keyof typeof TEXTS;
export type Translator = TFunction;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: (typeof TEXTS)['en'] };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: TEXTS[language] } },
    initAsync: false,
    // React and the mailer escape for their own output.
    interpolation: { escapeValue: false },
  });
  // `{{value, isolate}}` keeps a user's text from reordering the sentence around it.
  instance.services.formatter?.add('isolate', (value: string) => `\u2068${value}\u2069`);
  return instance;
}

const translators: Partial<Record<Language, Translator>> = {};

export function getTranslator(language: Language): Translator {
  return (translators[language] ??= createI18n(language).getFixedT(language));
}
