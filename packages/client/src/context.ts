/** The services that the parts of an account share. */
import type { Api } from './api/api';
import type { Connection } from './connection/connection';
import type { ClientDevice } from './device';
import type { AccountStorage } from './storage/account-storage';
import type { AccountListeners, AccountStore } from './store';

export interface AccountContext {
  store: AccountStore;
  listeners: AccountListeners;
  api: Api;
  connection: Connection;
  device: ClientDevice;
  storage: AccountStorage;
  /** Aborted when the account closes. */
  signal: AbortSignal;
}
