import { expect, test } from 'vitest';
import { createClass, signInAgain } from '@halaqa/test/builders';
import { LARGE_FILE, startPausedDownload } from '@halaqa/test/transfers';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { openLog } from '../../log';

let log = '';
const server = await startServerForFile({
  logger: openLog('info', { write: line => (log += line) }),
});

async function createClassWithFile() {
  const classroom = await createClass(server);
  const { teacher, room } = classroom;
  const { id: attachmentId } = await teacher.upload(LARGE_FILE);
  await teacher.sendMessage(room.id, { type: 'file', attachmentId });
  const startDownload = user =>
    startPausedDownload(server.url, user, `/attachments/${attachmentId}`);
  return { ...classroom, startDownload };
}

async function expectCutOff(download) {
  // A request is logged when its response closes.
  await expect.poll(() => log).toContain(download.requestId);
  expect(await download.finish()).toBe(false);
}

test("removal cuts off that member's download, and no other", async () => {
  const { student, classmate, startDownload, setMemberStatus } = await createClassWithFile();
  const otherDownload = await startDownload(classmate);
  const download = await startDownload(student);

  await setMemberStatus(student, 'removed');

  await expectCutOff(download);
  expect(await otherDownload.finish()).toBe(true);
});

test('signing out cuts off a download', async () => {
  const { student, startDownload } = await createClassWithFile();
  const download = await startDownload(student);

  await student.post('/auth/logout', { refreshToken: student.tokens.refreshToken });

  await expectCutOff(download);
});

test("a password reset cuts off every session's socket and download", async () => {
  const { student, startDownload } = await createClassWithFile();
  const sessions = [student, await signInAgain(server, student)];
  const connections = await Promise.all(sessions.map(session => session.connect()));
  const downloads = await Promise.all(sessions.map(startDownload));

  const { challengeId } = await student.post('/auth/password/forgot', { email: student.email });
  const code = await server.mailbox.takeCode(student.email);
  await student.post('/auth/password/reset', { challengeId, code, password: 'a new password' });

  for (const { socket } of connections) await expect.poll(() => socket.connected).toBe(false);
  for (const download of downloads) await expectCutOff(download);
});

test("deleting a room cuts off its zip, but not its owner's other download", async () => {
  const { teacher, student, room, createAssignment } = await createClass(server);
  const { id } = await createAssignment();
  await student.submit(id, [LARGE_FILE]);
  const ownFile = await teacher.upload(LARGE_FILE);
  const otherDownload = await startPausedDownload(
    server.url,
    teacher,
    `/attachments/${ownFile.id}`
  );
  const zip = await startPausedDownload(server.url, teacher, `/assignments/${id}/submissions.zip`);

  await teacher.delete(`/rooms/${room.id}`);

  await expectCutOff(zip);
  expect(await otherDownload.finish()).toBe(true);
});
