/** Renders its children with the cached assignment, or says that there is none. */
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '@halaqa/contract';
import { EmptyState, Screen } from '../../ui';
import { BackToRoomsButton } from '../rooms/back-to-rooms-button';
import { RoomGate, useRoomContent } from '../rooms/room-gate';

interface AssignmentGateProps {
  roomId: string;
  assignmentId: string;
  children: (assignment: Assignment) => ReactNode;
}

function CachedAssignment({ assignmentId, children }: AssignmentGateProps): ReactNode {
  const { t } = useTranslation();
  const assignment = useRoomContent(content =>
    content.assignments.find(({ id }) => id === assignmentId)
  );
  if (assignment) return children(assignment);
  return (
    <Screen title={t('assignments.assignment')}>
      <EmptyState icon={ClipboardX} title={t('assignments.missing')}>
        <BackToRoomsButton />
      </EmptyState>
    </Screen>
  );
}

export function AssignmentGate(props: AssignmentGateProps): ReactNode {
  return (
    <RoomGate roomId={props.roomId}>
      <CachedAssignment {...props} />
    </RoomGate>
  );
}
