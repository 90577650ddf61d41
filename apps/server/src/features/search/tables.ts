import { bit, integer, pgTable, primaryKey, smallint, uuid } from 'drizzle-orm/pg-core';

/** The `seq` values in one block of the search index. Block `n` starts at `n * BLOCK_SIZE`. */
export const BLOCK_SIZE = 4096;

/**
 * The search index: the signatures of each full block of a room's messages, stored bit-sliced. A
 * row holds one signature bit of every message in its block, so a search reads only its own bits.
 */
export const searchSlices = pgTable(
  'search_slices',
  {
    // A foreign key would lock the room's row for as long as a block is being inserted.
    roomId: uuid().notNull(),
    block: integer().notNull(),
    signatureBit: smallint().notNull(),
    /** One bit per `seq` of the block, in ascending order. */
    bitmap: bit({ dimensions: BLOCK_SIZE }).notNull(),
  },
  table => [primaryKey({ columns: [table.roomId, table.block, table.signatureBit] })]
);
