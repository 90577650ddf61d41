/**
 * A dropdown. The library's trigger and rows accept no role or state, so it positions and shows the
 * list, while the trigger and the rows are the app's own controls.
 */
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useId, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View, type CellRendererProps } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { AppText } from './app-text';
import type { ChoiceProps } from './choice-row';
import { DirectionView } from './direction-view';
import { Field, useFieldStyles, type FieldProps } from './field';
import { getFloatingSurfaceStyle } from './floating-surface';
import { Icon } from './icon';
import { createStyles, getWashColor } from './theme';
import { Touchable, type TouchableProps } from './touchable';
import { useArrowKeys } from './use-arrow-keys';

interface Option {
  label: string;
  isSelected: boolean;
  controlProps: TouchableProps;
}

function OptionCell({ item, onLayout }: CellRendererProps<Option>): ReactNode {
  const styles = useStyles();
  const optionRef = useRef<View>(null);
  useImperativeHandle(item.controlProps.ref, () => optionRef.current as View);
  const isTabStop = item.controlProps.tabIndex === 0;
  return (
    <DirectionView onLayout={onLayout}>
      <Touchable
        {...item.controlProps}
        ref={optionRef}
        // The modal focuses its backdrop when it opens, which precedes the first layout event.
        onLayout={() => isTabStop && optionRef.current?.focus()}
        role="radio"
        aria-checked={item.isSelected}
        style={[styles.row, item.isSelected && styles.selected]}
      >
        <AppText style={styles.label}>{item.label}</AppText>
        {item.isSelected && <Icon source={Check} color="primary" />}
      </Touchable>
    </DirectionView>
  );
}

export function SelectField<Value extends string>({
  choices,
  value,
  onChange,
  ...field
}: ChoiceProps<Value> & FieldProps): ReactNode {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const listId = useId();
  const dropdownRef = useRef<IDropdownRef>(null);
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = choices.find(choice => choice.value === value)?.label;
  const getItemProps = useArrowKeys(
    choices.map(choice => choice.value),
    value
  );

  function selectValue(nextValue: Value): void {
    onChange(nextValue);
    dropdownRef.current?.close();
  }

  return (
    <Field {...field}>
      <View>
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.anchor]}>
          <Dropdown
            ref={dropdownRef}
            data={choices.map((choice): Option => ({
              label: choice.label,
              isSelected: choice.value === value,
              controlProps: {
                ...getItemProps(choice.value),
                onPress: () => selectValue(choice.value),
              },
            }))}
            labelField="label"
            valueField="label"
            onChange={() => undefined}
            onFocus={() => setIsOpen(true)}
            onBlur={() => setIsOpen(false)}
            autoScroll={false}
            // The default mode centres the list in a landscape window, away from its field.
            mode="auto"
            style={StyleSheet.absoluteFill}
            containerStyle={styles.list}
            flatListProps={{
              id: listId,
              role: 'radiogroup',
              accessibilityLabel: field.label,
              CellRendererComponent: OptionCell,
            }}
          />
        </View>
        <Touchable
          role="combobox"
          aria-label={field.label}
          aria-expanded={isOpen}
          aria-controls={listId}
          accessibilityValue={{ text: selectedLabel }}
          onPress={() => dropdownRef.current?.open()}
          style={[fieldStyles.box, styles.row]}
        >
          <AppText style={styles.label}>{selectedLabel}</AppText>
          <Icon source={ChevronDown} color="secondaryText" />
        </Touchable>
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, isDark, spacing, radii, sizes }) => ({
  // Hidden visibility removes the library's trigger from a browser's tab order.
  anchor: { opacity: 0, visibility: 'hidden' },
  list: {
    // The library adds Android's status bar, which an edge-to-edge window has already counted.
    top: spacing.xs - (StatusBar.currentHeight ?? 0),
    overflow: 'hidden',
    borderRadius: radii.control,
    ...getFloatingSurfaceStyle({ colors, isDark }),
    borderColor: colors.outline,
  },
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  label: { flex: 1 },
  selected: { backgroundColor: getWashColor(colors.primary) },
}));
