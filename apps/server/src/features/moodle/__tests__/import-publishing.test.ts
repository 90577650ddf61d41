import { describe, expect, it } from 'vitest';
import { startMoodleClassForFile } from '@halaqa/test/moodle';
import { addAssignment, getUnixTime } from '@halaqa/test/moodle-stand-in';
import { connectNotifiedSocket, releaseDelayedMails } from '@halaqa/test/notifications';

const { site, server, teacher, student, createCourse } = await startMoodleClassForFile();
const TITLES = ['Lab 1', 'Lab 2', 'Lab 3'];

/** Imports `TITLES`, due in that order, and publishes them in one request. */
async function publishTogether() {
  const { course, roomPath, sync, listAssignments } = await createCourse();
  for (const [index, name] of [...TITLES.entries()].reverse()) {
    addAssignment(site, course, { name, duedate: getUnixTime(7 + index) });
  }
  await sync();
  const assignmentIds = (await listAssignments()).map(assignment => assignment.id);
  const { rev: previousRev } = await teacher.get(roomPath);
  await teacher.post(`${roomPath}/moodle/publish`, { assignmentIds });
  return { roomPath, assignmentIds, previousRev };
}

describe('imports that one request publishes', () => {
  it('share one notification', async () => {
    const device = await connectNotifiedSocket(student);
    await publishTogether();
    expect(await device.listNotifications('assignment')).toMatchObject([
      { assignmentTitle: 'Lab 1', otherTitles: ['Lab 2', 'Lab 3'] },
    ]);
  });

  it('share one mail that names them all', async () => {
    await publishTogether();
    const previousMailCount = server.mailbox.listMails(student.email).length;
    await releaseDelayedMails(server);
    expect(server.mailbox.listMails(student.email).slice(previousMailCount)).toMatchObject([
      {
        subject: '3 new assignments – \u2068Statistics\u2069',
        text: expect.stringContaining('Lab 1\nLab 2\nLab 3'),
      },
    ]);
  });

  it('reach a member in deadline order, followed by their cards, without a gap in rev', async () => {
    const socket = await student.connect();
    const { previousRev } = await publishTogether();
    await socket.flushEvents();
    expect([
      ...socket.listPayloads('assignment:updated').map(({ rev, title }) => [rev, title]),
      ...socket
        .listPayloads('message:new')
        .map(({ rev, systemParams }) => [rev, systemParams.title]),
    ]).toEqual([...TITLES, ...TITLES].map((title, index) => [previousRev + 1 + index, title]));
  });

  it('are not changed by a repeat of the request', async () => {
    const { roomPath, assignmentIds } = await publishTogether();
    const { rev } = await teacher.get(roomPath);
    await teacher.post(`${roomPath}/moodle/publish`, { assignmentIds });
    expect((await teacher.get(roomPath)).rev).toBe(rev);
  });
});
