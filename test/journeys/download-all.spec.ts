import { rm } from 'node:fs/promises';
import { createClass } from '../support/builders';
import { expect, LAPTOP, test } from '../support/journey';
import { readZipEntries } from '../support/zip-reader';

const FILE_BYTES = 9 * 2 ** 20;

/** Three students have submitted enough for the app to ask where to save the zip. */
async function openLargeAssignment(server, openApp) {
  const { teacher, students, room, createAssignment } = await createClass(server, {
    students: ['Omar Ali', 'omar ali', 'ليلى حسن'].map(fullName => ({ fullName })),
  });
  const { id } = await createAssignment();
  const files = [{ name: 'scan.pdf', content: Buffer.alloc(FILE_BYTES) }];
  await Promise.all(students.map(student => student.submit(id, files)));
  const path = `/app/rooms/${room.id}/assignments/${id}`;
  const app = await openApp({ ...LAPTOP, user: teacher, path });
  // Automation cannot answer the system's dialog, so the file goes to the origin's own file system.
  await app.page.evaluate(() => {
    window.showSaveFilePicker = async ({ suggestedName }) =>
      (await navigator.storage.getDirectory()).getFileHandle(suggestedName, { create: true });
  });
  await expect(app.getText('3 files · 27 MB')).toBeVisible();
  return { app, assignmentId: id };
}

function listSavedFileSizes({ page }) {
  return page.evaluate(async () => {
    const handles = await Array.fromAsync((await navigator.storage.getDirectory()).values());
    const zipHandles = handles.filter(handle => handle.name.endsWith('.zip'));
    return Promise.all(zipHandles.map(async handle => (await handle.getFile()).size));
  });
}

async function readSavedFile({ page }, fileName) {
  const dataUrl = await page.evaluate(async name => {
    const handle = await (await navigator.storage.getDirectory()).getFileHandle(name);
    const reader = new FileReader();
    reader.readAsDataURL(await handle.getFile());
    return new Promise(resolve => (reader.onload = () => resolve(reader.result)));
  }, fileName);
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

async function limitBandwidth(session, bytesPerSec) {
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: bytesPerSec,
    uploadThroughput: -1,
  });
}

test('a large zip is saved whole or not at all', async ({ server, openApp }) => {
  const { app, assignmentId } = await openLargeAssignment(server, openApp);
  const { t, page } = app;
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  const downloadButton = app.getButton(t('submissions.downloadAll'));

  await test.step('it shows progress, and cancelling leaves no file', async () => {
    await limitBandwidth(session, 2 ** 18);
    await downloadButton.click();
    await expect(app.getText(/^[1-9].* of 27.1 MB$/)).toBeVisible();
    await app.pressButton(t('files.cancelDownload'));
    await expect(downloadButton).toBeVisible();
    expect(await listSavedFileSizes(app)).toEqual([]);
    await limitBandwidth(session, -1);
  });

  await test.step('a failed transfer shows an error and leaves no file', async () => {
    await page.route(/submissions\.zip/, route =>
      route.request().method() === 'GET' ? route.abort() : route.continue()
    );
    await downloadButton.click();
    await expect(app.getText(t('errors.unavailable'))).toBeVisible();
    expect(await listSavedFileSizes(app)).toEqual([]);
    await page.unrouteAll();
  });

  await test.step('a complete transfer holds each file under its real name and time', async () => {
    const pendingResponse = page.waitForResponse(
      response => response.url().includes('.zip') && response.request().method() === 'GET'
    );
    await downloadButton.click();
    await pendingResponse;
    await expect(downloadButton).toBeVisible();
    const entries = await readZipEntries(await readSavedFile(app, 'Exercise 1.zip'));
    const timePattern = /\d{4}-\d\d-\d\d_\d\d-\d\d/;
    expect(
      entries.map(({ name, content }) => [name.replace(timePattern, 'TIME'), content.length])
    ).toEqual([
      ['Omar Ali_TIME_1.pdf', FILE_BYTES],
      ['omar ali (2)_TIME_1.pdf', FILE_BYTES],
      ['ليلى حسن_TIME_1.pdf', FILE_BYTES],
    ]);
  });

  await test.step('a missing stored file shows an error', async () => {
    const [{ storage_key: storageKey }] = await server.query(
      'select storage_key from attachments where assignment_id = $1',
      [assignmentId]
    );
    await rm((await server.listStoredFiles()).find(path => path.endsWith(storageKey)));
    await downloadButton.click();
    await expect(app.getText(t('errors.file_missing'))).toBeVisible();
  });
});
