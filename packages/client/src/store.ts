/** The Redux store of one account. */
import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type ListenerMiddlewareInstance,
  type Store,
} from '@reduxjs/toolkit';
import { clockSlice } from './clock/server-clock';
import { connectionSlice } from './connection/connection-slice';
import { downloadsSlice } from './downloads/downloads-slice';
import { outboxSlice } from './outbox/outbox-slice';
import { profileSlice } from './profile/profile-slice';
import { queryCache } from './queries/query-cache';
import { roomActions, roomsSlice } from './rooms/rooms-slice';
import { throttleSubscribers, type ThrottleOptions } from './subscriber-throttle';

/** Most of the cost of showing new messages is per update of the list, and not per message. */
const ROOM_UPDATE_THROTTLE: ThrottleOptions = {
  isThrottled: isAnyOf(roomActions.eventReceived, roomActions.readPositionAdvanced),
  intervalMs: 250,
  // Below the eight messages at once that the chat takes for a backlog, and does not follow.
  maxPendingCount: 7,
};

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
    enhancers: getDefaultEnhancers =>
      // Automatic batching would mute one of the throttle's notifications, and exceed its count.
      getDefaultEnhancers({ autoBatch: false }).concat(throttleSubscribers(ROOM_UPDATE_THROTTLE)),
  });
  return { store, listeners };
}
