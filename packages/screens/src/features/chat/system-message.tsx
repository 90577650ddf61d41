/** A message that the server wrote: its own card if its key has one, otherwise a notice. */
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SYSTEM_KEYS, type Message, type SystemKey } from '@halaqa/contract';
import { Notice } from '../../ui';
import { AssignmentMessage } from '../assignments/assignment-message';
import { AnnouncementCard } from '../moodle/announcement-card';
import { summarizeMessage } from './message-summary';

const SYSTEM_CARDS: Partial<Record<SystemKey, ComponentType<{ message: Message }>>> = {
  assignment_posted: AssignmentMessage,
  deadline_moved: AssignmentMessage,
  moodle_announcement: AnnouncementCard,
  submission_reminder: AssignmentMessage,
};

export function SystemMessage({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const systemKey = SYSTEM_KEYS.find(key => key === message.systemKey);
  const SystemCard = systemKey && SYSTEM_CARDS[systemKey];
  if (SystemCard) return <SystemCard message={message} />;
  return <Notice text={summarizeMessage(t, message)} />;
}
