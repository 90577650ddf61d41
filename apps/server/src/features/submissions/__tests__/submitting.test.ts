import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createClass } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const PAST_DEADLINE = '2020-01-01T00:00:00Z';
const server = await startServerForFile();

describe('POST /assignments/:id/submissions', () => {
  it('is on time until the end of the deadline minute, and late after it', async () => {
    server.clock.freezeAt('2027-03-10T20:59:30Z');
    const { student, classmate, createAssignment } = await createClass(server);
    const { id } = await createAssignment({ deadline: '2027-03-10T23:59:59.999+03:00' });
    expect((await student.submit(id)).late).toBe(false);
    server.clock.freezeAt('2027-03-10T21:00:00Z');
    expect((await classmate.submit(id)).late).toBe(true);
  });

  it('returns the first result for a repeated clientId', async () => {
    const { student, createAssignment } = await createClass(server);
    const path = `/assignments/${(await createAssignment()).id}/submissions`;
    const body = { clientId: randomUUID(), attachmentIds: [(await student.upload()).id] };
    const first = await student.post(path, body);
    expect(await student.post(path, body)).toEqual(first);
  });

  it('repeats a receipt although the student was removed since', async () => {
    const { student, createAssignment, setMemberStatus } = await createClass(server);
    const path = `/assignments/${(await createAssignment()).id}/submissions`;
    const body = { clientId: randomUUID(), attachmentIds: [(await student.upload()).id] };
    const first = await student.post(path, body);
    await setMemberStatus(student, 'removed');
    expect(await student.post(path, body)).toEqual(first);
  });

  it('lets a resubmission keep a file of the previous version', async () => {
    const { student, createAssignment } = await createClass(server);
    const { id } = await createAssignment();
    const attachments = [...(await student.submit(id)).attachments, await student.upload()];
    const body = {
      clientId: randomUUID(),
      attachmentIds: attachments.map(attachment => attachment.id),
    };
    expect(await student.post(`/assignments/${id}/submissions`, body)).toMatchObject({
      version: 2,
      attachments,
    });
  });

  it('refuses a resubmission after the deadline', async () => {
    const { student, createAssignment } = await createClass(server);
    const { id } = await createAssignment({ deadline: PAST_DEADLINE });
    await student.submit(id);
    await expect(student.submit(id)).rejects.toThrow('resubmission_closed');
  });

  it('refuses a suspended student', async () => {
    const { student, createAssignment, setMemberStatus } = await createClass(server);
    await setMemberStatus(student, 'suspended');
    await expect(student.submit((await createAssignment()).id)).rejects.toThrow('suspended');
  });

  it('refuses a sixth file', async () => {
    const { student, createAssignment } = await createClass(server);
    await expect(student.submit((await createAssignment()).id, Array(6).fill({}))).rejects.toThrow(
      'invalid_input'
    );
  });
});

describe('a submission', () => {
  it('stops being late when the deadline moves past it', async () => {
    const { teacher, student, createAssignment } = await createClass(server);
    const { id } = await createAssignment({ deadline: PAST_DEADLINE });
    await student.submit(id);
    await teacher.patch(`/assignments/${id}`, { deadline: '2999-01-01T00:00:00Z' });
    expect((await student.get(`/assignments/${id}`)).mySubmission.late).toBe(false);
  });

  it('is hidden from classmates', async () => {
    const { student, classmate, createAssignment } = await createClass(server);
    const { id } = await createAssignment();
    const { attachments } = await student.submit(id);
    expect((await classmate.request('GET', `/assignments/${id}/submissions`)).code).toBe(
      'forbidden'
    );
    expect((await classmate.request('GET', `/attachments/${attachments[0].id}`)).code).toBe(
      'not_found'
    );
  });
});

describe('submitted N of M', () => {
  it('counts current students and former ones who submitted, but no visiting teacher', async () => {
    const { teacher, students, createAssignment, setMemberStatus } = await createClass(server, {
      students: [{}, {}, {}, { role: 'teacher' }],
    });
    const [formerSubmitter, formerStudent, suspendedStudent] = students;
    const { id } = await createAssignment();
    await formerSubmitter.submit(id);
    await formerSubmitter.submit(id);
    await setMemberStatus(formerSubmitter, 'removed');
    await setMemberStatus(formerStudent, 'removed');
    await setMemberStatus(suspendedStudent, 'suspended');
    expect(await teacher.get(`/assignments/${id}`)).toMatchObject({
      submittedCount: 1,
      studentCount: 2,
    });
  });
});
