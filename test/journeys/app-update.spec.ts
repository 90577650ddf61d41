import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BROWSER_APP_DIRECTORY } from '../support/build-browser-app';
import { expect, test } from '../support/journey';
import { startTestServer } from '../support/test-server';

const NEW_RELEASE_MARKER = 'meta[name="new-release"]';

async function replaceInFile(path: string, pattern: string | RegExp, replacement: string) {
  await writeFile(path, (await readFile(path, 'utf8')).replace(pattern, replacement));
}

async function deployNewRelease(directory: string) {
  await replaceInFile(join(directory, 'index.html'), '</head>', '<meta name="new-release"></head>');
  await replaceInFile(join(directory, 'sw.js'), /url:"index\.html",revision:"/, '$&new-');
}

test('a new release takes over at a reload, once no other tab is open', async ({
  context,
  page,
}, testInfo) => {
  const browserAppDirectory = testInfo.outputPath('app');
  await cp(BROWSER_APP_DIRECTORY, browserAppDirectory, { recursive: true });
  const server = await startTestServer({ browserAppDirectory });
  const isUpdateWaiting = () =>
    page.evaluate(async () => {
      const registration = await navigator.serviceWorker.ready;
      await registration.update();
      return registration.waiting !== null;
    });
  const countOpenTabs = () =>
    page.evaluate(async () => (await navigator.locks.query()).held.length);
  try {
    await page.goto(`${server.url}/app/`);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const otherPage = await context.newPage();
    await otherPage.goto(page.url());
    await expect.poll(countOpenTabs).toBe(2);
    await deployNewRelease(browserAppDirectory);
    await expect.poll(isUpdateWaiting).toBe(true);

    await page.reload();
    expect(await isUpdateWaiting()).toBe(true);
    await expect(page.locator(NEW_RELEASE_MARKER)).toHaveCount(0);

    await otherPage.close();
    await expect.poll(countOpenTabs).toBe(1);
    await page.reload({ waitUntil: 'commit' });
    await expect(page.locator(NEW_RELEASE_MARKER)).toHaveCount(1);
  } finally {
    await server.close();
  }
});
