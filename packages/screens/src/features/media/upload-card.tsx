/** A message's file while it is in the outbox. */
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { selectUploadProgress, type MessageEntry, type OutboxFile } from '@halaqa/client';
import { useAccount, useAccountSelector } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useTheme } from '../../ui';
import { CARD_COLORS, type CardColors } from './card-layout';
import { FileLayout } from './file-card';
import { formatDuration } from './format-duration';
import { MediaButton, TransferButton } from './media-button';
import { PictureFrame } from './picture-frame';

interface UploadProps {
  entry: MessageEntry;
  file: OutboxFile;
}

function UploadButton({ entry, file, colors }: UploadProps & { colors: CardColors }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { outbox } = useAccount();
  const fraction = useAccountSelector(state => selectUploadProgress(state, file));
  const retry = useAction(() => outbox.retry(entry.clientId));
  const discard = useAction(() => outbox.discard(entry.clientId));
  if (entry.error) {
    return (
      <MediaButton
        icon={ArrowUp}
        label={t('files.uploadAgain')}
        colors={colors}
        onPress={retry.run}
      />
    );
  }
  // Once the file is uploaded the message may already be on the server, beyond cancelling.
  if (file.attachmentId) {
    const size = theme.sizes.touchTarget;
    return (
      <ActivityIndicator
        aria-hidden
        color={theme.colors[colors.text]}
        style={{ width: size, height: size }}
      />
    );
  }
  return (
    <TransferButton direction="upload" fraction={fraction} colors={colors} onCancel={discard.run} />
  );
}

export function UploadCard({
  entry,
  file,
  previewUri,
}: UploadProps & { previewUri: string | null }): ReactNode {
  const { t } = useTranslation();
  if (file.purpose === 'chat_image') {
    return (
      <PictureFrame dimensions={file} uri={previewUri}>
        <UploadButton entry={entry} file={file} colors={CARD_COLORS.picture} />
      </PictureFrame>
    );
  }
  const isVoice = entry.type === 'voice';
  return (
    <FileLayout
      file={isVoice ? { ...file, fileName: t('media.voiceNote') } : file}
      status={isVoice ? formatDuration(file.durationSec ?? 0) : undefined}
      colors={CARD_COLORS.own}
      button={<UploadButton entry={entry} file={file} colors={CARD_COLORS.own} />}
    />
  );
}
