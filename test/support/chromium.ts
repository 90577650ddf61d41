/** Finds the browser: `CHROMIUM_PATH`, then the PATH, then an installed Google Chrome. */
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'chromium.exe'];

const DISABLED_FEATURES = [
  // Each window would load these parts of the browser's own interface in extra processes.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's, so it repeats what affects input or uses the network.
  'PaintHolding',
  'MediaRouter',
  'OptimizationHints',
  'Translate',
];

export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap((directory: string) => EXECUTABLE_NAMES.map(name => join(directory, name)))
      .find((path: string) => existsSync(path));
  return {
    args: [
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
  };
}
