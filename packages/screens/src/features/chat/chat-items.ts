/** Turns the history and the outbox into the rows of the chat. */
import type { MessageEntry } from '@halaqa/client';
import type { Message } from '@halaqa/contract';

/** Messages further apart than this are not grouped under one name. */
const MAX_RUN_GAP_MS = 5 * 60_000;

export type ChatSource =
  { message: Message; entry?: undefined } | { message?: undefined; entry: MessageEntry };

interface ChatItemBase {
  /** The same before and after the server's ack, so the row keeps its state. */
  key: string;
  senderId: string;
  createdAt: string;
  isOwn: boolean;
  startsUnread: boolean;
  isHighlighted: boolean;
}

type UngroupedItem = ChatSource & ChatItemBase;

export type ChatItem = UngroupedItem & { startsDay: boolean; startsRun: boolean };

interface ReaderState {
  userId: string;
  unreadAfterSeq: number;
  highlightedSeq: number | undefined;
}

/** Alerts and system messages span the chat's width and belong to no run. */
export function isBanner({ message }: ChatSource): boolean {
  return message?.state === 'sent' && (message.type === 'alert' || message.type === 'system');
}

function groupItem(item: UngroupedItem, previous: UngroupedItem | undefined): ChatItem {
  if (!previous) return { ...item, startsDay: true, startsRun: true };
  const time = new Date(item.createdAt);
  const previousTime = new Date(previous.createdAt);
  const startsDay = time.toDateString() !== previousTime.toDateString();
  const startsRun =
    startsDay ||
    item.startsUnread ||
    isBanner(previous) ||
    previous.senderId !== item.senderId ||
    time.getTime() - previousTime.getTime() > MAX_RUN_GAP_MS;
  return { ...item, startsDay, startsRun };
}

export function buildChatItems(
  messages: Message[],
  entries: MessageEntry[],
  { userId, unreadAfterSeq, highlightedSeq }: ReaderState
): ChatItem[] {
  const firstUnread = messages.find(
    message => message.seq > unreadAfterSeq && message.senderId !== userId
  );
  const delivered = messages.map(message => ({
    key: `${message.senderId}:${message.clientId}`,
    senderId: message.senderId,
    createdAt: message.createdAt,
    isOwn: message.senderId === userId,
    startsUnread: message === firstUnread,
    isHighlighted: message.seq === highlightedSeq,
    message,
  }));
  const queued = entries
    .map(entry => ({
      key: `${userId}:${entry.clientId}`,
      senderId: userId,
      createdAt: entry.queuedAt,
      isOwn: true,
      startsUnread: false,
      isHighlighted: false,
      entry,
    }))
    // After a lost ack, a message is in the history while its entry is still queued.
    .filter(item => !delivered.some(({ key }) => key === item.key));
  const items: UngroupedItem[] = [...delivered, ...queued];
  return items.map((item, index) => groupItem(item, items[index - 1]));
}

/** Returns the index of the first message at or after `seq`, or else of the last item. */
export function findItemIndex(items: ChatItem[], seq: number): number {
  const index = items.findIndex(({ message }) => message && message.seq >= seq);
  return index < 0 ? items.length - 1 : index;
}
