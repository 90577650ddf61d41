/** Changes to an existing message: pin, unpin and delete. */
import { and, eq } from 'drizzle-orm';
import { ApiError, LIMITS, type Message } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { takeSingleRow } from '../../db/database';
import { deleteAttachments } from '../attachments/attachment-lifecycle';
import { attachments } from '../attachments/tables';
import { assertCanPublish, type RoomAccess } from '../rooms/room-access';
import { changeRoom, takeNextRev, type Change } from '../rooms/room-change';
import {
  findMessages,
  getMessageAudience,
  isVisibleTo,
  listPinnedMessages,
} from './message-queries';
import { messages, type MessageRow } from './tables';

async function getMessage({ tx }: Change, messageId: string): Promise<Message> {
  return takeSingleRow(await findMessages(tx, eq(messages.id, messageId)));
}

/** Runs `apply` under the room's lock, if the user may see the message. */
export async function changeMessage<Result>(
  context: ServerContext,
  userId: string,
  messageId: string,
  apply: (change: Change, access: RoomAccess, message: Message) => Promise<Result>
): Promise<Result> {
  const [row] = await context.db
    .select({ roomId: messages.roomId })
    .from(messages)
    .where(and(eq(messages.id, messageId), isVisibleTo(userId)));
  if (!row) throw new ApiError('not_found');
  return changeRoom(context, userId, row.roomId, async (change, access) =>
    apply(change, access, await getMessage(change, messageId))
  );
}

/** Saves `values` under the next `rev`, and tells everyone who may see the message. */
export async function saveMessage(
  change: Change,
  { id, roomId }: Pick<Message, 'id' | 'roomId'>,
  values: Partial<MessageRow>
): Promise<Message> {
  const { context, tx } = change;
  const rev = await takeNextRev(tx, roomId);
  const row = takeSingleRow(
    await tx
      .update(messages)
      .set({ ...values, rev })
      .where(eq(messages.id, id))
      .returning()
  );
  const message = await getMessage(change, id);
  change.afterCommit(() => context.io.to(getMessageAudience(row)).emit('message:updated', message));
  return message;
}

export function pinMessage(
  context: ServerContext,
  userId: string,
  messageId: string,
  replaceId?: string | null
): Promise<Message> {
  return changeMessage(context, userId, messageId, async (change, access, message) => {
    assertCanPublish(access);
    if (message.state === 'deleted') throw new ApiError('not_found');
    if (message.type === 'system') throw new ApiError('forbidden');
    if (message.pinned) return message;
    const pins = await listPinnedMessages(change.tx, [message.roomId]);
    const replaced = pins.find(pin => pin.id === replaceId);
    if (replaced) await saveMessage(change, replaced, { pinned: false });
    else if (pins.length >= LIMITS.maxPinnedMessages) throw new ApiError('pin_limit');
    return saveMessage(change, message, { pinned: true });
  });
}

export function unpinMessage(
  context: ServerContext,
  userId: string,
  messageId: string
): Promise<Message> {
  return changeMessage(context, userId, messageId, async (change, access, message) => {
    assertCanPublish(access);
    return message.pinned ? saveMessage(change, message, { pinned: false }) : message;
  });
}

export function deleteMessage(
  context: ServerContext,
  userId: string,
  messageId: string
): Promise<Message> {
  return changeMessage(context, userId, messageId, async (change, access, message) => {
    if (!access.isOwner && message.senderId !== userId) throw new ApiError('forbidden');
    if (message.state === 'deleted') return message;
    const deleted = await saveMessage(change, message, {
      state: 'deleted',
      pinned: false,
      text: null,
      searchText: null,
      alertPreset: null,
      systemKey: null,
      systemParams: null,
      attachmentId: null,
      replyToId: null,
    });
    if (message.attachment) {
      await deleteAttachments(change.tx, eq(attachments.id, message.attachment.id));
    }
    return deleted;
  });
}
