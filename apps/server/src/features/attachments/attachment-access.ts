/** The central check for who may download a file, and under which name. */
import { eq } from 'drizzle-orm';
import { ApiError } from '@halaqa/contract';
import type { Executor } from '../../db/database';
import { requireAssignment } from '../assignments/assignment-access';
import { isFeedbackReturnedTo } from '../marks/mark-queries';
import { requireMember } from '../rooms/room-access';
import { findDownloadName } from '../submissions/submission-files';
import { attachments, type AttachmentRow } from './tables';

/** Returns the attachment with the file name that this reader should receive. */
export async function requireReadableAttachment(
  executor: Executor,
  userId: string,
  attachmentId: string,
  timeZone: string
): Promise<AttachmentRow> {
  const [attachment] = await executor
    .select()
    .from(attachments)
    .where(eq(attachments.id, attachmentId));
  if (!attachment) throw new ApiError('not_found');
  const access = attachment.roomId
    ? await requireMember(executor, userId, attachment.roomId)
    : null;

  if (attachment.ownerId === userId || attachment.usage === 'message') return attachment;
  if (attachment.usage === 'handout' && attachment.assignmentId) {
    await requireAssignment(executor, userId, attachment.assignmentId);
    return attachment;
  }
  if (attachment.usage === 'feedback' && attachment.assignmentId) {
    const { assignment } = await requireAssignment(executor, userId, attachment.assignmentId);
    if (await isFeedbackReturnedTo(executor, userId, assignment.id, attachmentId))
      return attachment;
  }
  if (attachment.usage === 'submission' && access?.isOwner) {
    const fileName = await findDownloadName(executor, access.room.id, attachment, timeZone);
    return { ...attachment, fileName };
  }
  throw new ApiError('not_found');
}
