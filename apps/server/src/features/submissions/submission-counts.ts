/** Counts "submitted N of M". M is the current students plus the former ones who submitted. */
import { and, count, eq, inArray, isNotNull, max, or, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { assignments } from '../assignments/tables';
import { marks } from '../marks/tables';
import { memberships } from '../members/tables';
import { submissions } from './tables';

export interface SubmissionCounts {
  submittedCount: number;
  studentCount: number;
  unmarkedCount: number;
}

const ZERO_COUNTS: SubmissionCounts = { submittedCount: 0, studentCount: 0, unmarkedCount: 0 };

export async function countSubmissions(
  executor: Executor,
  assignmentIds: string[]
): Promise<Map<string, SubmissionCounts>> {
  const countsById = new Map(assignmentIds.map(id => [id, ZERO_COUNTS]));
  if (assignmentIds.length === 0) return countsById;
  const latest = executor
    .select({ version: max(submissions.version).as('latest_version') })
    .from(submissions)
    .where(
      and(
        eq(submissions.assignmentId, assignments.id),
        eq(submissions.studentId, memberships.userId)
      )
    )
    .as('latest');
  const marked = executor
    .select({ version: max(marks.submissionVersion).as('marked_version') })
    .from(marks)
    .where(and(eq(marks.assignmentId, assignments.id), eq(marks.studentId, memberships.userId)))
    .as('marked');
  const isUnmarked = sql`${latest.version} > coalesce(${marked.version}, 0)`;

  const rows = await executor
    .select({
      id: assignments.id,
      submittedCount: count(latest.version),
      studentCount: count(),
      unmarkedCount: sql`count(*) filter (where ${isUnmarked})`.mapWith(Number),
    })
    .from(assignments)
    .innerJoin(
      memberships,
      and(eq(memberships.roomId, assignments.roomId), eq(memberships.role, 'student'))
    )
    .crossJoinLateral(latest)
    .crossJoinLateral(marked)
    .where(
      and(
        inArray(assignments.id, assignmentIds),
        or(eq(memberships.enrollment, 'joined'), isNotNull(latest.version))
      )
    )
    .groupBy(assignments.id);
  for (const { id, ...counts } of rows) countsById.set(id, counts);
  return countsById;
}
