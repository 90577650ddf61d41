import sharp from 'sharp';
import { encode } from 'uqr';
import { buildSignUp, createClass, createUser } from '../support/builders';
import { expect, LAPTOP, test } from '../support/journey';

/** Reads the module grid of the QR code that is on screen. */
async function readQrModules(page, moduleCount) {
  const picture = await page.getByRole('img', { name: 'QR code' }).screenshot();
  const pixels = await sharp(picture).resize(moduleCount, moduleCount).greyscale().raw().toBuffer();
  return Array.from(pixels, brightness => brightness < 128);
}

test('an invitation survives sign-up and ends in the room', async ({ server, openApp }) => {
  const { teacher, room } = await createClass(server, { students: [] });
  const owner = await openApp({
    ...LAPTOP,
    user: teacher,
    path: `/app/rooms/${room.id}/info`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await owner.pressButton('Copy invitation link');
  await expect(owner.getText('Copied')).toBeVisible();
  const link = await owner.page.evaluate(() => navigator.clipboard.readText());

  await test.step('the QR code holds the same link', async () => {
    await owner.pressButton('Show QR code');
    const expected = encode(link, { ecc: 'M', border: 4 });
    await expect.poll(() => readQrModules(owner.page, expected.size)).toEqual(expected.data.flat());
    await expect(owner.getText(room.joinCode)).toBeVisible();
    await owner.pressButton('Back');
  });

  const invitee = await openApp({ language: 'ar', path: new URL(link).pathname });
  const { t } = invitee;
  const signUp = buildSignUp();
  await expect(invitee.getButton(t('invitations.openInApp'))).toBeVisible();
  await invitee.pressButton(t('accounts.createAccount'));
  await invitee.page.getByRole('radio', { name: t('roles.student') }).click();
  for (const name of ['fullName', 'alias', 'email', 'password']) {
    await invitee.fillField(t(`accounts.${name}`), signUp[name]);
  }
  await invitee.pressButton(t('common.continue'));
  await invitee.fillField(t('accounts.code'), await server.mailbox.takeCode(signUp.email));
  await invitee.pressButton(t('accounts.verify'));

  await expect(invitee.getText(t('rooms.realNameNotice'))).toBeVisible();
  await expect(owner.getText('1 member')).toBeVisible();
  await invitee.pressButton(t('invitations.join'));
  await expect(invitee.getField(t('composer.placeholder'))).toBeVisible();
  await expect(owner.getText(signUp.fullName)).toBeVisible();
});

test('a link that no longer works says why', async ({ server, openApp }) => {
  const { teacher, room } = await createClass(server, { students: [] });
  const app = await openApp({
    user: await createUser(server),
    path: `/app/invite/${room.joinCode}`,
  });
  await expect(app.getText('Statistics')).toBeVisible();

  const { joinCode } = await teacher.post(`/rooms/${room.id}/code/regenerate`);
  await app.page.reload();
  await expect(app.getText('This invitation no longer works')).toBeVisible();

  await teacher.delete(`/rooms/${room.id}`);
  await app.page.goto(`${app.network.url}/app/invite/${joinCode}`);
  await expect(app.getText('This room no longer exists')).toBeVisible();
});
