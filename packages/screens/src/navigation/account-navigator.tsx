/** The screens behind sign-in, and the links that open them. */
import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { selectRoomList, selectViewedRoomId, type AccountState } from '@halaqa/client';
import { useAccountSelector } from '../app/contexts';
import { ConnectionBanner } from '../features/connection/connection-banner';
import { NotificationRouter } from '../features/notifications/notification-router';
import { RoomListFilterProvider } from '../features/rooms/room-list-filter';
import { ScreenBannerContext } from '../ui';
import { ACCOUNT_SCREENS, type StackRouteName } from './account-screens';
import { HomeTabs, TAB_PATHS } from './home-tabs';
import { NavigationRoot } from './navigation-root';
import { getPendingUrl, useClearedPendingUrl } from './pending-url';
import type { AccountRoutes } from './routes';
import { getPathAfterSignIn, HOME_PATH } from './signed-out-linking';
import { SplitLayout } from './split-layout';
import { StackScene } from './stack-scene';

const Stack = createNativeStackNavigator<AccountRoutes>();
const ROUTE_NAMES = Object.keys(ACCOUNT_SCREENS) as StackRouteName[];
const BANNER = <ConnectionBanner />;

const LINKING: LinkingOptions<AccountRoutes> = {
  prefixes: ['halaqa://'],
  getInitialURL: getPendingUrl,
  getStateFromPath(path, config) {
    const state = getStateFromPath(getPathAfterSignIn(path), config);
    const route = state && findFocusedRoute(state);
    // The address bar shows `route.path`, from which React Navigation strips a trailing slash.
    if (route?.path === '/app') Object.assign(route, { path: HOME_PATH });
    return state;
  },
  getPathFromState: (state, config) =>
    getPathFromState(state, config).replace(/^\/app$/, HOME_PATH),
  config: {
    path: 'app',
    initialRouteName: 'Home',
    screens: {
      Home: { screens: TAB_PATHS },
      ...Object.fromEntries(ROUTE_NAMES.map(name => [name, ACCOUNT_SCREENS[name].path])),
    },
  },
};

/** Leaves out the chat on screen, whose count rises and falls with every message. */
function selectUnmutedUnreadCount(state: AccountState): number {
  return selectRoomList(state)
    .filter(({ summary }) => !summary.muted && summary.id !== selectViewedRoomId(state))
    .reduce((total, { summary }) => total + summary.unreadCount, 0);
}

/** A component of its own, so that a new unread count does not render the navigator again. */
function AccountNavigationRoot({ children }: { children: ReactNode }): ReactNode {
  return (
    <NavigationRoot linking={LINKING} unreadCount={useAccountSelector(selectUnmutedUnreadCount)}>
      <RoomListFilterProvider>{children}</RoomListFilterProvider>
    </NavigationRoot>
  );
}

export function AccountNavigator(): ReactNode {
  useClearedPendingUrl();
  return (
    <ScreenBannerContext value={BANNER}>
      <AccountNavigationRoot>
        <Stack.Navigator
          // From iOS 26 any sideways drag goes back by default, including the swipe to reply.
          screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
          layout={({ state, children }) => <SplitLayout state={state}>{children}</SplitLayout>}
          screenLayout={({ route, children }) => <StackScene route={route}>{children}</StackScene>}
        >
          <Stack.Screen name="Home" component={HomeTabs} />
          {ROUTE_NAMES.map(name => (
            <Stack.Screen
              key={name}
              name={name}
              component={ACCOUNT_SCREENS[name].component as ComponentType}
            />
          ))}
        </Stack.Navigator>
        <NotificationRouter />
      </AccountNavigationRoot>
    </ScreenBannerContext>
  );
}
