import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createClass, createUser } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();
const listOpenRoomIds = async (user, q = '') =>
  (await user.get(`/rooms/open?q=${encodeURIComponent(q)}`)).items.map(room => room.id);

describe('POST /rooms', () => {
  it('returns the first room for a repeated clientId', async () => {
    const teacher = await createUser(server, { role: 'teacher' });
    const body = { clientId: randomUUID(), title: 'Statistics', visibility: 'closed' };
    const [first, second] = await Promise.all([
      teacher.post('/rooms', body),
      teacher.post('/rooms', body),
    ]);
    expect(second.id).toBe(first.id);
  });

  it('gives a closed room a code and keeps it out of the open rooms', async () => {
    const { teacher, room } = await createClass(server, { students: [] });
    expect(room.joinCode).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    expect(await listOpenRoomIds(teacher)).not.toContain(room.id);
  });

  it('is forbidden to students', async () => {
    const student = await createUser(server);
    expect(
      (await student.request('POST', '/rooms', { title: 'Mine', visibility: 'open' })).code
    ).toBe('forbidden');
  });
});

describe('GET /rooms/:id', () => {
  it('withholds the code from a member', async () => {
    const { student, room } = await createClass(server);
    expect(await student.get(`/rooms/${room.id}`)).not.toHaveProperty('joinCode');
  });

  it('answers not_found to a non-member, also for an open room', async () => {
    const { room } = await createClass(server, { room: { visibility: 'open' }, students: [] });
    const stranger = await createUser(server);
    expect((await stranger.request('GET', `/rooms/${room.id}`)).code).toBe('not_found');
  });
});

describe('GET /rooms/open', () => {
  it('finds a title despite vowel marks and letter variants', async () => {
    const { teacher, room } = await createClass(server, {
      room: { title: 'مُقدّمة في الإحصاء', visibility: 'open' },
      students: [],
    });
    for (const query of ['الاحصاء', 'مقدمه', 'مقـدمة'])
      expect(await listOpenRoomIds(teacher, query)).toEqual([room.id]);
  });

  it("adds a member's own fields for members only", async () => {
    const { student, room } = await createClass(server, {
      room: { title: 'Topology', visibility: 'open' },
      students: [{}],
    });
    const stranger = await createUser(server);
    const findRoom = async user => (await user.get('/rooms/open?q=topology')).items[0];
    expect(await findRoom(student)).toEqual(await student.get(`/rooms/${room.id}`));
    expect(await findRoom(stranger)).not.toHaveProperty('pinned');
  });

  it('treats % as text', async () => {
    const { teacher, room } = await createClass(server, {
      room: { title: 'Top 1% club', visibility: 'open' },
      students: [],
    });
    await teacher.post('/rooms', { title: 'Another club', visibility: 'open' });
    expect(await listOpenRoomIds(teacher, '%')).toEqual([room.id]);
  });

  it('pages without repeating or skipping a room', async () => {
    const teacher = await createUser(server, { role: 'teacher' });
    for (let index = 0; index < 35; index++)
      await teacher.post('/rooms', { title: `Paged ${index}`, visibility: 'open' });
    const first = await teacher.get('/rooms/open?q=paged&cursor=');
    const second = await teacher.get(`/rooms/open?q=paged&cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(room => room.title)).toEqual(
      Array.from({ length: 35 }, (_, index) => `Paged ${34 - index}`)
    );
    expect(second.nextCursor).toBeNull();
  });
});

describe('PATCH /rooms/:id', () => {
  it('keeps the fields that the request omits', async () => {
    const details = {
      description: 'Section 2',
      courseLink: 'https://moodle.university.test/course/7',
    };
    const { teacher, room } = await createClass(server, { room: details, students: [] });
    expect(await teacher.patch(`/rooms/${room.id}`, { title: 'Renamed' })).toMatchObject({
      ...details,
      title: 'Renamed',
      joinCode: room.joinCode,
    });
  });

  it('drops the code when the room opens', async () => {
    const { teacher, room } = await createClass(server, { students: [] });
    expect((await teacher.patch(`/rooms/${room.id}`, { visibility: 'open' })).joinCode).toBeNull();
  });
});

describe('joining', () => {
  it('is harmless the second time', async () => {
    const { student, room } = await createClass(server);
    const before = await student.get(`/rooms/${room.id}`);
    expect(await student.post('/rooms/join', { code: room.joinCode })).toEqual(before);
  });

  it('needs the code for a closed room', async () => {
    const { room } = await createClass(server, { students: [] });
    const stranger = await createUser(server);
    expect((await stranger.request('POST', `/rooms/${room.id}/join`)).code).toBe('not_found');
  });

  it('refuses a code that was regenerated', async () => {
    const { teacher, room } = await createClass(server, { students: [] });
    await teacher.post(`/rooms/${room.id}/code/regenerate`);
    const { body } = await (
      await createUser(server)
    ).request('POST', '/rooms/join', { code: room.joinCode });
    expect(body.error).toEqual({ code: 'code_not_found', message: 'Code not found' });
  });
});

describe('DELETE /rooms/:id', () => {
  it('makes the room and its code answer room_deleted', async () => {
    const { teacher, student, room } = await createClass(server);
    await teacher.delete(`/rooms/${room.id}`);
    expect((await student.request('GET', `/rooms/${room.id}`)).status).toBe(410);
    expect((await student.request('POST', '/rooms/join', { code: room.joinCode })).code).toBe(
      'room_deleted'
    );
  });

  it("removes the room's files", async () => {
    const { teacher, student, room, createAssignment } = await createClass(server);
    await student.submit((await createAssignment()).id);
    await student.sendMessage(room.id, { type: 'file', attachmentId: (await student.upload()).id });
    expect(await server.listStoredFiles()).toHaveLength(2);
    await teacher.delete(`/rooms/${room.id}`);
    await expect.poll(server.listStoredFiles).toEqual([]);
  });
});
