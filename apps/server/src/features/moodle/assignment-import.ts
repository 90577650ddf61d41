/** Applies what a sync has read to the locked room's assignments. */
import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { insertAssignment, saveAssignment } from '../assignments/assignment-service';
import { replaceHandouts } from '../assignments/handouts';
import type { AssignmentRow } from '../assignments/tables';
import type { Change } from '../rooms/room-change';
import type { RoomRow } from '../rooms/tables';
import type { IncomingAssignment } from './assignment-reading';
import { listImports, type ImportRecord } from './import-queries';
import { moodleImports } from './tables';

function listHandoutIds({ handouts }: IncomingAssignment): string[] {
  return Object.values(handouts).filter(id => id !== null);
}

export async function insertImportedAssignment(
  change: Change,
  room: RoomRow,
  incoming: IncomingAssignment,
  values: Pick<AssignmentRow, 'deadline' | 'status'>
): Promise<string> {
  const { title, instructions, courseLink, maxPoints } = incoming.snapshot;
  const handoutIds = listHandoutIds(incoming);
  const details = { title, instructions, courseLink, maxPoints, handoutIds };
  const assignment = await insertAssignment(change, room, { ...details, ...values });
  await replaceHandouts(change.tx, room.ownerId, assignment, []);
  return assignment.id;
}

/** Holds only what changed in Moodle, so that the teacher's own edits to the rest survive. */
function buildUpdate(
  assignment: AssignmentRow,
  previous: IncomingAssignment,
  incoming: IncomingAssignment
): Partial<AssignmentRow> {
  const before = previous.snapshot;
  const { title, instructions, courseLink, maxPoints, dates } = incoming.snapshot;
  const update: Partial<AssignmentRow> = {};
  if (title !== before.title) update.title = title;
  if (instructions !== before.instructions) update.instructions = instructions;
  if (courseLink !== before.courseLink) update.courseLink = courseLink;
  if (maxPoints !== before.maxPoints) update.maxPoints = maxPoints;
  if (dates.dueAtMs && dates.dueAtMs !== before.dates.dueAtMs) {
    update.deadline = new Date(dates.dueAtMs);
  }

  const previousIds = listHandoutIds(previous);
  const incomingIds = listHandoutIds(incoming);
  const handoutIds = [
    ...assignment.handoutIds.filter(id => incomingIds.includes(id) || !previousIds.includes(id)),
    ...incomingIds.filter(id => !previousIds.includes(id)),
  ];
  if (!isDeepStrictEqual(handoutIds, assignment.handoutIds)) update.handoutIds = handoutIds;
  return update;
}

/** Returns the id of the import's assignment, or null while it has no deadline. */
async function applyAssignment(
  change: Change,
  room: RoomRow,
  previous: ImportRecord | undefined,
  incoming: IncomingAssignment
): Promise<string | null> {
  if (!previous?.assignment) {
    const { dueAtMs } = incoming.snapshot.dates;
    if (dueAtMs === null) return null;
    const values = { deadline: new Date(dueAtMs), status: 'unpublished' } as const;
    return insertImportedAssignment(change, room, incoming, values);
  }
  const { assignment } = previous;
  const update = buildUpdate(assignment, previous, incoming);
  if (assignment.status !== 'deleted' && Object.keys(update).length > 0) {
    const saved = await saveAssignment(change, room, assignment, update);
    await replaceHandouts(change.tx, room.ownerId, saved, assignment.handoutIds);
  }
  return assignment.id;
}

export async function applyAssignments(
  change: Change,
  room: RoomRow,
  courseId: number,
  incomingAssignments: IncomingAssignment[]
): Promise<void> {
  const { tx } = change;
  const imports = await listImports(tx, room.id, courseId);
  const unmatchedImports = new Map(imports.map(record => [record.moodleAssignmentId, record]));

  for (const incoming of incomingAssignments) {
    const previous = unmatchedImports.get(incoming.moodleAssignmentId);
    unmatchedImports.delete(incoming.moodleAssignmentId);
    const assignmentId = await applyAssignment(change, room, previous, incoming);
    const values = { ...incoming, courseId, assignmentId, isAvailable: true };
    if (isDeepStrictEqual(previous, { ...previous, ...values })) continue;
    await tx
      .insert(moodleImports)
      .values({ ...values, roomId: room.id })
      .onConflictDoUpdate({
        target: [moodleImports.roomId, moodleImports.moodleAssignmentId],
        set: values,
      });
  }

  for (const { id, isAvailable, assignment } of unmatchedImports.values()) {
    if (isAvailable) {
      await tx.update(moodleImports).set({ isAvailable: false }).where(eq(moodleImports.id, id));
    }
    if (assignment?.status === 'published') {
      await saveAssignment(change, room, assignment, { status: 'unpublished' });
    }
  }
}
