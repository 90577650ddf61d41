/** Reads submissions with their files and their lateness. */
import { and, desc, eq, gt, notExists, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isLate, type Submission, type SubmissionVersion } from '@halaqa/contract';
import { definePreparedQuery, type Executor, type Selection } from '../../db/database';
import { selectStudentDeadline } from '../assignments/student-deadline';
import { assignments } from '../assignments/tables';
import { loadAttachmentLookup, presentAttachment } from '../attachments/attachment-queries';
import type { AttachmentRow } from '../attachments/tables';
import { submissions, type SubmissionRow } from './tables';

export interface SubmissionRecord extends SubmissionRow {
  files: AttachmentRow[];
  /** The student's own deadline. */
  deadline: Date;
}

export function presentSubmission(record: SubmissionRecord): Submission {
  return {
    id: record.id,
    assignmentId: record.assignmentId,
    studentId: record.studentId,
    attachments: record.files.map(presentAttachment),
    submittedAt: record.submittedAt.toISOString(),
    late: isLate(record.submittedAt, record.deadline),
    version: record.version,
  };
}

export function presentSubmissionVersion(record: SubmissionRecord): SubmissionVersion {
  return { ...presentSubmission(record), uploadStartedAt: record.uploadStartedAt.toISOString() };
}

interface SelectedSubmission {
  submission: SubmissionRow;
  deadline: Date;
}

function selectSubmissions(
  executor: Executor,
  condition: SQL | undefined
): Selection<SelectedSubmission> {
  return executor
    .select({ submission: submissions, deadline: selectStudentDeadline(submissions.studentId) })
    .from(submissions)
    .innerJoin(assignments, eq(assignments.id, submissions.assignmentId))
    .where(condition)
    .orderBy(desc(submissions.version));
}

async function addFiles(
  executor: Executor,
  rows: SelectedSubmission[]
): Promise<SubmissionRecord[]> {
  const attachmentIds = rows.flatMap(row => row.submission.attachmentIds);
  const getAttachment = await loadAttachmentLookup(executor, attachmentIds);
  return rows.map(({ submission, deadline }) => ({
    ...submission,
    files: submission.attachmentIds.map(getAttachment),
    deadline,
  }));
}

/** Returns every matching version, the highest first. */
export async function findSubmissions(
  executor: Executor,
  condition: SQL | undefined
): Promise<SubmissionRecord[]> {
  return addFiles(executor, await selectSubmissions(executor, condition));
}

const getVersionsQuery = definePreparedQuery('submission_versions', executor =>
  selectSubmissions(
    executor,
    and(
      eq(submissions.assignmentId, sql.placeholder('assignmentId')),
      eq(submissions.studentId, sql.placeholder('studentId'))
    )
  )
);

/** Returns one student's versions, the highest first. */
export async function listSubmissionVersions(
  executor: Executor,
  assignmentId: string,
  studentId: string
): Promise<SubmissionRecord[]> {
  return addFiles(executor, await getVersionsQuery(executor).execute({ assignmentId, studentId }));
}

export function isLatestVersion(executor: Executor): SQL {
  const newer = alias(submissions, 'newer');
  const newerVersions = executor
    .select({ id: newer.id })
    .from(newer)
    .where(
      and(
        eq(newer.assignmentId, submissions.assignmentId),
        eq(newer.studentId, submissions.studentId),
        gt(newer.version, submissions.version)
      )
    );
  return notExists(newerVersions);
}

export function findLatestSubmissions(
  executor: Executor,
  condition: SQL | undefined
): Promise<SubmissionRecord[]> {
  return findSubmissions(executor, and(condition, isLatestVersion(executor)));
}
