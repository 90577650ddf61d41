/** Decides where the message list stands: on opening, on a jump, and after the user sends. */
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectMessageEntries } from '@halaqa/client';
import { useAccountSelector } from '../../app/contexts';
import { useAppNavigation } from '../../navigation/routes';
import { Column, LoadingState } from '../../ui';
import { useRoomId } from '../rooms/room-gate';
import { MessageList } from './message-list';
import { useChatAnchor } from './use-chat-anchor';
import { useRoomViewing } from './use-room-viewing';

/** `targetSeq` is the route's `seq` parameter, which is cleared once the jump has started. */
export function ChatHistory({ targetSeq }: { targetSeq: number | undefined }): ReactNode {
  const navigation = useAppNavigation();
  const roomId = useRoomId();
  const isViewing = useRoomViewing();
  const { anchor, isLoading, unreadAfterSeq, ...moves } = useChatAnchor();

  const handleTarget = useEffectEvent((seq: number | undefined) => {
    if (seq !== undefined) moves.showMessage(seq);
    else if (!anchor && !isLoading) moves.showFirstUnread();
  });
  useLayoutEffect(() => handleTarget(targetSeq), [targetSeq]);
  useEffect(() => {
    if (targetSeq !== undefined) navigation.setParams({ seq: undefined });
  }, [navigation, targetSeq]);

  const queuePosition = useAccountSelector(
    state => selectMessageEntries(state, roomId).at(-1)?.position ?? 0
  );
  const previousQueuePosition = useRef(queuePosition);
  const showLatest = useEffectEvent(moves.showLatest);
  useEffect(() => {
    if (queuePosition > previousQueuePosition.current) showLatest();
    previousQueuePosition.current = queuePosition;
  }, [queuePosition]);

  return (
    <Column fill>
      {anchor && (
        <MessageList
          key={anchor.listKey}
          anchor={anchor}
          unreadAfterSeq={unreadAfterSeq}
          isViewing={isViewing && !isLoading}
          onBacklog={moves.showFirstUnread}
          onPressLatest={moves.showLatest}
        />
      )}
      {isLoading && (
        <View style={[StyleSheet.absoluteFill, styles.passThrough]}>
          <LoadingState />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'none' } });
