/** Adds users to a room and takes them out of it. */
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { ApiError } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { takeSingleRow } from '../../db/database';
import { subscribeUser, unsubscribeUser } from '../../realtime/audiences';
import type { UserRow } from '../accounts/tables';
import { changeRoom, takeNextRev, type Change } from '../rooms/room-change';
import type { RoomRow } from '../rooms/tables';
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
  // A former member is not told of marks that are returned meanwhile.
  const rejoined = { ...joined, courseworkVersion: sql`gen_random_uuid()` };
  const membership = takeSingleRow(
    await tx
      .insert(memberships)
      .values({ ...firstJoin, ...joined, joinedAt: now })
      .onConflictDoUpdate({ target: [memberships.roomId, memberships.userId], set: rejoined })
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

export function leaveRoom(context: ServerContext, user: UserRow, roomId: string): Promise<void> {
  return changeRoom(context, user.id, roomId, async (change, access) => {
    if (access.isOwner) throw new ApiError('forbidden', { message: 'The owner cannot leave' });
    await unenrollMember(change, access.room, user, 'left');
  });
}
