/** Names the fields that other clients rely on, so that renaming one in the contract fails. */
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createClass } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const USER = 'id email role fullName alias language pushEnabled timeZone';
const ROOM_LISTING = 'id title description visibility courseLink ownerId ownerAlias lastMessageAt';
const ROOM = `${ROOM_LISTING} myStatus unreadCount pinned rev`;
const MEMBER = 'userId rev alias isOwner status';
const MESSAGE =
  'id roomId seq rev clientId senderId type text alertPreset attachment replyToId pinned state createdAt';
const ATTACHMENT = 'id fileName mimeType sizeBytes durationSec';
const ASSIGNMENT = 'id roomId rev title instructions deadline courseLink';
const SUBMISSION = 'id assignmentId studentId attachments submittedAt late version';

const server = await startServerForFile();
const { teacher, student, room, createAssignment, setMemberStatus } = await createClass(server, {
  students: [{}],
});
const roomPath = `/rooms/${room.id}`;
await student.post('/push/register', { deviceId: 'device-1', platform: 'ios' });
const connection = await student.connect();
const message = await teacher.sendMessage(room.id);
const assignment = await createAssignment();
const assignmentPath = `/assignments/${assignment.id}`;
const getFirstItem = async (user, path) => (await user.get(path)).items[0];

const RESPONSES = [
  ['POST /auth/verify', student.tokens, 'accessToken refreshToken user'],
  ['GET /me', await student.get('/me'), USER],
  ['PATCH /me', await student.patch('/me', {}), USER],
  ['POST /rooms', room, `${ROOM} joinCode`],
  ['POST /rooms/join', await student.post('/rooms/join', { code: room.joinCode }), ROOM],
  ['POST code/regenerate', await teacher.post(`${roomPath}/code/regenerate`), `${ROOM} joinCode`],
  ['PATCH room', await teacher.patch(roomPath, { visibility: 'open' }), `${ROOM} joinCode`],
  ['POST join', await student.post(`${roomPath}/join`), ROOM],
  ['GET room', await student.get(roomPath), ROOM],
  ['GET /rooms', await getFirstItem(student, '/rooms'), ROOM],
  ['GET /rooms/open', await getFirstItem(student, '/rooms/open?q=&cursor='), ROOM],
  ['GET members', await getFirstItem(student, `${roomPath}/members`), MEMBER],
  ['message:send', message, MESSAGE],
  ['GET messages', await getFirstItem(student, `${roomPath}/messages?before=&limit=`), MESSAGE],
  ['GET search', await getFirstItem(student, `${roomPath}/messages/search?q=hello`), MESSAGE],
  [
    'GET changes',
    await student.get(`${roomPath}/changes?since=`),
    'rev more room messages members assignments',
  ],
  [
    'POST alerts',
    await teacher.post(`${roomPath}/alerts`, { clientId: randomUUID(), preset: 'session_ended' }),
    MESSAGE,
  ],
  ['PUT pin', await teacher.put(`/messages/${message.id}/pin`), MESSAGE],
  ['DELETE pin', await teacher.delete(`/messages/${message.id}/pin`), MESSAGE],
  ['DELETE message', await teacher.delete(`/messages/${message.id}`), MESSAGE],
  ['POST /attachments', await student.upload(), ATTACHMENT],
  ['POST assignments', assignment, `${ASSIGNMENT} submittedCount studentCount`],
  ['PATCH assignment', await teacher.patch(assignmentPath, {}), ASSIGNMENT],
  ['GET assignment', await student.get(assignmentPath), `${ASSIGNMENT} mySubmission`],
  ['POST submissions', await student.submit(assignment.id), SUBMISSION],
  [
    'GET submissions',
    await getFirstItem(teacher, `${assignmentPath}/submissions`),
    `${SUBMISSION} fullName`,
  ],
  ['POST /support', await student.post('/support', { category: 'bug', message: 'It froze' }), 'id'],
  ['PATCH member', await setMemberStatus(student, 'suspended'), `${MEMBER} fullName`],
  [
    'a system message',
    await getFirstItem(student, `${roomPath}/messages?limit=1`),
    `${MESSAGE} systemKey systemParams`,
  ],
];
await teacher.delete(roomPath);
await connection.flushEvents();

function expectFields(value, fieldNames) {
  expect(Object.keys(value)).toEqual(expect.arrayContaining(fieldNames.split(' ')));
}

describe('the documented fields', () => {
  it.each(RESPONSES)('are in %s', (_name, response, fieldNames) => {
    expectFields(response, fieldNames);
  });

  it.each([
    ['message:new', MESSAGE],
    ['alert:new', MESSAGE],
    ['message:updated', MESSAGE],
    ['member:updated', `roomId ${MEMBER}`],
    ['room:updated', ROOM_LISTING],
    ['assignment:updated', ASSIGNMENT],
    ['room:deleted', 'roomId'],
    ['submission:updated', 'roomId assignmentId'],
    ['notification:new', 'kind roomId'],
  ])('are in %s', (event, fieldNames) => {
    expectFields(connection.listPayloads(event)[0], fieldNames);
  });
});
