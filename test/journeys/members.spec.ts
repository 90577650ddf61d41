import { createClass } from '../support/builders';
import { insertMembers } from '../support/bulk-members';
import { expect, test, type App } from '../support/journey';

async function moderateMember(owner: App, fullName: string, action: string) {
  await owner.openItem(fullName);
  await owner.pressSheetButton(action);
  await expect(owner.getButton('Cancel')).toBeVisible();
  await owner.pressSheetButton(action);
  await expect(owner.page.getByRole('dialog')).toBeHidden();
}

test('a suspended student cannot send while a classmate still can', async ({ server, openApp }) => {
  const course = await createClass(server, {
    students: [{ fullName: 'Omar Ali' }, { language: 'ar' }],
  });
  const path = `/app/rooms/${course.room.id}`;
  const owner = await openApp({ user: course.teacher, path: `${path}/info` });
  const student = await openApp({ user: course.student, path });
  const classmate = await openApp({ user: course.classmate, path });

  await moderateMember(owner, 'Omar Ali', 'Suspend');
  await expect(
    student.page.getByRole('status').getByText('Your participation is suspended')
  ).toBeVisible();
  await expect(student.getField('Write a message')).toBeHidden();
  await classmate.sendText('متى الاختبار؟');
  await expect(student.getText('متى الاختبار؟')).toBeVisible();

  await moderateMember(owner, 'Omar Ali', 'Unsuspend');
  await student.sendText('On Sunday');
  await expect(classmate.getText('On Sunday')).toBeVisible();
});

test('the owner finds one of 500 members, removes and readmits them', async ({
  server,
  openApp,
}) => {
  const course = await createClass(server, {
    students: [{ fullName: 'أسامة بن علي الزهراني', alias: 'Zenith' }],
  });
  await insertMembers(server, course.room.id, 498);
  const path = `/app/rooms/${course.room.id}`;
  const owner = await openApp({ user: course.teacher, path: `${path}/info` });
  const student = await openApp({ user: course.student, path });
  await expect(student.getText('500 members')).toBeVisible();
  await owner.pressButton('Show all members');
  await owner.fillField('Search members', 'اسامه الزهراني');

  await moderateMember(owner, course.student.fullName, 'Remove from room');
  await expect(student.getText('You were removed from this room')).toBeVisible();

  await moderateMember(owner, course.student.fullName, 'Readmit');
  await expect(student.getField('Write a message')).toBeVisible();
});

test("a student who takes the owner's alias gets a tag and no badge", async ({
  server,
  openApp,
}) => {
  const course = await createClass(server, { teacher: { alias: 'د. سارة' } });
  await course.student.sendMessage(course.room.id);
  const student = await openApp({ user: course.student, path: '/app/profile' });
  const classmate = await openApp({ user: course.classmate, path: `/app/rooms/${course.room.id}` });

  await student.openItem(course.student.alias);
  await student.fillField('Alias', 'د. سارة\u200B');
  await student.pressSheetButton('Save');

  await expect(classmate.getText('د. سارة')).toBeVisible();
  await expect(classmate.getText(/^#[0-9A-F]{4}$/)).toBeVisible();
  await expect(classmate.getText('Teacher')).toBeHidden();
});
