/**
 * The browser's own date and time picker. It writes dates in the browser's language, so the same
 * time in the app's language covers it until it has the focus.
 */
import Calendar from 'lucide-react-native/icons/calendar';
import { DateTime } from 'luxon';
import { useRef, useState, type ChangeEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Icon,
  useFieldStyles,
  useFormatters,
  useTheme,
  type DateTimeInputProps,
} from '@halaqa/screens';

/** A wall-clock time is parsed as UTC, which has no clock changes that could shift it. */
const WALL_CLOCK_ZONE = { zone: 'utc' };

export function DateTimeInput({ label, value, onChange }: DateTimeInputProps): ReactNode {
  const { colors, typography, spacing, radii } = useTheme();
  const fieldStyles = useFieldStyles();
  const { formatDateTime } = useFormatters();
  const inputRef = useRef<HTMLInputElement>(null);
  const [isFocused, setIsFocused] = useState(false);
  const text =
    DateTime.fromObject(value, WALL_CLOCK_ZONE).toISO({
      includeOffset: false,
      precision: 'minute',
    }) ?? '';

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (!target.validity.valid) return;
    const { year, month, day, hour, minute } = DateTime.fromISO(target.value, WALL_CLOCK_ZONE);
    onChange({ year, month, day, hour, minute });
  }

  function openPicker(): void {
    inputRef.current?.focus();
    inputRef.current?.showPicker();
  }

  return (
    <View>
      <input
        ref={inputRef}
        type="datetime-local"
        aria-label={label}
        required
        min="2000-01-01T00:00"
        max="2999-12-31T23:59"
        // Uncontrolled, so that a half-typed date is left alone until the field loses focus.
        defaultValue={text}
        onChange={handleChange}
        onFocus={() => setIsFocused(true)}
        onBlur={({ target }) => {
          target.value = text;
          setIsFocused(false);
        }}
        style={{
          position: 'absolute',
          boxSizing: 'border-box',
          width: '100%',
          height: '100%',
          paddingInline: spacing.md,
          border: 0,
          borderRadius: radii.control,
          background: colors.surface,
          color: colors.text,
          fontFamily: typography.body.fontFamily,
          fontSize: typography.body.fontSize,
        }}
      />
      <div
        aria-hidden
        onClick={openPicker}
        style={{ visibility: isFocused ? 'hidden' : undefined }}
      >
        <View style={[fieldStyles.box, styles.cover]}>
          <AppText style={styles.text}>
            {formatDateTime(DateTime.fromObject(value).toJSDate().toISOString())}
          </AppText>
          <Icon source={Calendar} color="secondaryText" />
        </View>
      </div>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flexDirection: 'row', alignItems: 'center', cursor: 'pointer' },
  text: { flex: 1 },
});
