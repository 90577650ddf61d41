/** The cached rooms of the account. */
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Assignment, Member, Message, RoomSummary } from '@halaqa/contract';
import {
  advanceReadPosition,
  applyChanges,
  applyEvent,
  applySummary,
  mergeAssignments,
  mergeMembers,
  recountUnread,
  type CachedRoom,
  type ChangePage,
  type RoomContent,
  type RoomEvent,
} from './cached-room';
import { addCompleteRange, mergeMessages, trimHistory, type SeqRange } from './message-history';

export type UnavailableReason = 'room_deleted' | 'removed' | 'not_found';

interface RoomsState {
  userId: string;
  byId: Record<string, CachedRoom>;
  /** Why a room that was asked for, or used to be cached, cannot be shown. */
  unavailableById: Record<string, UnavailableReason>;
  /** Whether the server has listed the rooms since the app started. */
  isListLoaded: boolean;
  /** Whether the latest attempt to list them failed. */
  hasListFailed: boolean;
}

type RoomAction<Payload = unknown> = PayloadAction<{ roomId: string } & Payload>;

const initialState: RoomsState = {
  userId: '',
  byId: {},
  unavailableById: {},
  isListLoaded: false,
  hasListFailed: false,
};

/** Reads past Immer's draft, which would otherwise wrap each visited message in a proxy. */
function getPlainRoom(state: RoomsState, roomId: string): CachedRoom | undefined {
  return original(state)?.byId[roomId];
}

function updateRoom(
  state: RoomsState,
  roomId: string,
  update: (room: CachedRoom) => CachedRoom
): void {
  const room = getPlainRoom(state, roomId);
  if (room) state.byId[roomId] = update(room);
}

function updateContent(
  state: RoomsState,
  roomId: string,
  update: (content: RoomContent) => Partial<RoomContent>
): void {
  updateRoom(state, roomId, room =>
    room.content ? { ...room, content: { ...room.content, ...update(room.content) } } : room
  );
}

function storeRoom(state: RoomsState, room: RoomSummary, content?: RoomContent): void {
  const cached = applySummary(getPlainRoom(state, room.id), room, state.userId);
  state.byId[room.id] = content ? recountUnread({ ...cached, content }, state.userId) : cached;
  delete state.unavailableById[room.id];
}

export const roomsSlice = createSlice({
  name: 'rooms',
  initialState,
  reducers: {
    roomsListed(state, { payload: rooms }: PayloadAction<RoomSummary[]>) {
      for (const room of rooms) storeRoom(state, room);
      state.isListLoaded = true;
      state.hasListFailed = false;
    },
    roomListFailed(state) {
      state.hasListFailed = true;
    },
    roomReceived(state, { payload }: PayloadAction<{ room: RoomSummary; content?: RoomContent }>) {
      storeRoom(state, payload.room, payload.content);
    },
    /** Forgets a room that the server has rolled back, so that its lower `rev` is accepted. */
    roomReset(state, { payload: room }: PayloadAction<RoomSummary>) {
      state.byId[room.id] = applySummary(undefined, room, state.userId);
    },
    roomDropped(state, { payload }: RoomAction<{ reason: UnavailableReason }>) {
      delete state.byId[payload.roomId];
      state.unavailableById[payload.roomId] = payload.reason;
    },
    /** Takes all pages at once: a message edited later is missing from the page of its `seq`. */
    changesReceived(state, { payload }: RoomAction<{ pages: ChangePage[] }>) {
      updateRoom(state, payload.roomId, room =>
        payload.pages.reduce((current, page) => {
          const content = current.content && applyChanges(current.content, page);
          return applySummary({ ...current, content }, page.room, state.userId);
        }, room)
      );
    },
    eventReceived(state, { payload: event }: PayloadAction<RoomEvent>) {
      updateRoom(state, event.roomId, room => applyEvent(room, event, state.userId));
    },
    messagesReceived(state, { payload }: RoomAction<{ messages: Message[]; range?: SeqRange }>) {
      updateContent(state, payload.roomId, ({ messages, completeRanges }) => ({
        messages: mergeMessages(messages, payload.messages),
        completeRanges: payload.range
          ? addCompleteRange(completeRanges, payload.range)
          : completeRanges,
      }));
    },
    historyTrimmed(state, { payload }: RoomAction<{ messageCount: number }>) {
      updateContent(state, payload.roomId, content => trimHistory(content, payload.messageCount));
    },
    membersReceived(state, { payload }: RoomAction<{ members: Member[] }>) {
      updateContent(state, payload.roomId, content => ({
        membersById: mergeMembers(content.membersById, payload.members),
      }));
    },
    /** Only replaces: a late response must not bring back an assignment that was removed. */
    assignmentsRefreshed(state, { payload: assignments }: PayloadAction<Assignment[]>) {
      for (const roomId of new Set(assignments.map(assignment => assignment.roomId))) {
        updateContent(state, roomId, content => {
          const knownIds = new Set(content.assignments.map(({ id }) => id));
          const known = assignments.filter(({ id }) => knownIds.has(id));
          return { assignments: mergeAssignments(content.assignments, known) };
        });
      }
    },
    assignmentSaved(state, { payload: assignment }: PayloadAction<Assignment>) {
      updateContent(state, assignment.roomId, content => ({
        assignments: mergeAssignments(content.assignments, [assignment]),
      }));
    },
    readPositionAdvanced(state, { payload }: RoomAction<{ seq: number }>) {
      updateRoom(state, payload.roomId, room =>
        advanceReadPosition(room, payload.seq, state.userId)
      );
    },
  },
});

export const roomActions = roomsSlice.actions;
