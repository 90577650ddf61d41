/** Notifies a class of what its teacher posts: alerts and assignments. A mute silences neither. */
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Message } from '@halaqa/contract';
import type { Executor } from '../../db/database';
import type { AssignmentRow } from '../assignments/tables';
import { memberships } from '../members/tables';
import type { Change } from '../rooms/room-change';
import type { RoomRow } from '../rooms/tables';
import { notifyUsers } from './notify-users';
import { publications } from './tables';

async function listMemberIds(tx: Executor, roomId: string, condition: SQL): Promise<string[]> {
  const rows = await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.roomId, roomId), eq(memberships.enrollment, 'joined'), condition));
  return rows.map(row => row.userId);
}

export async function notifyIfAlert(
  change: Change,
  room: RoomRow,
  { alertPreset, senderId, seq, text }: Message
): Promise<void> {
  if (!alertPreset) return;
  const userIds = await listMemberIds(change.tx, room.id, ne(memberships.userId, senderId));
  await notifyUsers(change, userIds, {
    kind: 'alert',
    roomId: room.id,
    roomTitle: room.title,
    seq,
    preset: alertPreset,
    note: text,
  });
}

/** Records that `assignments` have become published. They share one notification. */
export async function notifyOfPublication(
  change: Change,
  room: RoomRow,
  assignments: AssignmentRow[]
): Promise<void> {
  const [first, ...others] = assignments;
  if (!first) return;
  const publishedAt = change.context.clock.now();
  await change.tx
    .insert(publications)
    .values(assignments.map(({ id }) => ({ assignmentId: id, publishedAt })))
    .onConflictDoUpdate({ target: publications.assignmentId, set: { publishedAt } });
  const studentIds = await listMemberIds(change.tx, room.id, eq(memberships.role, 'student'));
  await notifyUsers(change, studentIds, {
    kind: 'assignment',
    roomId: room.id,
    roomTitle: room.title,
    assignmentId: first.id,
    assignmentTitle: first.title,
    deadline: first.deadline.toISOString(),
    otherTitles: others.map(assignment => assignment.title),
  });
}
