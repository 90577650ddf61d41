/** Counts as read only what has been scrolled into view. */
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useAccount } from '../../app/contexts';
import { useRoomId, useRoomSelector } from '../rooms/room-gate';

/** About a screenful. Following the end past this many at once would skip some of them unseen. */
const MIN_BACKLOG_COUNT = 8;

interface ReadTrackingOptions {
  lastVisibleSeq: number;
  isViewing: boolean;
  /** Called when a reader who was at the end receives many messages at once, as in a catch-up. */
  onBacklog: () => void;
  isAtEnd: boolean;
}

export function useReadTracking(options: ReadTrackingOptions): void {
  const { lastVisibleSeq, isViewing, isAtEnd } = options;
  const account = useAccount();
  const roomId = useRoomId();
  const unreadCount = useRoomSelector(room => room.unreadCount);
  const lastViewed = useRef({ unreadCount, isAtEnd });
  const onBacklog = useEffectEvent(options.onBacklog);

  useLayoutEffect(() => {
    if (!isViewing) return;
    const previous = lastViewed.current;
    lastViewed.current = { unreadCount, isAtEnd };
    if (previous.isAtEnd && unreadCount - previous.unreadCount >= MIN_BACKLOG_COUNT) onBacklog();
  }, [isViewing, unreadCount, isAtEnd]);

  useEffect(() => {
    if (isViewing) account.markRead(roomId, lastVisibleSeq);
  }, [account, roomId, isViewing, lastVisibleSeq]);
}
