/** The chat messages that point to an assignment. Devices draw them from its current state. */
import type { SystemKey } from '@halaqa/contract';
import type { MessageDraft } from '../messages/message-insertion';
import { postMessage } from '../messages/message-posting';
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

/** Posts a card if `assignment` has become published, or if its published deadline has moved. */
export async function postAssignmentCard(
  change: Change,
  room: RoomRow,
  assignment: AssignmentRow,
  previous?: AssignmentRow
): Promise<void> {
  if (assignment.status !== 'published') return;
  if (previous?.status !== 'published') {
    await postMessage(change, room, buildCardDraft(room, assignment, 'assignment_posted'));
  } else if (previous.deadline.getTime() !== assignment.deadline.getTime()) {
    await postMessage(change, room, buildCardDraft(room, assignment, 'deadline_moved'));
  }
}
