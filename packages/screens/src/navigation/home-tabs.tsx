/** The tabs. A wide window has the navigation rail instead of their bottom bar. */
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NoOpenRoom } from '../features/rooms/no-open-room';
import { RoomsScreen } from '../features/rooms/rooms-screen';
import { AppText, createLazyScreen, Icon, useIsWideLayout, useTheme, type IconSource } from '../ui';
import type { TabRoutes } from './routes';
import { TABS } from './tabs';

const Tabs = createBottomTabNavigator<TabRoutes>();

/** The bar's height without its labels. The navigator does not size the bar to its content. */
const ICON_AREA_HEIGHT = 42;
const MAX_LABEL_SCALE = 2;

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
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon source={icon} size="large" color={focused ? 'primary' : 'secondaryText'} />
    ),
  };
}

export function HomeTabs(): ReactNode {
  const { t } = useTranslation();
  const { typography } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [labelHeight, setLabelHeight] = useState(0);
  const height = ICON_AREA_HEIGHT + Math.max(labelHeight, typography.captionStrong.lineHeight);
  const isWide = useIsWideLayout();
  return (
    <Tabs.Navigator
      backBehavior={isWide ? 'none' : 'firstRoute'}
      tabBar={isWide ? () => null : undefined}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarStyle: { height: height + bottom },
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: ({ focused, children }) => (
          <AppText
            variant="captionStrong"
            color={focused ? 'primary' : 'secondaryText'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            onLayout={({ nativeEvent }) => setLabelHeight(nativeEvent.layout.height)}
            style={styles.label}
          >
            {children}
          </AppText>
        ),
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

const styles = StyleSheet.create({ label: { flexShrink: 0 } });
