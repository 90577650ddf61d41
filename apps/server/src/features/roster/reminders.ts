/** Reminds the students who have not submitted: a notification, and a private card in the chat. */
import { ApiError, needsReminder, type RosterEntry } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { changeAssignment, type AssignmentAccess } from '../assignments/assignment-access';
import { buildCardDraft } from '../assignments/assignment-cards';
import { insertMessages } from '../messages/message-insertion';
import { announceMessage } from '../messages/message-posting';
import { notifyUsers } from '../notifications/notify-users';
import { assertCanPublish } from '../rooms/room-access';
import type { Change } from '../rooms/room-change';
import { listRoomStudents } from './room-students';
import { listRoster } from './roster-queries';

async function postReminderCards(
  change: Change,
  { room, assignment }: AssignmentAccess,
  recipients: RosterEntry[]
): Promise<void> {
  const { context, tx } = change;
  const card = buildCardDraft(room, assignment, 'submission_reminder');
  const drafts = recipients.map(({ studentId }) => ({ ...card, visibleTo: studentId }));
  const cards = await insertMessages(tx, room, drafts, context.clock.now());
  change.afterCommit(() => cards.forEach(inserted => announceMessage(context, inserted)));
}

/** Each notification names its recipient's own deadline. */
async function notifyRecipients(
  change: Change,
  { room, assignment }: AssignmentAccess,
  recipients: RosterEntry[]
): Promise<void> {
  for (const extendedDeadline of new Set(recipients.map(entry => entry.extendedDeadline))) {
    const studentIds = recipients
      .filter(entry => entry.extendedDeadline === extendedDeadline)
      .map(entry => entry.studentId);
    await notifyUsers(change, studentIds, {
      kind: 'reminder',
      isFromTeacher: true,
      roomId: room.id,
      roomTitle: room.title,
      assignmentId: assignment.id,
      assignmentTitle: assignment.title,
      deadline: extendedDeadline ?? assignment.deadline.toISOString(),
    });
  }
}

/** Resolves with the number of students who were reminded. */
export function remindMissingStudents(
  context: ServerContext,
  ownerId: string,
  assignmentId: string
): Promise<number> {
  return changeAssignment(context, ownerId, assignmentId, async (change, access) => {
    assertCanPublish(access);
    const { room, assignment } = access;
    if (assignment.status !== 'published') throw new ApiError('forbidden');
    const students = await listRoomStudents(change.tx, room.id);
    const recipients = (await listRoster(change.tx, assignment, students)).filter(needsReminder);
    if (recipients.length === 0) return 0;
    await context.rateLimits.consume('remindersPerAssignment', assignmentId);
    await postReminderCards(change, access, recipients);
    await notifyRecipients(change, access, recipients);
    return recipients.length;
  });
}
