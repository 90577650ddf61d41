/** Changes how a user appears, in all of their rooms at once. */
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { takeSingleRow } from '../../db/database';
import { users, type UserRow } from '../accounts/tables';
import { lockRoom, runChange, takeNextRev } from '../rooms/room-change';
import { rooms } from '../rooms/tables';
import { matchMembership } from './enrollment';
import { emitMemberToRoom } from './member-views';
import { memberships } from './tables';

/** Updates the user and restamps each membership, former ones too, since old messages show it. */
export function changeMemberIdentity(
  context: ServerContext,
  userId: string,
  values: Partial<UserRow>
): Promise<UserRow> {
  return runChange(context, async change => {
    const { tx } = change;
    const user = takeSingleRow(
      await tx.update(users).set(values).where(eq(users.id, userId)).returning()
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
      const rev = await takeNextRev(tx, id);
      const membership = takeSingleRow(
        await tx.update(memberships).set({ rev }).where(matchMembership(id, userId)).returning()
      );
      change.afterCommit(() => emitMemberToRoom(context.io, room, { membership, user }));
    }
    return user;
  });
}
