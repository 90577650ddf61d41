/** The ways into a room: its code, its listing among the open rooms, or an invitation. */
import { eq } from 'drizzle-orm';
import { ApiError, IdSchema, normalizeCode, type Room, type RoomListing } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { takeSingleRow, type Executor } from '../../db/database';
import { users, type UserRow } from '../accounts/tables';
import { lockRoom, runChange } from '../rooms/room-change';
import { getMemberRoom } from '../rooms/member-rooms';
import { presentRoomListing } from '../rooms/room-views';
import { rooms, type RoomRow } from '../rooms/tables';
import { enrollMember, matchMembership } from './enrollment';
import { memberships } from './tables';

/** Throws unless the user is a member of the room or may become one. */
async function checkAdmission(
  executor: Executor,
  room: RoomRow,
  userId: string
): Promise<{ isMember: boolean }> {
  if (room.status === 'deleted') throw new ApiError('room_deleted');
  const [membership] = await executor
    .select()
    .from(memberships)
    .where(matchMembership(room.id, userId));
  if (membership?.enrollment === 'removed') throw new ApiError('removed');
  const isMember = membership?.enrollment === 'joined';
  if (room.archived && !isMember) throw new ApiError('read_only');
  return { isMember };
}

/** `assertReachable` checks, under the room's lock, that the user's way in is still valid. */
function joinRoom(
  context: ServerContext,
  user: UserRow,
  roomId: string,
  assertReachable: (room: RoomRow) => void
): Promise<Room> {
  return runChange(context, async change => {
    const room = await lockRoom(change.tx, roomId);
    assertReachable(room);
    const { isMember } = await checkAdmission(change.tx, room, user.id);
    if (!isMember) await enrollMember(change, room, user);
    return getMemberRoom(change.tx, user.id, roomId);
  });
}

/** Only unknown codes count against the rate limit. */
async function requireRoomByCode(
  context: ServerContext,
  userId: string,
  code: string
): Promise<RoomRow> {
  await context.rateLimits.consume('joinAttemptsPerUser', userId);
  const [room] = await context.db.select().from(rooms).where(eq(rooms.joinCode, code));
  if (!room) throw new ApiError('code_not_found');
  await context.rateLimits.refund('joinAttemptsPerUser', userId);
  return room;
}

async function requireOpenRoom(executor: Executor, roomId: string): Promise<RoomRow> {
  const [room] = await executor.select().from(rooms).where(eq(rooms.id, roomId));
  if (room?.visibility !== 'open') throw new ApiError('not_found');
  return room;
}

export async function joinByCode(
  context: ServerContext,
  user: UserRow,
  code: string
): Promise<Room> {
  const { id } = await requireRoomByCode(context, user.id, code);
  return joinRoom(context, user, id, room => {
    if (room.joinCode !== code) throw new ApiError('code_not_found');
  });
}

export function joinOpenRoom(context: ServerContext, user: UserRow, roomId: string): Promise<Room> {
  return joinRoom(context, user, roomId, room => {
    if (room.visibility !== 'open') throw new ApiError('not_found');
  });
}

/** Refuses exactly as joining would, but enrolls nobody. */
export async function previewInvitation(
  context: ServerContext,
  userId: string,
  key: string
): Promise<RoomListing> {
  const { db } = context;
  const roomId = IdSchema.safeParse(key).data;
  const room = roomId
    ? await requireOpenRoom(db, roomId)
    : await requireRoomByCode(context, userId, normalizeCode(key));
  await checkAdmission(db, room, userId);
  const owner = takeSingleRow(await db.select().from(users).where(eq(users.id, room.ownerId)));
  return presentRoomListing(room, owner.alias);
}
