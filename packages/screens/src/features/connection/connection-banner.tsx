/** Shows that the server is out of reach, and what has not been sent. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  selectConnectionStatus,
  selectIsOutageLasting,
  selectOrphanedEntries,
  selectPendingCount,
} from '@halaqa/client';
import { useAccountSelector } from '../../app/contexts';
import { AppText, createStyles, Row, Touchable, useTheme, type ColorRole } from '../../ui';
import { OrphanedEntriesSheet } from './orphaned-entries-sheet';

interface PillProps {
  dotColor: ColorRole;
  label: string;
  children?: ReactNode;
}

function Pill({ dotColor, label, children }: PillProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row wrap style={styles.pill}>
      <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
      <AppText variant="captionStrong">{label}</AppText>
      {children}
    </Row>
  );
}

function OutageNotice(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useAccountSelector(selectConnectionStatus) === 'offline';
  const pendingCount = useAccountSelector(selectPendingCount);
  return (
    <View role="status" aria-live="polite" style={styles.frame}>
      <Pill
        dotColor={isOffline ? 'warning' : 'primary'}
        label={isOffline ? t('connection.offline') : t('connection.connecting')}
      >
        {pendingCount > 0 && (
          <AppText variant="caption" color="secondaryText">
            {t('connection.pendingCount', { count: pendingCount })}
          </AppText>
        )}
      </Pill>
    </View>
  );
}

function OrphanedEntriesNotice({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isReviewing, setIsReviewing] = useState(false);
  return (
    <>
      <Touchable style={styles.frame} onPress={() => setIsReviewing(true)}>
        <Pill dotColor="danger" label={t('connection.unsentCount', { count })}>
          <AppText variant="captionStrong" color="primary">
            {t('connection.review')}
          </AppText>
        </Pill>
      </Touchable>
      {isReviewing && <OrphanedEntriesSheet onClose={() => setIsReviewing(false)} />}
    </>
  );
}

export function ConnectionBanner(): ReactNode {
  const isOutageLasting = useAccountSelector(selectIsOutageLasting);
  const orphanedCount = useAccountSelector(state => selectOrphanedEntries(state).length);
  return (
    <>
      {isOutageLasting && <OutageNotice />}
      {orphanedCount > 0 && <OrphanedEntriesNotice count={orphanedCount} />}
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  frame: {
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
  },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.mutedSurface,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full },
}));
