/** What each reader may know of a member, in responses and in events. */
import { eq } from 'drizzle-orm';
import { isCurrentMember, type Member } from '@halaqa/contract';
import type { Executor } from '../../db/database';
import { audiences } from '../../realtime/audiences';
import type { SocketServer } from '../../realtime/socket-route';
import { users, type UserRow } from '../accounts/tables';
import type { RoomAccess } from '../rooms/room-access';
import type { RoomRow } from '../rooms/tables';
import { memberships, type MembershipRow } from './tables';

export interface MemberRecord {
  membership: Pick<MembershipRow, 'userId' | 'rev' | 'status'>;
  user: Pick<UserRow, 'alias' | 'fullName'>;
}

export const MEMBER_RECORD_COLUMNS = {
  membership: { userId: memberships.userId, rev: memberships.rev, status: memberships.status },
  user: { alias: users.alias, fullName: users.fullName },
};

/** A null `readerId` gives the view of any classmate. */
export function presentMember(
  room: RoomRow,
  { membership, user }: MemberRecord,
  readerId: string | null
): Member {
  const { userId, rev, status } = membership;
  const member = { userId, rev, alias: user.alias, isOwner: userId === room.ownerId, status };
  if (readerId === room.ownerId) return { ...member, fullName: user.fullName };
  if (readerId === userId) return member;
  return { ...member, status: isCurrentMember(status) ? 'active' : 'left' };
}

export async function listMembers(
  executor: Executor,
  { room, userId }: RoomAccess
): Promise<Member[]> {
  const records = await executor
    .select(MEMBER_RECORD_COLUMNS)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.roomId, room.id))
    .orderBy(memberships.rev);
  return records.map(record => presentMember(room, record, userId));
}

/** Tells only the member and the owner. */
export function emitMemberPrivately(io: SocketServer, room: RoomRow, record: MemberRecord): void {
  for (const readerId of new Set([room.ownerId, record.membership.userId])) {
    const member = presentMember(room, record, readerId);
    io.to(audiences.user(readerId)).emit('member:updated', { roomId: room.id, ...member });
  }
}

export function emitMemberToRoom(io: SocketServer, room: RoomRow, record: MemberRecord): void {
  emitMemberPrivately(io, room, record);
  io.to(audiences.members(room.id))
    .except([room.ownerId, record.membership.userId].map(audiences.user))
    .emit('member:updated', { roomId: room.id, ...presentMember(room, record, null) });
}
