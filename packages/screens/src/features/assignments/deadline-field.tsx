/** Picks a deadline, and shows the instant that the picked time really becomes. */
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isLate, resolveDeadline } from '@halaqa/contract';
import { useDevice } from '../../app/contexts';
import { useFormatters } from '../../i18n/formatters';
import { Field, Notice, type FieldProps } from '../../ui';
import { useServerTime } from './use-server-time';

interface DeadlineFieldProps extends FieldProps {
  value: string;
  onChange: (deadline: string) => void;
}

export function DeadlineField({ value, onChange, ...field }: DeadlineFieldProps): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const isPast = isLate(useServerTime(), new Date(value));
  const { formatDeadline } = useFormatters();
  const timeZone = device.getTimeZone();
  const { year, month, day, hour, minute } = DateTime.fromISO(value, { zone: timeZone });
  return (
    <>
      <Field hint={formatDeadline(value)} {...field}>
        <device.DateTimeInput
          label={field.label}
          value={{ year, month, day, hour, minute }}
          onChange={time => onChange(resolveDeadline(time, timeZone).toISOString())}
        />
      </Field>
      {isPast && <Notice tone="warning" text={t('assignments.pastDeadline')} />}
    </>
  );
}
