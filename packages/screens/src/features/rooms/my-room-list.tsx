import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import {
  selectConnectionStatus,
  selectHasRoomListFailed,
  selectIsRoomListLoaded,
  selectRoomList,
  selectUser,
} from '@halaqa/client';
import { useAccount, useAccountSelector } from '../../app/contexts';
import { useAppNavigation } from '../../navigation/routes';
import { Button, EmptyState, ErrorState, LoadingState } from '../../ui';
import { RoomRow } from './room-row';

interface MyRoomListProps {
  onBrowse: () => void;
}

function NoRooms({ onBrowse }: MyRoomListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { connection } = useAccount();
  const isTeacher = useAccountSelector(state => selectUser(state).role === 'teacher');
  const isLoaded = useAccountSelector(selectIsRoomListLoaded);
  const isOffline = useAccountSelector(selectConnectionStatus) === 'offline';
  const hasFailed = useAccountSelector(selectHasRoomListFailed);
  if (!isLoaded && (isOffline || hasFailed)) {
    return <ErrorState text={t('errors.unavailable')} onRetry={() => connection.reconnect()} />;
  }
  if (!isLoaded) return <LoadingState />;
  return (
    <EmptyState
      icon={MessagesSquare}
      title={t('rooms.empty')}
      description={isTeacher ? t('rooms.emptyTeacher') : t('rooms.emptyStudent')}
    >
      {isTeacher ? (
        <Button label={t('rooms.create')} onPress={() => navigation.navigate('CreateRoom')} />
      ) : (
        <>
          <Button label={t('rooms.enterCode')} onPress={() => navigation.navigate('JoinByCode')} />
          <Button variant="secondary" label={t('rooms.browse')} onPress={onBrowse} />
        </>
      )}
    </EmptyState>
  );
}

const FILL_HEIGHT = { flexGrow: 1 };

export function MyRoomList({ onBrowse }: MyRoomListProps): ReactNode {
  return (
    <FlatList
      data={useAccountSelector(selectRoomList)}
      keyExtractor={room => room.summary.id}
      renderItem={({ item }) => <RoomRow room={item} />}
      ListEmptyComponent={<NoRooms onBrowse={onBrowse} />}
      contentContainerStyle={FILL_HEIGHT}
    />
  );
}
