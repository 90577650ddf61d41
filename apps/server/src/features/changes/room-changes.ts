/** Collects what changed in a room after a given `rev`. */
import { and, asc, eq, gt } from 'drizzle-orm';
import type { RoomChanges } from '@halaqa/contract';
import type { Executor } from '../../db/database';
import { listAssignments } from '../assignments/assignment-queries';
import { assignments } from '../assignments/tables';
import { listMembers } from '../members/member-views';
import { findMessages, matchReadableMessages } from '../messages/message-queries';
import { messages } from '../messages/tables';
import type { RoomAccess } from '../rooms/room-access';
import { getMemberRoom } from '../rooms/room-queries';

const MESSAGES_PER_PAGE = 200;

/** `tx` must be a single snapshot, the one that `access` was read in. */
export async function listChanges(
  tx: Executor,
  access: RoomAccess,
  since: number
): Promise<RoomChanges> {
  const { room, userId } = access;
  const changedMessages = await findMessages(
    tx,
    and(matchReadableMessages(access), gt(messages.rev, since)),
    { orderBy: asc(messages.rev), limit: MESSAGES_PER_PAGE + 1 }
  );
  const firstOfNextPage = changedMessages[MESSAGES_PER_PAGE];
  const rev = firstOfNextPage ? firstOfNextPage.rev - 1 : room.rev;
  const isInPage = (item: { rev: number }): boolean => item.rev <= rev;

  const isChangedAssignment = and(eq(assignments.roomId, room.id), gt(assignments.rev, since));
  const visibleAssignments = await listAssignments(tx, userId, isChangedAssignment);
  const changedAssignments = await tx
    .select({ id: assignments.id, rev: assignments.rev })
    .from(assignments)
    .where(isChangedAssignment);

  return {
    rev,
    more: firstOfNextPage !== undefined,
    room: await getMemberRoom(tx, userId, room.id),
    messages: changedMessages.filter(isInPage),
    members: (await listMembers(tx, access, since)).filter(isInPage),
    assignments: visibleAssignments
      .filter(isInPage)
      .sort((first, second) => first.rev - second.rev),
    removedAssignmentIds: changedAssignments
      .filter(isInPage)
      .map(({ id }) => id)
      .filter(id => !visibleAssignments.some(assignment => assignment.id === id)),
  };
}
