import { describe, expect, it } from 'vitest';
import { createUser, PASSWORD, signInAgain } from '@halaqa/test/builders';
import { createHttpCaller } from '@halaqa/test/http-caller';
import { startStudentClient } from '@halaqa/test/test-client';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();

async function fetchProfileStatus(accessToken) {
  return (await createHttpCaller(server, () => accessToken).request('GET', '/me')).status;
}

async function forceSignOutWithQueuedText() {
  const testClass = await startStudentClient(server);
  const { app, roomId, student } = testClass;
  await app.goOffline();
  await app.queueText(roomId, 'Kept');
  await server.query('delete from sessions where user_id = $1', [student.id]);
  app.goOnline();
  await expect.poll(() => app.account).toBeNull();
  return testClass;
}

describe('sign-out while offline', () => {
  it('erases the tokens, cache, drafts, outbox and files', async () => {
    const { app, roomId } = await startStudentClient(server);
    await app.goOffline();
    await app.account.outbox.queueMessage(
      { roomId, type: 'file' },
      app.device.createFile('a.txt', 'a')
    );
    app.account.drafts.save(roomId, 'Draft');
    await app.account.flushCache();
    await app.client.signOut();
    expect(await app.device.tokenVault.read()).toBeNull();
    expect([...app.device.values.keys()]).toEqual([expect.stringMatching(/^sign-outs\//)]);
    expect(app.device.listCopies()).toEqual([]);
  });

  it('ends the session once the server is reachable, also after a restart', async () => {
    const { app } = await startStudentClient(server);
    const accessToken = await app.account.getAccessToken();
    await app.goOffline();
    await app.client.signOut();
    await app.restart();
    expect(await fetchProfileStatus(accessToken)).toBe(200);

    app.network.goOnline();
    await expect.poll(() => app.device.values.size).toBe(0);
    expect(await fetchProfileStatus(accessToken)).toBe(401);
  });

  it('stores a token that cannot be exchanged for access', async () => {
    const user = await createUser(server);
    const body = { refreshToken: user.tokens.signOutToken };
    expect(await fetchProfileStatus(user.tokens.signOutToken)).toBe(401);
    expect(await user.request('POST', '/auth/refresh', body)).toMatchObject({ status: 401 });
  });

  it("leaves the download cookie of the browser's next session", async () => {
    const user = await createUser(server);
    const nextSignIn = await user.request('POST', '/auth/login', {
      email: user.email,
      password: PASSWORD,
    });
    const response = await user.fetchResponse('/auth/logout', {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        Cookie: nextSignIn.headers.get('Set-Cookie').split(';')[0],
      },
      body: JSON.stringify({ refreshToken: user.tokens.signOutToken }),
    });
    expect([response.status, response.headers.get('Set-Cookie')]).toEqual([204, null]);
  });
});

describe('forced sign-out', () => {
  it("keeps the outbox for the same account's return", async () => {
    const { app, roomId, student } = await forceSignOutWithQueuedText();
    await app.client.signIn((await signInAgain(server, student)).tokens);
    await expect.poll(() => app.listTexts(roomId)).toEqual(['Kept']);
  });

  it('does not give the outbox to another account', async () => {
    const { app, teacher } = await forceSignOutWithQueuedText();
    await app.client.signIn(teacher.tokens);
    expect(app.listEntries()).toEqual([]);
  });
});
