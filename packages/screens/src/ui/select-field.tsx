/** A dropdown. */
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useDirection } from '../i18n/language';
import { AppText, getAlignmentStyle } from './app-text';
import type { Choice, ChoiceProps } from './choice-row';
import { DirectionView } from './direction-view';
import { Field, useFieldStyles, type FieldProps } from './field';
import { Icon } from './icon';
import { createStyles, getWashColor, useTheme } from './theme';

export function SelectField<Value extends string>({
  choices,
  value,
  onChange,
  ...field
}: ChoiceProps<Value> & FieldProps): ReactNode {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  return (
    <Field {...field}>
      <Dropdown
        accessibilityLabel={field.label}
        data={choices}
        labelField="label"
        valueField="value"
        value={value}
        onChange={(choice: Choice<Value>) => onChange(choice.value)}
        autoScroll={false}
        style={fieldStyles.box}
        selectedTextStyle={[fieldStyles.text, getAlignmentStyle('start', useDirection())]}
        containerStyle={styles.list}
        activeColor={getWashColor(colors.primary)}
        renderRightIcon={() => <Icon source={ChevronDown} color="secondaryText" />}
        renderItem={(choice: Choice<Value>, isSelected) => (
          <DirectionView style={styles.option}>
            <AppText>{choice.label}</AppText>
            {isSelected && <Icon source={Check} color="primary" />}
          </DirectionView>
        )}
      />
    </Field>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  list: {
    // The library adds Android's status bar, which an edge-to-edge window has already counted.
    top: -(StatusBar.currentHeight ?? 0),
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
}));
