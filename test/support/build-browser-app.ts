/** Builds the browser app once for all journeys. */
import { fileURLToPath } from 'node:url';
import { build } from 'vite';

export const BROWSER_APP_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));

export default async function buildBrowserApp() {
  await build({
    root: fileURLToPath(new URL('../../apps/web', import.meta.url)),
    logLevel: 'warn',
    build: { outDir: BROWSER_APP_DIRECTORY, emptyOutDir: true },
  });
}
