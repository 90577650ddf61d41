import { describe, expect, it } from 'vitest';
import { startStudentClient } from '@halaqa/test/test-client';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { selectAssignment, selectUser } from '../..';

const server = await startServerForFile();

describe('the sync after a reconnection', () => {
  it('delivers a missed message without an HTTP request', async () => {
    const { app, roomId, teacher } = await startStudentClient(server);
    await app.goOffline();
    await teacher.sendMessage(roomId, { text: 'Missed' });

    const requests = app.network.recordRequests();
    app.goOnline();
    await expect.poll(() => app.listTexts(roomId)).toEqual(['Missed']);
    expect(requests.filter(request => request.startsWith('GET /rooms'))).toEqual([]);
  });

  it('delivers a submission that was made on another device', async () => {
    const { app, roomId, student, createAssignment } = await startStudentClient(server);
    const { id: assignmentId } = await createAssignment();
    await app.account.rooms.catchUp(roomId);
    await app.account.rooms.refreshAll();
    await app.goOffline();
    await student.submit(assignmentId);

    app.goOnline();
    await expect
      .poll(() => selectAssignment(app.getState(), roomId, assignmentId).mySubmission)
      .toMatchObject({ version: 1 });
  });

  it('delivers a setting that was changed on another device', async () => {
    const { app, student } = await startStudentClient(server);
    await app.goOffline();
    await student.patch('/me', { pushEnabled: false });

    app.goOnline();
    await expect.poll(() => selectUser(app.getState()).pushEnabled).toBe(false);
  });
});
