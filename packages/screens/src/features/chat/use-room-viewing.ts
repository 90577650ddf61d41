import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsForeground } from '../../app/connection-triggers';
import { useAccount } from '../../app/contexts';
import { useRoomId } from '../rooms/room-gate';

/** Returns whether the chat is on screen, and tells the server while it is. */
export function useRoomViewing(): boolean {
  const account = useAccount();
  const roomId = useRoomId();
  const isFocused = useIsFocused();
  const isViewing = useIsForeground() && isFocused;

  useEffect(() => {
    if (!isViewing) return undefined;
    account.connection.setViewedRoom(roomId);
    return () => account.connection.setViewedRoom(null);
  }, [account, roomId, isViewing]);

  return isViewing;
}
