/** Searches the open rooms. */
import { and, desc, eq, lt } from 'drizzle-orm';
import type { OpenRoomsPage, OpenRoomsQuery } from '@halaqa/contract';
import { containsSearchText, type Executor } from '../../db/database';
import { users } from '../accounts/tables';
import { listMemberRooms } from './member-rooms';
import { presentRoomListing } from './room-views';
import { rooms } from './tables';

const OPEN_ROOMS_PAGE_SIZE = 30;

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
