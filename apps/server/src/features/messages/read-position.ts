/** The read position: one `seq` per member, which only moves forward. */
import { and, lt } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { audiences } from '../../realtime/audiences';
import { matchMembership } from '../members/enrollment';
import { memberships } from '../members/tables';
import type { RoomAccess } from '../rooms/room-access';

export async function advanceReadPosition(
  context: ServerContext,
  { room, userId }: RoomAccess,
  requestedSeq: number
): Promise<void> {
  const seq = Math.min(requestedSeq, room.rev);
  const { rowCount } = await context.db
    .update(memberships)
    .set({ lastReadSeq: seq, lastReadAt: context.clock.now() })
    .where(and(matchMembership(room.id, userId), lt(memberships.lastReadSeq, seq)));
  if (rowCount) context.io.to(audiences.user(userId)).emit('room:read', { roomId: room.id, seq });
}
