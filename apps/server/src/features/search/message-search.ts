/** Searches a room's messages and lists its files, newest first. A cursor is a `seq`. */
import { and, desc, gte, inArray, isNotNull, lt, sql } from 'drizzle-orm';
import {
  foldForSearch,
  type Message,
  type MessagePage,
  type MessageSearchQuery,
  type MessageType,
  type SharedFileKind,
  type SharedFilesQuery,
} from '@halaqa/contract';
import { containsSearchText, type Executor } from '../../db/database';
import { findMessages, isVisibleTo, matchReadableMessages } from '../messages/message-queries';
import { messages } from '../messages/tables';
import type { RoomAccess } from '../rooms/room-access';

const PAGE_SIZE = 30;
/** How many `seq` values are scanned in order before the trigram index takes over. */
const RECENT_SEQ_COUNT = 4000;
/** pg_trgm cannot narrow a search without three consecutive letters or digits. */
const TRIGRAM_PATTERN = /[\p{L}\p{N}]{3}/u;

const MESSAGE_TYPES_BY_KIND: Record<SharedFileKind, MessageType[]> = {
  documents: ['file'],
  photos: ['image', 'gif'],
  audio: ['voice', 'audio'],
};

/** `matches` holds up to `PAGE_SIZE + 1` messages; the extra one shows that more follow. */
function buildPage(matches: Message[]): MessagePage {
  const items = matches.slice(0, PAGE_SIZE);
  return { items, nextCursor: matches.length > PAGE_SIZE ? String(items.at(-1)?.seq) : null };
}

/**
 * A common word fills the page from the recent messages, where the trigram index would return most
 * of the room. A word that does not is rare enough for the index.
 */
export async function searchMessages(
  executor: Executor,
  access: RoomAccess,
  { q, cursor = access.room.rev + 1 }: MessageSearchQuery
): Promise<MessagePage> {
  const foldedQuery = foldForSearch(q);
  if (foldedQuery === '') return buildPage([]);
  const hasWords = and(
    ...foldedQuery.split(' ').map(word => containsSearchText(messages.searchText, word))
  );
  const boundarySeq = TRIGRAM_PATTERN.test(foldedQuery) ? cursor - RECENT_SEQ_COUNT : 0;
  const recent = await findMessages(
    executor,
    and(
      matchReadableMessages(access),
      hasWords,
      gte(messages.seq, boundarySeq),
      lt(messages.seq, cursor)
    ),
    { orderBy: desc(messages.seq), limit: PAGE_SIZE + 1 }
  );
  if (recent.length > PAGE_SIZE || boundarySeq <= 0) return buildPage(recent);

  const isOlderMatch = and(
    // In this form the trigram index itself excludes the other rooms.
    sql`array[${messages.roomId}] @> array[${access.room.id}::uuid]`,
    isVisibleTo(access.userId),
    hasWords,
    lt(messages.seq, boundarySeq)
  );
  const older = await findMessages(executor, isOlderMatch, {
    // Ordering by an expression keeps the planner from walking the whole room in `seq` order.
    orderBy: desc(sql`${messages.seq} + 0`),
    limit: PAGE_SIZE + 1 - recent.length,
  });
  return buildPage([...recent, ...older]);
}

export async function listSharedFiles(
  executor: Executor,
  access: RoomAccess,
  { kind, cursor }: SharedFilesQuery
): Promise<MessagePage> {
  const condition = and(
    matchReadableMessages(access),
    isNotNull(messages.attachmentId),
    kind && inArray(messages.type, MESSAGE_TYPES_BY_KIND[kind]),
    cursor === undefined ? undefined : lt(messages.seq, cursor)
  );
  return buildPage(
    await findMessages(executor, condition, { orderBy: desc(messages.seq), limit: PAGE_SIZE + 1 })
  );
}
