/** Connects components to the media cache. `file` must keep its identity between renders. */
import { useEffect, useMemo, useState } from 'react';
import {
  buildMediaUrl,
  selectConnectionStatus,
  selectDownload,
  type MediaFile,
} from '@halaqa/client';
import type { DownloadState } from '@halaqa/client';
import { useAccount, useAccountSelector, useDevice } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';

export function useMediaDownload(file: MediaFile): DownloadState | undefined {
  const { api } = useAccount();
  const url = useMemo(() => buildMediaUrl(api, file), [api, file]);
  return useAccountSelector(state => selectDownload(state, url));
}

export function getDownloadFraction(download: DownloadState): number {
  return download.status === 'running' ? download.receivedBytes / download.sizeBytes : 0;
}

/** The chat and the Files view can wait for one download, so only the last consumer cancels it. */
const consumerCountsByUrl = new Map<string, number>();

function changeConsumerCount(url: string, change: 1 | -1): number {
  const count = (consumerCountsByUrl.get(url) ?? 0) + change;
  if (count === 0) consumerCountsByUrl.delete(url);
  else consumerCountsByUrl.set(url, count);
  return count;
}

interface LoadedMedia {
  uri: string | null;
  hasFailed: boolean;
  retry: () => void;
}

/** Loads `file` while the component is mounted. A failed load starts again after a reconnection. */
export function useLoadedMedia(file: MediaFile | null): LoadedMedia {
  const { api, media } = useAccount();
  const [uri, setUri] = useState(() => file && media.peek(file));
  const [hasFailed, setHasFailed] = useState(false);
  const isOnline = useAccountSelector(state => selectConnectionStatus(state) === 'online');
  if (hasFailed && !isOnline) setHasFailed(false);

  useEffect(() => {
    if (!file || hasFailed) return undefined;
    const url = buildMediaUrl(api, file);
    changeConsumerCount(url, 1);
    media.load(file).then(
      loadedUri => loadedUri && setUri(loadedUri),
      () => setHasFailed(true)
    );
    return () => {
      if (changeConsumerCount(url, -1) === 0) media.cancel(file);
    };
  }, [api, media, file, hasFailed]);

  return { uri, hasFailed, retry: () => setHasFailed(false) };
}

export type FileAction = 'openFile' | 'saveFile' | 'shareFile';

interface FileActions {
  isCached: boolean;
  /** Downloads the file if needed, then hands it to the platform. */
  run: (action: FileAction) => void;
  cancel: () => void;
}

export function useFileActions(file: MediaFile, showError?: (text: string) => void): FileActions {
  const device = useDevice();
  const { media } = useAccount();
  const [uri, setUri] = useState(() => media.peek(file));
  const isDownloading = useMediaDownload(file) !== undefined;
  useEffect(() => {
    if (!isDownloading) media.find(file).then(setUri, () => setUri(null));
  }, [media, file, isDownloading]);

  const { run } = useAction(async (action: FileAction) => {
    const loadedUri = await media.load(file);
    if (loadedUri) await device[action]({ ...file.attachment, uri: loadedUri });
  }, showError);
  return { isCached: uri !== null, run, cancel: () => media.cancel(file) };
}
