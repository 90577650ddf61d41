/** A room's assignments. */
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '@halaqa/contract';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  Screen,
  ScreenScroll,
  Touchable,
  UserText,
} from '../../ui';
import { RoomGate, useParticipation, useRoom, useRoomContent } from '../rooms/room-gate';
import { AssignmentStatus } from './assignment-status';

function AssignmentCard({ assignment }: { assignment: Assignment }): ReactNode {
  const navigation = useAppNavigation();
  const params = { roomId: assignment.roomId, assignmentId: assignment.id };
  return (
    <Touchable onPress={() => navigation.navigate('AssignmentDetail', params)}>
      <Card>
        <UserText text={assignment.title} variant="heading" />
        <AssignmentStatus assignment={assignment} />
      </Card>
    </Touchable>
  );
}

function AssignmentList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const room = useRoom();
  const { isOwner } = useParticipation();
  const assignments = useRoomContent(content => content.assignments);
  const openForm = (): void => navigation.navigate('CreateAssignment', { roomId: room.id });
  return (
    <Screen
      title={t('assignments.title')}
      subtitle={room.title}
      actions={
        isOwner && <IconButton icon={Plus} label={t('assignments.new')} onPress={openForm} />
      }
    >
      <ScreenScroll>
        {assignments.map(assignment => (
          <AssignmentCard key={assignment.id} assignment={assignment} />
        ))}
        {assignments.length === 0 && (
          <EmptyState
            icon={ClipboardList}
            title={t('assignments.empty')}
            description={isOwner ? t('assignments.emptyTeacher') : t('assignments.emptyStudent')}
          >
            {isOwner && <Button label={t('assignments.create')} onPress={openForm} />}
          </EmptyState>
        )}
      </ScreenScroll>
    </Screen>
  );
}

export function AssignmentsScreen({ route }: RouteProps<'Assignments'>): ReactNode {
  return (
    <RoomGate roomId={route.params.roomId}>
      <AssignmentList />
    </RoomGate>
  );
}
