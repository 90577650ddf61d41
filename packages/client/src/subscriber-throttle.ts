/** Limits how often a burst of actions notifies the store's subscribers. The state never waits. */
import type { Action, StoreEnhancer } from '@reduxjs/toolkit';

export interface ThrottleOptions {
  /** Any other action notifies at once. */
  isThrottled: (action: Action) => boolean;
  intervalMs: number;
  /** An interval ends early when this many actions wait for it. */
  maxPendingCount: number;
}

/** The first action notifies at once. Those in the following interval share one at its end. */
export function throttleSubscribers(options: ThrottleOptions): StoreEnhancer {
  const { isThrottled, intervalMs, maxPendingCount } = options;
  return createStore => (reducer, preloadedState) => {
    const store = createStore(reducer, preloadedState);
    const subscribers = new Set<() => void>();
    let pendingCount = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function notifySubscribers(): void {
      pendingCount = 0;
      for (const subscriber of [...subscribers]) subscriber();
    }

    function endInterval(): void {
      clearTimeout(timer);
      timer = undefined;
      if (pendingCount === 0) return;
      timer = setTimeout(endInterval, intervalMs);
      notifySubscribers();
    }

    function queueNotification(): void {
      pendingCount += 1;
      if (timer === undefined || pendingCount >= maxPendingCount) endInterval();
    }

    return {
      ...store,
      dispatch(action) {
        store.dispatch(action);
        if (isThrottled(action)) queueNotification();
        else notifySubscribers();
        return action;
      },
      subscribe(subscriber) {
        subscribers.add(subscriber);
        return () => void subscribers.delete(subscriber);
      },
    };
  };
}
