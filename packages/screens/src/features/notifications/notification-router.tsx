/** Opens what a notification points at, and records what the user has seen. */
import { NavigationContainerRefContext } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useContext, useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsForeground } from '../../app/connection-triggers';
import { useAccount } from '../../app/contexts';
import { useToast } from '../../ui';
import { buildNoticeIdPrefix } from './notice-ids';
import { useNotifications } from './notifications-provider';
import type { PushEvent } from './push-service';
import { findCurrentTarget, isCurrentTarget, openTarget, type Navigation } from './target-routes';

const TOAST_STYLES = {
  chat: { tone: 'primary', icon: MessageCircle },
  important: { tone: 'warning', icon: Bell },
} as const;

function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

function usePushEvents(navigation: Navigation): void {
  const { notifications } = useAccount();
  const { pushService } = useNotifications();
  useEffect(() => {
    function handleEvent(event: PushEvent): void {
      if (event.type === 'pressed') openTarget(navigation, event.target);
      const isSeen = event.type === 'pressed' || (event.category === 'important' && isForeground());
      if (isSeen) notifications.markSeen(event.target);
    }
    return pushService?.onNotification(handleEvent);
  }, [navigation, notifications, pushService]);
}

/** Without a push service, notices appear as toasts while the app is in the foreground. */
function useInAppNotices(navigation: Navigation): void {
  const { notifications } = useAccount();
  const { feed, pushService } = useNotifications();
  const showToast = useToast();
  useEffect(() => {
    if (pushService) return undefined;
    return feed.subscribe({
      show({ category, title, body, target }) {
        if (!isForeground()) return;
        if (category === 'important') notifications.markSeen(target);
        const isOnScreen = isCurrentTarget(navigation, target);
        const onPress = isOnScreen ? undefined : () => openTarget(navigation, target);
        showToast({ ...TOAST_STYLES[category], text: `${title}\n${body}`, onPress });
      },
    });
  }, [feed, navigation, notifications, pushService, showToast]);
}

/** Opening a chat or an assignment withdraws its notices and cancels its pending mail. */
function useOpenedTargets(navigation: Navigation): void {
  const { notifications } = useAccount();
  const { feed } = useNotifications();
  const isAppVisible = useIsForeground();
  useEffect(() => {
    if (!isAppVisible) return undefined;
    function handleRouteChange(): void {
      const target = findCurrentTarget(navigation);
      if (!target) return;
      feed.dismiss(buildNoticeIdPrefix(target));
      // For a chat, the read position already tells the server.
      if (target.screen === 'assignment') notifications.markSeen(target);
    }
    handleRouteChange();
    return navigation.addListener('state', handleRouteChange);
  }, [feed, isAppVisible, navigation, notifications]);
}

/** Must follow the navigator inside its container, so that its effects find the navigator ready. */
export function NotificationRouter(): null {
  const navigation = useContext(NavigationContainerRefContext);
  if (!navigation) throw new Error('NotificationRouter has no NavigationContainer above it');
  usePushEvents(navigation);
  useInAppNotices(navigation);
  useOpenedTargets(navigation);
  return null;
}
