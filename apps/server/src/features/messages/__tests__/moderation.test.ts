import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createClass, createUser, insertMessages } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();
const outsider = await createUser(server, { role: 'teacher' });

async function createClassWithPins(pinCount) {
  const context = await createClass(server);
  const { teacher, student, room } = context;
  await insertMessages(server, room.id, student.id, 4);
  const { items: messages } = await teacher.get(`/rooms/${room.id}/messages`);
  for (const { id } of messages.slice(0, pinCount)) await teacher.put(`/messages/${id}/pin`);
  const listPinnedTexts = async () =>
    (await student.get(`/rooms/${room.id}`)).pinned.map(message => message.text);
  return { ...context, messages, listPinnedTexts };
}

describe('pins', () => {
  it('accepts only one of two requests that race for the last pin', async () => {
    const { teacher, messages, listPinnedTexts } = await createClassWithPins(2);
    const results = await Promise.all(
      messages.slice(2).map(({ id }) => teacher.request('PUT', `/messages/${id}/pin`))
    );
    expect(results.map(result => result.code).sort()).toEqual(['pin_limit', undefined]);
    expect(await listPinnedTexts()).toHaveLength(3);
  });

  it('accepts only one of two fourth pins that race to replace the same pin', async () => {
    const { teacher, room, messages, listPinnedTexts } = await createClassWithPins(3);
    const results = await Promise.all(
      [messages[3], await teacher.sendMessage(room.id)].map(({ id }) =>
        teacher.request('PUT', `/messages/${id}/pin`, { replaceId: messages[0].id })
      )
    );
    expect(results.map(result => result.status).sort()).toEqual([200, 409]);
    expect(await listPinnedTexts()).toEqual(['Message 2', 'Message 3', expect.any(String)]);
  });

  it('unpins on request and on deletion', async () => {
    const { teacher, student, messages, listPinnedTexts } = await createClassWithPins(3);
    await teacher.delete(`/messages/${messages[0].id}/pin`);
    await student.delete(`/messages/${messages[1].id}`);
    expect(await listPinnedTexts()).toEqual(['Message 3']);
  });

  it.each(['PUT', 'DELETE'])('refuses %s from anyone but the owner', async method => {
    const { student, messages } = await createClassWithPins(1);
    const path = `/messages/${messages[0].id}/pin`;
    expect((await student.request(method, path)).code).toBe('forbidden');
    expect((await outsider.request(method, path)).code).toBe('not_found');
  });
});

describe('DELETE /messages/:id', () => {
  it('sends members the emptied message', async () => {
    const { teacher, classmate, messages } = await createClassWithPins(0);
    const { waitForEvent } = await classmate.connect();
    await teacher.delete(`/messages/${messages[0].id}`);
    expect(await waitForEvent('message:updated')).toMatchObject({ state: 'deleted', text: null });
  });

  it('refuses anyone but the sender and the owner', async () => {
    const { classmate, messages } = await createClassWithPins(0);
    const path = `/messages/${messages[0].id}`;
    expect((await classmate.request('DELETE', path)).code).toBe('forbidden');
    expect((await outsider.request('DELETE', path)).code).toBe('not_found');
  });
});

describe('POST /rooms/:id/alerts', async () => {
  const { teacher, student, room } = await createClass(server);
  const path = `/rooms/${room.id}/alerts`;
  const buildAlert = fields => ({ clientId: randomUUID(), preset: 'quiet_please', ...fields });

  it('announces a repeated alert once, as a preset with its note', async () => {
    const { listPayloads, flushEvents } = await student.connect();
    const alert = buildAlert({ note: ' Five minutes ' });
    await teacher.post(path, alert);
    await teacher.post(path, alert);
    await flushEvents();
    expect(listPayloads('alert:new')).toMatchObject([
      { alertPreset: 'quiet_please', text: 'Five minutes' },
    ]);
  });

  it('refuses a note over 140 characters', async () => {
    const { body } = await teacher.request('POST', path, buildAlert({ note: 'ن'.repeat(141) }));
    expect(body.error.fields).toEqual({ note: { reason: 'too_long', limit: 140 } });
  });

  it('refuses anyone but the owner', async () => {
    expect((await student.request('POST', path, buildAlert())).code).toBe('forbidden');
    expect((await outsider.request('POST', path, buildAlert())).code).toBe('not_found');
  });
});

describe('teacher-only mode', async () => {
  const { teacher, student, room, createAssignment } = await createClass(server);
  await teacher.patch(`/rooms/${room.id}`, { teacherOnly: true });

  it('lets only the owner post', async () => {
    const { sendMessage } = await student.connect();
    expect((await teacher.sendMessage(room.id)).state).toBe('sent');
    expect((await sendMessage(room.id)).error.code).toBe('read_only');
  });

  it('still accepts work', async () => {
    expect((await student.submit((await createAssignment()).id)).version).toBe(1);
  });

  it('cannot be turned off by a student', async () => {
    const { code } = await student.request('PATCH', `/rooms/${room.id}`, { teacherOnly: false });
    expect(code).toBe('forbidden');
  });
});
