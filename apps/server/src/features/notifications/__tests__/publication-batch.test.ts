import { pino } from 'pino';
import { describe, expect, it } from 'vitest';
import { createClass } from '@halaqa/test/builders';
import { connectNotifiedSocket, releaseDelayedMails } from '@halaqa/test/notifications';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { openDatabase } from '../../../db/database';
import { insertAssignment, saveAssignment } from '../../assignments/assignment-service';
import { changeRoom } from '../../rooms/room-change';

const server = await startServerForFile();

/** Publishes `titles` in one change, and resolves with the notifications that it emits. */
async function publishTogether({ teacher, room }, titles) {
  const notifications = [];
  const recordEvent = (name, payload) => name === 'notification:new' && notifications.push(payload);
  const db = openDatabase(server.settings.DATABASE_URL, pino({ level: 'silent' }));
  server.addCleanup(() => db.$client.end());
  const context = { db, clock: server.clock, io: { to: () => ({ emit: recordEvent }) } };
  await changeRoom(context, teacher.id, room.id, async (change, access) => {
    for (const title of titles) {
      const values = { title, deadline: new Date(0), status: 'unpublished' };
      const draft = await insertAssignment(change, access.room, values);
      await saveAssignment(change, access.room, draft, { status: 'published' });
    }
  });
  return notifications;
}

describe('assignments that one change publishes', () => {
  it('share one notification', async () => {
    const group = await createClass(server, { students: [{}] });
    await connectNotifiedSocket(group.student);
    expect(await publishTogether(group, ['Lab 1', 'Lab 2', 'Lab 3'])).toMatchObject([
      { kind: 'assignment', assignmentTitle: 'Lab 1', otherTitles: ['Lab 2', 'Lab 3'] },
    ]);
  });

  it('share one mail that names them all', async () => {
    const group = await createClass(server, { students: [{}] });
    await publishTogether(group, ['Lab 1', 'Lab 2', 'Lab 3']);
    await releaseDelayedMails(server);
    expect(server.mailbox.listMails(group.student.email)).toMatchObject([
      {
        subject: '3 new assignments – \u2068Statistics\u2069',
        text: expect.stringContaining('Lab 1\nLab 2\nLab 3'),
      },
    ]);
  });
});
