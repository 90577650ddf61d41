/** The one owner of the socket: connects, backs off, and refreshes a refused token. */
import { io, type Socket } from 'socket.io-client';
import { ApiError, type Ack, type ClientRequests, type ServerEvents } from '@halaqa/contract';
import { REQUEST_TIMEOUT_MS } from '../api/api';
import type { TokenManager } from '../session/token-manager';
import type { AccountStore } from '../store';
import { computeBackoffMs, getConnectTimeoutMs } from './backoff';
import {
  selectIsOnline,
  selectViewedRoomId,
  statusChanged,
  viewedRoomChanged,
} from './connection-slice';
import { callIfSlow, isSocketAlive } from './liveness';

/** A connection is automatic unless `reconnect` began it. */
type ConnectionEvents = ServerEvents & { connect: (event: { isAutomatic: boolean }) => void };
type UntypedListener = (...args: unknown[]) => void;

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
  /** Pings the server, and goes offline if it does not answer. Resolves with whether it did. */
  checkLiveness(): Promise<boolean>;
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
  const listenersByEvent = new Map<string, Set<UntypedListener>>();
  /** Each attempt has its own socket, so nothing that Socket.IO buffered outlives a connection. */
  let socket: Socket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isAutomatic = false;
  let rejectedToken: string | null = null;
  let livenessCheck: Promise<boolean> | null = null;

  function notifyListeners(event: string, ...args: unknown[]): void {
    for (const listener of [...(listenersByEvent.get(event) ?? [])]) listener(...args);
  }

  function emitViewing(event: 'room:join' | 'room:leave'): void {
    const roomId = selectViewedRoomId(store.getState());
    if (roomId && socket?.connected) socket.emit(event, { roomId });
  }

  function closeSocket(): void {
    clearTimeout(timer);
    socket?.off().offAny().disconnect();
    socket = null;
    livenessCheck = null;
  }

  function reconnectAfter(delayMs: number): void {
    closeSocket();
    isAutomatic = true;
    timer = setTimeout(() => void connectSocket(), delayMs);
  }

  function handleFailure(): void {
    reconnectAfter(computeBackoffMs(++failureCount));
    store.dispatch(statusChanged('offline'));
  }

  function handleConnect(): void {
    clearTimeout(timer);
    failureCount = 0;
    emitViewing('room:join');
    store.dispatch(statusChanged('online'));
    notifyListeners('connect', { isAutomatic });
  }

  function handleDisconnect(): void {
    reconnectAfter(computeBackoffMs(0));
    store.dispatch(statusChanged('connecting'));
  }

  async function connectSocket(): Promise<void> {
    if (signal.aborted) return;
    closeSocket();
    const attempt = io(serverUrl, {
      transports: ['websocket'],
      autoConnect: false,
      reconnection: false,
      forceNew: true,
      timeout: getConnectTimeoutMs(failureCount),
    });
    socket = attempt;
    if (selectIsOnline(store.getState())) store.dispatch(statusChanged('connecting'));

    const token = await (
      rejectedToken ? tokenManager.replaceAccessToken(rejectedToken) : tokenManager.getAccessToken()
    ).catch(() => null);
    if (socket !== attempt) return;
    if (!token) return handleFailure();
    rejectedToken = null;

    attempt.auth = { token };
    attempt.onAny(notifyListeners);
    attempt.on('connect', handleConnect);
    attempt.on('disconnect', handleDisconnect);
    attempt.on('connect_error', error => {
      if (error.message === 'unauthorized') rejectedToken = token;
      if (rejectedToken && failureCount++ === 0) void connectSocket();
      else handleFailure();
    });
    timer = setTimeout(handleFailure, getConnectTimeoutMs(failureCount));
    attempt.connect();
  }

  function checkLiveness(): Promise<boolean> {
    const checkedSocket = socket;
    if (!checkedSocket?.connected) return Promise.resolve(false);
    livenessCheck ??= isSocketAlive(checkedSocket).then(isAlive => {
      if (socket !== checkedSocket) return false;
      livenessCheck = null;
      if (!isAlive) handleFailure();
      return isAlive;
    });
    return livenessCheck;
  }

  signal.addEventListener('abort', () => {
    closeSocket();
    store.dispatch(statusChanged('offline'));
  });

  return {
    on(event: string, listener: (...args: never[]) => void) {
      const listeners = listenersByEvent.get(event) ?? new Set();
      listenersByEvent.set(event, listeners.add(listener as UntypedListener));
      return () => listeners.delete(listener as UntypedListener);
    },
    async request(event, payload) {
      if (!socket?.connected) throw new ApiError('unavailable');
      const pendingAck = socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck(event as string, payload);
      callIfSlow(pendingAck, () => void checkLiveness());
      const ack = (await pendingAck.catch(() => {
        throw new ApiError('unavailable');
      })) as Ack<ClientRequests[typeof event]['result']>;
      if (!ack.ok) throw new ApiError(ack.error.code, ack.error);
      return ack;
    },
    reconnect() {
      failureCount = 0;
      isAutomatic = false;
      // No timer is involved, because React Native pauses timers in the background.
      void connectSocket();
    },
    checkLiveness,
    setViewedRoom(roomId) {
      emitViewing('room:leave');
      store.dispatch(viewedRoomChanged(roomId));
      emitViewing('room:join');
    },
  };
}
