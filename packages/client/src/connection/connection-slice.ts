/** Whether the server is reachable, and which room is on screen. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `connecting` lasts until the first attempt fails; further attempts count as `offline`. */
export type ConnectionStatus = 'connecting' | 'online' | 'offline';

interface ConnectionState {
  status: ConnectionStatus;
  /** Whether the server has been out of reach for long enough to tell the user. */
  isOutageLasting: boolean;
  viewedRoomId: string | null;
}

const initialState: ConnectionState = {
  status: 'connecting',
  isOutageLasting: false,
  viewedRoomId: null,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    statusChanged(state, action: PayloadAction<ConnectionStatus>) {
      state.status = action.payload;
      if (state.status === 'online') state.isOutageLasting = false;
    },
    outageLasted(state) {
      state.isOutageLasting = true;
    },
    viewedRoomChanged(state, action: PayloadAction<string | null>) {
      state.viewedRoomId = action.payload;
    },
  },
  selectors: {
    selectConnectionStatus: state => state.status,
    selectIsOnline: state => state.status === 'online',
    selectIsOutageLasting: state => state.isOutageLasting,
    selectViewedRoomId: state => state.viewedRoomId,
  },
});

export const { outageLasted, statusChanged, viewedRoomChanged } = connectionSlice.actions;
export const { selectConnectionStatus, selectIsOnline, selectIsOutageLasting, selectViewedRoomId } =
  connectionSlice.selectors;
