import { and, eq, sql } from 'drizzle-orm';
import { bindArray, definePreparedQuery } from '../../db/database';
import { audiences } from '../../realtime/audiences';
import type { AssignmentAccess } from '../assignments/assignment-access';
import { memberships } from '../members/tables';
import type { Change } from '../rooms/room-change';

const getVersionStatement = definePreparedQuery('replace_coursework_versions', executor =>
  executor
    .update(memberships)
    .set({ courseworkVersion: sql`gen_random_uuid()` })
    .where(
      and(
        eq(memberships.roomId, sql.placeholder('roomId')),
        sql`${memberships.userId} = any(${bindArray('readerIds', 'uuid')})`
      )
    )
);

/**
 * Tells the owner and `studentIds` to reload their part of the assignment: by an event once
 * `change` commits, and by a new `courseworkVersion` on devices that miss the event.
 */
export async function announceSubmissionChange(
  change: Change,
  { room, assignment }: AssignmentAccess,
  studentIds: string[]
): Promise<void> {
  const readerIds = [room.ownerId, ...studentIds];
  await getVersionStatement(change.tx).execute({ roomId: room.id, readerIds });
  change.afterCommit(() =>
    change.context.io
      .to(readerIds.map(audiences.user))
      .emit('submission:updated', { roomId: room.id, assignmentId: assignment.id })
  );
}
