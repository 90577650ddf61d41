/** Says why a refused permission is needed, and how to grant it. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DevicePermission } from '@halaqa/client';
import { useDevice } from '../../app/contexts';
import { AppText, ConfirmSheet, Notice, Sheet } from '../../ui';

interface PermissionSheetProps {
  permission: DevicePermission;
  onClose: () => void;
}

export function PermissionSheet({ permission, onClose }: PermissionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const title = t(`files.permissionTitles.${permission}`);
  const reason = t(`files.permissionReasons.${permission}`);
  if (openSettings) {
    return (
      <ConfirmSheet
        title={title}
        message={reason}
        confirmLabel={t('files.openSettings')}
        onConfirm={openSettings}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="secondaryText">{reason}</AppText>
      <Notice text={t('files.browserPermissionSteps')} />
    </Sheet>
  );
}
