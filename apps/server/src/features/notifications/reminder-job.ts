/** Sends the automatic reminder to each student who has not submitted, before their own deadline. */
import {
  and,
  eq,
  gt,
  inArray,
  lte,
  notExists,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { REMINDER_LEAD_MS } from '@halaqa/contract';
import type { Executor } from '../../db/database';
import type { Job } from '../../jobs/job';
import { selectStudentDeadline } from '../assignments/student-deadline';
import { assignments, extensions } from '../assignments/tables';
import { memberships } from '../members/tables';
import { runChange } from '../rooms/room-change';
import { rooms } from '../rooms/tables';
import { submissions } from '../submissions/tables';
import type { RecipientGroup } from './mail-jobs';
import { notifyGroups } from './notify-users';
import { publications, sentReminders } from './tables';

interface DueReminder {
  roomId: string;
  roomTitle: string;
  assignmentId: string;
  assignmentTitle: string;
  deadline: Date;
  studentIds: string[];
}

/** Records the due reminders as sent, and returns only those that no other run has recorded. */
function claimDueReminders(tx: Executor, now: Date): Promise<DueReminder[]> {
  const windowEnd = new Date(now.getTime() + REMINDER_LEAD_MS);
  const isInWindow = (deadline: SQLWrapper): SQL | undefined =>
    and(gt(deadline, now), lte(deadline, windowEnd));
  const studentDeadline = selectStudentDeadline(memberships.userId);
  const ownSubmissions = tx
    .select({ id: submissions.id })
    .from(submissions)
    .where(
      and(
        eq(submissions.assignmentId, assignments.id),
        eq(submissions.studentId, memberships.userId)
      )
    );
  const extendedIds = tx
    .select({ id: extensions.assignmentId })
    .from(extensions)
    .where(isInWindow(extensions.deadline));

  const due = tx
    .select({
      assignmentId: assignments.id,
      studentId: memberships.userId,
      deadline: studentDeadline.as('deadline'),
    })
    .from(assignments)
    .innerJoin(publications, eq(publications.assignmentId, assignments.id))
    .innerJoin(rooms, eq(rooms.id, assignments.roomId))
    .innerJoin(memberships, eq(memberships.roomId, rooms.id))
    .where(
      and(
        // Narrows the assignments before any deadline is computed per student.
        or(isInWindow(assignments.deadline), inArray(assignments.id, extendedIds)),
        eq(assignments.status, 'published'),
        eq(rooms.status, 'active'),
        eq(rooms.archived, false),
        eq(memberships.role, 'student'),
        eq(memberships.enrollment, 'joined'),
        isInWindow(studentDeadline),
        sql`${studentDeadline} - ${publications.publishedAt} >= ${REMINDER_LEAD_MS} * interval '1 millisecond'`,
        notExists(ownSubmissions)
      )
    )
    // Inserting in one order prevents a deadlock between concurrent runs.
    .orderBy(assignments.id, memberships.userId);

  const claimed = tx
    .$with('claimed')
    .as(tx.insert(sentReminders).select(due).onConflictDoNothing().returning());
  return tx
    .with(claimed)
    .select({
      roomId: rooms.id,
      roomTitle: rooms.title,
      assignmentId: assignments.id,
      assignmentTitle: assignments.title,
      deadline: claimed.deadline,
      studentIds: sql<string[]>`array_agg(${claimed.studentId})`,
    })
    .from(claimed)
    .innerJoin(assignments, eq(assignments.id, claimed.assignmentId))
    .innerJoin(rooms, eq(rooms.id, assignments.roomId))
    .groupBy(rooms.id, assignments.id, claimed.deadline);
}

export const sendRemindersJob: Job = {
  name: 'send_deadline_reminders',
  schedule: '* * * * *',
  run: context =>
    runChange(context, async change => {
      const reminders = await claimDueReminders(change.tx, context.clock.now());
      const groups = reminders.map(({ studentIds, deadline, ...subject }): RecipientGroup => ({
        userIds: studentIds,
        notification: {
          kind: 'reminder',
          ...subject,
          deadline: deadline.toISOString(),
          isFromTeacher: false,
        },
      }));
      await notifyGroups(change, groups);
    }),
};
