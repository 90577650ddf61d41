/** Persistent storage. IndexedDB has room for the cache, which would fill localStorage. */
import { createStore, del, get, keys, set } from 'idb-keyval';
import type { DeviceTabs, KeyValueStore, TokenVault } from '@halaqa/client';

const SESSION_KEY = 'session';
const valueStore = createStore('halaqa', 'values');
const changeBroadcast = new BroadcastChannel('halaqa-storage');

export const browserStorage: KeyValueStore = {
  getItem: async key => (await get<string>(key, valueStore)) ?? null,
  setItem: (key, value) => set(key, value, valueStore),
  removeItem: key => del(key, valueStore),
  getAllKeys: () => keys<string>(valueStore),
};

let persistenceRequest: Promise<boolean> | undefined;

/** Asks once per page load. After a refusal the storage still works, but may be evicted. */
export function requestPersistentStorage(): void {
  persistenceRequest ??= navigator.storage.persist().catch(() => false);
}

export const browserTabs: DeviceTabs = {
  runExclusive: async (lockName, task) => navigator.locks.request(lockName, task),
  announceChange: key => changeBroadcast.postMessage(key),
  subscribe(listener) {
    const handleMessage = (event: MessageEvent<string>): void => listener(event.data);
    changeBroadcast.addEventListener('message', handleMessage);
    return () => changeBroadcast.removeEventListener('message', handleMessage);
  },
};

export const tokenVault: TokenVault = {
  read: () => browserStorage.getItem(SESSION_KEY),
  write: secret => browserStorage.setItem(SESSION_KEY, secret),
  clear: () => browserStorage.removeItem(SESSION_KEY),
};
