/** Switches between a few views or values that sit side by side. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './app-text';
import type { ChoiceProps } from './choice-row';
import { createStyles } from './theme';
import { Touchable } from './touchable';
import { useArrowKeys } from './use-arrow-keys';

export function SegmentedControl<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const values = choices.map(choice => choice.value);
  const getItemProps = useArrowKeys(values, value, onChange);
  const minWidth = `${Math.floor(100 / choices.length) - 1}%` as const;
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            {...getItemProps(choice.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, { minWidth }, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              align="center"
              color={isSelected ? 'primary' : 'secondaryText'}
            >
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ isDark, colors, spacing, radii, sizes }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xxs,
    borderRadius: radii.control + spacing.xxs,
    backgroundColor: isDark ? colors.surface : colors.mutedSurface,
  },
  segment: {
    // Sized from its label, so that large text wraps the segments instead of breaking a word.
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  // The selected segment is lighter than the track in both themes.
  selected: { backgroundColor: isDark ? colors.mutedSurface : colors.surface },
}));
