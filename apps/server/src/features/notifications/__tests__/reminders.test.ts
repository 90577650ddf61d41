import { describe, expect, it } from 'vitest';
import { createClass, DAY_MS, MINUTE_MS } from '@halaqa/test/builders';
import { connectNotifiedSocket } from '@halaqa/test/notifications';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { startServer } from '../../../server';

const server = await startServerForFile();
const JOB_NAME = 'send_deadline_reminders';

/** A deadline whose reminder is due in `minuteCount` minutes. */
const buildDeadline = minuteCount =>
  new Date(server.clock.now().getTime() + DAY_MS + minuteCount * MINUTE_MS).toISOString();

async function createAssignedClass(deadline = buildDeadline(3)) {
  const group = await createClass(server, { students: [{}] });
  const device = await connectNotifiedSocket(group.student);
  const assignment = await group.createAssignment({ deadline });
  /** Resolves with the deadlines of all the reminders so far. */
  async function runJobAfter(minuteCount) {
    server.clock.advance(minuteCount * MINUTE_MS);
    await server.runJob(JOB_NAME);
    return (await device.listNotifications('reminder')).map(reminder => reminder.deadline);
  }
  return { ...group, assignment, runJobAfter };
}

describe('the automatic reminder', () => {
  it('is sent once, 24 hours before the deadline', async () => {
    const { assignment, runJobAfter } = await createAssignedClass();
    expect(await runJobAfter(0)).toEqual([]);
    expect(await runJobAfter(3)).toEqual([assignment.deadline]);
    expect(await runJobAfter(3)).toEqual([assignment.deadline]);
  });

  it('skips a student who has submitted', async () => {
    const { student, assignment, runJobAfter } = await createAssignedClass();
    await student.submit(assignment.id);
    expect(await runJobAfter(3)).toEqual([]);
  });

  it('skips a student who has left', async () => {
    const { student, room, runJobAfter } = await createAssignedClass();
    await student.post(`/rooms/${room.id}/leave`);
    expect(await runJobAfter(3)).toEqual([]);
  });

  it('skips an assignment that was posted inside the 24 hours', async () => {
    const { runJobAfter } = await createAssignedClass(buildDeadline(-1));
    expect(await runJobAfter(3)).toEqual([]);
  });

  it('is sent once per deadline value', async () => {
    const { teacher, assignment, runJobAfter } = await createAssignedClass();
    const moveDeadline = deadline => teacher.patch(`/assignments/${assignment.id}`, { deadline });
    await runJobAfter(3);
    const moved = await moveDeadline(buildDeadline(3));
    await runJobAfter(3);
    await moveDeadline(assignment.deadline);
    expect(await runJobAfter(1)).toEqual([assignment.deadline, moved.deadline]);
  });

  it("follows a student's extension", async () => {
    const { student, assignment, runJobAfter } = await createAssignedClass();
    const extendedDeadline = buildDeadline(3000);
    await server.query(
      'insert into extensions (assignment_id, student_id, deadline) values ($1, $2, $3)',
      [assignment.id, student.id, extendedDeadline]
    );
    expect(await runJobAfter(3)).toEqual([]);
    expect(await runJobAfter(3000)).toEqual([extendedDeadline]);
  });

  it("names each student's own deadline when one run sends several", async () => {
    const classes = [await createAssignedClass(), await createAssignedClass(buildDeadline(4))];
    const deadlines = [await classes[0].runJobAfter(4), await classes[1].runJobAfter(0)];
    expect(deadlines).toEqual(classes.map(({ assignment }) => [assignment.deadline]));
  });

  it('is sent once by two nodes, after an outage that spans its time', async () => {
    const { student, room, assignment } = await createAssignedClass();
    await student.post(`/rooms/${room.id}/notifications/seen`, { assignmentId: assignment.id });
    await server.stop();
    server.clock.advance(60 * MINUTE_MS);
    await server.start();
    const secondNode = await startServer({ settings: server.settings, clock: server.clock });
    server.addCleanup(() => secondNode.close());
    await server.query('select graphile_worker.add_job($1) from generate_series(1, 24)', [
      JOB_NAME,
    ]);
    await server.waitForDueJobs();
    const mails = await server.query('select from pending_mails where user_id = $1', [student.id]);
    expect(mails).toHaveLength(1);
  });
});
