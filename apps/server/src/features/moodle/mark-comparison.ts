/** Compares an assignment's returned marks with Moodle's gradebook. */
import { and, eq } from 'drizzle-orm';
import pMap from 'p-map';
import type { Mark, MarkPreview, MarkPreviewItem } from '@halaqa/contract';
import * as moodle from '@halaqa/moodle';
import type { Executor } from '../../db/database';
import { findMarks } from '../marks/mark-queries';
import { marks } from '../marks/tables';
import { listRoomStudents, type RoomStudent } from '../roster/room-students';
import type { LinkedImport } from './import-queries';
import { matchStudents } from './student-matching';
import { moodleMarkTransfers, type MarkTransferRow } from './tables';

const GRADEBOOK_READ_CONCURRENCY = 6;

export interface MarkComparison {
  student: RoomStudent;
  mark: Mark;
  transfer: MarkTransferRow | undefined;
  moodleUserId: number | undefined;
  entry: moodle.GradebookEntry | null;
}

export interface GradebookComparison extends Omit<MarkPreview, 'items'> {
  maxPoints: number;
  rows: MarkComparison[];
}

/** Whitespace is ignored, because a comment's does not survive the conversion to HTML and back. */
export function matchesMark(
  entry: Pick<moodle.GradebookEntry, 'points' | 'comment'>,
  mark: Mark
): boolean {
  const removeWhitespace = (text: string | null): string => (text ?? '').replace(/\s/g, '');
  return (
    (mark.points === null || mark.points === entry.points) &&
    (mark.comment === '' || removeWhitespace(mark.comment) === removeWhitespace(entry.comment))
  );
}

export function classifyMark(
  { mark, moodleUserId, entry, transfer }: MarkComparison,
  maxPoints: number
): MarkPreviewItem['state'] {
  if (moodleUserId === undefined) return 'unmatched';
  if (!entry) return 'no_access';
  const comment = entry.comment ?? transfer?.sentComment ?? null;
  if (matchesMark({ points: entry.points, comment }, mark)) return 'sent';
  if (entry.isLocked) return 'locked';
  if (entry.isOverridden) return 'overridden';
  return (mark.points ?? 0) > maxPoints ? 'out_of_range' : 'ready';
}

async function findObstacle(
  session: moodle.MoodleSession,
  target: LinkedImport,
  assignment: moodle.Assignment | undefined
): Promise<MarkPreview['obstacle']> {
  if (!assignment) return 'removed';
  if (assignment.grading !== 'points') return assignment.grading;
  if (await moodle.usesAdvancedGrading(session, assignment.moduleId)) return 'rubric';
  return assignment.maxPoints === target.assignment.maxPoints ? null : 'points_differ';
}

export async function compareWithGradebook(
  executor: Executor,
  session: moodle.MoodleSession,
  target: LinkedImport
): Promise<GradebookComparison> {
  const { courseId, moodleAssignmentId } = target;
  const assignments = await moodle.listAssignments(session, courseId);
  const assignment = assignments.find(({ id }) => id === moodleAssignmentId);
  const summary = {
    obstacle: await findObstacle(session, target, assignment),
    acceptsComments: assignment?.acceptsComments ?? false,
    maxPoints: assignment?.maxPoints ?? 0,
  };
  if (summary.obstacle) return { ...summary, rows: [] };

  const assignmentId = target.assignment.id;
  const students = await listRoomStudents(executor, target.roomId);
  const idByStudent = await matchStudents(
    executor,
    students,
    await moodle.getRoster(session, courseId)
  );
  const returnedMarks = await findMarks(
    executor,
    and(eq(marks.assignmentId, assignmentId), eq(marks.state, 'returned'))
  );
  const transfers = await executor
    .select()
    .from(moodleMarkTransfers)
    .where(eq(moodleMarkTransfers.assignmentId, assignmentId));

  const markedStudents = students.flatMap(student => {
    const returned = returnedMarks.find(({ studentId }) => studentId === student.studentId)?.mark;
    if (!returned) return [];
    const mark = summary.acceptsComments ? returned : { ...returned, comment: '' };
    return mark.points === null && mark.comment === '' ? [] : [{ student, mark }];
  });
  const rows = await pMap(
    markedStudents,
    async ({ student, mark }) => {
      const moodleUserId = idByStudent.get(student.studentId);
      const transfer = transfers.find(({ studentId }) => studentId === student.studentId);
      const entry = moodleUserId
        ? await moodle.catchRefusal(
            moodle.getGradebookEntry(session, courseId, moodleAssignmentId, moodleUserId)
          )
        : null;
      return { student, mark, transfer, moodleUserId, entry };
    },
    { concurrency: GRADEBOOK_READ_CONCURRENCY }
  );
  return { ...summary, rows };
}
