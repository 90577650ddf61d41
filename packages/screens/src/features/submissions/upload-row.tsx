/** One file of a queued submission: its progress, or its failure with a retry. */
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectUploadProgress, type OutboxFile } from '@halaqa/client';
import { useAccount, useAccountSelector } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { AppText, IconButton, ProgressBar } from '../../ui';
import { FileRow } from '../files/file-rows';

function UploadStatus({ file }: { file: OutboxFile }): ReactNode {
  const { t } = useTranslation();
  const fraction = useAccountSelector(state => selectUploadProgress(state, file));
  if (file.error) {
    return (
      <AppText variant="caption" color="danger">
        {t('files.notUploaded')}
      </AppText>
    );
  }
  if (file.attachmentId) {
    return (
      <AppText variant="caption" color="success">
        {t('files.uploaded')}
      </AppText>
    );
  }
  return <ProgressBar fraction={fraction} label={t('files.uploading')} />;
}

export function UploadRow({ clientId, file }: { clientId: string; file: OutboxFile }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const retry = useAction(() => outbox.retryFile(clientId, file));
  const retryButton = (
    <IconButton
      icon={RotateCw}
      label={t('files.retryUpload', { name: file.fileName })}
      onPress={retry.run}
    />
  );
  return (
    <FileRow file={file} trailing={file.error && retryButton}>
      <UploadStatus file={file} />
    </FileRow>
  );
}
