/** The owner's view of submissions: real names, and the download name of each file. */
import { and, arrayContains, eq } from 'drizzle-orm';
import {
  ApiError,
  assignStudentLabels,
  buildDownloadName,
  type NamedSubmission,
  type StudentLabel,
} from '@halaqa/contract';
import type { Executor } from '../../db/database';
import { users } from '../accounts/tables';
import type { AssignmentRow } from '../assignments/tables';
import type { AttachmentRow } from '../attachments/tables';
import { memberships } from '../members/tables';
import {
  findLatestSubmissions,
  findSubmissions,
  presentSubmission,
  type SubmissionRecord,
} from './submission-queries';
import { submissions } from './tables';

export interface NamedSubmissionRecord extends SubmissionRecord, StudentLabel {
  fullName: string;
}

/** Adds each student's name to their record, in the order in which they first joined. */
async function attachStudentNames(
  executor: Executor,
  roomId: string,
  records: SubmissionRecord[]
): Promise<NamedSubmissionRecord[]> {
  const students = await executor
    .select({ userId: users.id, fullName: users.fullName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.roomId, roomId), eq(memberships.role, 'student')))
    .orderBy(memberships.joinedRev);
  const recordsByStudent = new Map(records.map(record => [record.studentId, record]));
  return assignStudentLabels(students).flatMap(({ userId, ...names }) => {
    const record = recordsByStudent.get(userId);
    return record ? [{ ...record, ...names }] : [];
  });
}

export async function listNamedSubmissions(
  executor: Executor,
  assignment: AssignmentRow
): Promise<NamedSubmissionRecord[]> {
  const records = await findLatestSubmissions(
    executor,
    eq(submissions.assignmentId, assignment.id)
  );
  return attachStudentNames(executor, assignment.roomId, records);
}

export function presentNamedSubmission(record: NamedSubmissionRecord): NamedSubmission {
  const { fullName, displayName, fileStem } = record;
  const uploadStartedAt = record.uploadStartedAt.toISOString();
  return { ...presentSubmission(record), fullName, displayName, fileStem, uploadStartedAt };
}

/** Returns the record's files, each under its download name. */
export function renameFiles(record: NamedSubmissionRecord, timeZone: string): AttachmentRow[] {
  const { fileStem, submittedAt } = record;
  return record.files.map((file, fileIndex) => {
    const parts = { fileStem, submittedAt, timeZone, fileIndex, originalFileName: file.fileName };
    return { ...file, fileName: buildDownloadName(parts) };
  });
}

/** A file kept across versions is named after the latest version that holds it. */
export async function findDownloadName(
  executor: Executor,
  roomId: string,
  { id, ownerId, assignmentId }: AttachmentRow,
  timeZone: string
): Promise<string> {
  if (!assignmentId) throw new Error(`Submitted attachment ${id} has no assignmentId`);
  const versions = await findSubmissions(
    executor,
    and(
      eq(submissions.assignmentId, assignmentId),
      eq(submissions.studentId, ownerId),
      arrayContains(submissions.attachmentIds, [id])
    )
  );
  const [record] = await attachStudentNames(executor, roomId, versions.slice(0, 1));
  const file = record && renameFiles(record, timeZone).find(candidate => candidate.id === id);
  if (!file) throw new ApiError('not_found');
  return file.fileName;
}
