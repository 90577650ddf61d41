import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildSignUp, createClass, createUser } from '../support/builders';
import { createHttpCaller } from '../support/http-caller';
import { LARGE_FILE, startPausedDownload, startPausedUpload } from '../support/transfers';
import { buildTexts } from './support/chat';
import { createInstallation } from './support/installation';

const PARTIAL_FILE = expect.stringMatching(/\.partial$/);

describe('SIGKILL', () => {
  test('keeps every acknowledged message and upload', async () => {
    const installation = await createInstallation();
    const node = await installation.startNode();
    const { teacher, students, room } = await createClass(node, { students: Array(8).fill({}) });
    const acknowledgedIds = [];
    const contentsById = new Map();

    async function uploadUntilKilled() {
      for (;;) {
        const content = randomBytes(50_000).toString('hex');
        contentsById.set((await teacher.upload({ content })).id, content);
      }
    }
    async function sendUntilKilled(student) {
      const { socket, sendMessage } = await student.connect();
      for (const text of buildTexts(120)) {
        if (!socket.connected) return;
        acknowledgedIds.push((await sendMessage(room.id, { text })).message.id);
        if (acknowledgedIds.length === 500) await node.kill();
      }
    }
    const uploading = Promise.allSettled([uploadUntilKilled(), uploadUntilKilled()]);
    await expect.poll(() => contentsById.size).toBeGreaterThan(0);
    await Promise.allSettled([uploading, ...students.map(sendUntilKilled)]);
    await node.start();

    expect(acknowledgedIds.length).toBeGreaterThanOrEqual(500);
    expect(
      await installation.query('select from messages where id = any($1)', [acknowledgedIds])
    ).toHaveLength(acknowledgedIds.length);
    for (const [id, content] of contentsById) {
      expect(await (await teacher.fetchResponse(`/attachments/${id}`)).text()).toBe(content);
    }
  });

  test('leaves a half-written upload unrecorded, and the sweep removes it', async () => {
    const installation = await createInstallation();
    const node = await installation.startNode();
    startPausedUpload(node.url, await createUser(node), randomBytes(100_000));
    await expect.poll(node.listStoredFiles).toEqual([PARTIAL_FILE]);

    await node.kill();
    await node.start();
    await installation.query(`update file_writes set started_at = now() - interval '25 hours'`);
    await installation.query(`select graphile_worker.add_job('sweep_file_writes')`);

    await expect.poll(node.listStoredFiles).toEqual([]);
    expect(await installation.query('select from attachments')).toEqual([]);
  });

  test("lets another node finish the killed node's running job", async () => {
    const silentSmtp = createServer(socket => socket.on('error', () => socket.destroy()));
    await once(silentSmtp.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void silentSmtp.close());
    const installation = await createInstallation();
    const node = await installation.startNode({
      settings: { SMTP_URL: `smtp://127.0.0.1:${silentSmtp.address().port}` },
    });
    const signUp = buildSignUp();
    await Promise.all([
      once(silentSmtp, 'connection'),
      createHttpCaller(node).post('/auth/signup', signUp),
    ]);

    await node.kill();
    await installation.startNode();

    expect(await installation.mailbox.takeCode(signUp.email)).toMatch(/^\d{6}$/);
  });
});

describe('SIGTERM', () => {
  test('finishes running transfers, refuses new connections and exits with 0', async () => {
    const node = await (await createInstallation()).startNode();
    const user = await createUser(node);
    const { id } = await user.upload(LARGE_FILE);
    const download = await startPausedDownload(node.url, user, `/attachments/${id}`);
    const upload = startPausedUpload(node.url, user, randomBytes(100_000));
    await expect.poll(node.listStoredFiles).toContainEqual(PARTIAL_FILE);

    const exitCode = node.kill('SIGTERM');
    await expect.poll(node.getOutput).toContain('Server is draining');

    await expect(fetch(`${node.url}/health`)).rejects.toThrow('fetch failed');
    expect(await upload.finish()).toMatchObject({ sizeBytes: 100_000 });
    expect(await download.finish()).toBe(true);
    expect(await exitCode).toBe(0);
  });

  test('acks a running send before it closes the socket', async () => {
    const installation = await createInstallation();
    const node = await installation.startNode();
    const { teacher, room } = await createClass(node, { students: [] });
    const { sendMessage, flushEvents } = await teacher.connect();
    const lockHolder = new pg.Client(installation.settings.DATABASE_URL);
    await lockHolder.connect();
    await lockHolder.query('begin; select from rooms for update');
    const ack = sendMessage(room.id);
    await flushEvents();

    const exitCode = node.kill('SIGTERM');
    await expect.poll(node.getOutput).toContain('Server is draining');
    await lockHolder.end();

    expect(await ack).toMatchObject({ ok: true });
    expect(await exitCode).toBe(0);
  });
});
