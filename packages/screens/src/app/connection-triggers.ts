/** Tells the connection when the network or the app's foreground state changes. */
import NetInfo from '@react-native-community/netinfo';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { selectConnectionStatus, type Account } from '@halaqa/client';
import { useAccount } from './contexts';

// By default NetInfo probes a third-party address. Only our own server's reachability matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}

function handleAppStateChange(account: Account): void {
  // Timers pause in the background, and the system may end the app there without notice.
  if (AppState.currentState !== 'active') return void account.flushCache();
  const { connection, rooms, store } = account;
  if (selectConnectionStatus(store.getState()) !== 'online') return connection.reconnect();
  void connection.checkLiveness();
  // A failure is retried automatically.
  rooms.refreshAll().catch(() => undefined);
}

export function useConnectionTriggers(): void {
  const account = useAccount();
  const { connection } = account;

  useEffect(() => {
    let previousNetwork: string | undefined;
    return NetInfo.addEventListener(({ type, isConnected }) => {
      const network = `${type}:${isConnected}`;
      if (previousNetwork !== undefined && network !== previousNetwork) connection.reconnect();
      previousNetwork = network;
    });
  }, [connection]);

  useEffect(() => subscribeToAppState(() => handleAppStateChange(account)), [account]);
}
