/** Collects what changed in a room after a given `rev`, as one member may see it. */
import type { Assignment, RoomChanges } from '@halaqa/contract';
import { readSnapshot, takeSingleRow, type Database, type Executor } from '../../db/database';
import { listRoomAssignments } from '../assignments/assignment-queries';
import { presentMember } from '../members/member-views';
import { isAddressedTo } from '../messages/message-queries';
import { findMemberRoom, presentMemberRoom } from '../rooms/member-rooms';
import { requireMember, type RoomAccess } from '../rooms/room-access';
import { readChangedRows, type ChangedRows, type ChangeRange } from './changed-rows';
import { fetchChangedRows } from './changed-rows-cache';

interface ChangesRequest {
  userId: string;
  roomId: string;
  since: number;
}

/**
 * `visibleAssignments` must include the reader's view of `rows.assignmentIds`. Returns undefined
 * if one of the room's assignments is newer than `access.room`.
 */
export function presentChanges(
  access: RoomAccess,
  rows: ChangedRows,
  visibleAssignments: Assignment[]
): Omit<RoomChanges, 'room'> | undefined {
  const { room, userId } = access;
  const roomAssignments = visibleAssignments.filter(({ roomId }) => roomId === room.id);
  if (roomAssignments.some(({ rev }) => rev > room.rev)) return undefined;
  const assignmentsById = new Map(roomAssignments.map(assignment => [assignment.id, assignment]));
  return {
    rev: rows.rev,
    more: rows.more,
    messages: rows.messages.filter(item => isAddressedTo(access, item)).map(item => item.message),
    members: rows.members.map(record => presentMember(room, record, userId)),
    assignments: rows.assignmentIds.flatMap(id => assignmentsById.get(id) ?? []),
    removedAssignmentIds: rows.assignmentIds.filter(id => !assignmentsById.has(id)),
  };
}

/** Returns undefined for a non-member, and if a row was edited between the queries. */
async function collectChanges(
  executor: Executor,
  { userId, roomId, since }: ChangesRequest,
  loadRows: (range: ChangeRange) => Promise<ChangedRows | undefined>
): Promise<RoomChanges | undefined> {
  const memberRoom = await findMemberRoom(executor, userId, roomId);
  if (!memberRoom) return undefined;
  const { access } = memberRoom;
  const room = await presentMemberRoom(executor, memberRoom);
  const rows = await loadRows({ room: access.room, since });
  if (!rows) return undefined;
  const visibleAssignments =
    rows.assignmentIds.length > 0 ? await listRoomAssignments(executor, access, since) : [];
  const changes = presentChanges(access, rows, visibleAssignments);
  return changes && { ...changes, room };
}

async function collectChangesInSnapshot(
  tx: Executor,
  request: ChangesRequest
): Promise<RoomChanges> {
  await requireMember(tx, request.userId, request.roomId);
  const changes = await collectChanges(tx, request, async range =>
    takeSingleRow(await readChangedRows(tx, [range]))
  );
  if (!changes) throw new Error(`Room ${request.roomId} has a row whose rev exceeds its counter`);
  return changes;
}

/** A transaction is needed only if the room is edited during the request. */
export async function listChanges(db: Database, request: ChangesRequest): Promise<RoomChanges> {
  return (
    (await collectChanges(db, request, range => fetchChangedRows(db, range))) ??
    readSnapshot(db, tx => collectChangesInSnapshot(tx, request))
  );
}
