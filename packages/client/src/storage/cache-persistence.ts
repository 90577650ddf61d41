/** Saves the profile and one bounded value per room, so that the app opens without a network. */
import { UserSchema, type User } from '@halaqa/contract';
import type { AccountContext } from '../context';
import { CachedRoomSchema, type CachedRoom } from '../rooms/cached-room';
import { trimHistory } from '../rooms/message-history';
import { roomsSlice } from '../rooms/rooms-slice';
import type { AccountState } from '../store';
import type { AccountStorage } from './account-storage';

const WRITE_DELAY_MS = 500;
/** A write waits for a pause in the changes, but for no more than this many delays. */
const MAX_DELAY_COUNT = 10;
const MAX_STORED_MESSAGES = 150;
/** At up to 3 bytes per character this stays below the 2 MB that Android can read back. */
const MAX_STORED_CHARACTERS = 600_000;

export async function restoreCache(
  storage: AccountStorage,
  signedInUser: User
): Promise<Partial<AccountState>> {
  const [cachedUser] = await storage.readAll('cache/profile', UserSchema);
  const rooms = await storage.readAll('cache/rooms', CachedRoomSchema);
  return {
    profile: { user: cachedUser ?? signedInUser },
    rooms: {
      ...roomsSlice.getInitialState(),
      userId: signedInUser.id,
      byId: Object.fromEntries(rooms.map(room => [room.summary.id, room])),
    },
  };
}

function fitToStorage({ summary, content }: CachedRoom): CachedRoom {
  for (let count = MAX_STORED_MESSAGES; content && count > 0; count = Math.floor(count / 2)) {
    const trimmed = { summary, content: { ...content, ...trimHistory(content, count) } };
    if (JSON.stringify(trimmed).length <= MAX_STORED_CHARACTERS) return trimmed;
  }
  return { summary, content: null };
}

/** Returns the function that writes the unsaved changes at once. */
export function persistCache({ store, listeners, storage }: AccountContext): () => Promise<void> {
  let savedRooms = store.getState().rooms.byId;

  async function saveRooms(): Promise<void> {
    const previousRooms = savedRooms;
    const currentRooms = (savedRooms = store.getState().rooms.byId);
    const writes = Object.keys({ ...previousRooms, ...currentRooms })
      .filter(roomId => previousRooms[roomId] !== currentRooms[roomId])
      .map(roomId => {
        const room = currentRooms[roomId];
        return room
          ? storage.write('cache/rooms', roomId, fitToStorage(room))
          : storage.remove('cache/rooms', roomId);
      });
    // A refused write leaves an older cache, which catches up like any other.
    await Promise.allSettled(writes);
  }

  listeners.startListening({
    predicate: (_action, state) => state.rooms.byId !== savedRooms,
    async effect(_action, listener) {
      listener.unsubscribe();
      for (let delayCount = 0; delayCount < MAX_DELAY_COUNT; delayCount += 1) {
        const roomsBeforeDelay = store.getState().rooms.byId;
        await listener.delay(WRITE_DELAY_MS);
        if (store.getState().rooms.byId === roomsBeforeDelay) break;
      }
      listener.subscribe();
      await saveRooms();
    },
  });
  listeners.startListening({
    predicate: (_action, state, previousState) => state.profile !== previousState.profile,
    effect: () => storage.write('cache/profile', 'user', store.getState().profile.user),
  });
  return saveRooms;
}
