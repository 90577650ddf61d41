import { describe, expect, it } from 'vitest';
import { createClass } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();
const { teacher, student, classmate, room, setMemberStatus } = await createClass(server);
await setMemberStatus(classmate, 'suspended');
const [privateMessage] = (await classmate.get(`/rooms/${room.id}/messages`)).items;
const otherRoom = await teacher.post('/rooms', { title: 'Algebra', visibility: 'closed' });
const HIDDEN_MESSAGES = [
  ['a private message', privateMessage],
  ["another room's message", await teacher.sendMessage(otherRoom.id)],
];

describe('a reply', () => {
  it('keeps no copy of a deleted original', async () => {
    const original = await teacher.sendMessage(room.id, { text: 'Wrong date' });
    const reply = await student.sendMessage(room.id, { replyToId: original.id });
    await teacher.delete(`/messages/${original.id}`);
    expect((await student.get(`/messages/${reply.replyToId}`)).state).toBe('deleted');
    const changes = await student.get(`/rooms/${room.id}/changes?since=0`);
    expect(JSON.stringify(changes)).not.toContain('Wrong date');
  });

  it.each(HIDDEN_MESSAGES)('cannot quote %s', async (_name, { id }) => {
    const { sendMessage } = await student.connect();
    const { error } = await sendMessage(room.id, { replyToId: id });
    expect(error.fields).toEqual({ replyToId: { reason: 'invalid' } });
  });
});

describe('GET /messages/:id', () => {
  it.each(HIDDEN_MESSAGES)('does not reveal %s', async (_name, { id }) => {
    expect((await student.request('GET', `/messages/${id}`)).code).toBe('not_found');
  });
});
