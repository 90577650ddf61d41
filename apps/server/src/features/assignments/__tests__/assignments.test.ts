import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createClass } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();

describe('POST /rooms/:id/assignments', () => {
  it('returns the first assignment for a repeated clientId', async () => {
    const { teacher, createAssignment } = await createClass(server, { students: [] });
    const fields = { clientId: randomUUID(), handoutIds: [(await teacher.upload()).id] };
    const first = await createAssignment(fields);
    expect(await createAssignment(fields)).toEqual(first);
  });
});

describe('PATCH /assignments/:id', () => {
  it('posts a card only when the deadline moves', async () => {
    const { teacher, student, room, createAssignment } = await createClass(server);
    const { id, deadline } = await createAssignment();
    await teacher.patch(`/assignments/${id}`, { title: 'Renamed', deadline });
    await teacher.patch(`/assignments/${id}`, { deadline: '2999-01-01T00:00:00Z' });
    expect((await student.get(`/rooms/${room.id}/messages`)).items).toMatchObject([
      { systemKey: 'assignment_posted', systemParams: { assignmentId: id } },
      { systemKey: 'deadline_moved', systemParams: { assignmentId: id, title: 'Renamed' } },
    ]);
  });

  it('keeps the handouts and the maximum when they are omitted', async () => {
    const { teacher, createAssignment } = await createClass(server, { students: [] });
    const handout = await teacher.upload();
    const { id } = await createAssignment({ handoutIds: [handout.id], maxPoints: '٢٠' });
    expect(await teacher.patch(`/assignments/${id}`, { title: 'Renamed' })).toMatchObject({
      handouts: [handout],
      maxPoints: 20,
    });
  });

  it('serves an added handout and deletes a dropped one', async () => {
    const { teacher, student, createAssignment } = await createClass(server);
    const [dropped, added] = [await teacher.upload(), await teacher.upload({ content: 'new' })];
    const { id } = await createAssignment({ handoutIds: [dropped.id] });
    await teacher.patch(`/assignments/${id}`, { handoutIds: [added.id] });
    expect(await (await student.fetchResponse(`/attachments/${added.id}`)).text()).toBe('new');
    expect((await teacher.request('GET', `/attachments/${dropped.id}`)).code).toBe('not_found');
  });

  it("refuses a student's submitted file as a handout", async () => {
    const { teacher, student, createAssignment } = await createClass(server);
    const { id } = await createAssignment();
    const handoutIds = [(await student.submit(id)).attachments[0].id];
    await expect(teacher.patch(`/assignments/${id}`, { handoutIds })).rejects.toThrow('not_found');
  });
});

describe('DELETE /assignments/:id', () => {
  it('removes its stored files and no others', async () => {
    const { teacher, student, createAssignment } = await createClass(server);
    await student.submit((await createAssignment()).id);
    await server.waitForDueJobs();
    const otherFiles = await server.listStoredFiles();
    const { id } = await createAssignment({ handoutIds: [(await teacher.upload()).id] });
    await student.submit(id);
    const attachmentId = (await teacher.upload()).id;
    await teacher.put(`/assignments/${id}/marks/${student.id}`, { attachmentId });

    await teacher.delete(`/assignments/${id}`);
    await server.waitForDueJobs();
    expect((await server.listStoredFiles()).sort()).toEqual(otherFiles.sort());
  });

  it('is reported to a device that catches up', async () => {
    const { teacher, student, room, createAssignment } = await createClass(server);
    const { id, rev } = await createAssignment();
    await teacher.delete(`/assignments/${id}`);
    const changes = await student.get(`/rooms/${room.id}/changes?since=${rev}`);
    expect(changes.removedAssignmentIds).toEqual([id]);
  });
});
