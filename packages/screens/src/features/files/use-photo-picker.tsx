/** Picks photos, and explains a refused permission. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionDeniedError, type DevicePermission, type LocalFile } from '@halaqa/client';
import { useDevice } from '../../app/contexts';
import type { PhotoPickOptions } from '../../device/device';
import { useToast } from '../../ui';
import { PermissionSheet } from './permission-sheet';

export interface PhotoPicker {
  /** Resolves with at most `limit` files: none if the user cancels or refuses the permission. */
  pickPhotos: (options: PhotoPickOptions) => Promise<LocalFile[]>;
  /** Render it. It is null until a permission is refused. */
  permissionSheet: ReactNode;
}

export function usePhotoPicker(): PhotoPicker {
  const { t } = useTranslation();
  const device = useDevice();
  const showToast = useToast();
  const [deniedPermission, setDeniedPermission] = useState<DevicePermission | null>(null);

  async function pickPhotos({ source, limit }: PhotoPickOptions): Promise<LocalFile[]> {
    try {
      const photos = await device.pickPhotos({ source, limit });
      if (photos.length > limit) {
        showToast({
          text: t('files.tooManyPhotos', { limit, total: photos.length }),
          tone: 'danger',
        });
      }
      return photos.slice(0, limit);
    } catch (error) {
      if (!(error instanceof PermissionDeniedError)) throw error;
      setDeniedPermission(error.permission);
      return [];
    }
  }

  return {
    pickPhotos,
    permissionSheet: deniedPermission && (
      <PermissionSheet permission={deniedPermission} onClose={() => setDeniedPermission(null)} />
    ),
  };
}
