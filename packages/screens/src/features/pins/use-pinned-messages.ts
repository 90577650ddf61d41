import { shallowEqual } from 'react-redux';
import { selectRoomContent } from '@halaqa/client';
import type { Message } from '@halaqa/contract';
import { useAccountSelector } from '../../app/contexts';
import { useRoomId } from '../rooms/room-gate';

/** Oldest first. The cache always holds the pins, however far back they are. */
export function usePinnedMessages(): Message[] {
  const roomId = useRoomId();
  return useAccountSelector(
    state => selectRoomContent(state, roomId)?.messages.filter(message => message.pinned) ?? [],
    shallowEqual
  );
}
