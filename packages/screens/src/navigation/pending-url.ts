/**
 * Keeps the link to open after sign-in. A browser keeps it in its address bar as well; on a phone
 * it is the launch URL, or the last link received while signed out.
 */
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

let pendingUrl: Promise<string | null | undefined> | undefined;
let hasSignedIn = false;

/** Whether an account has already opened the address that the app started with. */
export function isLaunchUrlConsumed(): boolean {
  return hasSignedIn;
}

export function getPendingUrl(): Promise<string | null | undefined> {
  return (pendingUrl ??= Linking.getInitialURL());
}

export function setPendingUrl(url: string | null): void {
  pendingUrl = Promise.resolve(url);
}

/** For the signed-out screens: records incoming links, and returns the latest. */
export function usePendingUrl(): string | null {
  const [url, setUrl] = useState<string | null>(null);
  useEffect(() => {
    void getPendingUrl().then(earlierUrl => setUrl(latest => latest ?? earlierUrl ?? null));
    const subscription = Linking.addEventListener('url', event => {
      setPendingUrl(event.url);
      setUrl(event.url);
    });
    return () => subscription.remove();
  }, []);
  return url;
}

/** For the navigator that opens the link, so that a later sign-in does not open it again. */
export function useClearedPendingUrl(): void {
  useEffect(() => {
    hasSignedIn = true;
    setPendingUrl(null);
  }, []);
}
