/** Creates users, classes and assignments through the public API. */
import { randomUUID } from 'node:crypto';
import { buildUploadForm, createHttpCaller } from './http-caller';
import type { TestServer } from './test-server';
import { connectSocket } from './test-socket';

export const PASSWORD = 'a long test password';
export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

let userCount = 0;

export function buildSignUp(overrides = {}) {
  userCount += 1;
  return {
    email: `person${userCount}@university.test`,
    password: PASSWORD,
    role: 'student',
    fullName: `Real Name ${userCount}`,
    alias: `Alias ${userCount}`,
    language: 'en',
    ...overrides,
  };
}

function createTestUser(server: TestServer, tokens) {
  const http = createHttpCaller(server, () => tokens.accessToken);
  const openSocket = () => connectSocket(server, tokens.accessToken);
  const uploadFile = (file = {}) => http.post('/attachments', buildUploadForm(file));
  return {
    ...tokens.user,
    ...http,
    tokens,
    connect: openSocket,
    upload: uploadFile,
    /** Needed after the server's clock moves past the access token's lifetime. */
    async refreshTokens() {
      Object.assign(
        tokens,
        await http.post('/auth/refresh', { refreshToken: tokens.refreshToken })
      );
    },
    /** Sends one message over a temporary socket and resolves with it. */
    async sendMessage(roomId: string, fields = {}) {
      const { socket, sendMessage } = await openSocket();
      const ack = await sendMessage(roomId, fields);
      socket.disconnect();
      if (!ack.ok) throw new Error(`message:send failed: ${JSON.stringify(ack.error)}`);
      return ack.message;
    },
    async submit(assignmentId: string, files = [{}]) {
      const attachmentIds = (await Promise.all(files.map(uploadFile))).map(({ id }) => id);
      return http.post(`/assignments/${assignmentId}/submissions`, {
        clientId: randomUUID(),
        attachmentIds,
      });
    },
  };
}

export type TestUser = ReturnType<typeof createTestUser>;

export async function createUser(server: TestServer, overrides = {}) {
  const http = createHttpCaller(server);
  const signUp = buildSignUp(overrides);
  const { challengeId } = await http.post('/auth/signup', signUp);
  const code = await server.mailbox.takeCode(signUp.email);
  return createTestUser(server, await http.post('/auth/verify', { challengeId, code }));
}

/** Starts another session of an existing user. */
export async function signInAgain(server: TestServer, { email }: TestUser) {
  return createTestUser(
    server,
    await createHttpCaller(server).post('/auth/login', { email, password: PASSWORD })
  );
}

/** A teacher's closed room. `students` holds each one's sign-up overrides, in joining order. */
export async function createClass(server: TestServer, options = {}) {
  const [teacher, ...students] = await Promise.all(
    [{ role: 'teacher', ...options.teacher }, ...(options.students ?? [{}, {}])].map(overrides =>
      createUser(server, overrides)
    )
  );
  const room = await teacher.post('/rooms', {
    title: 'Statistics',
    visibility: 'closed',
    ...options.room,
  });
  for (const student of students) {
    await (room.joinCode
      ? student.post('/rooms/join', { code: room.joinCode })
      : student.post(`/rooms/${room.id}/join`));
  }
  return {
    teacher,
    students,
    student: students[0],
    classmate: students[1],
    room,
    setMemberStatus: (member: TestUser, status: string) =>
      teacher.patch(`/rooms/${room.id}/members/${member.id}`, { status }),
    createAssignment: (overrides = {}) =>
      teacher.post(`/rooms/${room.id}/assignments`, {
        title: 'Exercise 1',
        instructions: 'Solve every problem.',
        deadline: new Date(server.clock.now().getTime() + 7 * DAY_MS).toISOString(),
        ...overrides,
      }),
  };
}

/** Inserts texts named `Message <n>` directly, past the rate limit and without events. */
export async function insertMessages(
  server: TestServer,
  roomId: string,
  senderId: string,
  count: number
) {
  await server.query(
    `with counter as (update rooms set rev = rev + $3, last_message_at = now() where id = $1 returning rev - $3 as base)
     insert into messages (id, room_id, seq, rev, client_id, sender_id, type, text, search_text, pinned, state, created_at)
     select gen_random_uuid(), $1, base + n, base + n, gen_random_uuid(), $2, 'text', 'Message ' || n, 'message ' || n, false, 'sent', now()
     from counter, generate_series(1, $3) n`,
    [roomId, senderId, count]
  );
}
