/** Finds the browser: `CHROMIUM_PATH`, then the PATH, then an installed Google Chrome. */
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'chromium.exe'];

export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
      .find(path => existsSync(path));
  return {
    args: ['--disable-quic', '--use-fake-device-for-media-stream'],
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
  };
}
