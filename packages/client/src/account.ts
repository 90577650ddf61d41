/** Assembles everything that runs for one signed-in account. Each account has its own store. */
import type { User } from '@halaqa/contract';
import { createApi, type Api } from './api/api';
import { startClockSync } from './clock/server-clock';
import { openConnection, type Connection } from './connection/connection';
import { startOutageTimer } from './connection/outage-timer';
import { createRequestObserver } from './connection/request-observer';
import type { AccountContext } from './context';
import type { ClientDevice, DeviceTabs } from './device';
import { createDownloads, type Downloads } from './downloads/downloads';
import { openDrafts, type Drafts } from './drafts/drafts';
import { openMediaCache, type MediaCache } from './media/media-cache';
import { startNotifications, type Notifications } from './notifications/notifications';
import { openOutbox, type Outbox } from './outbox/outbox';
import { startProfileSync, type Profile } from './profile/profile';
import { startMessageInvalidation } from './queries/message-invalidation';
import { startQueryInvalidation } from './queries/query-invalidation';
import { startReadPositionSync } from './rooms/read-position';
import { createRoomHistory, type RoomHistory } from './rooms/room-history';
import { startRoomSync, type RoomSync } from './rooms/room-sync';
import type { TokenManager } from './session/token-manager';
import { startTokenRenewal } from './session/token-renewal';
import { createAccountStorage } from './storage/account-storage';
import { persistCache, restoreCache } from './storage/cache-persistence';
import { createAccountStore, type AccountStore } from './store';

export interface Account {
  store: AccountStore;
  api: Api;
  connection: Connection;
  profile: Profile;
  rooms: RoomSync;
  notifications: Notifications;
  history: RoomHistory;
  outbox: Outbox;
  drafts: Drafts;
  downloads: Downloads;
  media: MediaCache;
  markRead(roomId: string, seq: number): void;
  /** Returns a token that is not about to expire, for requests that the platform makes itself. */
  getAccessToken(): Promise<string>;
  /** Writes the cache without the usual delay, for an app that is about to be suspended. */
  flushCache(): Promise<void>;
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
  tabs: DeviceTabs;
  tokenManager: TokenManager;
  user: User;
}

export async function openAccount(options: AccountOptions): Promise<Account> {
  const { serverUrl, device, tabs, tokenManager, user } = options;
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const storage = createAccountStorage(device.storage, tabs, user.id, signal);
  const { store, listeners } = createAccountStore(await restoreCache(storage, user));
  const connection = openConnection({ serverUrl, tokenManager, store, signal });
  const api = createApi(serverUrl, tokenManager, createRequestObserver(store, connection));
  const context: AccountContext = { store, listeners, api, connection, device, storage, signal };

  const flushCache = persistCache(context);
  startOutageTimer(context);
  startTokenRenewal(context, tokenManager);
  startQueryInvalidation(context);
  startClockSync(context);
  startMessageInvalidation(context);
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
    notifications: startNotifications(context, rooms),
    history: createRoomHistory(context),
    outbox,
    drafts,
    downloads: createDownloads(context, tokenManager),
    media: openMediaCache(context, tokenManager),
    markRead,
    getAccessToken: () => tokenManager.getAccessToken(),
    flushCache,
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
