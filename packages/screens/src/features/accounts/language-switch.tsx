import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '@halaqa/contract';
import { usePreferences } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useLanguage } from '../../i18n/language';
import { SegmentedControl, type Choice } from '../../ui';

/** Each language is named in itself, so that a reader of either can find theirs. */
export const LANGUAGE_CHOICES: Choice<Language>[] = [
  { value: 'ar', label: 'العربية' },
  { value: 'en', label: 'English' },
];

export function LanguageSwitch(): ReactNode {
  const { t } = useTranslation();
  const chooseLanguage = useAction(usePreferences().chooseLanguage);
  return (
    <SegmentedControl
      label={t('profile.language')}
      choices={LANGUAGE_CHOICES}
      value={useLanguage()}
      onChange={chooseLanguage.run}
    />
  );
}
