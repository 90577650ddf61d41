/** Finds the rooms whose messages the device missed, since a closed socket is not notified. */
import { selectIsOnline, selectViewedRoomId } from '../connection/connection-slice';
import type { AccountContext } from '../context';
import { selectUser } from '../profile/profile-slice';
import { selectIsRoomListLoaded, selectRoom } from '../rooms/room-selectors';
import { roomActions } from '../rooms/rooms-slice';
import type { AccountState } from '../store';

/**
 * Calls `listener` at most once per reconnection. The first connection after a start is exempt,
 * because the user is then looking at the unread counts.
 */
export function watchMissedMessages(
  { store, listeners }: AccountContext,
  listener: (roomIds: string[]) => void
): void {
  // Taken at the disconnection, because an HTTP response can update a room before the socket is back.
  let stateAtDisconnection: AccountState | null = null;
  listeners.startListening({
    predicate: (_action, state, previous) => selectIsOnline(previous) && !selectIsOnline(state),
    effect() {
      stateAtDisconnection ??= store.getState();
    },
  });

  listeners.startListening({
    actionCreator: roomActions.roomsListed,
    effect({ payload: rooms }) {
      const previousState = stateAtDisconnection;
      stateAtDisconnection = null;
      if (!previousState || !selectIsRoomListLoaded(previousState)) return;
      const roomIds = rooms
        .filter(room => !room.muted && room.id !== selectViewedRoomId(store.getState()))
        .filter(room => room.unreadCount > 0)
        .filter(room => room.lastMessageAt !== selectRoom(previousState, room.id)?.lastMessageAt)
        .map(room => room.id);
      if (roomIds.length > 0 && selectUser(store.getState()).pushEnabled) listener(roomIds);
    },
  });
}
