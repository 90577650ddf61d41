import { PASSWORD } from '../../support/builders';
import type { Tour } from '../tour';

export const ACCOUNT_TOURS: Tour[] = [
  {
    name: 'signed-out',
    async run({ page, t, showScene, showSheet, pressButton, fillField, network }, sample) {
      await showScene('welcome', t('welcome.tagline'));
      await pressButton(t('accounts.signIn'));
      await showScene('sign-in', t('accounts.forgotPassword'));
      await fillField(t('accounts.email'), `unknown.${sample.newStudent.email}`);
      await fillField(t('accounts.password'), PASSWORD);
      await pressButton(t('accounts.signIn'));
      await showScene('sign-in-refused', t('errors.wrong_credentials'));
      await pressButton(t('accounts.forgotPassword'));
      await showScene('reset-password', t('accounts.resetIntro'));
      await pressButton(t('accounts.sendCode'));
      await showScene('new-password', t('accounts.newPasswordHint'));

      await page.goto(`${network.url}/app/invite/${sample.room.joinCode}`);
      await showScene('welcome-invited', t('invitations.pendingTitle'));
      await pressButton(t('accounts.createAccount'));
      await showScene('sign-up', t('accounts.roleHint'));
      await pressButton(t('common.continue'));
      await showScene('sign-up-errors', t('accounts.roleRequired'));
      await page.getByRole('radio').first().click();
      await fillField(t('accounts.fullName'), sample.newStudent.fullName);
      await fillField(t('accounts.alias'), sample.newStudent.alias);
      await fillField(t('accounts.email'), `new.${sample.newStudent.email}`);
      await fillField(t('accounts.password'), PASSWORD);
      await showSheet('discard-changes', t('common.back'));
      await pressButton(t('common.continue'));
      await showScene('verify-code', t('accounts.resendCode'));
      await page.reload();
      await showScene('verify-code-resumed', t('accounts.startAgain'));
    },
  },
  {
    name: 'new-student',
    person: 'newStudent',
    async run({ t, openPath, openTab, showScene, fillField }, { room, texts }) {
      await showScene('rooms-empty', t('rooms.empty'));
      await openTab(t('rooms.openRooms'));
      await showScene('open-rooms', texts.largeRoomTitle);
      await fillField(t('rooms.search'), 'Zoology');
      await showScene('open-rooms-no-match', t('rooms.noMatches'));
      await openPath('/due');
      await showScene('due-empty', t('due.empty'));
      await openPath('/join');
      await showScene('join-by-code', t('rooms.codeHint'));
      await openPath(`/invite/${room.joinCode}`);
      await showScene('invitation', texts.roomTitle);
      await openPath('/invite/AAAAAA');
      await showScene('invitation-expired', t('invitations.expired'));
      await openPath('/profile/moodle');
      await showScene('moodle-connect', t('moodle.usernameHint'));
      await openTab(t('moodle.methods.token'));
      await showScene('moodle-connect-key', t('moodle.tokenHint'));
    },
  },
  {
    name: 'profile',
    person: 'longNamed',
    async run({ t, openPath, showScene, showSheet, getField, fillField, pressButton }, sample) {
      const { longNamed, room, emptyRoom, moodleRoom, moodleAssignment, assignments } = sample;
      await openPath('/profile');
      await showScene('profile', t('moodle.connectTitle'));
      await showSheet('change-alias', longNamed.alias);
      await showSheet('sign-out', t('profile.signOut'));
      await openPath('/profile/delete');
      await showScene('delete-account', t('profile.deletion.erasedTitle'));
      await openPath('/support');
      await showScene('support', t('support.messageHint'));
      await getField(t('support.category')).click();
      await showSheet('support-categories');
      await fillField(t('support.message'), sample.texts.thanks);
      await pressButton(t('support.send'));
      await showScene('support-sent', t('rooms.backToRooms'));
      await openPath(`${moodleRoom.path}/materials`);
      await showScene('moodle-needs-account', t('moodle.materialsNeedAccount'));
      await openPath(moodleAssignment.path);
      await showScene('not-in-moodle', t('moodle.connectTitle'));
      await openPath(assignments.open.path);
      await showScene('suspended-assignment', t('restrictions.suspended'));
      await openPath(room.path);
      await showScene('suspended', t('restrictions.suspended'));
      await openPath(emptyRoom.path);
      await showScene('removed', t('rooms.removedHint'));
    },
  },
];
