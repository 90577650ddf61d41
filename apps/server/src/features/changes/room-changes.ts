/** Collects what changed in a room after a given `rev`. */
import { and, asc, eq, gt, sql } from 'drizzle-orm';
import type { RoomChanges } from '@halaqa/contract';
import { readSnapshot, type Database, type Executor } from '../../db/database';
import { listRoomAssignments } from '../assignments/assignment-queries';
import { assignments } from '../assignments/tables';
import { listMembers } from '../members/member-views';
import { defineMessageQuery, isVisibleTo } from '../messages/message-queries';
import { messages } from '../messages/tables';
import { requireMember, type RoomAccess } from '../rooms/room-access';
import { findMemberRoom, getMemberRoom } from '../rooms/room-queries';

const MESSAGES_PER_PAGE = 200;

const queryChangedMessages = defineMessageQuery(
  'changed_messages',
  and(
    eq(messages.roomId, sql.placeholder('roomId')),
    isVisibleTo(sql.placeholder('userId')),
    gt(messages.rev, sql.placeholder('since'))
  ),
  { orderBy: asc(messages.rev), limit: MESSAGES_PER_PAGE + 1 }
);

/** `tx` must be a single snapshot, the one that `access` was read in. */
async function listChangesInSnapshot(
  tx: Executor,
  access: RoomAccess,
  since: number
): Promise<RoomChanges> {
  const { room, userId } = access;
  const changedMessages = await queryChangedMessages(tx, { roomId: room.id, userId, since });
  const firstOfNextPage = changedMessages[MESSAGES_PER_PAGE];
  const rev = firstOfNextPage ? firstOfNextPage.rev - 1 : room.rev;
  const isInPage = (item: { rev: number }): boolean => item.rev <= rev;

  const isChangedAssignment = and(eq(assignments.roomId, room.id), gt(assignments.rev, since));
  const visibleAssignments = await listRoomAssignments(tx, access, since);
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

/**
 * The usual catch-up, which needs no transaction. No two rows share a counter value, so messages
 * that take every value up to the room's are all that changed. Returns null in any other case.
 */
async function listMessageOnlyChanges(
  db: Database,
  userId: string,
  roomId: string,
  since: number
): Promise<RoomChanges | null> {
  const room = await findMemberRoom(db, userId, roomId);
  if (!room || room.rev - since > MESSAGES_PER_PAGE) return null;
  const changedMessages = await queryChangedMessages(db, { roomId, userId, since });
  const page = changedMessages.filter(message => message.rev <= room.rev);
  // The pins are read after the room, so a later change to a message may already show in them.
  const hasLaterEdit = changedMessages.some(({ seq, rev }) => rev > room.rev && seq !== rev);
  if (hasLaterEdit || page.length !== room.rev - since) return null;
  const otherChanges = { members: [], assignments: [], removedAssignmentIds: [] };
  return { rev: room.rev, more: false, room, messages: page, ...otherChanges };
}

export async function listChanges(
  db: Database,
  userId: string,
  roomId: string,
  since: number
): Promise<RoomChanges> {
  return (
    (await listMessageOnlyChanges(db, userId, roomId, since)) ??
    readSnapshot(db, async tx =>
      listChangesInSnapshot(tx, await requireMember(tx, userId, roomId), since)
    )
  );
}
