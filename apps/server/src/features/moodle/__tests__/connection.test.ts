import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createUser, PASSWORD } from '@halaqa/test/builders';
import { connectMoodle, startMoodleClassForFile } from '@halaqa/test/moodle';
import { addCourse, addUser, getToken } from '@halaqa/test/moodle-stand-in';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { openLog } from '../../../log';

const logLines = [];
const { site, server, teacher, student } = await startMoodleClassForFile({
  logger: openLog('debug', { write: line => logLines.push(line) }),
});
const serverWithoutMoodle = await startServerForFile();

async function createPerson(overrides = {}) {
  return { ...(await createUser(server, overrides)), moodle: addUser(site) };
}

async function buildCallbackUrl(user) {
  const passport = new URL((await user.get('/moodle/launch')).url).searchParams.get('passport');
  const signature = createHash('md5').update(`${site.url}${passport}`).digest('hex');
  return `halaqa://token=${btoa(`${signature}:::${getToken(user.moodle)}:::private`)}`;
}

describe('connecting', () => {
  it('keeps the password and the token out of responses, the database and the log', async () => {
    const user = await createPerson();
    const response = await connectMoodle(user);
    site.outage = 'html';
    const failure = await user.request('GET', '/moodle/courses');

    const stored = await server.query('select * from moodle_accounts');
    const everything = JSON.stringify([response, failure, stored, logLines]);
    expect(response).toMatchObject({ state: 'connected', username: user.moodle.username });
    expect(everything).not.toContain(user.moodle.password);
    expect(everything).not.toContain(getToken(user.moodle));
  });

  it('accepts a username with capitals, spaces and Arabic digits', async () => {
    const { password } = addUser(site, { username: 's4412' });
    const account = await connectMoodle(await createUser(server), {
      username: ' S٤٤١٢ ',
      password,
    });
    expect(account.state).toBe('connected');
  });

  it('accepts a second sign-in, for which Moodle returns the same token', async () => {
    const user = await createPerson();
    const { username, password } = user.moodle;
    await user.put('/me/moodle', { username, password });
    expect((await user.put('/me/moodle', { username, password })).state).toBe('connected');
  });

  it('accepts a pasted token', async () => {
    const user = await createPerson();
    const account = await user.put('/me/moodle', { token: ` ${getToken(user.moodle)}\n` });
    expect(account.state).toBe('connected');
  });

  it.each([
    [{ username: student.moodle.username, password: 'wrong' }, 'moodle_refused'],
    [{ username: student.moodle.email, password: student.moodle.password }, 'moodle_refused'],
    [{ token: 'unknown' }, 'moodle_refused'],
    [{ username: 'someone' }, 'invalid_input'],
    [{}, 'invalid_input'],
  ])('refuses %j with %s', async (body, code) => {
    expect(await student.request('PUT', '/me/moodle', body)).toMatchObject({ status: 400, code });
  });

  it.each([
    ['maintenance', 'moodle_unavailable'],
    ['service_off', 'moodle_service_disabled'],
  ])('does not blame the password for the outage %s', async (outage, code) => {
    site.outage = outage;
    await expect(connectMoodle(student)).rejects.toThrow(code);
  });

  it('refuses a Moodle account that another account has connected', async () => {
    await expect(connectMoodle(student, teacher.moodle)).rejects.toThrow('moodle_account_taken');
  });

  it('is disabled without MOODLE_URL', async () => {
    const user = await createUser(serverWithoutMoodle);
    expect((await user.get('/me/moodle')).state).toBe('disabled');
    await expect(connectMoodle(user, addUser(site))).rejects.toThrow('not_found');
  });
});

describe('the browser sign-in', () => {
  it('is not offered by a site that takes passwords', async () => {
    expect(await student.get('/moodle/launch')).toEqual({ url: null });
  });

  it('connects the account that Moodle returns', async () => {
    site.typeoflogin = 2;
    const user = await createPerson();
    const account = await user.put('/me/moodle', { callbackUrl: await buildCallbackUrl(user) });
    expect(account.username).toBe(user.moodle.username);
  });

  it("refuses the result of another person's sign-in", async () => {
    site.typeoflogin = 2;
    const callbackUrl = await buildCallbackUrl(await createPerson());
    await expect(student.put('/me/moodle', { callbackUrl })).rejects.toThrow('moodle_refused');
  });
});

describe('a stored token', () => {
  it.each([
    ['disconnecting', user => user.delete('/me/moodle')],
    ['deleting the account', user => user.delete('/me', { password: PASSWORD })],
  ])('is erased by %s', async (_name, erase) => {
    const user = await createPerson();
    await connectMoodle(user);
    await erase(user);
    expect(await server.query('select from moodle_accounts where user_id = $1', [user.id])).toEqual(
      []
    );
  });

  it('asks to reconnect once it has expired, without ending the Halaqa session', async () => {
    const user = await createPerson();
    await connectMoodle(user);
    user.moodle.isTokenExpired = true;
    expect(await user.request('GET', '/moodle/rooms')).toMatchObject({
      status: 409,
      code: 'moodle_disconnected',
    });
    expect((await user.get('/me/moodle')).state).toBe('expired');
  });
});

describe('courses', () => {
  const name =
    '<span lang="ar" class="multilang">المنطق</span><span lang="en" class="multilang">Logic & Sets</span>';
  const taught = addCourse(site, name, [
    [teacher.moodle, 'editingteacher'],
    [student.moodle, 'student'],
  ]);
  const attended = addCourse(site, 'Staff training', [[teacher.moodle, 'student']]);
  const hidden = Object.assign(addCourse(site, 'Next term', [[teacher.moodle, 'editingteacher']]), {
    visible: 0,
  });

  it('are listed only if visible and taught, under a clean name in one language', async () => {
    expect(await teacher.get('/moodle/courses')).toEqual({
      items: [{ id: String(taught.id), name: 'Logic & Sets' }],
    });
  });

  it.each([attended, hidden])(
    'cannot be linked if hidden or not taught: $fullname',
    async course => {
      await expect(teacher.post('/moodle/rooms', { courseId: course.id })).rejects.toThrow(
        'forbidden'
      );
    }
  );

  it('give a closed room, offered without its code and only to their students', async () => {
    const outsider = await createPerson();
    await connectMoodle(outsider);
    const room = await teacher.post('/moodle/rooms', { courseId: taught.id });

    expect(room.courseLink).toBe(`${site.url}/course/view.php?id=${taught.id}`);
    expect((await student.get('/moodle/rooms')).items).toEqual([
      { id: room.id, title: 'Logic & Sets', ownerAlias: teacher.alias, visibility: 'closed' },
    ]);
    expect((await outsider.get('/moodle/rooms')).items).toEqual([]);
    await expect(student.post(`/rooms/${room.id}/join`)).rejects.toThrow('not_found');
  });
});
