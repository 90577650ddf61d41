/** Shows, grants and removes one student's extension. */
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ExtensionSchema,
  rosterEndpoints,
  type Assignment,
  type RosterEntry,
} from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { useFormatters } from '../../i18n/formatters';
import { Button, ListRow, Notice, Section, Sheet, SubmitButton } from '../../ui';
import { DeadlineField } from '../assignments/deadline-field';
import { useServerTime } from '../assignments/use-server-time';
import { useRosterRefresh } from './use-roster';

const DEFAULT_EXTENSION = { days: 2 };

interface ExtensionProps {
  assignment: Assignment;
  entry: RosterEntry;
}

function suggestDeadline(classDeadline: string, now: Date): string {
  const start = DateTime.fromMillis(Math.max(Date.parse(classDeadline), now.getTime()));
  return start.plus(DEFAULT_EXTENSION).endOf('day').toJSDate().toISOString();
}

function ExtensionSheet({
  assignment,
  entry,
  onClose,
}: ExtensionProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { formatDeadline } = useFormatters();
  const now = useServerTime();
  const refreshRoster = useRosterRefresh(assignment);
  const [removalError, setRemovalError] = useState<string>();
  const params = { assignmentId: assignment.id, studentId: entry.studentId };

  function finishChange(): void {
    refreshRoster();
    onClose();
  }

  const form = useSchemaForm({
    schema: ExtensionSchema,
    defaultValues: {
      deadline: entry.extendedDeadline ?? suggestDeadline(assignment.deadline, now),
    },
    onSubmit: body => api.call(rosterEndpoints.grantExtension, { params, body }).then(finishChange),
  });
  const remove = useAction(
    () => api.call(rosterEndpoints.removeExtension, { params }).then(finishChange),
    setRemovalError
  );

  return (
    <Sheet title={t('roster.extend')} onClose={onClose}>
      <Controller
        control={form.control}
        name="deadline"
        render={({ field, fieldState }) => (
          <DeadlineField
            label={t('roster.extensionField', { name: entry.displayName })}
            errorText={fieldState.error?.message}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Notice text={t('roster.classDeadline', { deadline: formatDeadline(assignment.deadline) })} />
      {removalError !== undefined && <Notice tone="danger" text={removalError} />}
      <SubmitButton form={form} label={t('common.save')} />
      {entry.extendedDeadline !== null && (
        <Button
          variant="plain"
          label={t('roster.removeExtension')}
          isPending={remove.isPending}
          onPress={remove.run}
        />
      )}
    </Sheet>
  );
}

export function ExtensionRow(props: ExtensionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDeadline } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const { extendedDeadline } = props.entry;
  return (
    <>
      <Section>
        <ListRow
          hasChevron
          icon={CalendarPlus}
          title={t('roster.extend')}
          description={
            extendedDeadline &&
            t('roster.extendedUntil', { deadline: formatDeadline(extendedDeadline) })
          }
          onPress={() => setIsEditing(true)}
        />
      </Section>
      {isEditing && <ExtensionSheet {...props} onClose={() => setIsEditing(false)} />}
    </>
  );
}
