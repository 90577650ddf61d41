/** Shows that the server is unreachable, and how many items wait for it. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectConnectionStatus, selectPendingCount } from '@halaqa/client';
import { useAccountSelector } from '../../app/contexts';
import { AppText, createStyles, Row } from '../../ui';

export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = useAccountSelector(selectConnectionStatus);
  const pendingCount = useAccountSelector(selectPendingCount);
  if (status !== 'offline') return null;
  return (
    <Row role="status" wrap style={styles.pill}>
      <View style={styles.dot} />
      <AppText variant="captionStrong">{t('connection.offline')}</AppText>
      {pendingCount > 0 && (
        <AppText variant="caption" color="secondaryText">
          {t('connection.pendingCount', { count: pendingCount })}
        </AppText>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  pill: {
    alignSelf: 'center',
    margin: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.mutedSurface,
  },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.warning,
  },
}));
