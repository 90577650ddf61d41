import sharp from 'sharp';
import { createClass, DAY_MS } from '../support/builders';
import { expect, LAPTOP, test } from '../support/journey';

const photo = await sharp({ create: { width: 60, height: 80, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();

test('a late submission is marked late, whatever the phone clock says', async ({
  server,
  openApp,
}) => {
  const people = await createClass(server, { students: [{ fullName: 'Omar Ali' }, {}] });
  const { id } = await people.createAssignment({ deadline: new Date(Date.now() - DAY_MS) });
  const path = `/app/rooms/${people.room.id}/assignments/${id}`;
  const teacher = await openApp({ ...LAPTOP, user: people.teacher, path });
  const student = await openApp({ path: '/app/due' });
  await student.page.clock.setSystemTime(Date.now() - 3 * DAY_MS);
  await student.signIn(people.student);
  const { t } = student;

  await expect(student.page.getByRole('heading', { name: 'Overdue' })).toBeVisible();
  await student.openItem('Exercise 1');
  await expect(student.getText(t('submissions.lateWarning'))).toBeVisible();
  await student.chooseFiles('Add files', { name: 'data.xyz', mimeType: '', buffer: photo });
  await student.chooseFiles('Photos', { name: 'page.jpg', mimeType: 'image/jpeg', buffer: photo });
  await expect(student.getText('page.jpg')).toBeVisible();
  await student.pressButton(t('submissions.submit'));

  await expect(student.getText('Late')).toBeVisible();
  await expect(teacher.getText('Submitted 1 of 2')).toBeVisible();
  await teacher.openTab('Late');
  const rows = teacher.page.getByRole('rowgroup').getByRole('row');
  await expect(rows).toHaveText([/Omar Ali.*Late/]);
  await expect(rows.getByRole('button', { name: /^Download/ })).toHaveCount(2);

  const pendingDownload = teacher.page.waitForEvent('download');
  await teacher.pressButton('Download page.jpg');
  expect((await pendingDownload).suggestedFilename()).toMatch(/^Omar Ali_[\d_-]+_2\.jpg$/);
});

test('the form shows the time that a skipped hour really becomes', async ({ server, openApp }) => {
  const { teacher, room } = await createClass(server, { students: [] });
  const path = `/app/rooms/${room.id}/new-assignment`;
  const app = await openApp({ user: teacher, path, timezoneId: 'Africa/Cairo' });
  await app.fillField('Deadline', '2027-04-30T00:30');
  await expect(app.getText(/Apr 30.*1:30\sAM \(GMT\+3\)/)).toBeVisible();
});

test('the deadline field shows its date in Arabic, and a press focuses the picker', async ({
  server,
  openApp,
}) => {
  const { teacher, room } = await createClass(server, {
    teacher: { language: 'ar' },
    students: [],
  });
  const app = await openApp({ user: teacher, path: `/app/rooms/${room.id}/new-assignment` });
  const field = app.getField(app.t('assignments.deadlineField'));
  await field.fill('2099-04-30T09:30');
  await field.blur();

  await app.getText(/30 أبريل.*9:30\sص$/).click();

  await expect(field).toBeFocused();
});
