/** A room's assignments. */
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { Button, EmptyState, IconButton, Screen, ScreenScroll, Section } from '../../ui';
import { GradebookRow } from '../gradebook/gradebook-row';
import { UnpublishedImports } from '../moodle/unpublished-imports';
import { RoomGate, useParticipation, useRoom, useRoomContent } from '../rooms/room-gate';
import { AssignmentCard } from './assignment-card';

function AssignmentList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const room = useRoom();
  const { isOwner, archived } = useParticipation();
  const canCreate = isOwner && !archived;
  const assignments = useRoomContent(content => content.assignments);
  const openForm = (): void => navigation.navigate('CreateAssignment', { roomId: room.id });
  return (
    <Screen
      title={t('assignments.title')}
      subtitle={room.title}
      actions={
        canCreate && <IconButton icon={Plus} label={t('assignments.new')} onPress={openForm} />
      }
    >
      <ScreenScroll>
        {isOwner && <UnpublishedImports />}
        {assignments
          .filter(assignment => assignment.published)
          .map(assignment => (
            <AssignmentCard key={assignment.id} assignment={assignment} />
          ))}
        {isOwner && assignments.length > 0 && (
          <Section>
            <GradebookRow />
          </Section>
        )}
        {assignments.length === 0 && (
          <EmptyState
            icon={ClipboardList}
            title={t('assignments.empty')}
            description={isOwner ? t('assignments.emptyTeacher') : t('assignments.emptyStudent')}
          >
            {canCreate && <Button label={t('assignments.create')} onPress={openForm} />}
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
