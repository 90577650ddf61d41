/** The chat messages that point to an assignment. Devices draw them from its current state. */
import type { SystemKey } from '@halaqa/contract';
import { insertMessages, type MessageDraft } from '../messages/message-insertion';
import { announceMessage } from '../messages/message-posting';
import type { Change } from '../rooms/room-change';
import type { RoomRow } from '../rooms/tables';
import type { AssignmentRow } from './tables';

export function buildCardDraft(
  room: RoomRow,
  { id, title, deadline }: AssignmentRow,
  systemKey: SystemKey
): MessageDraft {
  const systemParams = { assignmentId: id, title, deadline: deadline.toISOString() };
  return { senderId: room.ownerId, type: 'system', systemKey, systemParams };
}

/** Posts `drafts` to the locked room, in one statement. */
export async function postCards(
  change: Change,
  room: RoomRow,
  drafts: MessageDraft[]
): Promise<void> {
  if (drafts.length === 0) return;
  const { context, tx } = change;
  const cards = await insertMessages(tx, room, drafts, context.clock.now());
  change.afterCommit(() => cards.forEach(inserted => announceMessage(context, inserted)));
}
