/** Reads messages, under the one rule for who may see which. */
import {
  and,
  asc,
  desc,
  eq,
  gt,
  isNull,
  lt,
  or,
  sql,
  type Column,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import type { HistoryQuery, Message } from '@halaqa/contract';
import { definePreparedQuery, type Executor, type Selection } from '../../db/database';
import { audiences } from '../../realtime/audiences';
import { presentAttachment } from '../attachments/attachment-queries';
import { attachments, type AttachmentRow } from '../attachments/tables';
import type { RoomAccess } from '../rooms/room-access';
import { messages, type MessageRow } from './tables';

export interface AddressedMessage {
  message: Message;
  audience: string;
}

export function isVisibleTo(userId: string | Placeholder | Column): SQL | undefined {
  return or(isNull(messages.visibleTo), eq(messages.visibleTo, userId));
}

/** The event counterpart of `isVisibleTo`. */
export function getMessageAudience({ roomId, visibleTo }: MessageRow): string {
  return visibleTo ? audiences.user(visibleTo) : audiences.members(roomId);
}

export function isAddressedTo({ room, userId }: RoomAccess, item: AddressedMessage): boolean {
  return item.audience === audiences.members(room.id) || item.audience === audiences.user(userId);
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

export function addressMessage(
  row: MessageRow,
  attachment: AttachmentRow | null
): AddressedMessage {
  return { message: presentMessage(row, attachment), audience: getMessageAudience(row) };
}

interface PageOptions {
  orderBy?: SQL;
  limit?: number;
}

interface MessageRecord {
  messages: MessageRow;
  attachments: AttachmentRow | null;
}

export function selectMessages(
  executor: Executor,
  condition: SQL | undefined,
  { orderBy = asc(messages.seq), limit }: PageOptions = {}
): Selection<MessageRecord> {
  const query = executor
    .select()
    .from(messages)
    .leftJoin(attachments, eq(attachments.id, messages.attachmentId))
    .where(condition)
    .orderBy(orderBy);
  return limit === undefined ? query : query.limit(limit);
}

function presentRecord(record: MessageRecord): Message {
  return presentMessage(record.messages, record.attachments);
}

export async function findMessages(
  executor: Executor,
  condition: SQL | undefined,
  options?: PageOptions
): Promise<Message[]> {
  return (await selectMessages(executor, condition, options)).map(presentRecord);
}

/** The prepared form of `findMessages`, for a `condition` with placeholders. */
export function defineMessageQuery(
  name: string,
  condition: SQL | undefined,
  options?: PageOptions
): (executor: Executor, values: Record<string, unknown>) => Promise<Message[]> {
  const getQuery = definePreparedQuery(name, executor =>
    selectMessages(executor, condition, options)
  );
  return async (executor, values) => (await getQuery(executor).execute(values)).map(presentRecord);
}

export function listPinnedMessages(executor: Executor, roomId: string): Promise<Message[]> {
  return findMessages(executor, and(eq(messages.roomId, roomId), sql`${messages.pinned}`));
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
