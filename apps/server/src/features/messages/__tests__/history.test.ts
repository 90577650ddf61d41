import { describe, expect, it } from 'vitest';
import { createClass, createUser, insertMessages } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();
const getUnreadCount = async (user, room) => (await user.get(`/rooms/${room.id}`)).unreadCount;

describe('GET /rooms/:id/messages', () => {
  it('returns the newest messages before a seq, oldest first', async () => {
    const { teacher, room } = await createClass(server, { students: [] });
    await insertMessages(server, room.id, teacher.id, 5);
    const newest = await teacher.get(`/rooms/${room.id}/messages?limit=2`);
    const older = await teacher.get(
      `/rooms/${room.id}/messages?limit=2&before=${newest.items[0].seq}`
    );
    expect([...older.items, ...newest.items].map(message => message.text)).toEqual([
      'Message 2',
      'Message 3',
      'Message 4',
      'Message 5',
    ]);
  });
});

describe('unread count', () => {
  it("leaves out one's own and deleted messages", async () => {
    const { teacher, student, room } = await createClass(server);
    await teacher.sendMessage(room.id);
    await student.sendMessage(room.id);
    await teacher.delete(`/messages/${(await teacher.sendMessage(room.id)).id}`);
    expect(await getUnreadCount(student, room)).toBe(1);
  });

  it('leaves out messages from before joining', async () => {
    const { teacher, room } = await createClass(server, { students: [] });
    await teacher.sendMessage(room.id);
    const student = await createUser(server);
    expect((await student.post('/rooms/join', { code: room.joinCode })).unreadCount).toBe(0);
  });

  it('ignores a read position that moves backwards', async () => {
    const { teacher, student, room } = await createClass(server);
    const { seq } = await teacher.sendMessage(room.id);
    await student.post(`/rooms/${room.id}/read`, { seq });
    await student.post(`/rooms/${room.id}/read`, { seq: 0 });
    expect(await getUnreadCount(student, room)).toBe(0);
  });
});
