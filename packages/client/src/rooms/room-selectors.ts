/** Reads the cached rooms. */
import { createSelector } from '@reduxjs/toolkit';
import type { Assignment, Member, Message, Participation } from '@halaqa/contract';
import type { AccountState } from '../store';
import type { CachedRoom, RoomContent, RoomSummary } from './cached-room';
import { findCompleteRange, LATEST_SEQ, sliceRange, type MessageHistory } from './message-history';
import type { UnavailableReason } from './rooms-slice';

export function selectIsRoomListLoaded(state: AccountState): boolean {
  return state.rooms.isListLoaded;
}

export function selectHasRoomListFailed(state: AccountState): boolean {
  return state.rooms.hasListFailed;
}

function getActivityTime({ summary }: CachedRoom): number {
  return Date.parse(summary.lastMessageAt ?? summary.createdAt);
}

/** The most recently active room comes first. */
export const selectRoomList = createSelector([(state: AccountState) => state.rooms.byId], byId =>
  Object.values(byId).sort((first, second) => getActivityTime(second) - getActivityTime(first))
);

export function selectRoom(state: AccountState, roomId: string): RoomSummary | undefined {
  return state.rooms.byId[roomId]?.summary;
}

export function selectRoomContent(state: AccountState, roomId: string): RoomContent | null {
  return state.rooms.byId[roomId]?.content ?? null;
}

export function selectUnavailableReason(
  state: AccountState,
  roomId: string
): UnavailableReason | undefined {
  return state.rooms.unavailableById[roomId];
}

export function selectMember(
  state: AccountState,
  roomId: string,
  userId: string
): Member | undefined {
  return selectRoomContent(state, roomId)?.membersById[userId];
}

export function selectAssignment(
  state: AccountState,
  roomId: string,
  assignmentId: string
): Assignment | undefined {
  return selectRoomContent(state, roomId)?.assignments.find(({ id }) => id === assignmentId);
}

export function getParticipation(room: RoomSummary, userId: string): Participation {
  const { teacherOnly, archived } = room;
  return { status: room.myStatus, isOwner: room.ownerId === userId, teacherOnly, archived };
}

/** A stretch of history without holes. */
export interface MessageWindow {
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
}

/** Returns the complete stretch around `anchorSeq`, or the newest one if that is not loaded. */
export function getMessageWindow(history: MessageHistory, anchorSeq = LATEST_SEQ): MessageWindow {
  const range = findCompleteRange(history, anchorSeq) ?? findCompleteRange(history, LATEST_SEQ);
  if (!range) throw new Error('completeRanges has no range that ends at LATEST_SEQ');
  return {
    messages: sliceRange(history.messages, range),
    hasOlder: range.fromSeq > 0,
    hasNewer: range.toSeq < LATEST_SEQ,
  };
}
