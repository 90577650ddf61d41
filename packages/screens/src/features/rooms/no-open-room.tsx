/** The main pane of a wide window before a room is chosen. */
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectRoomList } from '@halaqa/client';
import { useAccountSelector } from '../../app/contexts';
import { EmptyState, Logo, ScreenBannerContext } from '../../ui';

const LOGO_SIZE = 120;

export function NoOpenRoom(): ReactNode {
  const { t } = useTranslation();
  const hasRooms = useAccountSelector(state => selectRoomList(state).length > 0);
  return (
    <>
      {useContext(ScreenBannerContext)}
      {hasRooms ? (
        <EmptyState
          icon={MessageCircle}
          title={t('browser.chooseRoom')}
          description={t('browser.chooseRoomHint')}
        />
      ) : (
        <View style={styles.logoArea}>
          <Logo size={LOGO_SIZE} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  logoArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
