import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { ConfirmSheet, Screen, useToast } from '../../ui';
import { JoinCodeCard } from '../room-info/join-code-card';
import { OwnerGate } from './owner-gate';
import { RoomForm, type RoomValues } from './room-form';
import { useRoom } from './room-gate';
import { useRoomUpdate } from './use-room-update';

function EditRoom(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const updateRoom = useRoomUpdate();
  const { id, title, description, visibility, courseLink, joinCode } = useRoom();
  const [unconfirmedValues, setUnconfirmedValues] = useState<RoomValues | null>(null);

  async function saveRoom(values: RoomValues): Promise<void> {
    await updateRoom(values);
    showToast({ text: t('rooms.saved') });
    navigation.popTo('RoomInfo', { roomId: id });
  }

  async function handleSubmit(values: RoomValues): Promise<void> {
    if (visibility === 'closed' && values.visibility === 'open') setUnconfirmedValues(values);
    else await saveRoom(values);
  }

  return (
    <Screen title={t('rooms.edit')}>
      <RoomForm
        defaultValues={{ title, description, visibility, courseLink: courseLink ?? '' }}
        submitLabel={t('common.save')}
        onSubmit={handleSubmit}
      >
        {joinCode ? <JoinCodeCard code={joinCode} /> : null}
      </RoomForm>
      {unconfirmedValues && (
        <ConfirmSheet
          title={t('rooms.opening.title')}
          message={t('rooms.opening.message')}
          confirmLabel={t('rooms.opening.confirm')}
          onConfirm={() => saveRoom(unconfirmedValues)}
          onClose={() => setUnconfirmedValues(null)}
        />
      )}
    </Screen>
  );
}

export function EditRoomScreen({ route }: RouteProps<'EditRoom'>): ReactNode {
  return (
    <OwnerGate roomId={route.params.roomId}>
      <EditRoom />
    </OwnerGate>
  );
}
