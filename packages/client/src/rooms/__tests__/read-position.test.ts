import { describe, expect, it } from 'vitest';
import { startStudentClient } from '@halaqa/test/test-client';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { REPORT_INTERVAL_MS } from '../read-position';

const server = await startServerForFile();

async function startViewer() {
  const { app, roomId, teacher, student } = await startStudentClient(server);
  const [first, second] = [await teacher.sendMessage(roomId), await teacher.sendMessage(roomId)];
  app.account.connection.setViewedRoom(roomId);
  const getStoredSeq = async () => (await student.get(`/rooms/${roomId}`)).lastReadSeq;
  return { app, roomId, first, second, getStoredSeq };
}

describe('a read position', () => {
  it('is reported before its interval ends when the viewer leaves the room', async () => {
    const { app, roomId, first, second, getStoredSeq } = await startViewer();
    app.account.markRead(roomId, first.seq);
    await expect.poll(getStoredSeq).toBe(first.seq);

    app.account.markRead(roomId, second.seq);
    app.account.connection.setViewedRoom(null);

    await expect.poll(getStoredSeq, { timeout: REPORT_INTERVAL_MS * 0.9 }).toBe(second.seq);
  });

  it('is reported after a reconnection if it advanced offline', async () => {
    const { app, roomId, second, getStoredSeq } = await startViewer();
    await app.goOffline();
    app.account.markRead(roomId, second.seq);

    app.goOnline();

    await expect.poll(getStoredSeq).toBe(second.seq);
  });
});
