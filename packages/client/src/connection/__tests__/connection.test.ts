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
    // The handshake does not read this table, so only the sync fails.
    await server.query('alter table messages rename to unavailable_messages');
    await app.restart();
    await expect.poll(() => selectHasRoomListFailed(app.getState())).toBe(true);
    await server.query('alter table unavailable_messages rename to messages');
    await expect.poll(() => selectIsRoomListLoaded(app.getState())).toBe(true);
  });
});
