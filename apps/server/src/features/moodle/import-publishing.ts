/** Publishes imported assignments. Only the room's owner does this, never a sync. */
import { eq } from 'drizzle-orm';
import { ApiError } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { publishAssignments } from '../assignments/assignment-service';
import { assertCanPublish } from '../rooms/room-access';
import { changeRoom } from '../rooms/room-change';
import { insertImportedAssignment } from './assignment-import';
import { requestSync } from './course-sync';
import { findLink, listImports } from './import-queries';
import { announceMoodleChange } from './moodle-access';
import { moodleImports } from './tables';

export function publishImports(
  context: ServerContext,
  userId: string,
  roomId: string,
  assignmentIds: string[]
): Promise<void> {
  return changeRoom(context, userId, roomId, async (change, access) => {
    assertCanPublish(access);
    const link = context.settings.MOODLE_URL ? await findLink(change.tx, roomId) : undefined;
    const publishableIds: string[] = [];
    for (const { assignment, courseId, isAvailable } of await listImports(change.tx, roomId)) {
      if (assignment?.status !== 'unpublished' || !assignmentIds.includes(assignment.id)) continue;
      // Once its course is unlinked, an assignment is the teacher's own.
      if (!isAvailable && courseId === link?.courseId) {
        throw new ApiError('not_found', { message: `${assignment.id} is not available in Moodle` });
      }
      publishableIds.push(assignment.id);
    }
    await publishAssignments(change, access.room, publishableIds);
    change.afterCommit(() => announceMoodleChange(context, userId));
  });
}

export function publishUndatedImport(
  context: ServerContext,
  userId: string,
  { roomId, importId }: { roomId: string; importId: string },
  deadline: Date
): Promise<void> {
  return changeRoom(context, userId, roomId, async (change, access) => {
    assertCanPublish(access);
    const record = (await listImports(change.tx, roomId)).find(({ id }) => id === importId);
    if (!record?.isAvailable || record.assignment) throw new ApiError('not_found');
    const values = { deadline, status: 'published' } as const;
    const assignmentId = await insertImportedAssignment(change, access.room, record, values);
    await change.tx
      .update(moodleImports)
      .set({ assignmentId })
      .where(eq(moodleImports.id, importId));
    // Handouts are copied only for an import that has an assignment.
    await requestSync(change, access.room);
  });
}
