/** The read position: one `seq` per member, which only moves forward. */
import { and, eq, lt, sql } from 'drizzle-orm';
import type { LockConfig } from 'drizzle-orm/pg-core';
import type { ReadPosition } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { createBatchLoader } from '../../db/batch-loader';
import { bindArray, definePreparedQuery } from '../../db/database';
import { audiences } from '../../realtime/audiences';
import { memberships } from '../members/tables';
import { rooms } from '../rooms/tables';

interface MemberPosition extends ReadPosition {
  userId: string;
}

/** Returns each position's stored `seq`, or undefined for one that changed nothing. */
type PositionWriter = (
  context: ServerContext,
  positions: readonly MemberPosition[]
) => Promise<(number | undefined)[]>;

/** Two devices of one member can report in the same batch. */
const REPORTS = sql`(
  select room_id, user_id, max(seq) as seq
  from unnest(
    ${bindArray('roomIds', 'uuid')}, ${bindArray('userIds', 'uuid')}, ${bindArray('seqs', 'integer')}
  ) report(room_id, user_id, seq)
  group by room_id, user_id) report`;

function getMembershipKey({ roomId, userId }: MemberPosition): string {
  return `${roomId}:${userId}`;
}

function definePositionWriter(name: string, lock: LockConfig): PositionWriter {
  const { roomId, userId, lastReadSeq } = memberships;
  const getStatement = definePreparedQuery(name, executor => {
    const seq = sql<number>`least(report.seq, ${rooms.rev})`;
    const advanced = executor
      .select({ roomId, userId, seq: seq.as('advanced_seq') })
      .from(memberships)
      .innerJoin(REPORTS, sql`report.room_id = ${roomId} and report.user_id = ${userId}`)
      .innerJoin(rooms, eq(rooms.id, roomId))
      .where(lt(lastReadSeq, seq))
      .for('no key update', { of: memberships, ...lock })
      .as('advanced');
    return executor
      .update(memberships)
      .set({ lastReadSeq: sql`${advanced.seq}`, lastReadAt: sql`${sql.placeholder('now')}` })
      .from(advanced)
      .where(and(eq(roomId, advanced.roomId), eq(userId, advanced.userId)))
      .returning({ roomId, userId, seq: lastReadSeq });
  });

  return async ({ db, clock }, positions) => {
    const rows = await getStatement(db).execute({
      roomIds: positions.map(position => position.roomId),
      userIds: positions.map(position => position.userId),
      seqs: positions.map(position => position.seq),
      now: clock.now(),
    });
    const storedSeqs = new Map(rows.map(row => [getMembershipKey(row), row.seq]));
    return positions.map(position => storedSeqs.get(getMembershipKey(position)));
  };
}

const writePositions = definePositionWriter('write_read_positions', {});
/** A batch that waited for a row while it held others could deadlock with a submission. */
const writeUnlockedPositions = definePositionWriter('write_unlocked_read_positions', {
  skipLocked: true,
});

function announcePosition(
  { io }: ServerContext,
  { userId, ...position }: MemberPosition,
  reportingSocketId?: string
): void {
  io.to(audiences.user(userId))
    .except(reportingSocketId ?? [])
    .emit('room:read', position);
}

export async function advanceReadPosition(
  context: ServerContext,
  position: MemberPosition
): Promise<void> {
  const [seq] = await writePositions(context, [position]);
  if (seq) announcePosition(context, { ...position, seq });
}

/** `advanceReadPosition` in shared statements, since all of a room's viewers report at once. */
export function createReadPositionBatcher(
  context: ServerContext
): (position: MemberPosition, socketId: string) => Promise<void> {
  const loader = createBatchLoader((positions: readonly MemberPosition[]) =>
    writeUnlockedPositions(context, positions)
  );
  return async (position, socketId) => {
    const seq = await loader.load(position);
    if (seq) announcePosition(context, { ...position, seq }, socketId);
    else await advanceReadPosition(context, position);
  };
}
