import { describe, expect, it } from 'vitest';
import { createClass } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();
const getMember = async (reader, room, member) =>
  (await reader.get(`/rooms/${room.id}/members`)).items.find(item => item.userId === member.id);

describe('GET /rooms/:id/members', () => {
  it('shows real names to the owner', async () => {
    const { teacher, student, room } = await createClass(server);
    expect((await getMember(teacher, room, student)).fullName).toBe(student.fullName);
  });

  it('withholds real names from a teacher who is not the owner', async () => {
    const {
      students: [student, visitor],
      room,
    } = await createClass(server, { students: [{}, { role: 'teacher' }] });
    expect(await getMember(visitor, room, student)).not.toHaveProperty('fullName');
  });
});

describe('suspension', () => {
  it('refuses the next send of a socket that could post before', async () => {
    const { student, room, setMemberStatus } = await createClass(server);
    const { sendMessage } = await student.connect();
    await sendMessage(room.id);
    await setMemberStatus(student, 'suspended');
    expect((await sendMessage(room.id)).error.code).toBe('suspended');
  });

  it('is announced to the member in a system message', async () => {
    const { student, room, setMemberStatus } = await createClass(server);
    await setMemberStatus(student, 'suspended');
    expect((await student.get(`/rooms/${room.id}/messages`)).items).toMatchObject([
      { type: 'system', systemKey: 'suspended' },
    ]);
  });

  it('is invisible to classmates', async () => {
    const { student, classmate, room, setMemberStatus } = await createClass(server);
    const { events, flushEvents } = await classmate.connect();
    const { rev } = await classmate.get(`/rooms/${room.id}`);
    await setMemberStatus(student, 'suspended');
    await flushEvents();
    expect(events.filter(event => event.name !== 'room:counter')).toEqual([]);
    expect(await classmate.get(`/rooms/${room.id}/changes?since=${rev}`)).toMatchObject({
      messages: [],
      members: [],
      room: { unreadCount: 0, lastMessageAt: null },
    });
    expect((await getMember(classmate, room, student)).status).toBe('active');
  });

  it('survives leaving and rejoining', async () => {
    const { student, room, setMemberStatus } = await createClass(server);
    await setMemberStatus(student, 'suspended');
    await student.post(`/rooms/${room.id}/leave`);
    expect((await student.post('/rooms/join', { code: room.joinCode })).myStatus).toBe('suspended');
  });
});

describe('removal', () => {
  it('makes the code useless to that member', async () => {
    const { student, room, setMemberStatus } = await createClass(server);
    await setMemberStatus(student, 'removed');
    expect((await student.request('POST', '/rooms/join', { code: room.joinCode })).code).toBe(
      'removed'
    );
  });

  it("stops the room's messages on an open socket", async () => {
    const { teacher, student, room, setMemberStatus } = await createClass(server);
    const { listPayloads, flushEvents } = await student.connect();
    await setMemberStatus(student, 'removed');
    await teacher.sendMessage(room.id);
    await flushEvents();
    expect(listPayloads('message:new')).toEqual([]);
  });

  it('ends when the owner readmits the member', async () => {
    const { student, room, setMemberStatus } = await createClass(server);
    await setMemberStatus(student, 'removed');
    await setMemberStatus(student, 'active');
    expect((await student.get(`/rooms/${room.id}`)).myStatus).toBe('active');
  });
});

describe('POST /rooms/:id/leave', () => {
  it('is forbidden to the owner', async () => {
    const { teacher, room } = await createClass(server, { students: [] });
    expect((await teacher.request('POST', `/rooms/${room.id}/leave`)).code).toBe('forbidden');
  });
});

describe('a new alias', () => {
  it('reaches classmates without the real name', async () => {
    const { student, classmate, room } = await createClass(server);
    const { waitForEvent } = await classmate.connect();
    await student.patch('/me', { alias: 'Falcon' });
    expect(await waitForEvent('member:updated')).toEqual({
      roomId: room.id,
      userId: student.id,
      rev: 4,
      alias: 'Falcon',
      isOwner: false,
      status: 'active',
    });
  });
});
