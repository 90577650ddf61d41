/** The owner's powers over a member: suspend, unsuspend, remove and readmit. */
import { eq } from 'drizzle-orm';
import { ApiError, type Member, type MemberUpdate } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { takeSingleRow } from '../../db/database';
import { users, type UserRow } from '../accounts/tables';
import { postMessage } from '../messages/message-posting';
import { assertOwner } from '../rooms/room-access';
import { changeRoom, type Change } from '../rooms/room-change';
import type { RoomRow } from '../rooms/tables';
import { enrollMember, matchMembership, unenrollMember } from './enrollment';
import { emitMemberPrivately, presentMember } from './member-views';
import { memberships, type MembershipRow } from './tables';

/** Keeps the membership's `rev`: a new one would tell classmates whose status changed. */
async function updateMembershipPrivately(
  change: Change,
  room: RoomRow,
  user: UserRow,
  values: Partial<Pick<MembershipRow, 'suspended' | 'enrollment'>>
): Promise<MembershipRow> {
  const membership = takeSingleRow(
    await change.tx
      .update(memberships)
      .set(values)
      .where(matchMembership(room.id, user.id))
      .returning()
  );
  change.afterCommit(() => emitMemberPrivately(change.context.io, room, { membership, user }));
  return membership;
}

async function applyStatus(
  change: Change,
  room: RoomRow,
  { membership, user }: { membership: MembershipRow; user: UserRow },
  status: MemberUpdate['status']
): Promise<MembershipRow> {
  if (status === 'removed') {
    return membership.enrollment === 'joined'
      ? unenrollMember(change, room, user, 'removed')
      : updateMembershipPrivately(change, room, user, { enrollment: 'removed' });
  }
  const current =
    membership.enrollment === 'removed' ? await enrollMember(change, room, user) : membership;
  const suspended = status === 'suspended';
  if (current.suspended === suspended) return current;

  const updated = await updateMembershipPrivately(change, room, user, { suspended });
  await postMessage(change, room, {
    senderId: room.ownerId,
    type: 'system',
    systemKey: suspended ? 'suspended' : 'unsuspended',
    visibleTo: user.id,
  });
  return updated;
}

export function updateMember(
  context: ServerContext,
  ownerId: string,
  { roomId, userId }: { roomId: string; userId: string },
  { status }: MemberUpdate
): Promise<Member> {
  return changeRoom(context, ownerId, roomId, async (change, access) => {
    assertOwner(access);
    if (userId === ownerId) {
      throw new ApiError('forbidden', { message: "The owner's status cannot change" });
    }
    const [record] = await change.tx
      .select({ membership: memberships, user: users })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(matchMembership(roomId, userId));
    // A deleted account has no e-mail address, and cannot be readmitted.
    if (!record?.user.email) throw new ApiError('not_found');
    const membership = await applyStatus(change, access.room, record, status);
    return presentMember(access.room, { membership, user: record.user }, ownerId);
  });
}
