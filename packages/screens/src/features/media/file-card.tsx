/** A file of any format: its name and size, with download, open and share. */
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MediaFile } from '@halaqa/client';
import type { Attachment } from '@halaqa/contract';
import { useDevice } from '../../app/contexts';
import { useFormatters } from '../../i18n/formatters';
import { AppText, Column, createStyles, IconButton, Row } from '../../ui';
import { FileName } from '../files/file-name';
import { useMediaWidth, type CardColors } from './card-layout';
import { MediaButton, TransferButton } from './media-button';
import { getDownloadFraction, useFileActions, useMediaDownload } from './use-media-file';

interface FileLayoutProps {
  file: Pick<Attachment, 'fileName' | 'sizeBytes'>;
  colors: CardColors;
  button: ReactNode;
  /** Replaces the size. */
  status?: string;
  trailing?: ReactNode;
}

export function FileLayout({ file, colors, button, status, trailing }: FileLayoutProps): ReactNode {
  const styles = useStyles();
  const { formatBytes } = useFormatters();
  return (
    <Row gap="md" style={[styles.card, { minWidth: useMediaWidth() }]}>
      {button}
      <Column style={styles.texts}>
        <FileName name={file.fileName} color={colors.text} />
        <AppText variant="caption" color={colors.detail}>
          {status ?? formatBytes(file.sizeBytes)}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}

export function FileCard({ file, colors }: { file: MediaFile; colors: CardColors }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const download = useMediaDownload(file);
  const { isCached, run, cancel } = useFileActions(file);
  const name = file.attachment.fileName;
  const button = download ? (
    <TransferButton
      direction="download"
      fraction={getDownloadFraction(download)}
      colors={colors}
      onCancel={cancel}
    />
  ) : (
    <MediaButton
      icon={isCached ? FileText : ArrowDown}
      label={isCached ? t('files.open', { name }) : t('files.download', { name })}
      colors={colors}
      onPress={() => run('openFile')}
    />
  );
  const shareButton = isCached && device.canShareFile(file.attachment) && (
    <IconButton
      icon={Share}
      color={colors.accent}
      label={t('files.share', { name })}
      onPress={() => run('shareFile')}
    />
  );
  return (
    <FileLayout
      file={file.attachment}
      colors={colors}
      button={button}
      status={download?.status === 'waiting' ? t('files.waitingToDownload') : undefined}
      trailing={shareButton}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  texts: { flexGrow: 1, width: 0 },
}));
