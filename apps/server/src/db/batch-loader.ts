/** Lets devices that make the same request together, as after a restart, share their queries. */
import DataLoader from 'dataloader';

export const BATCH_INTERVAL_MS = 50;
const MAX_BATCH_SIZE = 250;

/**
 * Loads a key at once, unless the previous batch began within `BATCH_INTERVAL_MS`. `loadBatch`
 * must return one value for each key, in order.
 */
export function createBatchLoader<Key, Value>(
  loadBatch: (keys: readonly Key[]) => Promise<Value[]>
): DataLoader<Key, Value> {
  let latestBatchAtMs = -Infinity;
  return new DataLoader(loadBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn(dispatchBatch) {
      const nowMs = performance.now();
      latestBatchAtMs = Math.max(nowMs, latestBatchAtMs + BATCH_INTERVAL_MS);
      setTimeout(dispatchBatch, latestBatchAtMs - nowMs);
    },
  });
}
