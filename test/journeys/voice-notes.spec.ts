import { createClass } from '../support/builders';
import { expect, test } from '../support/journey';
import { holdMicrophone, openChat } from '../support/media-journey';

const WITH_MICROPHONE = { permissions: ['microphone'] };

function waitForTwoSeconds({ page }) {
  return expect(page.getByRole('timer')).not.toHaveText(/^0:0[01]$/);
}

function measurePeakAmplitude({ page }) {
  return page.locator('audio').evaluate(async element => {
    const bytes = await (await fetch(element.src)).arrayBuffer();
    const audio = await new OfflineAudioContext(1, 1, 8000).decodeAudioData(bytes);
    return audio.getChannelData(0).reduce((peak, sample) => Math.max(peak, sample), 0);
  });
}

test('a held recording reaches a classmate, who hears it', async ({ server, openApp }) => {
  const { student, classmate, room } = await createClass(server);
  const [sender, reader] = await Promise.all([
    openChat(openApp, student, WITH_MICROPHONE),
    openChat(openApp, classmate),
  ]);
  await holdMicrophone(sender);
  await waitForTwoSeconds(sender);
  await sender.page.mouse.up();

  // Looping keeps the player in the page however long the assertions take.
  await reader.page.evaluate(() =>
    addEventListener('play', ({ target }) => (target.loop = true), true)
  );
  await reader.pressButton('Play Voice note');
  await expect
    .poll(() => reader.page.locator('audio').evaluate(audio => audio.played.length))
    .toBe(1);
  expect(await measurePeakAmplitude(reader)).toBeGreaterThan(0.01);
  const [{ attachment }] = (await classmate.get(`/rooms/${room.id}/messages`)).items;
  expect(attachment.mimeType).toMatch(/^audio\/(mpeg|mp4)$/);
  expect(attachment.durationSec).toBeGreaterThanOrEqual(2);
});

test('in Arabic, sliding right cancels and sliding up locks', async ({ server, openApp }) => {
  const { student, room } = await createClass(server, { students: [{ language: 'ar' }] });
  const sender = await openChat(openApp, student, WITH_MICROPHONE);
  const { page, t } = sender;
  const slideToCancel = await holdMicrophone(sender);
  await slideToCancel(160, 0);
  await page.mouse.up();
  await expect(page.getByRole('timer')).toBeHidden();

  const slideToLock = await holdMicrophone(sender);
  await slideToLock(0, -120);
  await page.mouse.up();
  await expect(sender.getText(t('composer.recordingStatus.locked'))).toBeVisible();
  await waitForTwoSeconds(sender);
  // The gesture area around the button receives the touch.
  await sender.getButton(t('composer.sendVoice')).tap({ force: true });
  await expect(page.getByRole('slider')).toBeVisible();
  expect((await student.get(`/rooms/${room.id}/messages`)).items).toHaveLength(1);
});

test('a refused microphone explains how to allow it', async ({ server, openApp }) => {
  const { student } = await createClass(server, { students: [{}] });
  const sender = await openChat(openApp, student, { permissions: [] });
  await sender.getButton('Record a voice note').press('Enter');
  await expect(sender.page.getByRole('dialog', { name: 'Allow the microphone' })).toBeVisible();
});
