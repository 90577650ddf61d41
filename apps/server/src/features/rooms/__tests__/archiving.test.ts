import { describe, expect, it } from 'vitest';
import { createClass, createUser } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();

async function createArchivedClass(room = {}) {
  const course = await createClass(server, { students: [{}], room });
  const assignment = await course.createAssignment();
  await course.student.submit(assignment.id);
  await course.teacher.patch(`/rooms/${course.room.id}`, { archived: true });
  return { ...course, assignment };
}

describe('archiving', () => {
  it('is forbidden to a member', async () => {
    const { student, room } = await createClass(server, { students: [{}] });
    expect((await student.request('PATCH', `/rooms/${room.id}`, { archived: true })).code).toBe(
      'forbidden'
    );
  });

  it('takes an open room out of the open rooms', async () => {
    const { student } = await createArchivedClass({ visibility: 'open' });
    expect((await student.get('/rooms/open')).items).toEqual([]);
  });

  it('is undone by restoring', async () => {
    const { teacher, student, room } = await createArchivedClass();
    await teacher.patch(`/rooms/${room.id}`, { archived: false });
    expect((await student.sendMessage(room.id)).state).toBe('sent');
  });
});

describe('an archived room', async () => {
  const { teacher, student, room, assignment, createAssignment } = await createArchivedClass();

  it('refuses messages, also from the owner', async () => {
    await expect(student.sendMessage(room.id)).rejects.toThrow('read_only');
    await expect(teacher.sendMessage(room.id)).rejects.toThrow('read_only');
  });

  it('refuses submissions', async () => {
    await expect(student.submit(assignment.id)).rejects.toThrow('read_only');
  });

  it('refuses new assignments', async () => {
    await expect(createAssignment()).rejects.toThrow('read_only');
  });

  it('refuses new members', async () => {
    const newcomer = await createUser(server);
    expect((await newcomer.request('POST', '/rooms/join', { code: room.joinCode })).code).toBe(
      'read_only'
    );
  });

  it('keeps submitted work downloadable', async () => {
    const { items } = await teacher.get(`/assignments/${assignment.id}/submissions`);
    const response = await teacher.fetchResponse(`/attachments/${items[0].attachments[0].id}`);
    expect(await response.text()).toBe('notes');
  });
});
