import { describe, expect, it } from 'vitest';
import { createClass, insertMessages } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();

describe('GET /rooms/:id/changes', () => {
  it('returns the current state of each row that changed', async () => {
    const { teacher, student, room, createAssignment } = await createClass(server);
    const message = await teacher.sendMessage(room.id);
    const assignment = await createAssignment();
    const { rev } = await student.get(`/rooms/${room.id}`);
    await teacher.delete(`/messages/${message.id}`);
    await teacher.patch('/me', { alias: 'Dr. Sara' });
    await teacher.patch(`/assignments/${assignment.id}`, { title: 'Renamed' });

    expect(await student.get(`/rooms/${room.id}/changes?since=${rev}`)).toMatchObject({
      rev: rev + 3,
      more: false,
      messages: [{ id: message.id, state: 'deleted', text: null }],
      members: [{ alias: 'Dr. Sara' }],
      assignments: [{ title: 'Renamed' }],
    });
  });

  it('pages through every change once', async () => {
    const { teacher, room } = await createClass(server, { students: [] });
    await insertMessages(server, room.id, teacher.id, 450);
    const texts = [];
    let page = { rev: 0, more: true };
    while (page.more) {
      page = await teacher.get(`/rooms/${room.id}/changes?since=${page.rev}`);
      texts.push(...page.messages.map(message => message.text));
    }
    expect(texts).toEqual(Array.from({ length: 450 }, (_, index) => `Message ${index + 1}`));
  });
});
