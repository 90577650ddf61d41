import { legacy_createStore as createStore } from '@reduxjs/toolkit';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { throttleSubscribers } from '../subscriber-throttle';

const INTERVAL_MS = 200;

/** The state counts the dispatched actions. */
function createCountingStore() {
  const store = createStore(
    (actionCount = -1) => actionCount + 1,
    throttleSubscribers({
      isThrottled: action => action.type === 'throttled',
      intervalMs: INTERVAL_MS,
      maxPendingCount: 3,
    })
  );
  const notifiedStates = [];
  store.subscribe(() => notifiedStates.push(store.getState()));
  function dispatchThrottled(count) {
    for (let index = 0; index < count; index += 1) store.dispatch({ type: 'throttled' });
  }
  return { store, notifiedStates, dispatchThrottled };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('throttleSubscribers', () => {
  it('notifies of the first action at once, and of the next ones together', () => {
    const { notifiedStates, dispatchThrottled } = createCountingStore();
    dispatchThrottled(3);
    expect(notifiedStates).toEqual([1]);
    vi.runAllTimers();
    expect(notifiedStates).toEqual([1, 3]);
  });

  it('updates the state without waiting', () => {
    const { store, dispatchThrottled } = createCountingStore();
    dispatchThrottled(3);
    expect(store.getState()).toBe(3);
  });

  it('notifies at once again after an idle interval', () => {
    const { notifiedStates, dispatchThrottled } = createCountingStore();
    dispatchThrottled(1);
    vi.advanceTimersByTime(INTERVAL_MS);
    dispatchThrottled(1);
    expect(notifiedStates).toEqual([1, 2]);
  });

  it('never holds back more than maxPendingCount actions', () => {
    const { notifiedStates, dispatchThrottled } = createCountingStore();
    dispatchThrottled(8);
    expect(notifiedStates).toEqual([1, 4, 7]);
  });

  it('notifies of any other action at once', () => {
    const { store, notifiedStates, dispatchThrottled } = createCountingStore();
    dispatchThrottled(2);
    store.dispatch({ type: 'other' });
    expect(notifiedStates).toEqual([1, 3]);
  });
});
