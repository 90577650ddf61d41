import { usePreferences } from '../../app/contexts';
import { useRoomSelector } from '../rooms/room-gate';
import { buildInvitationUrl } from './invitation-url';

/** The current room's link, for its owner. A closed room's link changes with its code. */
export function useInvitationUrl(): string {
  const invitationKey = useRoomSelector(room => room.joinCode ?? room.id);
  return buildInvitationUrl(usePreferences().serverUrl, invitationKey);
}
