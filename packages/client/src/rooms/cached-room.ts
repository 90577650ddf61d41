/** What the device knows of one room, and the pure functions that bring it up to date. */
import * as z from 'zod';
import {
  AssignmentSchema,
  MemberSchema,
  RoomSummarySchema,
  type Assignment,
  type Member,
  type Message,
  type RoomChanges,
  type RoomDetails,
  type RoomSummary,
} from '@halaqa/contract';
import {
  findCompleteRange,
  LATEST_SEQ,
  mergeMessages,
  MessageHistorySchema,
} from './message-history';

export type { RoomSummary };

export interface ChangePage extends Omit<RoomChanges, 'room'> {
  room: RoomSummary;
}

const RoomContentSchema = MessageHistorySchema.extend({
  /** Every change up to this `rev` has been applied. */
  cursor: z.number(),
  membersById: z.record(z.string(), MemberSchema),
  assignments: z.array(AssignmentSchema),
});
export type RoomContent = z.infer<typeof RoomContentSchema>;

export const CachedRoomSchema = z.object({
  /** Valid as of `summary.rev`, which may be ahead of `content.cursor`. */
  summary: RoomSummarySchema,
  content: RoomContentSchema.nullable(),
});
export type CachedRoom = z.infer<typeof CachedRoomSchema>;

export type RoomEvent = { roomId: string; rev: number } & (
  | { kind: 'message'; message: Message }
  | { kind: 'member'; member: Member }
  | { kind: 'details'; details: RoomDetails }
);

function hasUnloadedAfter({ content }: CachedRoom, seq: number): boolean {
  return seq + 1 < (content?.completeRanges.at(-1)?.fromSeq ?? 0);
}

/** Advances the read position where a recount would miss the messages that are not loaded. */
function subtractReadMessages(room: CachedRoom, seq: number, userId: string): CachedRoom {
  const { summary, content } = room;
  const read = content?.messages.filter(
    message =>
      message.state === 'sent' &&
      message.seq <= seq &&
      isAfterReadPosition(summary, message, userId)
  );
  // The server's count is capped, so the difference can reach 0 while messages remain unread.
  const unreadCount = Math.max(
    Math.min(summary.unreadCount, 1),
    summary.unreadCount - (read?.length ?? 0)
  );
  return { ...room, summary: { ...summary, lastReadSeq: seq, unreadCount } };
}

function isAfterReadPosition(summary: RoomSummary, message: Message, userId: string): boolean {
  return message.seq > summary.lastReadSeq && message.senderId !== userId;
}

function countHeldUnread({ summary, content }: CachedRoom, userId: string): CachedRoom {
  const unread = content?.messages.filter(
    message =>
      message.state === 'sent' &&
      message.seq <= summary.rev &&
      isAfterReadPosition(summary, message, userId)
  );
  return { content, summary: { ...summary, unreadCount: unread?.length ?? 0 } };
}

/** Moves the read position forward and recounts the unread messages that the device holds. */
export function advanceReadPosition(room: CachedRoom, seq: number, userId: string): CachedRoom {
  if (seq <= room.summary.lastReadSeq) return room;
  if (hasUnloadedAfter(room, seq)) return subtractReadMessages(room, seq, userId);
  return countHeldUnread({ ...room, summary: { ...room.summary, lastReadSeq: seq } }, userId);
}

/** Corrects a count made while the content was behind, once every unread message is held. */
export function recountUnread(room: CachedRoom, userId: string): CachedRoom {
  const { summary, content } = room;
  const holdsAllUnread =
    content &&
    content.cursor >= summary.rev &&
    findCompleteRange(content, summary.lastReadSeq + 1)?.toSeq === LATEST_SEQ;
  return holdsAllUnread ? countHeldUnread(room, userId) : room;
}

/** Takes a room as the server returned it, unless the device already knows a later state. */
export function applySummary(
  room: CachedRoom | undefined,
  incoming: RoomSummary,
  userId: string
): CachedRoom {
  const summary = RoomSummarySchema.parse(incoming);
  if (!room) return { summary, content: null };
  if (summary.rev < room.summary.rev) return room;
  return advanceReadPosition({ ...room, summary }, room.summary.lastReadSeq, userId);
}

/** An equal `rev` replaces too, because a suspension does not change a member's `rev`. */
export function mergeMembers(
  membersById: RoomContent['membersById'],
  incoming: readonly Member[]
): RoomContent['membersById'] {
  const current = incoming.filter(member => member.rev >= (membersById[member.userId]?.rev ?? 0));
  if (current.length === 0) return membersById;
  return { ...membersById, ...Object.fromEntries(current.map(member => [member.userId, member])) };
}

function compareAssignments(first: Assignment, second: Assignment): number {
  return (
    Date.parse(first.deadline) - Date.parse(second.deadline) || (first.id < second.id ? -1 : 1)
  );
}

/** Keeps the assignments ordered by deadline. */
export function mergeAssignments(assignments: Assignment[], incoming: Assignment[]): Assignment[] {
  if (incoming.length === 0) return assignments;
  const byId = new Map(assignments.map(assignment => [assignment.id, assignment]));
  for (const assignment of incoming) {
    if (assignment.rev >= (byId.get(assignment.id)?.rev ?? 0)) byId.set(assignment.id, assignment);
  }
  return [...byId.values()].sort(compareAssignments);
}

export function applyChanges(content: RoomContent, changes: ChangePage): RoomContent {
  return {
    ...content,
    cursor: Math.max(content.cursor, changes.rev),
    messages: mergeMessages(content.messages, changes.messages),
    membersById: mergeMembers(content.membersById, changes.members),
    assignments: mergeAssignments(content.assignments, changes.assignments).filter(
      assignment => !changes.removedAssignmentIds.includes(assignment.id)
    ),
  };
}

function applyMessageToSummary(
  summary: RoomSummary,
  message: Message,
  userId: string
): RoomSummary {
  const unreadStep = isAfterReadPosition(summary, message, userId) ? 1 : 0;
  if (message.state === 'deleted') {
    return { ...summary, unreadCount: Math.max(0, summary.unreadCount - unreadStep) };
  }
  const isNew = message.rev === message.seq;
  if (!isNew) return summary;
  const unreadCount = summary.unreadCount + unreadStep;
  return { ...summary, unreadCount, lastMessageAt: message.createdAt };
}

function applyEventToSummary(summary: RoomSummary, event: RoomEvent, userId: string): RoomSummary {
  const isOwnMembership = event.kind === 'member' && event.member.userId === userId;
  const current = isOwnMembership ? { ...summary, myStatus: event.member.status } : summary;
  if (event.rev <= summary.rev) return current;

  const advanced = { ...current, rev: event.rev };
  if (event.kind === 'message') return applyMessageToSummary(advanced, event.message, userId);
  if (event.kind === 'details') return { ...advanced, ...event.details };
  return event.member.isOwner ? { ...advanced, ownerAlias: event.member.alias } : advanced;
}

/** `event.rev` must be at most one past the cursor. Applying an event twice is harmless. */
export function applyEvent(room: CachedRoom, event: RoomEvent, userId: string): CachedRoom {
  if (!room.content) return room;
  const content = { ...room.content, cursor: Math.max(room.content.cursor, event.rev) };
  if (event.kind === 'message') content.messages = mergeMessages(content.messages, [event.message]);
  if (event.kind === 'member')
    content.membersById = mergeMembers(content.membersById, [event.member]);
  const updated = { summary: applyEventToSummary(room.summary, event, userId), content };
  return room.content.cursor < room.summary.rev ? recountUnread(updated, userId) : updated;
}
