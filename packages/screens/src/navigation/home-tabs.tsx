/** The bottom tabs. */
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DueScreen } from '../features/due/due-screen';
import { ProfileScreen } from '../features/profile/lazy-profile-screen';
import { RoomsScreen } from '../features/rooms/rooms-screen';
import { Icon, useTheme, type IconSource } from '../ui';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

export const TAB_PATHS: Record<keyof TabRoutes, string> = {
  Rooms: '',
  Due: 'due',
  Profile: 'profile',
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
  const { colors, typography, sizes, spacing } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: typography.captionStrong,
        tabBarStyle: { height: sizes.header + spacing.xs + bottom },
      }}
    >
      <Tabs.Screen
        name="Rooms"
        component={RoomsScreen}
        options={describeTab(t('rooms.title'), MessagesSquare)}
      />
      <Tabs.Screen
        name="Due"
        component={DueScreen}
        options={describeTab(t('due.title'), CalendarCheck)}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={describeTab(t('profile.title'), UserRound)}
      />
    </Tabs.Navigator>
  );
}
