/** Makes an uploaded image upright, bounded in size and free of metadata, with a thumbnail. */
import sharp, { type Sharp } from 'sharp';
import { MAX_PHOTO_SIDE_PX, type Dimensions } from '@halaqa/contract';
import { removeGifMetadata } from './gif-metadata';

export const THUMBNAIL_MIME_TYPE = 'image/webp';
/** Twice the width of a message, for dense screens. */
const THUMBNAIL_SIDE_PX = 560;
const MAX_PHOTO_PIXELS = 8192 * 8192;
/** Lower than for a photo, because readers' phones decode a GIF at its original size. */
const MAX_GIF_FRAME_PIXELS = 4096 * 2048;

export interface ConvertedImage extends Dimensions {
  fileName: string;
  mimeType: string;
  content: Buffer;
  thumbnail: Buffer;
}

function fitInside(image: Sharp, sidePx: number): Sharp {
  return image.clone().resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true });
}

function createThumbnail(image: Sharp): Promise<Buffer> {
  return fitInside(image, THUMBNAIL_SIDE_PX).webp({ quality: 65, effort: 2 }).toBuffer();
}

async function convertGif(original: Buffer): Promise<ConvertedImage> {
  const content = removeGifMetadata(original);
  const firstFrame = sharp(content, { limitInputPixels: MAX_GIF_FRAME_PIXELS });
  const { width, height } = await firstFrame.metadata();
  const thumbnail = await createThumbnail(firstFrame);
  return { fileName: 'animation.gif', mimeType: 'image/gif', content, thumbnail, width, height };
}

async function convertPhoto(original: Buffer, format: 'png' | 'jpeg'): Promise<ConvertedImage> {
  // Some cameras write JPEGs that decode completely but with a warning.
  const image = sharp(original, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MAX_PHOTO_PIXELS,
  });
  const resized = fitInside(image, MAX_PHOTO_SIDE_PX);
  const encoded =
    format === 'png' ? resized.png() : resized.flatten({ background: 'white' }).jpeg();
  const [{ data, info }, thumbnail] = await Promise.all([
    encoded.toBuffer({ resolveWithObject: true }),
    createThumbnail(image),
  ]);
  return {
    fileName: format === 'png' ? 'photo.png' : 'photo.jpg',
    mimeType: `image/${format}`,
    content: data,
    thumbnail,
    width: info.width,
    height: info.height,
  };
}

/** `mimeType` must come from the bytes. Rejects for a corrupt, oversized or unsupported image. */
export async function convertImage(original: Buffer, mimeType: string): Promise<ConvertedImage> {
  if (mimeType === 'image/gif') return convertGif(original);
  if (/^image\/a?png$/.test(mimeType)) return convertPhoto(original, 'png');
  if (/^image\/(jpeg|webp|avif)$/.test(mimeType)) return convertPhoto(original, 'jpeg');
  throw new Error(`Unsupported image type ${mimeType}`);
}
