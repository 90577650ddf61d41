/** Keeps each outbox entry in the store and under its own key on the device. */
import type { AccountContext } from '../context';
import { OutboxEntrySchema, type OutboxEntry } from './outbox-entry';
import { selectOutboxEntries } from './outbox-selectors';
import { outboxActions } from './outbox-slice';

export interface OutboxRepository {
  list(): OutboxEntry[];
  find(clientId: string): OutboxEntry | undefined;
  /** Adds the stored entries that the store does not have. */
  restore(): Promise<void>;
  /** The entry reaches the store, and so the screen, only once it is durable. */
  add(entry: OutboxEntry): Promise<void>;
  /** Does nothing if the entry has been removed meanwhile. */
  update(entry: OutboxEntry): Promise<void>;
  remove(entry: OutboxEntry): Promise<void>;
}

export function createOutboxRepository({
  store,
  storage,
  device,
}: AccountContext): OutboxRepository {
  const list = (): OutboxEntry[] => selectOutboxEntries(store.getState());
  const find = (clientId: string): OutboxEntry | undefined =>
    list().find(entry => entry.clientId === clientId);

  return {
    list,
    find,
    async restore() {
      store.dispatch(
        outboxActions.entriesAdded(await storage.readAll('outbox', OutboxEntrySchema))
      );
    },
    async add(entry) {
      await storage.write('outbox', entry.clientId, entry);
      store.dispatch(outboxActions.entriesAdded([entry]));
    },
    async update(entry) {
      if (!find(entry.clientId)) return;
      // Started before the dispatch, whose subscribers may remove the entry.
      const write = storage.write('outbox', entry.clientId, entry);
      store.dispatch(outboxActions.entryUpdated(entry));
      // If this fails, the earlier stored state replays under the same clientId, which is safe.
      await write.catch(() => undefined);
    },
    async remove(entry) {
      store.dispatch(outboxActions.entryRemoved(entry.clientId));
      await storage.remove('outbox', entry.clientId);
      await Promise.allSettled(entry.files.map(file => device.files.deleteCopy(file)));
    },
  };
}
