/** Where a member writes, or the reason why they cannot. */
import Lock from 'lucide-react-native/icons/lock';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { memo, useEffect, useState, useSyncExternalStore, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { findPostingRestriction, isBlank, MessageTextSchema, parseInput } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { translateError } from '../../i18n/error-texts';
import { UnsavedChangesGuard } from '../../navigation/unsaved-changes-guard';
import { AppText, Column, createStyles, Icon, IconButton, Row, useToast } from '../../ui';
import { useMediaCleanup } from '../media/use-media-cleanup';
import { useParticipation, useRoomId } from '../rooms/room-gate';
import { AttachButton } from './attach-button';
import { ComposerInput } from './composer-input';
import type { QueueFile } from './outgoing-files';
import { RecordButton } from './record-button';
import { RecordingBar } from './recording-bar';
import { createTextStore } from './text-store';
import { useVoiceNote } from './use-voice-note';

/** Send stays this long after a press, so that a double tap cannot start the microphone. */
const DOUBLE_TAP_MS = 400;

interface ComposerProps {
  inputRef?: Ref<TextInput>;
  /** The message that the next one replies to. */
  replyToId?: string;
  onQueued?: () => void;
}

function ComposerForm({ inputRef, replyToId, onQueued }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const roomId = useRoomId();
  const { outbox, drafts } = useAccount();
  const [textStore] = useState(() => createTextStore(drafts.get(roomId)));
  const { getText, setText } = textStore;
  const hasText = useSyncExternalStore(textStore.subscribe, () => !isBlank(getText()));
  const [hasJustSent, setHasJustSent] = useState(false);
  useEffect(() => {
    if (!hasJustSent) return undefined;
    const timer = setTimeout(() => setHasJustSent(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [hasJustSent]);

  const queueFile: QueueFile = async (message, file) => {
    await outbox.queueMessage({ ...message, roomId, replyToId }, file);
    onQueued?.();
  };
  const voice = useVoiceNote(queueFile);
  const hasRecording = voice.state.phase !== 'idle';

  function changeText(value: string): void {
    setText(value);
    drafts.save(roomId, value);
  }

  async function sendText(): Promise<void> {
    const text = getText();
    if (isBlank(text)) return;
    // The field empties at once for the next message; the stored draft covers the text until the
    // outbox holds it.
    setText('');
    setHasJustSent(true);
    try {
      await outbox.queueMessage({
        roomId,
        type: 'text',
        text: parseInput(MessageTextSchema, text),
        replyToId,
      });
      if (drafts.get(roomId) === text) drafts.save(roomId, '');
      onQueued?.();
    } catch (error) {
      setText(text + getText());
      showToast({ text: translateError(t, error), tone: 'danger' });
    }
  }

  return (
    <Row style={styles.bar}>
      <Column fill style={!hasRecording && styles.raised}>
        {/* The field stays mounted, so that a closing keyboard cannot move the held microphone. */}
        <Row aria-hidden={hasRecording} style={[styles.field, hasRecording && styles.covered]}>
          <AttachButton
            disabled={hasRecording}
            queueFile={queueFile}
            onUnsentCaption={caption => changeText(`${getText()} ${caption}`.trim())}
          />
          <ComposerInput
            ref={inputRef}
            tabIndex={hasRecording ? -1 : 0}
            aria-label={t('composer.placeholder')}
            placeholder={t('composer.placeholder')}
            textStore={textStore}
            onChangeText={changeText}
            onEnter={() => void sendText()}
          />
        </Row>
        {hasRecording && <RecordingBar voice={voice} />}
      </Column>
      {hasRecording || (!hasText && !hasJustSent) ? (
        <RecordButton voice={voice} />
      ) : (
        <IconButton
          variant="primary"
          icon={SendHorizontal}
          isDirectional
          label={t('composer.send')}
          onPress={() => void sendText()}
        />
      )}
      {voice.permissionSheet}
      <UnsavedChangesGuard hasChanges={hasRecording && voice.state.phase !== 'sending'} />
    </Row>
  );
}

export const Composer = memo(function Composer(props: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const restriction = findPostingRestriction(useParticipation());
  useMediaCleanup(useRoomId());
  if (!restriction) return <ComposerForm {...props} />;
  return (
    <Row role="status" style={[styles.bar, styles.restricted]}>
      <Icon source={Lock} color="secondaryText" />
      <AppText color="secondaryText" style={styles.reason}>
        {t(`restrictions.${restriction}`)}
      </AppText>
    </Row>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    alignItems: 'flex-end',
    padding: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  field: { alignItems: 'flex-end' },
  // The drop target covers the microphone, but the held microphone slides over the recording bar.
  raised: { zIndex: 1 },
  covered: { opacity: 0 },
  restricted: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  reason: { flexShrink: 1 },
}));
