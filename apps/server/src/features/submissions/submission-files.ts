/** The owner's view of submissions: real names, and the download name of each file. */
import { and, arrayContains, eq } from 'drizzle-orm';
import {
  ApiError,
  buildDownloadName,
  type NamedSubmission,
  type StudentLabel,
} from '@halaqa/contract';
import type { Executor } from '../../db/database';
import type { AssignmentRow } from '../assignments/tables';
import type { AttachmentRow } from '../attachments/tables';
import { findStudentLabel, listRoomStudents } from '../roster/room-students';
import {
  findLatestSubmissions,
  findSubmissions,
  presentSubmissionVersion,
  type SubmissionRecord,
} from './submission-queries';
import { submissions } from './tables';

export interface NamedSubmissionRecord extends SubmissionRecord, StudentLabel {
  fullName: string;
}

/** Lists each student's latest version with their name, in the order in which they first joined. */
export async function listNamedSubmissions(
  executor: Executor,
  { id, roomId }: AssignmentRow
): Promise<NamedSubmissionRecord[]> {
  const records = await findLatestSubmissions(executor, eq(submissions.assignmentId, id));
  const students = await listRoomStudents(executor, roomId);
  const recordsByStudent = new Map(records.map(record => [record.studentId, record]));
  return students.flatMap(({ studentId, fullName, displayName, fileStem }) => {
    const record = recordsByStudent.get(studentId);
    return record ? [{ ...record, fullName, displayName, fileStem }] : [];
  });
}

export function presentNamedSubmission(record: NamedSubmissionRecord): NamedSubmission {
  const { fullName, displayName, fileStem } = record;
  return { ...presentSubmissionVersion(record), fullName, displayName, fileStem };
}

/** Returns the record's files, each under its download name. */
export function renameFiles(
  record: SubmissionRecord & StudentLabel,
  timeZone: string
): AttachmentRow[] {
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
  const [record] = await findSubmissions(
    executor,
    and(
      eq(submissions.assignmentId, assignmentId),
      eq(submissions.studentId, ownerId),
      arrayContains(submissions.attachmentIds, [id])
    )
  );
  const label = await findStudentLabel(executor, roomId, ownerId);
  const files = record && label ? renameFiles({ ...record, ...label }, timeZone) : [];
  const file = files.find(candidate => candidate.id === id);
  if (!file) throw new ApiError('not_found');
  return file.fileName;
}
