import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Info from 'lucide-react-native/icons/info';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCurrentMember } from '@halaqa/contract';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { IconButton, Screen } from '../../ui';
import { Composer } from '../composer/composer';
import { RoomGate, useRoomContent, useRoomId, useRoomSelector } from '../rooms/room-gate';
import { MessageList } from './message-list';
import { useRoomViewing } from './use-room-viewing';

function useMemberCount(): number {
  const membersById = useRoomContent(content => content.membersById);
  return useMemo(
    () => Object.values(membersById).filter(member => isCurrentMember(member.status)).length,
    [membersById]
  );
}

function RoomChat(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const roomId = useRoomId();
  const title = useRoomSelector(room => room.title);
  const memberCount = useMemberCount();
  useRoomViewing();
  const openInfo = (): void => navigation.navigate('RoomInfo', { roomId });
  return (
    <Screen
      title={title}
      subtitle={t('members.count', { count: memberCount })}
      onPressTitle={openInfo}
      actions={
        <>
          <IconButton
            icon={ClipboardList}
            label={t('assignments.title')}
            onPress={() => navigation.navigate('Assignments', { roomId })}
          />
          <IconButton icon={Info} label={t('rooms.info')} onPress={openInfo} />
        </>
      }
    >
      <MessageList />
      <Composer />
    </Screen>
  );
}

export function RoomChatScreen({ route }: RouteProps<'RoomChat'>): ReactNode {
  return (
    <RoomGate roomId={route.params.roomId}>
      <RoomChat />
    </RoomGate>
  );
}
