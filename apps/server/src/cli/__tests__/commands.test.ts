import { describe, expect, test } from 'vitest';
import { createClass, createUser, signInAgain } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { openContext } from '../../open-context';
import { disableAccount, enableAccount, setFullName, setRole } from '../account-commands';
import { transferRoom } from '../room-commands';
import { listTickets } from '../ticket-commands';

const server = await startServerForFile();

async function runCommand(command, ...args) {
  const { context, closeContext } = await openContext({ settings: server.settings });
  return command(context, ...args).finally(closeContext);
}

test('a corrected name is shown to the owner only', async () => {
  const { teacher, student, classmate, room } = await createClass(server);

  await runCommand(setFullName, ` ${student.email.toUpperCase()} `, ' Layla   Hassan ');

  const path = `/rooms/${room.id}/changes?since=0`;
  expect(JSON.stringify(await teacher.get(path))).toContain('"Layla Hassan"');
  expect(JSON.stringify(await classmate.get(path))).not.toContain('Layla');
});

test('a disabled account loses its sessions and cannot sign in until enabled', async () => {
  const user = await createUser(server);

  await runCommand(disableAccount, user.email);
  expect((await user.request('GET', '/me')).status).toBe(401);
  await expect(signInAgain(server, user)).rejects.toThrow('wrong_credentials');

  await runCommand(enableAccount, user.email);
  expect((await signInAgain(server, user)).id).toBe(user.id);
});

test('tickets are listed newest first, without terminal control characters', async () => {
  const user = await createUser(server);
  await server.query(
    `insert into support_tickets (id, user_id, category, message, created_at) values
     (gen_random_uuid(), $1, 'bug', 'Older', '2027-03-01'), (gen_random_uuid(), $1, 'bug', $2, '2027-03-02')`,
    [user.id, 'لا يعمل\u001b[2J']
  );

  const lines = (await runCommand(listTickets, 1)).split('\n');

  expect(lines.slice(1)).toEqual([
    `From: ${user.fullName} <${user.email}>`,
    '    لا يعمل\ufffd[2J',
  ]);
});

describe('setRole', () => {
  test('lets a mistaken teacher submit in a room that they had joined', async () => {
    const { student, createAssignment } = await createClass(server, {
      students: [{ role: 'teacher' }],
    });
    const assignment = await createAssignment();

    await runCommand(setRole, student.email, 'student');

    const { submit } = await signInAgain(server, student);
    expect(await submit(assignment.id)).toMatchObject({ version: 1 });
  });

  test('counts a new teacher as a student only where they have submitted', async () => {
    const { teacher, students, student, createAssignment } = await createClass(server);
    const { id } = await createAssignment();
    await student.submit(id);

    for (const { email } of students) await runCommand(setRole, email, 'teacher');

    expect(await teacher.get(`/assignments/${id}`)).toMatchObject({
      submittedCount: 1,
      studentCount: 1,
    });
  });

  test("refuses to make a room's owner a student", async () => {
    const { teacher } = await createClass(server, { students: [] });

    await expect(runCommand(setRole, teacher.email, 'student')).rejects.toThrow('owns rooms');
    expect((await teacher.get('/me')).role).toBe('teacher');
  });
});

describe('transferRoom', () => {
  test('gives the submissions to the new owner and takes them from the previous one', async () => {
    const { teacher, student, room, createAssignment } = await createClass(server);
    const { id } = await createAssignment();
    await student.submit(id);
    const successor = await createUser(server, { role: 'teacher' });

    await runCommand(transferRoom, room.id, successor.email);

    const path = `/assignments/${id}/submissions`;
    expect((await successor.get(path)).items).toMatchObject([{ fullName: student.fullName }]);
    expect((await teacher.request('GET', path)).status).toBe(404);
  });

  test("lifts the new owner's suspension", async () => {
    const {
      students: [successor],
      room,
      setMemberStatus,
    } = await createClass(server, { students: [{ role: 'teacher' }] });
    await setMemberStatus(successor, 'suspended');

    await runCommand(transferRoom, room.id, successor.email);

    expect(await successor.get(`/rooms/${room.id}`)).toMatchObject({
      ownerId: successor.id,
      myStatus: 'active',
    });
  });

  test('refuses a student', async () => {
    const { student, room } = await createClass(server, { students: [{}] });

    await expect(runCommand(transferRoom, room.id, student.email)).rejects.toThrow('not a teacher');
  });
});
