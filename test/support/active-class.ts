/** A class with something to show on every screen. The student's language is Arabic. */
import { addAssignment, addCourse, addUser } from '../moodle-stand-in';
import { createClass } from './builders';
import { createWav, sendPhoto } from './media-samples';
import { connectMoodle, startMoodleForFile } from './moodle';
import { startServerForFile } from './vitest-server';

async function fillChat(teacher, student, roomId: string) {
  const rules = await teacher.sendMessage(roomId, { text: 'See https://example.edu' });
  await teacher.put(`/messages/${rules.id}/pin`);
  const question = await student.sendMessage(roomId, { text: 'متى الموعد؟', replyToId: rules.id });
  await student.put(`/messages/${question.id}/question`);
  await teacher.post(`/rooms/${roomId}/alerts`, {
    preset: 'quiet_please',
    clientId: crypto.randomUUID(),
  });
  await sendPhoto(student, roomId);
  const files = { file: {}, audio: { name: 'lecture.wav', content: createWav(1) } };
  for (const [type, file] of Object.entries(files)) {
    await teacher.sendMessage(roomId, { type, attachmentId: (await teacher.upload(file)).id });
  }
  return question;
}

/** Links the room to a Moodle course, and resolves with the assignment imported from it. */
async function importAssignment(server, site, { teacher, student, room }) {
  for (const user of [teacher, student]) {
    user.moodle = addUser(site, { fullname: user.fullName });
    await connectMoodle(user);
  }
  const course = addCourse(site, room.title, [
    [teacher.moodle, 'editingteacher'],
    [student.moodle, 'student'],
  ]);
  addAssignment(site, course, {});
  await teacher.put(`/rooms/${room.id}/moodle`, { courseId: course.id });
  await server.waitForDueJobs();
  const [assignment] = (await teacher.get(`/rooms/${room.id}/assignments`)).items;
  await teacher.post(`/rooms/${room.id}/moodle/publish`, { assignmentIds: [assignment.id] });
  return assignment;
}

export async function startActiveClassForFile() {
  const site = await startMoodleForFile();
  const server = await startServerForFile({ settings: { MOODLE_URL: site.url } });
  const { teacher, student, classmate, room } = await createClass(server);
  student.tokens.user = await student.patch('/me', { language: 'ar' });
  const question = await fillChat(teacher, student, room.id);
  await classmate.post(`/messages/${question.id}/reports`);
  const assignment = await importAssignment(server, site, { teacher, student, room });
  await student.submit(assignment.id);
  return {
    server,
    users: { teacher, student },
    routeParameters: {
      roomId: room.id,
      invitationKey: room.joinCode,
      assignmentId: assignment.id,
      studentId: student.id,
    },
  };
}
