/** Connects the signed-in account to the push service that the entry point handed in, if any. */
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AppState, Platform } from 'react-native';
import { selectUser } from '@halaqa/client';
import { PLATFORMS } from '@halaqa/contract';
import { useAccount, useAccountSelector, useRequiredContext } from '../../app/contexts';
import { useLanguage } from '../../i18n/language';
import { createNoticeFeed, type AccountNoticeFeed } from './notice-feed';
import type { PushPermission, PushService } from './push-service';

interface NotificationsState {
  feed: AccountNoticeFeed;
  pushService: PushService | undefined;
  /** Null without a push service, and until it has answered. */
  permission: PushPermission | null;
  /** Browsers show their prompt only if this is called from a press. */
  requestPermission: () => Promise<void>;
}

const NotificationsContext = createContext<NotificationsState | null>(null);

export function useNotifications(): NotificationsState {
  return useRequiredContext(NotificationsContext, 'NotificationsContext');
}

interface NotificationsProviderProps {
  pushService: PushService | undefined;
  children: ReactNode;
}

export function NotificationsProvider({
  pushService,
  children,
}: NotificationsProviderProps): ReactNode {
  const account = useAccount();
  const language = useLanguage();
  const isEnabled = useAccountSelector(state => selectUser(state).pushEnabled);
  const feed = useMemo(() => createNoticeFeed(account, language), [account, language]);
  const [permission, setPermission] = useState<PushPermission | null>(null);

  useEffect(() => {
    account.notifications.register(PLATFORMS.find(name => name === Platform.OS) ?? 'web');
  }, [account]);

  useEffect(() => {
    if (!pushService) return undefined;
    let isCurrent = true;
    const registerFeed = (): void => {
      if (isCurrent) void pushService.register(feed).then(setPermission);
    };
    void pushService.setEnabled(isEnabled).then(registerFeed);
    // The permission prompt may stay open indefinitely.
    registerFeed();
    // The permission may change while the user is in the system's settings.
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') registerFeed();
    });
    return () => {
      isCurrent = false;
      subscription.remove();
    };
  }, [pushService, feed, isEnabled]);

  const state = useMemo(() => {
    async function requestPermission(): Promise<void> {
      if (!pushService) return;
      await pushService.setEnabled(true);
      setPermission(await pushService.register(feed));
    }
    return { feed, pushService, permission, requestPermission };
  }, [feed, pushService, permission]);

  return <NotificationsContext value={state}>{children}</NotificationsContext>;
}
