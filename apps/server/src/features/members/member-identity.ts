/** Changes how a user appears, in all of their rooms at once. */
import { and, eq } from 'drizzle-orm';
import { takeSingleRow } from '../../db/database';
import { users, type UserRow } from '../accounts/tables';
import { lockRoom, takeNextRev, type Change } from '../rooms/room-change';
import { rooms } from '../rooms/tables';
import { matchMembership } from './enrollment';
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
  const memberRooms = await tx
    .select({ id: rooms.id })
    .from(memberships)
    .innerJoin(rooms, and(eq(rooms.id, memberships.roomId), eq(rooms.status, 'active')))
    .where(eq(memberships.userId, userId))
    // Locking rooms in one order prevents deadlocks between concurrent changes.
    .orderBy(rooms.id);
  for (const { id } of memberRooms) {
    const room = await lockRoom(tx, id);
    const values = { ...membershipValues, rev: await takeNextRev(tx, id) };
    const membership = takeSingleRow(
      await tx.update(memberships).set(values).where(matchMembership(id, userId)).returning()
    );
    change.afterCommit(() => emitMemberToRoom(context.io, room, { membership, user }));
  }
  return user;
}
