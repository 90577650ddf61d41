/** Reads marks. */
import { and, eq, max, type Placeholder, type SQL } from 'drizzle-orm';
import { createInvalidInputError, type Mark } from '@halaqa/contract';
import type { Executor } from '../../db/database';
import type { AssignmentRow } from '../assignments/tables';
import { presentAttachment } from '../attachments/attachment-queries';
import { attachments, type AttachmentRow } from '../attachments/tables';
import { marks, type MarkRow } from './tables';

export interface MarkRecord extends Pick<MarkRow, 'assignmentId' | 'studentId' | 'state'> {
  mark: Mark;
}

export function presentMark(row: MarkRow, attachment: AttachmentRow | null): Mark {
  return {
    points: row.points,
    comment: row.comment,
    attachment: attachment && presentAttachment(attachment),
    submissionVersion: row.submissionVersion,
    updatedAt: row.updatedAt.toISOString(),
  };
}

export async function findMarks(
  executor: Executor,
  condition: SQL | undefined
): Promise<MarkRecord[]> {
  const rows = await executor
    .select({ row: marks, attachment: attachments })
    .from(marks)
    .leftJoin(attachments, eq(attachments.id, marks.attachmentId))
    .where(condition);
  return rows.map(({ row, attachment }) => ({
    assignmentId: row.assignmentId,
    studentId: row.studentId,
    state: row.state,
    mark: presentMark(row, attachment),
  }));
}

/** The only marks that a student may see. */
export function isReturnedTo(studentId: string | Placeholder): SQL | undefined {
  return and(eq(marks.studentId, studentId), eq(marks.state, 'returned'));
}

export async function isFeedbackReturnedTo(
  executor: Executor,
  studentId: string,
  assignmentId: string,
  attachmentId: string
): Promise<boolean> {
  const hasFile = and(eq(marks.assignmentId, assignmentId), eq(marks.attachmentId, attachmentId));
  return (await executor.$count(marks, and(hasFile, isReturnedTo(studentId)))) > 0;
}

export async function assertMarksWithinMaximum(
  executor: Executor,
  { id, maxPoints }: AssignmentRow
): Promise<void> {
  if (maxPoints === null) return;
  const [row] = await executor
    .select({ highestPoints: max(marks.points) })
    .from(marks)
    .where(eq(marks.assignmentId, id));
  const limit = row?.highestPoints ?? 0;
  if (limit > maxPoints) {
    throw createInvalidInputError({ maxPoints: { reason: 'below_given_mark', limit } });
  }
}
