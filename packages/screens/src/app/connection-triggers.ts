/** Tells the connection when the network or the app's foreground state changes. */
import NetInfo from '@react-native-community/netinfo';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { selectConnectionStatus } from '@halaqa/client';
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

export function useConnectionTriggers(): void {
  const { connection, rooms, store } = useAccount();

  useEffect(() => {
    let previousNetwork: string | undefined;
    return NetInfo.addEventListener(({ type, isConnected }) => {
      const network = `${type}:${isConnected}`;
      if (previousNetwork !== undefined && network !== previousNetwork) connection.reconnect();
      previousNetwork = network;
    });
  }, [connection]);

  useEffect(
    () =>
      subscribeToAppState(() => {
        if (AppState.currentState !== 'active') return;
        if (selectConnectionStatus(store.getState()) !== 'online') connection.reconnect();
        else rooms.refreshAll().catch(() => connection.reconnect());
      }),
    [connection, rooms, store]
  );
}
