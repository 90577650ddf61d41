/** A `RoomGate` for the screens that only the room's owner may use. */
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../ui';
import { BackToRoomsButton } from './back-to-rooms-button';
import { RoomGate, useParticipation } from './room-gate';

function OwnerOnly({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (useParticipation().isOwner) return children;
  return (
    <Screen title={t('rooms.room')}>
      <EmptyState icon={Lock} title={t('errors.forbidden')}>
        <BackToRoomsButton />
      </EmptyState>
    </Screen>
  );
}

export function OwnerGate({
  roomId,
  children,
}: {
  roomId: string;
  children: ReactNode;
}): ReactNode {
  return (
    <RoomGate roomId={roomId}>
      <OwnerOnly>{children}</OwnerOnly>
    </RoomGate>
  );
}
