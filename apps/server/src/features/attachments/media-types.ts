/** Decides a file's MIME type, and whether a browser may display it inline. */
import { fileTypeFromBuffer } from 'file-type';

const UNKNOWN_MIME_TYPE = 'application/octet-stream';
const INLINE_MIME_TYPE = /^(image\/(jpeg|png|apng|gif|webp|avif)$|audio\/|video\/)/;
const WELL_FORMED_MIME_TYPE = /^[\w.+-]{1,60}\/[\w.+-]{1,100}$/;

/** How much of a file's start `resolveMimeType` needs. */
export const SIGNATURE_BYTES = 4100;

export function isInlineMimeType(mimeType: string): boolean {
  return INLINE_MIME_TYPE.test(mimeType);
}

/** An image, audio or video type is assigned only when the bytes confirm it. */
export async function resolveMimeType(signature: Buffer, declaredType: string): Promise<string> {
  // file-type throws when a container's index lies beyond the sampled bytes.
  const detected = await fileTypeFromBuffer(signature).catch(() => undefined);
  const detectedType = detected?.mime.split(';')[0];
  // These containers have the same signature with and without a video track.
  const container = /^video\/(mp4|webm|3gpp)$/.exec(detectedType ?? '')?.[1];
  if (container && declaredType.startsWith('audio/')) return `audio/${container}`;
  if (detectedType && /^(image|audio|video)\//.test(detectedType)) return detectedType;
  const isUsable =
    WELL_FORMED_MIME_TYPE.test(declaredType) &&
    declaredType !== UNKNOWN_MIME_TYPE &&
    !isInlineMimeType(declaredType);
  return isUsable ? declaredType : (detectedType ?? UNKNOWN_MIME_TYPE);
}

/** Anything that is not inline media is served as opaque bytes, so that it can never execute. */
export function getServedMimeType(mimeType: string): string {
  return isInlineMimeType(mimeType) || mimeType === 'application/pdf'
    ? mimeType
    : UNKNOWN_MIME_TYPE;
}
