/** Reads messages, under the one rule for who may see which. */
import { and, asc, desc, eq, gt, inArray, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import type { HistoryQuery, Message } from '@halaqa/contract';
import type { Executor } from '../../db/database';
import { audiences } from '../../realtime/audiences';
import { presentAttachment } from '../attachments/attachment-queries';
import { attachments, type AttachmentRow } from '../attachments/tables';
import type { RoomAccess } from '../rooms/room-access';
import { messages, type MessageRow } from './tables';

export function isVisibleTo(userId: string): SQL | undefined {
  return or(isNull(messages.visibleTo), eq(messages.visibleTo, userId));
}

/** The event counterpart of `isVisibleTo`. */
export function getMessageAudience({ roomId, visibleTo }: MessageRow): string {
  return visibleTo ? audiences.user(visibleTo) : audiences.members(roomId);
}

/** Matches the messages that `access` may read. */
export function matchReadableMessages({ room, userId }: RoomAccess): SQL | undefined {
  return and(eq(messages.roomId, room.id), isVisibleTo(userId));
}

export function presentMessage(row: MessageRow, attachment: AttachmentRow | null): Message {
  return {
    id: row.id,
    roomId: row.roomId,
    seq: row.seq,
    rev: row.rev,
    clientId: row.clientId,
    senderId: row.senderId,
    type: row.type,
    text: row.text,
    alertPreset: row.alertPreset,
    ...(row.systemKey && { systemKey: row.systemKey, systemParams: row.systemParams ?? {} }),
    attachment: attachment && presentAttachment(attachment),
    replyToId: row.replyToId,
    ...(row.voteCount !== null && {
      question: { voteCount: row.voteCount, answerId: row.answerId },
    }),
    pinned: row.pinned,
    state: row.state,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function findMessages(
  executor: Executor,
  condition: SQL | undefined,
  { orderBy = asc(messages.seq), limit }: { orderBy?: SQL; limit?: number } = {}
): Promise<Message[]> {
  const query = executor
    .select()
    .from(messages)
    .leftJoin(attachments, eq(attachments.id, messages.attachmentId))
    .where(condition)
    .orderBy(orderBy);
  const rows = await (limit === undefined ? query : query.limit(limit));
  return rows.map(row => presentMessage(row.messages, row.attachments));
}

export function listPinnedMessages(executor: Executor, roomIds: string[]): Promise<Message[]> {
  return findMessages(executor, and(inArray(messages.roomId, roomIds), sql`${messages.pinned}`));
}

export async function listHistory(
  executor: Executor,
  access: RoomAccess,
  { before, after, limit }: HistoryQuery
): Promise<Message[]> {
  const condition = and(
    matchReadableMessages(access),
    before === undefined ? undefined : lt(messages.seq, before),
    after === undefined ? undefined : gt(messages.seq, after)
  );
  const orderBy = after === undefined ? desc(messages.seq) : asc(messages.seq);
  const page = await findMessages(executor, condition, { orderBy, limit });
  return page.sort((first, second) => first.seq - second.seq);
}
