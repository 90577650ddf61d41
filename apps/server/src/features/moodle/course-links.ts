/** Links rooms to courses, and reports the state of a link. */
import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import { ApiError, LIMITS, type MoodleLink, type OfferedRoom, type Room } from '@halaqa/contract';
import * as moodle from '@halaqa/moodle';
import type { ServerContext } from '../../context';
import { audiences } from '../../realtime/audiences';
import { users, type UserRow } from '../accounts/tables';
import { memberships } from '../members/tables';
import { assertCanPublish, assertOwner, requireMember, requireOwner } from '../rooms/room-access';
import { changeRoom, runChange, type Change } from '../rooms/room-change';
import { getMemberRoom } from '../rooms/member-rooms';
import { insertRoom, saveRoom } from '../rooms/room-service';
import { rooms, type RoomRow } from '../rooms/tables';
import { requestSync } from './course-sync';
import { findLink, listImports } from './import-queries';
import { fitName } from './imported-text';
import { requestAsMoodleUser } from './moodle-access';
import { moodleLinks } from './tables';

export async function listLinkableCourses(
  context: ServerContext,
  userId: string
): Promise<moodle.Course[]> {
  const courses = await requestAsMoodleUser(context, userId, session =>
    moodle.listTaughtCourses(session, session.moodleUserId)
  );
  return courses.filter(course => course.isVisible);
}

async function requireLinkableCourse(
  context: ServerContext,
  userId: string,
  courseId: number
): Promise<moodle.Course> {
  const course = (await listLinkableCourses(context, userId)).find(({ id }) => id === courseId);
  if (course) return course;
  throw new ApiError('forbidden', { message: `Course ${courseId} is hidden or not the caller's` });
}

/** Tells every member, because students' screens also depend on the link. */
async function deleteLink(change: Change, roomId: string): Promise<void> {
  await change.tx.delete(moodleLinks).where(eq(moodleLinks.roomId, roomId));
  change.afterCommit(() => change.context.io.to(audiences.members(roomId)).emit('moodle:updated'));
}

async function saveLink(change: Change, room: RoomRow, course: moodle.Course): Promise<Room> {
  const { tx } = change;
  await deleteLink(change, room.id);
  await tx
    .insert(moodleLinks)
    .values({ roomId: room.id, courseId: course.id, courseName: course.name });
  await requestSync(change, room);
  return getMemberRoom(tx, room.ownerId, room.id);
}

export async function createRoomFromCourse(
  context: ServerContext,
  owner: UserRow,
  courseId: number
): Promise<Room> {
  const course = await requireLinkableCourse(context, owner.id, courseId);
  const title = fitName(course.name, LIMITS.roomTitleLength.max);
  const details = { title, visibility: 'closed', courseLink: course.url } as const;
  return runChange(context, async change =>
    saveLink(change, await insertRoom(change, owner, details), course)
  );
}

export async function linkCourse(
  context: ServerContext,
  userId: string,
  roomId: string,
  courseId: number
): Promise<Room> {
  await requireOwner(context.db, userId, roomId);
  const course = await requireLinkableCourse(context, userId, courseId);
  return changeRoom(context, userId, roomId, async (change, access) => {
    assertCanPublish(access);
    // A link that the teacher typed is kept, unless it leads to another of this site's courses.
    const { courseLink } = access.room;
    if (!courseLink || courseLink.split('?')[0] === course.url.split('?')[0]) {
      await saveRoom(change, roomId, { courseLink: course.url });
    }
    return saveLink(change, access.room, course);
  });
}

export function unlinkCourse(
  context: ServerContext,
  userId: string,
  roomId: string
): Promise<void> {
  return changeRoom(context, userId, roomId, async (change, access) => {
    assertOwner(access);
    await deleteLink(change, roomId);
  });
}

export async function getMoodleLink(
  { db, settings }: ServerContext,
  userId: string,
  roomId: string
): Promise<MoodleLink | null> {
  const { isOwner } = await requireMember(db, userId, roomId);
  const link = settings.MOODLE_URL && (await findLink(db, roomId));
  if (!link) return null;
  const imports = isOwner ? await listImports(db, roomId, link.courseId) : [];
  return {
    courseName: link.courseName,
    isSyncing: link.isSyncing,
    syncedAt: link.syncedAt?.toISOString() ?? null,
    problem: link.problem,
    hiddenAssignmentIds: imports
      .filter(record => !record.isAvailable)
      .flatMap(record => record.assignmentId ?? []),
    undatedImports: imports
      .filter(record => record.isAvailable && !record.assignment)
      .map(({ id, snapshot }) => ({ id, title: snapshot.title })),
  };
}

export async function listOfferedRooms(
  context: ServerContext,
  userId: string
): Promise<OfferedRoom[]> {
  const courses = await requestAsMoodleUser(context, userId, session =>
    moodle.listEnrolledCourses(session, session.moodleUserId)
  );
  const courseIds = courses.filter(course => course.isVisible).map(course => course.id);
  const { id, title, visibility } = rooms;
  return context.db
    .select({ id, title, visibility, ownerAlias: users.alias })
    .from(moodleLinks)
    .innerJoin(rooms, eq(rooms.id, moodleLinks.roomId))
    .innerJoin(users, eq(users.id, rooms.ownerId))
    .leftJoin(memberships, and(eq(memberships.roomId, rooms.id), eq(memberships.userId, userId)))
    .where(
      and(
        inArray(moodleLinks.courseId, courseIds),
        eq(rooms.status, 'active'),
        eq(rooms.archived, false),
        or(isNull(memberships.enrollment), eq(memberships.enrollment, 'left'))
      )
    )
    .orderBy(rooms.title);
}
