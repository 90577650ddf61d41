/** Keeps all rooms current: socket events are the fast path, and HTTP catch-ups the truth. */
import {
  memberEndpoints,
  roomEndpoints,
  type Assignment,
  type Member,
  type Message,
  type Room,
} from '@halaqa/contract';
import { roomDeletionReported } from '../connection/request-observer';
import { createSyncTask } from '../connection/sync-task';
import type { AccountContext } from '../context';
import { selectUser } from '../profile/profile-slice';
import { createAssignmentRefresh } from './assignment-refresh';
import type { CachedRoom } from './cached-room';
import { createRoomReplica, type RoomReplica } from './room-replica';
import { selectRoom, selectRoomContent } from './room-selectors';
import { roomActions, type UnavailableReason } from './rooms-slice';

/** The `receive` methods take the result of an HTTP call, so a screen need not await its event. */
export interface RoomSync {
  /** Lists the rooms, and starts a catch-up for each one whose counter differs. */
  refreshAll(): Promise<void>;
  /** Brings a room up to date, or records why it is unavailable. */
  catchUp(roomId: string): Promise<void>;
  /** Reloads the members, which is how an owner's other devices learn of a suspension. */
  refreshMembers(roomId: string): Promise<void>;
  receiveRoom(room: Room): void;
  receiveMessage(message: Message): void;
  receiveMember(roomId: string, member: Member): void;
  receiveAssignment(assignment: Assignment): void;
  dropRoom(roomId: string, reason: UnavailableReason): void;
}

/** A restored server can reach the same counter value with other messages. */
function isUpToDate(cached: CachedRoom | undefined, listed: Room): boolean {
  return (
    cached?.content?.cursor === listed.rev && cached.summary.lastMessageAt === listed.lastMessageAt
  );
}

export function startRoomSync(context: AccountContext): RoomSync {
  const { store, listeners, api, connection } = context;
  const userId = selectUser(store.getState()).id;
  const replicas = new Map<string, RoomReplica>();

  function getReplica(roomId: string): RoomReplica {
    const replica = replicas.get(roomId) ?? createRoomReplica(context, roomId);
    replicas.set(roomId, replica);
    return replica;
  }

  function isOwnedRoom(roomId: string): boolean {
    return selectRoom(store.getState(), roomId)?.ownerId === userId;
  }

  function catchUpUnlessAt(roomId: string, rev: number): void {
    const content = selectRoomContent(store.getState(), roomId);
    if (!content || content.cursor < rev) getReplica(roomId).catchUp.trigger();
  }

  const refreshAssignments = createAssignmentRefresh(context, () =>
    Promise.allSettled([...replicas.values()].map(async ({ catchUp }) => catchUp.getCurrentRun()))
  );

  const listTask = createSyncTask(context, async () => {
    const roomsBeforeRequest = store.getState().rooms.byId;
    const { items } = await api.call(roomEndpoints.listMyRooms).catch((error: unknown) => {
      store.dispatch(roomActions.roomListFailed());
      throw error;
    });
    store.dispatch(roomActions.roomsListed(items));
    const cachedRooms = Object.values(store.getState().rooms.byId);
    for (const { summary, content } of cachedRooms) {
      // The catch-up of a room that is not listed reveals why.
      const listed = items.find(room => room.id === summary.id);
      if (content && listed && isUpToDate(roomsBeforeRequest[summary.id], listed)) continue;
      getReplica(summary.id).catchUp.trigger();
    }
    if (cachedRooms.some(room => room.content?.assignments.length)) refreshAssignments();
  });

  function receiveMessage(message: Message): void {
    const { roomId, rev } = message;
    getReplica(roomId).receiveEvent({ roomId, rev, kind: 'message', message });
  }

  function receiveMember(roomId: string, member: Member): void {
    const replica = getReplica(roomId);
    const isOwnMembership = member.userId === userId;
    if (isOwnMembership && member.status === 'removed') return replica.drop('removed');
    if (isOwnMembership && member.status === 'left') return replica.drop('not_found');
    replica.receiveEvent({ roomId, rev: member.rev, kind: 'member', member });
    if (isOwnMembership) replica.catchUp.trigger();
  }

  /** Runs once a member change is applied, when the assignments that preceded it are cached too. */
  function refreshStudentCounts(roomId: string): void {
    const hasAssignments = selectRoomContent(store.getState(), roomId)?.assignments.length;
    if (isOwnedRoom(roomId) && hasAssignments) refreshAssignments();
  }

  listeners.startListening({
    actionCreator: roomActions.eventReceived,
    effect({ payload: { kind, roomId } }) {
      if (kind === 'member') refreshStudentCounts(roomId);
    },
  });
  listeners.startListening({
    actionCreator: roomActions.changesReceived,
    effect({ payload: { pages, roomId } }) {
      if (pages.some(page => page.members.length > 0)) refreshStudentCounts(roomId);
    },
  });
  listeners.startListening({
    actionCreator: roomDeletionReported,
    effect: () => listTask.trigger(),
  });
  connection.on('connect', () => listTask.trigger());
  connection.on('message:new', receiveMessage);
  connection.on('alert:new', receiveMessage);
  connection.on('message:updated', receiveMessage);
  connection.on('member:updated', ({ roomId, ...member }) => receiveMember(roomId, member));
  connection.on('room:updated', details => {
    const replica = getReplica(details.id);
    replica.receiveEvent({ roomId: details.id, rev: details.rev, kind: 'details', details });
    // The event omits the join code.
    if (isOwnedRoom(details.id)) replica.catchUp.trigger();
  });
  connection.on('room:deleted', ({ roomId }) => getReplica(roomId).drop('room_deleted'));
  connection.on('room:counter', ({ roomId, rev }) => catchUpUnlessAt(roomId, rev));
  // The event omits each reader's own part of the assignment, which the changes include.
  connection.on('assignment:updated', ({ roomId, rev }) => catchUpUnlessAt(roomId, rev));
  connection.on('submission:updated', ({ assignmentId }) => refreshAssignments(assignmentId));

  return {
    refreshAll: () => listTask.run(),
    catchUp: roomId => getReplica(roomId).catchUp.run(),
    async refreshMembers(roomId) {
      const { items } = await api.call(memberEndpoints.listMembers, { params: { roomId } });
      store.dispatch(roomActions.membersReceived({ roomId, members: items }));
    },
    receiveRoom(room) {
      store.dispatch(roomActions.roomReceived({ room }));
      catchUpUnlessAt(room.id, room.rev);
    },
    receiveMessage,
    receiveMember,
    receiveAssignment(assignment) {
      store.dispatch(roomActions.assignmentSaved(assignment));
    },
    dropRoom: (roomId, reason) => getReplica(roomId).drop(reason),
  };
}
