/** The header buttons with which the teacher edits or deletes an assignment. */
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { assignmentEndpoints, type Assignment } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAppNavigation } from '../../navigation/routes';
import { ConfirmSheet, IconButton, Notice } from '../../ui';

export function AssignmentActions({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { api, rooms } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const { roomId, title, submittedCount = 0 } = assignment;
  const params = { roomId, assignmentId: assignment.id };

  async function deleteAssignment(): Promise<void> {
    await api.call(assignmentEndpoints.deleteAssignment, { params });
    navigation.popTo('Assignments', { roomId });
    await rooms.catchUp(roomId);
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('assignments.edit')}
        onPress={() => navigation.navigate('EditAssignment', params)}
      />
      <IconButton
        icon={Trash}
        color="secondaryText"
        label={t('assignments.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('assignments.deleteTitle')}
          message={t('assignments.deleteMessage', { title })}
          confirmLabel={t('assignments.delete')}
          onConfirm={deleteAssignment}
          onClose={() => setIsConfirming(false)}
        >
          {submittedCount > 0 && (
            <Notice
              tone="warning"
              text={t('assignments.deleteWarning', { count: submittedCount })}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
