/** The downloads that are waiting or running, by URL. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type DownloadState =
  { status: 'waiting' } | { status: 'running'; receivedBytes: number; sizeBytes: number };

const initialState: Record<string, DownloadState> = {};

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    downloadChanged(state, { payload }: PayloadAction<{ url: string; download: DownloadState }>) {
      state[payload.url] = payload.download;
    },
    downloadEnded(state, { payload: url }: PayloadAction<string>) {
      delete state[url];
    },
  },
  selectors: { selectDownload: (state, url: string): DownloadState | undefined => state[url] },
});

export const { downloadChanged, downloadEnded } = downloadsSlice.actions;
export const { selectDownload } = downloadsSlice.selectors;
