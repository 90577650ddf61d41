import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DateTime } from 'luxon';
import sharp from 'sharp';
import { PASSWORD } from '../support/builders';
import { expect, test, type App } from '../support/journey';
import { readZipEntries } from '../support/zip-reader';

const ROOM_TITLE = 'مقدمة في الإحصاء';
const ASSIGNMENT_TITLE = 'الواجب الأول';

const photo = await sharp({ create: { width: 3000, height: 2000, channels: 3, background: 'tan' } })
  .jpeg()
  .toBuffer();

const STUDENTS = [
  {
    profile: { email: 'omar@first.test', fullName: 'Omar Ali', alias: 'Falcon', language: 'en' },
    file: {
      name: 'report.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(200_000)]),
    },
  },
  {
    profile: { email: 'maya@first.test', fullName: 'Maya Khoury', alias: 'Cedar', language: 'en' },
    file: { name: 'IMG_0042.jpg', mimeType: 'image/jpeg', buffer: photo },
  },
  {
    profile: { email: 'layla@first.test', fullName: 'ليلى حسن', alias: 'نجمة', language: 'ar' },
    file: { name: 'حل الواجب.txt', mimeType: 'text/plain', buffer: Buffer.from('المتوسط = ٥') },
  },
];

async function signUp(app: App, mailbox, role, { email, fullName, alias }) {
  const { t } = app;
  await app.pressButton(t('accounts.createAccount'));
  await app.page.getByRole('radio', { name: t(`roles.${role}`) }).click();
  await app.fillField(t('accounts.fullName'), fullName);
  await app.fillField(t('accounts.alias'), alias);
  await app.fillField(t('accounts.email'), email);
  await app.fillField(t('accounts.password'), PASSWORD);
  await app.pressButton(t('common.continue'));
  await app.fillField(t('accounts.code'), await mailbox.takeCode(email));
  await app.pressButton(t('accounts.verify'));
  await expect(app.getText(t('rooms.empty'))).toBeVisible();
}

test('a class goes from sign-up to the zip of submissions', async ({ server, openApp }) => {
  const teacher = await openApp({ language: 'ar' });
  const students = await Promise.all(
    STUDENTS.map(async student => ({
      ...student,
      app: await openApp({ language: student.profile.language }),
    }))
  );
  const { t } = teacher;

  const code = await test.step('the teacher signs up and creates a closed room', async () => {
    await signUp(teacher, server.mailbox, 'teacher', {
      email: 'sara@first.test',
      fullName: 'سارة القحطاني',
      alias: 'د. سارة',
    });
    await teacher.pressButton(t('rooms.create'));
    await teacher.fillField(t('rooms.titleField'), ROOM_TITLE);
    await teacher.pressButton(t('rooms.create'));
    return teacher.page.getByTestId('join-code').innerText();
  });

  await test.step('the room is in My rooms with its code, and not in Open rooms', async () => {
    expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    await teacher.pressButton(t('common.back'));
    await expect(teacher.page.getByRole('button', { name: ROOM_TITLE })).toContainText(code);
    await teacher.openTab(t('rooms.openRooms'));
    await teacher.fillField(t('rooms.search'), ROOM_TITLE);
    await expect(teacher.getText(t('rooms.noMatches'))).toBeVisible();
    await teacher.openTab(t('rooms.myRooms'));
    await teacher.openItem(ROOM_TITLE);
  });

  await test.step('three students sign up, join by code and appear in Room info', async () => {
    await teacher.openItem(ROOM_TITLE);
    for (const { app, profile } of students) {
      await signUp(app, server.mailbox, 'student', profile);
      await app.pressButton(app.t('rooms.enterCode'));
      await app.fillField(app.t('rooms.code'), code.toLowerCase());
      await app.pressButton(app.t('rooms.join'));
      await expect(app.getField(app.t('composer.placeholder'))).toBeVisible();
      await expect(teacher.getText(profile.fullName)).toBeVisible();
    }
    await teacher.pressButton(t('common.back'));
  });

  await test.step('everyone sees each message live', async () => {
    await teacher.sendText('أهلًا بكم');
    for (const { app, profile } of students) await app.sendText(`Hello from ${profile.alias}`);
    for (const app of [teacher, ...students.map(student => student.app)]) {
      await expect(app.getText('أهلًا بكم')).toBeVisible();
      await expect(app.getText(/^Hello from/)).toHaveCount(3);
    }
  });

  await test.step('the teacher posts an assignment', async () => {
    await teacher.pressButton(t('assignments.title'));
    await teacher.pressButton(t('assignments.create'));
    await teacher.fillField(t('assignments.titleField'), ASSIGNMENT_TITLE);
    await teacher.pressButton(t('assignments.post'));
    await expect(teacher.getButton(t('submissions.downloadAll'))).toBeDisabled();
  });

  const submittedAt = DateTime.now().setZone('Asia/Riyadh');
  server.clock.freezeAt(submittedAt.toISO());

  await test.step('each student submits a file and gets a receipt', async () => {
    for (const { app, file } of students) {
      await app.pressButton(app.t('assignments.title'));
      await app.openItem(ASSIGNMENT_TITLE);
      await app.chooseFiles(app.t('submissions.addFiles'), file);
      await app.pressButton(app.t('submissions.submit'));
      await expect(app.getText(app.t('submissions.received'))).toBeVisible();
    }
    await expect(
      teacher.getText(t('submissions.progress', { submittedCount: 3, studentCount: 3 }))
    ).toBeVisible();
  });

  await test.step('Download all gives one zip with real names and the same bytes', async () => {
    const pendingDownload = teacher.page.waitForEvent('download');
    await teacher.pressButton(t('submissions.downloadAll'));
    const entries = await readZipEntries(await readFile(await (await pendingDownload).path()));

    const time = submittedAt.toFormat('yyyy-MM-dd_HH-mm');
    expect(entries.map(entry => entry.name)).toEqual([
      `Omar Ali_${time}_1.pdf`,
      `Maya Khoury_${time}_1.jpg`,
      `ليلى حسن_${time}_1.txt`,
    ]);
    expect(
      entries.map((entry, index) => entry.content.equals(STUDENTS[index].file.buffer))
    ).toEqual([true, true, true]);
  });
});
