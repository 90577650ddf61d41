import { buildSignUp } from '../support/builders';
import { expect, test } from '../support/journey';

test('the mailed code still works after the app is reloaded', async ({ server, openApp }) => {
  const { email, password, fullName, alias } = buildSignUp();
  const app = await openApp();
  const { t } = app;
  await app.pressButton(t('accounts.createAccount'));
  await app.page.getByRole('radio', { name: t('roles.student') }).click();
  await app.fillField(t('accounts.fullName'), fullName);
  await app.fillField(t('accounts.alias'), alias);
  await app.fillField(t('accounts.email'), email);
  await app.fillField(t('accounts.password'), password);
  await app.pressButton(t('common.continue'));
  await expect(app.getField(t('accounts.code'))).toBeVisible();

  await app.page.reload();
  await app.fillField(t('accounts.code'), await server.mailbox.takeCode(email));
  await app.pressButton(t('accounts.verify'));

  await expect(app.getText(t('rooms.empty'))).toBeVisible();
});
