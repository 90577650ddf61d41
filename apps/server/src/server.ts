/** Starts the HTTP API, the realtime server and the job runner. */
import { migrateDatabase } from './db/migrate';
import { FEATURES } from './features';
import { startDownloadAuditor } from './http/download-auditor';
import { createHttpApp } from './http/http-app';
import { createHttpServer } from './http/http-server';
import { startJobRunner } from './jobs/job-runner';
import { openContext, type ContextOptions } from './open-context';
import { startMetrics } from './operations/metrics';
import { serveSockets } from './realtime/socket-server';

export interface ServerOptions extends ContextOptions {
  /** The built browser app, served at `/app/`. */
  browserAppDirectory?: string;
}

export interface RunningServer {
  url: string;
  /** Stops accepting work, lets running requests and jobs finish, and releases all resources. */
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, browserAppDirectory } = options;
  const { context, redis, closeContext } = await openContext(options);
  await migrateDatabase(context.db.$client);

  const metrics = await startMetrics(context, redis);
  const downloadAuditor = startDownloadAuditor(context);
  const routes = FEATURES.flatMap(feature => feature.routes);
  const app = createHttpApp(context, { routes, metrics, downloadAuditor, browserAppDirectory });
  const httpServer = createHttpServer(app.fetch);
  const socketRoutes = FEATURES.flatMap(feature => feature.createSocketRoutes?.(context) ?? []);
  const sockets = serveSockets(context, httpServer.nodeServer, {
    routes: socketRoutes,
    metrics,
    redis,
  });
  const jobs = FEATURES.flatMap(feature => feature.jobs ?? []);
  const jobRunner = await startJobRunner(context, jobs);

  const url = await httpServer.listen(settings.HOST, settings.PORT);
  context.logger.info({ url }, 'Server is listening');

  async function closeServer(): Promise<void> {
    await Promise.all([httpServer.close(), sockets.close(), jobRunner.stop(), metrics.close()]);
    await downloadAuditor.stop();
    await closeContext();
  }

  return { url, close: closeServer };
}
