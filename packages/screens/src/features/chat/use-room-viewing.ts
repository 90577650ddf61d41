/** While the chat is on screen, tells the server so and marks its messages as read. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsForeground } from '../../app/connection-triggers';
import { useAccount } from '../../app/contexts';
import { useRoomContent, useRoomId } from '../rooms/room-gate';

export function useRoomViewing(): void {
  const account = useAccount();
  const roomId = useRoomId();
  const isFocused = useIsFocused();
  const isViewing = useIsForeground() && isFocused;
  const latestSeq = useRoomContent(content => content.messages.at(-1)?.seq);

  useEffect(() => {
    if (!isViewing) return undefined;
    account.connection.setViewedRoom(roomId);
    return () => account.connection.setViewedRoom(null);
  }, [account, roomId, isViewing]);

  useEffect(() => {
    if (isViewing && latestSeq !== undefined) account.markRead(roomId, latestSeq);
  }, [account, roomId, isViewing, latestSeq]);
}
