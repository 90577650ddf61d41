/** Reminds the students who have not submitted: a notification, and a private card in the chat. */
import { ApiError, needsReminder, type RosterEntry } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { changeAssignment, type AssignmentAccess } from '../assignments/assignment-access';
import { buildCardDraft, postCards } from '../assignments/assignment-cards';
import type { RecipientGroup } from '../notifications/mail-jobs';
import { notifyGroups } from '../notifications/notify-users';
import { assertCanPublish } from '../rooms/room-access';
import type { Change } from '../rooms/room-change';
import { listRoomStudents } from './room-students';
import { listRoster } from './roster-queries';

/** Each notification names its recipient's own deadline. */
function notifyRecipients(
  change: Change,
  { room, assignment }: AssignmentAccess,
  recipients: RosterEntry[]
): Promise<void> {
  const extendedDeadlines = new Set(recipients.map(entry => entry.extendedDeadline));
  const groups = [...extendedDeadlines].map((extendedDeadline): RecipientGroup => ({
    userIds: recipients
      .filter(entry => entry.extendedDeadline === extendedDeadline)
      .map(entry => entry.studentId),
    notification: {
      kind: 'reminder',
      isFromTeacher: true,
      roomId: room.id,
      roomTitle: room.title,
      assignmentId: assignment.id,
      assignmentTitle: assignment.title,
      deadline: extendedDeadline ?? assignment.deadline.toISOString(),
    },
  }));
  return notifyGroups(change, groups);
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
    const card = buildCardDraft(room, assignment, 'submission_reminder');
    const privateCards = recipients.map(({ studentId }) => ({ ...card, visibleTo: studentId }));
    await postCards(change, room, privateCards);
    await notifyRecipients(change, access, recipients);
    return recipients.length;
  });
}
