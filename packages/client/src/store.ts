/** The Redux store of one account. */
import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ListenerMiddlewareInstance,
  type Store,
} from '@reduxjs/toolkit';
import { clockSlice } from './clock/server-clock';
import { connectionSlice } from './connection/connection-slice';
import { downloadsSlice } from './downloads/downloads-slice';
import { outboxSlice } from './outbox/outbox-slice';
import { profileSlice } from './profile/profile-slice';
import { queryCache } from './queries/query-cache';
import { roomsSlice } from './rooms/rooms-slice';

const reducer = combineSlices(
  clockSlice,
  connectionSlice,
  downloadsSlice,
  outboxSlice,
  profileSlice,
  queryCache,
  roomsSlice
);

export type AccountState = ReturnType<typeof reducer>;
export type AccountStore = Store<AccountState>;
export type AccountListeners = ListenerMiddlewareInstance<AccountState>;

export function createAccountStore(preloadedState: Partial<AccountState>): {
  store: AccountStore;
  listeners: AccountListeners;
} {
  const listeners = createListenerMiddleware<AccountState>();
  const store = configureStore({
    reducer,
    preloadedState,
    middleware: getDefaultMiddleware =>
      // Both development checks walk the whole state on every action, too slow for long histories.
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(queryCache.middleware),
  });
  return { store, listeners };
}
