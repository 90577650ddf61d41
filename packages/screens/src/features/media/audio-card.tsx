/** The controls of a voice note or an audio file. */
import Download from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { MediaFile } from '@halaqa/client';
import { useAccount } from '../../app/contexts';
import { useFormatters } from '../../i18n/formatters';
import { useDirection } from '../../i18n/language';
import { AppText, Column, createStyles, IconButton, Row, UserText, useTheme } from '../../ui';
import { useAudioControls, usePlayback } from './audio-playback';
import { useMediaWidth, type CardColors } from './card-layout';
import { formatDuration } from './format-duration';
import { MediaButton, TransferButton } from './media-button';
import { SeekBar } from './seek-bar';
import { getDownloadFraction, useFileActions, useMediaDownload } from './use-media-file';

interface AudioProps {
  file: MediaFile;
  colors: CardColors;
}

function AudioTitle({ file, colors }: AudioProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRtl = useDirection() === 'rtl';
  const { formatBytes } = useFormatters();
  const { run } = useFileActions(file);
  const { fileName: name, sizeBytes } = file.attachment;
  return (
    <Row style={isRtl && styles.unmirrored}>
      <Column fill>
        <UserText text={name} variant="label" color={colors.text} numberOfLines={1} />
        <AppText variant="caption" color={colors.detail}>
          {formatBytes(sizeBytes)}
        </AppText>
      </Column>
      <IconButton
        icon={Download}
        color={colors.accent}
        label={t('files.download', { name })}
        onPress={() => run('saveFile')}
      />
    </Row>
  );
}

export function AudioCard({ file, colors, isVoice }: AudioProps & { isVoice: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const isRtl = useDirection() === 'rtl';
  const { media } = useAccount();
  const controls = useAudioControls();
  const playback = usePlayback(file);
  const download = useMediaDownload(file);
  const name = isVoice ? t('media.voiceNote') : file.attachment.fileName;
  const isPlaying = playback?.status === 'playing';
  const positionSec = playback?.positionSec ?? 0;
  const durationSec = playback?.durationSec ?? file.attachment.durationSec ?? 0;

  return (
    <Column gap="xs" style={[styles.card, isRtl && styles.rtlCard, { width: useMediaWidth() }]}>
      {!isVoice && <AudioTitle file={file} colors={colors} />}
      <Row gap="md" style={isRtl && styles.unmirrored}>
        {download ? (
          <TransferButton
            direction="download"
            fraction={getDownloadFraction(download)}
            colors={colors}
            onCancel={() => media.cancel(file)}
          />
        ) : (
          <MediaButton
            icon={isPlaying ? Pause : Play}
            label={isPlaying ? t('media.pause', { name }) : t('media.play', { name })}
            colors={colors}
            onPress={() => (isPlaying ? controls.pause() : controls.play(file))}
          />
        )}
        <SeekBar
          positionSec={positionSec}
          durationSec={durationSec}
          color={colors.accent}
          onSeek={targetSec => controls.seek(file, targetSec)}
        />
        {isPlaying && !playback.isLoaded ? (
          <ActivityIndicator aria-hidden color={theme.colors[colors.detail]} style={styles.time} />
        ) : (
          <AppText variant="caption" color={colors.detail} align="center" style={styles.time}>
            {(playback || durationSec > 0) && formatDuration(playback ? positionSec : durationSec)}
          </AppText>
        )}
      </Row>
      {playback?.status === 'failed' && (
        <AppText role="alert" variant="caption" color={colors.text}>
          {t('media.playbackFailed')}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  // The play button is on the side of the message's time, which overlaps the card's bottom edge.
  rtlCard: { paddingBottom: spacing.sm },
  unmirrored: { flexDirection: 'row-reverse' },
  time: { minWidth: spacing.xxl },
}));
