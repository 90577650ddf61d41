import sharp from 'sharp';
import { createClass, createUser, PASSWORD } from '../support/builders';
import { expect, test } from '../support/journey';

test('a forgotten password is replaced with a mailed code', async ({ server, openApp }) => {
  const { email } = await createUser(server, { language: 'ar' });
  const app = await openApp({ language: 'ar' });
  const { t } = app;
  await app.pressButton(t('accounts.signIn'));
  await app.fillField(t('accounts.email'), email);

  await app.pressButton(t('accounts.forgotPassword'));
  await app.pressButton(t('accounts.sendCode'));
  const code = await server.mailbox.takeCode(email);
  await app.fillField(
    t('accounts.code'),
    code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit])
  );
  await app.fillField(t('accounts.newPassword'), 'a new long password');
  await app.pressButton(t('accounts.savePassword'));

  await expect(app.getText(t('rooms.empty'))).toBeVisible();
});

test('a deleted account becomes a former member', async ({ server, openApp }) => {
  const course = await createClass(server);
  await course.student.sendMessage(course.room.id);
  const student = await openApp({ user: course.student, path: '/app/profile' });
  const classmate = await openApp({ user: course.classmate, path: `/app/rooms/${course.room.id}` });
  await student.pressButton('Delete my account');
  await student.fillField('Password', 'a wrong password');
  await student.pressButton('Delete my account');
  await expect(student.getText('This password is wrong.')).toBeVisible();

  await student.fillField('Password', PASSWORD);
  await student.pressButton('Delete my account');

  await expect(student.getButton('Create account')).toBeVisible();
  await expect(classmate.getText('Former member')).toBeVisible();
});

test('a support message with a screenshot reaches the support address', async ({
  server,
  openApp,
}) => {
  const app = await openApp({ user: await createUser(server) });
  const buffer = await sharp({
    create: { width: 390, height: 844, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  await app.pressButton('Support');
  await app.getText('Something is not working').click();
  await app.getText('Feedback or an idea').click();
  await app.fillField('Message', 'Please add polls');
  await app.chooseFiles('Add a screenshot (optional)', {
    name: 'screen.png',
    mimeType: 'image/png',
    buffer,
  });
  await expect(app.getButton('Remove the screenshot')).toBeVisible();

  await app.pressButton('Send');

  await expect(app.getText('Thank you')).toBeVisible();
  expect(await server.mailbox.takeMail(server.settings.SUPPORT_EMAIL)).toMatchObject({
    subject: 'Halaqa support: Feedback or an idea',
    text: expect.stringContaining('Please add polls'),
    attachments: [{ mimeType: 'image/png' }],
  });
});
