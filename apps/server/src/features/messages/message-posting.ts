/** Posts the messages that do not pass through the send queue, and announces new messages. */
import { and, eq } from 'drizzle-orm';
import type { AlertSend, Message } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { takeSingleRow } from '../../db/database';
import { notifyIfAlert } from '../notifications/class-notifications';
import { notifyOfMessage } from '../notifications/message-notifications';
import { assertCanPublish } from '../rooms/room-access';
import { changeRoom, type Change } from '../rooms/room-change';
import type { RoomRow } from '../rooms/tables';
import { insertMessages, type MessageDraft } from './message-insertion';
import { findMessages, type AddressedMessage } from './message-queries';
import { messages } from './tables';

export function announceMessage(
  context: ServerContext,
  { message, audience }: AddressedMessage
): void {
  context.io.to(audience).emit(message.type === 'alert' ? 'alert:new' : 'message:new', message);
  notifyOfMessage(context.io, { message, audience });
}

/** Posts one message as part of a change. `room` must have been read under that change's lock. */
export async function postMessage(
  change: Change,
  room: RoomRow,
  draft: MessageDraft
): Promise<Message> {
  const { context, tx } = change;
  const inserted = takeSingleRow(await insertMessages(tx, room, [draft], context.clock.now()));
  change.afterCommit(() => announceMessage(context, inserted));
  await notifyIfAlert(change, room, inserted.message);
  return inserted.message;
}

export async function sendAlert(
  context: ServerContext,
  senderId: string,
  roomId: string,
  { clientId, preset, note }: AlertSend
): Promise<Message> {
  await context.rateLimits.consume('messagesPerUser', senderId);
  return changeRoom(context, senderId, roomId, async (change, access) => {
    assertCanPublish(access);
    const [existing] = await findMessages(
      change.tx,
      and(
        eq(messages.roomId, roomId),
        eq(messages.clientId, clientId),
        eq(messages.senderId, senderId)
      )
    );
    const draft = { senderId, clientId, type: 'alert', alertPreset: preset, text: note } as const;
    return existing ?? postMessage(change, access.room, draft);
  });
}
