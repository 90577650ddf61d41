import { describe, expect, it } from 'vitest';
import { createUser, MINUTE_MS, PASSWORD } from '@halaqa/test/builders';
import { createHttpCaller } from '@halaqa/test/http-caller';
import { connectSocket } from '@halaqa/test/test-socket';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();
const http = createHttpCaller(server);
const refreshTokens = ({ refreshToken }) => http.request('POST', '/auth/refresh', { refreshToken });

describe('POST /auth/login', () => {
  it('ignores the case and padding of the address', async () => {
    const { id, email } = await createUser(server);
    const { user } = await http.post('/auth/login', {
      email: ` ${email.toUpperCase()} `,
      password: PASSWORD,
    });
    expect(user.id).toBe(id);
  });

  it('answers alike for a wrong password and an unknown address', async () => {
    const { email } = await createUser(server);
    const known = await http.request('POST', '/auth/login', { email, password: 'incorrect' });
    const unknown = await http.request('POST', '/auth/login', {
      email: 'nobody@university.test',
      password: 'incorrect',
    });
    expect(known).toMatchObject({ status: 401, code: 'wrong_credentials', body: unknown.body });
  });
});

describe('access tokens', () => {
  it('expire after 15 minutes', async () => {
    const user = await createUser(server);
    server.clock.advance(15 * MINUTE_MS);
    expect((await user.request('GET', '/me')).code).toBe('unauthorized');
  });

  it('are required by the socket', async () => {
    await expect(connectSocket(server, 'not a token')).rejects.toThrow('unauthorized');
  });
});

describe('POST /auth/refresh', () => {
  it('gives the same successor again after a lost reply', async () => {
    const { tokens } = await createUser(server);
    const first = await refreshTokens(tokens);
    const retry = await refreshTokens(tokens);
    expect(first.body.refreshToken).not.toBe(tokens.refreshToken);
    expect(retry.body.refreshToken).toBe(first.body.refreshToken);
  });

  it('ends the session when an older token is replayed', async () => {
    const { tokens } = await createUser(server);
    const second = await refreshTokens(tokens);
    const third = await refreshTokens(second.body);
    expect((await refreshTokens(tokens)).code).toBe('unauthorized');
    expect((await refreshTokens(third.body)).code).toBe('unauthorized');
  });

  it('keeps the session when a token with a wrong signature names it', async () => {
    const { tokens } = await createUser(server);
    await refreshTokens({ refreshToken: `${tokens.refreshToken}x` });
    expect((await refreshTokens(tokens)).status).toBe(200);
  });
});

describe('POST /auth/logout', () => {
  it('invalidates the access token at once', async () => {
    const user = await createUser(server);
    await http.post('/auth/logout', user.tokens);
    expect((await user.request('GET', '/me')).code).toBe('unauthorized');
  });

  it("disconnects the session's sockets", async () => {
    const user = await createUser(server);
    const { socket } = await user.connect();
    await http.post('/auth/logout', user.tokens);
    await expect.poll(() => socket.connected).toBe(false);
  });
});
