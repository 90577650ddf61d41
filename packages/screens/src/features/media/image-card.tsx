/** A photo or GIF in a message. A press opens the viewer. */
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { MediaFile } from '@halaqa/client';
import { useReducedMotion } from '../../hooks/use-reduced-motion';
import { useFormatters } from '../../i18n/formatters';
import { Touchable, useTheme } from '../../ui';
import { CARD_COLORS, type CardColors } from './card-layout';
import { MediaButton } from './media-button';
import { useMediaViewer } from './media-provider';
import { PictureBadge, PictureFrame } from './picture-frame';
import { useLoadedMedia } from './use-media-file';

/** A larger GIF shows its first frame, and costs data only once it is opened. */
const MAX_AUTOPLAY_BYTES = 2 * 2 ** 20;

interface ImageCardProps {
  file: MediaFile;
  colors: CardColors;
  /** What the sender saw during the upload, shown until the thumbnail arrives. */
  previewUri: string | null;
}

export function ImageCard({ file, colors, previewUri }: ImageCardProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { formatBytes } = useFormatters();
  const viewer = useMediaViewer();
  const { id, mimeType, sizeBytes } = file.attachment;
  const isGif = mimeType === 'image/gif';
  const mayAutoplay = !useReducedMotion() && isGif && sizeBytes <= MAX_AUTOPLAY_BYTES;
  // The open viewer owns the download of the original, and cancels it on closing.
  const autoplays = mayAutoplay && viewer.file?.attachment.id !== id;
  const thumbnail = useLoadedMedia(useMemo(() => ({ ...file, variant: 'thumbnail' }), [file]));
  const animation = useLoadedMedia(autoplays ? file : null);
  const uri = animation.uri ?? thumbnail.uri ?? previewUri;

  if (!uri && thumbnail.hasFailed) {
    return (
      <PictureFrame dimensions={file.attachment} uri={null}>
        <PictureBadge text={t('common.loadFailed')} />
        <MediaButton
          icon={RotateCw}
          label={t('common.retry')}
          colors={CARD_COLORS.picture}
          onPress={thumbnail.retry}
        />
      </PictureFrame>
    );
  }
  return (
    <PictureFrame dimensions={file.attachment} uri={uri}>
      {!uri && <ActivityIndicator aria-hidden color={theme.colors[colors.detail]} />}
      {isGif && !animation.uri && (
        <PictureBadge text={t('media.gifBadge', { size: formatBytes(sizeBytes) })} />
      )}
      <Touchable
        aria-label={isGif ? t('media.viewGif') : t('media.viewPhoto')}
        onPress={() => viewer.open(file)}
        style={StyleSheet.absoluteFill}
      />
    </PictureFrame>
  );
}
