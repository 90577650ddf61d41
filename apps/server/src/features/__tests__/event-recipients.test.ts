/** Checks which actors' sockets receive each event that the server emits. */
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { startMoodleForFile } from '@halaqa/test/moodle';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { getOperation } from './operations';
import { createFixture } from './operations/fixture';
import { buildPermittedRequest, sendRequest } from './operations/requests';

const MEMBERS = ['suspended', 'visitingTeacher', 'member', 'owner', 'classmate'];

const site = await startMoodleForFile();
const server = await startServerForFile({ settings: { MOODLE_URL: site.url } });
const fixture = await createFixture(server, site);
for (const user of Object.values(fixture.users)) {
  await user.post('/push/register', { deviceId: randomUUID(), platform: 'web' });
}

/** A notification's label includes its kind. */
const getLabel = ({ name, payload }) => (payload?.kind ? `${name} ${payload.kind}` : name);

it.each([
  ['message:new', 'EMIT message:send', MEMBERS],
  ['message:new', 'PATCH /rooms/:roomId/members/:userId', ['classmate']],
  ['message:new', 'POST /assignments/:assignmentId/reminders', ['member']],
  ['alert:new', 'POST /rooms/:roomId/alerts', MEMBERS],
  ['message:updated', 'PUT /messages/:messageId/question/vote', MEMBERS],
  ['report:updated', 'POST /messages/:messageId/reports', ['owner']],
  ['member:updated', 'PATCH /rooms/:roomId/members/:userId', ['owner', 'classmate']],
  ['member:updated', 'POST /rooms/:roomId/leave', MEMBERS],
  ['room:updated', 'PATCH /rooms/:roomId', MEMBERS],
  ['room:deleted', 'DELETE /rooms/:roomId', MEMBERS],
  ['room:counter', 'DELETE /assignments/:assignmentId', MEMBERS],
  ['room:read', 'POST /rooms/:roomId/read', ['owner']],
  ['assignment:updated', 'PATCH /assignments/:assignmentId', MEMBERS],
  ['submission:updated', 'POST /assignments/:assignmentId/submissions', ['member', 'owner']],
  ['submission:updated', 'PUT /assignments/:assignmentId/marks/:studentId', ['owner']],
  ['notification:new mark', 'POST /assignments/:assignmentId/marks/return', ['classmate']],
  [
    'notification:new assignment',
    'POST /rooms/:roomId/assignments',
    ['suspended', 'member', 'classmate'],
  ],
  ['moodle:updated', 'POST /assignments/:assignmentId/moodle/hand-in', ['member', 'owner']],
  ['moodle:marks-sent', 'POST /assignments/:assignmentId/moodle/marks', ['owner']],
])('%s after %s reaches only %j', async (eventLabel, route, expectedRecipients) => {
  const request = await buildPermittedRequest(getOperation(route), fixture);
  const connections = await Promise.all(
    Object.entries(fixture.users).map(async ([name, user]) => ({ name, ...(await user.connect()) }))
  );

  await sendRequest(server, request);
  await server.waitForDueJobs();
  await Promise.all(connections.map(connection => connection.flushEvents()));

  const recipients = connections.filter(({ events }) => events.map(getLabel).includes(eventLabel));
  expect(recipients.map(({ name }) => name)).toEqual(expectedRecipients);
});
