/** Picks photos from the library or the camera, and resizes them. */
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary, type Asset } from 'react-native-image-picker';
import { PermissionDeniedError, type LocalFile } from '@halaqa/client';
import { choosePhotoFormat, fitPhotoDimensions, PHOTO_JPEG_QUALITY } from '@halaqa/contract';
import type { PhotoPickOptions } from '@halaqa/screens';
import { convertUriToPath } from './file-uri';
import { requirePermission } from './permissions';
import { moveToTemporaryFile } from './temporary-files';

/** An old Android gallery may hand over the user's own file, which must stay where it is. */
function isPickerCopy(uri: string): boolean {
  return Platform.OS === 'ios' || convertUriToPath(uri).startsWith(`${CachesDirectoryPath}/`);
}

async function resizePhoto(original: LocalFile): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(original.uri);
  // The decoded image is upright, whereas the picker's dimensions may precede the EXIF rotation.
  const decoded = await context.renderAsync().catch(() => null);
  try {
    if (!decoded) return original;
    const { fileName, mimeType } = choosePhotoFormat(original.fileName, original.mimeType);
    const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const resized = await context.resize(fitPhotoDimensions(decoded)).renderAsync();
    const { uri, width, height } = await resized
      .saveAsync({ format, compress: PHOTO_JPEG_QUALITY })
      .finally(() => resized.release());
    return { ...(await moveToTemporaryFile(uri)), fileName, mimeType, width, height };
  } finally {
    decoded?.release();
    context.release();
  }
}

async function preparePhoto({ uri, width, height, ...asset }: Asset): Promise<LocalFile> {
  if (!uri) throw new Error('The image picker returned an asset without a uri');
  const original = {
    uri,
    fileName: asset.fileName ?? 'photo',
    mimeType: asset.type ?? 'application/octet-stream',
    sizeBytes: asset.fileSize ?? 0,
    ...(isPickerCopy(uri) && (await moveToTemporaryFile(uri))),
  };
  return asset.type === 'image/gif' ? { ...original, width, height } : resizePhoto(original);
}

export async function pickPhotos({ source, limit }: PhotoPickOptions): Promise<LocalFile[]> {
  // Without the permission, the iOS picker shows a black viewfinder instead of failing.
  if (source === 'camera') await requirePermission('camera');
  // The picker's own maxWidth and quality would flatten a GIF on Android.
  const response = await (source === 'camera'
    ? launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' })
    : launchImageLibrary({ mediaType: 'photo', selectionLimit: limit }));
  if (response.errorCode === 'permission') {
    throw new PermissionDeniedError(source === 'camera' ? 'camera' : 'photos');
  }
  if (response.errorCode) {
    throw new Error(`The image picker failed: ${response.errorMessage ?? response.errorCode}`);
  }
  const photos: LocalFile[] = [];
  // One at a time, because a decoded photo takes about 50 MB of memory.
  for (const asset of response.assets ?? []) photos.push(await preparePhoto(asset));
  return photos;
}
