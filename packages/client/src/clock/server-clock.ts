/** Measures how far the device's clock is from the server's, which alone decides lateness. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { assignmentEndpoints } from '@halaqa/contract';
import { createSyncTask } from '../connection/sync-task';
import type { AccountContext } from '../context';

const MAX_CLOCK_DRIFT_MS = 1000;

export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0 },
  reducers: {
    offsetMeasured: (_state, { payload: offsetMs }: PayloadAction<number>) => ({ offsetMs }),
  },
  selectors: { selectClockOffsetMs: state => state.offsetMs },
});

/** What to add to the device's time to get the server's. */
export const { selectClockOffsetMs } = clockSlice.selectors;

/** Constant until the device's clock is set, or its monotonic timer pauses during sleep. */
function getClockOriginMs(): number {
  return Date.now() - performance.now();
}

export function startClockSync(context: AccountContext): void {
  const { store, api, connection } = context;
  let measuredOriginMs = -Infinity;
  const task = createSyncTask(context, async () => {
    const requestedAtMs = Date.now();
    const { now } = await api.call(assignmentEndpoints.getServerTime);
    const midpointMs = (requestedAtMs + Date.now()) / 2;
    store.dispatch(clockSlice.actions.offsetMeasured(Date.parse(now) - midpointMs));
    measuredOriginMs = getClockOriginMs();
  });
  connection.on('connect', () => {
    if (Math.abs(getClockOriginMs() - measuredOriginMs) > MAX_CLOCK_DRIFT_MS) task.trigger();
  });
}
