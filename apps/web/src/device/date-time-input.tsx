/** The browser's own date and time picker. */
import { DateTime } from 'luxon';
import type { ChangeEvent, ReactNode } from 'react';
import { useTheme, type DateTimeInputProps } from '@halaqa/screens';

/** A wall-clock time is parsed as UTC, which has no clock changes that could shift it. */
const WALL_CLOCK_ZONE = { zone: 'utc' };

export function DateTimeInput({ label, value, onChange }: DateTimeInputProps): ReactNode {
  const { colors, typography, spacing, radii, sizes } = useTheme();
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

  return (
    <input
      type="datetime-local"
      aria-label={label}
      required
      min="2000-01-01T00:00"
      max="2999-12-31T23:59"
      // Uncontrolled, so that a half-typed date is left alone until the field loses focus.
      defaultValue={text}
      onChange={handleChange}
      onBlur={({ target }) => (target.value = text)}
      style={{
        boxSizing: 'border-box',
        minHeight: sizes.control,
        paddingInline: spacing.md,
        border: `1px solid ${colors.outline}`,
        borderRadius: radii.control,
        background: colors.surface,
        color: colors.text,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
      }}
    />
  );
}
