/** Previews returned marks, and sends those that the teacher approved to Moodle's gradebook. */
import { and, eq, inArray } from 'drizzle-orm';
import {
  ApiError,
  type MarkPreview,
  type MarkPreviewItem,
  type MarkTransfer,
} from '@halaqa/contract';
import * as moodle from '@halaqa/moodle';
import type { ServerContext } from '../../context';
import type { Job } from '../../jobs/job';
import { audiences } from '../../realtime/audiences';
import { changeAssignment, requireAssignment } from '../assignments/assignment-access';
import { assertOwner } from '../rooms/room-access';
import { listRoomStudents } from '../roster/room-students';
import { findLinkedImport, type LinkedImport } from './import-queries';
import {
  classifyMark,
  compareWithGradebook,
  matchesMark,
  type MarkComparison,
} from './mark-comparison';
import { announceMoodleChange, requestAsMoodleUser, runAsMoodleUser } from './moodle-access';
import { enqueueMoodleJobs } from './moodle-queues';
import { moodleMarkTransfers as transfers, type MarkTransferRow } from './tables';

function presentComparison(row: MarkComparison, maxPoints: number): MarkPreviewItem {
  const { student, mark, entry, transfer } = row;
  const state = classifyMark(row, maxPoints);
  return {
    studentId: student.studentId,
    displayName: student.displayName,
    points: mark.points,
    moodlePoints: entry?.points ?? null,
    replacesComment: Boolean(entry?.comment && !matchesMark(entry, { ...mark, points: null })),
    state: state === 'ready' && transfer && transfer.state !== 'sent' ? transfer.state : state,
  };
}

export async function previewMarks(
  context: ServerContext,
  userId: string,
  assignmentId: string
): Promise<MarkPreview> {
  assertOwner(await requireAssignment(context.db, userId, assignmentId));
  const target = await findLinkedImport(context, assignmentId);
  if (!target) throw new ApiError('not_found');
  const { rows, maxPoints, ...summary } = await requestAsMoodleUser(context, userId, session =>
    compareWithGradebook(context.db, session, target)
  );
  return { ...summary, items: rows.map(row => presentComparison(row, maxPoints)) };
}

async function sendMark(
  session: moodle.MoodleSession,
  { courseId, moodleAssignmentId }: LinkedImport,
  row: MarkComparison,
  maxPoints: number
): Promise<MarkTransferRow['state']> {
  const { mark, moodleUserId, entry, transfer } = row;
  const state = classifyMark(row, maxPoints);
  if (state === 'sent') return 'sent';
  const isAsPreviewed = mark.points === transfer?.points && entry?.points === transfer.moodlePoints;
  if (state !== 'ready' || !isAsPreviewed || !moodleUserId) return 'changed';

  await moodle.catchRefusal(moodle.saveGrade(session, moodleAssignmentId, moodleUserId, mark));
  const saved = await moodle.getGradebookEntry(session, courseId, moodleAssignmentId, moodleUserId);
  const isRecorded =
    saved && matchesMark({ ...saved, comment: saved.comment ?? mark.comment }, mark);
  return isRecorded ? 'sent' : 'not_recorded';
}

async function sendTransfers(
  context: ServerContext,
  target: LinkedImport,
  transferIds: string[]
): Promise<void> {
  await runAsMoodleUser(context, target.ownerId, async session => {
    const { rows, maxPoints } = await compareWithGradebook(context.db, session, target);
    for (const row of rows) {
      if (!row.transfer || !transferIds.includes(row.transfer.id)) continue;
      const state = await sendMark(session, target, row, maxPoints);
      await context.db
        .update(transfers)
        .set({ state, sentComment: state === 'sent' ? row.mark.comment : null })
        .where(eq(transfers.id, row.transfer.id));
    }
  });
}

export const sendMarksJob: Job<{ assignmentId: string }> = {
  name: 'moodle_send_marks',
  async run(context, { assignmentId }) {
    const { db } = context;
    const isWaiting = and(eq(transfers.assignmentId, assignmentId), eq(transfers.state, 'waiting'));
    const transferIds = (await db.select().from(transfers).where(isWaiting)).map(({ id }) => id);
    if (transferIds.length === 0) return;
    const target = await findLinkedImport(context, assignmentId);
    try {
      if (target) await moodle.catchRefusal(sendTransfers(context, target, transferIds));
    } catch (error) {
      // Reconnecting enqueues the job again.
      if (moodle.hasFault(error, 'invalid_token')) return;
      throw error;
    }
    // What still waits has lost its mark, or its assignment can no longer take marks.
    await db
      .update(transfers)
      .set({ state: 'changed' })
      .where(and(isWaiting, inArray(transfers.id, transferIds)));
    if (!target) return;
    context.io.to(audiences.user(target.ownerId)).emit('moodle:marks-sent', { assignmentId });
  },
};

export function queueMarks(
  context: ServerContext,
  userId: string,
  assignmentId: string,
  { items }: MarkTransfer
): Promise<void> {
  return changeAssignment(context, userId, assignmentId, async (change, access) => {
    assertOwner(access);
    const { tx } = change;
    if (!(await findLinkedImport(context, assignmentId, tx))) throw new ApiError('not_found');
    const itemByStudent = new Map(items.map(item => [item.studentId, item]));
    const students = await listRoomStudents(tx, access.room.id);
    const approved = students.flatMap(({ studentId }) => itemByStudent.get(studentId) ?? []);
    if (approved.length === 0) return;

    const isReplaced = inArray(transfers.studentId, [...itemByStudent.keys()]);
    await tx.delete(transfers).where(and(eq(transfers.assignmentId, assignmentId), isReplaced));
    await tx
      .insert(transfers)
      .values(approved.map(item => ({ ...item, assignmentId, state: 'waiting' as const })));
    await enqueueMoodleJobs(tx, sendMarksJob, [{ assignmentId }]);
    change.afterCommit(() => announceMoodleChange(context, userId));
  });
}
