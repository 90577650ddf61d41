/** The part of Room info that mutes the room's chat. */
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { Section } from '../../ui';
import { useRoomId, useRoomSelector } from '../rooms/room-gate';
import { SwitchRow } from './switch-row';

export function MuteSection(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useAccount();
  const roomId = useRoomId();
  const isMuted = useRoomSelector(room => room.muted);
  const save = useAction((muted: boolean) => notifications.setRoomMuted(roomId, muted));
  return (
    <Section>
      <SwitchRow
        icon={BellOff}
        title={t('notifications.settings.mute')}
        description={t('notifications.settings.muteHint')}
        isOn={isMuted}
        isPending={save.isPending}
        onChange={save.run}
      />
    </Section>
  );
}
