import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { roomEndpoints } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useClientId } from '../../hooks/use-client-id';
import { useAppNavigation } from '../../navigation/routes';
import { Screen } from '../../ui';
import { RoomFromCourse } from '../moodle/course-rows';
import { RoomForm, type RoomValues } from './room-form';

const NEW_ROOM: RoomValues = { title: '', description: '', visibility: 'closed', courseLink: '' };

export function CreateRoomScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { api, rooms } = useAccount();
  const { getClientId } = useClientId();

  async function createRoom(values: RoomValues): Promise<void> {
    const body = { ...values, clientId: getClientId(values) };
    const room = await api.call(roomEndpoints.createRoom, { body });
    rooms.receiveRoom(room);
    navigation.replace('RoomChat', { roomId: room.id });
  }

  return (
    <Screen title={t('rooms.newRoom')}>
      <RoomForm
        header={<RoomFromCourse />}
        defaultValues={NEW_ROOM}
        submitLabel={t('rooms.create')}
        onSubmit={createRoom}
      />
    </Screen>
  );
}
