/** Keeps chat files on the device, so that each is downloaded once and stays readable offline. */
import createLimiter from 'p-limit';
import type { AccountContext } from '../context';
import { createTransfers, type TransferControls } from '../downloads/transfers';
import type { TokenManager } from '../session/token-manager';
import { downloadMedia } from './media-download';
import { startMediaEviction } from './media-eviction';
import { buildMediaKey, buildMediaUrl, type MediaFile } from './media-file';

/** Leaves bandwidth, and some of a browser's six connections, for messages. */
const MAX_PARALLEL_THUMBNAILS = 3;
/** Covers the longest voice note. A larger file is streamed, so that it starts at once. */
const MAX_CACHED_PLAYBACK_BYTES = 2 * 2 ** 20;

export interface PlaybackSource {
  uri: string;
  /** Set if `uri` is on the server. */
  accessToken?: string;
}

/** The `load` methods resolve with null if cancelled, and reject with an `ApiError`. */
export interface MediaCache {
  /** Returns the local URI of a file that was found or loaded earlier. */
  peek(file: MediaFile): string | null;
  /** Resolves with the local URI, or null if the file is not on the device. */
  find(file: MediaFile): Promise<string | null>;
  /** Like `find`, but downloads a missing file once the server is reachable. */
  load(file: MediaFile): Promise<string | null>;
  loadForPlayback(file: MediaFile): Promise<PlaybackSource | null>;
  cancel(file: MediaFile): void;
}

export function openMediaCache(context: AccountContext, tokenManager: TokenManager): MediaCache {
  const { api, device } = context;
  const transfers = createTransfers<string | null>(context);
  const limitThumbnails = createLimiter(MAX_PARALLEL_THUMBNAILS);
  const entriesByKey = new Map<string, { file: MediaFile; uri: string | null }>();
  const cancelDownload = (file: MediaFile): void => transfers.cancel(buildMediaUrl(api, file));

  const eviction = startMediaEviction(context, key => {
    const entry = entriesByKey.get(key);
    entriesByKey.delete(key);
    if (entry) cancelDownload(entry.file);
  });

  async function findFile(file: MediaFile): Promise<string | null> {
    const key = buildMediaKey(file);
    eviction.track(key);
    const uri = await device.mediaStore.find(key, file.attachment.fileName);
    entriesByKey.set(key, { file, uri });
    return uri;
  }

  async function downloadFile(file: MediaFile, controls: TransferControls): Promise<string | null> {
    const key = buildMediaKey(file);
    const uri = await downloadMedia(context, file, await tokenManager.getAccessToken(), controls);
    if (eviction.isTracked(key) && !context.signal.aborted) {
      if (uri) entriesByKey.set(key, { file, uri });
      return uri;
    }
    // The message was deleted, or the account closed, while the last bytes were being written.
    await device.mediaStore.delete(key);
    return null;
  }

  async function loadFile(file: MediaFile): Promise<string | null> {
    return (
      (await findFile(file)) ??
      transfers.run(buildMediaUrl(api, file), controls =>
        file.variant === 'thumbnail'
          ? limitThumbnails(downloadFile, file, controls)
          : downloadFile(file, controls)
      )
    );
  }

  return {
    peek: file => entriesByKey.get(buildMediaKey(file))?.uri ?? null,
    find: findFile,
    load: loadFile,
    async loadForPlayback(file) {
      const isStreamed = file.attachment.sizeBytes > MAX_CACHED_PLAYBACK_BYTES;
      const uri = await (isStreamed ? findFile(file) : loadFile(file));
      if (uri) return { uri };
      if (!isStreamed) return null;
      return { uri: buildMediaUrl(api, file), accessToken: await tokenManager.getAccessToken() };
    },
    cancel: cancelDownload,
  };
}
