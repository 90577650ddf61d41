import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  selectConnectionStatus,
  selectHasRoomListFailed,
  selectIsRoomListLoaded,
  selectRoomList,
  selectUser,
  selectViewedRoomId,
  type CachedRoom,
} from '@halaqa/client';
import { useAccount, useAccountSelector } from '../../app/contexts';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { useAppNavigation } from '../../navigation/routes';
import { Button, createStyles, EmptyState, ErrorState, LoadingState } from '../../ui';
import { OfferedRooms } from '../moodle/offered-rooms';
import { ArchivedRoomsToggle } from './archived-rooms-toggle';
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

function hasSameOrder(first: CachedRoom[], second: CachedRoom[]): boolean {
  const listKeys = (rooms: CachedRoom[]): string[] =>
    rooms.map(({ summary }) => `${summary.id}:${summary.archived}`);
  return shallowEqual(listKeys(first), listKeys(second));
}

/** Reads its room from the store, so that a new message renders this row and not the list. */
function SubscribedRoomRow({ roomId }: { roomId: string }): ReactNode {
  const room = useAccountSelector(state =>
    selectRoomList(state).find(({ summary }) => summary.id === roomId)
  );
  // The open room changes twice per message: when it arrives, and when it is read.
  const isViewed = useAccountSelector(state => selectViewedRoomId(state) === roomId);
  const debouncedRoom = useDebouncedValue(room);
  const shownRoom = isViewed ? debouncedRoom : room;
  return shownRoom && <RoomRow room={shownRoom} />;
}

export function MyRoomList({ onBrowse }: MyRoomListProps): ReactNode {
  const styles = useStyles();
  const rooms = useAccountSelector(selectRoomList, hasSameOrder);
  const [showsArchived, setShowsArchived] = useState(false);
  const activeRooms = rooms.filter(room => !room.summary.archived);
  const archivedRooms = rooms.filter(room => room.summary.archived);
  return (
    <SectionList
      sections={[
        { key: 'active', data: activeRooms },
        { key: 'archived', data: showsArchived ? archivedRooms : [] },
      ]}
      keyExtractor={room => room.summary.id}
      renderItem={({ item }) => <SubscribedRoomRow roomId={item.summary.id} />}
      renderSectionHeader={({ section }) =>
        section.key === 'archived' && archivedRooms.length > 0 ? (
          <ArchivedRoomsToggle
            roomCount={archivedRooms.length}
            isExpanded={showsArchived}
            onToggle={() => setShowsArchived(!showsArchived)}
          />
        ) : null
      }
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        <>
          <OfferedRooms />
          {activeRooms.length === 0 && <NoRooms onBrowse={onBrowse} />}
        </>
      }
      ListHeaderComponentStyle={activeRooms.length === 0 && styles.fillHeight}
      contentContainerStyle={styles.fillHeight}
    />
  );
}

const useStyles = createStyles(() => ({ fillHeight: { flexGrow: 1 } }));
