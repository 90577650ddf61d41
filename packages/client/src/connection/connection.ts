/** The one owner of the socket: connects, backs off, and refreshes a refused token. */
import { io, type Socket } from 'socket.io-client';
import { ApiError, type Ack, type ClientRequests, type ServerEvents } from '@halaqa/contract';
import { REQUEST_TIMEOUT_MS } from '../api/api';
import type { TokenManager } from '../session/token-manager';
import type { AccountStore } from '../store';
import { computeBackoffMs } from './backoff';
import {
  selectIsOnline,
  selectViewedRoomId,
  statusChanged,
  viewedRoomChanged,
} from './connection-slice';

type ConnectionEvents = ServerEvents & { connect: () => void };

export interface Connection {
  /** Listens across reconnections. Returns the function that stops listening. */
  on<Event extends keyof ConnectionEvents>(
    event: Event,
    listener: ConnectionEvents[Event]
  ): () => void;
  /** Emits and awaits the ack. Nothing is buffered: while offline it rejects with `unavailable`. */
  request<Event extends keyof ClientRequests>(
    event: Event,
    payload: ClientRequests[Event]['payload']
  ): Promise<ClientRequests[Event]['result']>;
  /** Connects afresh without delay, as after a network change, which may leave a dead socket. */
  reconnect(): void;
  /** Null while no chat is on screen or the app is in the background. */
  setViewedRoom(roomId: string | null): void;
}

interface ConnectionOptions {
  serverUrl: string;
  tokenManager: TokenManager;
  store: AccountStore;
  signal: AbortSignal;
}

export function openConnection(options: ConnectionOptions): Connection {
  const { serverUrl, tokenManager, store, signal } = options;
  const socket: Socket = io(serverUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  });
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let presentedToken = '';
  let isTokenRejected = false;

  function scheduleNext(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    if (!signal.aborted) timer = setTimeout(callback, delayMs);
  }

  function handleFailure(): void {
    socket.disconnect();
    store.dispatch(statusChanged('offline'));
    scheduleNext(() => void connect(), computeBackoffMs(++failureCount));
  }

  async function connect(): Promise<void> {
    try {
      presentedToken = await (isTokenRejected
        ? tokenManager.replaceAccessToken(presentedToken)
        : tokenManager.getAccessToken());
    } catch {
      handleFailure();
      return;
    }
    if (signal.aborted || socket.active) return;
    isTokenRejected = false;
    socket.auth = { token: presentedToken };
    socket.connect();
    scheduleNext(handleFailure, REQUEST_TIMEOUT_MS);
  }

  function reconnectAfter(delayMs: number): void {
    socket.disconnect();
    if (selectIsOnline(store.getState())) store.dispatch(statusChanged('connecting'));
    scheduleNext(() => void connect(), delayMs);
  }

  function emitViewing(event: 'room:join' | 'room:leave'): void {
    const roomId = selectViewedRoomId(store.getState());
    if (roomId && socket.connected) socket.emit(event, { roomId });
  }

  socket.on('connect', () => {
    clearTimeout(timer);
    failureCount = 0;
    emitViewing('room:join');
    store.dispatch(statusChanged('online'));
  });
  socket.on('connect_error', error => {
    isTokenRejected = error.message === 'unauthorized';
    if (isTokenRejected && failureCount++ === 0) reconnectAfter(0);
    else handleFailure();
  });
  socket.on('disconnect', reason => {
    if (reason !== 'io client disconnect') reconnectAfter(computeBackoffMs(0));
  });
  signal.addEventListener('abort', () => {
    clearTimeout(timer);
    socket.disconnect();
    store.dispatch(statusChanged('offline'));
  });

  return {
    on(event: string, listener: (...args: never[]) => void) {
      const untypedListener = listener as (...args: unknown[]) => void;
      socket.on(event, untypedListener);
      return () => socket.off(event, untypedListener);
    },
    async request(event, payload) {
      if (!socket.connected) throw new ApiError('unavailable');
      const socketId = socket.id;
      const ack = (await socket
        .timeout(REQUEST_TIMEOUT_MS)
        .emitWithAck(event as string, payload)
        .catch(() => {
          // An ack that times out on a socket that still looks connected means that it is dead.
          if (socket.id === socketId) reconnectAfter(0);
          throw new ApiError('unavailable');
        })) as Ack<ClientRequests[typeof event]['result']>;
      if (!ack.ok) throw new ApiError(ack.error.code, ack.error);
      return ack;
    },
    reconnect() {
      failureCount = 0;
      reconnectAfter(0);
    },
    setViewedRoom(roomId) {
      emitViewing('room:leave');
      store.dispatch(viewedRoomChanged(roomId));
      emitViewing('room:join');
    },
  };
}
