import { readFile } from 'node:fs/promises';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { writeCacheFile } from '@halaqa/test/native-file-system';
import { pickDocuments } from '../document-picker';

vi.mock('@dr.pogodin/react-native-fs', () => import('@halaqa/test/native-file-system'));
vi.mock('@react-native-documents/picker', () => ({
  pick: vi.fn(),
  keepLocalCopy: vi.fn(),
  isErrorWithCode: error => 'code' in error,
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));

const DOCUMENT = {
  uri: 'content://documents/1',
  name: 'تقرير #1.pdf',
  type: 'application/pdf',
  size: null,
};
const createNativeError = code => Object.assign(new Error(code), { code });

beforeEach(() => {
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockImplementation(async () => [
    { status: 'success', localUri: await writeCacheFile('picked', 'report') },
  ]);
});

describe('pickDocuments', () => {
  it('gives a local copy with the original name and the measured size', async () => {
    const [file] = await pickDocuments({ multiple: false });
    expect(file).toMatchObject({ fileName: DOCUMENT.name, mimeType: DOCUMENT.type, sizeBytes: 6 });
    expect(await readFile(new URL(file.uri), 'utf8')).toBe('report');
  });

  it('accepts a document whose provider gives no name or type', async () => {
    pick.mockResolvedValue([{ ...DOCUMENT, name: null, type: null }]);
    expect(await pickDocuments({ multiple: false })).toMatchObject([
      { fileName: 'file', mimeType: 'application/octet-stream' },
    ]);
  });

  it('returns nothing after a cancellation', async () => {
    pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));
    expect(await pickDocuments({ multiple: true })).toEqual([]);
  });

  it('rejects when the provider refuses to give the content', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Permission Denial' }]);
    await expect(pickDocuments({ multiple: true })).rejects.toThrow('Permission Denial');
  });

  it('rejects when the picker cannot open', async () => {
    pick.mockRejectedValue(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));
    await expect(pickDocuments({ multiple: true })).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
  });
});
