/** Starts the HTTP API, the realtime server and the job runner. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Logger } from 'pino';
import { deriveKeys } from './config/keys';
import type { Settings } from './config/settings-schema';
import type { Clock, ServerContext } from './context';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { FEATURES } from './features';
import { createHttpApp } from './http/http-app';
import { startJobRunner } from './jobs/job-runner';
import { createRateLimits } from './limits/rate-limits';
import { openLog } from './log';
import type { Mailer } from './mail/mailer';
import { createSmtpMailer } from './mail/smtp-mailer';
import { createSocketServer, serveSockets } from './realtime/socket-server';
import { openDiskFileStore } from './storage/disk-file-store';
import type { FileStore } from './storage/file-store';

const IDLE_CONNECTION_TIMEOUT_MS = 120_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;

export interface ServerOptions {
  settings: Settings;
  mailer?: Mailer;
  fileStore?: FileStore;
  clock?: Clock;
  logger?: Logger;
  /** The built browser app, served at `/app/`. */
  browserAppDirectory?: string;
}

export interface RunningServer {
  url: string;
  /** Stops accepting work, lets running requests and jobs finish, and releases all resources. */
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings } = options;
  const logger = options.logger ?? openLog(settings.LOG_LEVEL);
  const db = openDatabase(settings.DATABASE_URL, logger);
  await migrateDatabase(db.$client);

  const context: ServerContext = {
    settings,
    logger,
    db,
    io: createSocketServer(),
    keys: deriveKeys(settings.AUTH_SECRET),
    rateLimits: createRateLimits(),
    clock: options.clock ?? { now: () => new Date() },
    mailer: options.mailer ?? createSmtpMailer(settings),
    fileStore: options.fileStore ?? (await openDiskFileStore(settings.STORAGE_DIR)),
  };

  const routes = FEATURES.flatMap(feature => feature.routes);
  const app = createHttpApp(context, routes, options.browserAppDirectory);
  const handleRequest = getRequestListener(app.fetch);
  // A transfer on a slow network may take any time; only a stalled connection times out.
  const httpServer = createServer({ requestTimeout: 0 }, (request, response) => {
    void handleRequest(request, response);
  });
  httpServer.setTimeout(IDLE_CONNECTION_TIMEOUT_MS);
  const socketRoutes = FEATURES.flatMap(feature => feature.createSocketRoutes?.(context) ?? []);
  const sockets = serveSockets(context, httpServer, socketRoutes);
  const jobs = FEATURES.flatMap(feature => feature.jobs ?? []);
  const jobRunner = await startJobRunner(context, jobs);

  await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');
  const { address, family, port } = httpServer.address() as AddressInfo;
  const url = `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
  logger.info({ url }, 'Server is listening');

  async function close(): Promise<void> {
    const timer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([sockets.close(), jobRunner.stop()]);
    clearTimeout(timer);
    await db.$client.end();
  }

  return { url, close };
}
