import { describe, expect, it } from 'vitest';
import { createClass, createUser } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();
const invitee = await createUser(server);
const previewInvitation = (key, user = invitee) => user.request('GET', `/invitation?key=${key}`);
const createEmptyClass = (visibility = 'closed') =>
  createClass(server, { students: [], room: { visibility } });

describe('an invitation', () => {
  it.each(['closed', 'open'])('shows a room that is %s without joining it', async visibility => {
    const { teacher, room } = await createEmptyClass(visibility);
    const { body } = await previewInvitation(room.joinCode?.toLowerCase() ?? room.id);
    expect(body).toMatchObject({ id: room.id, title: room.title, ownerAlias: teacher.alias });
    expect((await invitee.get('/rooms')).items).toEqual([]);
  });

  it("does not accept a closed room's id as its key", async () => {
    const { room } = await createEmptyClass();
    expect((await previewInvitation(room.id)).code).toBe('not_found');
  });

  it('ends when the code is regenerated', async () => {
    const { teacher, room } = await createEmptyClass();
    await teacher.post(`/rooms/${room.id}/code/regenerate`);
    expect((await previewInvitation(room.joinCode)).code).toBe('code_not_found');
  });

  it.each(['closed', 'open'])('answers room_deleted for a deleted %s room', async visibility => {
    const { teacher, room } = await createEmptyClass(visibility);
    await teacher.delete(`/rooms/${room.id}`);
    expect((await previewInvitation(room.joinCode ?? room.id)).code).toBe('room_deleted');
  });

  it('answers read_only for an archived room', async () => {
    const { teacher, room } = await createEmptyClass();
    await teacher.patch(`/rooms/${room.id}`, { archived: true });
    expect((await previewInvitation(room.joinCode)).code).toBe('read_only');
  });

  it('is refused to a removed member', async () => {
    const { student, room, setMemberStatus } = await createClass(server, { students: [{}] });
    await setMemberStatus(student, 'removed');
    expect((await previewInvitation(room.joinCode, student)).code).toBe('removed');
  });

  it('needs a sign-in', async () => {
    const { room } = await createEmptyClass();
    expect((await fetch(`${server.url}/invitation?key=${room.joinCode}`)).status).toBe(401);
  });

  it('shares the limit on unknown codes with joining', async () => {
    const user = await createUser(server);
    await Promise.all(Array.from({ length: 20 }, () => previewInvitation('000000', user)));
    expect((await user.request('POST', '/rooms/join', { code: '000000' })).code).toBe(
      'rate_limited'
    );
  });
});
