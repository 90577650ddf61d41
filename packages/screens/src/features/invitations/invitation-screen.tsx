/** Where an invitation link leads. Opening it joins nothing, since joining reveals a real name. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectRoom, toApiError } from '@halaqa/client';
import { invitationEndpoints, roomEndpoints, type Room, type RoomListing } from '@halaqa/contract';
import { useAccount, useAccountSelector } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useEndpointQuery } from '../../hooks/use-endpoint-query';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import {
  Button,
  Column,
  Notice,
  QueryPlaceholder,
  Screen,
  ScreenScroll,
  Tag,
  UserText,
} from '../../ui';
import { RoomHeading } from '../rooms/room-heading';
import { InvitationRefusal, isRefusalCode } from './invitation-refusal';
import { OtherServerInvitation } from './other-server-invitation';
import { PhoneAppButton } from './phone-app-button';
import { useOtherServer } from './use-other-server';

interface RoomPreviewProps {
  room: RoomListing;
  invitationKey: string;
  /** Called if the invitation stopped working after it was loaded. */
  onRefused: () => void;
}

function RoomPreview({ room, invitationKey, onRefused }: RoomPreviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { api, rooms } = useAccount();
  const isMember = useAccountSelector(state => selectRoom(state, room.id) !== undefined);
  const params = { roomId: room.id };

  function joinRoom(): Promise<Room> {
    return room.visibility === 'open'
      ? api.call(roomEndpoints.joinOpenRoom, { params })
      : api.call(roomEndpoints.joinByCode, { body: { code: invitationKey } });
  }

  const enterRoom = useAction(async () => {
    try {
      if (!isMember) rooms.receiveRoom(await joinRoom());
      navigation.replace('RoomChat', params);
    } catch (error) {
      if (!isRefusalCode(toApiError(error).code)) throw error;
      onRefused();
    }
  });

  return (
    <>
      <RoomHeading room={room}>
        <UserText text={room.ownerAlias} />
        <Tag label={t('roles.teacher')} />
      </RoomHeading>
      {!isMember && <Notice text={t('rooms.realNameNotice')} />}
      <Column gap="sm">
        <Button
          label={isMember ? t('rooms.open') : t('invitations.join')}
          isPending={enterRoom.isPending}
          onPress={enterRoom.run}
        />
        <PhoneAppButton invitationKey={invitationKey} />
      </Column>
    </>
  );
}

function InvitationContent({ invitationKey }: { invitationKey: string }): ReactNode {
  const query = useEndpointQuery(invitationEndpoints.previewInvitation, {
    query: { key: invitationKey },
  });
  const errorCode = query.error?.code;
  if (isRefusalCode(errorCode)) return <InvitationRefusal code={errorCode} />;
  if (!query.data) return <QueryPlaceholder query={query} />;
  return <RoomPreview room={query.data} invitationKey={invitationKey} onRefused={query.refetch} />;
}

export function InvitationScreen({ route }: RouteProps<'Invitation'>): ReactNode {
  const { t } = useTranslation();
  const { invitationKey } = route.params;
  const otherServerUrl = useOtherServer(route.params);
  return (
    <Screen title={t('invitations.title')}>
      <ScreenScroll>
        {otherServerUrl ? (
          <OtherServerInvitation otherServerUrl={otherServerUrl} invitationKey={invitationKey} />
        ) : (
          <InvitationContent invitationKey={invitationKey} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
