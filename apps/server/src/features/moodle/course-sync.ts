/** Syncs a room with its course: reads from Moodle first, then applies it under the room's lock. */
import { and, eq } from 'drizzle-orm';
import { ApiError, type MoodleSyncProblem } from '@halaqa/contract';
import * as moodle from '@halaqa/moodle';
import type { ServerContext } from '../../context';
import type { Job } from '../../jobs/job';
import { lockRoom, runChange, type Change } from '../rooms/room-change';
import { rooms, type RoomRow } from '../rooms/tables';
import { applyAnnouncements, readAnnouncements } from './announcement-import';
import { applyAssignments } from './assignment-import';
import { readAssignments } from './assignment-reading';
import { findLink, listImports } from './import-queries';
import { announceMoodleChange, runAsMoodleUser, type UserSession } from './moodle-access';
import { enqueueMoodleJobs } from './moodle-queues';
import { moodleLinks, type MoodleLinkRow } from './tables';

const PROBLEM_BY_FAULT: Record<moodle.MoodleFault, MoodleSyncProblem> = {
  unreachable: 'unreachable',
  maintenance: 'maintenance',
  service_disabled: 'service_disabled',
  invalid_response: 'invalid_response',
  too_large: 'invalid_response',
  invalid_token: 'disconnected',
  refused: 'no_access',
};

function acceptsImports(room: RoomRow): boolean {
  return room.status === 'active' && !room.archived;
}

async function importCourse(
  context: ServerContext,
  session: UserSession,
  { roomId, courseId }: MoodleLinkRow
): Promise<Partial<MoodleLinkRow>> {
  const courses = await moodle.listEnrolledCourses(session, session.moodleUserId);
  const course = courses.find(({ id }) => id === courseId);
  if (!course) return { problem: 'no_access' };

  const nowMs = context.clock.now().getTime();
  const sectionIdByModule = course.isVisible
    ? await moodle.findUnrestrictedModules(session, courseId, nowMs)
    : new Map<number, number>();
  const view = { session, courseId, sectionIdByModule, nowMs };
  const previousImports = await listImports(context.db, roomId, courseId);
  const assignments = await readAssignments(context, view, previousImports);
  const announcements = await readAnnouncements(view);

  await runChange(context, async change => {
    const room = await lockRoom(change.tx, roomId);
    const link = await findLink(change.tx, roomId);
    if (link?.courseId !== courseId || !acceptsImports(room)) return;
    await applyAssignments(change, room, courseId, assignments);
    await applyAnnouncements(change, room, link, announcements);
  });
  const problem = course.isVisible ? null : 'course_hidden';
  return { courseName: course.name, syncedAt: context.clock.now(), problem };
}

/** A fault of Moodle's is not retried here: the next scheduled sync is the retry. */
export const syncCourseJob: Job<{ roomId: string }> = {
  name: 'moodle_sync_course',
  async run(context, { roomId }) {
    const { db } = context;
    const [room] = await db.select().from(rooms).where(eq(rooms.id, roomId));
    const link = await findLink(db, roomId);
    if (!room || !link || !context.settings.MOODLE_URL) return;

    let result: Partial<MoodleLinkRow> = {};
    try {
      if (!acceptsImports(room)) return;
      result = await runAsMoodleUser(context, room.ownerId, session =>
        importCourse(context, session, link)
      );
    } catch (error) {
      if (!(error instanceof moodle.MoodleError)) throw error;
      context.logger.warn({ err: error, roomId }, 'Moodle sync failed');
      result = { problem: PROBLEM_BY_FAULT[error.fault] };
    } finally {
      await db
        .update(moodleLinks)
        .set({ ...result, isSyncing: false })
        .where(and(eq(moodleLinks.roomId, roomId), eq(moodleLinks.courseId, link.courseId)));
      announceMoodleChange(context, room.ownerId);
    }
  },
};

export async function requestSync(change: Change, room: RoomRow): Promise<void> {
  const { rowCount } = await change.tx
    .update(moodleLinks)
    .set({ isSyncing: true })
    .where(eq(moodleLinks.roomId, room.id));
  if (rowCount === 0) throw new ApiError('not_found', { message: 'The room has no course' });
  await enqueueMoodleJobs(change.tx, syncCourseJob, [{ roomId: room.id }]);
  change.afterCommit(() => announceMoodleChange(change.context, room.ownerId));
}
