import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createClass, createUser } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();

describe('message:send', () => {
  it('delivers the acknowledged message to the sender and to classmates', async () => {
    const { student, classmate, room } = await createClass(server);
    const [sender, receiver] = await Promise.all([student.connect(), classmate.connect()]);
    const { message } = await sender.sendMessage(room.id, { text: 'مرحبًا' });
    expect(await sender.waitForEvent('message:new')).toEqual(message);
    expect(await receiver.waitForEvent('message:new')).toEqual(message);
  });

  it('stores exactly what it acknowledges', async () => {
    const { student, room } = await createClass(server);
    const { sendMessage } = await student.connect();
    const acks = await Promise.all(
      ['"\\u0000"', "'; drop table messages; --", '<b>👍</b>'].map(text =>
        sendMessage(room.id, { text })
      )
    );
    expect((await student.get(`/rooms/${room.id}/messages`)).items).toEqual(
      acks.map(ack => ack.message)
    );
  });

  it('reaches a socket whose user joined after connecting', async () => {
    const { teacher, room } = await createClass(server, { students: [] });
    const student = await createUser(server);
    const { waitForEvent } = await student.connect();
    await student.post('/rooms/join', { code: room.joinCode });
    const message = await teacher.sendMessage(room.id);
    expect(await waitForEvent('message:new')).toEqual(message);
  });

  it("keeps each socket's order when sends do not wait for acks", async () => {
    const { students, room } = await createClass(server);
    const sockets = await Promise.all(students.map(student => student.connect()));
    const ackLists = await Promise.all(
      sockets.map(socket =>
        Promise.all(Array.from({ length: 100 }, () => socket.sendMessage(room.id)))
      )
    );
    for (const acks of ackLists) {
      const seqs = acks.map(ack => ack.message.seq);
      expect(seqs).toEqual([...new Set(seqs)].sort((first, second) => first - second));
    }
  });

  it('stores a repeated clientId once', async () => {
    const { student, room } = await createClass(server);
    const { sendMessage } = await student.connect();
    const clientId = randomUUID();
    const acks = await Promise.all([1, 2, 3].map(() => sendMessage(room.id, { clientId })));
    expect(acks).toEqual([acks[0], acks[0], acks[0]]);
    expect((await student.get(`/rooms/${room.id}/messages`)).items).toHaveLength(1);
  });

  it('acknowledges a repeated send although its sender was suspended since', async () => {
    const { student, room, setMemberStatus } = await createClass(server);
    const message = await student.sendMessage(room.id);
    await setMemberStatus(student, 'suspended');
    expect(await student.sendMessage(room.id, { clientId: message.clientId })).toEqual(message);
  });

  it('commits the rest of a batch when one send is refused', async () => {
    const { student, room } = await createClass(server);
    const { sendMessage } = await student.connect();
    const acks = await Promise.all(
      [{}, {}, { type: 'file', attachmentId: randomUUID() }, {}].map(fields =>
        sendMessage(room.id, fields)
      )
    );
    expect(acks.map(ack => ack.ok)).toEqual([true, true, false, true]);
  });

  it('refuses a non-member', async () => {
    const { room } = await createClass(server, { students: [] });
    const { sendMessage } = await (await createUser(server)).connect();
    expect((await sendMessage(room.id)).error.code).toBe('not_found');
  });

  it.each([{ text: ' \u200B\n' }, { type: 'alert' }, { type: 'file' }, { clientId: '1' }])(
    'refuses %j as invalid',
    async fields => {
      const { teacher, room } = await createClass(server, { students: [] });
      const { sendMessage } = await teacher.connect();
      expect((await sendMessage(room.id, fields)).error.code).toBe('invalid_input');
    }
  );
});
