/** One file of a queued submission: its progress, or its failure with a retry. */
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  selectIsUploading,
  selectUploadProgress,
  type OutboxFile,
  type SubmissionEntry,
} from '@halaqa/client';
import type { Attachment } from '@halaqa/contract';
import { useAccount, useAccountSelector } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { AppText, ConfirmSheet, IconButton, ProgressBar, Row } from '../../ui';
import { FileRow } from '../files/file-rows';

interface UploadRowProps {
  entry: SubmissionEntry;
  file: OutboxFile;
}

export function KeptFileRow({ file }: { file: Attachment }): ReactNode {
  const { t } = useTranslation();
  return (
    <FileRow file={file}>
      <AppText variant="caption" color="success">
        {t('submissions.keptFile')}
      </AppText>
    </FileRow>
  );
}

function UploadStatus({ file }: { file: OutboxFile }): ReactNode {
  const { t } = useTranslation();
  const isUploading = useAccountSelector(state => selectIsUploading(state, file));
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
  if (isUploading) return <ProgressBar fraction={fraction} label={t('files.uploading')} />;
  return (
    <AppText variant="caption" color="secondaryText">
      {t('submissions.waitingFile')}
    </AppText>
  );
}

function FailedFileActions({ entry, file }: UploadRowProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const retry = useAction(() => outbox.retryFile(entry.clientId, file));
  const hasOtherFiles = entry.files.length + entry.keptAttachmentIds.length > 1;
  const name = file.fileName;
  return (
    <Row gap="xs">
      <IconButton icon={RotateCw} label={t('files.retryUpload', { name })} onPress={retry.run} />
      {hasOtherFiles && (
        <IconButton
          icon={X}
          color="secondaryText"
          label={t('files.remove', { name })}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {isConfirmingRemoval && (
        <ConfirmSheet
          title={t('submissions.omitFileTitle')}
          message={t('submissions.omitFileMessage', { name })}
          confirmLabel={t('submissions.omitFile')}
          onConfirm={() => outbox.removeFailedFile(entry.clientId, file)}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Row>
  );
}

export function UploadRow({ entry, file }: UploadRowProps): ReactNode {
  return (
    <FileRow file={file} trailing={file.error && <FailedFileActions entry={entry} file={file} />}>
      <UploadStatus file={file} />
    </FileRow>
  );
}
