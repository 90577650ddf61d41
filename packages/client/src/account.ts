/** Assembles everything that runs for one signed-in account. Each account has its own store. */
import type { User } from '@halaqa/contract';
import { createApi, type Api } from './api/api';
import { openConnection, type Connection } from './connection/connection';
import type { AccountContext } from './context';
import type { ClientDevice } from './device';
import { createDownloads, type Downloads } from './downloads/downloads';
import { openDrafts, type Drafts } from './drafts/drafts';
import { openMediaCache, type MediaCache } from './media/media-cache';
import { openOutbox, type Outbox } from './outbox/outbox';
import { startProfileSync, type Profile } from './profile/profile';
import { startQueryInvalidation } from './queries/query-invalidation';
import { startReadPositionSync } from './rooms/read-position';
import { createRoomHistory, type RoomHistory } from './rooms/room-history';
import { startRoomSync, type RoomSync } from './rooms/room-sync';
import type { TokenManager } from './session/token-manager';
import { createAccountStorage } from './storage/account-storage';
import { persistCache, restoreCache } from './storage/cache-persistence';
import { createAccountStore, type AccountStore } from './store';

export interface Account {
  store: AccountStore;
  api: Api;
  connection: Connection;
  profile: Profile;
  rooms: RoomSync;
  history: RoomHistory;
  outbox: Outbox;
  drafts: Drafts;
  downloads: Downloads;
  media: MediaCache;
  markRead(roomId: string, seq: number): void;
  /** Returns a token that is not about to expire, for requests that the platform makes itself. */
  getAccessToken(): Promise<string>;
  /** Stops all network activity and all writes to the device. */
  close(): void;
  /** Erases what can be fetched again. */
  eraseCache(): Promise<void>;
  /** Also erases the outbox and the drafts. */
  eraseAll(): Promise<void>;
}

interface AccountOptions {
  serverUrl: string;
  device: ClientDevice;
  tokenManager: TokenManager;
  user: User;
}

export async function openAccount(options: AccountOptions): Promise<Account> {
  const { serverUrl, device, tokenManager, user } = options;
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const storage = createAccountStorage(device.storage, user.id, signal);
  const { store, listeners } = createAccountStore(await restoreCache(storage, user));
  const api = createApi(serverUrl, tokenManager);
  const connection = openConnection({ serverUrl, tokenManager, store, signal });
  const context: AccountContext = { store, listeners, api, connection, device, storage, signal };

  persistCache(context);
  startQueryInvalidation(context);
  const markRead = startReadPositionSync(context);
  const profile = startProfileSync(context);
  const rooms = startRoomSync(context);
  const outbox = await openOutbox(context, rooms);
  const drafts = await openDrafts(storage);
  connection.reconnect();

  async function eraseCache(): Promise<void> {
    await storage.removeAll('cache');
    await device.files.deleteDownloads();
    await device.mediaStore.clear();
  }

  return {
    store,
    api,
    connection,
    profile,
    rooms,
    history: createRoomHistory(context),
    outbox,
    drafts,
    downloads: createDownloads(context, tokenManager),
    media: openMediaCache(context, tokenManager),
    markRead,
    getAccessToken: () => tokenManager.getAccessToken(),
    close() {
      lifetime.abort();
      listeners.clearListeners();
      tokenManager.close();
    },
    eraseCache,
    async eraseAll() {
      await outbox.discardAll();
      await storage.removeAll('drafts');
      await eraseCache();
    },
  };
}
