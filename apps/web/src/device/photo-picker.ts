/** Picks photos and resizes them on a canvas. */
import type { LocalFile } from '@halaqa/client';
import { choosePhotoFormat, fitPhotoDimensions, PHOTO_JPEG_QUALITY } from '@halaqa/contract';
import type { PhotoPickOptions } from '@halaqa/screens';
import { chooseFiles } from './file-chooser';
import { describeBrowserFile } from './files';

async function encodePhoto(original: File, bitmap: ImageBitmap): Promise<LocalFile> {
  const { fileName, mimeType: type } = choosePhotoFormat(original.name, original.type);
  const { width, height } = fitPhotoDimensions(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for a ${width}x${height} canvas`);
  if (type === 'image/jpeg') {
    // Transparent pixels would otherwise turn black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type, quality: PHOTO_JPEG_QUALITY });
  return { ...describeBrowserFile(new File([blob], fileName, { type })), width, height };
}

async function preparePhoto(file: File): Promise<LocalFile> {
  const bitmap =
    file.type.startsWith('image/') && (await createImageBitmap(file).catch(() => null));
  if (!bitmap) return describeBrowserFile(file);
  try {
    const isGif = (await file.slice(0, 4).text()) === 'GIF8';
    if (!isGif) return await encodePhoto(file, bitmap);
    const { width, height } = bitmap;
    return { ...describeBrowserFile(file), mimeType: 'image/gif', width, height };
  } finally {
    bitmap.close();
  }
}

export async function preparePhotos(files: File[]): Promise<LocalFile[]> {
  const photos: LocalFile[] = [];
  // One at a time, because a decoded photo takes about 50 MB of memory.
  for (const file of files) photos.push(await preparePhoto(file));
  return photos;
}

export async function pickPhotos({ source, limit }: PhotoPickOptions): Promise<LocalFile[]> {
  const capture = source === 'camera' ? 'environment' : undefined;
  return preparePhotos(await chooseFiles({ multiple: limit > 1, accept: 'image/*', capture }));
}
