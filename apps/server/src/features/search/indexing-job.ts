/** Adds each full block of messages to the search index, so that a send writes nothing to it. */
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { and, eq, gt, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import type { Job } from '../../jobs/job';
import { messages, type MessageRow } from '../messages/tables';
import { lockRoom } from '../rooms/room-change';
import { rooms, type RoomRow } from '../rooms/tables';
import { deleteRoomIndex, selectIndexedBlockCount, updateSignature } from './search-index';
import { BLOCK_SIZE, searchSlices } from './tables';
import { listSignatureBits, SIGNATURE_BIT_COUNT } from './text-signature';

const MESSAGES_PER_YIELD = 64;
const BITMAP_BYTES = BLOCK_SIZE / 8;

function matchBlock(roomId: string, block: number): SQL | undefined {
  return and(
    eq(messages.roomId, roomId),
    gte(messages.seq, block * BLOCK_SIZE),
    lt(messages.seq, (block + 1) * BLOCK_SIZE)
  );
}

/** Returns the bitmap of each signature bit, in PostgreSQL's hexadecimal notation for `bit`. */
async function buildBitmaps(rows: Pick<MessageRow, 'seq' | 'searchText'>[]): Promise<string[]> {
  const bitmaps = Buffer.alloc(SIGNATURE_BIT_COUNT * BITMAP_BYTES);
  for (const [index, { seq, searchText }] of rows.entries()) {
    const offset = seq % BLOCK_SIZE;
    const mask = 0x80 >> (offset % 8);
    for (const signatureBit of listSignatureBits(searchText)) {
      const byteIndex = signatureBit * BITMAP_BYTES + Math.floor(offset / 8);
      bitmaps[byteIndex] = bitmaps.readUInt8(byteIndex) | mask;
    }
    if (index % MESSAGES_PER_YIELD === 0) await yieldToEventLoop();
  }
  return Array.from({ length: SIGNATURE_BIT_COUNT }, (_item, signatureBit) => {
    const start = signatureBit * BITMAP_BYTES;
    return `x${bitmaps.toString('hex', start, start + BITMAP_BYTES)}`;
  });
}

/** `room.rev` must have been read before this call. */
async function indexBlock(
  db: Executor,
  room: Pick<RoomRow, 'id' | 'rev'>,
  block: number
): Promise<void> {
  const isInBlock = matchBlock(room.id, block);
  const bitmaps = await buildBitmaps(
    await db
      .select({ seq: messages.seq, searchText: messages.searchText })
      .from(messages)
      .where(isInBlock)
  );
  await db.transaction(async tx => {
    await tx
      .insert(searchSlices)
      .select(
        sql`select ${room.id}::uuid, ${block}::int, ordinality - 1, bitmap::varbit
          from string_to_table(${bitmaps.join()}, ',') with ordinality slice(bitmap)`
      )
      .onConflictDoNothing();
    // The lock comes last, so that sends do not wait for the insert. A later change sees the block.
    const { status } = await lockRoom(tx, room.id);
    if (status === 'deleted') return deleteRoomIndex(tx, room.id);
    const changedRows = await tx
      .select()
      .from(messages)
      .where(and(isInBlock, gt(messages.rev, room.rev)));
    for (const row of changedRows) await updateSignature(tx, row);
  });
}

export const indexMessagesJob: Job = {
  name: 'index_messages',
  schedule: '*/5 * * * *',
  async run({ db }) {
    const indexedBlockCount = selectIndexedBlockCount(rooms.id);
    const fullBlockCount = sql<number>`${rooms.rev} / ${BLOCK_SIZE}`;
    const dueRooms = await db
      .select({ id: rooms.id, rev: rooms.rev, indexedBlockCount, fullBlockCount })
      .from(rooms)
      .where(
        and(
          eq(rooms.status, 'active'),
          gte(rooms.rev, BLOCK_SIZE),
          gt(fullBlockCount, indexedBlockCount)
        )
      );
    for (const room of dueRooms) {
      for (let block = room.indexedBlockCount; block < room.fullBlockCount; block += 1) {
        await indexBlock(db, room, block);
      }
    }
  },
};
