import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, SectionTitle } from '../../ui';
import { LanguageSwitch } from '../accounts/language-switch';

export function LanguageSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SectionTitle>{t('profile.language')}</SectionTitle>
      <LanguageSwitch />
    </Column>
  );
}
