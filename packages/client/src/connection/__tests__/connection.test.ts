import { describe, expect, it } from 'vitest';
import { accountEndpoints } from '@halaqa/contract';
import { startStudentClient } from '@halaqa/test/test-client';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { selectHasRoomListFailed, selectIsOutageLasting, selectIsRoomListLoaded } from '../..';

const server = await startServerForFile();

describe('connection', () => {
  it('goes offline when a send gets no answer, and delivers it on a new socket', async () => {
    const { app, roomId } = await startStudentClient(server);
    const statuses = new Set();
    app.account.store.subscribe(() => statuses.add(app.getStatus()));
    app.network.loseResponses();
    await app.queueText(roomId, 'Hello');
    await expect.poll(() => app.listTexts(roomId)).toEqual(['Hello']);
    expect(statuses).toContain('offline');
  });

  it('goes offline when HTTP calls keep failing beside a live socket', async () => {
    const { app } = await startStudentClient(server);
    app.network.refuseNewConnections();
    const overrides = { headers: { Connection: 'close' } };
    await expect
      .poll(async () => {
        await Promise.allSettled([
          app.account.api.call(accountEndpoints.getProfile, {}, overrides),
        ]);
        return app.getStatus();
      })
      .toBe('offline');
  });

  it('reports an outage only once it has lasted, and until the connection is back', async () => {
    const { app } = await startStudentClient(server);
    app.network.goOffline();
    app.account.connection.reconnect();
    expect(selectIsOutageLasting(app.getState())).toBe(false);
    await expect.poll(() => selectIsOutageLasting(app.getState())).toBe(true);
    app.goOnline();
    await expect.poll(() => selectIsOutageLasting(app.getState())).toBe(false);
  });

  it('reports a failing room list, and keeps retrying it', async () => {
    const { app } = await startStudentClient(server);
    app.network.interceptRequests(request => (request === 'GET /rooms' ? 500 : undefined));
    await app.restart();
    await expect.poll(() => selectHasRoomListFailed(app.getState())).toBe(true);
    app.network.interceptRequests();
    await expect.poll(() => selectIsRoomListLoaded(app.getState())).toBe(true);
  });

  it('requests only the list and the changed rooms after reconnecting', async () => {
    const { app, roomId, student, teacher } = await startStudentClient(server);
    const quietRoom = await teacher.post('/rooms', { title: 'Quiet room', visibility: 'open' });
    await teacher.sendMessage(quietRoom.id, { text: 'Welcome' });
    await student.post(`/rooms/${quietRoom.id}/join`);
    await expect.poll(() => app.listTexts(quietRoom.id)).toEqual(['Welcome']);
    await app.account.rooms.catchUp(quietRoom.id);
    await app.goOffline();
    await teacher.sendMessage(roomId, { text: 'Missed' });

    const requests = app.network.recordRequests();
    app.goOnline();
    await expect.poll(() => app.listTexts(roomId)).toEqual(['Missed']);
    const roomRequests = requests
      .filter(request => request.startsWith('GET /rooms'))
      .map(request => request.split('?')[0]);
    expect(new Set(roomRequests)).toEqual(new Set(['GET /rooms', `GET /rooms/${roomId}/changes`]));
  });
});
