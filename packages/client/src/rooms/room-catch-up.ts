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
import { containsCheckpoints, listCheckpoints, omitChangesUpTo } from './rollback-detection';
import { fetchPageBefore } from './room-history';
import { selectRoom, selectRoomContent } from './room-selectors';
import { roomActions } from './rooms-slice';

/** Beyond this many missed changes, loading the newest page costs less than replaying them. */
const MAX_REPLAYED_CHANGES = 1000;

/** A later request is answered with a lower `rev` only if the server was restored from a backup. */
function getKnownRev({ store }: AccountContext, roomId: string): number {
  return selectRoom(store.getState(), roomId)?.rev ?? 0;
}

async function loadRoom(context: AccountContext, roomId: string): Promise<void> {
  const { store, api } = context;
  const params = { roomId };
  const knownRev = getKnownRev(context, roomId);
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
  if (room.rev < knownRev) store.dispatch(roomActions.roomReset(room));
  store.dispatch(roomActions.roomReceived({ room, content }));
}

export async function catchUpRoom(context: AccountContext, roomId: string): Promise<void> {
  const { store, api } = context;
  const content = selectRoomContent(store.getState(), roomId);
  if (!content) return loadRoom(context, roomId);

  const { cursor } = content;
  const knownRev = getKnownRev(context, roomId);
  const checkpoints = listCheckpoints(content);
  const fetchChanges = (since: number): Promise<RoomChanges> =>
    api.call(changeEndpoints.listChanges, { params: { roomId }, query: { since } });
  let page = await fetchChanges(Math.min(cursor, ...checkpoints.map(({ rev }) => rev - 1)));
  if (page.room.rev - cursor > MAX_REPLAYED_CHANGES) return loadRoom(context, roomId);

  const pages = [page];
  while (page.more) {
    page = await fetchChanges(page.rev);
    pages.push(page);
  }
  if (page.room.rev < knownRev || !containsCheckpoints(pages, checkpoints)) {
    store.dispatch(roomActions.roomReset(page.room));
    return loadRoom(context, roomId);
  }
  const newChanges = pages.map(changes => omitChangesUpTo(cursor, changes));
  store.dispatch(roomActions.changesReceived({ roomId, pages: newChanges }));
}
