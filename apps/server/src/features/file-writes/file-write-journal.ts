/**
 * Records each write to the file store before it begins, and later deletes the files that no
 * attachment refers to, as left by a killed process or a failed insert. Only recorded keys are
 * ever deleted, so a store is safe with an empty or an older database.
 */
import { and, eq, lt, notExists } from 'drizzle-orm';
import type { Clock } from '../../context';
import type { Database } from '../../db/database';
import type { Job } from '../../jobs/job';
import type { FileStore } from '../../storage/file-store';
import { attachments } from '../attachments/tables';
import type { Feature } from '../feature';
import { fileWrites } from './tables';

const MAX_WRITE_DURATION_MS = 24 * 3_600_000;

/** Every column that holds a key of the file store. */
const STORAGE_KEY_COLUMNS = [attachments.storageKey, attachments.thumbnailKey];

export function journalFileWrites(store: FileStore, db: Database, clock: Clock): FileStore {
  return {
    async write(key, content) {
      await db.insert(fileWrites).values({ storageKey: key, startedAt: clock.now() });
      await store.write(key, content);
    },
    read: (key, range) => store.read(key, range),
    getSize: key => store.getSize(key),
    delete: key => store.delete(key),
  };
}

const sweepFileWritesJob: Job = {
  name: 'sweep_file_writes',
  schedule: '47 * * * *',
  async run({ db, clock, fileStore }) {
    const cutoff = new Date(clock.now().getTime() - MAX_WRITE_DURATION_MS);
    const hasEnded = lt(fileWrites.startedAt, cutoff);
    const isUnreferenced = STORAGE_KEY_COLUMNS.map(column =>
      notExists(db.select().from(column.table).where(eq(column, fileWrites.storageKey)))
    );
    const orphans = await db
      .select()
      .from(fileWrites)
      .where(and(hasEnded, ...isUnreferenced));
    for (const { storageKey } of orphans) await fileStore.delete(storageKey);
    await db.delete(fileWrites).where(hasEnded);
  },
};

export const fileWritesFeature: Feature = { routes: [], jobs: [sweepFileWritesJob] };
