/** The unsent items in queue order, and the progress of their uploads. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxEntry } from './outbox-entry';

interface OutboxState {
  entries: OutboxEntry[];
  /** The fraction uploaded of each file in transit, by its `uri`. */
  progressByUri: Record<string, number>;
}

const initialState: OutboxState = { entries: [], progressByUri: {} };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entriesAdded(state, { payload: entries }: PayloadAction<OutboxEntry[]>) {
      const knownIds = new Set(state.entries.map(entry => entry.clientId));
      state.entries.push(...entries.filter(entry => !knownIds.has(entry.clientId)));
      state.entries.sort((first, second) => first.position - second.position);
    },
    entryUpdated(state, { payload: updated }: PayloadAction<OutboxEntry>) {
      state.entries = state.entries.map(entry =>
        entry.clientId === updated.clientId ? updated : entry
      );
    },
    entryRemoved(state, { payload: clientId }: PayloadAction<string>) {
      state.entries = state.entries.filter(entry => entry.clientId !== clientId);
    },
    uploadProgressed(state, { payload }: PayloadAction<{ uri: string; fraction: number }>) {
      state.progressByUri[payload.uri] = payload.fraction;
    },
    uploadEnded(state, { payload: uri }: PayloadAction<string>) {
      delete state.progressByUri[uri];
    },
  },
});

export const outboxActions = outboxSlice.actions;
