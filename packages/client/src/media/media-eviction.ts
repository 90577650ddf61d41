/** Removes from the device the files of deleted messages, of lost rooms, and of long ago. */
import type { AccountContext } from '../context';
import { roomActions } from '../rooms/rooms-slice';
import {
  parseMediaKey,
  selectIsMediaRemoved,
  selectMessageAt,
  type MessageLocation,
} from './media-file';

const MAX_AGE_MS = 30 * 24 * 3_600_000;

export interface MediaEviction {
  /** Watches a file that is about to be stored. */
  track(key: string): void;
  isTracked(key: string): boolean;
}

export function startMediaEviction(
  { store, listeners, device, signal }: AccountContext,
  onEvict: (key: string) => void
): MediaEviction {
  const locationsByKey = new Map<string, MessageLocation>();
  const trackKey = (key: string): void => void locationsByKey.set(key, parseMediaKey(key));

  function evictFile(key: string): void {
    locationsByKey.delete(key);
    onEvict(key);
    // A file that cannot be deleted now is listed again at the next start.
    device.mediaStore.delete(key).catch(() => undefined);
  }

  function evictWhere(isStale: (location: MessageLocation) => boolean): void {
    if (signal.aborted) return;
    for (const [key, location] of locationsByKey) if (isStale(location)) evictFile(key);
  }

  const evictRemoved = (): void =>
    evictWhere(location => selectIsMediaRemoved(store.getState(), location));

  async function trackStoredFiles(): Promise<void> {
    for (const { key, storedAtMs } of await device.mediaStore.list()) {
      const isExpired = Date.now() - storedAtMs > MAX_AGE_MS && !locationsByKey.has(key);
      if (isExpired) evictFile(key);
      else trackKey(key);
    }
    evictRemoved();
  }

  const initialListing = trackStoredFiles().catch(() => undefined);

  listeners.startListening({
    predicate: (_action, state, previous) => state.rooms.byId !== previous.rooms.byId,
    effect: evictRemoved,
  });
  listeners.startListening({
    actionCreator: roomActions.roomReceived,
    async effect({ payload: { room, content } }) {
      if (!content) return;
      await initialListing;
      // A reload skips the missed changes, so any message that it lacks may have been deleted.
      evictWhere(
        location => location.roomId === room.id && !selectMessageAt(store.getState(), location)
      );
    },
  });

  return { track: trackKey, isTracked: key => locationsByKey.has(key) };
}
