/** The rooms of a connected user's Moodle courses that they have not joined. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { queryTags, selectRoomList } from '@halaqa/client';
import { moodleEndpoints, roomEndpoints, type OfferedRoom } from '@halaqa/contract';
import { useAccount, useAccountSelector } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useEndpointQuery } from '../../hooks/use-endpoint-query';
import { useAppNavigation } from '../../navigation/routes';
import { AppText, Button, Column, createStyles, Row, Section, UserText } from '../../ui';
import { useMoodleAccount } from './moodle-queries';

function OfferedRoomRow({ room }: { room: OfferedRoom }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { api, rooms } = useAccount();
  const params = { roomId: room.id };
  const join = useAction(async () => {
    rooms.receiveRoom(await api.call(roomEndpoints.joinOpenRoom, { params }));
    navigation.navigate('RoomChat', params);
  });
  const isOpen = room.visibility === 'open';
  const label = isOpen ? t('rooms.join') : t('rooms.enterCode');
  return (
    <Row wrap style={styles.row}>
      <Column style={styles.names}>
        <UserText text={room.title} variant="bodyStrong" />
        <UserText text={room.ownerAlias} variant="detail" color="secondaryText" />
      </Column>
      <Button
        variant="secondary"
        label={label}
        aria-label={`${label}: ${room.title}`}
        isPending={join.isPending}
        onPress={isOpen ? join.run : () => navigation.navigate('JoinByCode')}
      />
    </Row>
  );
}

export function OfferedRooms(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const skip = useMoodleAccount().data?.state !== 'connected';
  const options = { tags: [queryTags.deferred], skip };
  const query = useEndpointQuery(moodleEndpoints.listOfferedRooms, {}, options);
  const joinedIds = useAccountSelector(
    state => selectRoomList(state).map(room => room.summary.id),
    shallowEqual
  );
  const offeredRooms = query.data?.items.filter(room => !joinedIds.includes(room.id)) ?? [];
  if (offeredRooms.length === 0) return null;
  return (
    <Column gap="sm" style={styles.block}>
      <Section title={t('moodle.offeredRooms')}>
        {offeredRooms.map(room => (
          <OfferedRoomRow key={room.id} room={room} />
        ))}
      </Section>
      <AppText variant="caption" color="secondaryText">
        {t('rooms.realNameNotice')}
      </AppText>
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  names: { flexGrow: 1, maxWidth: '100%' },
  block: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
