/** Creates and edits assignments. */
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Assignment, AssignmentCreate, AssignmentUpdate } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { takeSingleRow } from '../../db/database';
import { audiences } from '../../realtime/audiences';
import { notifyOfPublication } from '../notifications/class-notifications';
import { assertMarksWithinMaximum } from '../marks/mark-queries';
import { assertCanPublish } from '../rooms/room-access';
import { changeRoom, takeNextRev, type Change } from '../rooms/room-change';
import type { RoomRow } from '../rooms/tables';
import { changeAssignment } from './assignment-access';
import { buildCardDraft, postCards } from './assignment-cards';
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

/** Tells the class of the assignments that have just become published. */
async function announcePublication(
  change: Change,
  room: RoomRow,
  published: AssignmentRow[]
): Promise<void> {
  await notifyOfPublication(change, room, published);
  const drafts = published.map(assignment => buildCardDraft(room, assignment, 'assignment_posted'));
  await postCards(change, room, drafts);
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
  if (assignment.status === 'published') await announcePublication(change, room, [assignment]);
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
  if (assignment.status !== 'published') return assignment;
  if (previous.status !== 'published') {
    await announcePublication(change, room, [assignment]);
  } else if (previous.deadline.getTime() !== assignment.deadline.getTime()) {
    await postCards(change, room, [buildCardDraft(room, assignment, 'deadline_moved')]);
  }
  return assignment;
}

/** Publishes unpublished assignments of the locked room. They take their revs in the order of `ids`. */
export async function publishAssignments(
  change: Change,
  room: RoomRow,
  ids: string[]
): Promise<void> {
  const { context, tx } = change;
  const previousRev = (await takeNextRev(tx, room.id, ids.length)) - ids.length;
  const published = await tx
    .update(assignments)
    .set({
      status: 'published',
      rev: sql`${previousRev} + array_position(${sql.param(ids)}, ${assignments.id})`,
    })
    .where(inArray(assignments.id, ids))
    .returning();
  published.sort((first, second) => first.rev - second.rev);
  change.afterCommit(() =>
    published.forEach(assignment => announceAssignment(context, assignment))
  );
  await announcePublication(change, room, published);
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
