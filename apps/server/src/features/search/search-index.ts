/** Reads the search index, and keeps it equal to the messages' current texts. */
import { and, desc, eq, inArray, sql, type Column, type SQL } from 'drizzle-orm';
import { takeSingleRow, type Executor } from '../../db/database';
import type { MessageRow } from '../messages/tables';
import { BLOCK_SIZE, searchSlices } from './tables';
import { listRequiredBits, listSignatureBits } from './text-signature';

/** A room's blocks are indexed in ascending order, without gaps. */
export function selectIndexedBlockCount(roomId: string | Column): SQL<number> {
  return sql`(
    select coalesce(max(${searchSlices.block}) + 1, 0) from ${searchSlices}
    where ${eq(searchSlices.roomId, roomId)})`;
}

export async function countIndexedBlocks(executor: Executor, roomId: string): Promise<number> {
  const { rows } = await executor.execute<{ count: number }>(
    sql`select ${selectIndexedBlockCount(roomId)} as count`
  );
  return takeSingleRow(rows).count;
}

/**
 * Returns, in descending order, each indexed `seq` below `endSeq` whose message may contain all of
 * `words`. There are false positives, but no false negatives.
 */
export async function listCandidateSeqs(
  executor: Executor,
  roomId: string,
  words: string[],
  endSeq: number
): Promise<number[]> {
  // With a range instead of a list, PostgreSQL would scan the index entries of every signature bit.
  const blocks = Array.from({ length: Math.ceil(endSeq / BLOCK_SIZE) }, (_item, block) => block);
  const rows = await executor
    .select({ block: searchSlices.block, bitmap: sql<string>`bit_and(${searchSlices.bitmap})` })
    .from(searchSlices)
    .where(
      and(
        eq(searchSlices.roomId, roomId),
        inArray(searchSlices.block, blocks),
        inArray(searchSlices.signatureBit, listRequiredBits(words))
      )
    )
    .groupBy(searchSlices.block)
    .orderBy(desc(searchSlices.block));
  return rows
    .flatMap(({ block, bitmap }) =>
      Array.from(bitmap.matchAll(/1/g), ({ index }) => block * BLOCK_SIZE + index).reverse()
    )
    .filter(seq => seq < endSeq);
}

/** Overwrites the message's signature, if its block is indexed. `tx` must hold the room's lock. */
export async function updateSignature(
  tx: Executor,
  { roomId, seq, searchText }: Pick<MessageRow, 'roomId' | 'seq' | 'searchText'>
): Promise<void> {
  const offset = seq % BLOCK_SIZE;
  const signatureBits = sql.param(listSignatureBits(searchText));
  const bitValue = sql`(${searchSlices.signatureBit} = any(${signatureBits}))::int`;
  await tx
    .update(searchSlices)
    .set({ bitmap: sql`set_bit(${searchSlices.bitmap}, ${offset}, ${bitValue})` })
    .where(
      and(
        eq(searchSlices.roomId, roomId),
        eq(searchSlices.block, Math.floor(seq / BLOCK_SIZE)),
        sql`get_bit(${searchSlices.bitmap}, ${offset}) <> ${bitValue}`
      )
    );
}

export async function deleteRoomIndex(tx: Executor, roomId: string): Promise<void> {
  await tx.delete(searchSlices).where(eq(searchSlices.roomId, roomId));
}
