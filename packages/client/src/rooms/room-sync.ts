/** Keeps all rooms current: socket events are the fast path, and HTTP catch-ups the truth. */
import {
  memberEndpoints,
  type Assignment,
  type Member,
  type Message,
  type Room,
} from '@halaqa/contract';
import { roomDeletionReported } from '../connection/request-observer';
import { createSyncTask } from '../connection/sync-task';
import type { AccountContext } from '../context';
import { selectUser } from '../profile/profile-slice';
import { syncAccount } from './account-sync';
import { createAssignmentRefresh } from './assignment-refresh';
import { createRoomReplica, type RoomReplica } from './room-replica';
import { selectRoom, selectRoomContent } from './room-selectors';
import { roomActions, type UnavailableReason } from './rooms-slice';

/** The `receive` methods take the result of an HTTP call, so a screen need not await its event. */
export interface RoomSync {
  /** Syncs the account, and starts a catch-up for each room that is still behind. */
  refreshAll(): Promise<void>;
  /** Resolves when the running sync, if any, has ended and released the events that it held. */
  waitForSync(): Promise<void>;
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

  const assignments = createAssignmentRefresh(context, () =>
    Promise.allSettled([...replicas.values()].map(async ({ catchUp }) => catchUp.getCurrentRun()))
  );

  const syncTask = createSyncTask(context, async () => {
    assignments.refreshIfOutdated(await syncAccount(context, getReplica));
  });

  async function waitForSync(): Promise<void> {
    await syncTask.getCurrentRun()?.catch(() => undefined);
  }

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
    if (isOwnedRoom(roomId) && hasAssignments) assignments.refresh();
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
    effect: () => syncTask.trigger(),
  });
  connection.on('connect', () => syncTask.trigger());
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
  connection.on('room:counter', ({ roomId, rev }) => {
    void waitForSync().then(() => catchUpUnlessAt(roomId, rev));
  });
  // The event omits each reader's own part of the assignment, which the changes include.
  connection.on('assignment:updated', ({ roomId, rev }) => catchUpUnlessAt(roomId, rev));
  connection.on('submission:updated', ({ assignmentId }) => assignments.refresh(assignmentId));

  return {
    refreshAll: () => syncTask.run(),
    waitForSync,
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
