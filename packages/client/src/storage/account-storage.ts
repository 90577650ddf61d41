/** One account's values in the key-value store, under `account/<userId>/<collection>/<id>`. */
import type * as z from 'zod';
import type { DeviceTabs, KeyValueStore } from '../device';
import { parseStoredJson } from './stored-json';

/** `outbox` and `drafts` exist only on the device and must stay readable; `cache` may be dropped. */
export type Collection = 'outbox' | 'drafts' | 'cache' | 'cache/profile' | 'cache/rooms';

export interface AccountStorage {
  read<Value>(collection: Collection, id: string, schema: z.ZodType<Value>): Promise<Value | null>;
  /** Skips a value that cannot be read, so that it does not keep the app from starting. */
  readAll<Value>(collection: Collection, schema: z.ZodType<Value>): Promise<Value[]>;
  /** Rejects once the account is closed, so that nothing reappears after a sign-out. */
  write(collection: Collection, id: string, value: unknown): Promise<void>;
  remove(collection: Collection, id: string): Promise<void>;
  removeAll(collection: Collection): Promise<void>;
  /** Calls `listener` with the id of each value that another tab writes or removes. */
  subscribe(collection: Collection, listener: (id: string) => void): void;
  runExclusive: DeviceTabs['runExclusive'];
}

export function createAccountStorage(
  store: KeyValueStore,
  tabs: DeviceTabs,
  userId: string,
  signal: AbortSignal
): AccountStorage {
  const buildKey = (collection: Collection, id = ''): string =>
    `account/${userId}/${collection}/${id}`;

  async function listKeys(collection: Collection): Promise<string[]> {
    return (await store.getAllKeys()).filter(key => key.startsWith(buildKey(collection)));
  }

  async function removeKey(key: string): Promise<void> {
    await store.removeItem(key);
    tabs.announceChange(key);
  }

  return {
    read: async (collection, id, schema) =>
      parseStoredJson(schema, await store.getItem(buildKey(collection, id))),
    async readAll(collection, schema) {
      const keys = await listKeys(collection);
      const texts = await Promise.all(keys.map(key => store.getItem(key).catch(() => null)));
      return texts.map(text => parseStoredJson(schema, text)).filter(value => value !== null);
    },
    async write(collection, id, value) {
      if (signal.aborted)
        throw new Error(`Cannot write ${collection}/${id}: the account is closed`);
      await store.setItem(buildKey(collection, id), JSON.stringify(value));
      tabs.announceChange(buildKey(collection, id));
    },
    remove: (collection, id) => removeKey(buildKey(collection, id)),
    async removeAll(collection) {
      await Promise.all((await listKeys(collection)).map(removeKey));
    },
    subscribe(collection, listener) {
      const prefix = buildKey(collection);
      const unsubscribe = tabs.subscribe(key => {
        if (key.startsWith(prefix)) listener(key.slice(prefix.length));
      });
      signal.addEventListener('abort', unsubscribe);
    },
    runExclusive: (lockName, task) => tabs.runExclusive(`account/${userId}/${lockName}`, task),
  };
}
