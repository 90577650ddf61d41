import { buildSignUp, PASSWORD, signInAgain } from '@halaqa/test/builders';
import { insertUser } from '@halaqa/test/inserted-user';
import { deriveKeys, signValue } from '../../../config/keys';
import { ANYONE, SIGNED_IN } from './access-rules';
import { createRoom, createUsers, uploadFile } from './fixture';

async function buildRefreshTokenBody({ server }, user) {
  return { body: { refreshToken: (await signInAgain(server, user)).tokens.refreshToken } };
}

function buildUnsubscribeQuery({ server }, user) {
  const key = deriveKeys(server.settings.AUTH_SECRET).unsubscribeLink;
  return { query: { token: signValue(key, user.id) } };
}

export const ACCOUNT_OPERATIONS = [
  { route: 'GET /health', access: ANYONE },
  { route: 'GET /time', access: SIGNED_IN },
  { route: 'EMIT connection:ping', access: SIGNED_IN, build: () => ({ body: {} }) },
  {
    route: 'POST /auth/signup',
    access: ANYONE,
    build: () => ({ body: buildSignUp({ timeZone: 'Asia/Riyadh' }) }),
  },
  {
    route: 'POST /auth/verify',
    access: ANYONE,
    isSingleUse: true,
    async build({ server }, user) {
      const signUp = buildSignUp();
      const { challengeId } = await user.post('/auth/signup', signUp);
      return { body: { challengeId, code: await server.mailbox.takeCode(signUp.email) } };
    },
  },
  {
    route: 'POST /auth/login',
    access: ANYONE,
    build: (_fixture, { email }) => ({ body: { email, password: PASSWORD } }),
  },
  {
    route: 'POST /auth/password/forgot',
    access: ANYONE,
    build: (_fixture, { email }) => ({ body: { email, language: 'ar' } }),
  },
  {
    route: 'POST /auth/password/reset',
    access: ANYONE,
    isSingleUse: true,
    async build({ server }, user) {
      const { email } = await insertUser(server, 'student');
      const { challengeId } = await user.post('/auth/password/forgot', { email });
      const code = await server.mailbox.takeCode(email);
      return { body: { challengeId, code, password: PASSWORD } };
    },
  },
  { route: 'POST /auth/refresh', access: ANYONE, build: buildRefreshTokenBody },
  { route: 'POST /auth/logout', access: ANYONE, build: buildRefreshTokenBody },
  { route: 'GET /me', access: SIGNED_IN },
  {
    route: 'PATCH /me',
    access: SIGNED_IN,
    build: () => ({
      body: { alias: 'Falcon', language: 'en', pushEnabled: true, timeZone: 'UTC' },
    }),
  },
  {
    route: 'DELETE /me',
    access: { ...SIGNED_IN, owner: 'forbidden' },
    isSingleUse: true,
    async prepare(fixture) {
      const { users } = await createUsers(fixture);
      return { users, ...(await createRoom({ users })) };
    },
    build: () => ({ body: { password: PASSWORD } }),
  },
  {
    route: 'POST /push/register',
    access: SIGNED_IN,
    build: () => ({ body: { deviceId: 'device-1', platform: 'android' } }),
  },
  { route: 'GET /me/notification-mail', access: SIGNED_IN },
  {
    route: 'PUT /me/notification-mail',
    access: SIGNED_IN,
    build: () => ({ body: { enabled: true } }),
  },
  { route: 'GET /mail/unsubscribe', access: ANYONE, build: buildUnsubscribeQuery },
  { route: 'POST /mail/unsubscribe', access: ANYONE, build: buildUnsubscribeQuery },
  {
    route: 'POST /support',
    access: SIGNED_IN,
    isSingleUse: true,
    foreignIds: { screenshotId: 'not_found' },
    build: async (_fixture, user) => ({
      body: { category: 'bug', message: 'It froze', screenshotId: await uploadFile(user) },
    }),
  },
];
