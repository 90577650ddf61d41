/**
 * Cuts off running downloads whose caller has lost access. It reads the database, so it works
 * whichever node or command made the change, and also while Redis is down.
 */
import type { ServerResponse } from 'node:http';
import { hasErrorCode } from '@halaqa/contract';
import type { ServerContext } from '../context';
import { startPeriodicTask, type PeriodicTask } from '../operations/periodic-task';
import { loadSubscriptions } from '../realtime/subscriptions';

const AUDIT_INTERVAL_MS = 500;

interface Download {
  sessionId: string;
  response: ServerResponse;
  /** Runs the route's access checks again, and rejects as the route would. */
  checkAccess(): Promise<unknown>;
  /** The caller's rooms at the last successful `checkAccess`. */
  checkedRoomIds?: string[];
}

export interface DownloadAuditor extends PeriodicTask {
  track(download: Download): void;
}

/** `roomIds` are the caller's current rooms, or undefined if the session has ended. */
async function hasAccess(download: Download, roomIds: string[] | undefined): Promise<boolean> {
  if (!roomIds) return false;
  if (download.checkedRoomIds?.every(roomId => roomIds.includes(roomId))) return true;
  try {
    await download.checkAccess();
    download.checkedRoomIds = roomIds;
    return true;
  } catch (error) {
    // After any other failure, the next audit checks again.
    return !hasErrorCode(error, 'not_found', 'forbidden', 'removed', 'room_deleted');
  }
}

export function startDownloadAuditor(context: ServerContext): DownloadAuditor {
  const runningDownloads = new Set<Download>();

  async function auditDownloads(): Promise<void> {
    const downloads = [...runningDownloads];
    if (downloads.length === 0) return;
    const sessionIds = downloads.map(download => download.sessionId);
    const subscriptions = await loadSubscriptions(context, sessionIds);
    for (const download of downloads) {
      if (!runningDownloads.has(download)) continue;
      const roomIds = subscriptions.get(download.sessionId)?.roomIds;
      if (!(await hasAccess(download, roomIds))) download.response.destroy();
    }
  }

  return {
    ...startPeriodicTask(context.logger, 'Download audit', AUDIT_INTERVAL_MS, auditDownloads),
    track(download) {
      if (download.response.destroyed) return;
      runningDownloads.add(download);
      download.response.once('close', () => runningDownloads.delete(download));
    },
  };
}
