/** Rows that show one file: chosen, or stored on the server. */
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DownloadState } from '@halaqa/client';
import { attachmentEndpoints, type Attachment } from '@halaqa/contract';
import { useAccount, useDevice } from '../../app/contexts';
import { useFormatters } from '../../i18n/formatters';
import {
  AppText,
  Column,
  createStyles,
  IconAvatar,
  IconButton,
  ListRow,
  ProgressBar,
} from '../../ui';
import { FileName } from './file-name';
import { useDownload } from './use-download';

interface FileRowProps {
  file: Pick<Attachment, 'fileName' | 'mimeType' | 'sizeBytes'>;
  trailing?: ReactNode;
  /** Shown under the size, such as a progress bar. */
  children?: ReactNode;
}

export function FileRow({ file, trailing, children }: FileRowProps): ReactNode {
  const styles = useStyles();
  const { formatBytes } = useFormatters();
  return (
    <ListRow
      leading={<IconAvatar icon={file.mimeType.startsWith('image/') ? Image : FileText} />}
      title={<FileName name={file.fileName} />}
      description={
        <Column gap="xs">
          <AppText variant="caption" color="secondaryText">
            {formatBytes(file.sizeBytes)}
          </AppText>
          {children}
        </Column>
      }
      trailing={trailing && <Column style={styles.trailing}>{trailing}</Column>}
    />
  );
}

export function DownloadProgress({ state }: { state: DownloadState }): ReactNode {
  const { t } = useTranslation();
  if (state.status === 'running') {
    return (
      <ProgressBar
        fraction={state.receivedBytes / state.sizeBytes}
        label={t('files.downloading')}
      />
    );
  }
  return (
    <AppText variant="caption" color="secondaryText">
      {t('files.waitingToDownload')}
    </AppText>
  );
}

interface DownloadRowProps {
  file: FileRowProps['file'];
  url: string;
  /** The name to save the file under, if it differs from its own. */
  downloadName?: string;
}

export function DownloadRow({
  file,
  url,
  downloadName = file.fileName,
}: DownloadRowProps): ReactNode {
  const { t } = useTranslation();
  const download = useDownload(url, downloadName, file.mimeType);
  const button = download.state ? (
    <IconButton icon={X} label={t('files.cancelDownload')} onPress={download.cancel} />
  ) : (
    <IconButton
      icon={Download}
      label={t('files.download', { name: file.fileName })}
      onPress={download.start}
    />
  );
  return (
    <FileRow file={file} trailing={button}>
      {download.state && <DownloadProgress state={download.state} />}
    </FileRow>
  );
}

interface AttachmentRowProps extends Pick<DownloadRowProps, 'downloadName'> {
  attachment: Attachment;
}

export function AttachmentRow({ attachment, downloadName }: AttachmentRowProps): ReactNode {
  const url = useAccount().api.buildUrl(attachmentEndpoints.downloadAttachment, {
    params: { attachmentId: attachment.id },
    query: { tz: useDevice().getTimeZone() },
  });
  return <DownloadRow file={attachment} url={url} downloadName={downloadName} />;
}

const useStyles = createStyles(({ spacing }) => ({
  // Cancels an icon button's own padding, so that its icon lines up with those of other rows.
  trailing: { marginStart: -spacing.sm, marginEnd: -spacing.md },
}));
