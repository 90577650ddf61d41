/** The central access checks for an assignment. */
import { and, eq, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { ApiError } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { definePreparedQuery, type Executor } from '../../db/database';
import { requireMember, type RoomAccess } from '../rooms/room-access';
import { changeRoom, type Change } from '../rooms/room-change';
import { rooms } from '../rooms/tables';
import { assignments, type AssignmentRow } from './tables';

export interface AssignmentAccess extends RoomAccess {
  assignment: AssignmentRow;
}

/** The query must join `rooms`. */
export function isAssignmentVisibleTo(userId: string | Placeholder): SQL | undefined {
  return or(
    eq(assignments.status, 'published'),
    and(eq(assignments.status, 'unpublished'), eq(rooms.ownerId, userId))
  );
}

const getAssignmentQuery = definePreparedQuery('visible_assignment', executor =>
  executor
    .select({ assignment: assignments })
    .from(assignments)
    .innerJoin(rooms, eq(rooms.id, assignments.roomId))
    .where(
      and(
        eq(assignments.id, sql.placeholder('assignmentId')),
        isAssignmentVisibleTo(sql.placeholder('userId'))
      )
    )
);

async function getVisibleAssignment(
  executor: Executor,
  userId: string,
  assignmentId: string
): Promise<AssignmentRow> {
  const [row] = await getAssignmentQuery(executor).execute({ userId, assignmentId });
  if (!row) throw new ApiError('not_found');
  return row.assignment;
}

export async function requireAssignment(
  executor: Executor,
  userId: string,
  assignmentId: string
): Promise<AssignmentAccess> {
  const assignment = await getVisibleAssignment(executor, userId, assignmentId);
  return { ...(await requireMember(executor, userId, assignment.roomId)), assignment };
}

/** Runs `apply` under the lock of the assignment's room. */
export async function changeAssignment<Result>(
  context: ServerContext,
  userId: string,
  assignmentId: string,
  apply: (change: Change, access: AssignmentAccess) => Promise<Result>
): Promise<Result> {
  const { roomId } = await getVisibleAssignment(context.db, userId, assignmentId);
  return changeRoom(context, userId, roomId, async (change, access) => {
    const assignment = await getVisibleAssignment(change.tx, userId, assignmentId);
    return apply(change, { ...access, assignment });
  });
}
