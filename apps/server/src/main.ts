/** The production entry point. */
import { fileURLToPath } from 'node:url';
import { readEnvironmentSettings } from './config/read-settings';
import { openLog, serializeError } from './log';
import { startServer } from './server';

/** Below the 30 seconds that service managers commonly allow. */
const EXIT_TIMEOUT_MS = 28_000;

async function runServer(): Promise<void> {
  const settings = readEnvironmentSettings();
  const logger = openLog(settings.LOG_LEVEL);
  // Node's own report would print the whole error, query parameters included.
  process.on('uncaughtException', error => {
    logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });
  // graphile-worker does not await the query that records a job's result.
  process.on('unhandledRejection', error => logger.error({ err: error }, 'Unhandled rejection'));

  const browserAppDirectory = fileURLToPath(new URL('../../web/dist', import.meta.url));
  const server = await startServer({ settings, logger, browserAppDirectory });

  const signal = await new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  logger.info({ signal }, 'Server is draining');
  setTimeout(() => {
    logger.error(`Shutdown exceeded ${EXIT_TIMEOUT_MS} ms`);
    process.exit(1);
  }, EXIT_TIMEOUT_MS).unref();
  await server.close();
}

try {
  await runServer();
} catch (error) {
  console.error(`Halaqa cannot run. ${serializeError(error).message}`);
  process.exit(1);
}
