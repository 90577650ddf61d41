import { createClass, createUser } from '../support/builders';
import { openChat } from '../support/chat-driver';
import { expect, LAPTOP, test } from '../support/journey';

const NARROW_WINDOW = { width: 600, height: 800 };

async function openTwoRooms(server, openApp) {
  const people = await createClass(server, { students: [{}] });
  const algebra = await people.teacher.post('/rooms', { title: 'Algebra', visibility: 'closed' });
  const app = await openApp({ ...LAPTOP, user: people.teacher });
  const composer = app.getField(app.t('composer.placeholder'));
  return { ...people, algebra, app, page: app.page, composer };
}

test('rooms open beside the list, with back, forward and reload', async ({ server, openApp }) => {
  const { app, page, composer, room, algebra, student } = await openTwoRooms(server, openApp);
  const openRow = page.locator('[aria-current="page"]');
  await expect(app.getText('Choose a room')).toBeVisible();

  await app.openItem('Statistics');
  await composer.fill('A draft');
  await app.openItem('Algebra');
  await expect(openRow).toContainText('Algebra');
  await expect(page.locator('textarea')).toHaveCount(1);
  await expect(composer).toHaveValue('');
  await student.sendMessage(room.id);
  await expect(page).toHaveTitle('(1) Algebra · Halaqa');
  await app.openTab('Due');
  await expect(page).toHaveURL(/\/app\/due$/);

  await page.goBack();
  await expect(openRow).toContainText('Algebra');
  await page.goBack();
  await expect(page).toHaveTitle('Statistics · Halaqa');
  await expect(composer).toBeFocused();
  await page.keyboard.type(', continued');
  await expect(composer).toHaveValue('A draft, continued');
  await page.goForward();
  await expect(page).toHaveURL(new RegExp(`/app/rooms/${algebra.id}$`));
  await page.reload();
  await expect(openRow).toContainText('Algebra');
  await page.goBack();
  await expect(openRow).toContainText('Statistics');
});

test('the keyboard sends, breaks lines and closes, also in a narrow window', async ({
  server,
  openApp,
}) => {
  const { app, page, composer } = await openTwoRooms(server, openApp);
  await page.setViewportSize(NARROW_WINDOW);
  await expect(app.getText('Choose a room')).toBeHidden();
  const chat = await openChat(app);
  await expect(composer).toBeFocused();
  await expect(composer).toHaveCSS('outline', 'rgb(0, 107, 122) solid 2px');

  await page.keyboard.type('One');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('Two');
  await expect(composer).toHaveValue('One\nTwo');
  await page.keyboard.press('Enter');
  await expect(chat.getRow('One Two')).toBeVisible();
  await app.sendText('By mouse');
  await expect(composer).toBeFocused();

  await chat.chooseMessageAction('One Two', 'Reply');
  await app.pressButton(app.t('chat.roomMenu'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.getButton(app.t('chat.cancelReply'))).toBeVisible();
  await composer.press('Escape');
  await expect(app.getButton(app.t('chat.cancelReply'))).toBeHidden();
});

test('a form survives resizing, a visit to Profile and a language switch', async ({
  server,
  openApp,
}) => {
  const { app, page } = await openTwoRooms(server, openApp);
  await app.pressButton('New room');
  await app.fillField('Title', 'Geometry');

  await page.setViewportSize(NARROW_WINDOW);
  await expect(app.getButton('New room')).toBeHidden();
  await page.setViewportSize(LAPTOP.viewport);
  await app.openTab('Profile');
  await app.openTab('العربية');
  await expect(page).toHaveTitle(/حلقة$/);
  await page.goBack();
  await app.pressButton('English');

  await expect(app.getField('Title')).toHaveValue('Geometry');
});

test('the submissions table takes the width of the room list', async ({ server, openApp }) => {
  const { app, page, createAssignment } = await openTwoRooms(server, openApp);
  await createAssignment();
  await app.openItem('Statistics');
  await app.pressButton('Assignments');
  await page.getByTestId('main-pane').getByRole('button', { name: 'Exercise 1' }).click();

  await expect(app.getField(app.t('roster.search'))).toBeVisible();
  await expect(page.getByRole('navigation', { name: 'Rooms' })).toBeHidden();
});

test('the confirmation to return marks stays open while the window narrows', async ({
  server,
  openApp,
}) => {
  const { teacher, student, room, createAssignment } = await createClass(server, {
    students: [{}],
  });
  const { id } = await createAssignment();
  await student.submit(id);
  await teacher.put(`/assignments/${id}/marks/${student.id}`, { points: 7 });
  const path = `/app/rooms/${room.id}/assignments/${id}`;
  const app = await openApp({ ...LAPTOP, user: teacher, path });
  const returnLabel = app.t('marks.returnAll', { draftCount: 1 });
  await app.pressButton(returnLabel);

  await app.page.setViewportSize(NARROW_WINDOW);
  await expect(app.page.getByRole('table')).toBeHidden();
  await app.pressSheetButton(returnLabel);

  await expect(app.getText(app.t('marks.returned', { count: 1 }))).toBeVisible();
});

test("the rail keeps Profile selected on Profile's own screens", async ({ server, openApp }) => {
  const user = await createUser(server);
  const { page } = await openApp({ ...LAPTOP, user, path: '/app/profile/delete' });
  await expect(page.getByRole('tab', { name: 'Profile', selected: true })).toBeVisible();
});

test('a message queued offline asks for persistent storage', async ({ server, openApp }) => {
  const { app, page, composer } = await openTwoRooms(server, openApp);
  await app.openItem('Statistics');
  await composer.waitFor();
  await page.evaluate(() => {
    navigator.storage.persist = async () => (window.hasRequestedPersistence = true);
  });

  await page.context().setOffline(true);
  await app.sendText('From the train');

  await expect.poll(() => page.evaluate(() => window.hasRequestedPersistence)).toBe(true);
});
