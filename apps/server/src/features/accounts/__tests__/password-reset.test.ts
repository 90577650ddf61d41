import { describe, expect, it } from 'vitest';
import { buildSignUp, createUser, MINUTE_MS, PASSWORD } from '@halaqa/test/builders';
import { createHttpCaller } from '@halaqa/test/http-caller';
import { startServerForFile } from '@halaqa/test/vitest-server';

const NEW_PASSWORD = 'كلمة مرور جديدة';
const server = await startServerForFile();
const http = createHttpCaller(server);

async function requestCode({ email }) {
  const { challengeId } = await http.post('/auth/password/forgot', {
    email: ` ${email.toUpperCase()} `,
  });
  return { challengeId, code: await server.mailbox.takeCode(email) };
}

const resetPassword = (answer, password = NEW_PASSWORD) =>
  http.request('POST', '/auth/password/reset', { ...answer, password });
const signIn = ({ email }, password) => http.request('POST', '/auth/login', { email, password });

describe('a password reset', () => {
  it('replaces the password', async () => {
    const user = await createUser(server);
    await resetPassword(await requestCode(user));
    expect((await signIn(user, NEW_PASSWORD)).status).toBe(200);
    expect((await signIn(user, PASSWORD)).code).toBe('wrong_credentials');
  });

  it('ends the earlier sessions and their sockets', async () => {
    const user = await createUser(server);
    const { socket } = await user.connect();
    await resetPassword(await requestCode(user));
    expect((await user.request('GET', '/me')).code).toBe('unauthorized');
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('invalidates the other codes mailed to the address', async () => {
    const user = await createUser(server);
    const earlierAnswer = await requestCode(user);
    await resetPassword(await requestCode(user));
    expect((await resetPassword(earlierAnswer)).code).toBe('wrong_code');
  });

  it('keeps the code valid after a password that is too short', async () => {
    const answer = await requestCode(await createUser(server));
    expect((await resetPassword(answer, 'short')).code).toBe('invalid_input');
    expect((await resetPassword(answer)).status).toBe(200);
  });

  it('refuses an expired code', async () => {
    const answer = await requestCode(await createUser(server));
    server.clock.advance(11 * MINUTE_MS);
    expect((await resetPassword(answer)).code).toBe('wrong_code');
  });

  it('refuses a sign-up code', async () => {
    const signUp = buildSignUp();
    const { challengeId } = await http.post('/auth/signup', signUp);
    const code = await server.mailbox.takeCode(signUp.email);
    await createUser(server, signUp);
    expect((await resetPassword({ challengeId, code })).code).toBe('wrong_code');
  });

  it('answers the same for an unknown address, and mails nothing', async () => {
    const email = 'nobody@university.test';
    expect(await http.post('/auth/password/forgot', { email })).toEqual({
      challengeId: expect.any(String),
    });
    await server.waitForDueJobs();
    expect(server.mailbox.listMails(email)).toEqual([]);
  });
});
