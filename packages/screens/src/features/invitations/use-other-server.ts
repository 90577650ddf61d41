import { useDevice, usePreferences } from '../../app/contexts';
import { parseServerAddress } from '../accounts/server-address';
import type { Invitation } from './invitation-url';

/** Returns the origin of the invitation's server if the phone app is set to another, else null. */
export function useOtherServer({ server }: Invitation): string | null {
  const { serverUrl } = usePreferences();
  const { isEditable } = useDevice().server;
  if (!isEditable || !server) return null;
  // A repeated query parameter arrives as an array. Cleartext is refused when the user saves it.
  const origin = parseServerAddress(String(server), true);
  return origin === parseServerAddress(serverUrl, true) ? null : origin;
}
