/** Reads assignments with each reader's own part: the owner's counts, a student's submission. */
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { ApiError, type Assignment, type AssignmentDetails } from '@halaqa/contract';
import type { Executor } from '../../db/database';
import { loadAttachmentLookup, presentAttachment } from '../attachments/attachment-queries';
import { findMarks, isReturnedTo } from '../marks/mark-queries';
import { marks } from '../marks/tables';
import { memberships } from '../members/tables';
import { rooms } from '../rooms/tables';
import { countSubmissions } from '../submissions/submission-counts';
import { findLatestSubmissions, presentSubmission } from '../submissions/submission-queries';
import { submissions } from '../submissions/tables';
import { isAssignmentVisibleTo } from './assignment-access';
import { selectStudentDeadline } from './student-deadline';
import { assignments, type AssignmentRow } from './tables';

export function presentAssignmentDetails(row: AssignmentRow): AssignmentDetails {
  return {
    id: row.id,
    roomId: row.roomId,
    rev: row.rev,
    title: row.title,
    instructions: row.instructions,
    deadline: row.deadline.toISOString(),
    courseLink: row.courseLink,
    maxPoints: row.maxPoints,
    published: row.status === 'published',
    createdAt: row.createdAt.toISOString(),
  };
}

/** Lists what the user may see across their rooms, optionally narrowed by `condition`. */
export async function listAssignments(
  executor: Executor,
  userId: string,
  condition?: SQL
): Promise<Assignment[]> {
  const rows = await executor
    .select({
      assignment: assignments,
      ownerId: rooms.ownerId,
      role: memberships.role,
      studentDeadline: selectStudentDeadline(memberships.userId),
    })
    .from(memberships)
    .innerJoin(rooms, and(eq(rooms.id, memberships.roomId), eq(rooms.status, 'active')))
    .innerJoin(assignments, and(eq(assignments.roomId, rooms.id), isAssignmentVisibleTo(userId)))
    .where(and(eq(memberships.userId, userId), eq(memberships.enrollment, 'joined'), condition))
    .orderBy(assignments.deadline, assignments.id);
  if (rows.length === 0) return [];

  const ownedIds = rows.filter(row => row.ownerId === userId).map(row => row.assignment.id);
  const assignedIds = rows.filter(row => row.role === 'student').map(row => row.assignment.id);
  const countsById = await countSubmissions(executor, ownedIds);
  const ownSubmissions = await findLatestSubmissions(
    executor,
    and(inArray(submissions.assignmentId, assignedIds), eq(submissions.studentId, userId))
  );
  const ownMarks = await findMarks(
    executor,
    and(inArray(marks.assignmentId, assignedIds), isReturnedTo(userId))
  );
  const handoutIds = rows.flatMap(row => row.assignment.handoutIds);
  const getAttachment = await loadAttachmentLookup(executor, handoutIds);

  return rows.map(({ assignment, role, studentDeadline }) => {
    const handouts = assignment.handoutIds.map(getAttachment).map(presentAttachment);
    const details = { ...presentAssignmentDetails(assignment), handouts };
    if (role !== 'student') return { ...details, ...countsById.get(assignment.id) };
    const submission = ownSubmissions.find(({ assignmentId }) => assignmentId === assignment.id);
    return {
      ...details,
      myDeadline: studentDeadline.toISOString(),
      mySubmission: submission ? presentSubmission(submission) : null,
      myMark: ownMarks.find(({ assignmentId }) => assignmentId === assignment.id)?.mark ?? null,
    };
  });
}

export async function getAssignment(
  executor: Executor,
  userId: string,
  assignmentId: string
): Promise<Assignment> {
  const [assignment] = await listAssignments(executor, userId, eq(assignments.id, assignmentId));
  if (!assignment) throw new ApiError('not_found');
  return assignment;
}
