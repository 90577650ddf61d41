/** Persistent storage. IndexedDB has room for the cache, which would fill localStorage. */
import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStore, TokenVault } from '@halaqa/client';

const SESSION_KEY = 'session';
const valueStore = createStore('halaqa', 'values');

export const browserStorage: KeyValueStore = {
  getItem: async key => (await get<string>(key, valueStore)) ?? null,
  setItem: (key, value) => set(key, value, valueStore),
  removeItem: key => del(key, valueStore),
  getAllKeys: () => keys<string>(valueStore),
};

export const tokenVault: TokenVault = {
  read: () => browserStorage.getItem(SESSION_KEY),
  write: secret => browserStorage.setItem(SESSION_KEY, secret),
  clear: () => browserStorage.removeItem(SESSION_KEY),
};
