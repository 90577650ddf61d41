/** Checks what a send refers to, its attachment and the message it replies to. */
import { and, eq } from 'drizzle-orm';
import { createInvalidInputError, LIMITS, type MessageSend } from '@halaqa/contract';
import type { Executor } from '../../db/database';
import { claimUploads, lockUploads } from '../attachments/attachment-lifecycle';
import type { AttachmentRow } from '../attachments/tables';
import type { MessageDraft } from './message-insertion';
import { messages } from './tables';

export interface Send extends MessageSend {
  senderId: string;
}

export function hasReferences(send: Send): boolean {
  return Boolean(send.attachmentId ?? send.replyToId);
}

function matchesMessageType(attachment: AttachmentRow, type: Send['type']): boolean {
  if (type === 'image' || type === 'gif') return attachment.purpose === 'chat_image';
  return type !== 'voice' || (attachment.durationSec ?? 0) <= LIMITS.maxVoiceDurationSec;
}

/** Throws before it writes anything, so that a refused send leaves the transaction unchanged. */
export async function resolveReferences(tx: Executor, send: Send): Promise<MessageDraft> {
  if (send.replyToId) {
    const [original] = await tx
      .select({ visibleTo: messages.visibleTo })
      .from(messages)
      .where(and(eq(messages.id, send.replyToId), eq(messages.roomId, send.roomId)));
    if (!original || original.visibleTo) {
      throw createInvalidInputError({ replyToId: { reason: 'invalid' } });
    }
  }
  if (!send.attachmentId) return send;

  const [attachment] = await lockUploads(tx, send.senderId, [send.attachmentId]);
  if (!attachment || !matchesMessageType(attachment, send.type)) {
    throw createInvalidInputError({ attachmentId: { reason: 'invalid' } });
  }
  await claimUploads(tx, [attachment], { usage: 'message', roomId: send.roomId });
  return { ...send, attachment };
}
