import { describe, expect, it } from 'vitest';
import { createClass, createUser, signInAgain } from '@halaqa/test/builders';
import { connectNotifiedSocket, sendAlert } from '@halaqa/test/notifications';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();

async function createNotifiedClass() {
  const group = await createClass(server, { students: [{}] });
  return { ...group, device: await connectNotifiedSocket(group.student) };
}

describe('message notifications', () => {
  it('reach a registered socket, and carry no text or name', async () => {
    const { teacher, room, device } = await createNotifiedClass();
    const { seq } = await teacher.sendMessage(room.id);
    expect(await device.listNotifications()).toEqual([{ kind: 'message', roomId: room.id, seq }]);
  });

  it('reach later sockets of the registered session, and no other session', async () => {
    const { teacher, student, room } = await createNotifiedClass();
    const sockets = [await student.connect(), await (await signInAgain(server, student)).connect()];
    await teacher.sendMessage(room.id);
    await Promise.all(sockets.map(socket => socket.flushEvents()));
    expect(sockets.map(socket => socket.listPayloads('notification:new').length)).toEqual([1, 0]);
  });

  it('cover a room that is joined after connecting', async () => {
    const { teacher, room } = await createClass(server, { students: [] });
    const student = await createUser(server);
    const device = await connectNotifiedSocket(student);
    await student.post('/rooms/join', { code: room.joinCode });
    await teacher.sendMessage(room.id);
    expect(await device.listNotifications()).toHaveLength(1);
  });

  it("skip all of the sender's devices", async () => {
    const { student, room, device } = await createNotifiedClass();
    await (await signInAgain(server, student)).sendMessage(room.id);
    expect(await device.listNotifications()).toEqual([]);
  });

  it('skip a socket only while it views the room', async () => {
    const { teacher, room, device } = await createNotifiedClass();
    await device.socket.emitWithAck('room:join', { roomId: room.id });
    await teacher.sendMessage(room.id);
    await device.socket.emitWithAck('room:leave', { roomId: room.id });
    const { seq } = await teacher.sendMessage(room.id);
    expect((await device.waitForEvent('notification:new')).seq).toBe(seq);
  });

  it('coalesce a burst, and end with its newest message', async () => {
    const { teacher, room, device } = await createNotifiedClass();
    const sender = await teacher.connect();
    const acks = await Promise.all(Array.from({ length: 50 }, () => sender.sendMessage(room.id)));
    await device.waitForEvent('notification:new', ({ seq }) => seq === acks.at(-1).message.seq);
    expect((await device.listNotifications()).length).toBeLessThan(25);
  });

  it("do not reveal a classmate's suspension", async () => {
    const { student, classmate, setMemberStatus } = await createClass(server);
    const device = await connectNotifiedSocket(classmate);
    await setMemberStatus(student, 'suspended');
    expect(await device.listNotifications()).toEqual([]);
  });
});

describe('recipients', () => {
  async function listNotifiedKinds({ teacher, room, device, createAssignment }) {
    await teacher.sendMessage(room.id);
    await sendAlert(teacher, room.id);
    const { id } = await createAssignment();
    await teacher.patch(`/assignments/${id}`, { title: 'Renamed' });
    return (await device.listNotifications()).map(({ kind }) => kind);
  }

  it('get one notification each for a message, an alert and a new assignment', async () => {
    const group = await createNotifiedClass();
    expect(await listNotifiedKinds(group)).toEqual(['message', 'alert', 'assignment']);
  });

  it('exclude the teacher who posted', async () => {
    const group = await createNotifiedClass();
    const device = await connectNotifiedSocket(group.teacher);
    expect(await listNotifiedKinds({ ...group, device })).toEqual([]);
  });

  it('still get alerts and assignments from a muted room', async () => {
    const group = await createNotifiedClass();
    await group.student.put(`/rooms/${group.room.id}/mute`, { muted: true });
    expect(await listNotifiedKinds(group)).toEqual(['alert', 'assignment']);
  });

  it('get nothing with pushEnabled false', async () => {
    const group = await createNotifiedClass();
    await group.student.patch('/me', { pushEnabled: false });
    expect(await listNotifiedKinds(group)).toEqual([]);
  });

  it('get chat again after unmuting and turning notifications back on', async () => {
    const group = await createNotifiedClass();
    for (const isSilent of [true, false]) {
      await group.student.put(`/rooms/${group.room.id}/mute`, { muted: isSilent });
      await group.student.patch('/me', { pushEnabled: !isSilent });
    }
    expect(await listNotifiedKinds(group)).toContain('message');
  });

  it('get nothing after their removal', async () => {
    const group = await createNotifiedClass();
    await group.setMemberStatus(group.student, 'removed');
    expect(await listNotifiedKinds(group)).toEqual([]);
  });
});

describe('notification routes', () => {
  it.each([
    { deviceId: 'phone', platform: 'symbian' },
    { deviceId: '', platform: 'ios' },
    { deviceId: 'a\u0000b', platform: 'ios' },
  ])('refuse the registration %j', async body => {
    const user = await createUser(server);
    expect((await user.request('POST', '/push/register', body)).code).toBe('invalid_input');
  });

  it('hide a room from a non-member who mutes it', async () => {
    const { room } = await createClass(server, { students: [] });
    const user = await createUser(server);
    const { code } = await user.request('PUT', `/rooms/${room.id}/mute`, { muted: true });
    expect(code).toBe('not_found');
  });
});
