import { createClass, createUser } from '../support/builders';
import { expect, test } from '../support/journey';

test('a regenerated code replaces the old one', async ({ server, openApp }) => {
  const { teacher, room } = await createClass(server, {
    teacher: { language: 'ar' },
    students: [],
  });
  const owner = await openApp({ user: teacher, path: `/app/rooms/${room.id}/info` });
  const student = await openApp({ user: await createUser(server, { fullName: 'Omar Ali' }) });

  await owner.pressButton(owner.t('rooms.regeneration.label'));
  await owner.pressSheetButton(owner.t('rooms.regeneration.label'));
  const code = owner.page.getByTestId('join-code');
  await expect(code).not.toHaveText(room.joinCode);

  await student.pressButton('Enter code');
  await student.fillField('Room code', room.joinCode);
  await student.pressButton('Join');
  await expect(student.getText('Code not found')).toBeVisible();

  await student.fillField('Room code', await code.innerText());
  await student.pressButton('Join');
  await expect(owner.getText('Omar Ali')).toBeVisible();
});

test('a student finds a room that was opened, joins it and leaves it', async ({
  server,
  openApp,
}) => {
  const title = 'مُقدّمة في الفَلَك';
  const { teacher, room } = await createClass(server, { students: [] });
  const owner = await openApp({ user: teacher, path: `/app/rooms/${room.id}/info` });
  const student = await openApp({ user: await createUser(server) });

  await owner.pressButton('Edit room');
  await owner.fillField('Title', title);
  await owner.getText('Closed room').click();
  await owner.getText('Open room').click();
  await owner.pressButton('Save');
  await owner.pressSheetButton('Open the room');
  await expect(owner.getText('Room saved')).toBeVisible();

  await student.pressButton('Browse open rooms');
  await student.fillField('Search open rooms', 'الفلك');
  await student.pressButton(`Join: ${title.normalize()}`);
  await expect(owner.getText('2 members')).toBeVisible();
  await student.pressButton('Back');
  await student.openTab('My rooms');
  await teacher.sendMessage(room.id, { text: 'Welcome' });
  await expect(student.getText('Welcome')).toBeVisible();
  await expect(student.page.getByRole('img', { name: '1 unread message' })).toBeVisible();

  await student.openItem(title.normalize());
  await student.openItem('2 members');
  await student.pressButton('Leave room');
  await student.pressSheetButton('Leave room');
  await expect(student.getText('No rooms yet')).toBeVisible();
  await expect(owner.getText('1 member')).toBeVisible();
});

test('an archived room is read-only and out of the way until restored', async ({
  server,
  openApp,
}) => {
  const { teacher, student, room } = await createClass(server, { students: [{}] });
  const owner = await openApp({ user: teacher, path: `/app/rooms/${room.id}/info` });
  const member = await openApp({ user: student, path: `/app/rooms/${room.id}` });

  await owner.pressButton('Archive room');
  await owner.pressSheetButton('Archive room');
  await expect(member.getText('This room is archived')).toBeVisible();
  await member.pressButton('Back');
  await expect(member.getText('Statistics')).toBeHidden();
  await member.openItem('Archived rooms');
  await member.openItem('Statistics');

  await owner.pressButton('Restore room');
  await owner.pressSheetButton('Restore room');
  await expect(member.getField('Write a message')).toBeVisible();
});

test('a deleted room no longer exists for its members', async ({ server, openApp }) => {
  const { teacher, student, classmate, room, createAssignment } = await createClass(server);
  await student.submit((await createAssignment()).id);
  const path = `/app/rooms/${room.id}`;
  const owner = await openApp({ user: teacher, path: `${path}/info` });
  const viewer = await openApp({ user: student, path });
  await expect(viewer.getField('Write a message')).toBeVisible();

  await owner.pressButton('Delete room');
  await expect(owner.getText(/^1 submission will be deleted/)).toBeVisible();
  await owner.pressSheetButton('Delete room');

  await expect(owner.getText('No rooms yet')).toBeVisible();
  await expect(viewer.getText('This room no longer exists')).toBeVisible();
  const laterVisitor = await openApp({ user: classmate, path });
  await expect(laterVisitor.getText('This room no longer exists')).toBeVisible();
});
