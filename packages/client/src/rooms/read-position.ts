/** Shares the read position with the server, and through it with the user's other devices. */
import { isTransientError } from '../api/api-errors';
import { waitForDelay } from '../connection/backoff';
import { viewedRoomChanged } from '../connection/connection-slice';
import { createSyncTask } from '../connection/sync-task';
import type { AccountContext } from '../context';
import { selectRoom } from './room-selectors';
import { roomActions } from './rooms-slice';

/** Without a pause, every viewer of a busy room would make one request per message. */
export const REPORT_INTERVAL_MS = 10_000;

/** Returns the function that marks a room as read up to a `seq`. */
export function startReadPositionSync(
  context: AccountContext
): (roomId: string, seq: number) => void {
  const { store, listeners, connection, signal } = context;
  const unreportedRoomIds = new Set<string>();
  const getLastReadSeq = (roomId: string): number =>
    selectRoom(store.getState(), roomId)?.lastReadSeq ?? 0;

  /** Aborted to end the pause that follows the current report. */
  let pause = new AbortController();

  const reportTask = createSyncTask(context, async () => {
    pause = new AbortController();
    for (const roomId of [...unreportedRoomIds]) {
      const seq = getLastReadSeq(roomId);
      try {
        await connection.request('room:mark-read', { roomId, seq });
      } catch (error) {
        if (isTransientError(error)) throw error;
      }
      if (getLastReadSeq(roomId) <= seq) unreportedRoomIds.delete(roomId);
    }
    await waitForDelay(REPORT_INTERVAL_MS, pause.signal);
  });
  signal.addEventListener('abort', () => pause.abort());
  // The user may now turn to another device, and React Native pauses timers in the background.
  listeners.startListening({ actionCreator: viewedRoomChanged, effect: () => pause.abort() });

  function reportReadPosition(roomId: string): void {
    unreportedRoomIds.add(roomId);
    reportTask.trigger();
  }

  connection.on('room:read', position =>
    store.dispatch(roomActions.readPositionAdvanced(position))
  );
  // Covers what was read offline, also before a restart.
  listeners.startListening({
    actionCreator: roomActions.roomsListed,
    effect({ payload: rooms }) {
      for (const room of rooms) {
        if (room.lastReadSeq < getLastReadSeq(room.id)) reportReadPosition(room.id);
      }
    },
  });

  return (roomId, seq) => {
    if (seq <= getLastReadSeq(roomId)) return;
    store.dispatch(roomActions.readPositionAdvanced({ roomId, seq }));
    reportReadPosition(roomId);
  };
}
