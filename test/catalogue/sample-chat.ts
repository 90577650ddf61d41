/** Fills a room with every kind of message. */
import { randomUUID } from 'node:crypto';
import { drawWhiteboardPhoto } from '@halaqa/dev/whiteboard-photo';
import { createThreeFrameGif, createWav } from '../support/media-samples';

const MP4_HEADER = '\0\0\0\x18ftypmp42\0\0\0\0mp42isom';

export function buildPdf(name: string) {
  return { name, content: '%PDF-1.4\n'.padEnd(184_000) };
}

/** A file for the browser's file chooser. */
export function buildPickedFile(name: string, sizeBytes = 52_000) {
  return { name, mimeType: '', buffer: Buffer.alloc(sizeBytes) };
}

async function sendFile(sender, roomId: string, file, fields) {
  const { id } = await sender.upload(file);
  return sender.sendMessage(roomId, { text: undefined, attachmentId: id, ...fields });
}

export async function postMedia({ teacher, student, classmate, texts }, roomId: string) {
  const recording = { name: 'voice.wav', content: createWav(14), fields: { durationSec: 14 } };
  const video = { name: texts.videoName, content: MP4_HEADER.padEnd(640_000) };
  const gif = { content: await createThreeFrameGif(), fields: { purpose: 'chat_image' } };
  await sendFile(teacher, roomId, buildPdf(texts.handoutName), { type: 'file' });
  await sendFile(student, roomId, buildPdf(texts.solutionName), { type: 'file' });
  const voiceNote = await sendFile(classmate, roomId, recording, { type: 'voice' });
  await sendFile(teacher, roomId, { ...recording, name: texts.audioName }, { type: 'audio' });
  const videoMessage = await sendFile(teacher, roomId, video, { type: 'file' });
  await sendFile(student, roomId, gif, { type: 'gif' });
  await sendFile(student, roomId, recording, { type: 'voice' });
  return { voiceNote, videoMessage };
}

export async function postModeratedTexts(sample, roomId: string) {
  const { teacher, student, classmate, longNamed, texts } = sample;
  const pinned = await teacher.sendMessage(roomId, { text: texts.pinned });
  await teacher.put(`/messages/${pinned.id}/pin`);
  await teacher.sendMessage(roomId, { text: texts.link });
  await longNamed.sendMessage(roomId, { text: texts.foreignText });
  const reported = await longNamed.sendMessage(roomId, { text: texts.spam });
  await student.post(`/messages/${reported.id}/reports`);
  const deleted = await longNamed.sendMessage(roomId, { text: texts.spam });
  await teacher.delete(`/messages/${deleted.id}`);
  const question = await classmate.sendMessage(roomId, { text: texts.mixedText });
  await classmate.put(`/messages/${question.id}/question`);
  await longNamed.put(`/messages/${question.id}/question/vote`);
  const alert = await teacher.post(`/rooms/${roomId}/alerts`, {
    clientId: randomUUID(),
    preset: 'deadline_reminder',
    note: texts.alertNote,
  });
  return { pinned, alert };
}

export async function postAnsweredQuestion({ teacher, student, classmate, texts }, roomId: string) {
  const photo = { content: await drawWhiteboardPhoto(), fields: { purpose: 'chat_image' } };
  await sendFile(classmate, roomId, photo, { type: 'image', text: texts.caption });
  const question = await student.sendMessage(roomId, { text: texts.question });
  await student.put(`/messages/${question.id}/question`);
  const answer = await teacher.sendMessage(roomId, { text: texts.answer, replyToId: question.id });
  await teacher.put(`/messages/${question.id}/question/answer`, { answerId: answer.id });
  return { latest: await student.sendMessage(roomId, { text: texts.thanks }) };
}
