import { describe, expect, it, vi } from 'vitest';
import { accountEndpoints } from '@halaqa/contract';
import { MINUTE_MS } from '@halaqa/test/builders';
import { startStudentClient } from '@halaqa/test/test-client';
import { startServerForFile } from '@halaqa/test/vitest-server';

const REFRESH_REQUEST = 'POST /auth/refresh';
const server = await startServerForFile();
const expireAccessTokens = () => server.clock.advance(16 * MINUTE_MS);
const fetchProfile = app => app.account.api.call(accountEndpoints.getProfile);

describe('token refresh', () => {
  it('is shared by five calls with an expired token', async () => {
    const { app, student } = await startStudentClient(server);
    const requests = app.network.recordRequests();
    expireAccessTokens();
    const profiles = await Promise.all(Array.from({ length: 5 }, () => fetchProfile(app)));
    expect(profiles.map(profile => profile.id)).toEqual(Array(5).fill(student.id));
    expect(requests.filter(request => request === REFRESH_REQUEST)).toHaveLength(1);
  });

  it('keeps the session and the outbox through a timeout and a 503', async () => {
    const { app, roomId } = await startStudentClient(server);
    const { account } = app;
    await app.goOffline();
    await app.queueText(roomId, 'Intact');
    const faults = ['lose-response', 503];
    app.network.interceptRequests(request =>
      request === REFRESH_REQUEST ? faults.shift() : undefined
    );
    expireAccessTokens();
    app.goOnline();
    await expect.poll(() => app.listTexts(roomId)).toEqual(['Intact']);
    expect(faults).toEqual([]);
    expect(app.account).toBe(account);
  });

  it('refreshes, reconnects and sends unaided after the token expired offline', async () => {
    const { app, roomId } = await startStudentClient(server);
    await app.goOffline();
    await app.queueText(roomId, 'Unaided');
    expireAccessTokens();
    app.network.goOnline();
    await expect.poll(() => app.listTexts(roomId)).toEqual(['Unaided']);
  });

  it('keeps the session when the vault refuses two rotated tokens', async () => {
    const { app, student } = await startStudentClient(server);
    vi.spyOn(app.device.tokenVault, 'write').mockRejectedValue(new Error('Disk full'));
    for (let rotationIndex = 0; rotationIndex < 2; rotationIndex++) {
      expireAccessTokens();
      await fetchProfile(app);
    }
    await app.restart();
    expect(await fetchProfile(app)).toMatchObject({ id: student.id });
  });

  it('keeps the session when the vault cannot be read for a while', async () => {
    const { app, student } = await startStudentClient(server);
    const read = vi.spyOn(app.device.tokenVault, 'read').mockRejectedValue(new Error('Busy'));
    expireAccessTokens();
    await expect(fetchProfile(app)).rejects.toMatchObject({ code: 'unavailable' });
    read.mockRestore();
    expect(await fetchProfile(app)).toMatchObject({ id: student.id });
  });
});
