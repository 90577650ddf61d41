import { describe, expect, it, vi } from 'vitest';
import { copyText } from '../clipboard';

const setString = vi.hoisted(() => vi.fn());
vi.mock('@react-native-clipboard/clipboard', () => ({ default: { setString } }));

describe('copyText', () => {
  it('puts the text on the clipboard', async () => {
    await copyText('AB23CD');
    expect(setString).toHaveBeenCalledWith('AB23CD');
  });

  it('rejects when the native call throws', async () => {
    setString.mockImplementationOnce(() => {
      throw new Error('Clipboard is unavailable');
    });
    await expect(copyText('AB23CD')).rejects.toThrow('Clipboard is unavailable');
  });
});
