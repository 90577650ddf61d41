/** Covers the text field during a recording, with its timer and the way to cancel it. */
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '@halaqa/contract';
import { AppText, createStyles, Icon, IconButton, Row } from '../../ui';
import { formatDuration } from '../media/format-duration';
import type { VoiceNote } from './use-voice-note';
import type { VoiceState } from './voice-session';

function getStatusName({
  phase,
  isHeld,
  elapsedSec,
}: VoiceState): 'starting' | 'held' | 'locked' | 'limit' | 'stopped' {
  if (phase === 'starting') return 'starting';
  if (phase === 'recording') return isHeld ? 'held' : 'locked';
  return elapsedSec === LIMITS.maxVoiceDurationSec ? 'limit' : 'stopped';
}

export function RecordingBar({ voice: { state, session } }: { voice: VoiceNote }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const statusName = getStatusName(state);
  return (
    <Row style={styles.bar}>
      <View style={[styles.dot, state.phase === 'recording' && styles.liveDot]} />
      <AppText role="timer" variant="bodyStrong">
        {formatDuration(state.elapsedSec)}
      </AppText>
      <Row gap="xxs" style={styles.status}>
        {statusName === 'held' && <Icon source={ChevronLeft} color="secondaryText" isDirectional />}
        <AppText
          aria-live="polite"
          variant="detail"
          color="secondaryText"
          numberOfLines={1}
          style={styles.statusText}
        >
          {t(`composer.recordingStatus.${statusName}`)}
        </AppText>
      </Row>
      {!state.isHeld && (
        <IconButton
          icon={Trash}
          color="danger"
          label={t('composer.deleteRecording')}
          disabled={state.phase === 'sending'}
          onPress={() => session.discard()}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  bar: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radii.composer,
    backgroundColor: colors.mutedSurface,
  },
  dot: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  liveDot: { backgroundColor: colors.dangerFill },
  status: { flex: 1, justifyContent: 'center' },
  statusText: { flexShrink: 1 },
}));
