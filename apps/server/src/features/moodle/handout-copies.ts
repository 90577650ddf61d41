/** Copies an assignment's files from Moodle, as unclaimed uploads of the session's user. */
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer as readBuffer } from 'node:stream/consumers';
import { LIMITS } from '@halaqa/contract';
import { downloadFile, hasFault, type MoodleFile } from '@halaqa/moodle';
import type { ServerContext } from '../../context';
import { takeSingleRow } from '../../db/database';
import { resolveMimeType } from '../attachments/media-types';
import { attachments } from '../attachments/tables';
import { fitName } from './imported-text';
import type { UserSession } from './moodle-access';
import type { MoodleImportRow } from './tables';

/** Returns the attachment's id, or null if the file cannot be a handout or was not received. */
async function copyFile(
  { db, fileStore, clock, logger }: ServerContext,
  session: UserSession,
  file: MoodleFile
): Promise<string | null> {
  if (file.sizeBytes === 0 || file.sizeBytes > LIMITS.maxFileBytes) return null;
  let content: Buffer;
  try {
    content = await readBuffer((await downloadFile(session, file, LIMITS.maxFileBytes)).content);
  } catch (error) {
    if (!hasFault(error, 'refused', 'too_large', 'invalid_response')) throw error;
    logger.warn({ err: error }, 'Moodle handout was not copied');
    return null;
  }
  const values = {
    ownerId: session.userId,
    storageKey: randomUUID(),
    fileName: fitName(file.fileName, LIMITS.fileNameLength.max),
    mimeType: await resolveMimeType(content, file.mimeType),
    sizeBytes: content.length,
    purpose: 'file',
    uploadStartedAt: clock.now(),
  } as const;
  // The row comes first, so that the sweep of unclaimed uploads covers any later failure.
  const { id } = takeSingleRow(await db.insert(attachments).values(values).returning());
  await fileStore.write(values.storageKey, Readable.from(content));
  return id;
}

/** Reuses the copies in `previous` of the files that have not changed. */
export async function copyHandouts(
  context: ServerContext,
  session: UserSession,
  files: MoodleFile[],
  previous: MoodleImportRow['handouts'] = {}
): Promise<MoodleImportRow['handouts']> {
  const handouts: MoodleImportRow['handouts'] = {};
  for (const file of files) {
    const key = [file.url, file.modifiedAtMs, file.sizeBytes].join(' ');
    const isFull = Object.values(handouts).filter(Boolean).length >= LIMITS.maxHandoutFiles;
    handouts[key] = isFull ? null : (previous[key] ?? (await copyFile(context, session, file)));
  }
  return handouts;
}
