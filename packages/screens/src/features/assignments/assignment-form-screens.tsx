/** Creating and editing an assignment. */
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { assignmentEndpoints } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useClientId } from '../../hooks/use-client-id';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { Screen } from '../../ui';
import { RoomGate } from '../rooms/room-gate';
import { AssignmentForm, type AssignmentValues } from './assignment-form';
import { AssignmentGate } from './assignment-gate';
import { useServerTime } from './use-server-time';

function createDefaultValues(now: Date): AssignmentValues {
  const nextWeek = DateTime.fromJSDate(now).plus({ weeks: 1 });
  const deadline = nextWeek.endOf('day').toJSDate().toISOString();
  return { title: '', instructions: '', deadline, courseLink: '', maxPoints: '' };
}

export function CreateAssignmentScreen({ route }: RouteProps<'CreateAssignment'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { api, rooms } = useAccount();
  const { roomId } = route.params;
  const { getClientId } = useClientId();
  const now = useServerTime();
  const [defaultValues] = useState(() => createDefaultValues(now));

  async function createAssignment(body: AssignmentValues): Promise<void> {
    const assignment = await api.call(assignmentEndpoints.createAssignment, {
      params: { roomId },
      body: { ...body, clientId: getClientId(body) },
    });
    rooms.receiveAssignment(assignment);
    navigation.replace('AssignmentDetail', { roomId, assignmentId: assignment.id });
  }

  return (
    <RoomGate roomId={roomId}>
      <Screen title={t('assignments.new')}>
        <AssignmentForm
          defaultValues={defaultValues}
          submitLabel={t('assignments.post')}
          onSubmit={createAssignment}
        />
      </Screen>
    </RoomGate>
  );
}

export function EditAssignmentScreen({
  route: { params },
}: RouteProps<'EditAssignment'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { api, rooms } = useAccount();

  async function saveAssignment(body: AssignmentValues): Promise<void> {
    rooms.receiveAssignment(await api.call(assignmentEndpoints.updateAssignment, { params, body }));
    navigation.popTo('AssignmentDetail', params);
  }

  return (
    <AssignmentGate {...params}>
      {({ title, instructions, deadline, courseLink, maxPoints, handouts }) => (
        <Screen title={t('assignments.edit')}>
          <AssignmentForm
            defaultValues={{
              title,
              instructions,
              deadline,
              courseLink: courseLink ?? '',
              maxPoints: String(maxPoints ?? ''),
            }}
            savedHandouts={handouts}
            submitLabel={t('common.save')}
            onSubmit={saveAssignment}
          />
        </Screen>
      )}
    </AssignmentGate>
  );
}
