import { getChromiumLaunchOptions } from '../support/chromium';
import { expect, test } from '../support/journey';

test('Chromium finds the app installable', async ({ playwright, server }, testInfo) => {
  // An ordinary context is incognito, where nothing is installable.
  const context = await playwright.chromium.launchPersistentContext(
    testInfo.outputPath('profile'),
    getChromiumLaunchOptions()
  );
  try {
    const [page] = context.pages();
    const devTools = await context.newCDPSession(page);
    const listErrorIds = async () => {
      const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
      return installabilityErrors.map(({ errorId }) => errorId);
    };

    await page.goto(`${server.url}/health`);
    expect(await listErrorIds(), 'a page without a manifest').toContain('no-manifest');
    await page.goto(`${server.url}/app/`);
    expect(await listErrorIds()).toEqual([]);
  } finally {
    await context.close();
  }
});

test('every icon that the page and its manifest name is served as an image', async ({
  openApp,
}) => {
  const { page } = await openApp();
  const listLinks = selector =>
    page.locator(selector).evaluateAll(links => links.map(link => link.href));
  const [manifestUrl] = await listLinks('link[rel=manifest]');
  const { icons } = await (await page.request.get(manifestUrl)).json();
  const iconUrls = [
    ...(await listLinks('link[rel$=icon]')),
    ...icons.map(({ src }) => new URL(src, manifestUrl).href),
  ];

  expect(iconUrls).toHaveLength(6);
  for (const url of iconUrls) {
    expect((await page.request.get(url)).headers()['content-type'], url).toMatch(/^image\//);
  }
});
