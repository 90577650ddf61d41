import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { LIMITS } from '@halaqa/contract';
import { createClass, createUser } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();

test('guessing a password is limited without affecting a signed-in device', async () => {
  const user = await createUser(server);
  const guessPassword = () =>
    user.request('POST', '/auth/login', { email: user.email, password: randomUUID() });
  await Promise.all(Array.from({ length: 10 }, guessPassword));

  const refusal = await guessPassword();

  expect(refusal.status).toBe(429);
  expect(refusal.headers.get('Retry-After')).toBe(String(refusal.body.error.retryAfterSec));
  await user.refreshTokens();
  expect((await user.get('/me')).id).toBe(user.id);
});

test('an oversized JSON body is refused', async () => {
  const user = await createUser(server);

  const { code } = await user.request('PATCH', '/me', { alias: 'x'.repeat(LIMITS.maxJsonBytes) });

  expect(code).toBe('too_large');
});

test('an oversized multipart body without a file loses its connection', async () => {
  const user = await createUser(server);
  const form = new FormData();
  form.append('padding', 'x'.repeat(2 * LIMITS.maxFileBytes + 2 ** 20));

  await expect(user.post('/attachments', form)).rejects.toThrow('fetch failed');
});

test('an oversized frame closes its socket', async () => {
  const { socket } = await (await createUser(server)).connect();

  socket.emit('connection:ping', 'x'.repeat(LIMITS.maxJsonBytes));

  await expect.poll(() => socket.connected).toBe(false);
});

test('a socket with 256 unanswered events is told to wait', async () => {
  const { socket, flushEvents } = await (await createUser(server)).connect();
  await server.query('begin; lock table memberships');
  const pendingAcks = Array.from({ length: 256 }, () =>
    socket.emitWithAck('room:join', { roomId: randomUUID() })
  );

  const refusal = await flushEvents();
  await server.query('rollback');
  await Promise.all(pendingAcks);

  expect(refusal.error).toMatchObject({ code: 'rate_limited', retryAfterSec: 1 });
  expect(await flushEvents()).toEqual({ ok: true });
});

test('a socket that stops reading is dropped while the others go on', async () => {
  const { teacher, students, room } = await createClass(server, { students: [{}, {}, {}] });
  const slowReader = await teacher.connect();
  const webSocket = slowReader.socket.io.engine.transport.ws;
  // 4,000 graphemes and 100 kB, so that 360 messages exceed the kernel's buffers and the limit.
  const text = '👨‍👩‍👧‍👦'.repeat(LIMITS.messageLength.max);

  webSocket.pause();
  for (const student of students) {
    const { socket, sendMessage } = await student.connect();
    for (let index = 0; index < 120; index++) {
      expect((await sendMessage(room.id, { text })).ok).toBe(true);
    }
    socket.disconnect();
  }
  webSocket.resume();

  await expect.poll(() => slowReader.socket.connected).toBe(false);
  expect(slowReader.listPayloads('message:new').length).toBeLessThan(360);
});
