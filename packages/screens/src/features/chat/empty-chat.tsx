import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ScreenScroll } from '../../ui';
import { JoinCodeCard } from '../room-info/join-code-card';
import { useRoomSelector } from '../rooms/room-gate';

export function EmptyChat(): ReactNode {
  const { t } = useTranslation();
  const joinCode = useRoomSelector(room => room.joinCode);
  return (
    <ScreenScroll>
      <EmptyState
        icon={MessageCircle}
        title={t('chat.empty')}
        description={joinCode ? t('chat.emptyShareCode') : t('chat.emptyStart')}
      >
        {joinCode ? <JoinCodeCard code={joinCode} /> : null}
      </EmptyState>
    </ScreenScroll>
  );
}
