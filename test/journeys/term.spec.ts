import { readFile } from 'node:fs/promises';
import { createClass } from '../support/builders';
import { expect, test, type App } from '../support/journey';

const TITLE = 'Essay';
const COMMENT = 'عمل جيد، راجع الخاتمة';

const buildFile = (name: string) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(name) });

async function downloadText(app: App, buttonName: string) {
  const pendingDownload = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  return readFile(await (await pendingDownload).path(), 'utf8');
}

test('an assignment goes from handout to gradebook', async ({ server, openApp }) => {
  const people = await createClass(server, {
    students: [{ fullName: 'أمل حسن', language: 'ar' }, { fullName: 'بدر علي' }],
  });
  const path = `/app/rooms/${people.room.id}`;
  const [teacher, student, classmate] = await Promise.all(
    [people.teacher, ...people.students].map(user => openApp({ user, path }))
  );
  const { t } = teacher;

  await test.step('the teacher posts an assignment with a handout', async () => {
    await teacher.pressButton(t('assignments.title'));
    await teacher.pressButton(t('assignments.create'));
    await teacher.fillField(t('assignments.titleField'), TITLE);
    await teacher.fillField(t('assignments.maxPointsField'), '10');
    await teacher.chooseFiles(t('assignments.addHandouts'), buildFile('الأسئلة.txt'));
    await teacher.pressButton(t('assignments.post'));
    await expect(teacher.getText('Submitted 0 of 2')).toBeVisible();
  });

  await test.step('a student opens the card in the chat and downloads the handout', async () => {
    await student.openItem(TITLE);
    const buttonName = student.t('files.download', { name: 'الأسئلة.txt' });
    expect(await downloadText(student, buttonName)).toBe('الأسئلة.txt');
  });

  await test.step('she submits, then resubmits', async () => {
    await student.chooseFiles(student.t('submissions.addFiles'), buildFile('draft.txt'));
    await student.pressButton(student.t('submissions.submit'));
    await student.pressButton(student.t('submissions.resubmit'));
    await student.pressButton(student.t('files.remove', { name: 'draft.txt' }));
    await student.chooseFiles(student.t('submissions.addFiles'), buildFile('final.txt'));
    await student.pressButton(student.t('submissions.submit'));
    await expect(student.getText(/النسخة 2/)).toBeVisible();
    await expect(teacher.getText('Submitted 1 of 2')).toBeVisible();
  });

  await test.step('the teacher reminds the missing student', async () => {
    await teacher.pressButton('Remind missing (1)');
    await expect(classmate.getText(t('assignments.reminder'))).toBeVisible();
  });

  await test.step('the teacher gives him an extension', async () => {
    await classmate.openItem(t('assignments.reminder'));
    await teacher.openItem('بدر علي');
    await teacher.pressButton(t('roster.extend'));
    await teacher.pressSheetButton(t('common.save'));
    await expect(classmate.getText('Extended')).toBeVisible();
  });

  await test.step('the teacher reads an earlier version of the previous student', async () => {
    await teacher.pressButton(t('marks.previous'));
    await teacher.pressButton('Earlier versions (1)');
    expect(await downloadText(teacher, 'Download draft.txt')).toBe('draft.txt');
  });

  await test.step('a mark above the maximum is refused', async () => {
    await teacher.fillField('Mark out of 10', '11');
    await teacher.pressButton(t('marks.next'));
    await expect(teacher.getText('Enter a number from 0 to 10.')).toBeVisible();
  });

  await test.step('moving to the next student saves the mark as a draft', async () => {
    await teacher.fillField('Mark out of 10', '٨٫٥');
    await teacher.fillField(t('marks.commentField'), COMMENT);
    await teacher.chooseFiles(t('marks.addFile'), buildFile('notes.txt'));
    await teacher.pressButton(t('marks.next'));
    await expect(teacher.getText('2 of 2')).toBeVisible();
    await teacher.pressButton(t('common.back'));
    await expect(teacher.getButton(/أمل حسن.*Draft.*8.5 \/ 10/)).toBeVisible();
  });

  await test.step('the student sees the mark once it is returned', async () => {
    await teacher.pressButton('Return marks (1)');
    await teacher.pressSheetButton('Return marks (1)');
    await expect(student.getText(COMMENT)).toBeVisible();
    const buttonName = student.t('files.download', { name: 'notes.txt' });
    expect(await downloadText(student, buttonName)).toBe('notes.txt');
  });

  await test.step("the teacher exports the room's gradebook", async () => {
    await teacher.pressButton(t('common.back'));
    expect(await downloadText(teacher, t('gradebook.export'))).toContain(
      `"No",8.5,10,"Returned","${COMMENT}"`
    );
  });

  await test.step('the archived room is read-only and keeps the mark', async () => {
    await teacher.pressButton(t('common.back'));
    await teacher.openItem('Statistics');
    await teacher.pressButton('Archive room');
    await teacher.pressSheetButton('Archive room');
    await expect(student.getText(new RegExp(student.t('restrictions.archived')))).toBeVisible();
    await expect(student.getText(COMMENT)).toBeVisible();
  });
});
