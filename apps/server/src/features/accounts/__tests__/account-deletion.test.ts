import { describe, expect, it } from 'vitest';
import { createClass, createUser, PASSWORD } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();
const deleteAccount = (user, password = PASSWORD) => user.request('DELETE', '/me', { password });

describe('deleting an account', () => {
  it('needs the password', async () => {
    const user = await createUser(server);
    expect((await deleteAccount(user, 'another password')).code).toBe('wrong_credentials');
    expect((await user.get('/me')).alias).toBe(user.alias);
  });

  it("needs a teacher's rooms deleted first, archived ones too", async () => {
    const { teacher, room } = await createClass(server, { students: [] });
    await teacher.patch(`/rooms/${room.id}`, { archived: true });
    expect((await deleteAccount(teacher)).code).toBe('forbidden');
    await teacher.delete(`/rooms/${room.id}`);
    expect((await deleteAccount(teacher)).status).toBe(204);
  });

  it('ends its sessions and sockets', async () => {
    const user = await createUser(server);
    const { socket } = await user.connect();
    await deleteAccount(user);
    expect((await user.request('GET', '/me')).code).toBe('unauthorized');
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('erases the address, the password and both names', async () => {
    const user = await createUser(server);
    await deleteAccount(user);
    const rows = await server.query(
      'select email, password_hash, full_name, alias from users where id = $1',
      [user.id]
    );
    expect(rows).toEqual([{ email: null, password_hash: null, full_name: '', alias: '' }]);
  });

  it('erases its support tickets and their screenshots', async () => {
    const user = await createUser(server);
    const earlierFiles = await server.listStoredFiles();
    await user.post('/support', {
      category: 'bug',
      message: 'Help',
      screenshotId: (await user.upload()).id,
    });
    await deleteAccount(user);
    await server.waitForDueJobs();
    expect(await server.query('select from support_tickets')).toEqual([]);
    expect(await server.listStoredFiles()).toEqual(earlierFiles);
  });

  it('frees the address for a new account', async () => {
    const user = await createUser(server);
    await deleteAccount(user);
    expect((await createUser(server, { email: user.email })).id).not.toBe(user.id);
  });

  it('leaves its messages under a former member without an alias', async () => {
    const { student, classmate, room } = await createClass(server);
    const message = await student.sendMessage(room.id);
    const { waitForEvent } = await classmate.connect();
    await deleteAccount(student);
    expect(await waitForEvent('member:updated')).toMatchObject({
      userId: student.id,
      alias: '',
      status: 'left',
    });
    expect((await classmate.get(`/rooms/${room.id}/messages`)).items).toMatchObject([
      { id: message.id, text: message.text },
    ]);
  });

  it('leaves submitted work with the teacher, under the real name', async () => {
    const { teacher, student, createAssignment } = await createClass(server, { students: [{}] });
    const assignment = await createAssignment();
    await student.submit(assignment.id);
    await deleteAccount(student);
    const { items } = await teacher.get(`/assignments/${assignment.id}/submissions`);
    expect(items).toMatchObject([{ fullName: student.fullName }]);
  });
});
