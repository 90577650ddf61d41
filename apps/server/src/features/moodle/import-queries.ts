/** Reads links and imported assignments. */
import { and, eq, ne } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/database';
import { assignments, type AssignmentRow } from '../assignments/tables';
import { rooms } from '../rooms/tables';
import { moodleImports, moodleLinks, type MoodleImportRow, type MoodleLinkRow } from './tables';

export interface ImportRecord extends MoodleImportRow {
  assignment: AssignmentRow | null;
}

/** An import whose room is still linked to its course. */
export interface LinkedImport extends MoodleImportRow {
  assignment: AssignmentRow;
  ownerId: string;
}

export async function findLink(
  executor: Executor,
  roomId: string
): Promise<MoodleLinkRow | undefined> {
  const [link] = await executor.select().from(moodleLinks).where(eq(moodleLinks.roomId, roomId));
  return link;
}

export async function listImports(
  executor: Executor,
  roomId: string,
  courseId?: number
): Promise<ImportRecord[]> {
  const isFromCourse = courseId ? eq(moodleImports.courseId, courseId) : undefined;
  const rows = await executor
    .select({ record: moodleImports, assignment: assignments })
    .from(moodleImports)
    .leftJoin(assignments, eq(assignments.id, moodleImports.assignmentId))
    .where(and(eq(moodleImports.roomId, roomId), isFromCourse))
    .orderBy(assignments.deadline, moodleImports.id);
  return rows.map(({ record, assignment }) => ({ ...record, assignment }));
}

export async function findLinkedImport(
  context: ServerContext,
  assignmentId: string,
  executor: Executor = context.db
): Promise<LinkedImport | null> {
  if (!context.settings.MOODLE_URL) return null;
  const [row] = await executor
    .select({ record: moodleImports, assignment: assignments, ownerId: rooms.ownerId })
    .from(moodleImports)
    .innerJoin(assignments, eq(assignments.id, moodleImports.assignmentId))
    .innerJoin(rooms, and(eq(rooms.id, moodleImports.roomId), eq(rooms.status, 'active')))
    .innerJoin(
      moodleLinks,
      and(eq(moodleLinks.roomId, rooms.id), eq(moodleLinks.courseId, moodleImports.courseId))
    )
    .where(and(eq(assignments.id, assignmentId), ne(assignments.status, 'deleted')));
  return row ? { ...row.record, assignment: row.assignment, ownerId: row.ownerId } : null;
}
