import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createClass, createUser, signInAgain } from '../support/builders';
import { buildUploadForm } from '../support/http-caller';
import { startTcpProxy } from '../support/tcp-proxy';
import { LARGE_FILE } from '../support/transfers';
import { readZipEntries } from '../support/zip-reader';
import { createInstallation } from './support/installation';
import { startSeaweedFs } from './support/services';

const s3 = await startSeaweedFs();
afterAll(s3.stop);

test('files uploaded through one node come back in a zip from another', async () => {
  const { startNode } = await createInstallation(s3.settings);
  const [nodeA, nodeB] = await Promise.all([startNode(), startNode()]);
  const { teacher, student, createAssignment } = await createClass(nodeA, { students: [{}] });
  const assignment = await createAssignment();
  await student.submit(assignment.id, [LARGE_FILE, { content: 'الحل' }]);

  const { fetchResponse } = await signInAgain(nodeB, teacher);
  const response = await fetchResponse(`/assignments/${assignment.id}/submissions.zip`);

  const [large, small] = await readZipEntries(await response.arrayBuffer());
  expect(large.content.equals(LARGE_FILE.content)).toBe(true);
  expect(small.content.toString()).toBe('الحل');
});

test('a byte range is served from the bucket', async () => {
  const user = await createUser(await (await createInstallation(s3.settings)).startNode());
  const { id } = await user.upload({ content: '0123456789' });

  const response = await user.fetchResponse(`/attachments/${id}`, {
    headers: { Range: 'bytes=2-4' },
  });

  expect([response.status, await response.text()]).toEqual([206, '234']);
});

test("deleting a message deletes its file's object", async () => {
  const { startNode, query } = await createInstallation(s3.settings);
  const { teacher, room } = await createClass(await startNode(), { students: [] });
  const { id: attachmentId } = await teacher.upload();
  const message = await teacher.sendMessage(room.id, { type: 'file', attachmentId });
  const [{ key }] = await query('select storage_key as key from attachments');
  expect(await s3.listKeys()).toContain(key);

  await teacher.delete(`/messages/${message.id}`);

  await expect.poll(s3.listKeys).not.toContain(key);
});

test('a refused upload stores no object', async () => {
  const user = await createUser(await (await createInstallation(s3.settings)).startNode());
  const keysBefore = await s3.listKeys();
  const form = buildUploadForm({ content: Buffer.alloc(LARGE_FILE.content.length + 1) });

  expect((await user.request('POST', '/attachments', form)).code).toBe('too_large');
  expect(await s3.listKeys()).toEqual(keysBefore);
});

test('transfers answer 503 while the store is unreachable, and work again afterwards', async () => {
  const network = await startTcpProxy(() => s3.settings.S3_ENDPOINT);
  onTestFinished(network.close);
  const { startNode } = await createInstallation({ ...s3.settings, S3_ENDPOINT: network.url });
  const user = await createUser(await startNode());
  const { id } = await user.upload();

  network.goOffline();
  expect((await user.request('POST', '/attachments', buildUploadForm())).status).toBe(503);
  expect((await user.request('GET', `/attachments/${id}`)).status).toBe(503);

  network.goOnline();
  expect(await user.upload({ content: 'again' })).toMatchObject({ sizeBytes: 5 });
});

test('a wrong secret key stops the start and names the store', async () => {
  const { startNode } = await createInstallation({ ...s3.settings, S3_SECRET_ACCESS_KEY: 'wrong' });

  await expect(startNode()).rejects.toThrow(/S3_BUCKET at S3_ENDPOINT.*403/);
});
