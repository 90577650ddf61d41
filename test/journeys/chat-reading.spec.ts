import { createClass, insertMessages } from '../support/builders';
import { openChat } from '../support/chat-driver';
import { expect, LAPTOP, test } from '../support/journey';

test('the chat opens at the first unread message and marks only what is seen', async ({
  server,
  openApp,
}) => {
  const { teacher, student, room } = await createClass(server, { students: [{}] });
  await insertMessages(server, room.id, teacher.id, 200);
  const getUnreadCount = async () => (await student.get(`/rooms/${room.id}`)).unreadCount;
  const chat = await openChat(await openApp({ user: student }));

  await expect(chat.getText('New messages')).toBeInViewport();
  await expect(chat.getRow('Message 1')).toBeInViewport();
  await expect.poll(getUnreadCount).toBeLessThan(200);
  expect(await getUnreadCount()).toBeGreaterThan(175);
  await expect(chat.page.getByRole('img', { name: /^1[78]\d unread/ })).toBeVisible();

  await chat.pressButton('Go to the latest message');
  await expect(chat.getRow('Message 200')).toBeInViewport();
  await teacher.sendMessage(room.id, { text: 'One more' });
  await expect(chat.getRow('One more')).toBeInViewport();
  await expect.poll(getUnreadCount).toBe(0);
});

test('a catch-up stops at the first missed message', async ({ server, openApp }) => {
  const { teacher, student, room } = await createClass(server, { students: [{}] });
  await student.sendMessage(room.id, { text: 'Back soon' });
  const chat = await openChat(await openApp({ user: student }));
  await expect(chat.getRow('Back soon')).toBeVisible();

  await insertMessages(server, room.id, teacher.id, 60);
  await teacher.sendMessage(room.id);

  await expect(chat.getButton('Go to the latest message')).toBeVisible();
  await expect(chat.getText('New messages')).toBeInViewport();
  await expect(chat.getRow('Message 1')).toBeInViewport();
});

test('the list follows a burst of messages to its end', async ({ server, openApp }) => {
  const { teacher, student, room } = await createClass(server, { students: [{}] });
  await insertMessages(server, room.id, student.id, 30);
  const chat = await openChat(await openApp({ user: student }));
  await teacher.sendMessage(room.id, { text: 'Line 0' });
  await expect(chat.getRow('Line 0')).toBeInViewport();

  for (let lineNumber = 1; lineNumber <= 30; lineNumber += 1) {
    await teacher.sendMessage(room.id, { text: `Line ${lineNumber}` });
  }

  await expect(chat.getRow('Line 30')).toBeInViewport();
  await expect.poll(async () => (await student.get(`/rooms/${room.id}`)).unreadCount).toBe(0);
});

test('a new message does not move a reader who has scrolled up', async ({ server, openApp }) => {
  const { teacher, student, room } = await createClass(server, { students: [{}] });
  await insertMessages(server, room.id, student.id, 30);
  const { page, ...chat } = await openChat(await openApp({ user: student, ...LAPTOP }));
  await chat.getRow('Message 30').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(chat.getRow('Message 1')).toBeInViewport({ timeout: 2000 });
  }).toPass();

  await teacher.sendMessage(room.id);

  await expect(
    page.getByTestId('main-pane').getByRole('img', { name: '1 unread message' })
  ).toBeVisible();
  await expect(chat.getRow('Message 1')).toBeInViewport();
});

test('a pin far back opens in place, and only sending leaves it', async ({ server, openApp }) => {
  const { teacher, student, room } = await createClass(server, { students: [{}] });
  await insertMessages(server, room.id, student.id, 100);
  const rules = await student.sendMessage(room.id, { text: 'Room rules' });
  await teacher.put(`/messages/${rules.id}/pin`);
  await insertMessages(server, room.id, student.id, 2000);
  const chat = await openChat(await openApp({ user: student }));

  await chat.pressButton('Pinned: Room rules');
  await expect(chat.getRow('Room rules')).toBeInViewport();
  await teacher.sendMessage(room.id);
  await expect(chat.page.getByRole('img', { name: '1 unread message' })).toBeVisible();
  await expect(chat.getRow('Room rules')).toBeInViewport();

  await chat.sendText('Understood');
  await expect(chat.getRow('Understood')).toBeInViewport();
});

test('links open and text is copied', async ({ server, openApp }) => {
  const { teacher, room } = await createClass(server, { students: [] });
  const url = `${server.url}/health`;
  await teacher.sendMessage(room.id, { text: `Slides: ${url}.` });
  await teacher.sendMessage(room.id, { text: 'Hall B12' });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const { page, ...chat } = await openChat(await openApp({ user: teacher, permissions }));

  await chat.chooseMessageAction('Hall B12', 'Copy text');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Hall B12');

  const openedPage = page.context().waitForEvent('page');
  await page.getByRole('link', { name: url, exact: true }).click();
  await expect(await openedPage).toHaveURL(url);
});

test('each message takes its direction from its own text', async ({ server, openApp }) => {
  const { teacher, student, room } = await createClass(server, { students: [{ language: 'ar' }] });
  const englishChat = await openChat(await openApp({ user: teacher }));
  const arabicChat = await openChat(await openApp({ user: student }));
  for (const [chat, text, expectedDirection] of [
    [englishChat, 'ارفع ملف PDF قبل الخميس', 'rtl'],
    [englishChat, 'PDF الواجب لا يفتح عندي', 'rtl'],
    [arabicChat, 'Is it due today?', 'ltr'],
  ]) {
    await teacher.sendMessage(room.id, { text });
    await expect(chat.getText(text)).toHaveCSS('direction', expectedDirection);
  }
});
