/** Counts "submitted N of M". M is the current students plus the former ones who submitted. */
import { and, count, eq, inArray, isNotNull, or } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { assignments } from '../assignments/tables';
import { memberships } from '../members/tables';
import { submissions } from './tables';

export interface SubmissionCounts {
  submittedCount: number;
  studentCount: number;
}

export async function countSubmissions(
  executor: Executor,
  assignmentIds: string[]
): Promise<Map<string, SubmissionCounts>> {
  const countsById = new Map(assignmentIds.map(id => [id, { submittedCount: 0, studentCount: 0 }]));
  if (assignmentIds.length === 0) return countsById;
  const rows = await executor
    .select({ id: assignments.id, submittedCount: count(submissions.id), studentCount: count() })
    .from(assignments)
    .innerJoin(
      memberships,
      and(eq(memberships.roomId, assignments.roomId), eq(memberships.role, 'student'))
    )
    .leftJoin(
      submissions,
      and(
        eq(submissions.assignmentId, assignments.id),
        eq(submissions.studentId, memberships.userId),
        eq(submissions.version, 1)
      )
    )
    .where(
      and(
        inArray(assignments.id, assignmentIds),
        or(eq(memberships.enrollment, 'joined'), isNotNull(submissions.id))
      )
    )
    .groupBy(assignments.id);
  for (const { id, ...counts } of rows) countsById.set(id, counts);
  return countsById;
}
