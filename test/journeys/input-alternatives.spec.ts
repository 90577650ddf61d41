import { createClass, createUser } from '../support/builders';
import { expect, LAPTOP, test } from '../support/journey';
import { createThreeFrameGif, sendPhoto } from '../support/media-samples';

test('the space bar and the arrow keys choose a radio', async ({ openApp }) => {
  const { page, t, pressButton } = await openApp();
  await pressButton(t('accounts.createAccount'));
  const radios = page.getByRole('radio');

  await radios.first().press('Space');
  await expect(radios.first()).toBeChecked();

  await page.keyboard.press('ArrowDown');
  await expect(radios.last()).toBeChecked();
  await expect(radios.last()).toBeFocused();
});

test('the left arrow key moves to the next tab in Arabic', async ({ server, openApp }) => {
  const { teacher, room } = await createClass(server, {
    teacher: { language: 'ar' },
    students: [],
  });
  const { page, t } = await openApp({ user: teacher, path: `/app/rooms/${room.id}/files` });
  await page.getByRole('tab', { name: t('sharedFiles.kinds.documents') }).press('ArrowLeft');
  await expect(page.getByRole('tab', { selected: true })).toHaveText(t('sharedFiles.kinds.photos'));
});

test('a dropdown works by keyboard', async ({ server, openApp }) => {
  const { page, t } = await openApp({ user: await createUser(server), path: '/app/support' });
  const dropdown = page.getByRole('combobox', { name: t('support.category') });
  await dropdown.press('Enter');
  await expect(page.getByRole('radio', { checked: true })).toBeFocused();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Space');
  await expect(dropdown).toHaveText(t('support.categories.feedback'));
  await expect(dropdown).toHaveAttribute('aria-expanded', 'false');
});

test('Tab continues in the screen that the keyboard opened', async ({ server, openApp }) => {
  const { teacher, room } = await createClass(server, { students: [] });
  const path = `/app/rooms/${room.id}`;
  const { page, t, getButton } = await openApp({ ...LAPTOP, user: teacher, path });
  await getButton(t('assignments.title')).press('Enter');
  await expect(
    page.getByRole('heading', { name: t('assignments.title'), exact: true })
  ).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(getButton(t('common.back'))).toBeFocused();
});

test('a button zooms a photo', async ({ server, openApp }) => {
  const { teacher, room } = await createClass(server, { students: [] });
  await sendPhoto(teacher, room.id);
  const { page, t, pressButton } = await openApp({ user: teacher, path: `/app/rooms/${room.id}` });
  await pressButton(t('media.viewPhoto'));
  await pressButton(t('media.zoom'));
  const image = page.getByRole('dialog').locator('img').last();
  await expect
    .poll(async () => (await image.boundingBox())?.width)
    .toBeGreaterThan(2 * page.viewportSize().width);
});

test('a GIF does not play by itself with reduced motion', async ({ server, openApp }) => {
  const { teacher, room } = await createClass(server, { students: [] });
  const gif = { content: await createThreeFrameGif(), fields: { purpose: 'chat_image' } };
  const { id } = await teacher.upload(gif);
  await teacher.sendMessage(room.id, { type: 'gif', attachmentId: id });
  const app = await openApp({ user: teacher, reducedMotion: 'reduce' });
  const requests = app.network.recordRequests();
  await app.openItem(room.title);
  await expect(app.page.getByTestId('message-row').locator('img')).toBeVisible();
  expect(requests.filter(request => request.includes(id))).toHaveLength(1);
});
