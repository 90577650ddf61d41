/** One account's values in the key-value store, under `account/<userId>/<collection>/<id>`. */
import type * as z from 'zod';
import type { KeyValueStore } from '../device';
import { parseStoredJson } from './stored-json';

/** `outbox` and `drafts` exist only on the device and must stay readable; `cache` may be dropped. */
export type Collection = 'outbox' | 'drafts' | 'cache' | 'cache/profile' | 'cache/rooms';

export interface AccountStorage {
  readAll<Value>(collection: Collection, schema: z.ZodType<Value>): Promise<Value[]>;
  /** Rejects once the account is closed, so that nothing reappears after a sign-out. */
  write(collection: Collection, id: string, value: unknown): Promise<void>;
  remove(collection: Collection, id: string): Promise<void>;
  removeAll(collection: Collection): Promise<void>;
}

export function createAccountStorage(
  store: KeyValueStore,
  userId: string,
  signal: AbortSignal
): AccountStorage {
  const buildKey = (collection: Collection, id = ''): string =>
    `account/${userId}/${collection}/${id}`;

  async function listKeys(collection: Collection): Promise<string[]> {
    return (await store.getAllKeys()).filter(key => key.startsWith(buildKey(collection)));
  }

  return {
    async readAll(collection, schema) {
      const texts = await Promise.all((await listKeys(collection)).map(key => store.getItem(key)));
      return texts.map(text => parseStoredJson(schema, text)).filter(value => value !== null);
    },
    async write(collection, id, value) {
      if (signal.aborted)
        throw new Error(`Cannot write ${collection}/${id}: the account is closed`);
      await store.setItem(buildKey(collection, id), JSON.stringify(value));
    },
    remove: (collection, id) => store.removeItem(buildKey(collection, id)),
    async removeAll(collection) {
      await Promise.all((await listKeys(collection)).map(key => store.removeItem(key)));
    },
  };
}
