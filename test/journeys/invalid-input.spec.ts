import { createClass, createUser } from '../support/builders';
import { expect, test } from '../support/journey';

test('sign-up shows each error in Arabic and keeps what was typed', async ({ openApp }) => {
  const app = await openApp({ language: 'ar' });
  const { t } = app;
  await app.pressButton(t('accounts.createAccount'));
  await app.fillField(t('accounts.alias'), 'ن');
  await app.fillField(t('accounts.email'), 'layla@');

  await app.pressButton(t('common.continue'));

  await expect(app.getText(t('accounts.roleRequired'))).toBeVisible();
  await expect(app.getText('اكتب حرفين على الأقل.')).toBeVisible();
  await expect(app.getText(t('fieldErrors.invalid_email'))).toBeVisible();
  await expect(app.getField(t('accounts.email'))).toHaveValue('layla@');
});

test('an unknown code shows "Code not found" and stays in the field', async ({
  server,
  openApp,
}) => {
  const app = await openApp({ user: await createUser(server) });
  await app.pressButton('Enter code');
  await app.fillField('Room code', 'zzz-999');

  await app.pressButton('Join');

  await expect(app.getText('Code not found')).toBeVisible();
  await expect(app.getField('Room code')).toHaveValue('zzz-999');
});

test('a message over the limit is refused and stays in the composer', async ({
  server,
  openApp,
}) => {
  const { student, room } = await createClass(server, { students: [{}] });
  const app = await openApp({ user: student, path: `/app/rooms/${room.id}` });
  const text = 'word '.repeat(900);

  await app.sendText(text);

  await expect(app.getText('Use at most 4000 characters.')).toBeVisible();
  await expect(app.getField('Write a message')).toHaveValue(text);
});

test('leaving a form with typed text asks first', async ({ server, openApp }) => {
  const app = await openApp({ user: await createUser(server, { role: 'teacher' }) });
  await app.pressButton('Create room');
  await app.fillField('Title', 'Linear algebra');

  await app.pressButton('Back');
  await app.pressSheetButton('Cancel');

  await expect(app.getField('Title')).toHaveValue('Linear algebra');
});

test('a very long file name keeps its extension in view', async ({ server, openApp }) => {
  const { teacher, student, room } = await createClass(server, { students: [{}] });
  const { id } = await teacher.upload({ name: `notes.pdf${' x'.repeat(100)}.exe` });
  await teacher.sendMessage(room.id, { type: 'file', attachmentId: id });

  const app = await openApp({ user: student, path: `/app/rooms/${room.id}` });

  await expect(app.getText(/^notes\.pdf.*….*\.exe$/)).toBeVisible();
});
