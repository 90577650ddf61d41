import { describe, expect, it } from 'vitest';
import { createClass, insertMessages } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();

/** Returns the room's entry in the ack, for a device whose cursor is `rev`. */
async function syncRoom(user, roomId, rev = 0) {
  const { socket } = await user.connect();
  const { rooms } = await socket.emitWithAck('account:sync', {
    cursors: [{ roomId, cursor: rev, since: rev }],
  });
  return rooms.find(({ room }) => room.id === roomId);
}

describe('account:sync', () => {
  it('returns the changes that the changes route returns', async () => {
    const { teacher, student, room, createAssignment } = await createClass(server);
    const message = await teacher.sendMessage(room.id);
    await teacher.put(`/messages/${message.id}/pin`);
    await createAssignment();
    await teacher.delete(`/assignments/${(await createAssignment()).id}`);

    const expected = await student.get(`/rooms/${room.id}/changes?since=0`);
    expect((await syncRoom(student, room.id)).changes).toEqual({ ...expected, room: undefined });
  });

  it('omits the changes of a room that has not moved', async () => {
    const { teacher, student, room } = await createClass(server);
    const { rev } = await teacher.sendMessage(room.id);
    expect(await syncRoom(student, room.id, rev)).not.toHaveProperty('changes');
  });

  it('omits the changes of a room that is 100 messages ahead', async () => {
    const { teacher, student, room } = await createClass(server);
    await insertMessages(server, room.id, teacher.id, 100);
    expect(await syncRoom(student, room.id)).not.toHaveProperty('changes');
  });

  it('ignores the cursor of a room that the user was removed from', async () => {
    const { student, room, setMemberStatus } = await createClass(server);
    await setMemberStatus(student, 'removed');
    expect(await syncRoom(student, room.id)).toBeUndefined();
  });

  it('returns a deletion that follows an identical request', async () => {
    const { teacher, student, room } = await createClass(server);
    const message = await teacher.sendMessage(room.id);
    await syncRoom(student, room.id);
    await teacher.delete(`/messages/${message.id}`);
    expect((await syncRoom(student, room.id)).changes.messages).toMatchObject([{ text: null }]);
  });

  it('hides a suspension from a classmate who syncs together with its subject', async () => {
    const { students, room, setMemberStatus } = await createClass(server, { students: [{}, {}] });
    const [subject, classmate] = students;
    await setMemberStatus(subject, 'suspended');
    const [subjectView, classmateView] = await Promise.all([
      syncRoom(subject, room.id),
      syncRoom(classmate, room.id),
    ]);
    expect(subjectView.changes.messages).toHaveLength(1);
    expect(JSON.stringify(classmateView)).not.toContain('suspended');
  });

  it("keeps a student's courseworkVersion when a classmate submits", async () => {
    const { students, room, createAssignment } = await createClass(server, { students: [{}, {}] });
    const [submitter, classmate] = students;
    await submitter.submit((await createAssignment()).id);
    expect((await syncRoom(submitter, room.id)).courseworkVersion).toEqual(expect.any(String));
    expect((await syncRoom(classmate, room.id)).courseworkVersion).toBeNull();
  });
});
