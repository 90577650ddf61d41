import { createClass } from '../support/builders';
import { expect, test, type App } from '../support/journey';
import { releaseDelayedMails, sendAlert, waitForRegistration } from '../support/notifications';

/** Chromium discards a notification that is listed while it is still being shown. */
function serializeNotificationCalls() {
  const { showNotification } = ServiceWorkerRegistration.prototype;
  ServiceWorkerRegistration.prototype.showNotification = function (...args) {
    return navigator.locks.request('notifications', () => showNotification.apply(this, args));
  };
}

/** The notifications that the browser is displaying, as "title | body". */
function listNotifications({ page }: App) {
  return page.evaluate(async () => {
    const registrations = await navigator.serviceWorker.getRegistrations();
    const lists = await navigator.locks.request('notifications', () =>
      Promise.all(registrations.map(item => item.getNotifications()))
    );
    return lists.flat().map(({ title, body }) => `${title} | ${body}`.replace(/\p{Cf}/gu, ''));
  });
}

/** A test cannot press the system's notification, so it dispatches the event in the worker. */
async function pressNotification({ page }: App) {
  const workers = page.context().serviceWorkers();
  const worker = workers.find(item => item.url().includes('notification-worker'));
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    const event = new NotificationEvent('notificationclick', { notification });
    // Only a trusted event may extend its lifetime or focus a window.
    event.waitUntil = work => work.catch(() => undefined);
    self.dispatchEvent(event);
  });
}

async function openStudentApp(server, openApp, student, permissions = ['notifications']) {
  const app = await openApp({ user: student, permissions, serviceWorkers: 'allow' });
  await app.page.evaluate(serializeNotificationCalls);
  await expect(app.getText('Statistics')).toBeVisible();
  await waitForRegistration(server, student);
  return app;
}

for (const language of ['en', 'ar']) {
  test(`an alert notifies a student outside the room, and opens its banner (${language})`, async ({
    server,
    openApp,
  }) => {
    const { teacher, student, room } = await createClass(server, { students: [{ language }] });
    const app = await openStudentApp(server, openApp, student);
    const headline = app.t('alerts.presets.deadline_reminder');

    await sendAlert(teacher, room.id, { note: 'Lab 3 closes tonight' });
    await expect
      .poll(() => listNotifications(app))
      .toEqual([`Statistics | ${headline}\nLab 3 closes tonight`]);

    await pressNotification(app);
    await expect(app.page).toHaveURL(new RegExp(`/app/rooms/${room.id}$`));
    await expect(app.page.getByText(headline).filter({ visible: true })).toBeVisible();
    await expect.poll(() => listNotifications(app)).toEqual([]);
  });
}

test('chat is grouped per room under aliases, and a deleted message is withdrawn', async ({
  server,
  openApp,
}) => {
  const { student, classmate, room } = await createClass(server);
  const app = await openStudentApp(server, openApp, student);
  await classmate.sendMessage(room.id, { text: 'First' });
  const { id } = await classmate.sendMessage(room.id, { text: 'Second' });
  await expect
    .poll(() => listNotifications(app))
    .toEqual([`Statistics (2 new messages) | ${classmate.alias}: Second`]);

  await classmate.delete(`/messages/${id}`);
  await expect.poll(() => listNotifications(app)).toEqual([]);
});

test('a catch-up gives one summary', async ({ server, openApp }) => {
  const { teacher, student, room } = await createClass(server, { students: [{}] });
  const app = await openStudentApp(server, openApp, student);
  app.network.goOffline();
  const sender = await teacher.connect();
  await Promise.all(Array.from({ length: 50 }, () => sender.sendMessage(room.id)));
  app.network.goOnline();
  await expect.poll(() => listNotifications(app)).toEqual(['Statistics | 50 new messages']);
});

test('an open chat in a hidden tab is notified', async ({ server, openApp }) => {
  const { teacher, student, room } = await createClass(server, { students: [{}] });
  const app = await openStudentApp(server, openApp, student);
  await app.openItem('Statistics');
  await expect(app.getField(app.t('composer.placeholder'))).toBeVisible();
  await app.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  // The first message may reach the server before the tab's `room:leave`.
  await expect(async () => {
    await teacher.sendMessage(room.id);
    expect(await listNotifications(app)).toHaveLength(1);
  }).toPass();
});

test('an assignment that was announced in the open app is not mailed', async ({
  server,
  openApp,
}) => {
  const { student, classmate, createAssignment } = await createClass(server);
  const app = await openStudentApp(server, openApp, student);
  const seenResponse = app.page.waitForResponse('**/notifications/seen');
  await createAssignment();
  await seenResponse;
  await releaseDelayedMails(server);
  const mailCounts = [student, classmate].map(
    ({ email }) => server.mailbox.listMails(email).length
  );
  expect(mailCounts).toEqual([0, 1]);
});

test('the switches mute a room, and turn mail and notifications off', async ({
  server,
  openApp,
}) => {
  const { student, room } = await createClass(server, { students: [{}] });
  const app = await openStudentApp(server, openApp, student);
  async function toggleSwitch(key: string, checked: boolean) {
    const control = app.page.getByRole('switch', { name: app.t(`notifications.settings.${key}`) });
    await expect(control).toBeChecked({ checked: !checked });
    await control.click();
    await expect(control).toBeChecked({ checked });
  }

  await app.openTab(app.t('profile.title'));
  await toggleSwitch('mail', false);
  await toggleSwitch('enabled', false);
  await app.page.goto(`${app.network.url}/app/rooms/${room.id}/info`);
  await toggleSwitch('mute', true);

  expect(await student.get('/me/notification-mail')).toEqual({ enabled: false });
  expect(await student.get('/me')).toMatchObject({ pushEnabled: false });
  expect(await student.get(`/rooms/${room.id}`)).toMatchObject({ muted: true });
});

test('Profile explains a denied permission', async ({ server, openApp }) => {
  const { student } = await createClass(server, { students: [{}] });
  const app = await openStudentApp(server, openApp, student, []);
  await app.openTab(app.t('profile.title'));
  await expect(app.getText(app.t('notifications.settings.deniedInBrowser'))).toBeVisible();
});
