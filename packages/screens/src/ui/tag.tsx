/** Small status labels and counters. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './app-text';
import { createStyles, getWashColor, useTheme, type Tone } from './theme';

const MAX_BADGE_COUNT = 999;

export interface TagProps {
  label: string;
  tone?: Tone;
}

export function Tag({ label, tone = 'primary' }: TagProps): ReactNode {
  const backgroundColor = getWashColor(useTheme().colors[tone]);
  return (
    <View style={[useStyles().capsule, { backgroundColor }]}>
      <AppText variant="captionStrong" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

/** `label` is what a screen reader announces in place of the number. */
export function CountBadge({ count, label }: { count: number; label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View role="img" aria-label={label} style={[styles.capsule, styles.badge]}>
      <AppText variant="captionStrong" color="onPrimary" align="center">
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  capsule: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
  },
  badge: { backgroundColor: colors.primary },
}));
