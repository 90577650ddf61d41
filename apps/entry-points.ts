/** Chooses each app's entry point from the `PUSH_SERVICE` setting, for every build tool. */
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseEnv } from 'node:util';

const ROOT_URL = new URL('..', import.meta.url);

const ENTRY_POINTS = new Map([
  ['none', { browser: 'apps/web/src/main.ts', phone: 'apps/mobile/src/main.ts' }],
  ['local', { browser: 'dev/push/browser-main.ts', phone: 'dev/push/phone-main.ts' }],
  ['scripted', { browser: 'test/push/browser-main.ts', phone: 'test/push/phone-main.ts' }],
]);

function readEnvFile(): NodeJS.Dict<string> {
  const url = new URL('.env', ROOT_URL);
  return existsSync(url) ? { ...parseEnv(readFileSync(url, 'utf8')) } : {};
}

/** Returns an absolute path. The environment takes precedence over the root `.env` file. */
export function resolveEntryPoint(
  app: 'browser' | 'phone',
  purpose: 'development' | 'release'
): string {
  const environment: NodeJS.Dict<string> = process.env;
  const defaultValue = purpose === 'development' ? 'local' : 'none';
  const value = environment.PUSH_SERVICE || readEnvFile().PUSH_SERVICE || defaultValue;
  const paths = ENTRY_POINTS.get(value.trim().toLowerCase());
  if (!paths) {
    const validValues = [...ENTRY_POINTS.keys()].join(', ');
    throw new Error(`PUSH_SERVICE must be one of ${validValues}; received "${value}"`);
  }
  return fileURLToPath(new URL(paths[app], ROOT_URL));
}
