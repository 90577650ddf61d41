/** The outbox's private copies, in IndexedDB. */
import { createStore, del, get, set } from 'idb-keyval';
import { v4 as createUuid } from 'uuid';
import type { DeviceFiles, LocalFile } from '@halaqa/client';
import { downloadFile } from './download';
import { getObjectUrl, revokeObjectUrl } from './object-urls';

const COPY_URI_PREFIX = 'outbox:';
const copyStore = createStore('halaqa-outbox-files', 'files');

export function describeBrowserFile(file: File): LocalFile {
  return {
    uri: URL.createObjectURL(file),
    fileName: file.name,
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}

async function readBytes({ uri }: Pick<LocalFile, 'uri'>): Promise<ArrayBuffer> {
  if (!uri.startsWith(COPY_URI_PREFIX)) return (await fetch(uri)).arrayBuffer();
  const bytes = await get<ArrayBuffer>(uri, copyStore);
  if (!bytes) throw new Error(`File ${uri} does not exist`);
  return bytes;
}

export const browserFiles: DeviceFiles = {
  async storeCopy(file) {
    const uri = COPY_URI_PREFIX + createUuid();
    // Bytes are stored because a stored File may only refer to the original on disk.
    await set(uri, await readBytes(file), copyStore);
    return { ...file, uri };
  },
  deleteCopy({ uri }) {
    revokeObjectUrl(uri);
    return del(uri, copyStore);
  },
  resolveCopyUri: async uri => getObjectUrl(uri, new Blob([await readBytes({ uri })])),
  readUploadPart: async file => new Blob([await readBytes(file)], { type: file.mimeType }),
  download: downloadFile,
  // Downloads belong to the user's own folder; the app keeps no copies.
  deleteDownloads: () => Promise.resolve(),
};
