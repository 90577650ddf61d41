/** Detects a socket that still looks connected but no longer carries anything. */
import type { Socket } from 'socket.io-client';

const SLOW_RESPONSE_MS = 3000;
export const PING_TIMEOUT_MS = 5000;

/** Calls `onSlow` if `response` has not settled after `SLOW_RESPONSE_MS`. */
export function callIfSlow(response: Promise<unknown>, onSlow: () => void): void {
  const timer = setTimeout(onSlow, SLOW_RESPONSE_MS);
  const cancelTimer = (): void => clearTimeout(timer);
  response.then(cancelTimer, cancelTimer);
}

/** Any event counts as an answer, because on a slow link the ack queues behind the events. */
export async function isSocketAlive(socket: Socket): Promise<boolean> {
  let hasAnswered = false;
  const recordAnswer = (): void => {
    hasAnswered = true;
  };
  socket.onAny(recordAnswer);
  await socket
    .timeout(PING_TIMEOUT_MS)
    .emitWithAck('connection:ping', {})
    .then(recordAnswer, () => undefined);
  socket.offAny(recordAnswer);
  return hasAnswered;
}
