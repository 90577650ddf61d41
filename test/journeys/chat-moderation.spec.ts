import sharp from 'sharp';
import { createClass, insertMessages } from '../support/builders';
import { openChat } from '../support/chat-driver';
import { expect, LAPTOP, test } from '../support/journey';

test('a fourth pin asks which one to replace', async ({ server, openApp }) => {
  const { teacher, room } = await createClass(server, { students: [] });
  await insertMessages(server, room.id, teacher.id, 4);
  const { items } = await teacher.get(`/rooms/${room.id}/messages`);
  for (const { id } of items.slice(0, 3)) await teacher.put(`/messages/${id}/pin`);
  const chat = await openChat(await openApp({ user: teacher }));

  await chat.longPressRow('Message 4');
  await chat.pressSheetButton('Pin');
  await expect(chat.getText('Replace a pinned message')).toBeVisible();
  await chat.pressSheetButton('Message 2');

  const pins = chat.page.getByRole('group', { name: 'Pinned messages' }).getByRole('button');
  await expect(pins).toHaveText(['Message 1', 'Message 3', 'Message 4']);
});

test("the teacher deletes a student's image for everyone", async ({ server, openApp }) => {
  const { teacher, student, room } = await createClass(server, { students: [{ language: 'ar' }] });
  const create = { width: 80, height: 60, channels: 3, background: 'teal' };
  const content = await sharp({ create }).png().toBuffer();
  const image = await student.upload({ name: 'a.png', content, fields: { purpose: 'chat_image' } });
  await student.sendMessage(room.id, { type: 'image', text: 'My cat', attachmentId: image.id });
  const teacherChat = await openChat(await openApp({ user: teacher, ...LAPTOP }));
  const studentChat = await openChat(await openApp({ user: student }));

  await teacherChat.getRow('My cat').getByText('My cat').click({ button: 'right' });
  await teacherChat.pressSheetButton('Delete');
  await teacherChat.pressSheetButton('Delete for everyone');

  await expect(teacherChat.getRow('Message removed')).toBeVisible();
  await expect(studentChat.getRow('حُذفت الرسالة')).toBeVisible();
  expect((await student.fetchResponse(`/attachments/${image.id}`)).status).toBe(404);
});

test('"Quiet please" can turn on teacher-only mode', async ({ server, openApp }) => {
  const { teacher, student } = await createClass(server, { students: [{ language: 'ar' }] });
  const teacherChat = await openChat(await openApp({ user: teacher }));
  const studentChat = await openChat(await openApp({ user: student }));
  const { t } = studentChat;

  await teacherChat.chooseRoomAction('Send alert');
  await teacherChat.fillField('Note (optional)', 'The quiz starts now');
  await teacherChat.page.getByRole('checkbox', { name: 'teacher-only mode' }).click();
  await teacherChat.pressSheetButton('Send alert');

  await expect(teacherChat.getRow('Quiet please')).toBeVisible();
  await expect(studentChat.getRow('الهدوء من فضلكم')).toContainText('The quiz starts now');
  await expect(studentChat.getText(t('restrictions.teacher_only'))).toBeVisible();

  await teacherChat.pressButton('Turn off');
  await expect(studentChat.getField(t('composer.placeholder'))).toBeVisible();
});

test('the teacher dismisses, suspends and deletes from reports', async ({ server, openApp }) => {
  const { teacher, student, classmate, room } = await createClass(server);
  const harmless = await classmate.sendMessage(room.id, { text: 'Good morning' });
  await classmate.sendMessage(room.id, { text: 'Essays for sale' });
  await student.post(`/messages/${harmless.id}/reports`);
  const teacherChat = await openChat(await openApp({ user: teacher }));
  const studentChat = await openChat(await openApp({ user: student }));

  await teacherChat.chooseRoomAction('Reported messages');
  await teacherChat.pressButton('Dismiss');
  await expect(teacherChat.getText('No reported messages')).toBeVisible();

  await studentChat.chooseMessageAction('Essays for sale', 'Report to the teacher');
  await studentChat.pressSheetButton('Send report');
  await teacherChat.pressButton('Suspend');
  await teacherChat.pressSheetButton('Suspend');
  await expect(teacherChat.getText('Suspended')).toBeVisible();

  await teacherChat.pressButton('Delete');
  await teacherChat.pressSheetButton('Delete for everyone');
  await expect(teacherChat.getText('No reported messages')).toBeVisible();
  await expect(studentChat.getRow('Message removed')).toBeVisible();
});
