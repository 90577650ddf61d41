/** Asks where an attachment should come from. */
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@halaqa/contract';
import type { PhotoPickOptions } from '../../device/device';
import { useFormatters } from '../../i18n/formatters';
import { IconAvatar, ListRow, Sheet } from '../../ui';

export type AttachmentSource = PhotoPickOptions['source'] | 'documents';

interface AttachMenuProps {
  onChoose: (source: AttachmentSource) => void;
  onClose: () => void;
}

export function AttachMenu({ onChoose, onClose }: AttachMenuProps): ReactNode {
  const { t } = useTranslation();
  const limit = useFormatters().formatBytes(LIMITS.maxFileBytes);
  return (
    <Sheet isMenu title={t('composer.attach')} onClose={onClose}>
      <ListRow
        leading={<IconAvatar icon={Images} />}
        title={t('composer.library')}
        description={t('composer.libraryHint')}
        onPress={() => onChoose('library')}
      />
      <ListRow
        leading={<IconAvatar icon={Camera} />}
        title={t('composer.camera')}
        description={t('composer.cameraHint')}
        onPress={() => onChoose('camera')}
      />
      <ListRow
        leading={<IconAvatar icon={FileText} />}
        title={t('composer.documents')}
        description={t('composer.documentsHint', { limit })}
        onPress={() => onChoose('documents')}
      />
    </Sheet>
  );
}
