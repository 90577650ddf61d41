/** Notifies a class of what its teacher posts: alerts and assignments. A mute silences neither. */
import { and, eq, ne, type SQL } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import type { AppNotification, Message } from '@halaqa/contract';
import type { Executor } from '../../db/database';
import type { AssignmentRow } from '../assignments/tables';
import { memberships } from '../members/tables';
import type { Change } from '../rooms/room-change';
import type { RoomRow } from '../rooms/tables';
import { scheduleMails } from './mail-jobs';
import { emitAfterCommit, notifyUsers } from './notify-users';
import { publications } from './tables';

/** The assignments that one change publishes, which share one notification. */
interface PublicationBatch {
  notificationId: string;
  notification: Extract<AppNotification, { kind: 'assignment' }>;
  studentIds: string[];
}

const batchesByChange = new WeakMap<Change, PublicationBatch>();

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

async function startBatch(
  change: Change,
  room: RoomRow,
  assignment: AssignmentRow
): Promise<PublicationBatch> {
  const batch: PublicationBatch = {
    notificationId: createUuidV7(),
    notification: {
      kind: 'assignment',
      roomId: room.id,
      roomTitle: room.title,
      assignmentId: assignment.id,
      assignmentTitle: assignment.title,
      deadline: assignment.deadline.toISOString(),
      otherTitles: [],
    },
    studentIds: await listMemberIds(change.tx, room.id, eq(memberships.role, 'student')),
  };
  batchesByChange.set(change, batch);
  await emitAfterCommit(change, batch.studentIds, () => batch.notification);
  return batch;
}

/** `previous` is the row before this save, and undefined for a new assignment. */
export async function notifyIfPublished(
  change: Change,
  room: RoomRow,
  assignment: AssignmentRow,
  previous?: AssignmentRow
): Promise<void> {
  if (assignment.status !== 'published' || previous?.status === 'published') return;
  const publishedAt = change.context.clock.now();
  await change.tx
    .insert(publications)
    .values({ assignmentId: assignment.id, publishedAt })
    .onConflictDoUpdate({ target: publications.assignmentId, set: { publishedAt } });

  let batch = batchesByChange.get(change);
  if (batch?.notification.roomId === room.id) batch.notification.otherTitles.push(assignment.title);
  else batch = await startBatch(change, room, assignment);
  await scheduleMails(change.tx, batch.studentIds, batch.notificationId, batch.notification);
}
