import { readFile } from 'node:fs/promises';
import {
  addAnnouncement,
  addAssignment,
  addCourse,
  addModule,
  addUser,
  buildFile,
} from '../moodle-stand-in';
import { createUser } from '../support/builders';
import { expect } from '../support/journey';
import { test } from '../support/moodle-journey';

const COURSE_NAME = 'نظرية الاحتمالات';
const ASSIGNMENT_NAME = 'Problem set 1';

async function connectMoodle(app, { username, password }) {
  const { t } = app;
  await app.openTab(t('profile.title'));
  await app.openItem(t('moodle.connectTitle'));
  await app.fillField(t('moodle.username'), username);
  await app.fillField(t('moodle.password'), password);
  await app.pressButton(t('moodle.connect'));
  await expect(app.getText(t('moodle.connected'))).toBeVisible();
  await app.openTab(t('rooms.title'));
}

test('a course comes in from Moodle, and work and its mark go back', async ({
  server,
  openApp,
}) => {
  const { site } = server;
  const [moodleTeacher, moodleStudent] = [addUser(site), addUser(site)];
  const course = addCourse(site, COURSE_NAME, [
    [moodleTeacher, 'editingteacher'],
    [moodleStudent, 'student'],
  ]);
  const source = addAssignment(site, course, {
    name: ASSIGNMENT_NAME,
    grade: 20,
    filetypeslist: '.txt',
  });
  addAnnouncement(site, course, { subject: 'Quiz on Wednesday' });
  addModule(site, course, { files: [buildFile('syllabus.txt', 'Week 1')] });
  const studentUser = await createUser(server);
  const teacher = await openApp({
    user: await createUser(server, { role: 'teacher', language: 'ar' }),
  });
  const student = await openApp({ user: studentUser });

  const code =
    await test.step('the teacher connects and creates a room from the course', async () => {
      await connectMoodle(teacher, moodleTeacher);
      await teacher.pressButton(teacher.t('rooms.newRoom'));
      await teacher.openItem(COURSE_NAME);
      await expect(teacher.getText('Quiz on Wednesday')).toBeVisible();
      await teacher.openItem(COURSE_NAME);
      return teacher.page.getByTestId('join-code').filter({ visible: true }).innerText();
    });

  await test.step('the teacher publishes the imported assignment', async () => {
    await teacher.pressButton(teacher.t('common.back'));
    await teacher.pressButton(teacher.t('assignments.title'));
    await teacher.pressButton(`${teacher.t('moodle.publish')}: ${ASSIGNMENT_NAME}`);
    await expect(teacher.getText(teacher.t('moodle.unpublished'))).toBeHidden();
    await teacher.openItem(ASSIGNMENT_NAME);
  });

  await test.step('the student connects, is offered the room and joins with its code', async () => {
    await connectMoodle(student, moodleStudent);
    await student.pressButton(`${student.t('rooms.enterCode')}: ${COURSE_NAME}`);
    await student.fillField(student.t('rooms.code'), code);
    await student.pressButton(student.t('rooms.join'));
  });

  await test.step('the student is warned of a file that Moodle would not take', async () => {
    await student.openItem(ASSIGNMENT_NAME);
    const file = { name: 'answers.zip', mimeType: 'application/zip', buffer: Buffer.from('zip') };
    await student.chooseFiles(student.t('submissions.addFiles'), file);
    await expect(student.getText(/It accepts only .TXT/)).toBeVisible();
    await student.pressButton(student.t('files.remove', { name: file.name }));
  });

  await test.step('the student submits, and both see that it is in Moodle', async () => {
    const file = { name: 'answers.txt', mimeType: 'text/plain', buffer: Buffer.from('P = 1/6') };
    await student.chooseFiles(student.t('submissions.addFiles'), file);
    await student.pressButton(student.t('submissions.submit'));
    await expect(student.getText(student.t('moodleHandIn.states.in_moodle'))).toBeVisible();
    await expect(
      teacher.getText(teacher.t('moodleHandIn.progress', { sentCount: 1, totalCount: 1 }))
    ).toBeVisible();
    expect(source.submissions.get(moodleStudent).files[0].content).toEqual(file.buffer);
  });

  await test.step('the teacher marks it and sends the mark', async () => {
    await teacher.openItem(studentUser.fullName);
    await teacher.fillField(teacher.t('marks.markOutOf', { maxPoints: 20 }), '17.5');
    await teacher.pressButton(teacher.t('marks.returnOne'));
    await expect(teacher.getText(teacher.t('marks.returned', { count: 1 }))).toBeVisible();
    await teacher.pressButton(teacher.t('common.back'));
    await teacher.openItem(teacher.t('moodleMarks.title'));
    await teacher.pressButton(teacher.t('moodleMarks.send', { count: 1 }));
    await expect(teacher.getText(teacher.t('moodleMarks.states.sent'))).toBeVisible();
    expect(source.grades.get(moodleStudent).points).toBe(17.5);
  });

  await test.step('the student downloads a file from Materials', async () => {
    await student.pressButton(student.t('common.back'));
    await student.openItem(COURSE_NAME);
    await student.openItem(student.t('moodle.materials'));
    const download = student.page.waitForEvent('download');
    await student.pressButton(student.t('files.download', { name: 'syllabus.txt' }));
    expect(await readFile(await (await download).path(), 'utf8')).toBe('Week 1');
  });
});
