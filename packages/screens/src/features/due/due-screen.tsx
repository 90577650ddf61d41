/** The Due tab: assignments across all rooms that are not archived. */
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  selectIsRoomListLoaded,
  selectRoom,
  selectRoomList,
  selectUser,
  type AccountState,
} from '@halaqa/client';
import type { Assignment } from '@halaqa/contract';
import { useAccountSelector } from '../../app/contexts';
import {
  EmptyState,
  LoadingState,
  Screen,
  SectionTitle,
  useContentStyle,
  useTheme,
} from '../../ui';
import { AssignmentCard } from '../assignments/assignment-card';
import { useServerTime } from '../assignments/use-server-time';
import { groupAssignments } from './due-groups';

function selectCurrentAssignments(state: AccountState): Assignment[] {
  return selectRoomList(state)
    .filter(room => !room.summary.archived)
    .flatMap(room => room.content?.assignments ?? []);
}

function selectAreRoomsLoaded(state: AccountState): boolean {
  return selectIsRoomListLoaded(state) && selectRoomList(state).every(room => room.content);
}

function DueCard({ assignment }: { assignment: Assignment }): ReactNode {
  const roomTitle = useAccountSelector(state => selectRoom(state, assignment.roomId)?.title);
  return <AssignmentCard assignment={assignment} overline={roomTitle} />;
}

function DuePlaceholder(): ReactNode {
  const { t } = useTranslation();
  const isLoaded = useAccountSelector(selectAreRoomsLoaded);
  const isTeacher = useAccountSelector(state => selectUser(state).role === 'teacher');
  if (!isLoaded) return <LoadingState />;
  const description = isTeacher ? t('due.emptyTeacher') : t('due.emptyStudent');
  return <EmptyState icon={CalendarCheck} title={t('due.empty')} description={description} />;
}

export function DueScreen(): ReactNode {
  const { t } = useTranslation();
  const assignments = useAccountSelector(selectCurrentAssignments, shallowEqual);
  const sections = groupAssignments(assignments, useServerTime());
  return (
    <Screen isTab title={t('due.title')}>
      <SectionList
        sections={sections}
        keyExtractor={assignment => assignment.id}
        renderItem={({ item }) => <DueCard assignment={item} />}
        renderSectionHeader={({ section }) => (
          <SectionTitle>{t(`due.groups.${section.key}`)}</SectionTitle>
        )}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[useContentStyle(), { gap: useTheme().spacing.sm }]}
        ListEmptyComponent={DuePlaceholder}
      />
    </Screen>
  );
}
