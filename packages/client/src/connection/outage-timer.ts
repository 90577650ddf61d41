/** Marks an outage as lasting after a delay, so that a quick reconnection shows nothing. */
import type { AccountContext } from '../context';
import { outageLasted, selectIsOnline } from './connection-slice';

const OUTAGE_NOTICE_DELAY_MS = 1500;

export function startOutageTimer({ store, listeners, signal }: AccountContext): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    if (signal.aborted || selectIsOnline(store.getState())) return;
    timer = setTimeout(() => store.dispatch(outageLasted()), OUTAGE_NOTICE_DELAY_MS);
  }

  listeners.startListening({
    predicate: (_action, state, previous) => selectIsOnline(state) !== selectIsOnline(previous),
    effect: restartTimer,
  });
  signal.addEventListener('abort', () => clearTimeout(timer));
  restartTimer();
}
