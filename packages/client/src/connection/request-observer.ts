/** Acts on what any HTTP call reveals: an unreachable server, or a deleted room. */
import { createAction } from '@reduxjs/toolkit';
import { isAxiosError, isCancel } from 'axios';
import type { RequestObserver } from '../api/api';
import { toApiError } from '../api/api-errors';
import type { AccountStore } from '../store';
import type { Connection } from './connection';
import { selectIsOnline } from './connection-slice';
import { callIfSlow } from './liveness';

/** A network may keep an open socket alive and refuse new connections; reconnecting tests that. */
const UNANSWERED_CALLS_BEFORE_RECONNECT = 3;

/** A call was answered with `room_deleted`. Its address need not name the room. */
export const roomDeletionReported = createAction('connection/roomDeletionReported');

export function createRequestObserver(
  store: AccountStore,
  connection: Connection
): RequestObserver {
  let unansweredCount = 0;

  function handleError(error: unknown, isTransfer: boolean): void {
    if (isAxiosError(error) && error.response) unansweredCount = 0;
    else if (!isTransfer && selectIsOnline(store.getState())) {
      unansweredCount += 1;
      if (unansweredCount === UNANSWERED_CALLS_BEFORE_RECONNECT) return connection.reconnect();
    }
    const { code } = toApiError(error);
    if (code === 'unavailable') void connection.checkLiveness();
    if (code === 'room_deleted') store.dispatch(roomDeletionReported());
  }

  return (request, response) => {
    const isTransfer = request.timeout === 0;
    if (!isTransfer) callIfSlow(response, () => void connection.checkLiveness());
    response.then(
      () => (unansweredCount = 0),
      (error: unknown) => {
        if (!isCancel(error)) handleError(error, isTransfer);
      }
    );
  };
}
