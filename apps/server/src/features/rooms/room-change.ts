/**
 * Runs a change under the room row's lock, so that counter order is commit order. No file or
 * network work belongs inside a change; events go through `afterCommit`.
 */
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import { ApiError } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { definePreparedQuery, takeSingleRow, type Executor } from '../../db/database';
import { queueRoomChange } from './change-queue';
import { requireMember, type RoomAccess } from './room-access';
import { rooms, type RoomRow } from './tables';

export interface Change {
  context: ServerContext;
  tx: Executor;
  afterCommit(callback: () => void): void;
}

/** Runs `apply` in a transaction, then its `afterCommit` callbacks in order. */
export async function runChange<Result>(
  context: ServerContext,
  apply: (change: Change) => Promise<Result>
): Promise<Result> {
  const callbacks: (() => void)[] = [];
  const result = await context.db.transaction(tx =>
    apply({ context, tx, afterCommit: callback => callbacks.push(callback) })
  );
  for (const callback of callbacks) callback();
  return result;
}

const getLockStatement = definePreparedQuery('lock_room', executor =>
  executor
    .update(rooms)
    .set({ accessVersion: sql`${rooms.accessVersion} + 1` })
    .where(eq(rooms.id, sql.placeholder('roomId')))
    .returning()
);

/** Takes the room's lock, and invalidates what the send queues have cached about the room. */
export async function lockRoom(tx: Executor, roomId: string): Promise<RoomRow> {
  const [room] = await getLockStatement(tx).execute({ roomId });
  if (!room) throw new ApiError('not_found');
  return room;
}

/** Locks the room, checks that the user is a member, then runs `apply`. */
export function changeRoom<Result>(
  context: ServerContext,
  userId: string,
  roomId: string,
  apply: (change: Change, access: RoomAccess) => Promise<Result>
): Promise<Result> {
  return queueRoomChange(roomId, () =>
    runChange(context, async change => {
      await lockRoom(change.tx, roomId);
      return apply(change, await requireMember(change.tx, userId, roomId));
    })
  );
}

/** `lockRoom` and `takeNextRev` for every matching room, in two queries. */
export async function lockRoomsAndTakeRevs(
  tx: Executor,
  condition: SQL | undefined
): Promise<RoomRow[]> {
  // Locking rooms in one order prevents deadlocks between concurrent changes.
  const lockedRooms = await tx
    .select({ id: rooms.id })
    .from(rooms)
    .where(condition)
    .orderBy(rooms.id)
    .for('no key update');
  const roomIds = lockedRooms.map(room => room.id);
  return tx
    .update(rooms)
    .set({ accessVersion: sql`${rooms.accessVersion} + 1`, rev: sql`${rooms.rev} + 1` })
    .where(inArray(rooms.id, roomIds))
    .returning();
}

/** Advances the room's counter by `revCount`, and returns its new value. */
export async function takeNextRev(tx: Executor, roomId: string, revCount = 1): Promise<number> {
  const rows = await tx
    .update(rooms)
    .set({ rev: sql`${rooms.rev} + ${revCount}` })
    .where(eq(rooms.id, roomId))
    .returning({ rev: rooms.rev });
  return takeSingleRow(rows).rev;
}
