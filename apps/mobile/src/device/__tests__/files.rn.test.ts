import { writeFileSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { downloadFile, listCacheFiles, writeCacheFile } from '@halaqa/test/native-file-system';
import { phoneFiles } from '../files';

vi.mock('@dr.pogodin/react-native-fs', () => import('@halaqa/test/native-file-system'));
vi.mock('@react-native-documents/picker', () => ({}));
vi.mock('@react-native-documents/viewer', () => ({ viewDocument: vi.fn() }));
vi.mock('react-native-share', () => ({ default: { open: vi.fn() } }));

const ZIP_NAME = 'واجب #1 100%.zip';

async function storeCopyAndDeleteOriginal() {
  const uri = await writeCacheFile('حل 100%.pdf', 'answer');
  const copy = await phoneFiles.storeCopy({ uri, mimeType: 'application/pdf' });
  await rm(new URL(uri));
  return copy;
}

function startDownload(getResult, overrides = {}) {
  downloadFile.mockImplementation(options => {
    writeFileSync(options.toFile, 'bytes');
    return { jobId: 1, promise: getResult(options) };
  });
  const { signal } = new AbortController();
  return phoneFiles.download({ roomId: 'room', fileName: ZIP_NAME, signal, ...overrides });
}

const completeDownload = overrides => startDownload(async () => ({ statusCode: 200 }), overrides);

beforeEach(async () => {
  vi.resetAllMocks();
  await phoneFiles.deleteDownloads();
});

describe('an outbox copy', () => {
  it('can be uploaded after the original is gone', async () => {
    const part = await phoneFiles.readUploadPart(await storeCopyAndDeleteOriginal());
    expect(part.type).toBe('application/pdf');
    expect(await readFile(new URL(part.uri), 'utf8')).toBe('answer');
  });

  it('cannot be uploaded once deleted', async () => {
    const copy = await storeCopyAndDeleteOriginal();
    await phoneFiles.deleteCopy(copy);
    await expect(phoneFiles.readUploadPart(copy)).rejects.toThrow('does not exist');
  });

  it('is not made from an unreadable file', async () => {
    await expect(phoneFiles.storeCopy({ uri: 'file:///missing.pdf' })).rejects.toThrow('ENOENT');
  });
});

describe('a download', () => {
  it('reaches the share sheet as a URI that resolves to the file', async () => {
    await completeDownload();
    const [{ url }] = Share.open.mock.lastCall;
    expect(await readFile(new URL(url), 'utf8')).toBe('bytes');
  });

  it('opens in the viewer if its type is known', async () => {
    await completeDownload({ fileName: 'a.pdf', mimeType: 'application/pdf' });
    expect(viewDocument).toHaveBeenCalledWith({
      uri: expect.stringMatching(/\/a\.pdf$/),
      mimeType: 'application/pdf',
    });
  });

  it('succeeds when the user dismisses the share sheet', async () => {
    Share.open.mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel) throw new Error('User did not share');
      return { success: false, dismissedAction: true };
    });
    await expect(completeDownload()).resolves.toBeUndefined();
  });

  it('rejects when the share sheet cannot open', async () => {
    Share.open.mockRejectedValue(new Error('not_available'));
    await expect(completeDownload()).rejects.toThrow('not_available');
  });

  it('leaves no file when the server refuses it', async () => {
    await expect(startDownload(async () => ({ statusCode: 403 }))).rejects.toThrow('403');
    expect(await listCacheFiles()).toEqual([]);
  });

  it('leaves no file when the connection fails', async () => {
    await expect(startDownload(() => Promise.reject(new Error('timeout')))).rejects.toThrow(
      'timeout'
    );
    expect(await listCacheFiles()).toEqual([]);
  });

  it('rejects when iOS reports an interruption only as resumable', async () => {
    const download = startDownload(({ resumable }) => new Promise(() => resumable({ jobId: 1 })));
    await expect(download).rejects.toThrow('interrupted');
  });

  it('does not start once cancelled', async () => {
    await expect(completeDownload({ signal: AbortSignal.abort() })).rejects.toThrow('cancelled');
    expect(downloadFile).not.toHaveBeenCalled();
  });

  it('is deleted with its own room only', async () => {
    await completeDownload({ roomId: 'deleted', fileName: 'deleted.zip' });
    await completeDownload({ roomId: 'kept' });
    await phoneFiles.deleteDownloads('deleted');
    expect(await listCacheFiles()).toEqual([ZIP_NAME]);
  });
});
