/** Hooks about one message of the current room. */
import { selectUser, useLoadQuery } from '@halaqa/client';
import { findActionRefusal, type Message, type MessageAction } from '@halaqa/contract';
import { useAccount, useAccountSelector } from '../../app/contexts';
import { useAppNavigation } from '../../navigation/routes';
import { useParticipation, useRoomContent, useRoomSelector } from '../rooms/room-gate';

/** Reads a message from the room's cache, and loads it into the cache if it is missing. */
export function useMessage(messageId: string): Message | undefined {
  const { history } = useAccount();
  const message = useRoomContent(content => content.messages.find(({ id }) => id === messageId));
  const loadMessage = (): Promise<boolean> => history.loadMessage(messageId).then(() => true);
  useLoadQuery(
    { cacheKey: `message:${messageId}`, tags: [], load: loadMessage },
    { skip: Boolean(message) }
  );
  return message;
}

/** Returns the function that tells whether the user may perform an action on `message`. */
export function useActionCheck(message: Message): (action: MessageAction) => boolean {
  const participation = useParticipation();
  const userId = useAccountSelector(state => selectUser(state).id);
  const ownerId = useRoomSelector(room => room.ownerId);
  return action => !findActionRefusal(action, message, { ...participation, userId, ownerId });
}

/** Returns the function that leaves the current screen for a message's position in the chat. */
export function useShowInChat(): (message: Message) => void {
  const navigation = useAppNavigation();
  return ({ roomId, seq }) => navigation.popTo('RoomChat', { roomId, seq });
}
