/** Connects the services of a `ServerContext`, for the server and for the operator's commands. */
import type { Logger } from 'pino';
import { connectRedis, type RedisConnection } from './cluster/redis-connection';
import { deriveKeys } from './config/keys';
import type { Settings } from './config/settings-schema';
import type { Clock, ServerContext } from './context';
import { openDatabase } from './db/database';
import { journalFileWrites } from './features/file-writes/file-write-journal';
import { createRateLimits } from './limits/rate-limits';
import { openLog } from './log';
import type { Mailer } from './mail/mailer';
import { createSmtpMailer } from './mail/smtp-mailer';
import { createSocketServer } from './realtime/socket-server';
import { openDiskFileStore } from './storage/disk-file-store';
import type { FileStore } from './storage/file-store';

export interface ContextOptions {
  settings: Settings;
  mailer?: Mailer;
  fileStore?: FileStore;
  clock?: Clock;
  logger?: Logger;
}

interface OpenedContext {
  context: ServerContext;
  redis: RedisConnection | undefined;
  closeContext: () => Promise<void>;
}

async function openFileStore(settings: Settings): Promise<FileStore> {
  if (!settings.S3_ENDPOINT) return openDiskFileStore(settings.STORAGE_DIR);
  // The S3 client is large, so it is loaded only when needed.
  const { openS3FileStore } = await import('./storage/s3-file-store');
  return openS3FileStore(settings);
}

export async function openContext(options: ContextOptions): Promise<OpenedContext> {
  const { settings } = options;
  const logger = options.logger ?? openLog(settings.LOG_LEVEL);
  const clock = options.clock ?? { now: () => new Date() };
  const fileStore = options.fileStore ?? (await openFileStore(settings));
  const redis = await connectRedis(settings, logger);
  const db = openDatabase(settings.DATABASE_URL, logger);

  return {
    redis,
    context: {
      settings,
      logger,
      db,
      clock,
      io: createSocketServer(redis),
      keys: deriveKeys(settings.AUTH_SECRET),
      rateLimits: createRateLimits(redis),
      mailer: options.mailer ?? createSmtpMailer(settings),
      fileStore: journalFileWrites(fileStore, db, clock),
    },
    async closeContext() {
      await Promise.all([db.$client.end(), redis?.close()]);
    },
  };
}
