/** Deletes an assignment with its handouts, submissions, extensions and marks. */
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { deleteAttachments } from '../attachments/attachment-lifecycle';
import { attachments } from '../attachments/tables';
import { marks } from '../marks/tables';
import { moodleHandIns, moodleMarkTransfers } from '../moodle/tables';
import { assertCanPublish } from '../rooms/room-access';
import { submissions } from '../submissions/tables';
import { changeAssignment } from './assignment-access';
import { saveAssignment } from './assignment-service';
import { extensions } from './tables';

export function deleteAssignment(
  context: ServerContext,
  userId: string,
  assignmentId: string
): Promise<void> {
  return changeAssignment(context, userId, assignmentId, async (change, access) => {
    assertCanPublish(access);
    const { tx } = change;
    const { room, assignment } = access;
    await saveAssignment(change, room, assignment, {
      status: 'deleted',
      instructions: '',
      handoutIds: [],
    });
    for (const table of [marks, extensions, submissions, moodleHandIns, moodleMarkTransfers]) {
      await tx.delete(table).where(eq(table.assignmentId, assignmentId));
    }
    await deleteAttachments(
      tx,
      and(eq(attachments.roomId, room.id), eq(attachments.assignmentId, assignmentId))
    );
  });
}
