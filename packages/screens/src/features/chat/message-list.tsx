/** The virtualized list of the complete range around an anchor. It loads more at both ends. */
import { LegendList, type LegendListRef, type ViewToken } from '@legendapp/list/react-native';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { shallowEqual } from 'react-redux';
import { getMessageWindow, selectMessageEntries, selectUser } from '@halaqa/client';
import { useAccount, useAccountSelector } from '../../app/contexts';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { createStyles } from '../../ui';
import { useRoomContent, useRoomId } from '../rooms/room-gate';
import { buildChatItems, findItemIndex, type ChatItem } from './chat-items';
import { EmptyChat } from './empty-chat';
import { JumpToLatest } from './jump-to-latest';
import { MessageRow } from './message-row';
import type { ChatAnchor } from './use-chat-anchor';
import { useHistoryEdge } from './use-history-edge';
import { useReadTracking } from './use-read-tracking';

const ESTIMATED_ROW_HEIGHT = 72;
const HIGHLIGHT_DURATION_MS = 2000;
/** By the viewport's share, because a very long message is never half visible. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 2 };
const VIEW_POSITIONS = { unread: 0, message: 0.3, latest: 1 };

const getItemKey = (item: ChatItem): string => item.key;

/** A text's row is recycled for another text. Any other row has state, and mounts for its item. */
function renderItem({ item }: { item: ChatItem }): ReactNode {
  const { type } = item.message ?? item.entry;
  return <MessageRow key={type === 'text' ? type : item.key} item={item} />;
}

interface MessageListProps {
  anchor: ChatAnchor;
  unreadAfterSeq: number;
  isViewing: boolean;
  onBacklog: () => void;
  onPressLatest: () => void;
}

function useHighlightedSeq(anchor: ChatAnchor): number | undefined {
  const [expiredAnchor, setExpiredAnchor] = useState<ChatAnchor>();
  useEffect(() => {
    if (anchor.kind !== 'message') return undefined;
    const timer = setTimeout(() => setExpiredAnchor(anchor), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [anchor]);
  return anchor.kind === 'message' && anchor !== expiredAnchor ? anchor.seq : undefined;
}

export function MessageList(props: MessageListProps): ReactNode {
  const { anchor, unreadAfterSeq, isViewing, onBacklog, onPressLatest } = props;
  const styles = useStyles();
  const roomId = useRoomId();
  const { history } = useAccount();
  const listRef = useRef<LegendListRef>(null);
  const userId = useAccountSelector(state => selectUser(state).id);
  const entries = useAccountSelector(state => selectMessageEntries(state, roomId));
  const cachedMessages = useRoomContent(content => content.messages);
  const completeRanges = useRoomContent(content => content.completeRanges);
  const highlightedSeq = useHighlightedSeq(anchor);
  const { messages, hasOlder, hasNewer } = useMemo(
    () => getMessageWindow({ messages: cachedMessages, completeRanges }, anchor.seq),
    [cachedMessages, completeRanges, anchor.seq]
  );
  const items = useMemo(
    () =>
      buildChatItems(messages, hasNewer ? [] : entries, { userId, unreadAfterSeq, highlightedSeq }),
    [messages, hasNewer, entries, userId, unreadAfterSeq, highlightedSeq]
  );

  const oldestSeq = messages[0]?.seq ?? 0;
  const newestSeq = messages.at(-1)?.seq ?? 0;
  const older = useHistoryEdge(hasOlder ? () => history.loadBefore(roomId, oldestSeq) : undefined);
  const newer = useHistoryEdge(hasNewer ? () => history.loadAfter(roomId, newestSeq) : undefined);

  // By key, because a pending entry becomes a message without a change in viewability.
  const [lastVisibleKey, setLastVisibleKey] = useState<string>();
  const trackViewableItems = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    const lastToken = viewableItems.at(-1);
    if (lastToken) setLastVisibleKey(lastToken.key);
  }, []);
  const lastVisibleItem = items.find(item => item.key === lastVisibleKey);
  const lastVisibleSeq = lastVisibleItem ? (lastVisibleItem.message?.seq ?? newestSeq) : 0;
  const isAtEnd =
    lastVisibleKey === undefined
      ? anchor.kind === 'latest'
      : !hasNewer && lastVisibleSeq === newestSeq;
  useReadTracking({ lastVisibleSeq, isViewing, isAtEnd, onBacklog });
  // A new message is below the viewport for the moment before the list follows it.
  const wasRecentlyAtEnd = useDebouncedValue(isAtEnd || lastVisibleKey === undefined);
  // Until then, the list would follow a loaded page as if its messages were new.
  const [hasReachedEnd, setHasReachedEnd] = useState(isAtEnd);
  if (isAtEnd && !hasReachedEnd) setHasReachedEnd(true);

  const scrollTarget = {
    index: findItemIndex(items, anchor.seq),
    viewPosition: VIEW_POSITIONS[anchor.kind],
    viewPositionFallback: 'start' as const,
  };
  const [initial] = useState({ anchor, scrollTarget });
  const scrollToAnchor = useEffectEvent(() => {
    if (anchor.kind === 'latest') void listRef.current?.scrollToEnd({ animated: false });
    else void listRef.current?.scrollToIndex({ ...scrollTarget, animated: false });
  });
  useEffect(() => {
    if (anchor !== initial.anchor) scrollToAnchor();
  }, [anchor, initial]);

  if (items.length === 0) return <EmptyChat />;
  const startsAtEnd = initial.anchor.kind === 'latest';
  return (
    <>
      <LegendList
        ref={listRef}
        testID="message-list"
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        itemsAreEqual={shallowEqual}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        recycleItems
        alignItemsAtEnd
        initialScrollAtEnd={startsAtEnd}
        initialScrollIndex={startsAtEnd ? undefined : initial.scrollTarget}
        maintainScrollAtEnd={isViewing && hasReachedEnd}
        maintainVisibleContentPosition
        keyboardShouldPersistTaps="handled"
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={trackViewableItems}
        onStartReached={older.load}
        onEndReached={newer.load}
        ListHeaderComponent={older.indicator}
        ListFooterComponent={newer.indicator}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      {!isAtEnd && !wasRecentlyAtEnd && <JumpToLatest onPress={onPressLatest} />}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flex: 1 },
  content: { paddingBottom: spacing.md },
}));
