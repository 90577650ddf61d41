/** The screens behind sign-in, and the links that open them. */
import type { LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { ConnectionBanner } from '../features/connection/connection-banner';
import { NotificationRouter } from '../features/notifications/notification-router';
import { ScreenBannerContext } from '../ui';
import { ACCOUNT_SCREENS, type StackRouteName } from './account-screens';
import { HomeTabs, TAB_PATHS } from './home-tabs';
import { NavigationRoot } from './navigation-root';
import { getPendingUrl, useClearedPendingUrl } from './pending-url';
import type { AccountRoutes } from './routes';

const Stack = createNativeStackNavigator<AccountRoutes>();
const ROUTE_NAMES = Object.keys(ACCOUNT_SCREENS) as StackRouteName[];
const BANNER = <ConnectionBanner />;

const LINKING: LinkingOptions<AccountRoutes> = {
  prefixes: ['halaqa://'],
  getInitialURL: getPendingUrl,
  config: {
    path: 'app',
    initialRouteName: 'Home',
    screens: {
      Home: { screens: TAB_PATHS },
      ...Object.fromEntries(ROUTE_NAMES.map(name => [name, ACCOUNT_SCREENS[name].path])),
    },
  },
};

export function AccountNavigator(): ReactNode {
  useClearedPendingUrl();
  return (
    <ScreenBannerContext value={BANNER}>
      <NavigationRoot linking={LINKING}>
        {/* From iOS 26 any sideways drag goes back by default, including the swipe to reply. */}
        <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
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
      </NavigationRoot>
    </ScreenBannerContext>
  );
}
