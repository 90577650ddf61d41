import { describe, expect, it } from 'vitest';
import { assignmentEndpoints } from '@halaqa/contract';
import { insertMessages } from '@halaqa/test/builders';
import { startStudentClient } from '@halaqa/test/test-client';
import { startServerForFile } from '@halaqa/test/vitest-server';
import {
  getMessageWindow,
  selectMember,
  selectRoom,
  selectRoomContent,
  selectUnavailableReason,
  selectUser,
} from '../..';

const server = await startServerForFile();

function buildTexts(firstNumber, count) {
  return Array.from({ length: count }, (_, index) => `Message ${firstNumber + index}`);
}

describe('an app that starts offline', () => {
  it('shows the cached rooms, messages, pins and assignments', async () => {
    const { app, roomId, teacher, createAssignment } = await startStudentClient(server);
    const message = await teacher.sendMessage(roomId, { text: 'Read chapter 2' });
    await teacher.put(`/messages/${message.id}/pin`);
    await createAssignment();
    await app.account.rooms.catchUp(roomId);
    await app.goOffline();
    await app.account.flushCache();
    await app.restart();
    expect(selectRoomContent(app.getState(), roomId)).toMatchObject({
      messages: [{ text: 'Read chapter 2', pinned: true }, { systemKey: 'assignment_posted' }],
      assignments: [{ title: 'Exercise 1' }],
    });
  });
});

describe('catch-up', () => {
  it('shows 120 missed messages before a 121st that arrives live ahead of them', async () => {
    const { app, roomId, teacher } = await startStudentClient(server);
    await app.goOffline();
    await insertMessages(server, roomId, teacher.id, 120);
    app.network.interceptRequests(request => (request.includes('/changes') ? 503 : undefined));
    app.goOnline();
    await expect.poll(app.getStatus).toBe('online');
    const liveEvent = new Promise(resolve => app.account.connection.on('message:new', resolve));
    await teacher.sendMessage(roomId, { text: 'Message 121' });
    await liveEvent;
    expect(app.listTexts(roomId)).toEqual([]);

    app.network.interceptRequests();
    await expect.poll(() => app.listTexts(roomId)).toEqual(buildTexts(1, 121));
  });

  it('loads only the newest page, without a hole, after a very long absence', async () => {
    const { app, roomId, teacher } = await startStudentClient(server);
    await teacher.sendMessage(roomId, { text: 'Old' });
    await app.account.rooms.catchUp(roomId);
    await app.goOffline();
    await insertMessages(server, roomId, teacher.id, 1500);
    app.goOnline();
    await expect.poll(() => app.listTexts(roomId)).toEqual(buildTexts(1451, 50));
    expect(getMessageWindow(selectRoomContent(app.getState(), roomId)).hasOlder).toBe(true);
  });

  it('removes a pinned file that was deleted meanwhile', async () => {
    const { app, roomId, teacher } = await startStudentClient(server);
    const { id: attachmentId } = await teacher.upload();
    const message = await teacher.sendMessage(roomId, { type: 'file', attachmentId });
    await teacher.put(`/messages/${message.id}/pin`);
    await app.account.rooms.catchUp(roomId);
    await app.goOffline();
    await teacher.delete(`/messages/${message.id}`);
    app.goOnline();
    await expect
      .poll(() => selectRoomContent(app.getState(), roomId).messages)
      .toMatchObject([{ state: 'deleted', pinned: false, attachment: null }]);
    const url = `${app.network.url}/attachments/${attachmentId}`;
    await expect(
      app.account.downloads.start({ url, roomId, fileName: 'notes.txt' })
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  it('learns of a suspension', async () => {
    const { app, roomId, student, setMemberStatus } = await startStudentClient(server);
    await app.goOffline();
    await setMemberStatus(student, 'suspended');
    app.goOnline();
    await expect.poll(() => selectRoom(app.getState(), roomId).myStatus).toBe('suspended');
  });

  it('learns of an alias that its user changed on another device', async () => {
    const { app, roomId, student } = await startStudentClient(server);
    await app.goOffline();
    await student.patch('/me', { alias: 'Cedar' });
    app.goOnline();
    await expect.poll(() => selectMember(app.getState(), roomId, student.id).alias).toBe('Cedar');
    await expect.poll(() => selectUser(app.getState()).alias).toBe('Cedar');
  });

  it.each([
    ['removed', ({ student, setMemberStatus }) => setMemberStatus(student, 'removed')],
    ['room_deleted', ({ teacher, roomId }) => teacher.delete(`/rooms/${roomId}`)],
  ])('drops the room and its stored cache for the reason %s', async (reason, endAccess) => {
    const testClass = await startStudentClient(server);
    const { app, roomId } = testClass;
    await app.account.flushCache();
    await app.goOffline();
    await endAccess(testClass);
    app.goOnline();
    await expect.poll(() => selectUnavailableReason(app.getState(), roomId)).toBe(reason);
    await expect.poll(() => [...app.device.values.keys()].join()).not.toContain(roomId);
  });

  it('drops a room when any call is answered with 410', async () => {
    const { app, roomId } = await startStudentClient(server);
    // Neither an event nor a reconnection may be what tells the device.
    app.network.interceptRequests(request => (request.includes('/socket.io/') ? 503 : undefined));
    await server.query(`update rooms set status = 'deleted' where id = $1`, [roomId]);
    const call = app.account.api.call(assignmentEndpoints.listRoomAssignments, {
      params: { roomId },
    });
    await expect(call).rejects.toMatchObject({ code: 'room_deleted' });
    await expect.poll(() => selectUnavailableReason(app.getState(), roomId)).toBe('room_deleted');
  });
});

describe('a server restored from a backup', () => {
  it.each([
    ['is behind', 1],
    ['equals', 2],
    ['has passed', 9],
  ])(
    "replaces the history when its counter %s the device's",
    async (_relation, newMessageCount) => {
      const { app, roomId, teacher } = await startStudentClient(server);
      const { rev: backupRev } = await teacher.sendMessage(roomId, { text: 'In the backup' });
      await insertMessages(server, roomId, teacher.id, 2);
      await server.query(`update messages set text = 'Lost' where room_id = $1 and rev > $2`, [
        roomId,
        backupRev,
      ]);
      await app.account.rooms.catchUp(roomId);
      await app.goOffline();

      await server.query('delete from messages where room_id = $1 and rev > $2', [
        roomId,
        backupRev,
      ]);
      await server.query('update rooms set rev = $2 where id = $1', [roomId, backupRev]);
      await insertMessages(server, roomId, teacher.id, newMessageCount);
      app.goOnline();
      await expect
        .poll(() => app.listTexts(roomId))
        .toEqual(['In the backup', ...buildTexts(1, newMessageCount)]);
    }
  );
});
