/** Moves one student's deadline. */
import { and, eq } from 'drizzle-orm';
import { createInvalidInputError } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { changeAssignment } from '../assignments/assignment-access';
import { extensions } from '../assignments/tables';
import { assertCanPublish } from '../rooms/room-access';
import { announceSubmissionChange } from '../submissions/submission-events';
import { assertRoomStudent, type StudentReference } from './room-students';

/** A null `deadline` removes the extension. */
export function setExtension(
  context: ServerContext,
  ownerId: string,
  { assignmentId, studentId }: StudentReference,
  deadline: Date | null
): Promise<void> {
  return changeAssignment(context, ownerId, assignmentId, async (change, access) => {
    assertCanPublish(access);
    const { tx } = change;
    await assertRoomStudent(tx, access.room.id, studentId);
    if (deadline && deadline <= access.assignment.deadline) {
      throw createInvalidInputError({ deadline: { reason: 'not_after_deadline' } });
    }
    await tx
      .delete(extensions)
      .where(and(eq(extensions.assignmentId, assignmentId), eq(extensions.studentId, studentId)));
    if (deadline) await tx.insert(extensions).values({ assignmentId, studentId, deadline });
    await announceSubmissionChange(change, access, [studentId]);
  });
}
