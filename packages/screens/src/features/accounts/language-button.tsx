/** Switches to the other language beside a form. Absent where that would reload the app. */
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useDevice, usePreferences } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useLanguage } from '../../i18n/language';
import { IconButton } from '../../ui';
import { LANGUAGE_CHOICES } from './language-switch';

export function LanguageButton(): ReactNode {
  const { locale } = useDevice();
  const language = useLanguage();
  const chooseLanguage = useAction(usePreferences().chooseLanguage);
  const other = LANGUAGE_CHOICES.find(({ value }) => value !== language);
  if (!locale.switchesInPlace || !other) return null;
  return (
    <IconButton
      icon={Languages}
      label={other.label}
      onPress={() => chooseLanguage.run(other.value)}
    />
  );
}
