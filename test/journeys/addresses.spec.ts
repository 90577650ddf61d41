import { getTranslator } from '@halaqa/locales';
import { buildSignUp, createClass, createUser } from '../support/builders';
import { expect, LAPTOP, test } from '../support/journey';

test('the screens before sign-in have addresses', async ({ openApp }) => {
  const { page, t, ...app } = await openApp(LAPTOP);
  await app.pressButton(t('accounts.signIn'));
  await app.fillField(t('accounts.email'), 'omar@university.test');
  await app.pressButton(t('accounts.forgotPassword'));
  await expect(page).toHaveURL(/\/app\/forgot-password$/);

  await page.goBack();
  await expect(page).toHaveTitle(`${t('accounts.signIn')} · Halaqa`);
  await expect(page).toHaveURL(/\/app\/sign-in$/);
  await page.goForward();
  await page.reload();
  await expect(app.getButton(t('accounts.sendCode'))).toBeVisible();
});

test("the room list's address stays inside the installed app's scope", async ({
  server,
  openApp,
}) => {
  const { page, t, getText } = await openApp({ user: await createUser(server), path: '/app/' });
  await page.reload();
  await expect(getText(t('rooms.empty'))).toBeVisible();
  await expect(page).toHaveURL(/\/app\/$/);
});

test('a reload asks before it discards the input of a form', async ({ server, openApp }) => {
  const { page, t, getField } = await openApp({
    user: await createUser(server),
    path: '/app/support',
  });
  await getField(t('support.message')).pressSequentially('Unsent');
  const dialogTypes = [];
  page.on('dialog', dialog => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });
  await page.reload();
  expect(dialogTypes).toEqual(['beforeunload']);
});

test("a field's error follows a language switch", async ({ openApp }) => {
  const { t, pressButton, getText } = await openApp({ path: '/app/sign-up' });
  await pressButton(t('common.continue'));
  await expect(getText(t('accounts.roleRequired'))).toBeVisible();
  await pressButton('العربية');
  await expect(getText(getTranslator('ar')('fieldErrors.required')).first()).toBeVisible();
});

test('an invitation survives a reload and a language switch during sign-up', async ({
  server,
  openApp,
}) => {
  const { room } = await createClass(server, { students: [] });
  const signUp = buildSignUp();
  const { page, t, ...app } = await openApp({ path: `/app/invite/${room.joinCode}` });
  await app.pressButton(t('accounts.createAccount'));
  await expect(page).toHaveURL(/\/app\/sign-up\?next=/);
  await page.reload();

  await page.getByRole('radio').first().click();
  for (const name of ['fullName', 'alias', 'email', 'password']) {
    await app.fillField(t(`accounts.${name}`), signUp[name]);
  }
  await app.pressButton('العربية');
  await app.pressButton('English');
  await app.pressButton(t('common.continue'));
  await app.fillField(t('accounts.code'), await server.mailbox.takeCode(signUp.email));
  await app.pressButton(t('accounts.verify'));

  await expect(app.getText('Statistics')).toBeVisible();
  expect(new URL(page.url()).pathname).toBe(`/app/invite/${room.joinCode}`);
});

test('an unknown address opens the room list', async ({ server, openApp }) => {
  const app = await openApp({ user: await createUser(server), path: '/app/no/such/page' });
  await expect(app.getText(app.t('rooms.empty'))).toBeVisible();
  await expect(app.page).toHaveURL(/\/app\/$/);

  await app.page.goto(`${app.network.url}/app/rooms/no-such-room`);
  await app.pressButton(app.t('rooms.backToRooms'));
  await expect(app.page).toHaveURL(/\/app\/$/);
});

test("the next person does not land in the previous one's room", async ({ server, openApp }) => {
  const { student, classmate, room } = await createClass(server);
  const app = await openApp({ ...LAPTOP, user: student, path: `/app/rooms/${room.id}` });
  await expect(app.page).toHaveTitle('Statistics · Halaqa');
  await app.openTab('Profile');
  await app.pressButton('Sign out');
  await app.pressSheetButton('Sign out');
  await expect(app.page).toHaveURL(/\/app\/$/);
  await app.page.goBack();
  await expect(app.page).toHaveURL(/\/app\/$/);

  await app.signIn(classmate);

  await expect(app.getText('Choose a room')).toBeVisible();
});

test('an insecure origin says that the app needs HTTPS', async ({ server, openApp }) => {
  const { page, getText } = await openApp();
  // The test server answers for this origin, so the name is never resolved.
  await page.route('http://halaqa.test/**', async route => {
    const url = server.url + new URL(route.request().url()).pathname;
    await route.fulfill({ response: await route.fetch({ url }) });
  });

  await page.goto('http://halaqa.test/app/');

  await expect(getText('Halaqa needs HTTPS')).toBeVisible();
  await expect(getText('Open the secure address')).toHaveAttribute(
    'href',
    'https://halaqa.test/app/'
  );
  await page.unrouteAll({ behavior: 'wait' });
});
