/** A room's known messages, and which stretches of them are complete. */
import * as z from 'zod';
import { MessageSchema, type Message } from '@halaqa/contract';

/** The upper bound of the range that reaches the present. */
export const LATEST_SEQ = Number.MAX_SAFE_INTEGER;

const SeqRangeSchema = z.object({ fromSeq: z.number(), toSeq: z.number() });
/** Both bounds are inclusive. */
export type SeqRange = z.infer<typeof SeqRangeSchema>;

export const MessageHistorySchema = z.object({
  /** Ordered by `seq`. May hold messages outside every complete range, such as old pins. */
  messages: z.array(MessageSchema),
  /** Ordered and disjoint. The last one ends at `LATEST_SEQ`. */
  completeRanges: z.array(SeqRangeSchema),
});
export type MessageHistory = z.infer<typeof MessageHistorySchema>;

/** Returns the index of the first message whose `seq` is at least `seq`. */
export function findSeqIndex(messages: readonly Message[], seq: number): number {
  let low = 0;
  let high = messages.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((messages[middle]?.seq ?? seq) < seq) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Only a higher `rev` replaces a message. Returns `messages` itself if nothing changed. */
export function mergeMessages(messages: Message[], incoming: readonly Message[]): Message[] {
  let merged = messages;
  for (const message of incoming) {
    const index = findSeqIndex(merged, message.seq);
    const existing = merged[index]?.seq === message.seq ? merged[index] : undefined;
    if (existing && existing.rev >= message.rev) continue;
    if (merged === messages) merged = [...messages];
    merged.splice(index, existing ? 1 : 0, message);
  }
  return merged;
}

export function addCompleteRange(ranges: readonly SeqRange[], added: SeqRange): SeqRange[] {
  const before = ranges.filter(range => range.toSeq < added.fromSeq - 1);
  const after = ranges.filter(range => range.fromSeq - 1 > added.toSeq);
  const touching = [added, ...ranges.slice(before.length, ranges.length - after.length)];
  const union = {
    fromSeq: Math.min(...touching.map(range => range.fromSeq)),
    toSeq: Math.max(...touching.map(range => range.toSeq)),
  };
  return [...before, union, ...after];
}

export function findCompleteRange(history: MessageHistory, seq: number): SeqRange | undefined {
  return history.completeRanges.find(range => range.fromSeq <= seq && seq <= range.toSeq);
}

export function sliceRange(messages: readonly Message[], range: SeqRange): Message[] {
  return messages.slice(
    findSeqIndex(messages, range.fromSeq),
    findSeqIndex(messages, range.toSeq + 1)
  );
}

/** Keeps the pins and at most the newest `count` messages of the range that reaches the present. */
export function trimHistory(history: MessageHistory, count: number): MessageHistory {
  const { messages, completeRanges } = history;
  const oldestKept = messages.length > count ? messages[messages.length - count] : undefined;
  const fromSeq = Math.max(completeRanges.at(-1)?.fromSeq ?? 0, oldestKept?.seq ?? 0);
  return {
    messages: messages.filter(message => message.seq >= fromSeq || message.pinned),
    completeRanges: [{ fromSeq, toSeq: LATEST_SEQ }],
  };
}
