/** The system's date and time pickers: inline on iOS, two dialogs in turn on Android. */
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import {
  AppText,
  Touchable,
  useFieldStyles,
  useFormatters,
  useTheme,
  type DateTimeInputProps,
} from '@halaqa/screens';

export function DateTimeInput({ label, value, onChange }: DateTimeInputProps): ReactNode {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const { formatDateTime } = useFormatters();
  const date = DateTime.fromObject(value).toJSDate();

  function reportDate(_event: unknown, picked: Date): void {
    const { year, month, day, hour, minute } = DateTime.fromJSDate(picked);
    onChange({ year, month, day, hour, minute });
  }

  function openAndroidDialogs(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: date,
      onValueChange(event, pickedDay) {
        reportDate(event, pickedDay);
        DateTimePickerAndroid.open({ mode: 'time', value: pickedDay, onValueChange: reportDate });
      },
    });
  }

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        accessibilityLabel={label}
        mode="datetime"
        display="compact"
        accentColor={colors.primary}
        value={date}
        onValueChange={reportDate}
      />
    );
  }
  const text = formatDateTime(date.toISOString());
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={openAndroidDialogs}
      style={fieldStyles.box}
    >
      <AppText>{text}</AppText>
    </Touchable>
  );
}
