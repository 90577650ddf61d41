/** Provides the interface language. */
import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import { LANGUAGES, type Language } from '@halaqa/contract';
import { createI18n } from '@halaqa/locales';
import { useDevice } from '../app/contexts';
import { LanguageContext } from './language';

interface LanguageProviderProps {
  /** Undefined to follow the device. */
  preferredLanguage: Language | undefined;
  children: ReactNode;
}

export function LanguageProvider({
  preferredLanguage,
  children,
}: LanguageProviderProps): ReactNode {
  const device = useDevice();
  const language = preferredLanguage ?? findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';
  const i18n = useMemo(() => createI18n(language), [language]);
  useEffect(() => device.locale.apply(language), [device, language]);
  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}
