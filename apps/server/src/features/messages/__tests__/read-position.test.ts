import { describe, expect, it } from 'vitest';
import { createClass } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();
const getLastReadSeq = async (user, room) => (await user.get(`/rooms/${room.id}`)).lastReadSeq;
const markRead = ({ socket }, room, seq) =>
  socket.emitWithAck('room:mark-read', { roomId: room.id, seq });

describe('room:mark-read', () => {
  it('stores the position of each viewer when they report at once', async () => {
    const { teacher, students, room } = await createClass(server, { students: [{}, {}, {}] });
    const devices = await Promise.all(students.map(student => student.connect()));
    const messages = await Promise.all(students.map(() => teacher.sendMessage(room.id)));

    await Promise.all(devices.map((device, index) => markRead(device, room, messages[index].seq)));

    expect(await Promise.all(students.map(student => getLastReadSeq(student, room)))).toEqual(
      messages.map(({ seq }) => seq)
    );
  });

  it('stores the highest of the positions that one member reports at once', async () => {
    const { teacher, student, room } = await createClass(server);
    const device = await student.connect();
    const older = await teacher.sendMessage(room.id);
    const newer = await teacher.sendMessage(room.id);

    await Promise.all([older, newer, older].map(({ seq }) => markRead(device, room, seq)));

    expect(await getLastReadSeq(student, room)).toBe(newer.seq);
  });

  it("limits a position to the room's counter", async () => {
    const { teacher, student, room } = await createClass(server);
    const { seq } = await teacher.sendMessage(room.id);

    await markRead(await student.connect(), room, seq + 100);

    expect(await getLastReadSeq(student, room)).toBe(seq);
  });

  it("tells the member's other device", async () => {
    const { teacher, student, room } = await createClass(server);
    const { seq } = await teacher.sendMessage(room.id);
    const [phone, laptop] = [await student.connect(), await student.connect()];

    await markRead(phone, room, seq);
    await laptop.flushEvents();

    expect(laptop.events).toContainEqual({ name: 'room:read', payload: { roomId: room.id, seq } });
  });

  describe('while another transaction locks one membership of the batch', () => {
    async function reportDuringLock() {
      const { teacher, student, students, room } = await createClass(server);
      const devices = await Promise.all(students.map(member => member.connect()));
      const { seq } = await teacher.sendMessage(room.id);
      await server.query('begin');
      server.addCleanup(() => server.query('rollback'));
      await server.query('select from memberships where user_id = $1 for update', [student.id]);
      const [lockedAck, unlockedAck] = devices.map(device => markRead(device, room, seq));
      lockedAck.catch(() => undefined);
      return { student, room, seq, lockedAck, unlockedAck };
    }

    it('acks the other members without waiting', async () => {
      const { unlockedAck } = await reportDuringLock();

      expect(await unlockedAck).toEqual({ ok: true });
    });

    it("stores that member's position once the lock is released", async () => {
      const { student, room, seq, lockedAck, unlockedAck } = await reportDuringLock();
      await unlockedAck;

      await server.query('rollback');
      await lockedAck;

      expect(await getLastReadSeq(student, room)).toBe(seq);
    });
  });
});
