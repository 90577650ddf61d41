/** The people, rooms and assignments that the catalogue shows. */
import * as moodle from '../moodle-stand-in';
import { createUser, DAY_MS } from '../support/builders';
import { insertMembers } from '../support/bulk-members';
import { buildPdf, postAnsweredQuestion, postMedia, postModeratedTexts } from './sample-chat';
import { SAMPLE_TEXTS } from './sample-texts';

async function createPeople(server, language) {
  const entries = Object.entries(SAMPLE_TEXTS[language].people).map(
    async ([name, [fullName, alias, mailbox]]) => {
      const role = /teacher/i.test(name) ? 'teacher' : 'student';
      const email = `${mailbox}@university.test`;
      return [name, await createUser(server, { role, fullName, alias, email, language })];
    }
  );
  return Object.fromEntries(await Promise.all(entries));
}

async function createRoom({ teacher }, details, students) {
  const room = await teacher.post('/rooms', { visibility: 'closed', ...details });
  const path = `/rooms/${room.id}`;
  for (const student of students) {
    if (room.joinCode) await student.post('/rooms/join', { code: room.joinCode });
    else await student.post(`${path}/join`);
  }
  return { ...room, path };
}

async function insertNamedMembers({ server, texts }, roomId: string, count: number) {
  await insertMembers(server, roomId, count);
  await server.query(
    `update users set alias = given || ' ' || n, full_name = given || ' ' || family
     from (select n, ($1::text[])[1 + n % cardinality($1)] as given, ($2::text[])[1 + n % cardinality($2)] as family
           from generate_series(1, $3::int) n) names
     where alias = 'Member ' || n`,
    [texts.givenNames, texts.familyNames, count]
  );
}

async function createAssignment({ teacher, texts }, room, title: string, dueInDays: number) {
  const handout = await teacher.upload(buildPdf(texts.handoutName));
  const deadline = new Date(Date.now() + dueInDays * DAY_MS);
  // 23:59 in the journeys' time zone.
  deadline.setUTCHours(20, 59, 0, 0);
  const { id } = await teacher.post(`${room.path}/assignments`, {
    title,
    instructions: texts.instructions,
    deadline,
    maxPoints: 10,
    handoutIds: [handout.id],
  });
  return { id, title, path: `${room.path}/assignments/${id}` };
}

async function submitAndMark({ teacher, student, classmate, longNamed, texts }, assignmentId) {
  for (const submitter of [student, classmate, longNamed]) {
    await submitter.submit(assignmentId, [buildPdf(texts.solutionName)]);
  }
  const marksPath = `/assignments/${assignmentId}/marks`;
  await teacher.put(`${marksPath}/${student.id}`, { points: 8.5, comment: texts.comment });
  await teacher.post(`${marksPath}/return`, {});
  await teacher.put(`${marksPath}/${classmate.id}`, { points: 7 });
}

async function createMainRoom(sample) {
  const { student, classmate, longNamed, texts } = sample;
  const details = { title: texts.roomTitle, description: texts.roomDescription };
  const room = await createRoom(sample, details, [student, classmate, longNamed]);
  await insertNamedMembers(sample, room.id, 2);
  const [overdueTitle, openTitle, markedTitle] = texts.assignmentTitles;
  const textMessages = await postModeratedTexts(sample, room.id);
  const assignments = {
    overdue: await createAssignment(sample, room, overdueTitle, -2),
    open: await createAssignment(sample, room, openTitle, 12),
    marked: await createAssignment(sample, room, markedTitle, 2),
  };
  await submitAndMark(sample, assignments.marked.id);
  const messages = {
    ...textMessages,
    ...(await postMedia(sample, room.id)),
    ...(await postAnsweredQuestion(sample, room.id)),
  };
  await student.post(`${room.path}/read`, { seq: messages.latest.seq });
  await sample.server.query(
    `update messages set created_at = created_at - ($2 - seq) * interval '2 minutes' where room_id = $1`,
    [room.id, messages.latest.seq]
  );
  return { room, assignments, messages };
}

async function createOtherRooms(sample) {
  const { teacher, student, longNamed, texts } = sample;
  const students = [student, longNamed];
  const emptyRoom = await createRoom(sample, { title: texts.emptyRoomTitle }, students);
  await teacher.patch(`${emptyRoom.path}/members/${longNamed.id}`, { status: 'removed' });

  const archivedRoom = await createRoom(sample, { title: texts.archivedRoomTitle }, students);
  await student.sendMessage(archivedRoom.id, { text: texts.thanks });
  await teacher.patch(archivedRoom.path, { archived: true });

  const details = { title: texts.largeRoomTitle, visibility: 'open' };
  const largeRoom = await createRoom(sample, details, students);
  await insertNamedMembers(sample, largeRoom.id, 497);
  const largeAssignment = await createAssignment(sample, largeRoom, texts.largeRoomTitle, 5);
  for (const text of [texts.pinned, texts.link, texts.instructions]) {
    const { id } = await teacher.sendMessage(largeRoom.id, { text });
    await teacher.put(`/messages/${id}/pin`);
  }
  await student.sendMessage(largeRoom.id, { text: texts.thanks });
  await teacher.patch(largeRoom.path, { teacherOnly: true });
  return { emptyRoom, archivedRoom, largeRoom, largeAssignment };
}

async function createMoodleRoom(sample) {
  const { server, teacher, student, classmate, longNamed, enrolledStudent, texts } = sample;
  const { site } = server;
  async function connectUser(user) {
    const account = moodle.addUser(site, { fullname: user.fullName, email: user.email });
    await user.put('/me/moodle', { username: account.username, password: account.password });
    return [account, user === teacher ? 'editingteacher' : 'student'];
  }
  const roles = await Promise.all([teacher, student, enrolledStudent].map(connectUser));
  const course = moodle.addCourse(site, texts.courseTitle, roles);
  moodle.addCourse(site, texts.emptyRoomTitle, roles);
  const section = moodle.addSection(site, course, { name: texts.sectionName });
  const files = [moodle.buildFile(texts.handoutName, buildPdf(texts.handoutName).content)];
  moodle.addModule(site, course, { section, name: texts.caption, files });
  const [title, unpublishedTitle, undatedTitle] = texts.importTitles;
  moodle.addAssignment(site, course, { section, name: title, grade: 10 });
  moodle.addAssignment(site, course, { section, name: unpublishedTitle });
  moodle.addAssignment(site, course, { section, name: undatedTitle, duedate: 0 });
  const [subject, message] = texts.announcement;
  moodle.addAnnouncement(site, course, { subject, message });

  const students = [student, classmate, longNamed];
  const moodleRoom = await createRoom(sample, { title: texts.courseTitle }, students);
  await teacher.put(`${moodleRoom.path}/moodle`, { courseId: course.id });
  await server.waitForDueJobs();
  const { items } = await teacher.get(`${moodleRoom.path}/assignments`);
  const { id } = items.find(item => item.title === title);
  await teacher.post(`${moodleRoom.path}/moodle/publish`, { assignmentIds: [id] });
  await submitAndMark(sample, id);
  await server.waitForDueJobs();
  return { moodleRoom, moodleAssignment: { path: `${moodleRoom.path}/assignments/${id}` } };
}

export async function createSampleData(server, language) {
  const people = await createPeople(server, language);
  const sample = { server, texts: SAMPLE_TEXTS[language], ...people };
  for (const createPart of [createOtherRooms, createMoodleRoom, createMainRoom]) {
    Object.assign(sample, await createPart(sample));
  }
  const memberPath = `${sample.room.path}/members/${people.longNamed.id}`;
  await people.teacher.patch(memberPath, { status: 'suspended' });
  return sample;
}
