/** The services that routes, socket handlers and jobs work with. */
import type { Logger } from 'pino';
import type { Keys } from './config/keys';
import type { Settings } from './config/settings-schema';
import type { Database } from './db/database';
import type { RateLimits } from './limits/rate-limits';
import type { Mailer } from './mail/mailer';
import type { SocketServer } from './realtime/socket-route';
import type { FileStore } from './storage/file-store';

export interface Clock {
  now(): Date;
}

export interface ServerContext {
  settings: Settings;
  keys: Keys;
  logger: Logger;
  db: Database;
  io: SocketServer;
  rateLimits: RateLimits;
  clock: Clock;
  mailer: Mailer;
  fileStore: FileStore;
}
