/** Reports of messages. They take no `rev`, because the gap would tell the author of one. */
import { and, count, eq, inArray, not } from 'drizzle-orm';
import type { MessageReport } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/database';
import { audiences } from '../../realtime/audiences';
import {
  changeMessage,
  requireReadableMessage,
  type MessageRequest,
} from '../messages/message-change';
import { findMessages } from '../messages/message-queries';
import { messages } from '../messages/tables';
import { notifyUsers } from '../notifications/notify-users';
import { requireOwner, type RoomAccess } from '../rooms/room-access';
import type { RoomRow } from '../rooms/tables';
import { messageReports } from './tables';

function emitReportUpdate({ io }: ServerContext, room: RoomRow): void {
  io.to(audiences.user(room.ownerId)).emit('report:updated', { roomId: room.id });
}

export function reportMessage(context: ServerContext, request: MessageRequest): Promise<void> {
  return changeMessage(context, request, 'report', async (change, message, { room }) => {
    const { rowCount } = await change.tx
      .insert(messageReports)
      .values({ messageId: message.id, reporterId: request.userId, roomId: room.id })
      .onConflictDoNothing();
    if (!rowCount) return;
    change.afterCommit(() => emitReportUpdate(context, room));
    const openReportCount = await change.tx.$count(
      messageReports,
      and(eq(messageReports.messageId, message.id), not(messageReports.dismissed))
    );
    // One notification per message, however many classmates report it.
    if (openReportCount > 1) return;
    const notification = { kind: 'report', roomId: room.id, roomTitle: room.title } as const;
    await notifyUsers(change, [room.ownerId], notification);
  });
}

export async function dismissReports(
  context: ServerContext,
  request: MessageRequest
): Promise<void> {
  const message = await requireReadableMessage(context.db, request);
  const { room } = await requireOwner(context.db, request.userId, message.roomId);
  await context.db
    .update(messageReports)
    .set({ dismissed: true })
    .where(eq(messageReports.messageId, message.id));
  emitReportUpdate(context, room);
}

export async function listReports(
  executor: Executor,
  { room }: RoomAccess
): Promise<MessageReport[]> {
  const rows = await executor
    .select({ messageId: messageReports.messageId, reportCount: count() })
    .from(messageReports)
    .where(and(eq(messageReports.roomId, room.id), not(messageReports.dismissed)))
    .groupBy(messageReports.messageId);
  const countsById = new Map(rows.map(row => [row.messageId, row.reportCount]));
  const reportedMessages = await findMessages(
    executor,
    and(inArray(messages.id, [...countsById.keys()]), eq(messages.state, 'sent'))
  );
  return reportedMessages
    .map(message => ({ message, reportCount: countsById.get(message.id) ?? 0 }))
    .sort((first, second) => second.reportCount - first.reportCount);
}
