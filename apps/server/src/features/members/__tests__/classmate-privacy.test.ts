/** Calls every endpoint of the contract as a classmate, so that new endpoints are covered too. */
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import * as contract from '@halaqa/contract';
import { createClass } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();

const ENDPOINTS = Object.entries(contract)
  .filter(([name]) => name.endsWith('Endpoints'))
  .flatMap(([, endpoints]) => Object.values(endpoints))
  // Leaving would end the classmate's access before the other calls.
  .filter(endpoint => endpoint !== contract.memberEndpoints.leaveRoom);

/** Returns the ids of what it created, once with the chat file and once with the submitted one. */
async function simulateClassActivity({
  teacher,
  student,
  room,
  createAssignment,
  setMemberStatus,
}) {
  const chatFile = await student.upload();
  const message = await student.sendMessage(room.id, { type: 'file', attachmentId: chatFile.id });
  await teacher.sendMessage(room.id, { replyToId: message.id });
  await teacher.put(`/messages/${message.id}/pin`);
  await teacher.post(`/rooms/${room.id}/alerts`, {
    clientId: randomUUID(),
    preset: 'quiet_please',
  });
  const assignment = await createAssignment();
  const submission = await student.submit(assignment.id, [{ name: `${student.fullName}.txt` }]);
  await student.patch('/me', { alias: 'New alias' });
  await teacher.patch('/me', { alias: 'Dr. New' });
  await student.post(`/rooms/${room.id}/leave`);
  await student.post('/rooms/join', { code: room.joinCode });
  for (const status of ['removed', 'active', 'suspended']) await setMemberStatus(student, status);
  await teacher.patch(`/rooms/${room.id}`, { description: 'Edited' });
  await teacher.post('/rooms', { title: 'Open seminar', visibility: 'open' });
  const ids = {
    roomId: room.id,
    userId: student.id,
    studentId: student.id,
    messageId: message.id,
    assignmentId: assignment.id,
    submissionId: submission.id,
  };
  return [chatFile, ...submission.attachments].map(({ id }) => ({ ...ids, attachmentId: id }));
}

/** Returns the response's headers and body as text. */
async function callEndpoint(user, endpoint, ids) {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name) => ids[name] ?? randomUUID());
  const query = new URLSearchParams({ since: '0', q: 'e', key: ids.roomId });
  const response = await user.fetchResponse(`${path}?${query}`, {
    method: endpoint.method,
    body: endpoint.body && JSON.stringify({ status: 'active' }),
  });
  return `${endpoint.path} ${JSON.stringify([...response.headers])} ${await response.text()}`;
}

/** Returns everything that the member called `readerName` receives. */
async function recordTraffic(readerName, classmateRole = 'student') {
  const course = await createClass(server, {
    teacher: { fullName: 'Sara Privatename' },
    students: [{ fullName: 'Omar Privatename' }, { role: classmateRole }],
  });
  const reader = course[readerName];
  await reader.request('POST', '/push/register', { deviceId: randomUUID(), platform: 'web' });
  const { events, flushEvents } = await reader.connect();
  const responses = [];
  for (const ids of await simulateClassActivity(course)) {
    const endpoints =
      reader === course.teacher ? ENDPOINTS.filter(({ method }) => method === 'GET') : ENDPOINTS;
    for (const endpoint of endpoints) responses.push(await callEndpoint(reader, endpoint, ids));
  }
  await flushEvents();
  return { ...course, responses, events: events.map(event => JSON.stringify(event)) };
}

describe('responses, headers, errors and events', () => {
  it.each(['student', 'teacher'])(
    'hold nothing private of others for a member who is a %s',
    async role => {
      const { teacher, student, room, responses, events } = await recordTraffic('classmate', role);
      const secrets = [
        'Privatename',
        teacher.email,
        student.email,
        `"${room.joinCode}"`,
        '"status":"suspended"',
        '"status":"removed"',
      ];
      const leaks = [...responses, ...events].filter(text =>
        secrets.some(secret => text.includes(secret))
      );
      expect(leaks).toEqual([]);
    }
  );

  it('hold real names for the owner', async () => {
    const { responses, events } = await recordTraffic('teacher');
    expect(responses).toContainEqual(expect.stringMatching(/content-disposition[^\]]*Privatename/));
    expect(events).toContainEqual(expect.stringContaining('Omar Privatename'));
  });
});
