/** Pins, unpins and deletes messages. */
import { eq } from 'drizzle-orm';
import { ApiError, LIMITS, type Message } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { deleteAttachments } from '../attachments/attachment-lifecycle';
import { attachments } from '../attachments/tables';
import { detachFromQuestions } from '../questions/question-service';
import type { Change } from '../rooms/room-change';
import { changeMessage, saveMessage, type MessageRequest } from './message-change';
import { listPinnedMessages } from './message-queries';

export function pinMessage(
  context: ServerContext,
  request: MessageRequest,
  replaceId?: string | null
): Promise<Message> {
  return changeMessage(context, request, 'pin', async (change, message) => {
    if (message.pinned) return message;
    const pins = await listPinnedMessages(change.tx, message.roomId);
    const replaced = pins.find(pin => pin.id === replaceId);
    if (replaced) await saveMessage(change, replaced, { pinned: false });
    else if (pins.length >= LIMITS.maxPinnedMessages) throw new ApiError('pin_limit');
    return saveMessage(change, message, { pinned: true });
  });
}

export function unpinMessage(context: ServerContext, request: MessageRequest): Promise<Message> {
  return changeMessage(context, request, 'pin', async (change, message) =>
    message.pinned ? saveMessage(change, message, { pinned: false }) : message
  );
}

/** Empties a message of the locked room, and removes its file. */
export async function eraseMessage(change: Change, message: Message): Promise<Message> {
  if (message.state === 'deleted') return message;
  await detachFromQuestions(change, message);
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
    voteCount: null,
    answerId: null,
  });
  if (message.attachment) {
    await deleteAttachments(change.tx, eq(attachments.id, message.attachment.id));
  }
  return deleted;
}

export function deleteMessage(context: ServerContext, request: MessageRequest): Promise<Message> {
  return changeMessage(context, request, 'delete', eraseMessage);
}
