/** The operator's commands for rooms. Each returns the text to print. */
import { and, eq } from 'drizzle-orm';
import * as z from 'zod';
import { IdSchema, parseInput } from '@halaqa/contract';
import type { ServerContext } from '../context';
import { takeSingleRow, type Executor } from '../db/database';
import { users, type UserRow } from '../features/accounts/tables';
import { enrollMember, matchMembership, unenrollMember } from '../features/members/enrollment';
import { memberships } from '../features/members/tables';
import { lockRoom, runChange, takeNextRev, type Change } from '../features/rooms/room-change';
import { saveRoom } from '../features/rooms/room-service';
import { rooms, type RoomRow } from '../features/rooms/tables';
import { assignments } from '../features/assignments/tables';
import { requireUser } from './account-commands';

export async function listOwnedRooms(context: ServerContext, email: string): Promise<string> {
  const owner = await requireUser(context, email);
  const ownedRooms = await context.db
    .select()
    .from(rooms)
    .where(and(eq(rooms.ownerId, owner.id), eq(rooms.status, 'active')))
    .orderBy(rooms.id);
  const lines = ownedRooms.map(room => `${room.id}  ${room.title}`);
  return lines.join('\n') || `${owner.email} owns no rooms.`;
}

/** Restamps what an owner sees more of, so that the new owner's devices fetch it again. */
async function restampOwnerViews(tx: Executor, roomId: string): Promise<void> {
  const members = await tx
    .select()
    .from(memberships)
    .where(eq(memberships.roomId, roomId))
    .orderBy(memberships.rev);
  for (const { userId } of members) {
    const rev = await takeNextRev(tx, roomId);
    await tx.update(memberships).set({ rev }).where(matchMembership(roomId, userId));
  }
  for (const { id } of await tx.select().from(assignments).where(eq(assignments.roomId, roomId))) {
    const rev = await takeNextRev(tx, roomId);
    await tx.update(assignments).set({ rev }).where(eq(assignments.id, id));
  }
}

async function replaceOwner(change: Change, lockedRoom: RoomRow, newOwner: UserRow): Promise<void> {
  const { tx } = change;
  const previousOwner = takeSingleRow(
    await tx.select().from(users).where(eq(users.id, lockedRoom.ownerId))
  );
  const room = { ...lockedRoom, ownerId: newOwner.id };
  await tx
    .update(memberships)
    .set({ suspended: false })
    .where(matchMembership(room.id, newOwner.id));
  await enrollMember(change, room, newOwner);
  // Leaving makes the previous owner's devices drop the real names and files that they hold.
  await unenrollMember(change, room, previousOwner, 'left');
  await restampOwnerViews(tx, room.id);
  await saveRoom(change, room.id, { ownerId: newOwner.id });
}

export async function transferRoom(
  context: ServerContext,
  typedRoomId: string,
  email: string
): Promise<string> {
  const { roomId } = parseInput(z.object({ roomId: IdSchema }), { roomId: typedRoomId.trim() });
  const newOwner = await requireUser(context, email);
  if (newOwner.role !== 'teacher') throw new Error(`${newOwner.email} is not a teacher`);
  if (newOwner.disabledAt) throw new Error(`${newOwner.email} is disabled`);

  return runChange(context, async change => {
    const { tx } = change;
    if ((await tx.$count(rooms, eq(rooms.id, roomId))) === 0) {
      throw new Error(`No room has the id ${roomId}`);
    }
    const room = await lockRoom(tx, roomId);
    if (room.status === 'deleted') throw new Error(`Room ${roomId} is deleted`);
    const isStudent = and(matchMembership(roomId, newOwner.id), eq(memberships.role, 'student'));
    if ((await tx.$count(memberships, isStudent)) > 0) {
      throw new Error(`${newOwner.email} has submitted work in this room as a student`);
    }
    if (room.ownerId !== newOwner.id) await replaceOwner(change, room, newOwner);
    return `${newOwner.email} now owns ${room.title}.`;
  });
}
