import { writeFileSync } from 'node:fs';
import { saveDocuments } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import Share from 'react-native-share';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { downloadFile, listCacheFiles, stopDownload } from '@halaqa/test/native-file-system';
import { openFile, saveFile } from '../file-sharing';
import { phoneMediaStore } from '../media-store';
import { AudioPlayer } from '../players';

vi.mock('@dr.pogodin/react-native-fs', () => import('@halaqa/test/native-file-system'));
vi.mock('@react-native-documents/picker', () => ({
  saveDocuments: vi.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));
vi.mock('@react-native-documents/viewer', () => ({
  viewDocument: vi.fn(),
  isErrorWithCode: error => 'code' in error,
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
}));
vi.mock('react-native-share', () => ({ default: { open: vi.fn() } }));
vi.mock('react-native-video', () => ({ default: 'Video' }));

const FILE = { uri: 'file:///cache/a.xyz', fileName: 'a.xyz', mimeType: 'chemical/x-xyz' };
const createNativeError = code => Object.assign(new Error(code), { code });

function startDownload(promise, signal = new AbortController().signal) {
  downloadFile.mockImplementation(({ toFile }) => {
    writeFileSync(toFile, 'bytes');
    return { jobId: 7, promise };
  });
  return phoneMediaStore.download('key', { fileName: '../تقرير 100%.pdf', signal });
}

beforeEach(async () => {
  vi.resetAllMocks();
  await phoneMediaStore.clear();
});

describe('phoneMediaStore', () => {
  it('keeps a download under its safe name until it is deleted', async () => {
    const uri = await startDownload(Promise.resolve({ statusCode: 200 }));
    expect(decodeURIComponent(uri)).toMatch(/\/media\/key\/تقرير 100%\.pdf$/);
    expect(await phoneMediaStore.find('key', '../تقرير 100%.pdf')).toBe(uri);
    expect(await phoneMediaStore.list()).toMatchObject([{ key: 'key' }]);
    await phoneMediaStore.delete('key');
    expect(await listCacheFiles()).toEqual([]);
  });

  it('keeps nothing of a refused download', async () => {
    await expect(startDownload(Promise.resolve({ statusCode: 404 }))).rejects.toThrow('404');
    expect(await listCacheFiles()).toEqual([]);
  });

  it('keeps nothing of a cancelled download that never settles', async () => {
    const controller = new AbortController();
    const downloading = startDownload(new Promise(() => {}), controller.signal);
    await expect.poll(() => downloadFile).toHaveBeenCalled();
    controller.abort();
    await expect(downloading).rejects.toThrow('cancelled');
    expect(stopDownload).toHaveBeenCalledWith(7);
    expect(await listCacheFiles()).toEqual([]);
  });
});

describe('openFile', () => {
  it('shows the file in a viewer', async () => {
    await openFile(FILE);
    expect(viewDocument).toHaveBeenCalledWith({ uri: FILE.uri, mimeType: FILE.mimeType });
    expect(Share.open).not.toHaveBeenCalled();
  });

  it('offers the share sheet if no app can show the file', async () => {
    viewDocument.mockRejectedValue(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));
    await openFile(FILE);
    expect(Share.open).toHaveBeenCalledWith({ url: FILE.uri, failOnCancel: false });
  });
});

describe('saveFile', () => {
  it('does not treat a cancellation as a failure', async () => {
    saveDocuments.mockRejectedValue(createNativeError('OPERATION_CANCELED'));
    await expect(saveFile(FILE)).resolves.toBeUndefined();
  });

  it('rejects when the copy could not be written', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No space left' }]);
    await expect(saveFile(FILE)).rejects.toThrow('No space left');
  });
});

describe('AudioPlayer', () => {
  const source = { uri: 'https://halaqa.test/attachments/1', accessToken: 'token' };

  it('authorizes a stream with the access token', () => {
    render(createElement(AudioPlayer, { source }));
    expect(screen.root.props.source.headers).toEqual({ Authorization: 'Bearer token' });
  });

  it('reports an interruption only when it loses the audio focus', () => {
    const onInterrupt = vi.fn();
    render(createElement(AudioPlayer, { source, onInterrupt }));
    fireEvent(screen.root, 'audioFocusChanged', { hasAudioFocus: true });
    fireEvent(screen.root, 'audioFocusChanged', { hasAudioFocus: false });
    expect(onInterrupt).toHaveBeenCalledOnce();
  });
});
