/** Reads the rooms that a user is a current member of, with that member's own part. */
import { and, count, desc, eq, gt, ne, sql, type SQL } from 'drizzle-orm';
import { LIMITS, type Room, type RoomSummary } from '@halaqa/contract';
import { bindArray, definePreparedQuery, takeSingleRow, type Executor } from '../../db/database';
import { users } from '../accounts/tables';
import { memberships } from '../members/tables';
import { defineMessageQuery, isVisibleTo } from '../messages/message-queries';
import { messages } from '../messages/tables';
import { authorizeMember, type RoomAccess } from './room-access';
import { presentRoomDetails } from './room-views';
import { rooms } from './tables';

export interface MemberRoom {
  access: RoomAccess;
  summary: RoomSummary;
  courseworkVersion: string | null;
}

function selectUnreadCount(executor: Executor): SQL<number> {
  const unread = executor
    .select({ seq: messages.seq })
    .from(messages)
    .where(
      and(
        eq(messages.roomId, memberships.roomId),
        gt(messages.seq, memberships.lastReadSeq),
        ne(messages.senderId, memberships.userId),
        eq(messages.state, 'sent'),
        isVisibleTo(memberships.userId)
      )
    )
    .limit(LIMITS.maxUnreadCount)
    .as('unread');
  return sql`${executor.select({ count: count() }).from(unread)}`.mapWith(Number);
}

function defineMemberRoomQuery(
  name: string,
  membershipCondition: SQL | undefined
): (executor: Executor, values: Record<string, unknown>) => Promise<MemberRoom[]> {
  const { userId, role, status, muted, lastReadSeq, courseworkVersion } = memberships;
  const getQuery = definePreparedQuery(name, executor =>
    executor
      .select({
        room: rooms,
        membership: { userId, role, status, muted, lastReadSeq, courseworkVersion },
        ownerAlias: users.alias,
        unreadCount: selectUnreadCount(executor),
      })
      .from(memberships)
      .innerJoin(rooms, and(eq(rooms.id, memberships.roomId), eq(rooms.status, 'active')))
      .innerJoin(users, eq(users.id, rooms.ownerId))
      .where(and(eq(memberships.enrollment, 'joined'), membershipCondition))
      .orderBy(desc(sql`coalesce(${rooms.lastMessageAt}, ${rooms.createdAt})`))
  );

  return async (executor, values) => {
    const rows = await getQuery(executor).execute(values);
    return rows.map(({ room, membership, ownerAlias, unreadCount }) => {
      const access = authorizeMember(membership.userId, room, membership);
      const summary = {
        ...presentRoomDetails(room, ownerAlias),
        myStatus: membership.status,
        muted: membership.muted,
        lastReadSeq: membership.lastReadSeq,
        unreadCount,
        joinCode: access.isOwner ? room.joinCode : undefined,
      };
      return { access, summary, courseworkVersion: membership.courseworkVersion };
    });
  };
}

const queryMemberRooms = defineMemberRoomQuery(
  'member_rooms',
  sql`${memberships.userId} = any(${bindArray('userIds', 'uuid')})`
);
const queryMemberRoom = defineMemberRoomQuery(
  'member_room',
  and(
    eq(memberships.userId, sql.placeholder('userId')),
    eq(memberships.roomId, sql.placeholder('roomId'))
  )
);
const queryPins = defineMessageQuery(
  'pinned_messages',
  sql`${messages.pinned} and ${messages.roomId} = any(${bindArray('roomIds', 'uuid')})`
);

export function findMemberRooms(
  executor: Executor,
  userIds: readonly string[]
): Promise<MemberRoom[]> {
  return queryMemberRooms(executor, { userIds });
}

export async function findMemberRoom(
  executor: Executor,
  userId: string,
  roomId: string
): Promise<MemberRoom | undefined> {
  const [memberRoom] = await queryMemberRoom(executor, { userId, roomId });
  return memberRoom;
}

async function presentMemberRooms(executor: Executor, memberRooms: MemberRoom[]): Promise<Room[]> {
  const roomIds = memberRooms.map(({ summary }) => summary.id);
  const pinnedMessages = await queryPins(executor, { roomIds });
  return memberRooms.map(({ summary }) => ({
    ...summary,
    pinned: pinnedMessages.filter(message => message.roomId === summary.id),
  }));
}

export async function presentMemberRoom(executor: Executor, memberRoom: MemberRoom): Promise<Room> {
  return takeSingleRow(await presentMemberRooms(executor, [memberRoom]));
}

export async function listMemberRooms(executor: Executor, userId: string): Promise<Room[]> {
  return presentMemberRooms(executor, await findMemberRooms(executor, [userId]));
}

/** The user must be a member within `executor`'s snapshot or lock. */
export async function getMemberRoom(
  executor: Executor,
  userId: string,
  roomId: string
): Promise<Room> {
  const memberRoom = takeSingleRow(await queryMemberRoom(executor, { userId, roomId }));
  return presentMemberRoom(executor, memberRoom);
}
