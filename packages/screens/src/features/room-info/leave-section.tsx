import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { memberEndpoints } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAppNavigation } from '../../navigation/routes';
import { ConfirmSheet, ListRow, Section } from '../../ui';
import { useParticipation, useRoomId, useRoomSelector } from '../rooms/room-gate';

export function LeaveSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { api, rooms } = useAccount();
  const roomId = useRoomId();
  const roomState = useRoomSelector(room => (room.archived ? 'archived' : room.visibility));
  const [isConfirming, setIsConfirming] = useState(false);
  if (useParticipation().isOwner) return null;

  async function leaveRoom(): Promise<void> {
    await api.call(memberEndpoints.leaveRoom, { params: { roomId } });
    navigation.popTo('Home', { screen: 'Rooms' });
    rooms.dropRoom(roomId, 'not_found');
  }

  return (
    <>
      <Section>
        <ListRow
          isDestructive
          icon={DoorOpen}
          title={t('rooms.leaving.label')}
          onPress={() => setIsConfirming(true)}
        />
      </Section>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('rooms.leaving.title')}
          message={t(`rooms.leaving.${roomState}`)}
          confirmLabel={t('rooms.leaving.label')}
          onConfirm={leaveRoom}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
