/** Reads the outbox. */
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { AccountState } from '../store';
import {
  isAcknowledged,
  isPending,
  type MessageEntry,
  type OutboxEntry,
  type OutboxFile,
  type SubmissionEntry,
} from './outbox-entry';

export function selectOutboxEntries(state: AccountState): OutboxEntry[] {
  return state.outbox.entries;
}

export function selectPendingCount(state: AccountState): number {
  return state.outbox.entries.filter(isPending).length;
}

/** Counts the pending and the failed entries: what a sign-out would lose. */
export function selectUnsentCount(state: AccountState): number {
  return state.outbox.entries.filter(entry => !isAcknowledged(entry)).length;
}

function isTargetMissing(entry: OutboxEntry, { byId }: AccountState['rooms']): boolean {
  const room = byId[entry.roomId];
  if (!room) return true;
  if (entry.kind === 'message' || !room.content) return false;
  return !room.content.assignments.some(({ id }) => id === entry.assignmentId);
}

/** The failed entries whose room or assignment is gone, so that no screen of theirs shows them. */
export const selectOrphanedEntries = createSelector(
  [selectOutboxEntries, (state: AccountState) => state.rooms],
  (entries, rooms) =>
    entries.filter(entry => rooms.isListLoaded && entry.error && isTargetMissing(entry, rooms)),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } }
);

export const selectMessageEntries = createSelector(
  [selectOutboxEntries, (_state: AccountState, roomId: string) => roomId],
  (entries, roomId) =>
    entries.filter(
      (entry): entry is MessageEntry => entry.kind === 'message' && entry.roomId === roomId
    )
);

export function selectSubmissionEntry(
  state: AccountState,
  assignmentId: string
): SubmissionEntry | undefined {
  return state.outbox.entries.find(
    (entry): entry is SubmissionEntry =>
      entry.kind === 'submission' && entry.assignmentId === assignmentId
  );
}

export function selectIsUploading(state: AccountState, file: OutboxFile): boolean {
  return file.uri in state.outbox.progressByUri;
}

/** The fraction uploaded, from 0 to 1. */
export function selectUploadProgress(state: AccountState, file: OutboxFile): number {
  return file.attachmentId ? 1 : (state.outbox.progressByUri[file.uri] ?? 0);
}
