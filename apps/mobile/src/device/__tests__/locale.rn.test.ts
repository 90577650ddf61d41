import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { phoneLocale } from '../locale';

vi.mock('expo', () => ({ reloadAppAsync: vi.fn() }));

const allowRTL = vi.spyOn(I18nManager, 'allowRTL');
const forceRTL = vi.spyOn(I18nManager, 'forceRTL');

beforeEach(() => {
  vi.resetAllMocks();
});

describe('phoneLocale', () => {
  it('keeps English left-to-right on an Arabic device', () => {
    phoneLocale.apply('en');
    expect(allowRTL).toHaveBeenCalledWith(false);
    expect(forceRTL).toHaveBeenCalledWith(false);
  });

  it('stores a new direction before it reloads', async () => {
    await phoneLocale.reloadIfNeeded('ar');
    expect(forceRTL).toHaveBeenCalledWith(true);
    expect(forceRTL).toHaveBeenCalledBefore(reloadAppAsync);
  });

  it('does not reload when the direction is unchanged', async () => {
    await phoneLocale.reloadIfNeeded('en');
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  it('rejects when the reload fails', async () => {
    reloadAppAsync.mockRejectedValue(new Error('No current activity'));
    await expect(phoneLocale.reloadIfNeeded('ar')).rejects.toThrow('No current activity');
  });
});
