/** Picks a deadline, and shows the instant that the picked time really becomes. */
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { resolveDeadline } from '@halaqa/contract';
import { useDevice } from '../../app/contexts';
import { useFormatters } from '../../i18n/formatters';
import { Field, type FieldProps } from '../../ui';

interface DeadlineFieldProps extends FieldProps {
  value: string;
  onChange: (deadline: string) => void;
}

export function DeadlineField({ value, onChange, ...field }: DeadlineFieldProps): ReactNode {
  const device = useDevice();
  const { formatDeadline } = useFormatters();
  const timeZone = device.getTimeZone();
  const { year, month, day, hour, minute } = DateTime.fromISO(value, { zone: timeZone });
  return (
    <Field hint={formatDeadline(value)} {...field}>
      <device.DateTimeInput
        label={field.label}
        value={{ year, month, day, hour, minute }}
        onChange={time => onChange(resolveDeadline(time, timeZone).toISOString())}
      />
    </Field>
  );
}
