import { describe, expect, it } from 'vitest';
import { createClass } from '@halaqa/test/builders';
import { startTestClient } from '@halaqa/test/test-client';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { selectAssignment, selectOutboxEntries } from '../..';

const server = await startServerForFile();

async function startStudentClient() {
  const testClass = await createClass(server, { students: [{}] });
  const app = await startTestClient(server, testClass.student);
  const roomId = testClass.room.id;
  const queueText = text => app.account.outbox.queueMessage({ roomId, type: 'text', text });
  return { ...testClass, app, roomId, queueText };
}

describe('outbox', () => {
  it('sends what was queued offline before a text queued while reconnecting', async () => {
    const { app, roomId, queueText } = await startStudentClient();
    await app.goOffline();
    for (const text of ['1', '2', '3']) await queueText(text);
    app.goOnline();
    await queueText('4');
    await expect.poll(() => app.listTexts(roomId)).toEqual(['1', '2', '3', '4']);
  });

  it('keeps a queued text across a restart', async () => {
    const { app, roomId, queueText } = await startStudentClient();
    await app.goOffline();
    await queueText('Still here');
    await app.restart();
    app.goOnline();
    await expect.poll(() => app.listTexts(roomId)).toEqual(['Still here']);
  });

  it('marks a refused text as failed, with the reason', async () => {
    const { app, student, queueText, setMemberStatus } = await startStudentClient();
    await setMemberStatus(student, 'suspended');
    await queueText('Refused');
    await expect
      .poll(() => selectOutboxEntries(app.getState()))
      .toMatchObject([{ text: 'Refused', error: { code: 'suspended' } }]);
  });

  it('submits files that were queued before a restart, then deletes their copies', async () => {
    const { app, roomId, createAssignment } = await startStudentClient();
    const { id: assignmentId } = await createAssignment();
    await app.goOffline();
    await app.account.outbox.queueSubmission({ roomId, assignmentId, keptAttachmentIds: [] }, [
      app.device.createFile('واجب.pdf', 'work'),
    ]);
    await app.restart();
    app.goOnline();
    await expect
      .poll(() => selectAssignment(app.getState(), roomId, assignmentId)?.mySubmission)
      .toMatchObject({ attachments: [{ fileName: 'واجب.pdf' }] });
    await expect.poll(app.device.listCopies).toEqual([]);
  });
});
