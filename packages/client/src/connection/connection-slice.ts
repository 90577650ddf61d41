/** Whether the server is reachable, and which room is on screen. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `connecting` lasts until the first attempt fails; further attempts count as `offline`. */
export type ConnectionStatus = 'connecting' | 'online' | 'offline';

interface ConnectionState {
  status: ConnectionStatus;
  viewedRoomId: string | null;
}

const initialState: ConnectionState = { status: 'connecting', viewedRoomId: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    statusChanged(state, action: PayloadAction<ConnectionStatus>) {
      state.status = action.payload;
    },
    viewedRoomChanged(state, action: PayloadAction<string | null>) {
      state.viewedRoomId = action.payload;
    },
  },
  selectors: {
    selectConnectionStatus: state => state.status,
    selectIsOnline: state => state.status === 'online',
    selectViewedRoomId: state => state.viewedRoomId,
  },
});

export const { statusChanged, viewedRoomChanged } = connectionSlice.actions;
export const { selectConnectionStatus, selectIsOnline, selectViewedRoomId } =
  connectionSlice.selectors;
