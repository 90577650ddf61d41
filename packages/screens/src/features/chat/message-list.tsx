/** The virtualized chat history, which loads older pages as the reader scrolls up. */
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { getMessageWindow, selectMessageEntries, selectUser } from '@halaqa/client';
import { useAccount, useAccountSelector } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { createStyles, LoadingState } from '../../ui';
import { useRoomContent, useRoomId } from '../rooms/room-gate';
import { buildChatItems, type ChatItem } from './chat-items';
import { EmptyChat } from './empty-chat';
import { MessageRow } from './message-row';

const ESTIMATED_ROW_HEIGHT = 84;

const getItemKey = (item: ChatItem): string => item.key;
const renderItem = ({ item }: { item: ChatItem }): ReactNode => <MessageRow item={item} />;

export function MessageList(): ReactNode {
  const styles = useStyles();
  const roomId = useRoomId();
  const { history } = useAccount();
  const listRef = useRef<LegendListRef>(null);
  const userId = useAccountSelector(state => selectUser(state).id);
  const entries = useAccountSelector(state => selectMessageEntries(state, roomId));
  const messages = useRoomContent(content => content.messages);
  const completeRanges = useRoomContent(content => content.completeRanges);
  const window = useMemo(
    () => getMessageWindow({ messages, completeRanges }),
    [messages, completeRanges]
  );
  const items = useMemo(
    () => buildChatItems(window.messages, entries, userId),
    [window, entries, userId]
  );

  const loadOlder = useAction(async () => {
    const [oldest] = window.messages;
    if (window.hasOlder && oldest) await history.loadBefore(roomId, oldest.seq);
  });

  const lastQueuedId = entries.at(-1)?.clientId;
  useEffect(() => {
    if (lastQueuedId) void listRef.current?.scrollToEnd({ animated: false });
  }, [lastQueuedId]);

  if (items.length === 0) return <EmptyChat />;
  return (
    <LegendList
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      itemsAreEqual={shallowEqual}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems={false}
      alignItemsAtEnd
      initialScrollAtEnd
      maintainScrollAtEnd
      maintainVisibleContentPosition
      onStartReached={() => loadOlder.run()}
      ListHeaderComponent={window.hasOlder ? LoadingState : null}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flex: 1 },
  content: { paddingBottom: spacing.md },
}));
