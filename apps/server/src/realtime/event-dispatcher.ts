/** Runs the route of each event that a client emits, and acks its result. */
import { ApiError, parseInput, type Ack } from '@halaqa/contract';
import type { ServerContext } from '../context';
import { convertToApiError } from '../http/error-conversion';
import type { Metrics } from '../operations/metrics';
import type { SocketRoute, UserSocket } from './socket-route';

/** Above a minute's allowance of messages, all of which may be sent without waiting for acks. */
const MAX_PENDING_EVENTS_PER_SOCKET = 256;

export interface EventDispatcher {
  attach(socket: UserSocket): void;
  /** Refuses further events, and resolves once the running ones are acked. */
  drain(): Promise<void>;
}

function sendAck(args: unknown[], ack: Ack): void {
  const callback = args.at(-1);
  if (typeof callback === 'function') (callback as (ack: Ack) => void)(ack);
}

function createRefusal(error: ApiError): Ack {
  return { ok: false, error: error.toPayload() };
}

export function createEventDispatcher(
  { logger }: ServerContext,
  routes: SocketRoute[],
  metrics: Metrics
): EventDispatcher {
  const runningEvents = new Set<Promise<void>>();
  let isDraining = false;

  async function runRoute(socket: UserSocket, route: SocketRoute, args: unknown[]): Promise<void> {
    const { event } = route;
    const stopTimer = metrics.socketEventDuration.startTimer();
    let ack: Ack;
    try {
      ack = { ok: true, ...(await route.handle(socket, parseInput(route.schema, args[0]))) };
    } catch (error) {
      ack = createRefusal(convertToApiError(error, logger, { event, userId: socket.data.userId }));
    }
    sendAck(args, ack);
    stopTimer({ event, result: ack.ok ? 'ok' : ack.error.code });
  }

  return {
    attach(socket) {
      let pendingCount = 0;
      function dispatchEvent(route: SocketRoute, args: unknown[]): void {
        if (isDraining) return sendAck(args, createRefusal(new ApiError('unavailable')));
        if (pendingCount >= MAX_PENDING_EVENTS_PER_SOCKET) {
          return sendAck(args, createRefusal(new ApiError('rate_limited', { retryAfterSec: 1 })));
        }
        pendingCount += 1;
        const running = runRoute(socket, route, args).finally(() => {
          pendingCount -= 1;
          runningEvents.delete(running);
        });
        runningEvents.add(running);
      }
      for (const route of routes) socket.on(route.event, (...args) => dispatchEvent(route, args));
    },
    async drain() {
      isDraining = true;
      await Promise.allSettled(runningEvents);
    },
  };
}
