import { describe, expect, it } from 'vitest';
import { createClass } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const PAST_DEADLINE = '2020-01-01T00:00:00.000Z';
const FAR_DEADLINE = '2999-01-01T00:00:00.000Z';
const server = await startServerForFile();

async function connectRegisteredDevice(user) {
  await server.query(
    `insert into push_registrations (session_id, device_id, platform)
     select id, id, 'web' from sessions where user_id = $1`,
    [user.id]
  );
  return user.connect();
}

async function listReminders(device) {
  await device.flushEvents();
  return device.listPayloads('notification:new').filter(({ kind }) => kind === 'reminder');
}

describe('GET /assignments/:id/roster', () => {
  it('lists by name the current students and the former ones who submitted', async () => {
    const { teacher, students, createAssignment, setMemberStatus } = await createClass(server, {
      students: ['Zaid', 'Badr', 'Amal'].map(fullName => ({ fullName })),
    });
    const { id } = await createAssignment();
    await students[0].submit(id);
    await students[0].submit(id);
    await setMemberStatus(students[0], 'removed');
    await setMemberStatus(students[1], 'removed');
    expect((await teacher.get(`/assignments/${id}/roster`)).items).toMatchObject([
      { displayName: 'Amal', versions: [] },
      { displayName: 'Zaid', versions: [{ version: 2 }, { version: 1 }] },
    ]);
  });
});

describe('an extension', () => {
  async function createExtension() {
    const people = await createClass(server);
    const { id } = await people.createAssignment({ deadline: PAST_DEADLINE });
    for (const student of people.students) await student.submit(id);
    const extensionPath = `/assignments/${id}/extensions/${people.student.id}`;
    await people.teacher.put(extensionPath, { deadline: FAR_DEADLINE });
    return { ...people, id, extensionPath };
  }

  it("moves only that student's deadline and lateness", async () => {
    const { students, id } = await createExtension();
    expect(await Promise.all(students.map(user => user.get(`/assignments/${id}`)))).toMatchObject([
      { myDeadline: FAR_DEADLINE, mySubmission: { late: false } },
      { myDeadline: PAST_DEADLINE, mySubmission: { late: true } },
    ]);
  });

  it('reopens resubmission', async () => {
    const { student, id } = await createExtension();
    expect((await student.submit(id)).version).toBe(2);
  });

  it('can be removed', async () => {
    const { teacher, student, id, extensionPath } = await createExtension();
    await teacher.delete(extensionPath);
    expect((await student.get(`/assignments/${id}`)).myDeadline).toBe(PAST_DEADLINE);
  });

  it('must end after the class deadline', async () => {
    const { teacher, extensionPath } = await createExtension();
    await expect(teacher.put(extensionPath, { deadline: PAST_DEADLINE })).rejects.toThrow(
      'not_after_deadline'
    );
  });
});

describe('POST /assignments/:id/reminders', () => {
  it('notifies only those who can still submit, each with their own deadline', async () => {
    const people = await createClass(server, { students: [{}, {}, {}, {}] });
    const [submitter, suspendedStudent, extendedStudent] = people.students;
    const { id } = await people.createAssignment({ deadline: PAST_DEADLINE });
    await submitter.submit(id);
    await people.setMemberStatus(suspendedStudent, 'suspended');
    await people.teacher.put(`/assignments/${id}/extensions/${extendedStudent.id}`, {
      deadline: FAR_DEADLINE,
    });
    const devices = await Promise.all(people.students.map(connectRegisteredDevice));

    expect(await people.teacher.post(`/assignments/${id}/reminders`)).toEqual({ remindedCount: 2 });
    expect(await Promise.all(devices.map(listReminders))).toMatchObject([
      [],
      [],
      [{ deadline: FAR_DEADLINE }],
      [{ deadline: PAST_DEADLINE }],
    ]);
  });

  it('leaves a card that only the missing student sees', async () => {
    const { teacher, student, classmate, room, createAssignment } = await createClass(server);
    const { id } = await createAssignment();
    await student.submit(id);
    await teacher.post(`/assignments/${id}/reminders`);
    const listSystemKeys = async user =>
      (await user.get(`/rooms/${room.id}/messages`)).items.map(message => message.systemKey);
    expect(await listSystemKeys(student)).toEqual(['assignment_posted']);
    expect(await listSystemKeys(classmate)).toEqual(['assignment_posted', 'submission_reminder']);
  });
});
