/** Uploads one file. The transfer times out only when it stops making progress. */
import { attachmentEndpoints, createInvalidInputError } from '@halaqa/contract';
import type { Attachment, UploadPurpose } from '@halaqa/contract';
import type { DeviceFiles, LocalFile } from '../device';
import type { Api } from './api';

const STALL_TIMEOUT_MS = 60_000;

export interface UploadOptions {
  purpose: UploadPurpose;
  signal?: AbortSignal;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export async function uploadFile(
  api: Api,
  files: DeviceFiles,
  file: LocalFile,
  { purpose, signal, onProgress }: UploadOptions
): Promise<Attachment> {
  const part = await files.readUploadPart(file).catch(() => {
    throw createInvalidInputError({ file: { reason: 'invalid' } });
  });
  const form = new FormData();
  form.append('purpose', purpose);
  // React Native percent-encodes a part's own file name, so the name travels as a field.
  form.append('fileName', file.fileName);
  if (file.durationSec !== undefined) form.append('durationSec', String(file.durationSec));
  form.append('file', part as Blob);

  const transfer = new AbortController();
  const abortTransfer = (): void => transfer.abort();
  let stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  if (signal?.aborted) abortTransfer();
  signal?.addEventListener('abort', abortTransfer);
  try {
    return await api.call(attachmentEndpoints.uploadAttachment, undefined, {
      data: form,
      // The platform adds the boundary. Without this header axios declares a URL-encoded form,
      // which Android refuses for multipart bodies.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: transfer.signal,
      onUploadProgress: ({ progress = 0 }) => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
        onProgress?.(progress);
      },
    });
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}
