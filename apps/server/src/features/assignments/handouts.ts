/** Keeps the stored handout files in step with an assignment's `handoutIds`. */
import { inArray } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { claimUploads, deleteAttachments, lockUploads } from '../attachments/attachment-lifecycle';
import { attachments } from '../attachments/tables';
import type { AssignmentRow } from './tables';

/** Claims the handouts that were added since `previousIds`, and deletes those that were dropped. */
export async function replaceHandouts(
  tx: Executor,
  ownerId: string,
  { id: assignmentId, roomId, handoutIds }: AssignmentRow,
  previousIds: string[]
): Promise<void> {
  const addedIds = handoutIds.filter(id => !previousIds.includes(id));
  const droppedIds = previousIds.filter(id => !handoutIds.includes(id));
  const uploads = await lockUploads(tx, ownerId, addedIds);
  await claimUploads(tx, uploads, { usage: 'handout', roomId, assignmentId });
  await deleteAttachments(tx, inArray(attachments.id, droppedIds));
}
