import type { Tour } from '../tour';

const OTHER_SERVER_INVITATION = '/invite/AAAAAA?server=https://halaqa.college.test';

/** Only a phone's `Device` has `server.isEditable`, so this sets it in the browser's minified one. */
function enableServerChoice(page) {
  return page.route('**/assets/index-*.js', async route => {
    const script = await (await route.fetch()).text();
    const body = script.replace('isEditable:!1', 'isEditable:!0');
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
}

export const PHONE_TOURS: Tour[] = [
  {
    name: 'server-choice',
    async run(app, { enrolledStudent }) {
      const { page, t, showScene, showSheet, network } = app;
      await enableServerChoice(page);
      await page.goto(`${network.url}/app${OTHER_SERVER_INVITATION}`);
      await showScene('welcome-other-server', t('invitations.useServer'));
      await showSheet('server-address', t('invitations.useServer'));
      await app.signIn(enrolledStudent);
      await showScene('invitation-other-server', t('profile.signOut'));
      await app.pressButton(t('common.back'));
      await showScene('offered-rooms', t('moodle.offeredRooms'));
    },
  },
];
