/** Keeps each outbox entry under its own key on the device, and mirrors it in every tab's store. */
import type { AccountContext } from '../context';
import { OutboxEntrySchema, type OutboxEntry } from './outbox-entry';
import { selectOutboxEntries } from './outbox-selectors';
import { outboxActions } from './outbox-slice';

export interface OutboxRepository {
  list(): OutboxEntry[];
  find(clientId: string): OutboxEntry | undefined;
  /** Adds the stored entries that the store does not have. */
  restore(): Promise<void>;
  /** Takes over what another tab may have done to the entry. */
  reload(clientId: string): Promise<void>;
  /** The entry reaches the store, and so the screen, only once it is durable. */
  add(entry: OutboxEntry): Promise<void>;
  /** Applies `change` to the current entry, unless any tab has removed it. */
  update(clientId: string, change: (entry: OutboxEntry) => OutboxEntry): Promise<void>;
  remove(entry: OutboxEntry): Promise<void>;
}

export function createOutboxRepository({
  store,
  storage,
  device,
}: AccountContext): OutboxRepository {
  const listEntries = (): OutboxEntry[] => selectOutboxEntries(store.getState());
  const findEntry = (clientId: string): OutboxEntry | undefined =>
    listEntries().find(entry => entry.clientId === clientId);
  const runLocked = (task: () => Promise<void>): Promise<void> =>
    storage.runExclusive('outbox', task);

  /** A failed read yields this tab's copy, so that it is never taken for a removal. */
  function readEntry(clientId: string): Promise<OutboxEntry | null> {
    return storage
      .read('outbox', clientId, OutboxEntrySchema)
      .catch(() => findEntry(clientId) ?? null);
  }

  function reloadEntry(clientId: string): Promise<void> {
    return runLocked(async () => {
      const stored = await readEntry(clientId);
      if (!stored) store.dispatch(outboxActions.entryRemoved(clientId));
      else if (findEntry(clientId)) store.dispatch(outboxActions.entryUpdated(stored));
      else store.dispatch(outboxActions.entriesAdded([stored]));
    });
  }

  storage.subscribe('outbox', clientId => void reloadEntry(clientId));

  return {
    list: listEntries,
    find: findEntry,
    reload: reloadEntry,
    restore: () =>
      runLocked(async () => {
        const entries = await storage.readAll('outbox', OutboxEntrySchema);
        store.dispatch(outboxActions.entriesAdded(entries));
      }),
    add: entry =>
      runLocked(async () => {
        await storage.write('outbox', entry.clientId, entry);
        store.dispatch(outboxActions.entriesAdded([entry]));
      }),
    update: (clientId, change) =>
      runLocked(async () => {
        if (!(await readEntry(clientId))) store.dispatch(outboxActions.entryRemoved(clientId));
        const entry = findEntry(clientId);
        if (!entry) return;
        const updated = change(entry);
        store.dispatch(outboxActions.entryUpdated(updated));
        // If this fails, the earlier stored state replays under the same clientId, which is safe.
        await storage.write('outbox', clientId, updated).catch(() => undefined);
      }),
    async remove({ clientId, files }) {
      await runLocked(async () => {
        store.dispatch(outboxActions.entryRemoved(clientId));
        await storage.remove('outbox', clientId);
      });
      await Promise.allSettled(files.map(file => device.files.deleteCopy(file)));
    },
  };
}
