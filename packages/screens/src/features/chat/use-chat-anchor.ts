/** Which part of the history the chat shows, and the loading that moving it needs. */
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  findCompleteRange,
  LATEST_SEQ,
  selectConnectionStatus,
  selectRoom,
  selectRoomContent,
} from '@halaqa/client';
import { ApiError } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { translateError } from '../../i18n/error-texts';
import { useToast } from '../../ui';
import { useRoomId } from '../rooms/room-gate';

export interface ChatAnchor {
  seq: number;
  kind: 'latest' | 'unread' | 'message';
  /** Changes when the list must mount again, because it cannot scroll to `seq`. */
  listKey: number;
}

interface ChatAnchorControls {
  /** Null until the first move has finished. */
  anchor: ChatAnchor | null;
  isLoading: boolean;
  /** The "new messages" line precedes the first message from others after this `seq`. */
  unreadAfterSeq: number;
  showMessage: (seq: number) => void;
  /** Shows the latest message if none is unread. */
  showFirstUnread: () => void;
  showLatest: () => void;
}

export function useChatAnchor(): ChatAnchorControls {
  const { t } = useTranslation();
  const showToast = useToast();
  const roomId = useRoomId();
  const { store, history } = useAccount();
  const [anchor, setAnchor] = useState<ChatAnchor | null>(null);
  const [isLoading, setIsLoading] = useState(false);
  const [unreadAfterSeq, setUnreadAfterSeq] = useState(LATEST_SEQ);
  const lastMoveId = useRef(0);

  const moveAnchor = useCallback(
    async (requestedSeq: number, kind: ChatAnchor['kind']) => {
      const moveId = ++lastMoveId.current;
      const findRange = (seq: number): ReturnType<typeof findCompleteRange> => {
        const content = selectRoomContent(store.getState(), roomId);
        return content ? findCompleteRange(content, seq) : undefined;
      };
      const isCached = findRange(requestedSeq) !== undefined;
      try {
        if (!isCached) {
          const isOffline = selectConnectionStatus(store.getState()) === 'offline';
          if (isOffline) throw new ApiError('unavailable');
          setIsLoading(true);
          await history.loadAround(roomId, requestedSeq);
        }
        if (moveId !== lastMoveId.current) return;
        const range = isCached && kind !== 'unread' ? findRange(requestedSeq) : undefined;
        setAnchor(current => {
          const canScroll =
            current && range && range.fromSeq <= current.seq && current.seq <= range.toSeq;
          return { seq: requestedSeq, kind, listKey: canScroll ? current.listKey : moveId };
        });
      } catch (error) {
        if (kind === 'message') showToast({ text: translateError(t, error), tone: 'danger' });
        // What is cached stays readable, from its start so that none of it is skipped.
        const seq = findRange(LATEST_SEQ)?.fromSeq ?? 0;
        setAnchor(current => current ?? { seq, kind: 'unread', listKey: moveId });
      } finally {
        if (moveId === lastMoveId.current) setIsLoading(false);
      }
    },
    [history, roomId, showToast, store, t]
  );

  const showLatest = (): void => void moveAnchor(LATEST_SEQ, 'latest');

  function showFirstUnread(): void {
    const room = selectRoom(store.getState(), roomId);
    if (!room?.unreadCount) return showLatest();
    setUnreadAfterSeq(room.lastReadSeq);
    void moveAnchor(room.lastReadSeq + 1, 'unread');
  }

  const showMessage = (seq: number): void => void moveAnchor(seq, 'message');
  return { anchor, isLoading, unreadAfterSeq, showMessage, showFirstUnread, showLatest };
}
