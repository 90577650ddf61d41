/** The size and name of a photo after the device has re-encoded it. */

export const MAX_PHOTO_SIDE_PX = 2048;
/** From 0 to 1. */
export const PHOTO_JPEG_QUALITY = 0.85;

export interface Dimensions {
  width: number;
  height: number;
}

/** Scales down, never up, until neither side exceeds `MAX_PHOTO_SIDE_PX`. */
export function fitPhotoDimensions({ width, height }: Dimensions): Dimensions {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  const scaleSide = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** A PNG stays one, which keeps screenshots sharp. Every other format becomes a JPEG. */
export function choosePhotoFormat(
  originalName: string,
  originalMimeType: string
): { fileName: string; mimeType: 'image/png' | 'image/jpeg' } {
  const baseName = originalName.replace(/\.\w+$/, '');
  return originalMimeType === 'image/png'
    ? { fileName: `${baseName}.png`, mimeType: 'image/png' }
    : { fileName: `${baseName}.jpg`, mimeType: 'image/jpeg' };
}
