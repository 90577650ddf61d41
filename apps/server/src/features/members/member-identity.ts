/** Changes how a user appears, in all of their rooms at once. */
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import { takeSingleRow } from '../../db/database';
import { users, type UserRow } from '../accounts/tables';
import { lockRoomsAndTakeRevs, type Change } from '../rooms/room-change';
import { rooms } from '../rooms/tables';
import { emitMemberToRoom } from './member-views';
import { memberships, type MembershipRow } from './tables';

/** Updates the user and restamps each membership, former ones too, since old messages show it. */
export async function changeMemberIdentity(
  change: Change,
  userId: string,
  userValues: Partial<UserRow>,
  membershipValues: Partial<Pick<MembershipRow, 'enrollment'>> = {}
): Promise<UserRow> {
  const { context, tx } = change;
  const user = takeSingleRow(
    await tx.update(users).set(userValues).where(eq(users.id, userId)).returning()
  );
  const isOwnMembership = eq(memberships.userId, userId);
  const ownRoomIds = tx.select({ id: memberships.roomId }).from(memberships).where(isOwnMembership);
  const lockedRooms = await lockRoomsAndTakeRevs(
    tx,
    and(inArray(rooms.id, ownRoomIds), eq(rooms.status, 'active'))
  );
  const lockedRoomIds = lockedRooms.map(room => room.id);
  const restamped = await tx
    .update(memberships)
    .set({ ...membershipValues, rev: rooms.rev })
    .from(rooms)
    .where(and(isOwnMembership, eq(memberships.roomId, rooms.id), inArray(rooms.id, lockedRoomIds)))
    .returning({ room: getTableColumns(rooms), membership: getTableColumns(memberships) });
  for (const { room, membership } of restamped) {
    change.afterCommit(() => emitMemberToRoom(context.io, room, { membership, user }));
  }
  return user;
}
