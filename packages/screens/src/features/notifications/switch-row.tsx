/** A settings row that is a switch as a whole, so that its target is the full row. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, ListRow, Touchable, type IconSource } from '../../ui';

const THUMB_SIZE = 24;

interface SwitchRowProps {
  icon: IconSource;
  title: string;
  description: string;
  isOn: boolean;
  isDisabled?: boolean;
  isPending: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  isOn,
  isDisabled,
  isPending,
  onChange,
  ...row
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, isOn && styles.trackOn, isPending && styles.pending]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.description}
      aria-checked={isOn}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...row} trailing={track} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  track: {
    width: 2 * THUMB_SIZE,
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  trackOn: { justifyContent: 'flex-end', backgroundColor: colors.primary },
  pending: { opacity: 0.5 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
}));
