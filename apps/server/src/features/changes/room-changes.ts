/** Collects what changed in a room after a given `rev`. */
import { and, asc, eq, gt, lte, sql } from 'drizzle-orm';
import type { RoomChanges } from '@halaqa/contract';
import type { Executor } from '../../db/database';
import { listRoomAssignments } from '../assignments/assignment-queries';
import { assignments } from '../assignments/tables';
import { listMembers } from '../members/member-views';
import { defineMessageQuery, isVisibleTo } from '../messages/message-queries';
import { messages } from '../messages/tables';
import type { RoomAccess } from '../rooms/room-access';
import { getMemberRoom } from '../rooms/room-queries';

const MESSAGES_PER_PAGE = 200;

type OtherChanges = Pick<RoomChanges, 'members' | 'assignments' | 'removedAssignmentIds'>;

const NO_OTHER_CHANGES: OtherChanges = { members: [], assignments: [], removedAssignmentIds: [] };

const queryChangedMessages = defineMessageQuery(
  'changed_messages',
  and(
    eq(messages.roomId, sql.placeholder('roomId')),
    isVisibleTo(sql.placeholder('userId')),
    gt(messages.rev, sql.placeholder('since'))
  ),
  { orderBy: asc(messages.rev), limit: MESSAGES_PER_PAGE + 1 }
);

async function listOtherChanges(
  tx: Executor,
  access: RoomAccess,
  since: number,
  lastRev: number
): Promise<OtherChanges> {
  const isInPage = (item: { rev: number }): boolean => item.rev <= lastRev;
  const visibleAssignments = await listRoomAssignments(tx, access, since);
  const changedAssignments = await tx
    .select({ id: assignments.id })
    .from(assignments)
    .where(
      and(
        eq(assignments.roomId, access.room.id),
        gt(assignments.rev, since),
        lte(assignments.rev, lastRev)
      )
    );
  return {
    members: (await listMembers(tx, access, since)).filter(isInPage),
    assignments: visibleAssignments
      .filter(isInPage)
      .sort((first, second) => first.rev - second.rev),
    removedAssignmentIds: changedAssignments
      .map(({ id }) => id)
      .filter(id => !visibleAssignments.some(assignment => assignment.id === id)),
  };
}

/** `tx` must be a single snapshot, the one that `access` was read in. */
export async function listChanges(
  tx: Executor,
  access: RoomAccess,
  since: number
): Promise<RoomChanges> {
  const { room, userId } = access;
  const changedMessages = await queryChangedMessages(tx, { roomId: room.id, userId, since });
  const page = changedMessages.slice(0, MESSAGES_PER_PAGE);
  const firstOfNextPage = changedMessages[MESSAGES_PER_PAGE];
  const rev = firstOfNextPage ? firstOfNextPage.rev - 1 : room.rev;
  // No two rows share a counter value, so messages that take every value are all that changed.
  const hasOtherChanges = page.length < rev - since;

  return {
    rev,
    more: firstOfNextPage !== undefined,
    room: await getMemberRoom(tx, userId, room.id),
    messages: page,
    ...(hasOtherChanges ? await listOtherChanges(tx, access, since, rev) : NO_OTHER_CHANGES),
  };
}
