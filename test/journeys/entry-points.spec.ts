import { relative } from 'node:path';
import { buildWithPushService } from '../support/build-browser-app';
import { createClass } from '../support/builders';
import { createAppDriver, expect, PHONE, test } from '../support/journey';
import { sendAlert, waitForRegistration } from '../support/notifications';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer | undefined;
test.use({ ...PHONE, locale: 'en' });
test.afterEach(async ({ page }) => {
  await page.close();
  await server?.close();
});

/** Builds the app with one `PUSH_SERVICE` value, serves it, and signs a student in. */
async function openBuild(page, pushService: string) {
  const browserAppDirectory = test.info().outputPath('app');
  const { output } = await buildWithPushService(pushService, browserAppDirectory);
  const modulePaths = output.flatMap(chunk => chunk.moduleIds ?? []).map(id => relative('.', id));
  server = await startTestServer({ browserAppDirectory });
  const group = await createClass(server, { students: [{}] });
  const app = createAppDriver(page, 'en');
  await page.goto(`${server.url}/app/`);
  await app.signIn(group.student);
  await expect(app.getText('Statistics')).toBeVisible();
  await waitForRegistration(server, group.student);
  return { ...group, app, modulePaths };
}

test('the plain entry point bundles no stand-in, and shows notices inside the app', async ({
  page,
}) => {
  const { teacher, room, app, modulePaths } = await openBuild(page, 'none');
  expect(modulePaths).toContain('apps/web/src/main.ts');
  expect(modulePaths.filter(path => /^(dev|test)\//.test(path))).toEqual([]);

  await app.openTab(app.t('profile.title'));
  await expect(app.getText(app.t('notifications.settings.inAppOnly'))).toBeVisible();
  // A toast is brief, so a slow machine may need another.
  await expect(async () => {
    await sendAlert(teacher, room.id);
    await page.getByRole('status').getByText('Deadline reminder').click({ timeout: 5000 });
  }).toPass();
  await expect(page).toHaveURL(new RegExp(`/app/rooms/${room.id}$`));
});

test('the scripted entry point opens the target of a scripted press', async ({ page }) => {
  const { createAssignment, app } = await openBuild(page, 'scripted');
  await createAssignment();
  await page.waitForFunction(() => globalThis.pushService.notices.length > 0);
  await page.evaluate(() => {
    const { notices, emitEvent } = globalThis.pushService;
    emitEvent({ type: 'pressed', target: notices[0].target });
  });
  await expect(app.getText('Solve every problem.')).toBeVisible();
});
