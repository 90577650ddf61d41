/** Applies one room's events in `rev` order. An event after a gap waits for a catch-up. */
import { ApiError } from '@halaqa/contract';
import { selectViewedRoomId } from '../connection/connection-slice';
import { createSyncTask, type SyncTask } from '../connection/sync-task';
import type { AccountContext } from '../context';
import type { RoomEvent } from './cached-room';
import { catchUpRoom } from './room-catch-up';
import { selectRoomContent } from './room-selectors';
import { roomActions, type UnavailableReason } from './rooms-slice';

const UNAVAILABLE_REASONS: UnavailableReason[] = ['room_deleted', 'removed', 'not_found'];
/** A room that is not on screen is trimmed to half of this when it exceeds it. */
const MAX_BACKGROUND_MESSAGES = 400;

export interface RoomReplica {
  catchUp: SyncTask;
  receiveEvent(event: RoomEvent): void;
  /** Buffers events until the returned function is called, while a sync may close their gap. */
  holdEvents(): () => void;
  drop(reason: UnavailableReason): void;
}

export function createRoomReplica(context: AccountContext, roomId: string): RoomReplica {
  const { store, device } = context;
  let bufferedEvents: RoomEvent[] = [];

  function dropRoom(reason: UnavailableReason): void {
    bufferedEvents = [];
    store.dispatch(roomActions.roomDropped({ roomId, reason }));
    void device.files.deleteDownloads(roomId);
  }

  function applyIfConsecutive(event: RoomEvent): boolean {
    const state = store.getState();
    const content = selectRoomContent(state, roomId);
    if (!content || event.rev > content.cursor + 1) return false;
    store.dispatch(roomActions.eventReceived(event));
    if (content.messages.length > MAX_BACKGROUND_MESSAGES && selectViewedRoomId(state) !== roomId) {
      const messageCount = MAX_BACKGROUND_MESSAGES / 2;
      store.dispatch(roomActions.historyTrimmed({ roomId, messageCount }));
    }
    return true;
  }

  function applyBufferedEvents(): void {
    bufferedEvents = bufferedEvents
      .sort((first, second) => first.rev - second.rev)
      .filter(event => !applyIfConsecutive(event));
    if (bufferedEvents.length > 0) catchUp.trigger();
  }

  let isHeld = false;
  let isCatchingUp = false;
  const catchUp = createSyncTask(context, async () => {
    isCatchingUp = true;
    // The response covers every earlier event, and one applied after it could undo a newer status.
    bufferedEvents = [];
    try {
      await catchUpRoom(context, roomId);
      applyBufferedEvents();
    } catch (error) {
      const reason = UNAVAILABLE_REASONS.find(
        code => error instanceof ApiError && error.code === code
      );
      if (!reason) throw error;
      dropRoom(reason);
    } finally {
      isCatchingUp = false;
    }
  });

  return {
    catchUp,
    receiveEvent(event) {
      bufferedEvents.push(event);
      // A running catch-up may replace the room's content, which would undo an applied event.
      if (!isCatchingUp && !isHeld) applyBufferedEvents();
    },
    holdEvents() {
      isHeld = true;
      return () => {
        isHeld = false;
        if (!isCatchingUp) applyBufferedEvents();
      };
    },
    drop(reason) {
      dropRoom(reason);
      // A response that is still in transit would restore the room; another run drops it again.
      if (isCatchingUp) catchUp.trigger();
    },
  };
}
