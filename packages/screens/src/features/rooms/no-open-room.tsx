/** The main pane of a wide window before a room is chosen. */
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ScreenBannerContext } from '../../ui';

export function NoOpenRoom(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {useContext(ScreenBannerContext)}
      <EmptyState
        icon={MessageCircle}
        title={t('browser.chooseRoom')}
        description={t('browser.chooseRoomHint')}
      />
    </>
  );
}
