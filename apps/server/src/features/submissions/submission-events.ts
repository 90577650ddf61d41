import { audiences } from '../../realtime/audiences';
import type { AssignmentAccess } from '../assignments/assignment-access';
import type { Change } from '../rooms/room-change';

/** Once `change` commits, tells the owner and `studentIds` to reload their part of the assignment. */
export function announceSubmissionChange(
  change: Change,
  { room, assignment }: AssignmentAccess,
  studentIds: string[]
): void {
  change.afterCommit(() =>
    change.context.io
      .to([room.ownerId, ...studentIds].map(audiences.user))
      .emit('submission:updated', { roomId: room.id, assignmentId: assignment.id })
  );
}
