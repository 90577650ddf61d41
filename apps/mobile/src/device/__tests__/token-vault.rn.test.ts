import { beforeEach, describe, expect, it, vi } from 'vitest';
import { tokenVault } from '../token-vault';

const keychain = vi.hoisted(() => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: vi.fn(),
  setGenericPassword: vi.fn(),
  resetGenericPassword: vi.fn(),
}));
vi.mock('react-native-keychain', () => keychain);

const storedValues = vi.hoisted(() => new Map());
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async key => storedValues.get(key) ?? null,
    setItem: async (key, value) => void storedValues.set(key, value),
  },
}));

const service = 'org.halaqa.app.session';

beforeEach(async () => {
  keychain.setGenericPassword.mockResolvedValue({ service, storage: 'keychain' });
  await tokenVault.write('earlier secret');
  vi.resetAllMocks();
});

describe('token vault', () => {
  it('stores the secret so that no backup carries it to another device', async () => {
    keychain.setGenericPassword.mockResolvedValue({ service, storage: 'keychain' });
    await tokenVault.write('secret');
    expect(keychain.setGenericPassword).toHaveBeenCalledWith('session', 'secret', {
      service,
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    });
  });

  it('rejects a write that the keychain declines', async () => {
    keychain.setGenericPassword.mockResolvedValue(false);
    await expect(tokenVault.write('secret')).rejects.toThrow('returned false');
  });

  it('reads the stored secret', async () => {
    keychain.getGenericPassword.mockResolvedValue({
      service,
      username: 'session',
      password: 'secret',
    });
    expect(await tokenVault.read()).toBe('secret');
  });

  it('does not read the secret that an earlier installation left in the keychain', async () => {
    storedValues.clear();
    keychain.getGenericPassword.mockResolvedValue({ service, password: 'earlier secret' });
    expect(await tokenVault.read()).toBeNull();
  });

  it('reads null when nothing is stored', async () => {
    keychain.getGenericPassword.mockResolvedValue(false);
    expect(await tokenVault.read()).toBeNull();
  });

  it('rejects a failed read, which must not look like a sign-out', async () => {
    const error = Object.assign(new Error('Keystore is busy'), { code: 'E_STORAGE_ACCESS_ERROR' });
    keychain.getGenericPassword.mockRejectedValue(error);
    await expect(tokenVault.read()).rejects.toBe(error);
  });

  it('clears only its own entry', async () => {
    keychain.resetGenericPassword.mockResolvedValue(true);
    await tokenVault.clear();
    expect(keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
  });
});
