/** Choices that depend only on a seed. */
import { createHash } from 'node:crypto';

export function createRandom(seed: number) {
  let drawCount = 0;
  /** Returns an integer from 0 to `limit - 1`. */
  const drawInteger = (limit: number) =>
    createHash('sha256').update(`${seed}:${drawCount++}`).digest().readUInt32BE() % limit;
  return { drawInteger, pickItem: <Item>(items: Item[]) => items[drawInteger(items.length)] };
}
