/** A class with something to show on every screen. The student's language is Arabic. */
import { createWav, sendPhoto } from './media-samples';
import { startMoodleClassForFile } from './moodle';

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

export async function startActiveClassForFile() {
  const { server, teacher, student, classmate, createCourse } = await startMoodleClassForFile();
  const { room, roomPath, publishAssignment } = await createCourse();
  const { joinCode } = await teacher.patch(roomPath, { visibility: 'closed' });
  student.tokens.user = await student.patch('/me', { language: 'ar' });
  const question = await fillChat(teacher, student, room.id);
  await classmate.post(`/messages/${question.id}/reports`);
  const assignment = await publishAssignment();
  await student.submit(assignment.id);
  return {
    server,
    users: { teacher, student },
    routeParameters: {
      roomId: room.id,
      invitationKey: joinCode,
      assignmentId: assignment.id,
      studentId: student.id,
    },
  };
}
