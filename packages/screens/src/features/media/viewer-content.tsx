/** What the viewer shows under its header, with the loading and failed states. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { MediaFile } from '@halaqa/client';
import { useAccount, useDevice } from '../../app/contexts';
import { AppText, Button, createStyles, useTheme } from '../../ui';
import { useLoadedMedia } from './use-media-file';
import { usePlaybackSource } from './use-playback-source';
import { ZoomableImage } from './zoomable-image';

function ViewerSpinner(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={useStyles().spinner}>
      <ActivityIndicator aria-label={t('common.loading')} color={useTheme().colors.onMedia} />
    </View>
  );
}

function ViewerFailure({ text, onRetry }: { text: string; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={useStyles().failure}>
      <AppText role="alert" color="onMedia" align="center">
        {text}
      </AppText>
      <Button label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}

interface ViewedImageProps {
  file: MediaFile;
  label: string;
  onDismiss: () => void;
}

/** Shows the thumbnail until the full image has arrived. */
export function ViewedImage({ file, ...props }: ViewedImageProps): ReactNode {
  const { t } = useTranslation();
  const { media } = useAccount();
  const original = useLoadedMedia(file);
  const uri = original.uri ?? media.peek({ ...file, variant: 'thumbnail' });
  const { width, height } = file.attachment;
  return (
    <>
      {uri && <ZoomableImage {...props} uri={uri} aspectRatio={(width ?? 1) / (height ?? 1)} />}
      {original.hasFailed && (
        <ViewerFailure text={t('common.loadFailed')} onRetry={original.retry} />
      )}
      {!original.hasFailed && !original.uri && <ViewerSpinner />}
    </>
  );
}

function VideoAttempt({ file, onError }: { file: MediaFile; onError: () => void }): ReactNode {
  const { VideoPlayer } = useDevice();
  const source = usePlaybackSource(file, { onCancel: onError, onError });
  if (!source) return <ViewerSpinner />;
  return <VideoPlayer source={source} label={file.attachment.fileName} onError={onError} />;
}

export function ViewedVideo({ file }: { file: MediaFile }): ReactNode {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  if (!hasFailed) return <VideoAttempt file={file} onError={() => setHasFailed(true)} />;
  return <ViewerFailure text={t('media.videoFailed')} onRetry={() => setHasFailed(false)} />;
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  spinner: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  failure: {
    alignSelf: 'center',
    maxWidth: sizes.messageWidth,
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.mediaBackground,
  },
}));
