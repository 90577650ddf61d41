/** On a wide window, puts the tabs and the room list beside the stack. */
import {
  NavigationContainerRefContext,
  NavigationContext,
  type NavigationProp,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import { useContext, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectRoom, selectUser } from '@halaqa/client';
import { useAccountSelector } from '../app/contexts';
import { RoomsScreen } from '../features/rooms/rooms-screen';
import { createStyles, ScreenBannerContext, useIsWideLayout } from '../ui';
import { NavigationRail } from './navigation-rail';
import {
  buildOpenAction,
  getCurrentDestination,
  getTabName,
  isCurrentDestination,
  OpenRoomIdContext,
  type Destination,
} from './side-pane-routes';

/** The banner shows once, in the main pane. */
const ROOM_LIST = (
  <ScreenBannerContext value={null}>
    <RoomsScreen />
  </ScreenBannerContext>
);

/** The submissions table and the projected QR code take the room list's width. */
function useNeedsFullWidth({ name, params }: Destination): boolean {
  const isOwner = useAccountSelector(
    state => selectRoom(state, params?.roomId ?? '')?.ownerId === selectUser(state).id
  );
  return name === 'InvitationQr' || (isOwner && ['AssignmentDetail', 'Marking'].includes(name));
}

/** The root's navigation object, with a `navigate` that starts a new selection. */
function useSidePaneNavigation(): NavigationProp<ParamListBase> {
  const root = useContext(NavigationContainerRefContext);
  return useMemo(() => {
    function openRoute(name: string, params: Destination['params']): void {
      const state = root?.getRootState();
      if (!state || isCurrentDestination(state, { name, params })) return;
      root?.dispatch({ ...buildOpenAction(state, { name, params }), target: state.key });
    }
    return { ...root, navigate: openRoute } as unknown as NavigationProp<ParamListBase>;
  }, [root]);
}

function SidePane({ current }: { current: Destination }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const needsFullWidth = useNeedsFullWidth(current);
  return (
    <NavigationContext value={useSidePaneNavigation()}>
      <NavigationRail selectedTab={getTabName(current)} />
      <View
        role="navigation"
        aria-label={t('rooms.title')}
        style={[styles.roomList, needsFullWidth && styles.hidden]}
      >
        <OpenRoomIdContext value={current.params?.roomId}>{ROOM_LIST}</OpenRoomIdContext>
      </View>
    </NavigationContext>
  );
}

interface SplitLayoutProps {
  state: NavigationState;
  children: ReactNode;
}

/** The stack keeps its position in the tree at every width, so resizing remounts no screen. */
export function SplitLayout({ state, children }: SplitLayoutProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  return (
    <View style={styles.panes}>
      {isWide && <SidePane current={getCurrentDestination(state)} />}
      <View testID="main-pane" style={styles.mainPane}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  roomList: {
    width: '28%',
    minWidth: 300,
    maxWidth: 400,
    borderEndWidth: 1,
    borderColor: colors.divider,
  },
  hidden: { display: 'none' },
  mainPane: { flex: 1 },
}));
