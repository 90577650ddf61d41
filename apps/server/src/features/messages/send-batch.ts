/**
 * Commits the sends that have queued up for one room. The usual batch, plain texts from members
 * who may post, costs one statement that is conditional on the cached `accessVersion`. Any other
 * batch takes the room's lock and checks each send.
 */
import { and, asc, eq, sql } from 'drizzle-orm';
import { ApiError, type Message } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import {
  bindArray,
  definePreparedQuery,
  isUniqueViolation,
  type Executor,
} from '../../db/database';
import { memberships } from '../members/tables';
import { assertCanPost, authorizeMember, type RoomAccess } from '../rooms/room-access';
import { runChange } from '../rooms/room-change';
import { rooms, type RoomRow } from '../rooms/tables';
import { insertMessages, type MessageDraft } from './message-insertion';
import { announceMessage } from './message-posting';
import { defineMessageQuery } from './message-queries';
import { hasReferences, resolveReferences, type Send } from './send-validation';
import { messages } from './tables';

/** A room and its memberships as of `room.accessVersion`. */
export interface AccessSnapshot {
  room: RoomRow;
  membershipsByUser: Map<string, RoomAccess['membership']>;
}

/** The outcome of each send, by `getSendKey`. */
export type SendResults = Map<string, Message | ApiError>;

export function getSendKey({ senderId, clientId }: Pick<Send, 'senderId' | 'clientId'>): string {
  return `${senderId}:${clientId}`;
}

function authorizeSender(snapshot: AccessSnapshot, { senderId }: Send): RoomAccess {
  return authorizeMember(senderId, snapshot.room, snapshot.membershipsByUser.get(senderId));
}

/** Returns null, with nothing written, if the batch needs `commitUnderLock`. */
export async function commitOptimistically(
  context: ServerContext,
  snapshot: AccessSnapshot,
  sends: Send[]
): Promise<SendResults | null> {
  if (sends.some(hasReferences)) return null;
  try {
    for (const send of sends) assertCanPost(authorizeSender(snapshot, send));
    const inserted = await insertMessages(context.db, snapshot.room, sends, context.clock.now());
    if (inserted.length === 0) return null;
    for (const item of inserted) announceMessage(context, item);
    return new Map(inserted.map(({ message }) => [getSendKey(message), message]));
  } catch (error) {
    // A refusal may come from a stale snapshot, and a unique violation is a repeated clientId.
    if (error instanceof ApiError || isUniqueViolation(error)) return null;
    throw error;
  }
}

const ROOM_ID = sql.placeholder('roomId');

const getRoomLockQuery = definePreparedQuery('lock_room_for_sends', executor =>
  executor.select().from(rooms).where(eq(rooms.id, ROOM_ID)).for('no key update')
);
const getMembershipsQuery = definePreparedQuery('room_memberships', executor =>
  executor
    .select({ userId: memberships.userId, role: memberships.role, status: memberships.status })
    .from(memberships)
    .where(eq(memberships.roomId, ROOM_ID))
);
const queryMessagesByClientIds = defineMessageQuery(
  'messages_by_client_ids',
  and(
    eq(messages.roomId, ROOM_ID),
    sql`${messages.clientId} = any(${bindArray('clientIds', 'uuid')})`
  ),
  // The default order, by `seq`, could make the generic plan scan the whole room.
  { orderBy: asc(messages.clientId) }
);

async function lockAndLoadSnapshot(tx: Executor, roomId: string): Promise<AccessSnapshot> {
  const [room] = await getRoomLockQuery(tx).execute({ roomId });
  if (!room) throw new ApiError('not_found');
  const rows = await getMembershipsQuery(tx).execute({ roomId });
  return { room, membershipsByUser: new Map(rows.map(row => [row.userId, row])) };
}

export function commitUnderLock(
  context: ServerContext,
  roomId: string,
  sends: Send[]
): Promise<{ snapshot: AccessSnapshot; results: SendResults }> {
  return runChange(context, async change => {
    const { tx } = change;
    const snapshot = await lockAndLoadSnapshot(tx, roomId);
    const clientIds = sends.map(send => send.clientId);
    const existing = await queryMessagesByClientIds(tx, { roomId, clientIds });
    // A repeated send gets its first result, whatever has happened to the sender since.
    const results: SendResults = new Map(existing.map(message => [getSendKey(message), message]));

    const drafts = new Map<string, MessageDraft>();
    for (const send of sends) {
      const key = getSendKey(send);
      if (results.has(key) || drafts.has(key)) continue;
      try {
        assertCanPost(authorizeSender(snapshot, send));
        drafts.set(key, await resolveReferences(tx, send));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        results.set(key, error);
      }
    }

    const now = context.clock.now();
    for (const item of await insertMessages(tx, snapshot.room, [...drafts.values()], now)) {
      results.set(getSendKey(item.message), item.message);
      change.afterCommit(() => announceMessage(context, item));
    }
    return { snapshot, results };
  });
}
