/** The way to change an existing message: under the room's lock, and under the next `rev`. */
import { and, eq } from 'drizzle-orm';
import { ApiError, findActionRefusal, type Message, type MessageAction } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { takeSingleRow, type Executor } from '../../db/database';
import { describeParticipation, requireMember, type RoomAccess } from '../rooms/room-access';
import { changeRoom, takeNextRev, type Change } from '../rooms/room-change';
import { updateSignature } from '../search/search-index';
import { findMessages, getMessageAudience, isVisibleTo } from './message-queries';
import { messages, type MessageRow } from './tables';

export interface MessageRequest {
  userId: string;
  messageId: string;
}

async function getMessage({ tx }: Change, messageId: string): Promise<Message> {
  return takeSingleRow(await findMessages(tx, eq(messages.id, messageId)));
}

export async function requireReadableMessage(
  executor: Executor,
  { userId, messageId }: MessageRequest
): Promise<Message> {
  const condition = and(eq(messages.id, messageId), isVisibleTo(userId));
  const [message] = await findMessages(executor, condition);
  if (!message) throw new ApiError('not_found');
  await requireMember(executor, userId, message.roomId);
  return message;
}

/** Runs `apply` under the room's lock, if the user may see the message and perform `action`. */
export async function changeMessage<Result>(
  context: ServerContext,
  request: MessageRequest,
  action: MessageAction,
  apply: (change: Change, message: Message, access: RoomAccess) => Promise<Result>
): Promise<Result> {
  const { userId, messageId } = request;
  const { roomId } = await requireReadableMessage(context.db, request);
  return changeRoom(context, userId, roomId, async (change, access) => {
    const message = await getMessage(change, messageId);
    const actor = { ...describeParticipation(access), userId, ownerId: access.room.ownerId };
    const refusal = findActionRefusal(action, message, actor);
    if (refusal) throw new ApiError(refusal);
    return apply(change, message, access);
  });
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
  if (values.searchText !== undefined) await updateSignature(tx, row);
  const message = await getMessage(change, id);
  change.afterCommit(() => context.io.to(getMessageAudience(row)).emit('message:updated', message));
  return message;
}
