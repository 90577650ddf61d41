/** A room with a user for each actor. Its fields named like path parameters are their defaults. */
import { DAY_MS } from '@halaqa/test/builders';
import { insertUser } from '@halaqa/test/inserted-user';
import { sendPhoto } from '@halaqa/test/media-samples';
import { connectMoodle } from '@halaqa/test/moodle';
import {
  addAssignment,
  addCourse,
  addModule,
  addUser,
  buildFile,
} from '@halaqa/test/moodle-stand-in';
import { ACTORS } from './access-rules';

/** `classmate` is no actor: it owns the messages and the work that the actors try to reach. */
const USER_NAMES = [...ACTORS.filter(actor => actor !== 'signedOut'), 'classmate'];
const TEACHER_NAMES = ['owner', 'visitingTeacher'];

export const buildDeadline = (dayCount = 7) =>
  new Date(Date.now() + dayCount * DAY_MS).toISOString();
export const uploadFile = async user => (await user.upload()).id;

export async function createUsers({ server, site }) {
  const users = {};
  for (const name of USER_NAMES) {
    users[name] = await insertUser(server, TEACHER_NAMES.includes(name) ? 'teacher' : 'student');
    users[name].moodle = addUser(site, { fullname: users[name].fullName });
    await connectMoodle(users[name]);
  }
  return { users };
}

async function createJoinedRoom({ owner, stranger, ...joiningUsers }, visibility) {
  const { id: roomId, joinCode } = await owner.post('/rooms', { title: 'Statistics', visibility });
  for (const user of Object.values(joiningUsers)) {
    await user.post(joinCode ? '/rooms/join' : `/rooms/${roomId}/join`, { code: joinCode });
  }
  return { roomId, joinCode };
}

async function applyStatuses(users, roomId) {
  for (const status of ['suspended', 'removed']) {
    await users.owner.patch(`/rooms/${roomId}/members/${users[status].id}`, { status });
  }
  await users.left.post(`/rooms/${roomId}/leave`);
}

export async function createRoom({ users }, visibility = 'closed') {
  const room = await createJoinedRoom(users, visibility);
  await applyStatuses(users, room.roomId);
  return room;
}

export async function createQuestion({ users, roomId }, asker = users.classmate) {
  const { id: messageId } = await asker.sendMessage(roomId);
  await asker.put(`/messages/${messageId}/question`);
  const reply = await users.owner.sendMessage(roomId, { replyToId: messageId });
  return { messageId, replyId: reply.id };
}

/** The classmate has submitted to it, and has a draft mark. */
export async function createAssignment({ users: { owner, classmate }, roomId }) {
  const handoutId = await uploadFile(owner);
  const { id: assignmentId } = await owner.post(`/rooms/${roomId}/assignments`, {
    title: 'Exercise 1',
    deadline: buildDeadline(),
    handoutIds: [handoutId],
  });
  await classmate.submit(assignmentId);
  await owner.put(`/assignments/${assignmentId}/marks/${classmate.id}`, { points: 1 });
  return { assignmentId, handoutId };
}

/** Resolves with the unpublished assignment's id, or with the import's id if it has no due date. */
export async function importAssignment({ server, site, users, course, roomId }, values = {}) {
  const { name } = addAssignment(site, course, { name: `Import ${site.lastId}`, ...values });
  await users.owner.put(`/rooms/${roomId}/moodle`, { courseId: course.id });
  await server.waitForDueJobs();
  const { items } = await users.owner.get(`/rooms/${roomId}/assignments`);
  const { link } = await users.owner.get(`/rooms/${roomId}/moodle`);
  const findId = records => records.find(({ title }) => title === name)?.id;
  return { assignmentId: findId(items), importId: findId(link.undatedImports) };
}

/** Everyone is enrolled, so that only the room's own checks can refuse a caller. */
function createCourse(site, users) {
  const roles = Object.values(users).map(({ moodle, role }) => [
    moodle,
    role === 'teacher' ? 'editingteacher' : 'student',
  ]);
  const course = addCourse(site, 'Statistics', roles);
  return { course, moduleId: addModule(site, course, { files: [buildFile('notes.txt')] }).id };
}

async function sendMessagePerUser({ stranger, ...members }, roomId) {
  const messageIdsByUser = new Map();
  for (const user of Object.values(members)) {
    messageIdsByUser.set(user, (await user.sendMessage(roomId)).id);
  }
  return messageIdsByUser;
}

export async function createFixture(server, site) {
  const { users } = await createUsers({ server, site });
  const { roomId, joinCode } = await createJoinedRoom(users, 'closed');
  const base = { server, site, users, roomId, joinCode, ...createCourse(site, users) };
  const { assignmentId: importedAssignmentId } = await importAssignment(base);
  await users.owner.post(`/rooms/${roomId}/moodle/publish`, {
    assignmentIds: [importedAssignmentId],
  });
  const fixture = {
    ...base,
    ...(await createQuestion(base)),
    ...(await createAssignment(base)),
    importedAssignmentId,
    userId: users.classmate.id,
    studentId: users.classmate.id,
    attachmentId: (await sendPhoto(users.classmate, roomId)).attachment.id,
    ownMessageIds: await sendMessagePerUser(users, roomId),
    deletableMessageIds: await sendMessagePerUser(users, roomId),
  };
  await applyStatuses(users, roomId);
  return fixture;
}
