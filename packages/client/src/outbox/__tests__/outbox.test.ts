import { describe, expect, it, vi } from 'vitest';
import { insertMessages } from '@halaqa/test/builders';
import { startStudentClient } from '@halaqa/test/test-client';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { selectOrphanedEntries, selectRoom, selectRoomContent } from '../..';

const server = await startServerForFile();

async function listStoredTexts(senderId) {
  const rows = await server.query('select text from messages where sender_id = $1 order by seq', [
    senderId,
  ]);
  return rows.map(row => row.text);
}

describe('queued texts', () => {
  it('sends what was queued offline before a text queued while reconnecting', async () => {
    const { app, roomId } = await startStudentClient(server);
    await app.goOffline();
    for (const text of ['1', '2', '3']) await app.queueText(roomId, text);
    app.goOnline();
    await app.queueText(roomId, '4');
    await expect.poll(() => app.listTexts(roomId)).toEqual(['1', '2', '3', '4']);
  });

  it('delivers once when the ack is lost and both the app and the server restart', async () => {
    const { app, roomId, student } = await startStudentClient(server);
    app.network.loseResponses();
    await app.queueText(roomId, 'Once');
    await expect.poll(() => listStoredTexts(student.id)).toEqual(['Once']);
    await app.goOffline();
    await server.stop();
    await server.start();
    await app.restart();
    expect(app.listEntries()).toHaveLength(1);

    app.goOnline();
    await expect.poll(app.listEntries).toEqual([]);
    await expect.poll(() => app.listTexts(roomId)).toEqual(['Once']);
    expect(await listStoredTexts(student.id)).toEqual(['Once']);
  });

  it('keeps a queued text and the newest messages of 20,000 in a store limited to 2 MB', async () => {
    const { app, roomId, student, teacher } = await startStudentClient(server);
    app.account.connection.setViewedRoom(roomId);
    for (let batchIndex = 0; batchIndex < 20; batchIndex++) {
      await insertMessages(server, roomId, teacher.id, 1000);
      await app.account.rooms.catchUp(roomId);
    }
    expect(app.listTexts(roomId)).toHaveLength(20_000);
    await app.goOffline();
    await app.queueText(roomId, 'Still here');
    await app.account.flushCache();
    await app.restart();
    expect(app.listTexts(roomId).at(-1)).toBe('Message 1000');

    app.goOnline();
    await expect.poll(() => listStoredTexts(student.id)).toEqual(['Still here']);
  });

  it('rejects, with nothing queued, when the device cannot store the entry', async () => {
    const { app, roomId } = await startStudentClient(server);
    await app.goOffline();
    vi.spyOn(app.device.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    await expect(app.queueText(roomId, 'No space')).rejects.toThrow('Disk full');
    expect(app.listEntries()).toEqual([]);
  });

  it('marks a refused text as failed, and sends it on a retry', async () => {
    const { app, roomId, student, setMemberStatus } = await startStudentClient(server);
    await setMemberStatus(student, 'suspended');
    await app.queueText(roomId, 'Refused');
    await expect.poll(app.listEntries).toMatchObject([{ error: { code: 'suspended' } }]);

    await setMemberStatus(student, 'active');
    await app.account.outbox.retry(app.listEntries()[0].clientId);
    await expect.poll(() => listStoredTexts(student.id)).toEqual(['Refused']);
  });

  it('opens a stored entry whose error code is unknown', async () => {
    const { app, roomId } = await startStudentClient(server);
    await app.goOffline();
    await app.queueText(roomId, 'Kept');
    const [key, json] = [...app.device.values].find(([key]) => key.includes('/outbox/'));
    const error = { code: 'code_of_a_newer_server', message: 'Refused' };
    app.device.values.set(key, JSON.stringify({ ...JSON.parse(json), error }));
    await app.restart();
    expect(app.listEntries()).toMatchObject([{ text: 'Kept', error: { code: 'internal_error' } }]);
  });
});

describe('queued items of a room that is gone', () => {
  it('keeps them after a removal, and returns them to the room on readmission', async () => {
    const { app, roomId, student, setMemberStatus } = await startStudentClient(server);
    await app.goOffline();
    await app.queueText(roomId, 'My question');
    await setMemberStatus(student, 'removed');
    app.goOnline();
    await expect
      .poll(() => selectOrphanedEntries(app.getState()))
      .toMatchObject([{ text: 'My question', error: { code: 'removed' } }]);

    await setMemberStatus(student, 'active');
    await expect.poll(() => selectRoomContent(app.getState(), roomId)).not.toBeNull();
    expect(selectOrphanedEntries(app.getState())).toEqual([]);
    expect(app.listEntries()).toMatchObject([{ text: 'My question' }]);
  });

  it('keeps them after leaving on another device', async () => {
    const { app, roomId, student } = await startStudentClient(server);
    await app.goOffline();
    await app.queueText(roomId, 'Goodbye');
    await student.post(`/rooms/${roomId}/leave`);
    app.goOnline();
    await expect
      .poll(() => selectOrphanedEntries(app.getState()))
      .toMatchObject([{ text: 'Goodbye' }]);
  });

  it('keeps them, with their files, after the room is deleted', async () => {
    const { app, roomId, teacher } = await startStudentClient(server);
    await app.goOffline();
    await app.account.outbox.queueMessage(
      { roomId, type: 'file' },
      app.device.createFile('a.txt', 'a')
    );
    await app.queueText(roomId, 'My question');
    await teacher.delete(`/rooms/${roomId}`);
    app.goOnline();
    await expect
      .poll(() => selectOrphanedEntries(app.getState()))
      .toMatchObject([
        { type: 'file', error: { code: 'room_deleted' } },
        { text: 'My question', error: { code: 'room_deleted' } },
      ]);
    expect(app.device.listCopies()).toHaveLength(1);
    expect(selectRoom(app.getState(), roomId)).toBeUndefined();
  });
});
