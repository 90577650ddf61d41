/**
 * Shares a range's rows between the members who ask for it, as a whole class does after a restart
 * or a new assignment. Every change to a room gives it a new key, so no entry is ever stale.
 */
import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../db/database';
import { readChangedRows, type ChangedRows, type ChangeRange } from './changed-rows';

const MAX_CACHED_BYTES = 32_000_000;
const ROW_BYTES_WITHOUT_TEXT = 600;
const ENTRY_LIFETIME_MS = 60_000;

type RowCache = LRUCache<string, ChangedRows, ChangeRange>;

const cachesByDatabase = new WeakMap<Database, RowCache>();

export function estimateBytes({ messages, members }: ChangedRows): number {
  const textLength = messages.reduce((sum, { message }) => sum + (message.text?.length ?? 0), 0);
  return (1 + messages.length + members.length) * ROW_BYTES_WITHOUT_TEXT + 2 * textLength;
}

function createRowCache(db: Database): RowCache {
  const loader = new DataLoader((ranges: readonly ChangeRange[]) => readChangedRows(db, ranges), {
    cache: false,
  });
  return new LRUCache({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: estimateBytes,
    ttl: ENTRY_LIFETIME_MS,
    ttlAutopurge: true,
    // Otherwise the eviction of an entry that is still loading would reject its callers.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValue, { context: range }) => loader.load(range),
  });
}

/** `readChangedRows` for one range. Calls in the same tick share their queries. */
export function fetchChangedRows(
  db: Database,
  range: ChangeRange
): Promise<ChangedRows | undefined> {
  const cache = cachesByDatabase.get(db) ?? createRowCache(db);
  cachesByDatabase.set(db, cache);
  // A restored database repeats counter values, but not their `lastMessageAt`.
  const { id, rev, accessVersion, lastMessageAt } = range.room;
  const key = [id, range.since, rev, accessVersion, lastMessageAt?.getTime()].join();
  return cache.fetch(key, { context: range });
}
