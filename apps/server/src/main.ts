/** The production entry point. */
import { fileURLToPath } from 'node:url';
import { readEnvironmentSettings } from './config/read-settings';
import { startServer } from './server';

try {
  const server = await startServer({
    settings: readEnvironmentSettings(),
    browserAppDirectory: fileURLToPath(new URL('../../web/dist', import.meta.url)),
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close());
  }
} catch (error) {
  console.error(
    `Halaqa failed to start. ${error instanceof Error ? error.message : String(error)}`
  );
  process.exit(1);
}
