/** The root of the app. */
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { selectUser, startClient, type Client } from '@halaqa/client';
import type { Device } from '../device/device';
import type { PushService } from '../features/notifications/push-service';
import { LanguageProvider } from '../i18n/language-provider';
import {
  createLazyComponent,
  createStyles,
  DirectionView,
  ThemeContext,
  ToastProvider,
  useSystemTheme,
  useTheme,
} from '../ui';
import { AccountRoot } from './account-root';
import { ClientContext, DeviceContext, PreferencesContext, usePreferences } from './contexts';
import { useStoredPreferences } from './preferences';

const SignedOutNavigator = createLazyComponent(
  async () => (await import('../navigation/signed-out-navigator')).SignedOutNavigator
);

export interface HalaqaAppProps {
  device: Device;
  /** Without one, notifications appear only inside the app. */
  pushService?: PushService;
}

interface ClientRootProps extends Pick<HalaqaAppProps, 'pushService'> {
  client: Client;
}

function useStartedClient(device: Device, serverUrl: string | undefined): Client | null {
  const [client, setClient] = useState<Client | null>(null);
  useEffect(() => {
    if (serverUrl === undefined) return undefined;
    const starting = startClient({ device, serverUrl });
    void starting.then(setClient);
    return () => void starting.then(started => started.stop());
  }, [device, serverUrl]);
  return client;
}

function ClientRoot({ client, pushService }: ClientRootProps): ReactNode {
  const styles = useStyles();
  const { chosenLanguage } = usePreferences();
  const account = useSyncExternalStore(client.subscribe, client.getAccount);
  const user = account && selectUser(account.store.getState());
  useEffect(() => {
    // Also runs on a signed-out start, in case the app was closed in the middle of a sign-out.
    if (!account) void pushService?.setEnabled(false);
  }, [account, pushService]);
  return (
    <ClientContext value={client}>
      <LanguageProvider preferredLanguage={chosenLanguage ?? user?.language}>
        <DirectionView style={styles.root}>
          <ToastProvider>
            {account ? (
              <AccountRoot key={user?.id} account={account} pushService={pushService} />
            ) : (
              <SignedOutNavigator />
            )}
          </ToastProvider>
        </DirectionView>
      </LanguageProvider>
    </ClientContext>
  );
}

function ThemedApp({ device, pushService }: HalaqaAppProps): ReactNode {
  const styles = useStyles();
  const { isDark } = useTheme();
  const preferences = useStoredPreferences(device);
  const client = useStartedClient(device, preferences?.serverUrl);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <PreferencesContext value={preferences}>
            {client && <ClientRoot client={client} pushService={pushService} />}
          </PreferencesContext>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function HalaqaApp(props: HalaqaAppProps): ReactNode {
  return (
    <ThemeContext value={useSystemTheme()}>
      <ThemedApp {...props} />
    </ThemeContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
