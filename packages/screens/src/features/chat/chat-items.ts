/** Turns the history and the outbox into the rows of the chat. */
import type { MessageEntry } from '@halaqa/client';
import type { Message } from '@halaqa/contract';
import { getDayNumber } from '../../i18n/formatters';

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
  const startsDay = getDayNumber(item.createdAt) !== getDayNumber(previous.createdAt);
  const startsRun =
    startsDay ||
    item.startsUnread ||
    isBanner(previous) ||
    previous.senderId !== item.senderId ||
    Date.parse(item.createdAt) - Date.parse(previous.createdAt) > MAX_RUN_GAP_MS;
  return { ...item, startsDay, startsRun };
}

const cachedItems = new WeakMap<Message, { inputs: unknown[]; item: ChatItem }>();

/** Returns the same object for the same inputs, because the list renders each cell whose item is new. */
function getMessageItem(
  message: Message,
  previous: ChatItem | undefined,
  flags: Pick<ChatItem, 'isOwn' | 'startsUnread' | 'isHighlighted'>
): ChatItem {
  const inputs = [previous?.message, flags.isOwn, flags.startsUnread, flags.isHighlighted];
  const cached = cachedItems.get(message);
  if (cached?.inputs.every((input, index) => input === inputs[index])) return cached.item;
  const { senderId, clientId, createdAt } = message;
  const key = `${senderId}:${clientId}`;
  const item = groupItem({ key, senderId, createdAt, message, ...flags }, previous);
  cachedItems.set(message, { inputs, item });
  return item;
}

export function buildChatItems(
  messages: Message[],
  entries: MessageEntry[],
  { userId, unreadAfterSeq, highlightedSeq }: ReaderState
): ChatItem[] {
  const firstUnread = messages.find(
    message => message.seq > unreadAfterSeq && message.senderId !== userId
  );
  const items: ChatItem[] = [];
  for (const message of messages) {
    const flags = {
      isOwn: message.senderId === userId,
      startsUnread: message === firstUnread,
      isHighlighted: message.seq === highlightedSeq,
    };
    items.push(getMessageItem(message, items.at(-1), flags));
  }
  for (const entry of entries) {
    const key = `${userId}:${entry.clientId}`;
    // After a lost ack, a message is in the history while its entry is still queued.
    if (items.some(item => item.key === key)) continue;
    const flags = { isOwn: true, startsUnread: false, isHighlighted: false };
    const item = { key, senderId: userId, createdAt: entry.queuedAt, entry, ...flags };
    items.push(groupItem(item, items.at(-1)));
  }
  return items;
}

/** Returns the index of the first message at or after `seq`, or else of the last item. */
export function findItemIndex(items: ChatItem[], seq: number): number {
  const index = items.findIndex(({ message }) => message && message.seq >= seq);
  return index < 0 ? items.length - 1 : index;
}
