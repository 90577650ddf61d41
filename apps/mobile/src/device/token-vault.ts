/** Keeps the tokens in the iOS keychain or the Android keystore. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenVault } from '@halaqa/client';

const service = 'org.halaqa.app.session';

/** The iOS keychain outlives an uninstall. This key, in the app's own storage, does not. */
const INSTALLATION_KEY = 'token-vault-written';

export const tokenVault: TokenVault = {
  async read() {
    const isNewInstallation = (await AsyncStorage.getItem(INSTALLATION_KEY)) === null;
    if (isNewInstallation) {
      await resetGenericPassword({ service });
      return null;
    }
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async write(secret) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    const result = await setGenericPassword('session', secret, { service, accessible });
    if (!result) throw new Error(`setGenericPassword returned false for service ${service}`);
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
