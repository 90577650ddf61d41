import type { Tour } from '../tour';

export const ROOM_TOURS: Tour[] = [
  {
    name: 'teacher-rooms',
    person: 'teacher',
    async run({ t, openPath, showScene, showSheet }, sample) {
      const { room, largeRoom, emptyRoom, moodleRoom, classmate, texts } = sample;
      await showScene('rooms', texts.roomTitle);
      await openPath('/new-room');
      await showScene('create-room-from-course', t('moodle.createFromCourse'));
      await openPath(`${room.path}/edit`);
      await showScene('edit-room', t('rooms.visibilityField'));
      await openPath(`${room.path}/info`);
      await showScene('room-info', classmate.fullName);
      await showSheet('regenerate-code', t('rooms.regeneration.label'));
      await showSheet('link-course', t('moodle.linkCourse'));
      await showSheet('member-actions', classmate.fullName);
      await showSheet('suspend-member', classmate.fullName, t('members.actions.suspend.label'));
      await showSheet('archive-room', t('rooms.archive.archiving.label'));
      await showSheet('delete-room', t('rooms.deletion.label'));
      await openPath(`${room.path}/qr`);
      await showScene('invitation-qr', t('invitations.scan'));
      await openPath(`${moodleRoom.path}/info`);
      await showScene('room-info-moodle', t('moodle.syncNow'));
      await openPath(`${largeRoom.path}/members`);
      await showScene('members-500', texts.givenNames[0]);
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
