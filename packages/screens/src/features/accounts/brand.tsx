/** The logo, the name and the tagline, centred in the free space. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Column, Logo } from '../../ui';

export function Brand({ logoSize }: { logoSize: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs" style={styles.brand}>
      <Logo size={logoSize} />
      <AppText role="heading" variant="display" align="center">
        {t('common.appName')}
      </AppText>
      <AppText color="secondaryText" align="center">
        {t('welcome.tagline')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
