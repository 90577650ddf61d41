/** The searchable list of open rooms. */
import Compass from 'lucide-react-native/icons/compass';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { selectRoom } from '@halaqa/client';
import { roomEndpoints, type RoomListing } from '@halaqa/contract';
import { useAccount, useAccountSelector } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { useEndpointQuery } from '../../hooks/use-endpoint-query';
import { useAppNavigation } from '../../navigation/routes';
import {
  AppText,
  Avatar,
  Button,
  Card,
  Column,
  EmptyState,
  QueryPlaceholder,
  Row,
  ScreenScroll,
  SearchField,
  UserText,
} from '../../ui';
import { useRoomListFilter } from './room-list-filter';

function OpenRoomCard({ room }: { room: RoomListing }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { api, rooms } = useAccount();
  const isMember = useAccountSelector(state => selectRoom(state, room.id) !== undefined);
  const params = { roomId: room.id };
  const enter = useAction(async () => {
    if (!isMember) rooms.receiveRoom(await api.call(roomEndpoints.joinOpenRoom, { params }));
    navigation.navigate('RoomChat', params);
  });
  const label = isMember ? t('rooms.open') : t('rooms.join');
  return (
    <Card>
      <Row wrap gap="md" style={styles.header}>
        <Row gap="md" style={styles.identity}>
          <Avatar id={room.id} name={room.title} />
          <Column style={styles.names}>
            <UserText text={room.title} variant="bodyStrong" />
            <UserText text={room.ownerAlias} variant="detail" color="secondaryText" />
          </Column>
        </Row>
        <Button
          label={label}
          aria-label={`${label}: ${room.title}`}
          variant={isMember ? 'secondary' : 'primary'}
          isPending={enter.isPending}
          onPress={enter.run}
        />
      </Row>
      {room.description !== '' && (
        <UserText
          isParagraph
          text={room.description}
          variant="detail"
          color="secondaryText"
          numberOfLines={3}
        />
      )}
    </Card>
  );
}

/** Shows one page, followed on request by the next. */
function OpenRoomPage({ q, cursor }: { q: string; cursor?: string }): ReactNode {
  const { t } = useTranslation();
  const [showsNextPage, setShowsNextPage] = useState(false);
  const query = useEndpointQuery(roomEndpoints.listOpenRooms, { query: { q, cursor } });
  if (!query.data) return <QueryPlaceholder query={query} />;
  const { items, nextCursor } = query.data;
  if (items.length === 0 && !cursor) {
    return (
      <EmptyState
        icon={Compass}
        title={q ? t('rooms.noMatches') : t('rooms.noOpenRooms')}
        description={t('rooms.closedRoomsHint')}
      />
    );
  }
  return (
    <>
      {!cursor && (
        <AppText variant="caption" color="secondaryText">
          {t('rooms.realNameNotice')}
        </AppText>
      )}
      {items.map(room => (
        <OpenRoomCard key={room.id} room={room} />
      ))}
      {nextCursor !== null && showsNextPage && <OpenRoomPage q={q} cursor={nextCursor} />}
      {nextCursor !== null && !showsNextPage && (
        <Button
          variant="secondary"
          label={t('common.showMore')}
          onPress={() => setShowsNextPage(true)}
        />
      )}
    </>
  );
}

export function OpenRoomList(): ReactNode {
  const { t } = useTranslation();
  const { searchText, setSearchText } = useRoomListFilter();
  const q = useDebouncedValue(searchText.trim());
  return (
    <ScreenScroll>
      <SearchField label={t('rooms.search')} value={searchText} onChangeText={setSearchText} />
      <OpenRoomPage key={q} q={q} />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'flex-end' },
  // Sized from the title, so that a long one moves the button to the next line.
  identity: { flexGrow: 1, maxWidth: '100%' },
  names: { flexShrink: 1 },
});
