/** Reads rooms in the shapes that the API returns. */
import { and, count, desc, eq, exists, gt, lt, ne, sql, type SQL } from 'drizzle-orm';
import {
  LIMITS,
  type OpenRoomsPage,
  type OpenRoomsQuery,
  type Room,
  type RoomDetails,
  type RoomListing,
} from '@halaqa/contract';
import {
  containsSearchText,
  definePreparedQuery,
  takeSingleRow,
  type Executor,
} from '../../db/database';
import { users } from '../accounts/tables';
import { memberships } from '../members/tables';
import { defineMessageQuery, isVisibleTo } from '../messages/message-queries';
import { messages } from '../messages/tables';
import { rooms, type RoomRow } from './tables';

const OPEN_ROOMS_PAGE_SIZE = 30;
const READER_ID = sql.placeholder('userId');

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

function selectUnreadCount(executor: Executor): SQL<number> {
  const unread = executor
    .select({ seq: messages.seq })
    .from(messages)
    .where(
      and(
        eq(messages.roomId, memberships.roomId),
        gt(messages.seq, memberships.lastReadSeq),
        ne(messages.senderId, READER_ID),
        eq(messages.state, 'sent'),
        isVisibleTo(READER_ID)
      )
    )
    .limit(LIMITS.maxUnreadCount)
    .as('unread');
  return sql`${executor.select({ count: count() }).from(unread)}`.mapWith(Number);
}

/** Reads the rooms that the user is a current member of, narrowed by `membershipCondition`. */
function defineMemberRoomQuery(
  name: string,
  membershipCondition?: SQL
): (executor: Executor, values: { userId: string; roomId?: string }) => Promise<Room[]> {
  const isListed = and(
    eq(memberships.userId, READER_ID),
    eq(memberships.enrollment, 'joined'),
    membershipCondition
  );
  const { status, muted, lastReadSeq } = memberships;
  const getRoomQuery = definePreparedQuery(name, executor =>
    executor
      .select({
        room: rooms,
        membership: { status, muted, lastReadSeq },
        ownerAlias: users.alias,
        unreadCount: selectUnreadCount(executor),
        hasPins: exists(
          executor
            .select()
            .from(messages)
            .where(and(eq(messages.roomId, rooms.id), sql`${messages.pinned}`))
        ),
      })
      .from(memberships)
      .innerJoin(rooms, and(eq(rooms.id, memberships.roomId), eq(rooms.status, 'active')))
      .innerJoin(users, eq(users.id, rooms.ownerId))
      .where(isListed)
      .orderBy(desc(sql`coalesce(${rooms.lastMessageAt}, ${rooms.createdAt})`))
  );
  const queryPins = defineMessageQuery(
    `${name}_pins`,
    sql`${messages.pinned} and ${messages.roomId} = any(array(
      select ${memberships.roomId} from ${memberships} where ${isListed}))`
  );

  return async (executor, values) => {
    const rows = await getRoomQuery(executor).execute(values);
    const pinnedMessages = rows.some(row => row.hasPins) ? await queryPins(executor, values) : [];
    return rows.map(({ room, membership, ownerAlias, unreadCount }) => ({
      ...presentRoomDetails(room, ownerAlias),
      myStatus: membership.status,
      muted: membership.muted,
      lastReadSeq: membership.lastReadSeq,
      unreadCount,
      pinned: pinnedMessages.filter(message => message.roomId === room.id),
      joinCode: room.ownerId === values.userId ? room.joinCode : undefined,
    }));
  };
}

const queryMemberRooms = defineMemberRoomQuery('member_rooms');
const queryMemberRoom = defineMemberRoomQuery(
  'member_room',
  eq(memberships.roomId, sql.placeholder('roomId'))
);

export function listMemberRooms(executor: Executor, userId: string): Promise<Room[]> {
  return queryMemberRooms(executor, { userId });
}

export async function findMemberRoom(
  executor: Executor,
  userId: string,
  roomId: string
): Promise<Room | undefined> {
  const [room] = await queryMemberRoom(executor, { userId, roomId });
  return room;
}

/** The user must be a member within `executor`'s snapshot or lock. */
export async function getMemberRoom(
  executor: Executor,
  userId: string,
  roomId: string
): Promise<Room> {
  return takeSingleRow(await queryMemberRoom(executor, { userId, roomId }));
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
  const memberRooms = await listMemberRooms(executor, userId);
  const items = pageRows.map(
    ({ room, ownerAlias }) =>
      memberRooms.find(({ id }) => id === room.id) ?? presentRoomListing(room, ownerAlias)
  );
  return { items, nextCursor: rows.length > items.length ? (items.at(-1)?.id ?? null) : null };
}
