/** The tabs. A wide window has the navigation rail instead of their bottom bar. */
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NoOpenRoom } from '../features/rooms/no-open-room';
import { RoomsScreen } from '../features/rooms/rooms-screen';
import { createLazyScreen, Icon, useIsWideLayout, useTheme, type IconSource } from '../ui';
import type { TabRoutes } from './routes';
import { TABS } from './tabs';

const Tabs = createBottomTabNavigator<TabRoutes>();

export const TAB_PATHS: Record<keyof TabRoutes, string> = {
  Rooms: '',
  Due: 'due',
  Profile: 'profile',
};

function RoomsTab(): ReactNode {
  return useIsWideLayout() ? <NoOpenRoom /> : <RoomsScreen />;
}

const TAB_SCREENS = {
  Rooms: RoomsTab,
  Due: createLazyScreen(async () => (await import('../features/due/due-screen')).DueScreen, {
    isTab: true,
  }),
  Profile: createLazyScreen(
    async () => (await import('../features/profile/profile-screen')).ProfileScreen,
    { isTab: true }
  ),
};

function describeTab(title: string, icon: IconSource): BottomTabNavigationOptions {
  return {
    title,
    tabBarLabel: title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon source={icon} size="large" color={focused ? 'primary' : 'secondaryText'} />
    ),
  };
}

export function HomeTabs(): ReactNode {
  const { t } = useTranslation();
  const { colors, typography, sizes, spacing } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const extraLabelHeight = typography.captionStrong.lineHeight * (fontScale - 1);
  const isWide = useIsWideLayout();
  return (
    <Tabs.Navigator
      backBehavior={isWide ? 'none' : 'firstRoute'}
      tabBar={isWide ? () => null : undefined}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: typography.captionStrong,
        tabBarStyle: { height: sizes.header + spacing.xs + extraLabelHeight + bottom },
      }}
    >
      {TABS.map(({ name, titleKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={TAB_SCREENS[name]}
          options={describeTab(t(titleKey), icon)}
        />
      ))}
    </Tabs.Navigator>
  );
}
