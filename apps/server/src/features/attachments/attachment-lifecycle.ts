/** An upload is claimed once by its uploader, or swept; a job removes deleted files' bytes. */
import { and, eq, inArray, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { ApiError } from '@halaqa/contract';
import { bindArray, definePreparedQuery, type Executor } from '../../db/database';
import { enqueueJob, type Job } from '../../jobs/job';
import { attachments, type AttachmentRow } from './tables';

const UNCLAIMED_LIFETIME_MS = 24 * 3_600_000;

export interface Claim {
  usage: NonNullable<AttachmentRow['usage']>;
  roomId?: string;
  assignmentId?: string;
}

const getUploadLockQuery = definePreparedQuery('lock_uploads', executor =>
  executor
    .select()
    .from(attachments)
    .where(
      and(
        sql`${attachments.id} = any(${bindArray('ids', 'uuid')})`,
        eq(attachments.ownerId, sql.placeholder('ownerId')),
        isNull(attachments.usage)
      )
    )
    .for('update')
);

/**
 * Locks the user's unclaimed uploads against the sweep. Throws `not_found` naming the field
 * `attachmentId` if one is not available, which tells a client to upload it again.
 */
export async function lockUploads(
  tx: Executor,
  ownerId: string,
  ids: string[]
): Promise<AttachmentRow[]> {
  const rows = await getUploadLockQuery(tx).execute({ ownerId, ids });
  if (rows.length === ids.length) return rows;
  throw new ApiError('not_found', {
    message: 'An attachment is unknown, expired or already used',
    fields: { attachmentId: { reason: 'invalid' } },
  });
}

export async function claimUploads(
  tx: Executor,
  lockedUploads: AttachmentRow[],
  claim: Claim
): Promise<void> {
  const ids = lockedUploads.map(upload => upload.id);
  await tx.update(attachments).set(claim).where(inArray(attachments.id, ids));
}

export const deleteFilesJob: Job<{ storageKeys: string[] }> = {
  name: 'delete_files',
  async run({ fileStore }, { storageKeys }) {
    for (const key of storageKeys) await fileStore.delete(key);
  },
};

/** Deletes the matching rows now, and their stored files once `tx` has committed. */
export async function deleteAttachments(tx: Executor, condition: SQL | undefined): Promise<void> {
  const rows = await tx
    .delete(attachments)
    .where(condition)
    .returning({ storageKey: attachments.storageKey, thumbnailKey: attachments.thumbnailKey });
  const storageKeys = rows
    .flatMap(row => [row.storageKey, row.thumbnailKey])
    .filter(key => key !== null);
  if (storageKeys.length > 0) await enqueueJob(tx, deleteFilesJob, { storageKeys });
}

export const sweepUploadsJob: Job = {
  name: 'sweep_uploads',
  schedule: '17 * * * *',
  run({ db, clock }) {
    const cutoff = new Date(clock.now().getTime() - UNCLAIMED_LIFETIME_MS);
    const isExpired = and(isNull(attachments.usage), lt(attachments.uploadStartedAt, cutoff));
    return db.transaction(tx => deleteAttachments(tx, isExpired));
  },
};
