/** Streams the latest submissions as one flat, uncompressed zip of known length. */
import type { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import { ApiError } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import type { AssignmentRow } from '../assignments/tables';
import type { AttachmentRow } from '../attachments/tables';
import { listNamedSubmissions, renameFiles } from './submission-files';

interface ZipEntry extends AttachmentRow {
  submittedAt: Date;
}

export interface SubmissionsZip {
  sizeBytes: number;
  openContent(): Promise<Readable>;
}

type OpenEntry = (entry: ZipEntry, callback: (error: unknown, content: Readable) => void) => void;

/** Adds the entries to `zip`, which opens one at a time, and resolves with the zip's length. */
function writeEntries(zip: ZipFile, entries: ZipEntry[], openEntry: OpenEntry): Promise<number> {
  for (const entry of entries) {
    const options = { size: entry.sizeBytes, mtime: entry.submittedAt, compress: false };
    zip.addReadStreamLazy(entry.fileName, options, callback => openEntry(entry, callback));
  }
  // yazl passes the length to this callback, although its type declaration omits the parameter.
  return new Promise(resolve => zip.end(undefined, resolve as () => void));
}

function streamZip({ fileStore, logger }: ServerContext, entries: ZipEntry[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  let currentContent: Readable | undefined;
  const abortZip = (error: Error): void => {
    logger.error({ err: error }, 'Reading a submitted file for a zip failed');
    output.destroy(error);
  };
  zip.on('error', abortZip);
  // A cancelled download would otherwise leave the current file open.
  output.on('close', () => currentContent?.destroy());

  void writeEntries(zip, entries, (entry, callback) => {
    fileStore.read(entry.storageKey).then(content => {
      currentContent = content.on('error', abortZip);
      if (output.destroyed) content.destroy();
      else callback(null, content);
    }, abortZip);
  });
  return output;
}

async function assertFilesStored(
  { fileStore, logger }: ServerContext,
  entries: ZipEntry[]
): Promise<void> {
  await Promise.all(
    entries.map(async ({ storageKey, sizeBytes }) => {
      const storedBytes = await fileStore.getSize(storageKey);
      if (storedBytes === sizeBytes) return;
      logger.error({ storageKey, sizeBytes, storedBytes }, 'Stored file is missing or incomplete');
      throw new ApiError('file_missing');
    })
  );
}

export async function prepareSubmissionsZip(
  context: ServerContext,
  assignment: AssignmentRow,
  timeZone: string
): Promise<SubmissionsZip> {
  const records = await listNamedSubmissions(context.db, assignment);
  if (records.length === 0) throw new ApiError('no_submissions');
  const entries = records.flatMap(record =>
    renameFiles(record, timeZone).map(file => ({ ...file, submittedAt: record.submittedAt }))
  );
  await assertFilesStored(context, entries);
  return {
    // The length depends only on names and sizes, so this zip never opens a file.
    sizeBytes: await writeEntries(new ZipFile(), entries, () => undefined),
    openContent: () => Promise.resolve(streamZip(context, entries)),
  };
}
