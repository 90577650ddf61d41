/** Sends the outbox while online, and decides what each failure means for its entry. */
import { isTransientError, toApiError } from '../api/api-errors';
import { waitBeforeRetry } from '../connection/backoff';
import { selectIsOnline } from '../connection/connection-slice';
import { selectRoomContent } from '../rooms/room-selectors';
import { deliverEntry, type DeliveryContext } from './entry-delivery';
import { isPending, listSendableEntries, type OutboxEntry } from './outbox-entry';
import { trackUploadFailures } from './upload-failures';

export function startOutboxSender(context: DeliveryContext): void {
  const { store, storage, repository, connection, signal } = context;
  const runningAttempts = new Map<string, AbortController>();
  const runningRemovals = new Set<string>();
  const failureCounts = new Map<string, number>();
  const uploadFailures = trackUploadFailures(connection);

  async function handleFailure(
    clientId: string,
    cause: unknown,
    attempt: AbortSignal
  ): Promise<void> {
    const error = toApiError(cause);
    const entry = repository.find(clientId);
    if (!entry || attempt.aborted) return;
    if (error.code === 'room_deleted') context.rooms.dropRoom(entry.roomId, error.code);

    if (!isTransientError(error)) {
      failureCounts.delete(clientId);
      await repository.update(clientId, current => ({ ...current, error: error.toPayload() }));
    } else if (selectIsOnline(store.getState())) {
      const failureCount = (failureCounts.get(clientId) ?? 0) + 1;
      failureCounts.set(clientId, failureCount);
      await waitBeforeRetry({ connection, signal: attempt, error, failureCount });
    }
  }

  async function deliverIfPending(clientId: string, attempt: AbortSignal): Promise<void> {
    await repository.reload(clientId);
    const entry = repository.find(clientId);
    if (!entry || !isPending(entry) || !selectIsOnline(store.getState())) return;
    try {
      await deliverEntry(context, entry, {
        signal: attempt,
        uploadFailures,
        // The backoff starts again for the next file.
        onUploadSettled: () => failureCounts.delete(clientId),
      });
    } catch (error) {
      await handleFailure(clientId, error, attempt);
    }
  }

  /** Every tab attempts every entry. The lock lets one send, and passes on if that tab closes. */
  async function attemptDelivery(clientId: string): Promise<void> {
    const attempt = new AbortController();
    runningAttempts.set(clientId, attempt);
    await storage.runExclusive(`delivery/${clientId}`, () =>
      deliverIfPending(clientId, attempt.signal)
    );
    runningAttempts.delete(clientId);
    processEntries();
  }

  /** Whether the entry needs neither sending nor showing any more. */
  function isObsolete(entry: OutboxEntry): boolean {
    if (entry.kind !== 'message' || entry.acknowledgedSeq === undefined) return false;
    const content = selectRoomContent(store.getState(), entry.roomId);
    return entry.acknowledgedSeq <= (content?.cursor ?? Infinity);
  }

  async function removeEntry(entry: OutboxEntry): Promise<void> {
    if (runningRemovals.has(entry.clientId)) return;
    runningRemovals.add(entry.clientId);
    // An entry that stays stored is found obsolete again at the next start.
    await repository.remove(entry).catch(() => undefined);
    runningRemovals.delete(entry.clientId);
  }

  function processEntries(): void {
    if (signal.aborted) return;
    for (const [clientId, attempt] of runningAttempts) {
      if (!repository.find(clientId)) attempt.abort();
    }
    for (const entry of repository.list().filter(isObsolete)) void removeEntry(entry);
    if (!selectIsOnline(store.getState())) return;
    for (const { clientId } of listSendableEntries(repository.list())) {
      if (runningAttempts.has(clientId) || runningRemovals.has(clientId)) continue;
      void attemptDelivery(clientId);
    }
  }

  connection.on('connect', () => failureCounts.clear());
  store.subscribe(processEntries);
  signal.addEventListener('abort', () => runningAttempts.forEach(attempt => attempt.abort()));
}
