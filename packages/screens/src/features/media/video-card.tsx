/** A video in a message. Nothing is downloaded until it is played. */
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MediaFile } from '@halaqa/client';
import { useFormatters } from '../../i18n/formatters';
import { createStyles, Icon, Touchable, UserText } from '../../ui';
import { useMediaViewer } from './media-provider';
import { PictureBadge, PictureFrame } from './picture-frame';

const WIDESCREEN = { width: 16, height: 9 };

export function VideoCard({ file }: { file: MediaFile }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatBytes } = useFormatters();
  const viewer = useMediaViewer();
  const { fileName, sizeBytes } = file.attachment;
  return (
    <PictureFrame dimensions={WIDESCREEN} uri={null}>
      <Touchable
        aria-label={t('media.play', { name: fileName })}
        onPress={() => viewer.open(file)}
        style={[StyleSheet.absoluteFill, styles.poster]}
      >
        <View style={styles.playMark}>
          <Icon source={Play} size="large" color="mediaBackground" />
        </View>
        <UserText
          text={fileName}
          variant="label"
          color="onMedia"
          numberOfLines={1}
          style={styles.name}
        />
      </Touchable>
      <PictureBadge text={formatBytes(sizeBytes)} />
    </PictureFrame>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  poster: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.mediaBackground,
  },
  playMark: { padding: spacing.md, borderRadius: radii.full, backgroundColor: colors.onMedia },
  name: { position: 'absolute', start: spacing.lg, end: spacing.lg, bottom: spacing.sm },
}));
