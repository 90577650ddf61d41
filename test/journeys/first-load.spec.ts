import { createUser } from '../support/builders';
import { expect, test } from '../support/journey';

const SUPPORT_SCRIPT = '**/assets/support-screen-*.js';

test('a screen whose script fails to download offers a retry, and recovers', async ({
  server,
  openApp,
}) => {
  const app = await openApp({ user: await createUser(server) });
  const { page, t } = app;
  await page.route(SUPPORT_SCRIPT, route => route.abort());
  await page.goto(`${app.network.url}/app/support`);
  await expect(app.getButton(t('common.retry'))).toBeVisible();

  await page.unroute(SUPPORT_SCRIPT);

  await expect(page.getByRole('heading', { name: t('support.title') })).toBeVisible();
});

for (const encoding of ['br', 'gzip']) {
  test(`the script is served as ${encoding} and cacheable`, async ({ server, request }) => {
    const html = await (await request.get(`${server.url}/app/`)).text();
    const [scriptPath] = html.match(/\/app\/assets\/[^"]+\.js/);

    const response = await request.get(server.url + scriptPath, {
      headers: { 'Accept-Encoding': encoding },
    });

    expect(response.headers()).toMatchObject({
      'content-encoding': encoding,
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });
}
