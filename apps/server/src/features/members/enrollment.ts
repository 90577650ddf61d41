/** Joining and leaving rooms. */
import { and, eq, type SQL } from 'drizzle-orm';
import { ApiError, type Room } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { takeSingleRow } from '../../db/database';
import { subscribeUser, unsubscribeUser } from '../../realtime/audiences';
import type { UserRow } from '../accounts/tables';
import { changeRoom, lockRoom, runChange, takeNextRev, type Change } from '../rooms/room-change';
import { getMemberRoom } from '../rooms/room-queries';
import { rooms, type RoomRow } from '../rooms/tables';
import { emitMemberToRoom } from './member-views';
import { memberships, type MembershipRow } from './tables';

export function matchMembership(roomId: string, userId: string): SQL | undefined {
  return and(eq(memberships.roomId, roomId), eq(memberships.userId, userId));
}

/** Makes the user a current member of the locked room. Earlier messages count as read. */
export async function enrollMember(
  change: Change,
  room: RoomRow,
  user: UserRow
): Promise<MembershipRow> {
  const { context, tx } = change;
  const rev = await takeNextRev(tx, room.id);
  const now = context.clock.now();
  const joined = { enrollment: 'joined', rev, lastReadSeq: rev, lastReadAt: now } as const;
  const firstJoin = { roomId: room.id, userId: user.id, role: user.role, joinedRev: rev };
  const membership = takeSingleRow(
    await tx
      .insert(memberships)
      .values({ ...firstJoin, ...joined, joinedAt: now })
      .onConflictDoUpdate({ target: [memberships.roomId, memberships.userId], set: joined })
      .returning()
  );
  change.afterCommit(() => {
    subscribeUser(context.io, user.id, room.id);
    emitMemberToRoom(context.io, room, { membership, user });
  });
  return membership;
}

export async function unenrollMember(
  change: Change,
  room: RoomRow,
  user: UserRow,
  enrollment: 'left' | 'removed'
): Promise<MembershipRow> {
  const { context, tx } = change;
  const membership = takeSingleRow(
    await tx
      .update(memberships)
      .set({ enrollment, muted: false, rev: await takeNextRev(tx, room.id) })
      .where(matchMembership(room.id, user.id))
      .returning()
  );
  change.afterCommit(() => {
    unsubscribeUser(context.io, user.id, room.id);
    emitMemberToRoom(context.io, room, { membership, user });
  });
  return membership;
}

/** `assertReachable` checks, under the room's lock, that the user's way in is still valid. */
function joinRoom(
  context: ServerContext,
  user: UserRow,
  roomId: string,
  assertReachable: (room: RoomRow) => void
): Promise<Room> {
  return runChange(context, async change => {
    const { tx } = change;
    const room = await lockRoom(tx, roomId);
    assertReachable(room);
    if (room.status === 'deleted') throw new ApiError('room_deleted');
    const [membership] = await tx
      .select()
      .from(memberships)
      .where(matchMembership(roomId, user.id));
    if (membership?.enrollment === 'removed') throw new ApiError('removed');
    if (membership?.enrollment !== 'joined') {
      if (room.archived) throw new ApiError('read_only');
      await enrollMember(change, room, user);
    }
    return getMemberRoom(tx, user.id, roomId);
  });
}

export async function joinByCode(
  context: ServerContext,
  user: UserRow,
  code: string
): Promise<Room> {
  await context.rateLimits.consume('joinAttemptsPerUser', user.id);
  const [match] = await context.db.select().from(rooms).where(eq(rooms.joinCode, code));
  if (!match) throw new ApiError('code_not_found');
  await context.rateLimits.refund('joinAttemptsPerUser', user.id);
  return joinRoom(context, user, match.id, room => {
    if (room.joinCode !== code) throw new ApiError('code_not_found');
  });
}

export function joinOpenRoom(context: ServerContext, user: UserRow, roomId: string): Promise<Room> {
  return joinRoom(context, user, roomId, room => {
    if (room.visibility !== 'open') throw new ApiError('not_found');
  });
}

export function leaveRoom(context: ServerContext, user: UserRow, roomId: string): Promise<void> {
  return changeRoom(context, user.id, roomId, async (change, access) => {
    if (access.isOwner) throw new ApiError('forbidden', { message: 'The owner cannot leave' });
    await unenrollMember(change, access.room, user, 'left');
  });
}
