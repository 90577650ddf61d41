/** Keeps the tokens in the iOS keychain or the Android keystore. */
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenVault } from '@halaqa/client';

const service = 'org.halaqa.app.session';

export const tokenVault: TokenVault = {
  async read() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async write(secret) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    const result = await setGenericPassword('session', secret, { service, accessible });
    if (!result) throw new Error(`setGenericPassword returned false for service ${service}`);
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
