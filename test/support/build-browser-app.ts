/** Builds the browser app for the journeys. */
import { fileURLToPath } from 'node:url';
import { build } from 'vite';

export const BROWSER_APP_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));

export async function buildWithPushService(pushService: string, outputDirectory: string) {
  process.env.PUSH_SERVICE = pushService;
  return build({
    root: fileURLToPath(new URL('../../apps/web', import.meta.url)),
    logLevel: 'warn',
    build: { outDir: outputDirectory, emptyOutDir: true },
  });
}

/** The build that journeys share has the entry point that `.env.example` chooses. */
export default async function buildBrowserApp() {
  await buildWithPushService('local', BROWSER_APP_DIRECTORY);
}
