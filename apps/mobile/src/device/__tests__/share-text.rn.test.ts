import { Share } from 'react-native';
import { describe, expect, it, vi } from 'vitest';
import { shareText } from '../share-text';

describe('shareText', () => {
  it('passes the text as the message, the only field that both platforms share', async () => {
    const share = vi.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await shareText('https://halaqa.test/app/invite/AB23CD');
    expect(share).toHaveBeenCalledWith({ message: 'https://halaqa.test/app/invite/AB23CD' });
  });

  it('resolves when the user dismisses the sheet', async () => {
    vi.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
    await expect(shareText('text')).resolves.toBeUndefined();
  });

  it('rejects when the sheet cannot open', async () => {
    vi.spyOn(Share, 'share').mockRejectedValue(new Error('Failed to open share dialog'));
    await expect(shareText('text')).rejects.toThrow('Failed to open share dialog');
  });
});
