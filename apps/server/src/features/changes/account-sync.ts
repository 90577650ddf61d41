/** Answers `account:sync`: a user's profile and rooms, with the recent changes of each room. */
import { sql } from 'drizzle-orm';
import { ApiError, type RoomCursor, type SyncedRoom, type SyncResult } from '@halaqa/contract';
import { createBatchLoader } from '../../db/batch-loader';
import { bindArray, definePreparedQuery, type Database } from '../../db/database';
import { presentUser } from '../accounts/profile';
import { users, type UserRow } from '../accounts/tables';
import { listAssignments } from '../assignments/assignment-queries';
import { findMemberRooms, type MemberRoom } from '../rooms/member-rooms';
import type { RoomRow } from '../rooms/tables';
import type { ChangedRows } from './changed-rows';
import { estimateBytes, fetchChangedRows } from './changed-rows-cache';
import { presentChanges } from './room-changes';

/** An ack is uncompressed and delays the events behind it, so larger changes are left to HTTP. */
const MAX_CHANGES_PER_ROOM = 30;
const MAX_BYTES_PER_ROOM = 24_000;

interface Account {
  user: UserRow;
  memberRooms: MemberRoom[];
}

const getUsersQuery = definePreparedQuery('users_by_ids', executor =>
  executor
    .select()
    .from(users)
    .where(sql`${users.id} = any(${bindArray('userIds', 'uuid')})`)
);

async function readAccounts(
  db: Database,
  userIds: readonly string[]
): Promise<(Account | undefined)[]> {
  const [userRows, allMemberRooms] = await Promise.all([
    getUsersQuery(db).execute({ userIds }),
    findMemberRooms(db, userIds),
  ]);
  const accounts = new Map(
    userRows.map((user): [string, Account] => [user.id, { user, memberRooms: [] }])
  );
  for (const room of allMemberRooms) accounts.get(room.access.userId)?.memberRooms.push(room);
  return userIds.map(userId => accounts.get(userId));
}

async function fetchRecentRows(
  db: Database,
  room: RoomRow,
  cursors: RoomCursor[]
): Promise<ChangedRows | undefined> {
  const position = cursors.find(({ roomId }) => roomId === room.id);
  if (!position || room.rev <= position.cursor) return undefined;
  if (room.rev - position.since > MAX_CHANGES_PER_ROOM) return undefined;
  const rows = await fetchChangedRows(db, { room, since: position.since });
  return rows && estimateBytes(rows) <= MAX_BYTES_PER_ROOM ? rows : undefined;
}

async function listSyncedRooms(
  db: Database,
  { user, memberRooms }: Account,
  cursors: RoomCursor[]
): Promise<SyncedRoom[]> {
  const changedRows = await Promise.all(
    memberRooms.map(({ access }) => fetchRecentRows(db, access.room, cursors))
  );
  const hasAssignmentChanges = changedRows.some(rows => rows?.assignmentIds.length);
  const visibleAssignments = hasAssignmentChanges ? await listAssignments(db, user.id) : [];
  return memberRooms.map(({ access, summary, courseworkVersion }, index) => {
    const rows = changedRows[index];
    const changes = rows && presentChanges(access, rows, visibleAssignments);
    return { room: summary, courseworkVersion, changes };
  });
}

export function createAccountSync(
  db: Database
): (userId: string, cursors: RoomCursor[]) => Promise<SyncResult> {
  const accountLoader = createBatchLoader((userIds: readonly string[]) =>
    readAccounts(db, userIds)
  );
  return async (userId, cursors) => {
    const account = await accountLoader.load(userId);
    if (!account) throw new ApiError('unauthorized');
    return { user: presentUser(account.user), rooms: await listSyncedRooms(db, account, cursors) };
  };
}
