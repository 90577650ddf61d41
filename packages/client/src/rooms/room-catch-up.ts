/** Brings one room's cache up to date over HTTP, from its cursor or from nothing. */
import {
  assignmentEndpoints,
  changeEndpoints,
  memberEndpoints,
  roomEndpoints,
  type RoomChanges,
} from '@halaqa/contract';
import type { AccountContext } from '../context';
import { mergeMembers } from './cached-room';
import { mergeMessages } from './message-history';
import { fetchPageBefore } from './room-history';
import { selectRoomContent } from './room-selectors';
import { roomActions } from './rooms-slice';

/** Beyond this many missed changes, loading the newest page costs less than replaying them. */
const MAX_REPLAYED_CHANGES = 1000;

async function loadRoom({ store, api }: AccountContext, roomId: string): Promise<void> {
  const params = { roomId };
  // The room is read first, so that the rest is at least as new as the cursor taken from it.
  const room = await api.call(roomEndpoints.getRoom, { params });
  const [page, members, assignments] = await Promise.all([
    fetchPageBefore(api, roomId),
    api.call(memberEndpoints.listMembers, { params }),
    api.call(assignmentEndpoints.listRoomAssignments, { params }),
  ]);
  const content = {
    cursor: room.rev,
    messages: mergeMessages(page.messages, room.pinned),
    completeRanges: [page.range],
    membersById: mergeMembers({}, members.items),
    assignments: assignments.items,
  };
  store.dispatch(roomActions.roomReceived({ room, content }));
}

export async function catchUpRoom(context: AccountContext, roomId: string): Promise<void> {
  const { store, api } = context;
  const cursor = selectRoomContent(store.getState(), roomId)?.cursor;
  if (cursor === undefined) return loadRoom(context, roomId);

  const fetchChanges = (since: number): Promise<RoomChanges> =>
    api.call(changeEndpoints.listChanges, { params: { roomId }, query: { since } });
  let page = await fetchChanges(cursor);
  const missedCount = page.room.rev - cursor;
  // The device is ahead only if the server was restored from a backup.
  if (missedCount < 0) store.dispatch(roomActions.roomReset(page.room));
  if (missedCount < 0 || missedCount > MAX_REPLAYED_CHANGES) return loadRoom(context, roomId);

  const pages = [page];
  while (page.more) {
    page = await fetchChanges(page.rev);
    pages.push(page);
  }
  store.dispatch(roomActions.changesReceived({ roomId, pages }));
}
