import { describe, expect, onTestFinished, test } from 'vitest';
import { buildDatabaseUrl } from '@halaqa/dev/postgres';
import { buildSignUp, createClass, createUser } from '../support/builders';
import { buildUploadForm, createHttpCaller } from '../support/http-caller';
import { startTcpProxy } from '../support/tcp-proxy';
import { startTestClient } from '../support/test-client';
import { LARGE_FILE, startPausedDownload } from '../support/transfers';
import { buildTexts, queueTexts } from './support/chat';
import { createInstallation, queryDatabase } from './support/installation';

describe('PostgreSQL', () => {
  const queryServer = (text, values?) => queryDatabase(buildDatabaseUrl('postgres'), text, values);
  const dropConnections = ({ databaseName }) =>
    queryServer(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = $1 and usename = current_user`,
      [databaseName]
    );
  const allowConnections = ({ databaseName }, isAllowed) =>
    queryServer(`alter database ${databaseName} allow_connections ${isAllowed}`);

  test('dropping its connections during chat loses, repeats and reorders nothing', async () => {
    const installation = await createInstallation();
    const node = await installation.startNode();
    const { teacher, student, room } = await createClass(node, { students: [{}] });
    const sender = await startTestClient(node, student);
    const reader = await startTestClient(node, teacher);
    const texts = buildTexts(40);

    for (let index = 0; index < texts.length; index += 5) {
      await queueTexts(sender, room.id, texts.slice(index, index + 5));
      await dropConnections(installation);
    }

    await expect.poll(() => reader.listTexts(room.id)).toEqual(texts);
  });

  test('dropping its connections under load gives only 503s and leaks no pool client', async () => {
    const installation = await createInstallation();
    const node = await installation.startNode();
    const { teacher, room } = await createClass(node, { students: [] });
    const statuses = new Set();
    let isDropping = true;
    async function readRepeatedly() {
      while (isDropping) statuses.add((await teacher.request('GET', `/rooms/${room.id}`)).status);
    }

    const readers = Array.from({ length: 20 }, readRepeatedly);
    for (let round = 0; round < 30; round++) {
      await expect.poll(() => teacher.get('/health')).toEqual({ ok: true });
      await dropConnections(installation);
    }
    isDropping = false;
    await Promise.all(readers);

    expect(statuses).toEqual(new Set([200, 503]));
    // The pool closes only once every client has been released.
    expect(await node.kill('SIGTERM')).toBe(0);
  });

  test('being down fails the health check, and the server recovers by itself', async () => {
    const installation = await createInstallation();
    const node = await installation.startNode();
    const getHealthStatus = async () => (await fetch(`${node.url}/health`)).status;

    await allowConnections(installation, false);
    await dropConnections(installation);
    await expect.poll(getHealthStatus).toBe(503);
    await allowConnections(installation, true);

    await expect.poll(getHealthStatus).toBe(200);
    // Signing up needs the job runner too.
    expect(await createUser(node)).toMatchObject({ role: 'student' });
  });
});

test('a code that could not be mailed arrives once SMTP is back', async () => {
  const installation = await createInstallation();
  const smtp = await startTcpProxy(() => installation.mailbox.url);
  onTestFinished(smtp.close);
  smtp.goOffline();
  const SMTP_URL = smtp.url.replace('http:', 'smtp:');
  const node = await installation.startNode({ settings: { SMTP_URL } });
  const http = createHttpCaller(node);
  const signUp = buildSignUp();

  const { challengeId } = await http.post('/auth/signup', signUp);
  await expect.poll(node.getOutput).toContain('Job attempt failed');
  smtp.goOnline();

  const code = await installation.mailbox.takeCode(signUp.email);
  expect((await http.post('/auth/verify', { challengeId, code })).user.email).toBe(signUp.email);
});

test('a full disk refuses an upload cleanly, and accepts it once there is space', async () => {
  const mountSmallDisk =
    'mkdir "$STORAGE_DIR" && mount -t tmpfs -o size=1m tmpfs "$STORAGE_DIR" && exec "$@"';
  const wrapper = ['unshare', '--map-root-user', '--mount', 'sh', '-c', mountSmallDisk, 'sh'];
  const node = await (await createInstallation()).startNode({ wrapper });
  const { teacher, room } = await createClass(node, { students: [] });
  const file = { content: 'x'.repeat(700_000) };
  const { id: attachmentId } = await teacher.upload(file);

  const refusal = await teacher.request('POST', '/attachments', buildUploadForm(file));

  expect(refusal).toMatchObject({ status: 503, code: 'unavailable' });
  expect(await node.listStoredFiles()).toHaveLength(1);
  await expect.poll(node.listOpenStoredFiles).toEqual([]);
  await expect.poll(node.getOutput).toContain('ENOSPC');

  const message = await teacher.sendMessage(room.id, { type: 'file', attachmentId });
  await teacher.delete(`/messages/${message.id}`);
  await expect.poll(node.listStoredFiles).toEqual([]);
  expect(await teacher.upload(file)).toMatchObject({ sizeBytes: 700_000 });
});

test('cancelled downloads of a file and of a zip close their files', async () => {
  const node = await (await createInstallation()).startNode();
  const { teacher, student, createAssignment } = await createClass(node, { students: [{}] });
  const assignment = await createAssignment();
  const { attachments } = await student.submit(assignment.id, [LARGE_FILE]);
  const paths = [
    `/attachments/${attachments[0].id}`,
    `/assignments/${assignment.id}/submissions.zip`,
  ];
  const downloads = await Promise.all(
    paths.map(path => startPausedDownload(node.url, teacher, path))
  );
  await expect.poll(node.listOpenStoredFiles).toHaveLength(2);

  for (const download of downloads) download.cancel();

  await expect.poll(node.listOpenStoredFiles).toEqual([]);
  expect(node.getOutput()).not.toContain('on garbage collection');
});
