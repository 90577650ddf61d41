/** The part of the app behind sign-in. */
import { useEffect, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import {
  selectConnectionStatus,
  selectPendingCount,
  selectUser,
  type Account,
} from '@halaqa/client';
import { MediaProvider } from '../features/media/media-provider';
import { NotificationsProvider } from '../features/notifications/notifications-provider';
import type { PushService } from '../features/notifications/push-service';
import { AccountNavigator } from '../navigation/account-navigator';
import { useConnectionTriggers } from './connection-triggers';
import {
  AccountContext,
  useAccount,
  useAccountSelector,
  useDevice,
  usePreferences,
} from './contexts';

/** Reports the language chosen on this device, which the server uses for mail. */
function useLanguageSync(): void {
  const account = useAccount();
  const { chosenLanguage } = usePreferences();
  const isOnline = useAccountSelector(selectConnectionStatus) === 'online';
  const accountLanguage = useAccountSelector(state => selectUser(state).language);
  useEffect(() => {
    if (!isOnline || !chosenLanguage || chosenLanguage === accountLanguage) return;
    // A failure is retried on the next connection.
    account.profile.update({ language: chosenLanguage }).catch(() => undefined);
  }, [account, accountLanguage, chosenLanguage, isOnline]);
}

/** Waits until the device holds the only copy of something, because a browser may prompt. */
function usePersistentStorage(): void {
  const { requestPersistentStorage } = useDevice();
  const hasQueuedOffline = useAccountSelector(
    state => selectConnectionStatus(state) !== 'online' && selectPendingCount(state) > 0
  );
  useEffect(() => {
    if (hasQueuedOffline) requestPersistentStorage?.();
  }, [hasQueuedOffline, requestPersistentStorage]);
}

function AccountEffects(): null {
  usePersistentStorage();
  useConnectionTriggers();
  useLanguageSync();
  return null;
}

interface AccountRootProps {
  account: Account;
  pushService: PushService | undefined;
}

export function AccountRoot({ account, pushService }: AccountRootProps): ReactNode {
  return (
    <AccountContext value={account}>
      <Provider store={account.store}>
        <AccountEffects />
        <NotificationsProvider pushService={pushService}>
          <MediaProvider>
            <AccountNavigator />
          </MediaProvider>
        </NotificationsProvider>
      </Provider>
    </AccountContext>
  );
}
