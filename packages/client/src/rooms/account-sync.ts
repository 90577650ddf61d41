/** Brings the profile, the room list and each room's recent changes up to date in one request. */
import { LIMITS, type RoomCursor, type SyncedRoom } from '@halaqa/contract';
import type { AccountContext } from '../context';
import { selectUser, userChanged } from '../profile/profile-slice';
import type { CachedRoom } from './cached-room';
import { applyChangePages, getCatchUpStart } from './room-catch-up';
import type { RoomReplica } from './room-replica';
import { selectRoomContent } from './room-selectors';
import { roomActions } from './rooms-slice';

function getActivityMs({ summary }: CachedRoom): number {
  return Date.parse(summary.lastMessageAt ?? summary.createdAt);
}

/** Rooms beyond the limit catch up by requests of their own, so the most active come first. */
function listCursors(rooms: CachedRoom[]): RoomCursor[] {
  return rooms
    .sort((first, second) => getActivityMs(second) - getActivityMs(first))
    .flatMap(({ summary, content }) =>
      content ? { roomId: summary.id, cursor: content.cursor, since: getCatchUpStart(content) } : []
    )
    .slice(0, LIMITS.maxSyncCursors);
}

/** `requested` is the room as cached when the request began. Returns whether it is now current. */
function applySyncedRoom(
  context: AccountContext,
  replica: RoomReplica,
  requested: CachedRoom,
  { room, changes }: SyncedRoom
): boolean {
  const content = selectRoomContent(context.store.getState(), room.id);
  if (!content) return false;
  if (!changes) {
    // A restored server can reach the same counter value with other messages.
    const hasSameHistory = requested.summary.lastMessageAt === room.lastMessageAt;
    return requested.content?.cursor === room.rev && hasSameHistory;
  }
  // What was loaded during the request may be newer than the response.
  if (content !== requested.content || replica.catchUp.getCurrentRun()) return false;
  return applyChangePages(context, { ...requested, content }, [{ ...changes, room }]);
}

async function requestAndApplySync(
  context: AccountContext,
  getReplica: (roomId: string) => RoomReplica
): Promise<SyncedRoom[]> {
  const { store, connection } = context;
  const stateBeforeRequest = store.getState();
  const requestedRooms = stateBeforeRequest.rooms.byId;
  const cursors = listCursors(Object.values(requestedRooms));
  const { user, rooms } = await connection
    .request('account:sync', { cursors })
    .catch((error: unknown) => {
      store.dispatch(roomActions.roomListFailed());
      throw error;
    });

  // A profile update during the request is newer than the response.
  const isProfileUnchanged = selectUser(store.getState()) === selectUser(stateBeforeRequest);
  if (isProfileUnchanged) store.dispatch(userChanged(user));
  store.dispatch(roomActions.roomsListed(rooms.map(({ room }) => room)));

  for (const roomId of Object.keys(store.getState().rooms.byId)) {
    const replica = getReplica(roomId);
    const requested = requestedRooms[roomId];
    const synced = rooms.find(({ room }) => room.id === roomId);
    const isCurrent = requested && synced && applySyncedRoom(context, replica, requested, synced);
    // The catch-up of a room that is not listed reveals why.
    if (!isCurrent) replica.catchUp.trigger();
  }
  return rooms;
}

export function syncAccount(
  context: AccountContext,
  getReplica: (roomId: string) => RoomReplica
): Promise<SyncedRoom[]> {
  const roomIds = Object.keys(context.store.getState().rooms.byId);
  const releaseCallbacks = roomIds.map(roomId => getReplica(roomId).holdEvents());
  return requestAndApplySync(context, getReplica).finally(() => {
    for (const releaseEvents of releaseCallbacks) releaseEvents();
  });
}
