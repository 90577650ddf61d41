/** Reads assignments with each reader's own part: the owner's counts, a student's submission. */
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { ApiError, type Assignment, type AssignmentDetails } from '@halaqa/contract';
import { definePreparedQuery, type Executor } from '../../db/database';
import { loadAttachmentLookup, presentAttachment } from '../attachments/attachment-queries';
import { isReturnedTo, presentMark } from '../marks/mark-queries';
import { marks, type MarkRow } from '../marks/tables';
import { memberships, type MembershipRow } from '../members/tables';
import type { RoomAccess } from '../rooms/room-access';
import { rooms } from '../rooms/tables';
import { countSubmissions } from '../submissions/submission-counts';
import { isLatestVersion, presentSubmission } from '../submissions/submission-queries';
import { submissions, type SubmissionRow } from '../submissions/tables';
import { isAssignmentVisibleTo } from './assignment-access';
import { selectStudentDeadline } from './student-deadline';
import { assignments, type AssignmentRow } from './tables';

const READER_ID = sql.placeholder('userId');

/** An assignment with the reader's role, deadline, latest submission and returned mark. */
interface ReaderRow {
  assignment: AssignmentRow;
  isOwner: boolean;
  role: MembershipRow['role'];
  deadline: Date;
  submission: SubmissionRow | null;
  mark: MarkRow | null;
}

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

function listAttachmentIds({ assignment, submission, mark }: ReaderRow): string[] {
  return assignment.handoutIds.concat(submission?.attachmentIds ?? [], mark?.attachmentId ?? []);
}

async function presentAssignments(executor: Executor, rows: ReaderRow[]): Promise<Assignment[]> {
  const ownedIds = rows.filter(row => row.isOwner).map(row => row.assignment.id);
  const countsById = await countSubmissions(executor, ownedIds);
  const getAttachment = await loadAttachmentLookup(executor, rows.flatMap(listAttachmentIds));

  return rows.map(({ assignment, role, deadline, submission, mark }) => {
    const handouts = assignment.handoutIds.map(getAttachment).map(presentAttachment);
    const details = { ...presentAssignmentDetails(assignment), handouts };
    if (role !== 'student') return { ...details, ...countsById.get(assignment.id) };
    const files = submission?.attachmentIds.map(getAttachment) ?? [];
    const feedback = mark?.attachmentId ? getAttachment(mark.attachmentId) : null;
    return {
      ...details,
      myDeadline: deadline.toISOString(),
      mySubmission: submission && presentSubmission({ ...submission, files, deadline }),
      myMark: mark && presentMark(mark, feedback),
    };
  });
}

/** Reads what the user may see across their rooms, narrowed by `condition`. */
function defineAssignmentQuery(
  name: string,
  condition?: SQL
): (executor: Executor, values: Record<string, unknown>) => Promise<Assignment[]> {
  const getQuery = definePreparedQuery(name, executor =>
    executor
      .select({
        assignment: assignments,
        isOwner: sql<boolean>`${rooms.ownerId} = ${memberships.userId}`,
        role: memberships.role,
        deadline: selectStudentDeadline(memberships.userId),
        submission: submissions,
        mark: marks,
      })
      .from(memberships)
      .innerJoin(rooms, and(eq(rooms.id, memberships.roomId), eq(rooms.status, 'active')))
      .innerJoin(
        assignments,
        and(eq(assignments.roomId, rooms.id), isAssignmentVisibleTo(READER_ID))
      )
      .leftJoin(
        submissions,
        and(
          eq(submissions.assignmentId, assignments.id),
          eq(submissions.studentId, READER_ID),
          isLatestVersion(executor)
        )
      )
      .leftJoin(marks, and(eq(marks.assignmentId, assignments.id), isReturnedTo(READER_ID)))
      .where(
        and(eq(memberships.userId, READER_ID), eq(memberships.enrollment, 'joined'), condition)
      )
      .orderBy(assignments.deadline, assignments.id)
  );
  return async (executor, values) =>
    presentAssignments(executor, await getQuery(executor).execute(values));
}

const queryAllAssignments = defineAssignmentQuery('assignments_of_user');
const queryRoomAssignments = defineAssignmentQuery(
  'assignments_of_room',
  and(
    eq(assignments.roomId, sql.placeholder('roomId')),
    gt(assignments.rev, sql.placeholder('sinceRev'))
  )
);
const queryAssignment = defineAssignmentQuery(
  'assignment_by_id',
  eq(assignments.id, sql.placeholder('assignmentId'))
);

export function listAssignments(executor: Executor, userId: string): Promise<Assignment[]> {
  return queryAllAssignments(executor, { userId });
}

export function listRoomAssignments(
  executor: Executor,
  { room, userId }: RoomAccess,
  sinceRev = 0
): Promise<Assignment[]> {
  return queryRoomAssignments(executor, { userId, roomId: room.id, sinceRev });
}

export async function getAssignment(
  executor: Executor,
  userId: string,
  assignmentId: string
): Promise<Assignment> {
  const [assignment] = await queryAssignment(executor, { userId, assignmentId });
  if (!assignment) throw new ApiError('not_found');
  return assignment;
}
