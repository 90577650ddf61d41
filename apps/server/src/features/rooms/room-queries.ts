/** Reads rooms in the shapes that the API returns. */
import { and, count, desc, eq, gt, inArray, lt, ne, sql, type SQL } from 'drizzle-orm';
import {
  LIMITS,
  type OpenRoomsPage,
  type OpenRoomsQuery,
  type Room,
  type RoomDetails,
  type RoomListing,
} from '@halaqa/contract';
import { containsSearchText, takeSingleRow, type Executor } from '../../db/database';
import { users } from '../accounts/tables';
import { memberships } from '../members/tables';
import { isVisibleTo, listPinnedMessages } from '../messages/message-queries';
import { messages } from '../messages/tables';
import { rooms, type RoomRow } from './tables';

const OPEN_ROOMS_PAGE_SIZE = 30;

export function presentRoomListing(room: RoomRow, ownerAlias: string): RoomListing {
  const { id, title, description, visibility, courseLink, ownerId } = room;
  return {
    id,
    title,
    description,
    visibility,
    courseLink,
    ownerId,
    ownerAlias,
    lastMessageAt: room.lastMessageAt?.toISOString() ?? null,
    createdAt: room.createdAt.toISOString(),
  };
}

export function presentRoomDetails(room: RoomRow, ownerAlias: string): RoomDetails {
  const { rev, teacherOnly, archived } = room;
  return { ...presentRoomListing(room, ownerAlias), rev, teacherOnly, archived };
}

function selectUnreadCount(executor: Executor, userId: string): SQL<number> {
  const unread = executor
    .select({ seq: messages.seq })
    .from(messages)
    .where(
      and(
        eq(messages.roomId, memberships.roomId),
        gt(messages.seq, memberships.lastReadSeq),
        ne(messages.senderId, userId),
        eq(messages.state, 'sent'),
        isVisibleTo(userId)
      )
    )
    .limit(LIMITS.maxUnreadCount)
    .as('unread');
  return sql`${executor.select({ count: count() }).from(unread)}`.mapWith(Number);
}

/** Lists the rooms that the user is a current member of, optionally narrowed by `condition`. */
export async function listMemberRooms(
  executor: Executor,
  userId: string,
  condition?: SQL
): Promise<Room[]> {
  const rows = await executor
    .select({
      room: rooms,
      membership: memberships,
      ownerAlias: users.alias,
      unreadCount: selectUnreadCount(executor, userId),
    })
    .from(memberships)
    .innerJoin(rooms, and(eq(rooms.id, memberships.roomId), eq(rooms.status, 'active')))
    .innerJoin(users, eq(users.id, rooms.ownerId))
    .where(and(eq(memberships.userId, userId), eq(memberships.enrollment, 'joined'), condition))
    .orderBy(desc(sql`coalesce(${rooms.lastMessageAt}, ${rooms.createdAt})`));
  const roomIds = rows.map(row => row.room.id);
  const pinnedMessages = await listPinnedMessages(executor, roomIds);

  return rows.map(({ room, membership, ownerAlias, unreadCount }) => ({
    ...presentRoomDetails(room, ownerAlias),
    myStatus: membership.status,
    muted: membership.muted,
    lastReadSeq: membership.lastReadSeq,
    unreadCount,
    pinned: pinnedMessages.filter(message => message.roomId === room.id),
    joinCode: room.ownerId === userId ? room.joinCode : undefined,
  }));
}

/** The user must be a member within `executor`'s snapshot or lock. */
export async function getMemberRoom(
  executor: Executor,
  userId: string,
  roomId: string
): Promise<Room> {
  return takeSingleRow(await listMemberRooms(executor, userId, eq(rooms.id, roomId)));
}

export async function listOpenRooms(
  executor: Executor,
  userId: string,
  { q, cursor }: OpenRoomsQuery
): Promise<OpenRoomsPage> {
  const rows = await executor
    .select({ room: rooms, ownerAlias: users.alias })
    .from(rooms)
    .innerJoin(users, eq(users.id, rooms.ownerId))
    .where(
      and(
        eq(rooms.visibility, 'open'),
        eq(rooms.status, 'active'),
        eq(rooms.archived, false),
        q ? containsSearchText(rooms.searchText, q) : undefined,
        cursor ? lt(rooms.id, cursor) : undefined
      )
    )
    .orderBy(desc(rooms.id))
    .limit(OPEN_ROOMS_PAGE_SIZE + 1);
  const pageRows = rows.slice(0, OPEN_ROOMS_PAGE_SIZE);
  const roomIds = pageRows.map(row => row.room.id);
  const memberRooms = await listMemberRooms(executor, userId, inArray(rooms.id, roomIds));
  const items = pageRows.map(
    ({ room, ownerAlias }) =>
      memberRooms.find(({ id }) => id === room.id) ?? presentRoomListing(room, ownerAlias)
  );
  return { items, nextCursor: rows.length > items.length ? (items.at(-1)?.id ?? null) : null };
}
