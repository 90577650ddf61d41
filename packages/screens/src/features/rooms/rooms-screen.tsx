/** The home screen, with "My rooms" and "Open rooms". */
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectUser } from '@halaqa/client';
import { useAccountSelector } from '../../app/contexts';
import { useAppNavigation } from '../../navigation/routes';
import { createStyles, IconButton, Screen, SegmentedControl } from '../../ui';
import { MyRoomList } from './my-room-list';
import { OpenRoomList } from './open-room-list';
import { useRoomListFilter } from './room-list-filter';

export function RoomsScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isTeacher = useAccountSelector(state => selectUser(state).role === 'teacher');
  const { tab, setTab } = useRoomListFilter();
  return (
    <Screen
      isTab
      title={t('rooms.title')}
      actions={
        <>
          <IconButton
            icon={LifeBuoy}
            label={t('support.title')}
            onPress={() => navigation.navigate('Support')}
          />
          <IconButton
            icon={KeyRound}
            label={t('rooms.joinByCode')}
            onPress={() => navigation.navigate('JoinByCode')}
          />
          {isTeacher && (
            <IconButton
              icon={Plus}
              label={t('rooms.newRoom')}
              onPress={() => navigation.navigate('CreateRoom')}
            />
          )}
        </>
      }
    >
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('rooms.title')}
          value={tab}
          onChange={setTab}
          choices={[
            { value: 'mine', label: t('rooms.myRooms') },
            { value: 'open', label: t('rooms.openRooms') },
          ]}
        />
      </View>
      {tab === 'mine' ? <MyRoomList onBrowse={() => setTab('open')} /> : <OpenRoomList />}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
}));
