/** Counts each file's failed uploads within one connection. */
import type { ApiError } from '@halaqa/contract';
import { isTransientError } from '../api/api-errors';
import type { Connection } from '../connection/connection';
import type { OutboxFile } from './outbox-entry';

/** A file that fails this often while the server is reachable is marked as failed. */
const MAX_UPLOAD_FAILURES = 3;

export interface UploadFailures {
  getCount: (file: OutboxFile) => number;
  /** Resolves with whether `error` is final for `file`. Otherwise the upload is repeated later. */
  recordFailure(file: OutboxFile, error: ApiError): Promise<boolean>;
}

export function trackUploadFailures(connection: Connection): UploadFailures {
  const countsByUri = new Map<string, number>();
  const getCount = (file: OutboxFile): number => countsByUri.get(file.uri) ?? 0;
  connection.on('connect', () => countsByUri.clear());

  return {
    getCount,
    async recordFailure(file, error) {
      if (error.code === 'rate_limited') return false;
      countsByUri.set(file.uri, getCount(file) + 1);
      const isFinal =
        !isTransientError(error) ||
        (getCount(file) >= MAX_UPLOAD_FAILURES && (await connection.checkLiveness()));
      if (isFinal) countsByUri.delete(file.uri);
      return isFinal;
    },
  };
}
