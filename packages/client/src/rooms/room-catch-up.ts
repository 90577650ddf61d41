/** Brings one room's cache up to date over HTTP, from its cursor or from nothing. */
import {
  assignmentEndpoints,
  changeEndpoints,
  memberEndpoints,
  roomEndpoints,
  type RoomSummary,
} from '@halaqa/contract';
import type { AccountContext } from '../context';
import { mergeMembers, type ChangePage, type RoomContent } from './cached-room';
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

/** The `since` of a catch-up, which asks again for the checkpoints. */
export function getCatchUpStart(content: RoomContent): number {
  return Math.min(content.cursor, ...listCheckpoints(content).map(({ rev }) => rev - 1));
}

/**
 * `requested` is the room as cached when `pages` were requested. Returns false, with nothing
 * applied, if they come from a server that was restored from a backup.
 */
export function applyChangePages(
  { store }: AccountContext,
  requested: { summary: RoomSummary; content: RoomContent },
  pages: ChangePage[]
): boolean {
  const { summary, content } = requested;
  if (pages.some(page => page.room.rev < summary.rev)) return false;
  if (!containsCheckpoints(pages, listCheckpoints(content))) return false;
  const newChanges = pages.map(page => omitChangesUpTo(content.cursor, page));
  store.dispatch(roomActions.changesReceived({ roomId: summary.id, pages: newChanges }));
  return true;
}

export async function catchUpRoom(context: AccountContext, roomId: string): Promise<void> {
  const { store, api } = context;
  const summary = selectRoom(store.getState(), roomId);
  const content = selectRoomContent(store.getState(), roomId);
  if (!summary || !content) return loadRoom(context, roomId);

  const fetchChanges = (since: number): Promise<ChangePage> =>
    api.call(changeEndpoints.listChanges, { params: { roomId }, query: { since } });
  let page = await fetchChanges(getCatchUpStart(content));
  if (page.room.rev - content.cursor > MAX_REPLAYED_CHANGES) return loadRoom(context, roomId);

  const pages = [page];
  while (page.more) {
    page = await fetchChanges(page.rev);
    pages.push(page);
  }
  if (applyChangePages(context, { summary, content }, pages)) return;
  store.dispatch(roomActions.roomReset(page.room));
  await loadRoom(context, roomId);
}
