import type { Tour } from '../tour';

async function chooseVisibility({ page, t }, visibility: 'open' | 'closed') {
  await page.getByRole('combobox', { name: t('rooms.visibilityField') }).click();
  await page.getByRole('radio', { name: t(`rooms.visibility.${visibility}`) }).click();
}

export const ROOM_TOURS: Tour[] = [
  {
    name: 'teacher-rooms',
    person: 'teacher',
    async run({ page, t, openPath, showScene, showSheet, fillField }, sample) {
      const { room, largeRoom, emptyRoom, archivedRoom, moodleRoom, classmate, texts } = sample;
      await showScene('rooms', texts.roomTitle);
      await openPath('/new-room');
      await showScene('create-room-from-course', t('moodle.createFromCourse'));
      await openPath(`${room.path}/edit`);
      await showScene('edit-room', t('rooms.visibilityField'));
      await chooseVisibility({ page, t }, 'open');
      await showSheet('open-room', t('common.save'));
      await chooseVisibility({ page, t }, 'closed');
      await openPath(`${room.path}/info`);
      await showScene('room-info', classmate.fullName);
      await showSheet('regenerate-code', t('rooms.regeneration.label'));
      await showSheet('link-course', t('moodle.linkCourse'));
      await page.getByText(t('rooms.deletion.label')).scrollIntoViewIfNeeded();
      await showScene('room-members');
      await showSheet('member-actions', classmate.fullName);
      await showSheet('suspend-member', classmate.fullName, t('members.actions.suspend.label'));
      await showSheet('remove-member', classmate.fullName, t('members.actions.remove.label'));
      await showSheet('archive-room', t('rooms.archive.archiving.label'));
      await showSheet('delete-room', t('rooms.deletion.label'));
      await openPath(`${room.path}/qr`);
      await showScene('invitation-qr', t('invitations.scan'));
      await openPath(`${moodleRoom.path}/info`);
      await showScene('room-info-moodle', t('moodle.syncNow'));
      await showSheet('unlink-course', t('moodle.unlink'));
      await openPath(`${archivedRoom.path}/info`);
      await showScene('room-info-archived', t('rooms.archive.restoring.label'));
      await openPath(`${largeRoom.path}/members`);
      await showScene('members-500', texts.givenNames[0]);
      await fillField(t('members.search'), 'Zoology');
      await showScene('members-no-match', t('members.noMatches'));
      await openPath('/profile/delete');
      await showScene('delete-account-blocked', t('profile.deletion.ownedRooms'));
      await openPath(emptyRoom.path);
      await showScene('chat-empty', t('chat.emptyShareCode'));
    },
  },
  {
    name: 'new-teacher',
    person: 'newTeacher',
    async run({ page, t, openPath, openTab, showScene, showLoadingScene }) {
      await showScene('rooms-empty', t('rooms.emptyTeacher'));

      let releaseRequests;
      const release = new Promise(resolve => (releaseRequests = resolve));
      await page.route('**/rooms/open*', route => release.then(() => route.abort()));
      await openTab(t('rooms.openRooms'));
      await page.getByRole('progressbar').waitFor();
      await showLoadingScene('loading');
      releaseRequests();
      await showScene('load-failed', t('common.loadFailed'));

      await openPath('/new-room');
      await page
        .getByRole('button', { name: t('rooms.create') })
        .last()
        .click();
      await showScene('create-room-errors', t('fieldErrors.required'));
    },
  },
];
