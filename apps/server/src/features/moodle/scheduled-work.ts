/** Starts the periodic syncs, and restarts the hand-ins and marks that are still waiting. */
import { and, eq, isNotNull, type Column, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import type { Job } from '../../jobs/job';
import { assignments } from '../assignments/tables';
import { rooms } from '../rooms/tables';
import { syncCourseJob } from './course-sync';
import { handInJob } from './hand-in-job';
import { sendMarksJob } from './mark-transfer';
import { enqueueMoodleJobs, releaseAbandonedQueues, SCHEDULED_PRIORITY } from './moodle-queues';
import { moodleAccounts, moodleHandIns, moodleLinks, moodleMarkTransfers } from './tables';

/** Enqueues the work that needs the token of `userId`, or everyone's. */
export async function resumeWaitingWork(executor: Executor, userId?: string): Promise<void> {
  const matchUser = (column: Column): SQL | undefined => (userId ? eq(column, userId) : undefined);

  const handIns = await executor
    .select({ assignmentId: moodleHandIns.assignmentId, studentId: moodleHandIns.studentId })
    .from(moodleHandIns)
    .innerJoin(moodleAccounts, eq(moodleAccounts.userId, moodleHandIns.studentId))
    .where(
      and(
        eq(moodleHandIns.state, 'waiting'),
        isNotNull(moodleAccounts.encryptedToken),
        matchUser(moodleHandIns.studentId)
      )
    );
  await enqueueMoodleJobs(executor, handInJob, handIns);

  const transfers = await executor
    .selectDistinct({ assignmentId: assignments.id })
    .from(moodleMarkTransfers)
    .innerJoin(assignments, eq(assignments.id, moodleMarkTransfers.assignmentId))
    .innerJoin(rooms, eq(rooms.id, assignments.roomId))
    .where(and(eq(moodleMarkTransfers.state, 'waiting'), matchUser(rooms.ownerId)));
  await enqueueMoodleJobs(executor, sendMarksJob, transfers);

  const links = await executor
    .select({ roomId: rooms.id })
    .from(moodleLinks)
    .innerJoin(rooms, eq(rooms.id, moodleLinks.roomId))
    .where(and(eq(rooms.archived, false), matchUser(rooms.ownerId)));
  await enqueueMoodleJobs(executor, syncCourseJob, links, SCHEDULED_PRIORITY);
}

export const scheduledWorkJob: Job = {
  name: 'moodle_scheduled_work',
  schedule: '*/10 * * * *',
  async run({ db, settings }) {
    if (!settings.MOODLE_URL) return;
    await releaseAbandonedQueues(db);
    await resumeWaitingWork(db);
  },
};
