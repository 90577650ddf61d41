import { expect, test } from '../support/journey';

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
