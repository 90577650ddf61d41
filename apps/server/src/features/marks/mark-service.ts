/** Saves marks as private drafts, and returns them to their students. */
import { isDeepStrictEqual } from 'node:util';
import { and, eq, inArray, isNull, notExists, type SQL } from 'drizzle-orm';
import { createMarkSaveSchema, parseInput, type MarkSave } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/database';
import { changeAssignment, type AssignmentAccess } from '../assignments/assignment-access';
import type { AssignmentRow } from '../assignments/tables';
import { claimUploads, deleteAttachments, lockUploads } from '../attachments/attachment-lifecycle';
import { attachments } from '../attachments/tables';
import { notifyUsers } from '../notifications/notify-users';
import { assertCanPublish } from '../rooms/room-access';
import type { Change } from '../rooms/room-change';
import {
  assertRoomStudent,
  filterCurrentStudents,
  type StudentReference,
} from '../roster/room-students';
import { announceSubmissionChange } from '../submissions/submission-events';
import { submissions } from '../submissions/tables';
import { marks, type MarkRow } from './tables';

type MarkContent = Pick<MarkRow, 'points' | 'comment' | 'attachmentId' | 'submissionVersion'>;

function matchMarks(assignmentId: string, studentIds?: string[]): SQL | undefined {
  return and(
    eq(marks.assignmentId, assignmentId),
    studentIds && inArray(marks.studentId, studentIds)
  );
}

function isBlankMark({ points, comment, attachmentId }: MarkContent): boolean {
  return points === null && comment === '' && attachmentId === null;
}

/** A draft exists only while it differs from what the student sees. */
function needsDraft(content: MarkContent, returned: MarkRow | undefined): boolean {
  if (!returned) return !isBlankMark(content);
  return !isDeepStrictEqual(returned, { ...returned, ...content });
}

function deleteUnusedFeedback(tx: Executor, { id, roomId }: AssignmentRow): Promise<void> {
  const referringMarks = tx
    .select()
    .from(marks)
    .where(and(matchMarks(id), eq(marks.attachmentId, attachments.id)));
  return deleteAttachments(
    tx,
    and(
      eq(attachments.roomId, roomId),
      eq(attachments.assignmentId, id),
      eq(attachments.usage, 'feedback'),
      notExists(referringMarks)
    )
  );
}

export function saveDraftMark(
  context: ServerContext,
  ownerId: string,
  { assignmentId, studentId }: StudentReference,
  input: MarkSave
): Promise<void> {
  return changeAssignment(context, ownerId, assignmentId, async (change, access) => {
    assertCanPublish(access);
    const { tx } = change;
    const { room, assignment } = access;
    await assertRoomStudent(tx, room.id, studentId);
    const values = parseInput(createMarkSaveSchema(assignment.maxPoints), input);

    const isStudentMark = matchMarks(assignmentId, [studentId]);
    const existingMarks = await tx.select().from(marks).where(isStudentMark);
    const { attachmentId } = values;
    if (attachmentId && !existingMarks.some(mark => mark.attachmentId === attachmentId)) {
      const uploads = await lockUploads(tx, ownerId, [attachmentId]);
      await claimUploads(tx, uploads, { usage: 'feedback', roomId: room.id, assignmentId });
    }

    const latestVersion = await tx.$count(
      submissions,
      and(eq(submissions.assignmentId, assignmentId), eq(submissions.studentId, studentId))
    );
    const submissionVersion = Math.min(values.submissionVersion ?? latestVersion, latestVersion);
    const content = { ...values, submissionVersion };
    const returned = existingMarks.find(mark => mark.state === 'returned');
    await tx.delete(marks).where(and(isStudentMark, eq(marks.state, 'draft')));
    if (needsDraft(content, returned)) {
      const updatedAt = context.clock.now();
      await tx
        .insert(marks)
        .values({ ...content, assignmentId, studentId, state: 'draft', updatedAt });
    }
    await deleteUnusedFeedback(tx, assignment);
    await announceSubmissionChange(change, access, []);
  });
}

/** Tells only those who can open the assignment: current students, and only if it is published. */
async function announceReturnedMarks(
  change: Change,
  access: AssignmentAccess,
  returnedMarks: MarkRow[]
): Promise<void> {
  const { room, assignment } = access;
  const listStudentIds = (rows: MarkRow[]): string[] => rows.map(mark => mark.studentId);
  const markedIds = assignment.status === 'published' ? listStudentIds(returnedMarks) : [];
  const readerIds = await filterCurrentStudents(change.tx, room.id, markedIds);
  const visibleMarks = returnedMarks.filter(mark => readerIds.has(mark.studentId));
  await announceSubmissionChange(change, access, listStudentIds(visibleMarks));
  await notifyUsers(change, listStudentIds(visibleMarks.filter(mark => !isBlankMark(mark))), {
    kind: 'mark',
    roomId: room.id,
    roomTitle: room.title,
    assignmentId: assignment.id,
    assignmentTitle: assignment.title,
  });
}

/**
 * Returns the drafts of `studentIds`, or all drafts, and resolves with their number. Returning a
 * blank draft withdraws the student's mark.
 */
export function returnMarks(
  context: ServerContext,
  ownerId: string,
  assignmentId: string,
  studentIds?: string[]
): Promise<number> {
  return changeAssignment(context, ownerId, assignmentId, async (change, access) => {
    assertCanPublish(access);
    const { tx } = change;
    const isDraft = and(matchMarks(assignmentId, studentIds), eq(marks.state, 'draft'));
    const drafts = await tx.select().from(marks).where(isDraft);
    const isAffected = matchMarks(
      assignmentId,
      drafts.map(draft => draft.studentId)
    );
    const isBlank = and(isNull(marks.points), eq(marks.comment, ''), isNull(marks.attachmentId));

    await tx.delete(marks).where(and(isAffected, eq(marks.state, 'returned')));
    await tx.delete(marks).where(and(isDraft, isBlank));
    await tx
      .update(marks)
      .set({ state: 'returned', updatedAt: context.clock.now() })
      .where(isDraft);
    await deleteUnusedFeedback(tx, access.assignment);
    await announceReturnedMarks(change, access, drafts);
    return drafts.length;
  });
}
