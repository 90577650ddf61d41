import { SHOULD_AUTOBATCH } from '@reduxjs/toolkit';
import { expect, it } from 'vitest';
import { roomActions } from '../rooms/rooms-slice';
import { createAccountStore } from '../store';

it("shows at most seven events at once, also when a query's action comes between them", () => {
  const { store } = createAccountStore({});
  const batchSizes = [];
  let unseenCount = 0;
  store.subscribe(() => {
    batchSizes.push(unseenCount);
    unseenCount = 0;
  });
  function receiveEvents(count) {
    for (let index = 0; index < count; index += 1) {
      unseenCount += 1;
      store.dispatch(roomActions.eventReceived({ roomId: 'room' }));
    }
  }

  receiveEvents(7);
  store.dispatch({ type: 'query action', meta: { [SHOULD_AUTOBATCH]: true } });
  receiveEvents(7);

  expect(Math.max(...batchSizes)).toBe(7);
});
