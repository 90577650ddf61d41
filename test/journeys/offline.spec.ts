import type { Page } from '@playwright/test';
import { createClass } from '../support/builders';
import { createAppDriver, expect, test, type App } from '../support/journey';

/** Returns all of the app's stored values as one text. */
function readStorage(page: Page) {
  return page.evaluate(async () => {
    const getResult = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('halaqa'));
    return String(await getResult(database.transaction('values').objectStore('values').getAll()));
  });
}

async function openSecondTab({ page }: App) {
  const tab = createAppDriver(await page.context().newPage(), 'en');
  await tab.page.goto(page.url());
  return tab;
}

test('a text sent offline is pending, survives a reload and is sent on reconnecting', async ({
  server,
  openApp,
}) => {
  const { teacher, student, room, createAssignment } = await createClass(server, {
    students: [{}],
  });
  await teacher.sendMessage(room.id, { text: 'Read chapter 2' });
  await createAssignment();
  const app = await openApp({ user: student, serviceWorkers: 'allow' });
  const { page, t } = app;
  const pendingLabel = app.getText(t('chat.sendStates.pending'));
  await app.openItem(room.title);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await expect.poll(() => readStorage(page)).toContain('Read chapter 2');

  await test.step('the text shows as pending under the offline notice', async () => {
    app.network.goOffline();
    await expect(app.getText(t('connection.offline'))).toBeVisible();
    await app.sendText('Which pages?');
    await expect(pendingLabel).toBeVisible();
    await expect(app.getText(t('connection.pendingCount', { count: 1 }))).toBeVisible();
  });

  await test.step('a reload without the server shows the chat and the assignments', async () => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Network.clearBrowserCache');
    await page.reload();
    await expect(app.getText('Read chapter 2')).toBeVisible();
    await expect(pendingLabel).toBeVisible();
    const listFontStatuses = () =>
      page.evaluate(() => [...document.fonts].map(font => font.status));
    await expect.poll(listFontStatuses).toEqual(['loaded', 'loaded']);
    await app.pressButton(t('assignments.title'));
    await expect(app.getText('Exercise 1')).toBeVisible();
    await app.pressButton(t('common.back'));
  });

  await test.step('the text is sent unaided once the server is back', async () => {
    app.network.goOnline();
    await expect(app.getText(t('connection.offline'))).toBeHidden();
    await expect(pendingLabel).toBeHidden();
    await expect(app.getText('Which pages?')).toHaveCount(1);
    const { items } = await teacher.get(`/rooms/${room.id}/messages`);
    expect(items.filter(message => message.senderId === student.id)).toMatchObject([
      { text: 'Which pages?' },
    ]);
  });
});

test('a tab sends what another tab queued before it closed', async ({ server, openApp }) => {
  const { teacher, student, room } = await createClass(server, { students: [{}] });
  const firstTab = await openApp({ user: student });
  await firstTab.openItem(room.title);
  await firstTab.page.waitForURL(new RegExp(room.id));
  const secondTab = await openSecondTab(firstTab);
  await expect(secondTab.getField(secondTab.t('composer.placeholder'))).toBeVisible();
  firstTab.network.goOffline();
  await firstTab.sendText('First');
  await expect(secondTab.getText('First')).toBeVisible();
  await firstTab.page.close();
  await secondTab.sendText('Second');

  firstTab.network.goOnline();
  await expect
    .poll(() => teacher.get(`/rooms/${room.id}/messages`))
    .toMatchObject({ items: [{ text: 'First' }, { text: 'Second' }] });
});

test('a sign-out made offline holds in every tab and later reaches the server', async ({
  server,
  openApp,
}) => {
  const { student, room } = await createClass(server, { students: [{}] });
  const app = await openApp({ user: student, serviceWorkers: 'allow' });
  const { page, t } = app;
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const secondTab = await openSecondTab(app);
  await expect(secondTab.getText(room.title)).toBeVisible();
  app.network.goOffline();
  await app.openTab(t('profile.title'));
  await app.pressButton(t('profile.signOut'));
  await app.pressSheetButton(t('profile.signOut'));
  await expect(secondTab.getButton(t('accounts.createAccount'))).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(student.id);
  expect(await page.context().cookies()).toHaveLength(1);

  app.network.goOnline();
  await expect.poll(() => page.context().cookies()).toEqual([]);
});
