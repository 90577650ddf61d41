/** Decides at sending time whether a notification is still to be mailed to a user. */
import { and, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { users } from '../accounts/tables';
import { selectStudentDeadline } from '../assignments/student-deadline';
import { assignments } from '../assignments/tables';
import { memberships } from '../members/tables';
import { messages } from '../messages/tables';
import { rooms } from '../rooms/tables';
import { submissions } from '../submissions/tables';
import type { MailedNotification, MailRecipient } from './mail-content';
import { mailOptOuts } from './tables';

async function isAlertPresent(executor: Executor, roomId: string, seq: number): Promise<boolean> {
  const isAlert = and(eq(messages.roomId, roomId), eq(messages.seq, seq));
  return (await executor.$count(messages, and(isAlert, eq(messages.state, 'sent')))) > 0;
}

/** Returns null if the user has opted out or lost access, or the notification is out of date. */
export async function findMailRecipient(
  executor: Executor,
  userId: string,
  notification: MailedNotification
): Promise<MailRecipient | null> {
  const { roomId } = notification;
  const [member] = await executor
    .select({ user: users, lastReadSeq: memberships.lastReadSeq })
    .from(users)
    .innerJoin(memberships, and(eq(memberships.userId, users.id), eq(memberships.roomId, roomId)))
    .innerJoin(rooms, eq(rooms.id, memberships.roomId))
    .leftJoin(mailOptOuts, eq(mailOptOuts.userId, users.id))
    .where(
      and(
        eq(users.id, userId),
        eq(users.pushEnabled, true),
        isNull(users.disabledAt),
        isNull(mailOptOuts.userId),
        eq(memberships.enrollment, 'joined'),
        eq(rooms.status, 'active')
      )
    );
  if (!member?.user.email) return null;
  const { email, language, timeZone } = member.user;
  const recipient = { userId, email, language, timeZone };

  if (notification.kind === 'alert') {
    if (member.lastReadSeq >= notification.seq) return null;
    return (await isAlertPresent(executor, roomId, notification.seq)) ? recipient : null;
  }

  const [assignment] = await executor
    .select({ deadline: selectStudentDeadline(users.id), submissionId: submissions.id })
    .from(assignments)
    .innerJoin(users, eq(users.id, userId))
    .leftJoin(
      submissions,
      and(eq(submissions.assignmentId, assignments.id), eq(submissions.studentId, users.id))
    )
    .where(and(eq(assignments.id, notification.assignmentId), eq(assignments.status, 'published')))
    .limit(1);
  if (!assignment || (notification.kind === 'reminder' && assignment.submissionId)) return null;
  return { ...recipient, deadline: assignment.deadline };
}
