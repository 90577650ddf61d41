/** Cached chat files, in IndexedDB. */
import axios from 'axios';
import { clear, createStore, del, entries, get, set } from 'idb-keyval';
import type { MediaStore } from '@halaqa/client';
import { getObjectUrl, revokeAllObjectUrls, revokeObjectUrl } from './object-urls';

interface MediaRecord {
  blob: Blob;
  storedAtMs: number;
}

const records = createStore('halaqa-media', 'files');

export const browserMediaStore: MediaStore = {
  async list() {
    const stored = await entries<string, MediaRecord>(records);
    return stored.map(([key, { storedAtMs }]) => ({ key, storedAtMs }));
  },
  async find(key) {
    const record = await get<MediaRecord>(key, records);
    return record ? getObjectUrl(key, record.blob) : null;
  },
  async download(key, request) {
    const { data: blob } = await axios.get<Blob>(request.url, {
      responseType: 'blob',
      headers: { Authorization: `Bearer ${request.accessToken}` },
      signal: request.signal,
      onDownloadProgress: ({ loaded }) => request.onProgress(loaded),
    });
    // With a full disk, or in Safari's private mode, the file can still be shown from memory.
    await set(key, { blob, storedAtMs: Date.now() }, records).catch(() => undefined);
    return getObjectUrl(key, blob);
  },
  delete(key) {
    revokeObjectUrl(key);
    return del(key, records);
  },
  clear() {
    revokeAllObjectUrls();
    return clear(records);
  },
};
