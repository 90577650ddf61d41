/** A single choice among a few options, each with room for an explanation. */
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { AppText } from './app-text';
import { Column } from './card';
import { Icon, type IconSource } from './icon';
import { createStyles, getWashColor } from './theme';
import { Touchable } from './touchable';
import { useArrowKeys } from './use-arrow-keys';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconSource;
}

export interface ChoiceProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceRows<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const values = choices.map(choice => choice.value);
  const getItemProps = useArrowKeys(values, value, onChange);
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {choices.map(choice => {
        const isChosen = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            {...getItemProps(choice.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            style={[styles.row, isChosen && styles.chosen]}
          >
            {choice.icon && (
              <Icon
                source={choice.icon}
                size="large"
                color={isChosen ? 'primary' : 'secondaryText'}
              />
            )}
            <Column fill>
              <AppText variant="bodyStrong">{choice.label}</AppText>
              {choice.description !== undefined && (
                <AppText variant="detail" color="secondaryText">
                  {choice.description}
                </AppText>
              )}
            </Column>
            <Icon
              source={isChosen ? CircleCheck : Circle}
              color={isChosen ? 'primary' : 'outline'}
            />
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.primary, backgroundColor: getWashColor(colors.primary) },
}));
