/** Starts, follows and cancels one download of the current room. */
import { selectDownload, type DownloadState } from '@halaqa/client';
import { useAccount, useAccountSelector } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useRoomId } from '../rooms/room-gate';

export interface DownloadControls {
  /** Undefined while the download is neither waiting nor running. */
  state: DownloadState | undefined;
  start: () => void;
  cancel: () => void;
}

export function useDownload(url: string, fileName: string, mimeType?: string): DownloadControls {
  const roomId = useRoomId();
  const { downloads } = useAccount();
  return {
    state: useAccountSelector(state => selectDownload(state, url)),
    start: useAction(() => downloads.start({ url, roomId, fileName, mimeType })).run,
    cancel: () => downloads.cancel(url),
  };
}
