/** Searches a room's messages and lists its files, newest first. A cursor is a `seq`. */
import { and, desc, gte, inArray, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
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
import { findMessages, matchReadableMessages } from '../messages/message-queries';
import { messages } from '../messages/tables';
import type { RoomAccess } from '../rooms/room-access';
import { countIndexedBlocks, listCandidateSeqs } from './search-index';
import { BLOCK_SIZE } from './tables';

const PAGE_SIZE = 30;
/** How many `seq` values are scanned in order even if the index covers them. */
const RECENT_SEQ_COUNT = 1000;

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

/** Matches the first `limit` of the room's `seqs` that meet `condition`, and reads no later one. */
function matchFirstCandidates(condition: SQL | undefined, seqs: number[], limit: number): SQL {
  // The inner limit keeps the planner from replacing the lookups by a scan of the room.
  return sql`${messages.id} = any(array(
    select match.id
    from unnest(${sql.param(seqs)}::int[]) with ordinality candidate(seq), lateral (
      select ${messages.id} from ${messages}
      where ${messages.seq} = candidate.seq and ${condition} limit 1) match
    order by ordinality limit ${limit}))`;
}

/**
 * Scans the recent and the unindexed messages, which fills the page for a common word. A word that
 * does not fill it is rare enough for the index.
 */
export async function searchMessages(
  executor: Executor,
  access: RoomAccess,
  { q, cursor = access.room.rev + 1 }: MessageSearchQuery
): Promise<MessagePage> {
  const foldedQuery = foldForSearch(q);
  if (foldedQuery === '') return buildPage([]);
  const words = foldedQuery.split(' ');
  const isMatch = and(
    matchReadableMessages(access),
    ...words.map(word => containsSearchText(messages.searchText, word))
  );
  const firstUnindexedSeq = (await countIndexedBlocks(executor, access.room.id)) * BLOCK_SIZE;
  const boundarySeq = Math.min(firstUnindexedSeq, cursor - RECENT_SEQ_COUNT);
  const recent = await findMessages(
    executor,
    and(isMatch, gte(messages.seq, boundarySeq), lt(messages.seq, cursor)),
    { orderBy: desc(messages.seq), limit: PAGE_SIZE + 1 }
  );
  if (recent.length > PAGE_SIZE || boundarySeq <= 0) return buildPage(recent);

  const candidateSeqs = await listCandidateSeqs(executor, access.room.id, words, boundarySeq);
  const older = await findMessages(
    executor,
    matchFirstCandidates(isMatch, candidateSeqs, PAGE_SIZE + 1 - recent.length),
    { orderBy: desc(messages.seq) }
  );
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
