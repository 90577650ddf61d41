/** Deletes a room at once for its members, and its content in a background job. */
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { enqueueJob, type Job } from '../../jobs/job';
import { audiences } from '../../realtime/audiences';
import { unsubscribeRoom } from '../../realtime/subscriptions';
import { assignments } from '../assignments/tables';
import { deleteAttachments } from '../attachments/attachment-lifecycle';
import { attachments } from '../attachments/tables';
import { messages } from '../messages/tables';
import { deleteRoomMoodleData } from '../moodle/moodle-deletion';
import { deleteRoomIndex } from '../search/search-index';
import { assertOwner } from './room-access';
import { changeRoom } from './room-change';
import { rooms } from './tables';

/** The room and its memberships remain, so that stale links and codes answer `room_deleted`. */
export const purgeRoomJob: Job<{ roomId: string }> = {
  name: 'purge_room',
  run: (context, { roomId }) =>
    context.db.transaction(async tx => {
      await tx.delete(messages).where(eq(messages.roomId, roomId));
      await deleteRoomIndex(tx, roomId);
      await deleteRoomMoodleData(tx, roomId);
      await tx.delete(assignments).where(eq(assignments.roomId, roomId));
      await deleteAttachments(tx, eq(attachments.roomId, roomId));
    }),
};

export function deleteRoom(context: ServerContext, userId: string, roomId: string): Promise<void> {
  return changeRoom(context, userId, roomId, async (change, access) => {
    assertOwner(access);
    await change.tx.update(rooms).set({ status: 'deleted' }).where(eq(rooms.id, roomId));
    await enqueueJob(change.tx, purgeRoomJob, { roomId });
    change.afterCommit(() => {
      context.io.to(audiences.members(roomId)).emit('room:deleted', { roomId });
      unsubscribeRoom(context, roomId);
    });
  });
}
