/** Confirms deleting a room, and first leads to the submissions that would be lost. */
import FolderDown from 'lucide-react-native/icons/folder-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { roomEndpoints } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAppNavigation } from '../../navigation/routes';
import { ConfirmSheet, ListRow, Notice, Section, Tag, useToast } from '../../ui';
import { useRoom, useRoomContent } from '../rooms/room-gate';

export function DeleteRoomSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { api, rooms } = useAccount();
  const { id: roomId, title } = useRoom();
  const assignments = useRoomContent(content => content.assignments).filter(
    assignment => assignment.submittedCount
  );
  const submissionCount = assignments.reduce(
    (sum, { submittedCount = 0 }) => sum + submittedCount,
    0
  );

  async function deleteRoom(): Promise<void> {
    await api.call(roomEndpoints.deleteRoom, { params: { roomId } });
    navigation.popTo('Home', { screen: 'Rooms' });
    rooms.dropRoom(roomId, 'room_deleted');
    showToast({ text: t('rooms.deletion.done') });
  }

  function openAssignment(assignmentId: string): void {
    onClose();
    navigation.navigate('AssignmentDetail', { roomId, assignmentId });
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('rooms.deletion.title', { title })}
      message={t('rooms.deletion.message')}
      confirmLabel={t('rooms.deletion.label')}
      onConfirm={deleteRoom}
      onClose={onClose}
    >
      {submissionCount > 0 && (
        <>
          <Notice
            tone="warning"
            text={t('rooms.deletion.submissions', { count: submissionCount })}
          />
          <Section>
            {assignments.map(assignment => (
              <ListRow
                key={assignment.id}
                hasChevron
                icon={FolderDown}
                title={assignment.title}
                trailing={<Tag label={String(assignment.submittedCount)} tone="secondaryText" />}
                onPress={() => openAssignment(assignment.id)}
              />
            ))}
          </Section>
        </>
      )}
    </ConfirmSheet>
  );
}
