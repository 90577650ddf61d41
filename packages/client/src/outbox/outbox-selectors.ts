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

/** The failed entries of rooms that are deleted or that the user is not in. No chat shows them. */
export const selectOrphanedEntries = createSelector(
  [selectOutboxEntries, (state: AccountState) => state.rooms],
  (entries, { isListLoaded, byId }) =>
    entries.filter(entry => isListLoaded && entry.error && !byId[entry.roomId]),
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

/** The fraction uploaded, from 0 to 1. */
export function selectUploadProgress(state: AccountState, file: OutboxFile): number {
  return file.attachmentId ? 1 : (state.outbox.progressByUri[file.uri] ?? 0);
}
