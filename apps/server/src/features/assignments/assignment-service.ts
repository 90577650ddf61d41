/** Creates and edits assignments. */
import { and, eq } from 'drizzle-orm';
import type { Assignment, AssignmentCreate, AssignmentUpdate } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { takeSingleRow } from '../../db/database';
import { audiences } from '../../realtime/audiences';
import { notifyIfPublished } from '../notifications/class-notifications';
import { assertMarksWithinMaximum } from '../marks/mark-queries';
import { assertCanPublish } from '../rooms/room-access';
import { changeRoom, takeNextRev, type Change } from '../rooms/room-change';
import type { RoomRow } from '../rooms/tables';
import { changeAssignment } from './assignment-access';
import { postAssignmentCard } from './assignment-cards';
import { getAssignment, presentAssignmentDetails } from './assignment-queries';
import { replaceHandouts } from './handouts';
import { assignments, type AssignmentRow } from './tables';

type AssignmentValues = Omit<
  typeof assignments.$inferInsert,
  'id' | 'roomId' | 'rev' | 'createdAt'
>;

function announceAssignment({ io }: ServerContext, assignment: AssignmentRow): void {
  const { roomId, rev } = assignment;
  const members = io.to(audiences.members(roomId));
  if (assignment.status === 'published') {
    members.emit('assignment:updated', presentAssignmentDetails(assignment));
  } else {
    // Each member then asks for the changes, and receives only what they may see.
    members.emit('room:counter', { roomId, rev });
  }
}

/** Adds an assignment to the locked room. */
export async function insertAssignment(
  change: Change,
  room: RoomRow,
  values: AssignmentValues
): Promise<AssignmentRow> {
  const { context, tx } = change;
  const rev = await takeNextRev(tx, room.id);
  const assignment = takeSingleRow(
    await tx
      .insert(assignments)
      .values({ ...values, roomId: room.id, rev, createdAt: context.clock.now() })
      .returning()
  );
  change.afterCommit(() => announceAssignment(context, assignment));
  await notifyIfPublished(change, room, assignment);
  await postAssignmentCard(change, room, assignment);
  return assignment;
}

/** Saves `values`, a change of status included, under the locked room's next `rev`. */
export async function saveAssignment(
  change: Change,
  room: RoomRow,
  previous: AssignmentRow,
  values: Partial<AssignmentValues>
): Promise<AssignmentRow> {
  const { context, tx } = change;
  const rev = await takeNextRev(tx, room.id);
  const assignment = takeSingleRow(
    await tx
      .update(assignments)
      .set({ ...values, rev })
      .where(eq(assignments.id, previous.id))
      .returning()
  );
  change.afterCommit(() => announceAssignment(context, assignment));
  await notifyIfPublished(change, room, assignment, previous);
  await postAssignmentCard(change, room, assignment, previous);
  return assignment;
}

export function createAssignment(
  context: ServerContext,
  userId: string,
  roomId: string,
  input: AssignmentCreate
): Promise<Assignment> {
  return changeRoom(context, userId, roomId, async (change, access) => {
    assertCanPublish(access);
    if (input.clientId) {
      const [repeated] = await change.tx
        .select({ id: assignments.id })
        .from(assignments)
        .where(and(eq(assignments.roomId, roomId), eq(assignments.clientId, input.clientId)));
      if (repeated) return getAssignment(change.tx, userId, repeated.id);
    }
    const assignment = await insertAssignment(change, access.room, input);
    await replaceHandouts(change.tx, userId, assignment, []);
    return getAssignment(change.tx, userId, assignment.id);
  });
}

export function updateAssignment(
  context: ServerContext,
  userId: string,
  assignmentId: string,
  update: AssignmentUpdate
): Promise<Assignment> {
  return changeAssignment(context, userId, assignmentId, async (change, access) => {
    assertCanPublish(access);
    const assignment = await saveAssignment(change, access.room, access.assignment, update);
    await assertMarksWithinMaximum(change.tx, assignment);
    await replaceHandouts(change.tx, userId, assignment, access.assignment.handoutIds);
    return getAssignment(change.tx, userId, assignmentId);
  });
}
