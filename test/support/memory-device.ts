/** A device for the client under Node. Its storage outlives a client, as across an app restart. */
import { randomUUID } from 'node:crypto';

/** Android cannot read back a larger value. */
const MAX_VALUE_BYTES = 2 * 2 ** 20;

async function fetchContent({ url, accessToken, signal }) {
  const response = await fetch(url, {
    signal,
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  if (!response.ok) throw new Error(`Download failed with HTTP status ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

export function createMemoryDevice() {
  const values = new Map<string, string>();
  const blobsByUri = new Map<string, Blob>();
  const mediaByKey = new Map<string, { content: Buffer; storedAtMs: number }>();
  let downloads = [];
  let secret: string | null = null;

  return {
    values,
    listCopies: () => [...blobsByUri.keys()].filter(uri => uri.startsWith('copy:')),
    mediaByKey,
    listDownloads: () => downloads,
    /** Creates a file as a picker would return it. */
    createFile(
      fileName: string,
      content: string | Uint8Array,
      mimeType = 'application/octet-stream'
    ) {
      const uri = `picked:${randomUUID()}`;
      const blob = new Blob([content], { type: mimeType });
      blobsByUri.set(uri, blob);
      return { uri, fileName, mimeType, sizeBytes: blob.size };
    },

    getTimeZone: () => 'UTC',
    tokenVault: {
      read: async () => secret,
      write: async (value: string) => void (secret = value),
      clear: async () => void (secret = null),
    },
    storage: {
      getItem: async (key: string) => values.get(key) ?? null,
      async setItem(key: string, value: string) {
        if (Buffer.byteLength(value) > MAX_VALUE_BYTES)
          throw new Error(`Value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
        values.set(key, value);
      },
      removeItem: async (key: string) => void values.delete(key),
      getAllKeys: async () => [...values.keys()],
    },
    mediaStore: {
      list: async () => [...mediaByKey].map(([key, { storedAtMs }]) => ({ key, storedAtMs })),
      find: async (key: string) => (mediaByKey.has(key) ? `media:${key}` : null),
      async download(key: string, request) {
        mediaByKey.set(key, { content: await fetchContent(request), storedAtMs: Date.now() });
        return `media:${key}`;
      },
      delete: async (key: string) => void mediaByKey.delete(key),
      clear: async () => mediaByKey.clear(),
    },
    files: {
      async storeCopy(file) {
        const uri = `copy:${randomUUID()}`;
        blobsByUri.set(uri, blobsByUri.get(file.uri));
        return { ...file, uri };
      },
      deleteCopy: async file => void blobsByUri.delete(file.uri),
      readUploadPart: async file =>
        blobsByUri.get(file.uri) ?? Promise.reject(new Error(`No file ${file.uri}`)),
      resolveCopyUri: async (uri: string) => uri,
      async download({ roomId, fileName, ...request }) {
        const content = await fetchContent(request);
        downloads.push({ roomId, fileName, content });
      },
      async deleteDownloads(roomId?: string) {
        downloads = roomId ? downloads.filter(download => download.roomId !== roomId) : [];
      },
    },
  };
}
