/** Reads the rows that changed in rooms, whoever the reader is, in three queries at most. */
import { and, asc, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { bindArray, definePreparedQuery, type Executor } from '../../db/database';
import { users } from '../accounts/tables';
import { assignments } from '../assignments/tables';
import { MEMBER_RECORD_COLUMNS, type MemberRecord } from '../members/member-views';
import { memberships } from '../members/tables';
import { addressMessage, selectMessages, type AddressedMessage } from '../messages/message-queries';
import { messages } from '../messages/tables';
import type { RoomRow } from '../rooms/tables';

const MESSAGES_PER_PAGE = 200;

/** The counter values after `since`, up to `room.rev`. */
export interface ChangeRange {
  room: RoomRow;
  since: number;
}

export interface ChangedRows {
  /** The counter value up to which the rows are complete. */
  rev: number;
  more: boolean;
  messages: AddressedMessage[];
  members: MemberRecord[];
  assignmentIds: string[];
}

const ROOM_IDS = bindArray('roomIds', 'uuid');
const RANGES = sql`unnest(${ROOM_IDS}, ${bindArray('sinceRevs', 'integer')}) range(room_id, since)`;

function matchRanges({ roomId, rev }: { roomId: Column; rev: Column }): SQL | undefined {
  return and(
    sql`${roomId} = any(${ROOM_IDS})`,
    sql`exists (select from ${RANGES} where range.room_id = ${roomId} and range.since < ${rev})`
  );
}

const getMessageQuery = definePreparedQuery('changed_messages', executor =>
  selectMessages(
    executor,
    sql`${messages.id} = any(array(
      select page.id from ${RANGES}, lateral (
        select id from ${messages} where room_id = range.room_id and rev > range.since
        order by rev limit ${sql.raw(String(MESSAGES_PER_PAGE + 1))}) page))`,
    { orderBy: asc(messages.rev) }
  )
);

const getMemberQuery = definePreparedQuery('changed_members', executor =>
  executor
    .select({ ...MEMBER_RECORD_COLUMNS, roomId: memberships.roomId, rev: memberships.rev })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(matchRanges(memberships))
    .orderBy(memberships.rev)
);

const getAssignmentQuery = definePreparedQuery('changed_assignments', executor =>
  executor
    .select({ id: assignments.id, roomId: assignments.roomId, rev: assignments.rev })
    .from(assignments)
    .where(matchRanges(assignments))
    .orderBy(assignments.rev)
);

interface Revision {
  roomId: string;
  rev: number;
}

/** The rows of all requested ranges, ordered by `rev`. They may be newer than a range's room. */
interface QueriedRows {
  messages: AddressedMessage[];
  members: (MemberRecord & Revision)[];
  assignments: ({ id: string } & Revision)[];
}

function isAfterStart({ room, since }: ChangeRange, { roomId, rev }: Revision): boolean {
  return roomId === room.id && rev > since;
}

/** No two rows share a counter value, so messages that take every value are all that changed. */
function isFilledByMessages(range: ChangeRange, candidates: AddressedMessage[]): boolean {
  const inRange = candidates.filter(
    ({ message }) => isAfterStart(range, message) && message.rev <= range.room.rev
  );
  return inRange.length === range.room.rev - range.since;
}

function toQueryValues(ranges: ChangeRange[]): Record<string, unknown> {
  return {
    roomIds: ranges.map(({ room }) => room.id),
    sinceRevs: ranges.map(({ since }) => since),
  };
}

async function queryRows(executor: Executor, ranges: ChangeRange[]): Promise<QueriedRows> {
  const records = await getMessageQuery(executor).execute(toQueryValues(ranges));
  const changedMessages = records.map(row => addressMessage(row.messages, row.attachments));
  const unfilledRanges = ranges.filter(range => !isFilledByMessages(range, changedMessages));
  if (unfilledRanges.length === 0) {
    return { messages: changedMessages, members: [], assignments: [] };
  }
  const values = toQueryValues(unfilledRanges);
  return {
    messages: changedMessages,
    members: await getMemberQuery(executor).execute(values),
    assignments: await getAssignmentQuery(executor).execute(values),
  };
}

function pickPage(rows: QueriedRows, range: ChangeRange): ChangedRows | undefined {
  const roomMessages = rows.messages.filter(({ message }) => isAfterStart(range, message));
  const roomMembers = rows.members.filter(row => isAfterStart(range, row));
  const roomAssignments = rows.assignments.filter(row => isAfterStart(range, row));

  // A row that was edited after `range.room` was read may have had a `rev` inside the range.
  const editedMessages = roomMessages.map(item => item.message).filter(row => row.seq !== row.rev);
  const editedRows = [...editedMessages, ...roomMembers, ...roomAssignments];
  if (editedRows.some(row => row.rev > range.room.rev)) return undefined;

  const inRange = roomMessages.filter(({ message }) => message.rev <= range.room.rev);
  const firstOfNextPage = inRange[MESSAGES_PER_PAGE]?.message;
  const rev = firstOfNextPage ? firstOfNextPage.rev - 1 : range.room.rev;
  // Newer messages used up the query's limit, so it may have cut off such an edit.
  if (!firstOfNextPage && roomMessages.length > MESSAGES_PER_PAGE) return undefined;
  return {
    rev,
    more: firstOfNextPage !== undefined,
    messages: inRange.slice(0, MESSAGES_PER_PAGE),
    members: roomMembers.filter(row => row.rev <= rev),
    assignmentIds: roomAssignments.filter(row => row.rev <= rev).map(row => row.id),
  };
}

/**
 * Returns the first page of each range, or undefined for a range whose rows were edited after its
 * `room` was read. That cannot happen if `executor` is the snapshot that `room` was read in.
 */
export async function readChangedRows(
  executor: Executor,
  ranges: readonly ChangeRange[]
): Promise<(ChangedRows | undefined)[]> {
  const rows = await queryRows(executor, [...ranges]);
  return ranges.map(range => pickPage(rows, range));
}
