/** A chat message about an assignment. It shows the assignment's current state, never a stale one. */
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message } from '@halaqa/contract';
import type { Translator } from '@halaqa/locales';
import { Notice } from '../../ui';
import { useRoomContent } from '../rooms/room-gate';
import { AssignmentCard } from './assignment-card';

function describeEvent(t: Translator, { systemKey }: Message): string {
  if (systemKey === 'deadline_moved') return t('assignments.deadlineMoved');
  return systemKey === 'submission_reminder' ? t('assignments.reminder') : t('assignments.new');
}

export function AssignmentMessage({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const { assignmentId, title } = message.systemParams ?? {};
  const assignment = useRoomContent(content =>
    content.assignments.find(({ id }) => id === assignmentId)
  );
  if (!assignment) return <Notice icon={ClipboardX} text={t('assignments.withdrawn', { title })} />;
  return <AssignmentCard assignment={assignment} overline={describeEvent(t, message)} />;
}
