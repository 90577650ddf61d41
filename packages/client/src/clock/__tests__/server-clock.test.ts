import { afterEach, describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '@halaqa/test/builders';
import { startStudentClient } from '@halaqa/test/test-client';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { selectClockOffsetMs } from '../server-clock';

const server = await startServerForFile();
const getOffsetMinutes = app => Math.round(selectClockOffsetMs(app.getState()) / MINUTE_MS);

async function startMeasuredClient() {
  server.clock.advance(10 * MINUTE_MS);
  const { app } = await startStudentClient(server);
  await expect.poll(() => getOffsetMinutes(app)).toBe(10);
  return app;
}

afterEach(() => vi.restoreAllMocks());

describe('the clock offset', () => {
  it('is not measured again on a reconnection', async () => {
    const app = await startMeasuredClient();
    await app.goOffline();
    const requests = app.network.recordRequests();
    app.goOnline();
    await expect.poll(app.getStatus).toBe('online');
    await app.account.rooms.refreshAll();
    expect(requests).not.toContain('GET /time');
  });

  it("is measured again after the device's clock was set", async () => {
    const app = await startMeasuredClient();
    await app.goOffline();
    const getRealTimeMs = Date.now;
    vi.spyOn(Date, 'now').mockImplementation(() => getRealTimeMs() - 5 * MINUTE_MS);
    // The server shares this process's clock.
    server.clock.advance(5 * MINUTE_MS);
    app.goOnline();
    await expect.poll(() => getOffsetMinutes(app)).toBe(15);
  });
});
