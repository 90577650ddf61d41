/** Sends the outbox while online, and decides what each failure means for its entry. */
import { isTransientError, toApiError } from '../api/api-errors';
import { computeBackoffMs, waitForDelay } from '../connection/backoff';
import { selectIsOnline } from '../connection/connection-slice';
import { selectRoomContent, selectUnavailableReason } from '../rooms/room-selectors';
import { deliverEntry, type DeliveryContext } from './entry-delivery';
import { listSendableEntries, type OutboxEntry } from './outbox-entry';

/** An upload that fails this often within one connection is marked as failed. */
const MAX_UPLOAD_FAILURES = 3;

export interface OutboxSender {
  /** Aborts the entry's running upload, if any. */
  abort(clientId: string): void;
}

export function startOutboxSender(context: DeliveryContext): OutboxSender {
  const { store, repository, connection, signal } = context;
  const runningAttempts = new Map<string, AbortController>();
  const failureCounts = new Map<string, number>();

  /** A dead socket can look connected for a while, so this asks the server. */
  function isServerReachable(): Promise<boolean> {
    return connection.request('connection:ping', {}).then(
      () => true,
      () => false
    );
  }

  async function handleFailure(
    clientId: string,
    cause: unknown,
    attempt: AbortSignal
  ): Promise<void> {
    const error = toApiError(cause);
    const entry = repository.find(clientId);
    if (!entry || attempt.aborted) return;
    if (error.code === 'room_deleted') return context.rooms.dropRoom(entry.roomId, error.code);
    if (error.retryAfterSec) return waitForDelay(error.retryAfterSec * 1000, attempt);

    const failureCount = (failureCounts.get(clientId) ?? 0) + 1;
    const isUploadExhausted =
      failureCount >= MAX_UPLOAD_FAILURES &&
      entry.files.some(file => !file.attachmentId) &&
      (await isServerReachable());
    if (!isTransientError(error) || isUploadExhausted) {
      failureCounts.delete(clientId);
      await repository.update({ ...entry, error: error.toPayload() });
    } else if (selectIsOnline(store.getState())) {
      failureCounts.set(clientId, failureCount);
      await waitForDelay(computeBackoffMs(failureCount), attempt);
    }
  }

  async function attemptDelivery(entry: OutboxEntry): Promise<void> {
    const attempt = new AbortController();
    runningAttempts.set(entry.clientId, attempt);
    try {
      await deliverEntry(context, entry, attempt.signal);
    } catch (error) {
      await handleFailure(entry.clientId, error, attempt.signal);
    }
    runningAttempts.delete(entry.clientId);
    processEntries();
  }

  /** Whether the entry needs neither sending nor showing any more. */
  function isObsolete(entry: OutboxEntry): boolean {
    const state = store.getState();
    if (selectUnavailableReason(state, entry.roomId) === 'room_deleted') return true;
    if (entry.kind !== 'message' || entry.acknowledgedSeq === undefined) return false;
    return entry.acknowledgedSeq <= (selectRoomContent(state, entry.roomId)?.cursor ?? Infinity);
  }

  function processEntries(): void {
    if (signal.aborted) return;
    const obsolete = repository.list().find(isObsolete);
    if (obsolete) {
      // The removal changes the store, which calls this function again.
      void repository.remove(obsolete);
    } else if (selectIsOnline(store.getState())) {
      for (const entry of listSendableEntries(repository.list())) {
        if (!runningAttempts.has(entry.clientId)) void attemptDelivery(entry);
      }
    }
  }

  connection.on('connect', () => failureCounts.clear());
  store.subscribe(processEntries);
  signal.addEventListener('abort', () => runningAttempts.forEach(attempt => attempt.abort()));

  return { abort: clientId => runningAttempts.get(clientId)?.abort() };
}
