import { describe, expect, test } from 'vitest';
import { buildSignUp, createClass } from '@halaqa/test/builders';
import { createHttpCaller } from '@halaqa/test/http-caller';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { openLog } from '../../log';

const entries = [];
const server = await startServerForFile({
  logger: openLog('debug', { write: line => entries.push(JSON.parse(line)) }),
  settings: { METRICS_PORT: '0' },
});

async function waitForRequestEntries(response) {
  const listEntries = () =>
    entries.filter(entry => entry.requestId === response.headers.get('X-Request-Id'));
  await expect.poll(listEntries).toContainEqual(expect.objectContaining({ msg: 'Request' }));
  return listEntries();
}

/** Makes every insert fail with a PostgreSQL error that quotes the column's value. */
async function rejectInserts(table, column) {
  await server.query(
    `alter table ${table} add constraint fault check (${column}::int > 0) not valid`
  );
  server.addCleanup(() => server.query(`alter table ${table} drop constraint fault`));
}

describe('the log', () => {
  test("records a request under its response's id, with the route in place of the URL", async () => {
    const { teacher } = await createClass(server, { students: [] });

    const response = await teacher.request('GET', '/rooms/open?q=confidential');

    expect(await waitForRequestEntries(response)).toMatchObject([
      { method: 'GET', route: '/rooms/open', status: 200, userId: teacher.id },
    ]);
    expect(JSON.stringify(entries)).not.toContain('confidential');
  });

  test("gives a failure its request's id", async () => {
    const { teacher } = await createClass(server, { students: [] });
    await rejectInserts('rooms', 'title');

    const response = await teacher.request('POST', '/rooms', { title: 'Art', visibility: 'open' });

    expect(await waitForRequestEntries(response)).toMatchObject([
      { err: { code: '22P02' } },
      { status: 500 },
    ]);
  });

  test('holds no password, code, token or address after a sign-up', async () => {
    const http = createHttpCaller(server);
    const { email, password, ...profile } = buildSignUp();
    const { challengeId } = await http.post('/auth/signup', { email, password, ...profile });
    const code = await server.mailbox.takeCode(email);
    const { accessToken, refreshToken } = await http.post('/auth/verify', { challengeId, code });
    await waitForRequestEntries(
      await createHttpCaller(server, () => accessToken).request('GET', '/me')
    );

    const log = JSON.stringify(entries.map(({ pid, ...entry }) => entry));
    for (const secret of [email, password, accessToken, refreshToken])
      expect(log).not.toContain(secret);
    expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  test('holds no text of a message whose insert failed', async () => {
    const { teacher, room } = await createClass(server, { students: [] });
    await rejectInserts('messages', 'text');

    await expect(teacher.sendMessage(room.id, { text: 'private words' })).rejects.toThrow(
      'internal_error'
    );

    expect(entries).toContainEqual(expect.objectContaining({ event: 'message:send' }));
    expect(JSON.stringify(entries)).not.toContain('private words');
  });
});

describe('metrics', () => {
  test('count requests, socket events and sockets', async () => {
    const { teacher, room } = await createClass(server, { students: [] });
    await waitForRequestEntries(await teacher.request('GET', `/rooms/${room.id}`));
    await (await teacher.connect()).sendMessage(room.id);
    const { url } = entries.find(entry => entry.msg === 'Metrics are served');

    expect((await (await fetch(`${url}/metrics`)).text()).split('\n')).toEqual(
      expect.arrayContaining([
        'halaqa_http_request_duration_seconds_count{method="GET",route="/rooms/:roomId",status="200"} 1',
        'halaqa_socket_event_duration_seconds_count{event="message:send",result="ok"} 1',
        'halaqa_sockets 1',
        'halaqa_jobs_retrying 0',
      ])
    );
  });

  test('are not served on the public port', async () => {
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  });
});
