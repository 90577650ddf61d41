import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createClass } from '../support/builders';
import { expect, LAPTOP, test } from '../support/journey';
import { attachFiles, openChat, recordVideo, sendFiles } from '../support/media-journey';
import {
  createCameraPhoto,
  createHeicBytes,
  createPng,
  createThreeFrameGif,
  createWav,
  sendPhoto,
} from '../support/media-samples';

async function openClassmates(server, openApp, senderOptions = {}) {
  const { student, classmate } = await createClass(server, { students: [{}, { language: 'ar' }] });
  return Promise.all([openChat(openApp, student, senderOptions), openChat(openApp, classmate)]);
}

async function downloadFile(app, name) {
  const downloading = app.page.waitForEvent('download');
  await app.pressButton(app.t('files.download', { name }));
  const download = await downloading;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

function countCachedFiles({ page }) {
  return page.evaluate(async () => {
    const getResult = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('halaqa-media'));
    return getResult(database.transaction('files').objectStore('files').count());
  });
}

test('a photo and a GIF reach a classmate, who opens them', async ({ server, openApp }) => {
  const [sender, reader] = await openClassmates(server, openApp);
  const gif = await createThreeFrameGif(2400, 600);
  const photo = await createCameraPhoto({ width: 4000, height: 3000 });
  await attachFiles(sender, 'library', [
    { name: 'Layla.jpg', mimeType: 'image/jpeg', buffer: photo },
    { name: 'wave.gif', mimeType: 'image/gif', buffer: gif },
  ]);
  await sender.fillField('Caption (optional)', 'From the board');
  await sender.pressSheetButton('Send');
  await expect(reader.getText('From the board')).toBeVisible();

  await reader.pressButton(reader.t('media.viewPhoto'));
  const viewed = reader.page.getByRole('dialog').locator('img').last();
  await expect(viewed).toHaveJSProperty('naturalHeight', 2048);
  await expect(viewed).toHaveJSProperty('naturalWidth', 1536);
  await reader.pressSheetButton(reader.t('common.close'));

  await reader.pressButton(reader.t('media.viewGif'));
  expect(await downloadFile(reader, reader.t('media.gif'))).toEqual({
    name: 'animation.gif',
    content: gif,
  });
});

test('a renamed document and an undecodable photo arrive as files', async ({ server, openApp }) => {
  const [sender, reader] = await openClassmates(server, openApp);
  const content = randomBytes(5000);
  await attachFiles(sender, 'documents', {
    name: 'Layla Hassan.xyz',
    mimeType: '',
    buffer: content,
  });
  await expect(sender.getField('File name')).toHaveValue('Layla Hassan.xyz');
  await sender.fillField('File name', 'summary');
  await sender.pressSheetButton('Send');
  expect(await downloadFile(reader, 'summary.xyz')).toEqual({ name: 'summary.xyz', content });
  await expect(reader.getButton(reader.t('files.open', { name: 'summary.xyz' }))).toBeVisible();

  await sendFiles(sender, 'camera', {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: createHeicBytes(),
  });
  expect((await downloadFile(reader, 'a.jpg')).content).toEqual(createHeicBytes());
});

test('audio and video play one at a time, with seeking', async ({ server, openApp }) => {
  const [sender, { page, t, ...reader }] = await openClassmates(server, openApp);
  await sendFiles(sender, 'documents', [
    { name: 'short.wav', mimeType: 'audio/wav', buffer: createWav(200) },
    { name: 'lecture.wav', mimeType: 'audio/wav', buffer: createWav(1000) },
    { name: 'lab.webm', mimeType: 'video/webm', buffer: await recordVideo(sender) },
  ]);
  const getPosition = tag => page.locator(tag).evaluate(element => element.currentTime);
  await reader.getButton(t('media.play', { name: 'lab.webm' })).waitFor();

  await reader.pressButton(t('media.play', { name: 'short.wav' }));
  await expect.poll(() => getPosition('audio')).toBeGreaterThan(0);
  await reader.pressButton(t('media.play', { name: 'lecture.wav' }));
  await expect(reader.getButton(t('media.play', { name: 'short.wav' }))).toBeVisible();

  const seekBar = page.getByRole('slider').last();
  await expect(seekBar).toHaveAttribute('aria-valuemax', '1000');
  const { width } = await seekBar.boundingBox();
  await seekBar.click({ position: { x: width * 0.75, y: 20 } });
  await expect.poll(() => getPosition('audio')).toBeGreaterThan(730);
  await reader.pressButton(t('media.pause', { name: 'lecture.wav' }));
  const pausedSec = await getPosition('audio');
  await seekBar.press('ArrowLeft');
  await expect.poll(() => getPosition('audio')).toBeLessThan(pausedSec);
  await reader.pressButton(t('media.play', { name: 'lecture.wav' }));

  await reader.pressButton(t('media.play', { name: 'lab.webm' }));
  await expect.poll(() => getPosition('video')).toBeGreaterThan(0);
  await expect(page.locator('audio')).toHaveJSProperty('paused', true);
});

test('a pasted picture and a dropped file reach a classmate', async ({ server, openApp }) => {
  const [sender, reader] = await openClassmates(server, openApp, LAPTOP);
  const dispatchFile = (eventType, name, type, content) =>
    sender.getField('Write a message').evaluate(
      (field, file) => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([new Uint8Array(file.bytes)], file.name, file));
        const init = { bubbles: true, clipboardData: transfer, dataTransfer: transfer };
        field.dispatchEvent(
          new (file.eventType === 'paste' ? ClipboardEvent : DragEvent)(file.eventType, init)
        );
      },
      { eventType, name, type, bytes: [...content] }
    );

  await dispatchFile('paste', 'image.png', 'image/png', await createPng(300, 200));
  await sender.pressSheetButton('Send');
  await expect(reader.page.getByTestId('message-row').locator('img')).toHaveJSProperty(
    'naturalWidth',
    300
  );

  await dispatchFile('drop', 'notes.txt', 'text/plain', Buffer.from('notes'));
  await sender.pressSheetButton('Send');
  await expect(reader.page.getByTestId('message-row').getByText('notes.txt')).toBeVisible();
});

test('an oversized file is refused, and an upload can be cancelled', async ({
  server,
  openApp,
}) => {
  const { student, room } = await createClass(server, { students: [{}] });
  const sender = await openChat(openApp, student);
  const file = { name: 'scan.pdf', mimeType: 'application/pdf' };
  await attachFiles(sender, 'documents', { ...file, buffer: Buffer.alloc(25 * 2 ** 20 + 1) });
  await expect(sender.getText(/is 25\.1 MB\. A file can be up to 25 MB/)).toBeVisible();

  await sender.page.route('**/attachments', () => {});
  await sendFiles(sender, 'documents', { ...file, buffer: randomBytes(5000) });
  await expect(sender.page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  await sender.pressButton('Cancel upload');
  await expect(sender.getText('scan.pdf')).toBeHidden();
  expect((await student.get(`/rooms/${room.id}/messages`)).items).toEqual([]);
});

test('a photo that failed to load can be retried', async ({ server, openApp }) => {
  const { teacher, student, room } = await createClass(server, { students: [{}] });
  const reader = await openChat(openApp, student);
  await reader.page.route('**/thumbnail', route => route.abort());
  await sendPhoto(teacher, room.id);
  await expect(reader.getText('Could not load this')).toBeVisible();
  await reader.page.unroute('**/thumbnail');
  await reader.pressButton('Retry');
  await expect(reader.page.getByTestId('message-row').locator('img')).toHaveJSProperty(
    'naturalHeight',
    560
  );
});

test('deleting a photo closes its viewer and empties the cache', async ({ server, openApp }) => {
  const { teacher, student, room } = await createClass(server, { students: [{}] });
  const message = await sendPhoto(teacher, room.id);
  const reader = await openChat(openApp, student);
  await reader.pressButton('View the photo');
  await expect.poll(() => countCachedFiles(reader)).toBe(2);
  await teacher.delete(`/messages/${message.id}`);
  await expect(reader.page.getByRole('dialog')).toBeHidden();
  await expect.poll(() => countCachedFiles(reader)).toBe(0);
});
