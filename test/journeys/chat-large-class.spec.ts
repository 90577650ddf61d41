import { createClass, insertMessages } from '../support/builders';
import { openChat } from '../support/chat-driver';
import { expect, test } from '../support/journey';
import { sendPhoto } from '../support/media-samples';

test('a swipe replies, and the quote follows its original', async ({ server, openApp }) => {
  const { teacher, student, room } = await createClass(server, { students: [{ language: 'ar' }] });
  const original = await teacher.sendMessage(room.id, { text: 'الاختبار يوم الأحد' });
  const chat = await openChat(await openApp({ user: student }));

  await chat.swipeRow(original.text, 100);
  await expect(chat.getButton(chat.t('chat.cancelReply'))).toBeVisible();
  await chat.sendText('في أي قاعة؟');
  const quote = chat.getRow('في أي قاعة؟').getByTestId('reply-quote');
  await expect(quote).toContainText(original.text);

  await teacher.delete(`/messages/${original.id}`);
  await expect(quote).toContainText('حُذفت الرسالة');
});

test('a recycled row acts on the message that it shows', async ({ server, openApp }) => {
  const { student, room } = await createClass(server, { students: [{}] });
  await insertMessages(server, room.id, student.id, 40);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const { page, ...chat } = await openChat(await openApp({ user: student, permissions }));
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await chat.getRow('Message 40').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(chat.getRow('Message 1')).toBeInViewport({ timeout: 2000 });
  }).toPass();

  await chat.chooseMessageAction('Message 2', 'Copy text');
  await expect.poll(readClipboard).toBe('Message 2');

  await chat.longPressRow('Message 3');
  await chat.pressSheetButton('Copy text');
  await expect.poll(readClipboard).toBe('Message 3');
});

test('a quote leads to an original that is far back', async ({ server, openApp }) => {
  const { teacher, room } = await createClass(server, { students: [] });
  const original = await teacher.sendMessage(room.id, { text: 'Bring a calculator' });
  await insertMessages(server, room.id, teacher.id, 500);
  await teacher.sendMessage(room.id, { text: 'As I said', replyToId: original.id });
  const chat = await openChat(await openApp({ user: teacher }));

  await chat.page.getByTestId('reply-quote').getByText(original.text).click();
  await expect(chat.getRow(original.text)).toBeInViewport();
});

test('a question gathers votes and ends in the FAQ', async ({ server, openApp }) => {
  const { teacher, student, classmate } = await createClass(server, {
    students: [{}, { language: 'ar' }],
  });
  const question = 'Is chapter 3 included?';
  const teacherApp = await openApp({ user: teacher });
  const asker = await openChat(await openApp({ user: student }));
  const voter = await openChat(await openApp({ user: classmate }));
  await voter.chooseRoomAction(voter.t('questions.title'));

  await asker.sendText(question);
  await asker.chooseMessageAction(question, 'Mark as a question');
  const voteButton = voter.page.getByRole('checkbox', { name: 'وأنا أيضًا' });
  await voteButton.click();
  await expect(voteButton).toBeChecked();
  await expect(asker.getText('One more student asks this')).toBeVisible();
  await expect(teacherApp.getText('1 question')).toBeVisible();

  const teacherChat = await openChat(teacherApp);
  await teacherChat.chooseMessageAction(question, 'Reply');
  await teacherChat.sendText('Only section 3.1');
  await teacherChat.chooseMessageAction('Only section 3.1', 'Mark as the answer');

  await expect(asker.getRow(question)).toContainText('Answered');
  await expect(voter.getText(voter.t('questions.tabs.open.empty'))).toBeVisible();
  await voter.openTab(voter.t('questions.tabs.answered.title'));
  await expect(voter.page.getByTestId('question-card')).toContainText('Only section 3.1');
});

test('search and Files open a message in its position', async ({ server, openApp }) => {
  const { teacher, room } = await createClass(server, {
    teacher: { language: 'ar' },
    students: [],
  });
  const kept = await teacher.sendMessage(room.id, { text: 'مُقدّمة في الإحصاء' });
  const deleted = await teacher.sendMessage(room.id, { text: 'حلول الإحصاء' });
  await insertMessages(server, room.id, teacher.id, 300);
  const file = await teacher.upload({ name: 'واجب.pdf' });
  await teacher.sendMessage(room.id, { type: 'file', text: null, attachmentId: file.id });
  await insertMessages(server, room.id, teacher.id, 35);
  const { t, ...chat } = await openChat(await openApp({ user: teacher }));

  await chat.chooseRoomAction(t('sharedFiles.title'));
  await chat.openItem('واجب.pdf');
  await expect(chat.getButton(t('chat.jumpToLatest'))).toBeVisible();
  await expect(chat.getRow('واجب.pdf')).toBeInViewport();

  await chat.chooseRoomAction(t('messageSearch.title'));
  await chat.fillField(t('messageSearch.label'), 'الاحصاء');
  await expect(chat.getText(deleted.text)).toBeVisible();
  await teacher.delete(`/messages/${deleted.id}`);
  await expect(chat.getText(deleted.text)).toBeHidden();
  await chat.openItem(kept.text);
  await expect(chat.getRow(kept.text)).toBeInViewport();
});

test('an open Files view shows the thumbnail of a new photo', async ({ server, openApp }) => {
  const { teacher, student, room } = await createClass(server, { students: [{}] });
  const chat = await openChat(await openApp({ user: student }));
  await chat.chooseRoomAction('Files');
  await chat.openTab('Photos');
  await expect(chat.getText('Nothing shared yet')).toBeVisible();

  await sendPhoto(teacher, room.id);
  await expect(chat.getButton(/^Photo/).locator('img')).toHaveAttribute('src', /^blob:/);
});
